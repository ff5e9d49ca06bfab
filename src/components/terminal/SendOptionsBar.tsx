import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TerminalInput } from '../../models/terminal/terminalInput';
import { LINE_ENDING_OPTIONS, type Option } from '../form/options';
import { Segments } from '../form/Segments';
import { Select } from '../form/Select';
import { ToggleChip } from '../form/ToggleChip';
import { barStyles } from './barStyles';

const INPUT_MODE_OPTIONS: Option<TerminalInput['inputMode']>[] = [
  { value: 'text', label: 'Text' },
  { value: 'hex', label: 'Hex' },
];

/** Returns the mode and, on a second line, what is appended: "Text\nCRLF". */
export function summarizeSendOptions({ inputMode, lineEnding, hexSuffix }: TerminalInput): string {
  const [modeName, suffix] = inputMode === 'hex' ? ['Hex', hexSuffix] : ['Text', lineEnding];
  return suffix === 'none' ? modeName : `${modeName}\n${suffix.toUpperCase()}`;
}

interface Props {
  input: TerminalInput;
  /** Locks everything but Repeat. */
  disabled: boolean;
  onChange: (changes: Partial<TerminalInput>) => void;
  isRepeatOn: boolean;
  onRepeatChange: (isOn: boolean) => void;
}

export function SendOptionsBar({
  input,
  disabled,
  onChange,
  isRepeatOn,
  onRepeatChange,
}: Props): ReactElement {
  return (
    <View style={[barStyles.row, styles.wrapping]}>
      <Segments
        label="Input mode"
        disabled={disabled}
        value={input.inputMode}
        options={INPUT_MODE_OPTIONS}
        onChange={(inputMode) => onChange({ inputMode })}
      />
      {input.inputMode === 'text' ? (
        <Select
          label="Line ending"
          disabled={disabled}
          value={input.lineEnding}
          options={LINE_ENDING_OPTIONS}
          onChange={(lineEnding) => onChange({ lineEnding })}
        />
      ) : (
        <>
          <Select
            label="Line ending"
            disabled={disabled}
            value={input.hexSuffix === 'crc' ? 'none' : input.hexSuffix}
            options={LINE_ENDING_OPTIONS}
            onChange={(hexSuffix) => onChange({ hexSuffix })}
          />
          <ToggleChip
            label={'Append\nCRC'}
            accessibilityLabel="Append CRC"
            disabled={disabled}
            value={input.hexSuffix === 'crc'}
            onChange={(isOn) => onChange({ hexSuffix: isOn ? 'crc' : 'none' })}
          />
        </>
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
