import type { Framing } from '../../modbus/framing/framing';
import type { ControlLines, SerialConfig } from '../schema/serialConfig';
import type { Settings } from '../schema/settings';
import { getDefaultControlLines, getUsbDeviceKey, type UsbDevice } from './usbDevice';

export interface DeviceSettings {
  config: SerialConfig;
  controlLines: ControlLines;
  framing: Framing;
}

/** Returns what device opens with: its own saved settings, or else the defaults. */
export function getDeviceSettings(settings: Settings, device: UsbDevice): DeviceSettings {
  const deviceKey = getUsbDeviceKey(device);
  return {
    config: settings.lastConfigByDevice[deviceKey] ?? settings.defaultConfig,
    controlLines: settings.controlLinesByDevice[deviceKey] ?? getDefaultControlLines(device),
    framing: settings.framingByDevice[deviceKey] ?? 'rtu',
  };
}
