import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { useOpenTab } from './useOpenTab';

/** Opens the screen of the first background activity when the user taps the notification. */
export function useNotificationLink(): void {
  const { backgroundActivities, platform } = useServices();
  const navigation = useNavigation();
  const { openMonitor, openTerminal } = useOpenTab();

  const openActivity = useEffectEvent(() => {
    const activity = backgroundActivities.getActivities().at(0);
    switch (activity?.kind) {
      case 'recording':
        return openMonitor(activity.profileId);
      case 'slave':
        return navigation.navigate('Slave', { profileId: activity.profileId }, { pop: true });
      case 'listen':
        return navigation.navigate('Listen', undefined, { pop: true });
      case 'capture':
        return openTerminal();
    }
  });

  useEffect(() => {
    const { foregroundService } = platform;
    void foregroundService.wasLaunchedByNotification().then((wasLaunched) => {
      if (wasLaunched) {
        openActivity();
      }
    });
    return foregroundService.on('notificationPress', () => openActivity());
  }, [platform]);
}
