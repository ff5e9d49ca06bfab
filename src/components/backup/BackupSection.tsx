import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useShare } from '../../hooks/useShare';
import { useTaskProgress } from '../../hooks/useTaskProgress';
import {
  encodeBackup,
  isBackupContent,
  MAX_BACKUP_SIZE_MB,
  parseBackup,
} from '../../models/schema/backup';
import { describeAffectedData } from '../../models/text/describeDataProblems';
import { createFileName } from '../../models/text/fileName';
import { getSavedData } from '../../services/storage/savedDataStores';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { LabelledProgress } from '../common/LabelledProgress';
import { MessageDialog } from '../common/MessageDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { RestoreDialog } from './RestoreDialog';

const READING_LABEL = 'Reading the file…';

export function BackupSection({ onBeforeBackup }: { onBeforeBackup: () => void }): ReactElement {
  const { savedData, storage, platform } = useServices();
  const { shareFile } = useShare();
  const { task, runTask } = useTaskProgress();
  const { state, pickFile, closeFile } = usePickedFile(
    (bytes) => runTask(READING_LABEL, (reportProgress) => parseBackup(bytes, reportProgress)),
    MAX_BACKUP_SIZE_MB,
  );
  const [backupError, setBackupError] = useState<string | null>(null);
  const [unreadDataText, setUnreadDataText] = useState<string | null>(null);
  const isBusy = state.status === 'reading' || task !== null;

  async function writeBackupFile(chunks: Uint8Array[]): Promise<string> {
    const { cacheFiles, clock } = platform;
    const fileName = createFileName('Twinlead backup', clock.getEpochMs(), 'json');
    await cacheFiles.deleteFile(fileName);
    for (const chunk of chunks) {
      await cacheFiles.appendBytes(fileName, chunk);
    }
    return cacheFiles.getFileUri(fileName);
  }

  async function shareBackup(): Promise<void> {
    const { value: chunks, error } = await runTask('Making the backup…', (reportProgress) =>
      encodeBackup(getSavedData(savedData), reportProgress),
    );
    if (error === undefined) {
      await shareFile(() => writeBackupFile(chunks), 'application/json');
    } else {
      setBackupError(error);
    }
  }

  function startBackup(): void {
    onBeforeBackup();
    const problems = storage.getUnreadProblems().filter(isBackupContent);
    if (problems.length > 0) {
      setUnreadDataText(describeAffectedData(problems));
    } else {
      void shareBackup();
    }
  }

  return (
    <Section
      icon="backup-restore"
      title="Backup"
      description="Your data is not in Android’s cloud backup. Keep a copy somewhere other than this phone."
    >
      {isBusy && <LabelledProgress label={READING_LABEL} progress={0} {...task} />}
      <RowGroup>
        <LinkRow
          icon="export-variant"
          title="Back up"
          details={['Profiles, quick messages, snapshots and settings in one file']}
          disabled={isBusy}
          onPress={startBackup}
        />
        <LinkRow
          icon="file-restore-outline"
          title="Restore"
          details={['Adds what is missing and deletes nothing']}
          disabled={isBusy}
          onPress={pickFile}
        />
      </RowGroup>
      {state.status === 'parsed' && (
        <RestoreDialog backup={state.content} runTask={runTask} onDismiss={closeFile} />
      )}
      {state.status === 'failed' && (
        <MessageDialog title="Nothing was restored" message={state.error} onDismiss={closeFile} />
      )}
      {unreadDataText !== null && (
        <ConfirmDialog
          title="Make an incomplete backup?"
          message={`The backup would lack ${unreadDataText}, which the app could not read.`}
          confirmLabel="Back up the rest"
          onConfirm={() => void shareBackup()}
          onDismiss={() => setUnreadDataText(null)}
        />
      )}
      {backupError !== null && (
        <MessageDialog
          title="No backup was made"
          message={backupError}
          onDismiss={() => setBackupError(null)}
        />
      )}
    </Section>
  );
}
