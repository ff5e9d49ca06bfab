import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useSavedSnapshots } from '../../hooks/useSavedSnapshots';
import { useScreenTask } from '../../hooks/useScreenTask';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { findSnapshotSlaveId } from '../../models/commissioning/snapshotValues';
import { describeTaskFailure, type TaskFailure } from '../../models/commissioning/taskFailure';
import type { Profile } from '../../models/schema/profile';
import type { Snapshot } from '../../models/schema/snapshot';
import { SAVE_BUTTON, STOP_BUTTON } from '../common/buttonPresets';
import { CardList } from '../common/CardList';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { CountedHeading } from '../common/CountedHeading';
import { DockedActions } from '../common/DockedActions';
import { EmptyCollectionState } from '../common/EmptyCollectionState';
import { MessageDialog } from '../common/MessageDialog';
import { ProgressRow } from '../common/ProgressRow';
import { SaveSnapshotDialog } from './SaveSnapshotDialog';
import { SnapshotCard } from './SnapshotCard';
import { UnreadValuesDialog } from './UnreadValuesDialog';

type SnapshotDialogState =
  | { kind: 'save' }
  | { kind: 'failure'; failure: TaskFailure }
  | { kind: 'unread' | 'delete'; snapshot: Snapshot };

/** Every snapshot, newest first. Compare and Save use the device of profile. */
export function SnapshotList({ profile }: { profile: Profile }): ReactElement {
  const { snapshotSaver, snapshotLoader } = useServices();
  const navigation = useNavigation();
  const { addressNotation } = useSettings();
  const { snapshots, deleteSnapshot } = useSavedSnapshots();
  const confirmSave = useConfirmSave('snapshots');
  const disabledReason = useSendDisabledReason();
  const saver = useScreenTask(snapshotSaver);
  const [dialog, setDialog] = useState<SnapshotDialogState | null>(null);
  const closeDialog = (): void => setDialog(null);
  const isSaving = saver.status === 'running';
  usePreventRemove(isSaving, () => void snapshotSaver.stop());

  async function saveSnapshot(slaveId: number, name: string): Promise<void> {
    closeDialog();
    const result = await snapshotSaver.saveSnapshot(profile, slaveId, name);
    if (result === null) {
      return;
    }
    if ('cause' in result) {
      setDialog({ kind: 'failure', failure: result });
    } else if (result.values.some(({ value }) => value === null)) {
      setDialog({ kind: 'unread', snapshot: result });
    } else {
      confirmSave(`${result.name} was saved.`);
    }
  }

  function compareSnapshot(snapshot: Snapshot): void {
    void snapshotLoader.compareDevice(profile, snapshot, findSnapshotSlaveId(profile, snapshot));
    navigation.navigate('CompareSnapshot', { profileId: profile.id, snapshotId: snapshot.id });
  }

  return (
    <>
      {snapshots.length > 0 || isSaving ? (
        <CardList
          data={isSaving ? [] : [...snapshots].reverse()}
          keyExtractor={({ id }) => id}
          header={
            isSaving ? (
              <ProgressRow
                title="Reading the settings"
                detail={profile.name}
                progress={saver.progress}
              />
            ) : (
              <CountedHeading title="Snapshots" count={snapshots.length} />
            )
          }
          renderCard={(snapshot) => (
            <SnapshotCard
              snapshot={snapshot}
              onCompare={() => compareSnapshot(snapshot)}
              onShowUnread={() => setDialog({ kind: 'unread', snapshot })}
              onDelete={() => setDialog({ kind: 'delete', snapshot })}
            />
          )}
        />
      ) : (
        <EmptyCollectionState
          collectionKey="snapshots"
          icon="content-save-cog-outline"
          title="No snapshots yet"
          hint="A snapshot keeps a device’s settings, to compare later or to load into its replacement."
        />
      )}
      <DockedActions
        hint={disabledReason}
        actions={[
          isSaving
            ? { ...STOP_BUTTON, onPress: () => void snapshotSaver.stop() }
            : {
                ...SAVE_BUTTON,
                label: 'Save a snapshot',
                disabled: disabledReason !== null,
                onPress: () => setDialog({ kind: 'save' }),
              },
        ]}
      />
      {dialog?.kind === 'save' && (
        <SaveSnapshotDialog
          profile={profile}
          onSave={(slaveId, name) => void saveSnapshot(slaveId, name)}
          onDismiss={closeDialog}
        />
      )}
      {dialog?.kind === 'failure' && (
        <MessageDialog
          title="Nothing was saved"
          message={describeTaskFailure(dialog.failure, addressNotation)}
          onDismiss={closeDialog}
        />
      )}
      {dialog?.kind === 'unread' && (
        <UnreadValuesDialog snapshot={dialog.snapshot} onDismiss={closeDialog} />
      )}
      {dialog?.kind === 'delete' && (
        <ConfirmDialog
          title="Delete this snapshot?"
          message={`${dialog.snapshot.name} will be removed from this phone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteSnapshot(dialog.snapshot.id)}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
