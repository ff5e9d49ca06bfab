import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Profile } from '../models/schema/profile';
import type { RegisterDef } from '../models/schema/register';
import { findComparableRegisters } from '../models/trend/trend';
import { useStore } from './useStore';

interface TrendComparison {
  /** The registers that can share the chart. */
  candidates: RegisterDef[];
  /** The lines of the chart: the register itself, and then the selected candidates. It is memoised. */
  registers: RegisterDef[];
  setCompared: (registerId: string, isCompared: boolean) => void;
}

/** The Compare choice of register, which lasts until the app closes. */
export function useComparison(profile: Profile, register: RegisterDef): TrendComparison {
  const { comparedIds } = useServices();
  const idsByKey = useStore(comparedIds);
  const key = JSON.stringify([profile.id, register.id]);
  const selectedIds = idsByKey.get(key);
  const candidates = useMemo(
    () => findComparableRegisters(profile.registers, register),
    [profile, register],
  );
  const registers = useMemo(
    () => [register, ...candidates.filter(({ id }) => selectedIds?.includes(id))],
    [register, candidates, selectedIds],
  );

  function setCompared(registerId: string, isCompared: boolean): void {
    const ids = candidates
      .map(({ id }) => id)
      .filter((id) => (id === registerId ? isCompared : selectedIds?.includes(id)));
    comparedIds.setState(new Map(idsByKey).set(key, ids));
  }

  return { candidates, registers, setCompared };
}
