import type { ReactElement } from 'react';

import { findScanRangeError, type RegisterScanTarget } from '../../models/discovery/registerScan';
import { AddressRow } from '../form/AddressRow';
import { TABLE_OPTIONS } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { SlaveIdRow } from '../form/SlaveIdRow';

interface Props {
  target: RegisterScanTarget;
  onChange: (changes: Partial<RegisterScanTarget>) => void;
}

export function RegisterScanForm({ target, onChange }: Props): ReactElement {
  return (
    <Section
      icon="table-search"
      title="What to scan"
      description="Finds the addresses that answer. It never writes."
    >
      <RowGroup>
        <SlaveIdRow slaveId={target.slaveId} onChange={(slaveId) => onChange({ slaveId })} />
        <SelectRow
          label="Function"
          value={target.fc}
          options={TABLE_OPTIONS}
          onChange={(fc) => onChange({ fc })}
        />
        <AddressRow
          label="First address"
          fc={target.fc}
          address={target.firstAddress}
          onChange={(firstAddress) => onChange({ firstAddress })}
          onChangeTable={({ fc, address }) => onChange({ fc, firstAddress: address })}
        />
        <AddressRow
          label="Last address"
          fc={target.fc}
          address={target.lastAddress}
          onChange={(lastAddress) => onChange({ lastAddress })}
          error={findScanRangeError(target)}
        />
      </RowGroup>
    </Section>
  );
}
