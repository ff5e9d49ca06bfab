import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { getDisplayedReading, isCompleteReading } from '../models/monitor/reading';
import type { FailedRead, SampleResult } from '../models/monitor/registerWrite';
import type { Profile } from '../models/schema/profile';
import type { RegisterDef } from '../models/schema/register';
import type { RegisterSample } from '../models/values/registerSample';
import { useReading } from './useReading';

interface CurrentSample {
  /** undefined while nothing is known. */
  sample: RegisterSample | undefined;
  /** The epoch time of sample if it is not live; otherwise null. */
  staleEpochMs: number | null;
  /** Why the required read gave no sample. */
  failure: FailedRead | null;
  readAgain: () => void;
}

/**
 * Returns what the device holds for register, for the preview of a write. If isRequired, an old
 * reading is not enough: without a live one, the register is read.
 */
export function useCurrentSample(
  profile: Profile,
  register: RegisterDef,
  isRequired: boolean,
): CurrentSample {
  const { clock, registerWriter } = useServices();
  const { reading, isLive } = useReading(profile, register.id);
  const [ownRead, setOwnRead] = useState<(SampleResult & { ts: number }) | null>(null);
  const displayedReading = getDisplayedReading(reading);
  // The live reading of a register that is read once can be hours old.
  const hasLiveSample =
    isLive && register.readMode !== 'once' && reading !== null && isCompleteReading(reading);
  const shouldRead = isRequired && !hasLiveSample && ownRead === null;

  const readRegister = useEffectEvent((signal: AbortSignal) =>
    registerWriter.readRegister(profile, register, signal),
  );
  useEffect(() => {
    const controller = new AbortController();
    if (shouldRead) {
      void readRegister(controller.signal).then((result) => {
        if (!controller.signal.aborted) {
          setOwnRead({ ...result, ts: clock.getEpochMs() });
        }
      });
    }
    return () => controller.abort();
  }, [shouldRead, clock]);

  const defaults = { staleEpochMs: null, failure: null, readAgain: () => setOwnRead(null) };
  if (hasLiveSample) {
    return { ...defaults, sample: displayedReading };
  }
  if (ownRead?.status === 'ok') {
    return displayedReading && displayedReading.ts > ownRead.ts
      ? { ...defaults, sample: displayedReading, staleEpochMs: displayedReading.ts }
      : { ...defaults, sample: ownRead.sample, staleEpochMs: ownRead.ts };
  }
  return isRequired
    ? { ...defaults, sample: undefined, failure: ownRead }
    : { ...defaults, sample: displayedReading, staleEpochMs: displayedReading?.ts ?? null };
}
