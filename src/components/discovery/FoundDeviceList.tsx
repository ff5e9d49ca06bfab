import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSerialConfig } from '../../models/serialConfig';
import { formatCount } from '../../models/text';
import type { FoundDevice } from '../../services/discovery/deviceScanState';
import { CountedHeading } from '../common/CountedHeading';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { FoundDeviceDialog } from './FoundDeviceDialog';

function describeSlave([{ config, responseTimeMs }, ...others]: FoundDevice[]): string[] {
  const summary = `${config ? formatSerialConfig(config) : 'BLE'} · ${responseTimeMs} ms`;
  return others.length > 0
    ? [summary, `Also answers at ${formatCount(others.length, 'other baud rate')}`]
    : [summary];
}

/** One row per slave ID, in the order found, so that no row moves under a finger. */
export function FoundDeviceList({ devices }: { devices: FoundDevice[] }): ReactElement {
  const [openedDevices, setOpenedDevices] = useState<FoundDevice[] | null>(null);
  const slaveIds = [...new Set(devices.map(({ slaveId }) => slaveId))];
  return (
    <View style={styles.list}>
      <CountedHeading title="Devices found" count={slaveIds.length} />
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
                onPress={() => setOpenedDevices(slaveDevices)}
              />
            );
          })}
        </RowGroup>
      )}
      {openedDevices && (
        <FoundDeviceDialog devices={openedDevices} onDismiss={() => setOpenedDevices(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 8 } });
