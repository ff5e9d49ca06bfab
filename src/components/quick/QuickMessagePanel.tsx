import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { useQuickMessages } from '../../context/QuickMessagesContext';
import { useQuickRun } from '../../hooks/useQuickRun';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useSendQuickMessage } from '../../hooks/useSendQuickMessage';
import { describeQuickRun } from '../../models/quick/quickRun';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { rowStyles } from '../form/RowGroup';
import { RUN_APPEARANCES } from './runAppearances';
import { StopRunButton } from './StopRunButton';

function PanelRow({
  message,
  onSend,
}: {
  message: QuickMessage;
  onSend: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const isSendDisabled = useSendDisabledReason() !== null;
  const run = useQuickRun(message.id);
  const description = run && describeQuickRun(run);
  const appearance = description && RUN_APPEARANCES[description.status];
  const color = isSendDisabled ? 'textSecondary' : 'textPrimary';
  const openEditor = (): void =>
    navigation.navigate('QuickMessageEditor', { messageId: message.id });
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <TouchableRipple
        role="button"
        aria-label={`Send ${message.name}`}
        onPress={() => onSend()}
        // Without a handler, a long press would count as a tap and send the message.
        onLongPress={openEditor}
        style={styles.fill}
      >
        <View style={styles.content}>
          <AppIcon
            name={appearance?.icon ?? 'flash'}
            color={appearance?.color ?? color}
            size={20}
          />
          <View style={styles.fill}>
            <AppText variant="strong" color={color} numberOfLines={1}>
              {message.name}
            </AppText>
            {description && (
              <AppText variant="caption" color={appearance?.color} numberOfLines={1}>
                {description.title}
              </AppText>
            )}
          </View>
        </View>
      </TouchableRipple>
      {run?.isRunning ? (
        <StopRunButton message={message} />
      ) : (
        <AppIconButton
          icon="pencil-outline"
          color="textSecondary"
          label={`Edit ${message.name}`}
          onPress={openEditor}
        />
      )}
    </View>
  );
}

/** The quick messages as a compact list that fills its parent. */
export function QuickMessagePanel(): ReactElement {
  const navigation = useNavigation();
  const { sendMessage, confirmDialog } = useSendQuickMessage();
  return (
    <>
      <FlashList
        data={useQuickMessages()}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <PanelRow message={item} onSend={() => sendMessage(item)} />}
        ListFooterComponent={
          <AppButton
            variant="text"
            icon="plus"
            label="Add quick message"
            onPress={() => navigation.navigate('QuickMessageEditor')}
          />
        }
      />
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: layout.touchTarget,
    paddingHorizontal: 12,
  },
});
