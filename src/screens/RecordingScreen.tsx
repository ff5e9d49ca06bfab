import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ReadProgress } from '../components/recording/ReadProgress';
import { RecordingView } from '../components/recording/RecordingView';
import { useServices } from '../context/ServicesContext';
import { useFileRead } from '../hooks/useFileRead';
import { readRecordingSummary } from '../services/recording/readRecording';
import type { Recording } from '../services/recording/RecordingStorage';

type Props = StaticScreenProps<{ recording: Recording }>;

/** A recording in progress is shown as it was when the screen opened. */
export function RecordingScreen({ route }: Props): ReactElement {
  const { recording } = route.params;
  const { platform } = useServices();
  const read = useFileRead(
    useCallback(
      (control) => readRecordingSummary(platform, recording, control),
      [platform, recording],
    ),
  );
  return (
    <Screen title="Recording">
      {read.status === 'reading' && <ReadProgress progress={read.progress} />}
      {read.status === 'finished' && <RecordingView file={recording} summary={read.result} />}
      {read.status === 'failed' && (
        <EmptyState
          icon="file-alert-outline"
          title="Could not read this recording"
          hint="Go back and share it, to look at it in another app."
        />
      )}
    </Screen>
  );
}
