import { useState, type ReactElement } from 'react';

import { sortDistinctNumbers } from '../../models/lists/numberLists';
import {
  BAUD_RATE_RANGE,
  STANDARD_BAUD_RATES,
  type SerialConfig,
} from '../../models/schema/serialConfig';
import { AppDialog } from '../common/AppDialog';
import { NumberRow } from '../form/NumberRow';
import type { Option } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { SegmentsRow } from '../form/Segments';
import { SelectRow } from '../form/Select';

const DATA_BITS_OPTIONS: Option<SerialConfig['dataBits']>[] = [
  { value: 7, label: '7' },
  { value: 8, label: '8' },
];
const PARITY_OPTIONS: Option<SerialConfig['parity']>[] = [
  { value: 'none', label: 'None' },
  { value: 'even', label: 'Even' },
  { value: 'odd', label: 'Odd' },
];
const STOP_BITS_OPTIONS: Option<SerialConfig['stopBits']>[] = [
  { value: 1, label: '1' },
  { value: 2, label: '2' },
];

function getBaudRateOptions(currentBaudRate: number): Option<number | 'other'>[] {
  const baudRates = sortDistinctNumbers([...STANDARD_BAUD_RATES, currentBaudRate]);
  return [
    ...baudRates.map((value) => ({ value, label: String(value) })),
    { value: 'other', label: 'Other…' },
  ];
}

interface Props {
  config: SerialConfig;
  /** Receives only valid settings. */
  onChange: (config: SerialConfig) => void;
  disabled?: boolean;
}

/** Baud rate, data bits, parity and stop bits, as rows of a RowGroup. */
export function SerialConfigRows({ config, onChange, disabled }: Props): ReactElement {
  const [typedBaudRate, setTypedBaudRate] = useState<number | null>(null);

  function selectBaudRate(baudRate: number): void {
    setTypedBaudRate(null);
    onChange({ ...config, baudRate });
  }

  return (
    <>
      <SelectRow
        label="Baud rate"
        value={config.baudRate}
        options={getBaudRateOptions(config.baudRate)}
        onChange={(choice) =>
          choice === 'other' ? setTypedBaudRate(config.baudRate) : selectBaudRate(choice)
        }
        disabled={disabled}
      />
      <SegmentsRow
        label="Data bits"
        value={config.dataBits}
        options={DATA_BITS_OPTIONS}
        onChange={(dataBits) => onChange({ ...config, dataBits })}
        disabled={disabled}
      />
      <SegmentsRow
        label="Parity"
        value={config.parity}
        options={PARITY_OPTIONS}
        onChange={(parity) => onChange({ ...config, parity })}
        disabled={disabled}
      />
      <SegmentsRow
        label="Stop bits"
        value={config.stopBits}
        options={STOP_BITS_OPTIONS}
        onChange={(stopBits) => onChange({ ...config, stopBits })}
        disabled={disabled}
      />
      {typedBaudRate !== null && (
        <AppDialog
          title="Other baud rate"
          onDismiss={() => setTypedBaudRate(null)}
          actions={[
            {
              label: 'Use',
              disabled: Number.isNaN(typedBaudRate),
              onPress: () => selectBaudRate(typedBaudRate),
            },
          ]}
        >
          <RowGroup>
            <NumberRow
              label="Rate"
              unit="baud"
              value={typedBaudRate}
              onChange={setTypedBaudRate}
              range={BAUD_RATE_RANGE}
            />
          </RowGroup>
        </AppDialog>
      )}
    </>
  );
}
