import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../models/text/countText';
import type { FoundDevice } from '../../services/discovery/deviceScan/deviceScanState';
import { CountedHeading } from '../common/CountedHeading';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { formatDeviceConfig, FoundDeviceDialog } from './FoundDeviceDialog';
import { MonitorAllButton } from './MonitorAllButton';

function describeSlave([device, ...others]: FoundDevice[]): string[] {
  const summary = `${formatDeviceConfig(device)} · ${device.responseTimeMs} ms`;
  return others.length > 0
    ? [summary, `Also answers at ${formatCount(others.length, 'other baud rate')}`]
    : [summary];
}

/** One row per slave ID, in the order found, so that no row moves during a tap. */
export function FoundDeviceList({ devices }: { devices: FoundDevice[] }): ReactElement {
  const [selectedDevices, setSelectedDevices] = useState<FoundDevice[] | null>(null);
  const slaveIds = [...new Set(devices.map(({ slaveId }) => slaveId))];
  return (
    <View style={styles.list}>
      <CountedHeading title="Devices found" count={slaveIds.length}>
        <MonitorAllButton devices={devices} />
      </CountedHeading>
      {slaveIds.length > 0 && (
        <RowGroup>
          {slaveIds.map((slaveId) => {
            const slaveDevices = devices.filter((device) => device.slaveId === slaveId);
            return (
              <LinkRow
                key={slaveId}
                icon="chip"
                title={`Slave ${slaveId}`}
                details={describeSlave(slaveDevices)}
                onPress={() => setSelectedDevices(slaveDevices)}
              />
            );
          })}
        </RowGroup>
      )}
      {selectedDevices && (
        <FoundDeviceDialog devices={selectedDevices} onDismiss={() => setSelectedDevices(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
