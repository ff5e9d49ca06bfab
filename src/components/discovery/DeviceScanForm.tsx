import type { ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { getBusConfig } from '../../models/connection/connectionState';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type { DeviceScanOptions } from '../../services/discovery/deviceScan/deviceScanState';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SwitchRow } from '../form/SwitchRow';

interface Props {
  options: DeviceScanOptions;
  onChange: (options: DeviceScanOptions) => void;
}

export function DeviceScanForm({ options, onChange }: Props): ReactElement {
  const connection = useConnection();
  const isBle = connection.transport === 'ble';
  const usbHint = options.searchesSettings
    ? 'RTU and ASCII up to 115200 baud, likeliest first'
    : `Off: only ${formatBusConfig(getBusConfig(connection))}`;
  return (
    <Section
      icon="radar"
      title="Scan the bus"
      description="Asks slave IDs 1 to 247 for one register. It never writes."
    >
      <RowGroup>
        <SwitchRow
          label="All baud rates and parities"
          hint={isBle ? 'USB only: a BLE module has its own setting' : usbHint}
          value={!isBle && (options.searchesSettings ?? false)}
          onChange={(searchesSettings) => onChange({ ...options, searchesSettings })}
          disabled={isBle}
        />
        <SwitchRow
          label="Thorough"
          hint="For devices that take up to 1 s to answer. Several times slower."
          value={options.isThorough ?? false}
          onChange={(isThorough) => onChange({ ...options, isThorough })}
        />
      </RowGroup>
    </Section>
  );
}
