import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { END_REASON_TEXT, isStorageFailure } from '../../models/recording/recordingEnd';
import { MessageDialog } from '../common/MessageDialog';

/** Reports that storage ended a recording. */
export function RecordingFailureDialog(): ReactElement | null {
  const { recorder } = useServices();
  const { endReason } = useStore(recorder);
  if (!isStorageFailure(endReason)) {
    return null;
  }
  return (
    <MessageDialog {...END_REASON_TEXT[endReason]} onDismiss={() => recorder.dismissEndReason()} />
  );
}
