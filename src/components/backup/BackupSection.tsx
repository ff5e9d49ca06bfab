import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { usePickedFile } from '../../hooks/usePickedFile';
import { useShare } from '../../hooks/useShare';
import { formatBackup, MAX_BACKUP_SIZE_MB, parseBackup } from '../../models/schema/backup';
import { createFileName } from '../../models/text/fileName';
import { getSavedData } from '../../services/storage/savedDataStores';
import { MessageDialog } from '../common/MessageDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { RestoreDialog } from './RestoreDialog';

export function BackupSection(): ReactElement {
  const { savedData, platform } = useServices();
  const { shareText } = useShare();
  const { state, pickFile, closeFile } = usePickedFile(parseBackup, MAX_BACKUP_SIZE_MB);

  function shareBackup(): void {
    const fileName = createFileName('Twinlead backup', platform.clock.getEpochMs(), 'json');
    void shareText(fileName, formatBackup(getSavedData(savedData)), 'application/json');
  }

  return (
    <Section
      icon="backup-restore"
      title="Backup"
      description="Your data is not in Android’s cloud backup. Keep a copy somewhere other than this phone."
    >
      <RowGroup>
        <LinkRow
          icon="export-variant"
          title="Back up"
          details={['Profiles, quick messages and settings in one file']}
          onPress={shareBackup}
        />
        <LinkRow
          icon="file-restore-outline"
          title="Restore"
          details={[
            state.status === 'reading'
              ? 'Reading the file…'
              : 'Adds what is missing and deletes nothing',
          ]}
          onPress={pickFile}
        />
      </RowGroup>
      {state.status === 'parsed' && <RestoreDialog backup={state.content} onDismiss={closeFile} />}
      {state.status === 'refused' && (
        <MessageDialog title="Nothing was restored" message={state.error} onDismiss={closeFile} />
      )}
    </Section>
  );
}
