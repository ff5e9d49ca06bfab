import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { describeEventSlave } from '../../models/events/describeEvent';
import { selectPauses, type MonitorEvent } from '../../models/events/monitorEvent';
import {
  createTimelinePath,
  describeOutagesAndErrors,
  formatAvailability,
  listAvailabilities,
  selectEnclosedPauses,
  TIMELINE_WIDTH,
  type SlaveAvailability,
} from '../../models/recording/availability';
import type { RecordingSummary } from '../../models/recording/recordingSummary';
import { AppButton } from '../common/AppButton';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { RowGroup, rowStyles } from '../form/RowGroup';

const COLLAPSED_SLAVE_COUNT = 3;

interface Props {
  summary: RecordingSummary;
  onPressEvent: (event: MonitorEvent) => void;
}

/** A row for each slave, worst first. Red is an outage, amber a series of outages, and grey a pause. */
export function AvailabilityCard({ summary, onPressEvent }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const slaves = useMemo(() => listAvailabilities(summary), [summary]);

  function renderSlave(slave: SlaveAvailability): ReactElement {
    const { slaveId, ratio, outages, errors } = slave;
    const pauses = selectPauses(summary.events, slaveId);
    // These are drawn over their outage, which a minimum width could hide.
    const enclosedPausePath = createTimelinePath(selectEnclosedPauses(pauses, outages), summary, 0);
    const firstFault = outages.at(0) ?? errors.at(0);
    const faultColor = outages.length > 0 ? 'error' : 'warning';
    const singleOutages = outages.filter(({ occurrenceCount }) => occurrenceCount === 1);
    const mergedOutages = outages.filter(({ occurrenceCount }) => occurrenceCount > 1);
    const content = (
      <View style={styles.row}>
        <View style={styles.line}>
          <AppText variant="strong" style={styles.fill}>
            {describeEventSlave(slaveId)}
          </AppText>
          <AppText variant="strong" color={firstFault ? faultColor : 'success'}>
            {formatAvailability(ratio)}
          </AppText>
        </View>
        <View aria-hidden style={styles.timeline}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${TIMELINE_WIDTH} 1`}
            preserveAspectRatio="none"
          >
            <Path d={createTimelinePath(pauses, summary)} fill={colors.outline} />
            <Path d={createTimelinePath(mergedOutages, summary)} fill={colors.warning} />
            <Path d={createTimelinePath(singleOutages, summary)} fill={colors.error} />
            <Path d={enclosedPausePath} fill={colors.outline} />
          </Svg>
        </View>
        {firstFault && (
          <View style={styles.line}>
            <AppText variant="detail" style={styles.fill}>
              {describeOutagesAndErrors(slave)}
            </AppText>
            <AppIcon name="chevron-right" size={18} color="textSecondary" />
          </View>
        )}
      </View>
    );
    return (
      <View key={slaveId} style={rowStyles.divided}>
        {firstFault ? (
          <TouchableRipple role="button" onPress={() => onPressEvent(firstFault)}>
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <RowGroup>
      {(isExpanded ? slaves : slaves.slice(0, COLLAPSED_SLAVE_COUNT)).map(renderSlave)}
      {slaves.length > COLLAPSED_SLAVE_COUNT && (
        <View style={rowStyles.divided}>
          <AppButton
            variant="text"
            label={isExpanded ? 'Show fewer' : `Show all ${slaves.length} slaves`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { gap: 4, paddingHorizontal: layout.rowPadding, paddingTop: 8, paddingBottom: 10 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  timeline: {
    height: 10,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.accentContainer,
  },
});
