import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TerminalInput } from '../../models/terminal/terminalInput';
import { LINE_ENDING_OPTIONS, type Option } from '../form/options';
import { Segments } from '../form/Segments';
import { Select } from '../form/Select';
import { barStyles } from './barStyles';
import { ToggleChip } from './ToggleChip';

const INPUT_MODE_OPTIONS: Option<TerminalInput['inputMode']>[] = [
  { value: 'text', label: 'Text' },
  { value: 'hex', label: 'Hex' },
];

/** Returns the mode and, on a second line, what is appended: "Text\nCRLF". */
export function summarizeSendOptions({ inputMode, lineEnding, appendsCrc }: TerminalInput): string {
  if (inputMode === 'hex') {
    return appendsCrc ? 'Hex\nCRC' : 'Hex';
  }
  return lineEnding === 'none' ? 'Text' : `Text\n${lineEnding.toUpperCase()}`;
}

interface Props {
  input: TerminalInput;
  onChange: (changes: Partial<TerminalInput>) => void;
  isRepeatOn: boolean;
  onRepeatChange: (isOn: boolean) => void;
}

export function SendOptions({ input, onChange, isRepeatOn, onRepeatChange }: Props): ReactElement {
  return (
    <View style={[barStyles.row, styles.wrapping]}>
      <Segments
        label="Input mode"
        value={input.inputMode}
        options={INPUT_MODE_OPTIONS}
        onChange={(inputMode) => onChange({ inputMode })}
      />
      {input.inputMode === 'text' ? (
        <Select
          label="Line ending"
          value={input.lineEnding}
          options={LINE_ENDING_OPTIONS}
          onChange={(lineEnding) => onChange({ lineEnding })}
        />
      ) : (
        <ToggleChip
          label="Append CRC"
          value={input.appendsCrc}
          onChange={(appendsCrc) => onChange({ appendsCrc })}
        />
      )}
      <View style={styles.repeat}>
        <ToggleChip label="Repeat" value={isRepeatOn} onChange={onRepeatChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
  repeat: { marginLeft: 'auto' },
});
