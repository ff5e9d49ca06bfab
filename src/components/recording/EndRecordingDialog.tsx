import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

/** Asks for confirmation before any action that would end the recording or the capture. */
export function EndRecordingDialog(): ReactElement | null {
  const { recordingGuard, readingFeed } = useServices();
  const action = useStore(recordingGuard);
  if (action === null) {
    return null;
  }
  const { endsRecording, endsCapture } = action;
  const names = [
    endsRecording && `the recording of ${readingFeed.getProfile()?.name}`,
    endsCapture && 'the Terminal’s capture',
  ];
  return (
    <AppDialog
      title={endsRecording ? 'End the recording?' : 'End the capture?'}
      dismissLabel={endsRecording ? 'Keep recording' : 'Keep capturing'}
      actions={[
        {
          label: 'End and continue',
          color: 'error',
          onPress: () => recordingGuard.acceptAction(),
        },
      ]}
      onDismiss={() => recordingGuard.cancelAction()}
    >
      <AppText color="textSecondary">
        {`This ends ${names.filter(Boolean).join(' and ')}. What has been saved so far is kept.`}
      </AppText>
    </AppDialog>
  );
}
