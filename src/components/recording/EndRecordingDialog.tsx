import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

/** The one question for every action that would end the recording. */
export function EndRecordingDialog(): ReactElement | null {
  const { recordingGuard, readingFeed } = useServices();
  return (
    useStore(recordingGuard) && (
      <AppDialog
        title="End the recording?"
        dismissLabel="Keep recording"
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
          {`This ends the recording of ${readingFeed.getProfile()?.name}. What it has recorded so far is kept.`}
        </AppText>
      </AppDialog>
    )
  );
}
