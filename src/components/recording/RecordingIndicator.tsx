import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { END_REASON_TEXT, isStorageFailure } from '../../services/recording/recordingEnd';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';

export const RECORDING_LABEL: StatusLabelProps = {
  icon: 'record-circle',
  color: 'error',
  text: 'Recording',
};

/** Part of every screen's status bar, so it also reports a storage failure wherever the user is. */
export function RecordingIndicator(): ReactElement | null {
  const { recorder } = useServices();
  const { isRecording, endReason } = useStore(recorder);
  const isFocused = useIsFocused();
  if (isFocused && isStorageFailure(endReason)) {
    const { title, message } = END_REASON_TEXT[endReason];
    return (
      <AppDialog title={title} dismissLabel="Close" onDismiss={() => recorder.dismissEndReason()}>
        <AppText color="textSecondary">{message}</AppText>
      </AppDialog>
    );
  }
  return isRecording ? (
    <View accessible aria-label={RECORDING_LABEL.text}>
      <StatusLabel {...RECORDING_LABEL} text="REC" />
    </View>
  ) : null;
}
