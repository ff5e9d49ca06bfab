import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { AppButton, type AppButtonProps } from '../common/AppButton';
import type { IconName } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { DockedActions } from '../common/DockedActions';
import { FramePreview } from './FramePreview';
import { PANE_GUTTER } from './paneLayout';

interface Props {
  request: ModbusRequest | null;
  sendAction: AppButtonProps;
  repeatAction: AppButtonProps & { icon: IconName };
  hint: string;
  isCompact: boolean;
}

/** The frame over the buttons that send it. If isCompact, they share one line. */
export function SendBar({
  request,
  sendAction,
  repeatAction,
  hint,
  isCompact,
}: Props): ReactElement {
  if (!isCompact) {
    return (
      <>
        <FramePreview request={request} />
        <DockedActions hint={hint} actions={[sendAction, repeatAction]} />
      </>
    );
  }
  return (
    <View style={styles.bar}>
      {hint ? (
        <AppText variant="detail" color="textSecondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <View style={styles.frame}>
          <FramePreview request={request} isCompact />
        </View>
        <AppButton {...sendAction} />
        <AppIconButton color="action" {...repeatAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 2, backgroundColor: colors.surfaceVariant },
  hint: { paddingHorizontal: PANE_GUTTER },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  frame: { flex: 1 },
});
