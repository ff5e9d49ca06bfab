import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/colors';
import { getFrameParts } from '../../models/text/frameText';
import { AppText } from '../common/AppText';

interface Props {
  frame: Uint8Array;
  /** Longer text has an ellipsis before its checksum. */
  maxBodyLength?: number;
}

/** A frame with its CRC or LRC highlighted. */
export function FrameText({ frame, maxBodyLength = Infinity }: Props): ReactElement {
  const { body, checksum, ending } = getFrameParts(frame);
  return (
    <AppText variant="mono">
      {body.length > maxBodyLength ? `${body.slice(0, maxBodyLength)}… ` : body}
      <AppText variant="mono" color="accent" style={styles.checksum}>
        {/* The no-break space keeps both bytes of a CRC on one line. */}
        {checksum.replace(' ', '\u00A0')}
      </AppText>
      {ending}
    </AppText>
  );
}

const styles = StyleSheet.create({ checksum: { backgroundColor: colors.accentContainer } });
