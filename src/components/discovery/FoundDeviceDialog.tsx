import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useApplyFoundConfig } from '../../hooks/useApplyFoundConfig';
import { useConnection } from '../../hooks/useConnection';
import { useOpenDiscoveredProfile } from '../../hooks/useOpenDiscoveredProfile';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type { FoundDevice } from '../../services/discovery/deviceScan/deviceScanState';
import { AppDialog } from '../common/AppDialog';
import type { IconName } from '../common/AppIcon';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { SelectRow } from '../form/Select';

interface Props {
  /** One slave ID, at each baud rate where it answered. */
  devices: FoundDevice[];
  onDismiss: () => void;
}

export function formatDeviceConfig({ config }: FoundDevice): string {
  return config ? formatBusConfig(config) : 'BLE';
}

/** What to do with a found device. Each choice stops the scan. */
export function FoundDeviceDialog({ devices, onDismiss }: Props): ReactElement {
  const navigation = useNavigation();
  const { deviceRecognizer, recordingGuard } = useServices();
  const applyFoundConfig = useApplyFoundConfig();
  const { openBuilder } = useOpenTab();
  const openProfile = useOpenDiscoveredProfile();
  const showNotice = useShowNotice();
  const isConnected = useConnection().state === 'connected';
  const [device, setDevice] = useState(devices[0]);
  const { slaveId, config, request } = device;

  function runWithDeviceConfig(runAction: () => void): void {
    onDismiss();
    void applyFoundConfig(config, runAction);
  }

  function recognizeDevice(): void {
    recordingGuard.confirmEnd(() => {
      void deviceRecognizer.start(slaveId);
      navigation.navigate('Recognition');
    });
  }

  /** The probed address is left out, because some meters answer it with a constant. */
  function makeProfile(): void {
    openProfile({ slaveId, serialConfig: config, framing: config?.framing, registers: [] });
  }

  function renderChoice(
    icon: IconName,
    title: string,
    detail: string,
    runAction: () => void,
  ): ReactElement {
    return (
      <LinkRow
        icon={icon}
        title={title}
        details={[detail]}
        onPress={() => runWithDeviceConfig(runAction)}
      />
    );
  }

  return (
    <AppDialog
      title={`Slave ${slaveId} · ${formatDeviceConfig(device)}`}
      dismissLabel="Close"
      onDismiss={onDismiss}
    >
      <RowGroup>
        {devices.length > 1 && (
          <SelectRow
            label="Answers at"
            value={device}
            options={devices.map((value) => ({ value, label: formatDeviceConfig(value) }))}
            onChange={setDevice}
          />
        )}
        {isConnected &&
          renderChoice(
            'help-circle-outline',
            'What is this device?',
            'Find its model and show its values',
            recognizeDevice,
          )}
        {renderChoice(
          'meter-electric-outline',
          'Monitor as…',
          'A template or one of your profiles',
          () => navigation.navigate('Templates', { location: { slaveIds: [slaveId], config } }),
        )}
        {isConnected &&
          renderChoice('table-search', 'Scan registers', 'Find its values, then monitor them', () =>
            navigation.navigate('ScanRegisters', { slaveId, fc: request.fc }),
          )}
        {renderChoice('gauge', 'Make profile', 'Enter registers from its manual', makeProfile)}
        {isConnected &&
          renderChoice('swap-horizontal', 'Open in the Builder', 'Send it one request', () =>
            openBuilder(request),
          )}
        {isConnected &&
          config &&
          renderChoice(
            'check',
            'Use these settings',
            `Set the adapter to ${formatDeviceConfig(device)}`,
            () => showNotice(`The adapter now uses ${formatDeviceConfig(device)}.`),
          )}
      </RowGroup>
    </AppDialog>
  );
}
