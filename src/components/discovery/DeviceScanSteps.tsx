import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanStepName } from '../../models/discovery/scanPlan';
import { sumDurationsMs } from '../../models/lists/numberLists';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type {
  DeviceScanState,
  ScanPosition,
} from '../../services/discovery/deviceScan/deviceScanState';
import { AppText } from '../common/AppText';
import { ProgressRow } from '../common/ProgressRow';

const STEP_TEXTS: Record<ScanStepName, { title: string; detail: string }> = {
  listen: { title: 'Listen first', detail: 'Checks that nobody else is talking' },
  defaultId: { title: 'Slave 1 at every setting', detail: 'The usual factory ID' },
  asciiDefaultId: { title: 'Slave 1 in Modbus ASCII', detail: 'Many drives start out in it' },
  firstPass: { title: 'First pass', detail: 'Finds most devices' },
  secondPass: { title: 'Second pass', detail: 'For devices that ignored the first' },
  rareSettings: { title: 'Rarer settings', detail: 'Other baud rates and parities, and ASCII' },
};

function describePosition({ slaveId, config, isRecheck }: ScanPosition): string {
  const location = config ? `${slaveId} at ${formatBusConfig(config)}` : slaveId;
  return `${isRecheck ? 'Second look: slave' : 'Slave'} ${location}`;
}

function formatRemainingTime(durationMs: number): string {
  const seconds = Math.max(1, Math.ceil(durationMs / 1000));
  return seconds < 100 ? `About ${seconds} s left` : `About ${Math.round(seconds / 60)} min left`;
}

export function DeviceScanSteps({
  steps,
  position,
}: Pick<DeviceScanState, 'steps' | 'position'>): ReactElement {
  return (
    <View style={styles.list}>
      <AppText variant="strong">
        {formatRemainingTime(sumDurationsMs(steps) - position.completedMs)}
      </AppText>
      {steps.map(({ name, durationMs }, index) => {
        const elapsedMs = Math.round(position.completedMs - sumDurationsMs(steps.slice(0, index)));
        const progress = Math.min(1, Math.max(0, elapsedMs / Math.round(durationMs)));
        const { title, detail } = STEP_TEXTS[name];
        const isCurrent = progress > 0 && (progress < 1 || index === steps.length - 1);
        return (
          <ProgressRow
            key={name}
            title={title}
            detail={isCurrent ? describePosition(position) : detail}
            progress={progress}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
