import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { Repeater } from '../services/bus/Repeater';
import { keepAwakeWhile } from '../services/keepAwakeWhile';
import { useStore } from './useStore';

/** Returns a Repeater that keeps the display on, and stops when its screen loses focus. */
export function useRepeater(): { repeater: Repeater; isRepeating: boolean } {
  const services = useServices();
  const { display } = services.platform;
  const [repeater] = useState(() => new Repeater(services));
  useFocusEffect(useCallback(() => () => repeater.stop(), [repeater]));
  useEffect(() => keepAwakeWhile(display, repeater, (isRunning) => isRunning), [display, repeater]);
  return { repeater, isRepeating: useStore(repeater) };
}
