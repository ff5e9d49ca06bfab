import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextColor } from '../../constants/colors';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import type { ModbusResult } from '../../modbus/pdu/result';
import type { RecordedOutcome } from '../../models/builder/requestOutcome';
import { getValueBlock } from '../../models/builder/responseValues';
import { describeLink } from '../../models/connection/connectionState';
import { describeRequest } from '../../models/text/describeRequest';
import { describeResult } from '../../models/text/describeResult';
import { formatTime } from '../../models/text/timeText';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { DeviceIdObjects } from './DeviceIdObjects';
import { FrameText } from './FrameText';
import { RepeatCountsView } from './RepeatCountsView';

const FAILURE_APPEARANCE = { name: 'alert-circle-outline', color: 'error' } as const;

const APPEARANCES: Record<ModbusResult['status'], { name: IconName; color: TextColor }> = {
  ok: { name: 'check-circle-outline', color: 'success' },
  sent: { name: 'broadcast', color: 'success' },
  timeout: { name: 'timer-alert-outline', color: 'warning' },
  cancelled: { name: 'stop-circle-outline', color: 'warning' },
  exception: FAILURE_APPEARANCE,
  crc: FAILURE_APPEARANCE,
  mismatch: FAILURE_APPEARANCE,
};

interface Props {
  outcome: RecordedOutcome;
}

export function RequestText({ outcome: { request, writeFormat } }: Props): ReactElement {
  return (
    <AppText variant="detail" color="textSecondary">
      {describeRequest(request, useSettings().addressNotation, writeFormat)}
    </AppText>
  );
}

/** Names the link and the slave of a result, where the status bar and the request do not. */
export function ResponseSource({ outcome: { request, result, linkText } }: Props): ReactElement {
  const currentLinkText = describeLink(useConnection());
  return (
    <>
      {linkText !== currentLinkText && (
        <AppText variant="detail" color="warning">{`This result is from ${linkText}.`}</AppText>
      )}
      {'frame' in result && request.slaveId > MAX_SLAVE_ID && (
        <AppText variant="strong">{`Slave ${result.slaveId} answered`}</AppText>
      )}
    </>
  );
}

/** A result, the request that produced it and what to try. children go beside the title. */
export function ResponseSummary({ outcome, children }: PropsWithChildren<Props>): ReactElement {
  const { request, result, objects, epochMs, repeatCounts } = outcome;
  const { title, advice } = describeResult(request, result);
  const appearance = APPEARANCES[result.status];
  const response = 'frame' in result ? result : null;
  const hasValues = getValueBlock(outcome) !== null;
  // A table of values has the time of day in its heading.
  const times = [response && `${Math.round(response.rttMs)} ms`, !hasValues && formatTime(epochMs)];
  return (
    <View style={styles.summary}>
      {repeatCounts && <RepeatCountsView repeatCounts={repeatCounts} />}
      <View style={styles.heading}>
        <View style={styles.status}>
          <AppIcon {...appearance} />
          <View style={styles.title}>
            <AppText variant="strong" color={appearance.color} aria-live="polite">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {times.filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </View>
        {children}
      </View>
      <RequestText outcome={outcome} />
      <ResponseSource outcome={outcome} />
      {advice ? <AppText variant="hint">{advice}</AppText> : null}
      {objects.length > 0 && <DeviceIdObjects objects={objects} />}
      {response && !hasValues && objects.length === 0 && (
        <AppText variant="detail" color="textSecondary">
          Response <FrameText frame={response.frame} />
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  status: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
