import { useNavigation } from '@react-navigation/native';

import { REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { createDiscoveredProfile, type Discovery } from '../models/discovery/discoveredProfile';
import { MAX_PROFILE_REGISTER_COUNT } from '../models/schema/profile';

/** Returns a function that opens an unsaved profile in the editor, or shows a notice and returns false. */
export function useOpenDiscoveredProfile(): (discovery: Discovery) => boolean {
  const navigation = useNavigation();
  const { clock, connection } = useServices();
  const { addressNotation } = useSettings();
  const showNotice = useShowNotice();
  return (discovery) => {
    const registerCount = discovery.registers.length;
    if (registerCount > MAX_PROFILE_REGISTER_COUNT) {
      showNotice(`${REGISTER_LIMIT_MESSAGE}, and these are ${registerCount}. Choose fewer.`);
      return false;
    }
    const framing = discovery.framing ?? connection.getState().framing;
    const draft = createDiscoveredProfile(
      { ...discovery, framing },
      addressNotation,
      clock.getEpochMs(),
    );
    navigation.navigate('ProfileEditor', { draft });
    return true;
  };
}
