import { useNavigation } from '@react-navigation/native';
import { filesize } from 'filesize';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatDateTime, formatDuration } from '../../models/text/timeText';
import type { Recording } from '../../services/recording/RecordingStorage';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';

const NEWER_VERSION_LABEL: StatusLabelProps = {
  icon: 'alert-outline',
  text: 'From a newer version of Twinlead',
  color: 'warning',
};

interface Props {
  recording: Recording;
  onShare: () => void;
  onDelete: () => void;
}

export function RecordingCard({ recording, onShare, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const { recorder, logCapture } = useServices();
  const isCapture = recording.kind === 'capture';
  const { profileName, startedAt, durationMs, sizeBytes, isOpen } = recording;
  const metadata: (StatusLabelProps | false)[] = [
    startedAt !== null && { icon: 'calendar-outline', text: formatDateTime(startedAt) },
    durationMs !== null && { icon: 'timer-outline', text: formatDuration(durationMs) },
    { icon: 'file-outline', text: filesize(sizeBytes, { round: 1 }) },
    isOpen && { icon: 'record-circle', color: 'error', text: 'Recording' },
    recording.isFromNewerVersion && NEWER_VERSION_LABEL,
  ];
  const openRecording = (): void => navigation.navigate('Recording', { recording });
  const canOpen = !isCapture && !recording.isFromNewerVersion;
  return (
    <ListCard
      icon={isCapture ? 'console' : 'file-delimited-outline'}
      title={profileName}
      metadata={metadata}
      onPress={canOpen ? openRecording : undefined}
      actions={[
        ...(canOpen
          ? [{ label: 'Open', icon: 'chart-line', onPress: openRecording } as const]
          : []),
        { label: 'Share', icon: 'share-variant', onPress: onShare },
        isOpen
          ? {
              label: 'End',
              accessibilityLabel: `End ${isCapture ? 'capture' : 'recording'} ${profileName}`,
              icon: 'stop',
              color: 'textPrimary',
              onPress: () => (isCapture ? logCapture : recorder).stop(),
            }
          : { label: 'Delete', icon: 'delete-outline', color: 'error', onPress: onDelete },
      ]}
    />
  );
}
