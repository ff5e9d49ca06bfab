import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import type { StorageFailure } from '../../models/recording/recordingEnd';
import { MessageDialog } from '../common/MessageDialog';

const NEXT_STEPS: Record<StorageFailure, string> = {
  createFailed: 'Free some space and try again.',
  writeFailed: 'The lines saved so far are in Recordings.',
};

/** Reports, on any screen, that storage ended a capture. */
export function CaptureFailureDialog(): ReactElement | null {
  const { logCapture } = useServices();
  const { failure } = useStore(logCapture);
  return (
    failure && (
      <MessageDialog
        title="Capture stopped"
        message={`The phone’s storage is full or cannot be written. ${NEXT_STEPS[failure]}`}
        onDismiss={() => logCapture.dismissFailure()}
      />
    )
  );
}
