import { useNavigation } from '@react-navigation/native';

import type { ModbusRequest } from '../modbus/pdu/request';

interface TabActions {
  openConnect: () => void;
  openTerminal: () => void;
  openBuilder: (request: ModbusRequest) => void;
  openProfiles: () => void;
  openMonitor: (profileId: string) => void;
}

/** Opens a screen inside the tabs from anywhere, closing the screens that are above the tabs. */
export function useOpenTab(): TabActions {
  const navigation = useNavigation();
  return {
    openConnect: () => navigation.navigate('Tabs', { screen: 'Connect' }, { pop: true }),
    openTerminal: () => navigation.navigate('Tabs', { screen: 'Terminal' }, { pop: true }),
    openBuilder: (request) =>
      navigation.navigate('Tabs', { screen: 'Modbus', params: { request } }, { pop: true }),
    openProfiles: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Profiles', params: { screen: 'ProfileList', pop: true } },
        { pop: true },
      ),
    openMonitor: (profileId) =>
      navigation.navigate(
        'Tabs',
        {
          screen: 'Profiles',
          params: { screen: 'Monitor', params: { profileId }, initial: false, pop: true },
        },
        { pop: true },
      ),
  };
}
