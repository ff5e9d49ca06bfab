import { useState, type ReactElement } from 'react';

import { findWritableSlaveIds } from '../../models/commissioning/deviceProfile';
import { extractSlave } from '../../models/profiles/busLocation';
import type { Profile } from '../../models/schema/profile';
import { formatCount } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { TextRow } from '../form/TextRow';
import { ProfileSlaveRow } from './ProfileSlaveRow';

interface Props {
  profile: Profile;
  onSave: (slaveId: number, name: string) => void;
  onDismiss: () => void;
}

export function SaveSnapshotDialog({ profile, onSave, onDismiss }: Props): ReactElement {
  const slaveIds = findWritableSlaveIds(profile);
  const [slaveId, setSlaveId] = useState(slaveIds[0]);
  const [name, setName] = useState('');
  const defaultName = slaveIds.length > 1 ? `${profile.name}, slave ${slaveId}` : profile.name;
  const { registers } = extractSlave(profile, slaveId);
  const writableCount = registers.filter(({ isWritable }) => isWritable).length;
  return (
    <AppDialog
      title="Save a snapshot"
      onDismiss={onDismiss}
      actions={[{ label: 'Save', onPress: () => onSave(slaveId, name.trim() || defaultName) }]}
    >
      <RowGroup>
        <TextRow label="Name" placeholder={defaultName} onChangeText={setName} />
        <ProfileSlaveRow slaveIds={slaveIds} slaveId={slaveId} onChange={setSlaveId} />
      </RowGroup>
      <AppText variant="hint" color="textSecondary">
        {`Reads ${formatCount(writableCount, 'writable register')} of slave ${slaveId}.`}
      </AppText>
    </AppDialog>
  );
}
