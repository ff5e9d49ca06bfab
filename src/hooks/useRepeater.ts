import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { describeRepeatStop } from '../models/text/describeRepeatStop';
import { Repeater } from '../services/bus/Repeater';
import { keepAwakeWhile } from '../services/keepAwakeWhile';
import { useStore } from './useStore';

interface RepeaterState {
  repeater: Repeater;
  isRepeating: boolean;
  /** Says why the latest repeat stopped, unless the user stopped it. */
  stopMessage: string | null;
}

/** Returns a Repeater that keeps the display on, and stops when its screen loses focus. */
export function useRepeater(): RepeaterState {
  const services = useServices();
  const { display } = services.platform;
  const [repeater] = useState(() => new Repeater(services));
  useFocusEffect(useCallback(() => () => repeater.stop('screenLeft'), [repeater]));
  useEffect(() => keepAwakeWhile(display, repeater, (isRunning) => isRunning), [display, repeater]);
  const isRepeating = useStore(repeater);
  const stopCause = useStore(repeater.stopCause);
  return { repeater, isRepeating, stopMessage: stopCause && describeRepeatStop(stopCause) };
}
