import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { CRC_LENGTH } from '../../modbus/framing/crc';
import { formatHex } from '../../models/text/hex';
import { AppText } from '../common/AppText';

interface Props {
  frame: Uint8Array;
  /** A longer frame has an ellipsis before its CRC. */
  maxLength?: number;
}

/** A frame in hex, with its CRC highlighted. */
export function FrameText({ frame, maxLength = frame.length }: Props): ReactElement {
  const shownBytes = frame.subarray(0, Math.min(frame.length, maxLength) - CRC_LENGTH);
  return (
    <AppText variant="mono">
      {formatHex(shownBytes) + (frame.length > maxLength ? ' … ' : ' ')}
      <AppText variant="mono" color="accent" style={styles.crc}>
        {formatHex(frame.subarray(-CRC_LENGTH))}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ crc: { backgroundColor: colors.accentContainer } });
