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

/** The name, labels, stars and alarm limits may differ. */
function haveSameReads(first: Profile, second: Profile): boolean {
  const getSignature = (profile: Profile): unknown[] => [
    profile.serialConfig,
    profile.framing,
    profile.registers.map((register) => getReadingKey(profile, register)),
  ];
  return (
    first.registers.length === second.registers.length &&
    isEqual(getSignature(first), getSignature(second))
  );
}

interface CandidateMonitor {
  /** Returns the saved profiles of this model that belong to one unit: renamed, or with writes or notes. */
  listUnitProfiles: () => Profile[];
  /**
   * Opens Monitor, polling, with unitProfile or else the candidate's profile, which it saves unless
   * an unused copy exists. A map above the register limit opens in the import preview instead.
   */
  monitorCandidate: (unitProfile?: Profile) => Promise<void>;
}

export function useMonitorCandidate(candidate: Candidate): CandidateMonitor {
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
  const { profile } = candidate;

  function listMatchingProfiles(): Profile[] {
    return savedData.profiles.getState().filter((saved) => haveSameReads(saved, profile));
  }

  function isUnitProfile({ id, name }: Profile): boolean {
    return (
      removeNameSuffix(name) !== removeNameSuffix(profile.name) ||
      Boolean(reportForm.getState().notesByProfileId[id]) ||
      writeHistoryStore.getHistory(id).records.length > 0
    );
  }

  async function monitorCandidate(unitProfile?: Profile): Promise<void> {
    await deviceRecognizer.stop();
    if (candidate.source === 'library' && profile.registers.length > MAX_PROFILE_REGISTER_COUNT) {
      const location = getSlaveLocation(connection.getState(), profile.slaveId);
      navigation.navigate('Import', { map: candidate.map, location });
      return;
    }
    const { id } =
      unitProfile ??
      listMatchingProfiles().find((saved) => !isUnitProfile(saved)) ??
      addProfile(profile);
    recordingGuard.confirmEnd(() => {
      poller.start(id);
      openMonitor(id);
    });
  }

  return { listUnitProfiles: () => listMatchingProfiles().filter(isUnitProfile), monitorCandidate };
}
