import { useRoute } from '@react-navigation/native';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * A useState whose value survives Android recreating the activity, until its screen is closed. name
 * must be unique within the screen. The children of a dialog have no route, so they cannot call it.
 */
export function useRetainedState<Value>(
  name: string,
  initialValue: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const { retainedScreens } = useServices();
  const routeKey = useRoute().key;
  const values = retainedScreens.getValues(routeKey);
  const [value, setValue] = useState(values.has(name) ? (values.get(name) as Value) : initialValue);
  useEffect(
    () => retainedScreens.setValue(routeKey, name, value),
    [retainedScreens, routeKey, name, value],
  );
  return [value, setValue];
}
