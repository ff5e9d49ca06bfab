import type { ReactElement } from 'react';

import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useShare } from '../../hooks/useShare';
import { formatSnapshotFile, type Snapshot } from '../../models/schema/snapshot';
import { formatCount } from '../../models/text/countText';
import { createFileName } from '../../models/text/fileName';
import { formatDateTime } from '../../models/text/timeText';
import { AppIconButton } from '../common/AppIconButton';
import { ListCard } from '../common/ListCard';

interface Props {
  snapshot: Snapshot;
  onCompare: () => void;
  onShowUnread: () => void;
  onDelete: () => void;
}

export function SnapshotCard({ snapshot, onCompare, onShowUnread, onDelete }: Props): ReactElement {
  const { name, savedAt, profileName, slaveId, serialNumber, values } = snapshot;
  const { shareText } = useShare();
  const canSend = useSendDisabledReason() === null;
  const unreadCount = values.filter(({ value }) => value === null).length;

  function shareSnapshot(): void {
    void shareText(
      createFileName(name, savedAt, 'json'),
      formatSnapshotFile(snapshot),
      'application/json',
    );
  }

  return (
    <ListCard
      icon="content-save-cog-outline"
      title={name}
      metadata={[
        { icon: 'calendar-outline', text: formatDateTime(savedAt) },
        { icon: 'gauge', text: `${profileName} · slave ${slaveId}` },
        serialNumber !== null && { icon: 'barcode', text: serialNumber },
        { icon: 'format-list-bulleted', text: formatCount(values.length - unreadCount, 'value') },
        unreadCount > 0 && {
          icon: 'alert-outline',
          text: `${unreadCount} not read`,
          color: 'warning',
        },
      ]}
      trailing={
        unreadCount > 0 && (
          <AppIconButton
            icon="information-outline"
            label={`Not read in ${name}`}
            onPress={onShowUnread}
          />
        )
      }
      actions={[
        { label: 'Compare', icon: 'compare-horizontal', disabled: !canSend, onPress: onCompare },
        { label: 'Share', icon: 'share-variant', onPress: shareSnapshot },
        { label: 'Delete', icon: 'delete-outline', color: 'error', onPress: onDelete },
      ]}
    />
  );
}
