import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useStore } from '../../hooks/useStore';
import {
  describeQuickRun,
  describeStepResponses,
  type QuickRun,
} from '../../models/quick/quickRun';
import { AppIcon } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { rowStyles } from '../form/RowGroup';
import { RUN_APPEARANCES } from './runAppearances';
import { StopRunButton } from './StopRunButton';

const MAX_RESPONSE_COUNT = 3;

function RunStatus({ run }: { run: QuickRun }): ReactElement {
  const navigation = useNavigation();
  const { quickMessageRunner } = useServices();
  const { message, isRunning } = run;
  const { status, title, advice } = describeQuickRun(run);
  const { icon, color } = RUN_APPEARANCES[status];
  const responses = describeStepResponses(run).slice(isRunning ? -1 : -MAX_RESPONSE_COUNT);
  const hasResponses = responses.length > 0;
  return (
    <View style={[rowStyles.divided, styles.run]}>
      <TouchableRipple
        role="button"
        disabled={!hasResponses}
        onPress={() => navigation.navigate('QuickResult', { messageId: message.id })}
        style={styles.fill}
      >
        <View style={styles.summary}>
          <AppIcon name={icon} color={color} />
          <View aria-live="polite" style={styles.fill}>
            <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
              {message.name}
            </AppText>
            <AppText variant="hint" color={color}>
              {title}
            </AppText>
            {advice ? <AppText variant="detail">{advice}</AppText> : null}
            {hasResponses && (
              <AppText variant="detail" color="textSecondary">
                {responses.join('\n')}
              </AppText>
            )}
            {hasResponses && !isRunning && (
              <AppText variant="hint" color="action">
                Show the whole response
              </AppText>
            )}
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.action}>
        {isRunning ? (
          <StopRunButton message={message} />
        ) : (
          <AppIconButton
            icon="close"
            color="textSecondary"
            label={`Dismiss the result of ${message.name}`}
            onPress={() => quickMessageRunner.removeRun(message.id)}
          />
        )}
      </View>
    </View>
  );
}

/** The runs of quick messages, active ones first. It is outside the list, so that no card moves during a tap. */
export function QuickRunDock(): ReactElement | null {
  const runs = useStore(useServices().quickMessageRunner);
  const isLandscape = useIsLandscape();
  const sortedRuns = [...runs].sort(
    (first, second) => Number(second.isRunning) - Number(first.isRunning),
  );
  return runs.length === 0 ? null : (
    <ScrollView
      persistentScrollbar
      style={[styles.dock, isLandscape ? styles.side : styles.bottom]}
    >
      {sortedRuns.map((run) => (
        <RunStatus key={run.message.id} run={run} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dock: { flexGrow: 0, backgroundColor: colors.surfaceVariant },
  bottom: { maxHeight: '40%' },
  side: { width: '43%' },
  run: { flexDirection: 'row' },
  summary: { flexDirection: 'row', gap: 10, paddingLeft: layout.gutter, paddingVertical: 8 },
  action: { padding: 4 },
});
