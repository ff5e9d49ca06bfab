import { useState, type ReactElement } from 'react';

import { AppDialog } from '../common/AppDialog';
import { RowGroup } from '../form/RowGroup';
import { SlaveIdRow } from '../form/SlaveIdRow';

interface Props {
  initialSlaveId: number;
  onCompare: (slaveId: number) => void;
  onDismiss: () => void;
}

export function OtherSlaveDialog({ initialSlaveId, onCompare, onDismiss }: Props): ReactElement {
  const [slaveId, setSlaveId] = useState(initialSlaveId);
  return (
    <AppDialog
      title="Compare with another slave"
      onDismiss={onDismiss}
      actions={[
        { label: 'Compare', disabled: Number.isNaN(slaveId), onPress: () => onCompare(slaveId) },
      ]}
    >
      <RowGroup>
        <SlaveIdRow slaveId={slaveId} onChange={setSlaveId} hint="A new device usually has ID 1." />
      </RowGroup>
    </AppDialog>
  );
}
