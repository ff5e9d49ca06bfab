import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useQuickMessages } from '../../context/QuickMessagesContext';
import { useServices } from '../../context/ServicesContext';
import { useLateTapGuard } from '../../hooks/useLateTapGuard';
import { useQuickRun } from '../../hooks/useQuickRun';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useSendQuickMessage } from '../../hooks/useSendQuickMessage';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { barStyles } from './barStyles';

function MacroButton({
  message,
  onSend,
}: {
  message: QuickMessage;
  onSend: () => void;
}): ReactElement {
  const navigation = useNavigation();
  const { quickMessageRunner: runner } = useServices();
  const isRunning = useQuickRun(message.id)?.isRunning ?? false;
  const guardStart = useLateTapGuard(isRunning);
  const isSendDisabled = useSendDisabledReason() !== null;
  const enabledColor = isRunning ? 'accent' : 'textPrimary';
  const color = isSendDisabled ? 'textSecondary' : enabledColor;

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${isRunning ? 'Stop' : 'Send'} ${message.name}`}
      accessibilityHint="Long press to edit"
      onPress={() => (isRunning ? runner.stopRun(message.id) : guardStart(onSend))}
      onLongPress={() => navigation.navigate('QuickMessageEditor', { messageId: message.id })}
      style={styles.button}
    >
      <View style={styles.content}>
        <AppIcon name={isRunning ? 'stop' : 'flash'} color={color} size={16} />
        <AppText variant="hint" color={color} numberOfLines={1} style={styles.name}>
          {message.name}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

/** The quick messages as one scrolling row. It takes no room while there are none. */
export function MacroRow(): ReactElement | null {
  const messages = useQuickMessages();
  const { sendMessage, confirmDialog } = useSendQuickMessage();
  if (messages.length === 0) {
    return null;
  }
  return (
    <>
      <FlatList
        horizontal
        aria-label="Quick messages"
        data={messages}
        renderItem={({ item }) => <MacroButton message={item} onSend={() => sendMessage(item)} />}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[barStyles.row, styles.row]}
      />
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 0 },
  button: {
    minHeight: layout.touchTarget,
    maxWidth: 180,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.surface,
    pointerEvents: 'box-only',
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flexShrink: 1 },
});
