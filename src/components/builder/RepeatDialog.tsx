import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import type { ModbusRequest } from '../../modbus/request';
import { describeRequest } from '../../models/describeRequest';
import { parseInteger } from '../../models/numberText';
import { REPEAT_INTERVAL_RANGE_MS } from '../../services/bus/Repeater';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { RowGroup } from '../form/RowGroup';
import { TextRow } from '../form/TextRow';

interface Props {
  request: ModbusRequest;
  initialIntervalMs: number;
  onStart: (intervalMs: number) => void;
  onDismiss: () => void;
}

export function RepeatDialog({
  request,
  initialIntervalMs,
  onStart,
  onDismiss,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const [text, setText] = useState(String(initialIntervalMs));
  const { value: intervalMs, error } = parseInteger(text, REPEAT_INTERVAL_RANGE_MS);

  function startRepeat(): void {
    if (intervalMs !== undefined) {
      onDismiss();
      onStart(intervalMs);
    }
  }

  return (
    <AppDialog
      title="Repeat"
      onDismiss={onDismiss}
      actions={[
        { label: 'Start', color: 'success', disabled: error !== undefined, onPress: startRepeat },
      ]}
    >
      <AppText color="textSecondary">{describeRequest(request, addressNotation)}</AppText>
      <RowGroup>
        <TextRow
          label="Interval (ms)"
          defaultValue={String(initialIntervalMs)}
          error={error}
          keyboardType="numeric"
          selectTextOnFocus
          onChangeText={setText}
        />
      </RowGroup>
    </AppDialog>
  );
}
