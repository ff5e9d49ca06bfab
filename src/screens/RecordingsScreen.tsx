import { useState, type ReactElement } from 'react';

import { CardList } from '../components/common/CardList';
import { ConfirmDialog } from '../components/common/ConfirmDialog';
import { CountedHeading } from '../components/common/CountedHeading';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { RecordingCard } from '../components/recording/RecordingCard';
import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useRecordings } from '../hooks/useRecordings';
import { useShare } from '../hooks/useShare';
import { RECORDING_FILE_TYPES, type Recording } from '../services/recording/RecordingStorage';

const EMPTY_STATE_TEXT = {
  loading: { title: 'Loading recordings…' },
  failed: { title: 'Could not read the recordings', hint: 'Go back and open them again.' },
  empty: {
    title: 'No recordings yet',
    hint: 'Tap Record on Monitor to save readings to a CSV file, or choose Capture to a file in the Terminal’s menu.',
  },
};

export function RecordingsScreen(): ReactElement {
  const { recorder, recordingStorage } = useServices();
  const recordings = useRecordings();
  const { shareFile } = useShare();
  const showNotice = useShowNotice();
  const [recordingToDelete, setRecordingToDelete] = useState<Recording | null>(null);

  function deleteRecording({ name }: Recording): void {
    // Monitor would otherwise still say that this recording is saved.
    recorder.dismissEndReason();
    recordingStorage
      .deleteRecording(name)
      .catch(() => showNotice('Could not delete the recording.'));
  }

  return (
    <Screen title="Recordings">
      {Array.isArray(recordings) && recordings.length > 0 ? (
        <CardList
          data={recordings}
          keyExtractor={({ name }) => name}
          header={<CountedHeading title="Recordings" count={recordings.length} />}
          renderCard={(recording) => (
            <RecordingCard
              recording={recording}
              onShare={() =>
                void shareFile(
                  () => recordingStorage.prepareSharedFile(recording),
                  RECORDING_FILE_TYPES[recording.kind].mimeType,
                )
              }
              onDelete={() => setRecordingToDelete(recording)}
            />
          )}
        />
      ) : (
        <EmptyState
          icon="folder-outline"
          {...EMPTY_STATE_TEXT[Array.isArray(recordings) ? 'empty' : recordings]}
        />
      )}
      {recordingToDelete && (
        <ConfirmDialog
          title="Delete this recording?"
          message={`${recordingToDelete.name} will be removed from this phone.`}
          confirmLabel="Delete"
          onConfirm={() => deleteRecording(recordingToDelete)}
          onDismiss={() => setRecordingToDelete(null)}
        />
      )}
    </Screen>
  );
}
