import { filesize } from 'filesize';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { formatDateTime } from '../../models/text/timeText';
import type { Recording } from '../../services/recording/RecordingStorage';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';
import { RECORDING_LABEL } from './RecordingIndicator';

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

/** Returns text such as "45 s", "2 min 5 s" or "26 h 3 min". */
function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(seconds / 60);
  if (minutes >= 60) {
    return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
  }
  return minutes > 0 ? `${minutes} min ${seconds % 60} s` : `${seconds} s`;
}

export function RecordingCard({ recording, onShare, onDelete }: Props): ReactElement {
  const { recorder, logCapture } = useServices();
  const isCapture = recording.kind === 'capture';
  const { profileName, startedAt, durationMs, sizeBytes, isOpen } = recording;
  const metadata: (StatusLabelProps | false)[] = [
    startedAt !== null && { icon: 'calendar-outline', text: formatDateTime(startedAt) },
    durationMs !== null && { icon: 'timer-outline', text: formatDuration(durationMs) },
    { icon: 'file-outline', text: filesize(sizeBytes, { round: 1 }) },
    isOpen && RECORDING_LABEL,
    recording.isFromNewerVersion && NEWER_VERSION_LABEL,
  ];
  return (
    <ListCard
      icon={isCapture ? 'console' : 'file-delimited-outline'}
      title={profileName}
      metadata={metadata}
      actions={[
        { label: 'Share', icon: 'share-variant', onPress: onShare },
        isOpen
          ? {
              label: isCapture ? 'End capture' : 'End recording',
              icon: 'stop',
              color: 'textPrimary',
              onPress: () => (isCapture ? logCapture : recorder).stop(),
            }
          : { label: 'Delete', icon: 'delete-outline', color: 'error', onPress: onDelete },
      ]}
    />
  );
}
