import { useState, type ReactElement } from 'react';

import { navigationTheme } from '../constants/theme';
import { useServices } from '../context/ServicesContext';
import { Navigation } from './Navigation';

/** Starts on the screens that were open before Android recreated the activity, if it did. */
export function AppNavigator(): ReactElement {
  const { retainedScreens } = useServices();
  const [initialState] = useState(() => retainedScreens.getRouteTree());
  return (
    <Navigation
      theme={navigationTheme}
      initialState={initialState}
      onStateChange={(state) => retainedScreens.setRouteTree(state)}
    />
  );
}
