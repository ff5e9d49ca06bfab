import type { ReactElement } from 'react';

import { useConfirmSave } from '../../hooks/useConfirmSave';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useSavedSnapshots } from '../../hooks/useSavedSnapshots';
import { findMissingItems } from '../../models/schema/restore';
import {
  MAX_SNAPSHOT_SIZE_MB,
  parseSnapshotFile,
  type Snapshot,
} from '../../models/schema/snapshot';
import { formatDateTime } from '../../models/text/timeText';
import { AppDialog } from '../common/AppDialog';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { MessageDialog } from '../common/MessageDialog';

export function ImportSnapshotButton(): ReactElement {
  const { snapshots, addSnapshots } = useSavedSnapshots();
  const confirmSave = useConfirmSave('snapshots');
  const { state, pickFile, closeFile } = usePickedFile(parseSnapshotFile, MAX_SNAPSHOT_SIZE_MB);

  function importSnapshot(snapshot: Snapshot): void {
    const missingSnapshots = findMissingItems(snapshots, [snapshot]);
    closeFile();
    addSnapshots(missingSnapshots);
    confirmSave(
      missingSnapshots.length > 0
        ? 'The snapshot was imported.'
        : 'You already have this snapshot.',
    );
  }

  return (
    <>
      <AppIconButton icon="file-import-outline" label="Import a snapshot" onPress={pickFile} />
      {state.status === 'parsed' && (
        <AppDialog
          title="Import this snapshot?"
          onDismiss={closeFile}
          actions={[{ label: 'Import', onPress: () => importSnapshot(state.content) }]}
        >
          <AppText color="textSecondary">
            {`${state.content.name}, saved ${formatDateTime(state.content.savedAt)}. Importing writes nothing to a device.`}
          </AppText>
        </AppDialog>
      )}
      {state.status === 'failed' && (
        <MessageDialog title="Nothing was imported" message={state.error} onDismiss={closeFile} />
      )}
    </>
  );
}
