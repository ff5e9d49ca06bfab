import { useRef, type RefObject } from 'react';

import { useServices } from '../context/ServicesContext';
import { listRowRegisters } from '../import/importSource';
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

export function useSaveImport({
  profile,
  slaveIds,
  selectedRows,
  target,
}: ImportPreview): ImportSaver {
  const { recordingGuard } = useServices();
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
      openMonitor(addProfile(devices).id);
    }
  }

  return { isSavedRef, saveImport };
}
