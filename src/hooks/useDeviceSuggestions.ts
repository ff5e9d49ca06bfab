import { useEffect, useMemo, useState } from 'react';

import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { DeviceSection } from '../devices/deviceSearch';
import {
  scoreMap,
  scoreProfilesAndTemplates,
  selectSuggestions,
  type ScoredChoice,
} from '../devices/trafficScore';
import type { ObservedRange } from '../models/discovery/busTraffic';
import { yieldToEventLoop } from '../services/timers';
import { useDeviceLibrary } from './useDeviceLibrary';

interface DeviceSuggestions {
  suggestions: DeviceSection;
  /** It runs from 0 to 1 during the library search, and is null otherwise. */
  searchProgress: number | null;
  /** The number of library maps that fit; null until a search has ended. */
  matchingMapCount: number | null;
  /** Unpacks every map, which takes a while. null if there is no library, or the search has begun. */
  searchLibrary: (() => void) | null;
}

/** Returns the devices whose registers fit what another master reads from one slave. */
export function useDeviceSuggestions(ranges: ObservedRange[]): DeviceSuggestions {
  const { clock } = useServices();
  const profiles = useProfiles();
  const { archive } = useDeviceLibrary();
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const [progress, setProgress] = useState(0);
  const [scoredMaps, setScoredMaps] = useState<ScoredChoice[] | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    async function scoreMaps(): Promise<void> {
      const results: ScoredChoice[] = [];
      const steps = archive?.streamMaps((map, file) => results.push(scoreMap(map, file, ranges)));
      for (const stepProgress of steps ?? []) {
        await yieldToEventLoop(clock);
        if (controller.signal.aborted) {
          return;
        }
        setProgress(Math.floor(20 * stepProgress) / 20);
      }
      setScoredMaps(results);
    }
    if (isSearchRequested) {
      void scoreMaps();
    }
    return () => controller.abort();
  }, [archive, clock, isSearchRequested, ranges]);

  const suggestions = useMemo(
    () => ({
      title: 'Fits the requests',
      choices: [
        ...selectSuggestions(scoreProfilesAndTemplates(profiles, ranges)),
        ...selectSuggestions(scoredMaps ?? []),
      ],
    }),
    [profiles, ranges, scoredMaps],
  );
  const canSearch = archive !== null && ranges.length > 0 && !isSearchRequested;
  return {
    suggestions,
    searchProgress: isSearchRequested && scoredMaps === null ? progress : null,
    matchingMapCount: scoredMaps && selectSuggestions(scoredMaps).length,
    searchLibrary: canSearch ? () => setIsSearchRequested(true) : null,
  };
}
