import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { Repeater } from '../services/bus/Repeater';
import { useStore } from './useStore';

/** Returns a Repeater that stops when its screen loses focus. */
export function useRepeater(): { repeater: Repeater; isRepeating: boolean } {
  const services = useServices();
  const [repeater] = useState(() => new Repeater(services));
  useFocusEffect(useCallback(() => () => repeater.stop(), [repeater]));
  return { repeater, isRepeating: useStore(repeater) };
}
