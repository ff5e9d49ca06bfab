import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

import { useServices } from '../context/ServicesContext';
import type { Candidate } from '../devices/recognition/candidate';
import { getSlaveLocation } from '../models/connection/connectionState';
import { getReadingKey } from '../models/monitor/reading';
import { removeNameSuffix } from '../models/profiles/uniqueName';
import { MAX_PROFILE_REGISTER_COUNT, type Profile } from '../models/schema/profile';
import { useAddProfile } from './useAddProfile';
import { useOpenTab } from './useOpenTab';

/** Labels, stars and alarm limits may differ. */
function haveSameNameAndReads(first: Profile, second: Profile): boolean {
  const getSignature = (profile: Profile): unknown[] => [
    removeNameSuffix(profile.name),
    profile.serialConfig,
    profile.framing,
    profile.registers.map((register) => getReadingKey(profile, register)),
  ];
  return (
    first.registers.length === second.registers.length &&
    isEqual(getSignature(first), getSignature(second))
  );
}

/**
 * Returns a function that opens Monitor, polling, with a candidate's profile, which it saves unless
 * it has been saved before. A map above the register limit opens in the import preview instead.
 */
export function useMonitorCandidate(): (candidate: Candidate) => Promise<void> {
  const {
    connection,
    deviceRecognizer,
    poller,
    recordingGuard,
    reportForm,
    savedData,
    writeHistoryStore,
  } = useServices();
  const addProfile = useAddProfile();
  const navigation = useNavigation();
  const { openMonitor } = useOpenTab();
  return async (candidate) => {
    const { profile } = candidate;
    await deviceRecognizer.stop();
    if (candidate.source === 'library' && profile.registers.length > MAX_PROFILE_REGISTER_COUNT) {
      const location = getSlaveLocation(connection.getState(), profile.slaveId);
      navigation.navigate('Import', { map: candidate.map, location });
      return;
    }
    // A profile that was renamed, or has writes or notes for its report, may be that of another unit.
    const isReusable = (saved: Profile): boolean =>
      haveSameNameAndReads(saved, profile) &&
      !reportForm.getState().notesByProfileId[saved.id] &&
      writeHistoryStore.getHistory(saved.id).records.length === 0;
    const { id } = savedData.profiles.getState().find(isReusable) ?? addProfile(profile);
    recordingGuard.confirmEnd(() => {
      poller.start(id);
      openMonitor(id);
    });
  };
}
