import { useState, type ReactElement } from 'react';

import type { Snapshot } from '../../models/schema/snapshot';
import { formatDateTime } from '../../models/text/timeText';
import { AppDialog } from '../common/AppDialog';
import { ChoiceRow } from '../form/ChoiceRow';
import { RowGroup } from '../form/RowGroup';

interface Props {
  /** It must not be empty. The first snapshot is selected initially. */
  snapshots: Snapshot[];
  onChoose: (snapshot: Snapshot) => void;
  onDismiss: () => void;
}

export function SnapshotChoiceDialog({ snapshots, onChoose, onDismiss }: Props): ReactElement {
  const [selectedSnapshot, setSelectedSnapshot] = useState(snapshots[0]);
  return (
    <AppDialog
      title="Use a snapshot’s values"
      actions={[{ label: 'Use', onPress: () => onChoose(selectedSnapshot) }]}
      onDismiss={onDismiss}
    >
      <RowGroup>
        {snapshots.map((snapshot) => (
          <ChoiceRow
            key={snapshot.id}
            role="radio"
            label={snapshot.name}
            detail={`${formatDateTime(snapshot.savedAt)} · Slave ${snapshot.slaveId}`}
            isChecked={snapshot === selectedSnapshot}
            onPress={() => setSelectedSnapshot(snapshot)}
          />
        ))}
      </RowGroup>
    </AppDialog>
  );
}
