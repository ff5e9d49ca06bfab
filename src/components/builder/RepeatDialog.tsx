import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { WriteFormat } from '../../models/builder/writeValues';
import { describeRequest } from '../../models/text/describeRequest';
import { REPEAT_INTERVAL_RANGE_MS } from '../../services/bus/Repeater';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { NumberRow } from '../form/NumberRow';
import { RowGroup } from '../form/RowGroup';

interface Props {
  request: ModbusRequest;
  writeFormat: WriteFormat;
  initialIntervalMs: number;
  onStart: (intervalMs: number) => void;
  onDismiss: () => void;
}

export function RepeatDialog({
  request,
  writeFormat,
  initialIntervalMs,
  onStart,
  onDismiss,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const [intervalMs, setIntervalMs] = useState(initialIntervalMs);

  function startRepeat(): void {
    onDismiss();
    onStart(intervalMs);
  }

  return (
    <AppDialog
      title="Repeat"
      onDismiss={onDismiss}
      actions={[
        {
          label: 'Start',
          color: 'success',
          disabled: Number.isNaN(intervalMs),
          onPress: startRepeat,
        },
      ]}
    >
      <AppText color="textSecondary">
        {describeRequest(request, addressNotation, writeFormat)}
      </AppText>
      <RowGroup>
        <NumberRow
          label="Interval"
          unit="ms"
          value={intervalMs}
          range={REPEAT_INTERVAL_RANGE_MS}
          onChange={setIntervalMs}
        />
      </RowGroup>
    </AppDialog>
  );
}
