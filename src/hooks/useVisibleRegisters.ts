import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import type { RegisterDef } from '../models/schema/register';

/** Has registers read in every cycle while the screen has the focus. The array must be memoised. */
export function useVisibleRegisters(profileId: string, registers: RegisterDef[]): void {
  const { readingFeed } = useServices();
  useFocusEffect(
    useCallback(
      () => readingFeed.demand.addRegisters('visible', profileId, registers),
      [readingFeed, profileId, registers],
    ),
  );
}
