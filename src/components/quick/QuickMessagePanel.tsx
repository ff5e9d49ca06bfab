import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { useQuickMessages } from '../../context/QuickMessagesContext';
import { useServices } from '../../context/ServicesContext';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useStore } from '../../hooks/useStore';
import { describeQuickRun } from '../../models/quick/quickRun';
import type { QuickMessage } from '../../models/schema/quickMessage';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { rowStyles } from '../form/RowGroup';
import { RUN_APPEARANCES } from './runAppearances';

function PanelRow({ message }: { message: QuickMessage }): ReactElement {
  const navigation = useNavigation();
  const { quickMessageRunner } = useServices();
  const isBlocked = useSendDisabledReason() !== null;
  const run = useStore(quickMessageRunner).find((entry) => entry.message.id === message.id);
  const description = run && describeQuickRun(run);
  const appearance = description && RUN_APPEARANCES[description.status];
  const color = isBlocked ? 'textSecondary' : 'textPrimary';
  return (
    <View style={[rowStyles.divided, styles.row]}>
      <TouchableRipple
        role="button"
        aria-label={`Send ${message.name}`}
        disabled={isBlocked}
        onPress={() => void quickMessageRunner.runMessage(message)}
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
        <AppIconButton
          icon="stop"
          label={`Stop ${message.name}`}
          onPress={() => quickMessageRunner.stopRun(message.id)}
        />
      ) : (
        <AppIconButton
          icon="pencil"
          color="textSecondary"
          label={`Edit ${message.name}`}
          onPress={() => navigation.navigate('QuickMessageEditor', { messageId: message.id })}
        />
      )}
    </View>
  );
}

/** The quick messages as a compact list that fills its parent. */
export function QuickMessagePanel(): ReactElement {
  const navigation = useNavigation();
  return (
    <FlashList
      data={useQuickMessages()}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <PanelRow message={item} />}
      ListFooterComponent={
        <AppButton
          variant="text"
          icon="plus"
          label="Add quick message"
          onPress={() => navigation.navigate('QuickMessageEditor')}
        />
      }
    />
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
