import { useState, type ReactElement } from 'react';

import { useProfiles, useProfilesDispatch } from '../../context/ProfilesContext';
import { useQuickMessages, useQuickMessagesDispatch } from '../../context/QuickMessagesContext';
import { useServices } from '../../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../../context/SettingsContext';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useSavedSnapshots } from '../../hooks/useSavedSnapshots';
import type { TaskProgress } from '../../hooks/useTaskProgress';
import type { Backup, ProgressCallback } from '../../models/schema/backup';
import { findMissingItems, hasSameAppSettings, mergeSettings } from '../../models/schema/restore';
import { DEFAULT_SETTINGS } from '../../models/schema/settings';
import { formatCount, formatList } from '../../models/text/countText';
import { describeAffectedData } from '../../models/text/describeDataProblems';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { RowGroup } from '../form/RowGroup';
import { SwitchRow } from '../form/SwitchRow';

const MAX_LISTED_NAME_COUNT = 10;

function describeAdditions(items: { name: string }[], noun: string): string {
  if (items.length === 0) {
    return `Adds no ${noun}s.`;
  }
  const names = items.map(({ name }) => name);
  return `Adds ${formatCount(items.length, noun)}: ${formatList(names, MAX_LISTED_NAME_COUNT)}.`;
}

interface Props {
  backup: Backup;
  runTask: TaskProgress['runTask'];
  onDismiss: () => void;
}

export function RestoreDialog({ backup, runTask, onDismiss }: Props): ReactElement {
  const { storage } = useServices();
  const profiles = useProfiles();
  const quickMessages = useQuickMessages();
  const { snapshots, addSnapshots } = useSavedSnapshots();
  const settings = useSettings();
  const dispatchProfiles = useProfilesDispatch();
  const dispatchQuickMessages = useQuickMessagesDispatch();
  const dispatchSettings = useSettingsDispatch();
  const confirmSave = useConfirmSave();
  const backupSettings = backup.settings ?? settings;
  const [missingProfiles] = useState(() => findMissingItems(profiles, backup.profiles));
  const [missingMessages] = useState(() => findMissingItems(quickMessages, backup.quickMessages));
  const [missingSnapshots] = useState(() => findMissingItems(snapshots, backup.snapshots));
  // Settings that the user has changed on this phone are replaced only on request.
  const [usesBackupSettings, setUsesBackupSettings] = useState(
    hasSameAppSettings(settings, DEFAULT_SETTINGS),
  );

  async function addProfiles(reportProgress: ProgressCallback): Promise<void> {
    let canSave = true;
    for (const [index, profile] of missingProfiles.entries()) {
      await reportProgress(index / missingProfiles.length);
      dispatchProfiles({ type: 'save', profile });
      // After a failure, each further save would also repeat the failed ones.
      canSave &&= await storage.waitUntilSaved('profiles');
    }
  }

  async function restoreBackup(): Promise<void> {
    onDismiss();
    missingMessages.forEach((message) => dispatchQuickMessages({ type: 'save', message }));
    addSnapshots(missingSnapshots);
    dispatchSettings({
      type: 'update',
      changes: mergeSettings(settings, backupSettings, usesBackupSettings),
    });
    await runTask('Restoring…', addProfiles);
    confirmSave(
      backup.problems.length === 0
        ? 'The backup was restored.'
        : `The backup was restored, except for ${describeAffectedData(backup.problems)}.`,
    );
  }

  return (
    <AppDialog
      title="Restore this backup?"
      onDismiss={onDismiss}
      actions={[{ label: 'Restore', onPress: () => void restoreBackup() }]}
    >
      <AppText>{describeAdditions(missingProfiles, 'profile')}</AppText>
      <AppText>{describeAdditions(missingMessages, 'quick message')}</AppText>
      {backup.snapshots.length > 0 && (
        <AppText>{describeAdditions(missingSnapshots, 'snapshot')}</AppText>
      )}
      {backup.problems.slice(0, MAX_LISTED_NAME_COUNT).map((problem, index) => (
        <Banner
          key={index}
          severity="warning"
          title={`Cannot restore ${describeAffectedData([problem])}`}
          message={problem.detail}
        />
      ))}
      {backup.problems.length > MAX_LISTED_NAME_COUNT && (
        <AppText color="warning">{`In all, ${describeAffectedData(backup.problems)} cannot be restored.`}</AppText>
      )}
      <AppText color="textSecondary">
        {backup.settings && 'Adapters that are new to this phone get their serial settings back. '}
        Nothing is deleted.
      </AppText>
      {!hasSameAppSettings(settings, backupSettings) && (
        <RowGroup>
          <SwitchRow
            label="Use the backup’s settings"
            hint="They differ from the settings on this phone."
            value={usesBackupSettings}
            onChange={setUsesBackupSettings}
          />
        </RowGroup>
      )}
    </AppDialog>
  );
}
