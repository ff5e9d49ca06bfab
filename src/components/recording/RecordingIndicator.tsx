import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import { useStore } from '../../hooks/useStore';
import { END_REASON_TEXT, isStorageFailure } from '../../services/recording/recordingEnd';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { StatusBarButton } from '../connection/StatusBarButton';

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
  const { name, params } = useRoute();
  const profileId = usePolledProfileId();
  const { openMonitor } = useOpenTab();
  if (isFocused && isStorageFailure(endReason)) {
    const { title, message } = END_REASON_TEXT[endReason];
    return (
      <AppDialog title={title} dismissLabel="Close" onDismiss={() => recorder.dismissEndReason()}>
        <AppText color="textSecondary">{message}</AppText>
      </AppDialog>
    );
  }
  if (!isRecording || profileId === null) {
    return null;
  }
  const isOnRecordedMonitor =
    name === 'Monitor' && params && 'profileId' in params && params.profileId === profileId;
  return isOnRecordedMonitor ? (
    <View accessible aria-label={RECORDING_LABEL.text}>
      <StatusLabel {...RECORDING_LABEL} text="REC" />
    </View>
  ) : (
    <StatusBarButton
      {...RECORDING_LABEL}
      label="REC"
      accessibilityLabel="Recording, open Monitor"
      onPress={() => openMonitor(profileId)}
    />
  );
}
