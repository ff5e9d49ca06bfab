import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { parseSlaveIdList } from '../../models/profiles/slaveIdList';
import { isReservedSlaveId } from '../../models/schema/slaveId';
import { formatSlaveIds } from '../../models/text/slaveText';
import { FieldInput } from './FieldInput';
import { FormRow } from './FormRow';

interface Props {
  /** A new value replaces the text, unless the text already parses to it. */
  slaveIds: number[];
  /** slaveIds is empty while the text is invalid. */
  onChange: (slaveIds: number[]) => void;
  hint?: string;
}

/** One slave ID, or several for devices of one model. A reserved ID that was not typed stays valid. */
export function SlaveIdListRow({ slaveIds, onChange, hint = '' }: Props): ReactElement {
  const [text, setText] = useState(formatSlaveIds(slaveIds));
  const [hasReservedId, setHasReservedId] = useState(slaveIds.some(isReservedSlaveId));
  const [previousIds, setPreviousIds] = useState(slaveIds);
  const allowsReservedIds = useSettings().allowReservedSlaveIds || hasReservedId;
  const { value: parsedIds, error } = parseSlaveIdList(text, allowsReservedIds);
  const listHint =
    slaveIds.length > 1 ? `${slaveIds.length} devices.` : `${hint} For several, enter 1-8, 12.`;

  if (!isEqual(slaveIds, previousIds)) {
    setPreviousIds(slaveIds);
    if (!isEqual(slaveIds, parsedIds ?? [])) {
      setText(formatSlaveIds(slaveIds));
      setHasReservedId(slaveIds.some(isReservedSlaveId));
    }
  }

  function changeText(newText: string): void {
    setText(newText);
    onChange(parseSlaveIdList(newText, allowsReservedIds).value ?? []);
  }

  // A reserved ID becomes valid without a keystroke when the user allows it in Settings.
  const reportValidText = useEffectEvent(() => {
    if (parsedIds && slaveIds.length === 0) {
      onChange(parsedIds);
    }
  });
  useEffect(() => reportValidText(), [error]);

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
