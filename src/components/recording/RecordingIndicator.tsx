import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import { useStore } from '../../hooks/useStore';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { StatusBarButton } from '../connection/StatusBarButton';

export const RECORDING_LABEL: StatusLabelProps = {
  icon: 'record-circle',
  color: 'error',
  text: 'Recording',
};

const PAUSED_LABEL: StatusLabelProps = {
  icon: 'pause-circle',
  color: 'warning',
  text: 'Recording paused',
};

/** REC in the status bar. Except on the recorded profile's Monitor, it is a button that opens it. */
export function RecordingIndicator(): ReactElement | null {
  const { recorder, readingFeed } = useServices();
  const { isRecording } = useStore(recorder);
  const label = useStore(readingFeed).status === 'paused' ? PAUSED_LABEL : RECORDING_LABEL;
  const { name, params } = useRoute();
  const profileId = usePolledProfileId();
  const { openMonitor } = useOpenTab();
  if (!isRecording || profileId === null) {
    return null;
  }
  const isOnRecordedMonitor =
    name === 'Monitor' && params && 'profileId' in params && params.profileId === profileId;
  return isOnRecordedMonitor ? (
    <View accessible aria-label={label.text}>
      <StatusLabel {...label} text="REC" />
    </View>
  ) : (
    <StatusBarButton
      {...label}
      label="REC"
      accessibilityLabel={`${label.text}, open Monitor`}
      onPress={() => openMonitor(profileId)}
    />
  );
}
