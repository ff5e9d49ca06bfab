import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { useConnection } from '../../hooks/useConnection';
import { encodeRequestFrame } from '../../modbus/framing/framing';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { getFrameParts } from '../../models/text/frameText';
import { AppDialog } from '../common/AppDialog';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { FrameText } from './FrameText';
import { PANE_GUTTER } from './paneLayout';

/** This many characters and the checksum fill two lines on a small phone. */
const MAX_PREVIEW_LENGTH = 45;
/** A longer frame is cut to this length in a compact band, which the expand button narrows further. */
const COMPACT_PREFIX_LENGTH = 18;

interface Props {
  /** null while the form is invalid. */
  request: ModbusRequest | null;
  /** If true, the band shares its line with buttons and has no label. */
  isCompact?: boolean;
}

/** The band that shows the frame of request. */
export function FramePreview({ request, isCompact = false }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { framing } = useConnection();
  const frame = request && encodeRequestFrame(request, framing).bytes;
  const isTruncated = frame !== null && getFrameParts(frame).body.length > MAX_PREVIEW_LENGTH;
  const maxBodyLength = isCompact && isTruncated ? COMPACT_PREFIX_LENGTH : MAX_PREVIEW_LENGTH;
  return (
    <View style={styles.band}>
      {!isCompact && (
        <AppText variant="detail" color="textSecondary">
          Frame
        </AppText>
      )}
      <View style={styles.frame}>
        {frame ? (
          <FrameText frame={frame} maxBodyLength={maxBodyLength} />
        ) : (
          <AppText variant="detail" color="error">
            Correct the marked field
          </AppText>
        )}
      </View>
      {isTruncated && (
        <AppIconButton
          icon="arrow-expand"
          label="Show the whole frame"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {frame && isExpanded && (
        <AppDialog
          title={`Frame, ${frame.length} bytes`}
          dismissLabel="Close"
          onDismiss={() => setIsExpanded(false)}
        >
          <FrameText frame={frame} />
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: PANE_GUTTER,
    backgroundColor: colors.surfaceVariant,
  },
  frame: { flex: 1, paddingVertical: 8 },
});
