import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { useUsbDevices } from '../../hooks/useUsbDevices';
import {
  BOOTLOADER_BAUD_RATE,
  formatUsbId,
  getDefaultControlLines,
  getUsbDeviceKey,
  getUsbDeviceName,
  isCdcBoard,
  type UsbDevice,
} from '../../models/connection/usbDevice';
import { formatBusConfig, type BusConfig } from '../../models/schema/serialConfig';
import { getBusConfig } from '../../services/connection/connectionState';
import { Banner } from '../common/Banner';
import { StatusLabel } from '../common/StatusLabel';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { BootloaderDialog } from './BootloaderDialog';
import { FramingRow } from './FramingRow';
import { PortSettingsRows } from './PortSettingsRows';
import { SerialConfigRows } from './SerialConfigRows';

/** A device opens with its last settings, unless the user has just chosen others on this panel. */
export function UsbPanel({
  onConnectAttempt,
}: {
  onConnectAttempt: (attempt: Promise<boolean>) => void;
}): ReactElement {
  const { connection } = useServices();
  const connectionState = useConnection();
  const settings = useSettings();
  const dispatch = useSettingsDispatch();
  const devices = useUsbDevices();
  const [selectedConfig, setSelectedConfig] = useState<BusConfig | null>(null);
  const [unconfirmedDevice, setUnconfirmedDevice] = useState<UsbDevice | null>(null);
  const openDeviceId =
    connectionState.state === 'connected' ? connectionState.usbDevice?.deviceId : undefined;
  const firstSerialDevice = devices.find(({ driverName }) => driverName !== null);

  function getConfig(device: UsbDevice | undefined): BusConfig {
    const deviceKey = device ? getUsbDeviceKey(device) : '';
    return (
      selectedConfig ?? {
        ...(settings.lastConfigByDevice[deviceKey] ?? settings.defaultConfig),
        framing: settings.framingByDevice[deviceKey] ?? 'rtu',
      }
    );
  }

  function connectDevice(device: UsbDevice): void {
    const deviceKey = getUsbDeviceKey(device);
    const { framing, ...config } = getConfig(device);
    dispatch({ type: 'saveDeviceConfig', deviceKey, config });
    dispatch({ type: 'saveFraming', deviceKey, framing });
    setSelectedConfig(null);
    onConnectAttempt(
      connection.connectUsb(
        device,
        config,
        settings.controlLinesByDevice[deviceKey] ?? getDefaultControlLines(device),
        framing,
      ),
    );
  }

  function handlePress(device: UsbDevice): void {
    if (device.deviceId === openDeviceId) {
      onConnectAttempt(Promise.resolve(true));
    } else if (isCdcBoard(device) && getConfig(device).baudRate === BOOTLOADER_BAUD_RATE) {
      setUnconfirmedDevice(device);
    } else {
      connectDevice(device);
    }
  }

  function renderDevice(device: UsbDevice): ReactElement {
    const isOpen = device.deviceId === openDeviceId;
    const isSupported = device.driverName !== null;
    const configText = isOpen
      ? formatBusConfig(getBusConfig(connectionState))
      : `Opens at ${formatBusConfig(getConfig(device))}`;
    return (
      <LinkRow
        key={device.deviceId}
        icon="usb-port"
        title={getUsbDeviceName(device)}
        accessibilityLabel={`Connect to ${getUsbDeviceName(device)}`}
        details={[
          [formatUsbId(device), device.productName].filter(Boolean).join(' · '),
          isSupported ? configText : 'Not a serial adapter',
        ]}
        trailing={isOpen && <StatusLabel icon="check-circle" text="Open" color="success" />}
        disabled={!isSupported || connectionState.state === 'connecting'}
        onPress={() => handlePress(device)}
      />
    );
  }

  const nextConfig = getConfig(connectionState.usbDevice ?? firstSerialDevice);
  return (
    <>
      <Section icon="usb" title={`USB devices (${devices.length})`}>
        {devices.length > 0 && <RowGroup>{devices.map(renderDevice)}</RowGroup>}
        {!firstSerialDevice && (
          <Banner
            severity="info"
            title="Plug in a USB serial adapter"
            message="Use an OTG cable and an RS-485 or RS-232 adapter with a CH340, CP210x, FTDI or PL2303 chip. Some phones need OTG turned on in their settings."
          />
        )}
      </Section>
      <Section icon="tune" title="Serial settings">
        <RowGroup>
          {openDeviceId === undefined ? (
            <>
              <SerialConfigRows
                config={nextConfig}
                onChange={(config) => setSelectedConfig({ ...nextConfig, ...config })}
              />
              <FramingRow
                value={nextConfig.framing}
                onChange={(framing) => setSelectedConfig({ ...nextConfig, framing })}
              />
            </>
          ) : (
            <PortSettingsRows />
          )}
        </RowGroup>
      </Section>
      {unconfirmedDevice && (
        <BootloaderDialog
          onConfirm={() => connectDevice(unconfirmedDevice)}
          onDismiss={() => setUnconfirmedDevice(null)}
        />
      )}
    </>
  );
}
