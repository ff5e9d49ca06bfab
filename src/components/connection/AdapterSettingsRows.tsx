import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { getDeviceKey, isConnectionActive } from '../../models/connection/connectionState';
import { getDeviceSettings } from '../../models/connection/deviceSettings';
import { getUsbDeviceKey, type UsbDevice } from '../../models/connection/usbDevice';
import type { SerialConfig } from '../../models/schema/serialConfig';
import { FramingRow } from './FramingRow';
import { PortSettingsRows } from './PortSettingsRows';
import { SerialConfigRows } from './SerialConfigRows';

/** The settings of one adapter: those of its port while it is open, and otherwise those it will open with. */
export function AdapterSettingsRows({ device }: { device: UsbDevice }): ReactElement {
  const { connection } = useServices();
  const connectionState = useConnection();
  const dispatch = useSettingsDispatch();
  const deviceSettings = getDeviceSettings(useSettings(), device);
  const deviceKey = getUsbDeviceKey(device);
  const isLastDevice = deviceKey === getDeviceKey(connectionState);

  function saveConfig(config: SerialConfig): void {
    dispatch({ type: 'saveDeviceConfig', deviceKey, config });
    if (isLastDevice) {
      connection.clearError(['unsupportedConfig']);
    }
  }

  if (isLastDevice && isConnectionActive(connectionState)) {
    return <PortSettingsRows />;
  }
  return (
    <>
      <SerialConfigRows config={deviceSettings.config} onChange={saveConfig} />
      <FramingRow
        value={deviceSettings.framing}
        onChange={(framing) => dispatch({ type: 'saveFraming', deviceKey, framing })}
      />
    </>
  );
}
