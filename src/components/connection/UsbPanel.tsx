import { useEffect, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useConnectActions } from '../../hooks/useConnectActions';
import { useConnection } from '../../hooks/useConnection';
import { useStore } from '../../hooks/useStore';
import { getDeviceSettings } from '../../models/connection/deviceSettings';
import { formatUsbId, getUsbDeviceName, type UsbDevice } from '../../models/connection/usbDevice';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { Banner } from '../common/Banner';
import { StatusLabel } from '../common/StatusLabel';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SerialSettingsSection } from './SerialSettingsSection';

/** Returns the attached USB devices. It lists them again on mount, and renders on each attach or detach. */
function useUsbDevices(): UsbDevice[] {
  const { usbDevices } = useServices().connection;
  useEffect(() => void usbDevices.refreshDevices(), [usbDevices]);
  return useStore(usbDevices);
}

export function UsbPanel({
  onConnectAttempt,
}: {
  onConnectAttempt: (attempt: Promise<boolean>) => void;
}): ReactElement {
  const connectionState = useConnection();
  const settings = useSettings();
  const devices = useUsbDevices();
  const { connectUsb, confirmDialog } = useConnectActions(onConnectAttempt);
  const { state, usbDevice: lastDevice } = connectionState;
  const serialDevices = devices.filter(({ driverName }) => driverName !== null);

  function renderDevice(device: UsbDevice): ReactElement {
    const isOpen = state === 'connected' && device.deviceId === lastDevice?.deviceId;
    const isSupported = serialDevices.includes(device);
    const { config, framing } = isOpen ? connectionState : getDeviceSettings(settings, device);
    const configText = (isOpen ? '' : 'Opens at ') + formatBusConfig({ ...config, framing });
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
        disabled={!isSupported || state === 'connecting'}
        onPress={() => (isOpen ? onConnectAttempt(Promise.resolve(true)) : connectUsb(device))}
      />
    );
  }

  return (
    <>
      <Section icon="usb" title={`USB devices (${devices.length})`}>
        {devices.length > 0 && <RowGroup>{devices.map(renderDevice)}</RowGroup>}
        {serialDevices.length === 0 && (
          <Banner
            severity="info"
            title="Plug in a USB serial adapter"
            message="Use an OTG cable and an RS-485 or RS-232 adapter with a CH340, CP210x, FTDI or PL2303 chip. Some phones need OTG turned on in their settings."
          />
        )}
      </Section>
      <SerialSettingsSection
        // Opening another adapter resets the form's selection to that adapter.
        key={lastDevice?.deviceId}
        attachedDevices={serialDevices}
        lastDevice={lastDevice}
      />
      {confirmDialog}
    </>
  );
}
