import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { qualifyRepeatedLabels } from '../models/profiles/repeatedLabels';
import type { Profile } from '../models/schema/profile';
import type { RegisterDef } from '../models/schema/register';
import { findOverlayCandidates } from '../models/trend/trend';
import { useStore } from './useStore';

interface TrendOverlay {
  /** The registers that can share the chart. */
  candidates: RegisterDef[];
  /** The lines of the chart: the register itself, and then the selected candidates. It is memoised. */
  registers: RegisterDef[];
  setOverlaid: (registerId: string, isOverlaid: boolean) => void;
}

/** The Overlay choice of register, which lasts until the app closes. */
export function useTrendOverlay(profile: Profile, register: RegisterDef): TrendOverlay {
  const { overlaidIds } = useServices();
  const idsByKey = useStore(overlaidIds);
  const key = JSON.stringify([profile.id, register.id]);
  const selectedIds = idsByKey.get(key);
  const candidates = useMemo(
    () => findOverlayCandidates(qualifyRepeatedLabels(profile), register),
    [profile, register],
  );
  const registers = useMemo(
    () => [register, ...candidates.filter(({ id }) => selectedIds?.includes(id))],
    [register, candidates, selectedIds],
  );

  function setOverlaid(registerId: string, isOverlaid: boolean): void {
    const ids = candidates
      .map(({ id }) => id)
      .filter((id) => (id === registerId ? isOverlaid : selectedIds?.includes(id)));
    overlaidIds.setState(new Map(idsByKey).set(key, ids));
  }

  return { candidates, registers, setOverlaid };
}
