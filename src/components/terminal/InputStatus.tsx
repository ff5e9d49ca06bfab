import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CRC_LENGTH } from '../../modbus/framing/crc';
import type { TerminalInput } from '../../models/terminal/terminalInput';
import { formatCount } from '../../models/text/countText';
import { formatHex, suggestHexConversion } from '../../models/text/hex';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { FieldError } from '../form/FieldError';

/** This many characters hold eight bytes in hex. */
const MAX_PREVIEW_LENGTH = 23;

function describeHexBytes(bytes: Uint8Array | null, appendsCrc: boolean): string {
  if (bytes === null) {
    return 'Type pairs of hex digits, such as 01 03';
  }
  const count = formatCount(bytes.length, 'byte');
  return appendsCrc ? `${count}, with CRC ${formatHex(bytes.subarray(-CRC_LENGTH))}` : count;
}

interface Props {
  input: TerminalInput;
  bytes: Uint8Array | null;
  error: string | undefined;
  disabledReason: string | null;
  onConvert: (text: string) => void;
}

/** The line under the input. In hex mode it is always present, so the field stays still during typing. */
export function InputStatus({
  input,
  bytes,
  error,
  disabledReason,
  onConvert,
}: Props): ReactElement {
  const isHex = input.inputMode === 'hex';
  const hint =
    disabledReason ?? (isHex && !error && describeHexBytes(bytes, input.hexSuffix === 'crc'));
  const conversion = isHex && suggestHexConversion(input.text);
  return (
    <View style={styles.line}>
      <FieldError error={error} />
      {conversion && (
        <AppButton
          variant="text"
          label={`Convert to ${conversion.slice(0, MAX_PREVIEW_LENGTH)}${conversion.length > MAX_PREVIEW_LENGTH ? '…' : ''}`}
          onPress={() => onConvert(conversion)}
        />
      )}
      {hint && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 12,
  },
});
