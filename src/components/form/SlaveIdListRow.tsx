import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { parseSlaveIdList } from '../../models/profiles/slaveIdList';
import { isReservedSlaveId } from '../../models/schema/slaveId';
import { formatSlaveIds } from '../../models/text/slaveText';
import { FieldInput } from './FieldInput';
import { FormRow } from './FormRow';

interface Props {
  initialSlaveIds: number[];
  /** slaveIds is empty while the text is invalid. */
  onChange: (slaveIds: number[]) => void;
  hint?: string;
}

/** One slave ID, or several for devices of one model. A reserved initial ID stays valid. */
export function SlaveIdListRow({ initialSlaveIds, onChange, hint = '' }: Props): ReactElement {
  const [text, setText] = useState(formatSlaveIds(initialSlaveIds));
  const [hasReservedId] = useState(initialSlaveIds.some(isReservedSlaveId));
  const allowsReservedIds = useSettings().allowReservedSlaveIds || hasReservedId;
  const { value: slaveIds = [], error } = parseSlaveIdList(text, allowsReservedIds);
  const listHint =
    slaveIds.length > 1 ? `${slaveIds.length} devices.` : `${hint} For several, enter 1-8, 12.`;

  function changeText(newText: string): void {
    setText(newText);
    onChange(parseSlaveIdList(newText, allowsReservedIds).value ?? []);
  }

  return (
    <FormRow label="Slave ID" error={error} hint={error ? hint : listHint.trim()}>
      <FieldInput
        label="Slave ID"
        value={text}
        onChangeText={changeText}
        hasError={error !== undefined}
        // Not every numeric keypad has a comma.
        keyboardType="phone-pad"
        selectTextOnFocus
        style={styles.input}
      />
    </FormRow>
  );
}

const styles = StyleSheet.create({ input: { width: 160, flexShrink: 1 } });
