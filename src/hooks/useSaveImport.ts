import { useRef, type RefObject } from 'react';

import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import { listRowRegisters, type ImportSource } from '../import/importSource';
import { updateAutomaticName } from '../models/profiles/automaticName';
import { applyLocation } from '../models/profiles/busLocation';
import { joinProfiles } from '../models/profiles/joinProfiles';
import { useAddProfile } from './useAddProfile';
import type { ImportPreview } from './useImportPreview';
import { useOpenTab } from './useOpenTab';
import { useSaveProfile } from './useSaveProfile';

interface ImportSaver {
  isSavedRef: RefObject<boolean>;
  /** Saves the selected rows once, to a new profile or the target, and opens it in Monitor. */
  saveImport: () => void;
}

export function useSaveImport(
  source: ImportSource,
  { profile, slaveIds, selectedRows, target }: ImportPreview,
): ImportSaver {
  const { recordingGuard } = useServices();
  const profiles = useProfiles();
  const addProfile = useAddProfile();
  const saveProfile = useSaveProfile();
  const { openMonitor } = useOpenTab();
  const isSavedRef = useRef(false);

  function saveImport(): void {
    if (isSavedRef.current) {
      return;
    }
    const registers = selectedRows.flatMap(listRowRegisters);
    const device = { ...profile, name: profile.name.trim(), registers };
    const devices = applyLocation(device, { slaveIds, config: null });
    if (target) {
      const joinedProfile = joinProfiles(target, devices);
      recordingGuard.confirmEdit(joinedProfile, () => {
        isSavedRef.current = true;
        saveProfile(joinedProfile);
        openMonitor(target.id);
      });
    } else {
      isSavedRef.current = true;
      openMonitor(addProfile(updateAutomaticName(source.profile, devices, profiles)).id);
    }
  }

  return { isSavedRef, saveImport };
}
