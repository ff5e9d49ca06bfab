import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { useLateTapGuard } from '../../hooks/useLateTapGuard';
import { useStore } from '../../hooks/useStore';
import { BLE_PROFILE_NAMES, type BleDevice } from '../../models/connection/bleDevice';
import { formatUuid } from '../../models/connection/gattCharacteristic';
import { BLE_SCAN_DURATION_MS } from '../../services/connection/BleScanner';
import { AppButton } from '../common/AppButton';
import { Banner } from '../common/Banner';
import { STOP_BUTTON } from '../common/buttonPresets';
import { CountedHeading } from '../common/CountedHeading';
import { LabelledProgress } from '../common/LabelledProgress';
import { StatusLabel } from '../common/StatusLabel';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { ConnectionErrorBanner } from './ConnectionErrorBanner';
import { PortSettingsRows } from './PortSettingsRows';
import { SignalStrength } from './SignalStrength';

export function BlePanel({
  onConnectAttempt,
}: {
  onConnectAttempt: (attempt: Promise<boolean>) => void;
}): ReactElement {
  const { bleScanner, connection, recordingGuard } = useServices();
  const connectionState = useConnection();
  const { deviceId, name, framing, characteristicChoice } = connectionState;
  const { framingByDevice, characteristicsByDevice } = useSettings();
  const { phase, elapsedMs, devices, error } = useStore(bleScanner);
  const guardStart = useLateTapGuard(phase === 'scanning');
  const startScan = (): void => void bleScanner.startScan();

  function renderDevice(device: BleDevice): ReactElement {
    const isOpen = connectionState.state === 'connected' && deviceId === device.id;
    const savedChoice = characteristicsByDevice[device.id];
    const expectedProfile = savedChoice ? 'custom' : device.bleProfile;
    const bleProfile = isOpen ? connectionState.bleProfile : expectedProfile;
    return (
      <LinkRow
        key={device.id}
        icon="bluetooth"
        title={device.name ?? 'Unnamed device'}
        accessibilityLabel={`Connect to ${device.name ?? device.id}`}
        details={[bleProfile ? BLE_PROFILE_NAMES[bleProfile] : 'Unknown type', device.id]}
        trailing={
          isOpen ? (
            <StatusLabel icon="check-circle" text="Open" color="success" />
          ) : (
            device.rssi !== null && <SignalStrength rssi={device.rssi} />
          )
        }
        disabled={connectionState.state === 'connecting'}
        onPress={() =>
          recordingGuard.confirmConnect(device.id, () =>
            onConnectAttempt(
              isOpen
                ? Promise.resolve(true)
                : connection.connectBle(device, framingByDevice[device.id], savedChoice),
            ),
          )
        }
      />
    );
  }

  return (
    <Section
      icon="bluetooth"
      title="BLE modules"
      description="Nordic UART, HM-10, JDY-08, ESP32 and similar. The baud rate is set in the module."
      trailing={
        phase === 'scanning' ? (
          <AppButton
            {...STOP_BUTTON}
            accessibilityLabel="Stop scan"
            onPress={() => bleScanner.stopScan()}
          />
        ) : (
          <AppButton
            variant="pill"
            icon="magnify"
            label="Scan"
            disabled={connectionState.state === 'connecting'}
            onPress={() => guardStart(startScan)}
          />
        )
      }
    >
      {connectionState.state === 'connected' && connectionState.transport === 'ble' && (
        <RowGroup>
          <PortSettingsRows />
          {characteristicChoice && connectionState.bleProfile === 'custom' && (
            <LinkRow
              icon="swap-vertical"
              title="Change characteristics"
              details={[
                `Write to ${formatUuid(characteristicChoice.write.uuid)}`,
                `Receive from ${formatUuid(characteristicChoice.notify.uuid)}`,
              ]}
              // An attempt without a choice ends with the list to choose from.
              onPress={() =>
                recordingGuard.confirmDisconnect(() =>
                  onConnectAttempt(connection.connectBle({ id: deviceId, name }, framing)),
                )
              }
            />
          )}
        </RowGroup>
      )}
      {phase === 'scanning' && (
        <LabelledProgress
          progress={elapsedMs / BLE_SCAN_DURATION_MS}
          label={`Scanning, ${Math.ceil((BLE_SCAN_DURATION_MS - elapsedMs) / 1000)} s left`}
        />
      )}
      {error && error !== connectionState.lastError && (
        <ConnectionErrorBanner code={error} onRetry={startScan} />
      )}
      {phase === 'finished' && !error && devices.length === 0 && (
        <Banner
          severity="info"
          title="No devices found"
          message="Check that the module is powered and not connected to another phone, then scan again."
        />
      )}
      {devices.length > 0 && (
        <>
          <CountedHeading title="Found" count={devices.length} />
          <RowGroup>{devices.map(renderDevice)}</RowGroup>
        </>
      )}
    </Section>
  );
}
