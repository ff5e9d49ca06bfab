import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { describeQuickStep } from '../../models/quick/describeQuickStep';
import type { QuickStep } from '../../models/schema/quickMessage';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';

interface Props {
  title: string;
  /** null while the step is incomplete. */
  step: QuickStep | null;
  isExpanded: boolean;
  actions: MenuAction[];
  onPress: () => void;
}

/** The summary of a step. A tap expands or collapses its fields. */
export function StepHeader({ title, step, isExpanded, actions, onPress }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const description = step && describeQuickStep(step, addressNotation);
  return (
    <View style={styles.header}>
      <TouchableRipple
        role="button"
        aria-label={title}
        aria-expanded={isExpanded}
        accessibilityHint={description ?? 'Incomplete'}
        onPress={() => onPress()}
        style={styles.fill}
      >
        <View style={styles.summary}>
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          <View style={styles.fill}>
            <AppText variant="strong">{title}</AppText>
            {step ? (
              <AppText variant="detail" color="textSecondary" numberOfLines={isExpanded ? 1 : 3}>
                {description + (step.delayAfterMs > 0 ? ` · wait ${step.delayAfterMs} ms` : '')}
              </AppText>
            ) : (
              <StatusLabel icon="alert-outline" color="warning" text="Incomplete" />
            )}
          </View>
        </View>
      </TouchableRipple>
      <OverflowMenu label={`Options for ${title}`} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingLeft: layout.rowPadding,
    paddingVertical: 8,
  },
});
