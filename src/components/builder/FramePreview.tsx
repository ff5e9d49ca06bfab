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

interface Props {
  /** null while the form is invalid. */
  request: ModbusRequest | null;
  hasLabel?: boolean;
}

/** The band that shows the frame of request. */
export function FramePreview({ request, hasLabel = true }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { framing } = useConnection();
  const frame = request && encodeRequestFrame(request, framing).bytes;
  return (
    <View style={styles.band}>
      {hasLabel && (
        <AppText variant="detail" color="textSecondary">
          Frame
        </AppText>
      )}
      <View style={styles.frame}>
        {frame ? (
          <FrameText frame={frame} maxBodyLength={MAX_PREVIEW_LENGTH} />
        ) : (
          <AppText variant="detail" color="error">
            Correct the marked field
          </AppText>
        )}
      </View>
      {frame && getFrameParts(frame).body.length > MAX_PREVIEW_LENGTH && (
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
