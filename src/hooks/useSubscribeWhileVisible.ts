import { NavigationContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import type { Subscribe } from '../services/Store';

/**
 * Wraps subscribe, which must be memoised. While the calling screen is hidden or the app is in the
 * background, the listener is not called; if it missed a notification, it is called once on return.
 * Android queues every render that is made in the background, and replays them all afterwards.
 */
export function useSubscribeWhileVisible(subscribe: Subscribe): Subscribe {
  const { lifecycle } = useServices();
  // It is undefined outside the navigator, as in a dialog, which no screen can hide.
  const navigation = use(NavigationContext);
  return useCallback(
    (listener) => {
      let isPending = false;
      function flushNotification(): void {
        if (isPending && lifecycle.isInForeground() && (navigation?.isFocused() ?? true)) {
          isPending = false;
          listener();
        }
      }
      const subscriptions = [
        subscribe(() => {
          isPending = true;
          flushNotification();
        }),
        lifecycle.on('foreground', flushNotification),
        navigation?.addListener('focus', flushNotification),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [subscribe, lifecycle, navigation],
  );
}
