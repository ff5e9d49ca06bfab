import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupByKey } from '../../models/lists/itemLists';
import { formatCount } from '../../models/text/countText';
import type { FoundDevice } from '../../services/discovery/deviceScan/deviceScanState';
import { CountedHeading } from '../common/CountedHeading';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { formatDeviceConfig, FoundDeviceDialog } from './FoundDeviceDialog';
import { MonitorAllButton } from './MonitorAllButton';

function listDeviceDetails([device, ...others]: FoundDevice[]): string[] {
  const summary = `${formatDeviceConfig(device)} · ${device.responseTimeMs} ms`;
  return others.length > 0
    ? [summary, `Also answers at ${formatCount(others.length, 'other setting')}`]
    : [summary];
}

/** One row per slave ID, in the order found, so that no row moves during a tap. */
export function FoundDeviceList({ devices }: { devices: FoundDevice[] }): ReactElement {
  const [selectedDevices, setSelectedDevices] = useState<FoundDevice[] | null>(null);
  const devicesBySlaveId = groupByKey(devices, ({ slaveId }) => slaveId);
  return (
    <View style={styles.list}>
      <CountedHeading title="Devices found" count={devicesBySlaveId.size}>
        <MonitorAllButton devices={devices} />
      </CountedHeading>
      {devicesBySlaveId.size > 0 && (
        <RowGroup>
          {Array.from(devicesBySlaveId, ([slaveId, slaveDevices]) => (
            <LinkRow
              key={slaveId}
              icon="chip"
              title={`Slave ${slaveId}`}
              details={listDeviceDetails(slaveDevices)}
              onPress={() => setSelectedDevices(slaveDevices)}
            />
          ))}
        </RowGroup>
      )}
      {selectedDevices && (
        <FoundDeviceDialog devices={selectedDevices} onDismiss={() => setSelectedDevices(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
