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
import { shortenText } from '../../models/text/shortenText';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { STOP_BUTTON } from '../common/buttonPresets';
import { rowStyles } from '../form/RowGroup';
import { RUN_APPEARANCES } from './runAppearances';

const MAX_NAME_LENGTH = 26;
const MAX_RESPONSE_LINE_COUNT = 3;

function RunStatus({ run }: { run: QuickRun }): ReactElement {
  const navigation = useNavigation();
  const { quickMessageRunner } = useServices();
  const { message, isRunning } = run;
  const { status, title, advice } = describeQuickRun(run);
  const { icon, color } = RUN_APPEARANCES[status];
  // An active run stays two lines high, so that the Stop buttons of several fit.
  const responses = isRunning ? [] : describeStepResponses(run);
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
            <AppText variant="strong">{shortenText(message.name, MAX_NAME_LENGTH)}</AppText>
            <AppText variant="hint" color={color}>
              {title}
            </AppText>
            {advice ? <AppText variant="detail">{advice}</AppText> : null}
            {hasResponses && (
              <>
                <AppText
                  variant="detail"
                  color="textSecondary"
                  numberOfLines={MAX_RESPONSE_LINE_COUNT}
                >
                  {responses.join('\n')}
                </AppText>
                <AppText variant="hint" color="action">
                  Show the whole response
                </AppText>
              </>
            )}
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.action}>
        {isRunning ? (
          <AppButton
            {...STOP_BUTTON}
            accessibilityLabel={`Stop ${message.name}`}
            onPress={() => quickMessageRunner.stopRun(message.id)}
          />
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
