import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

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
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { STOP_BUTTON } from '../common/buttonPresets';
import { LabelledProgress } from '../common/LabelledProgress';
import { RUN_APPEARANCES } from './runAppearances';

function RunStatus({ run }: { run: QuickRun }): ReactElement {
  const { quickMessageRunner } = useServices();
  const { message, isRunning, outcomes } = run;
  const { status, title, advice } = describeQuickRun(run);
  const { icon, color } = RUN_APPEARANCES[status];
  const responses = describeStepResponses(run).join('\n');
  return (
    <View style={styles.run}>
      <AppIcon name={icon} color={color} />
      <View aria-live="polite" style={styles.text}>
        <AppText variant="strong" numberOfLines={1}>
          {message.name}
        </AppText>
        {isRunning ? (
          <LabelledProgress progress={outcomes.length / message.steps.length} label={title} />
        ) : (
          <AppText variant="hint" color={color}>
            {title}
          </AppText>
        )}
        {advice ? <AppText variant="detail">{advice}</AppText> : null}
        {responses ? (
          <AppText variant="detail" color="textSecondary">
            {responses}
          </AppText>
        ) : null}
      </View>
      {isRunning && (
        <AppButton
          {...STOP_BUTTON}
          accessibilityLabel={`Stop ${message.name}`}
          onPress={() => quickMessageRunner.stopRun(message.id)}
        />
      )}
    </View>
  );
}

/** The progress and results of quick messages. It is outside the list, so that no card moves during a tap. */
export function QuickRunDock(): ReactElement | null {
  const runs = useStore(useServices().quickMessageRunner);
  const isLandscape = useIsLandscape();
  return runs.length === 0 ? null : (
    <ScrollView style={[styles.dock, isLandscape ? styles.side : styles.bottom]}>
      {runs.map((run) => (
        <RunStatus key={run.message.id} run={run} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  dock: { flexGrow: 0, backgroundColor: colors.surfaceVariant },
  bottom: { maxHeight: '40%' },
  side: { width: '43%' },
  run: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: layout.gutter,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 4 },
});
