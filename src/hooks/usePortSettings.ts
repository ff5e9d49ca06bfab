import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettingsDispatch } from '../context/SettingsContext';
import { getUsbDeviceKey } from '../models/connection/usbDevice';
import {
  formatSerialConfig,
  type ControlLines,
  type SerialConfig,
} from '../models/schema/serialConfig';

interface PortSettings {
  changeConfig: (config: SerialConfig) => Promise<boolean>;
  changeControlLines: (controlLines: ControlLines) => Promise<void>;
}

/** Changes the open USB port and saves the change for its device. A refusal shows a notice. */
export function usePortSettings(): PortSettings {
  const { connection, trafficLog } = useServices();
  const dispatch = useSettingsDispatch();
  const showNotice = useShowNotice();

  async function changeConfig(config: SerialConfig): Promise<boolean> {
    const { usbDevice } = connection.getState();
    if (usbDevice === null || !(await connection.setConfig(config))) {
      showNotice(`The adapter refused ${formatSerialConfig(config)}.`);
      return false;
    }
    trafficLog.addInfo(`Serial settings changed to ${formatSerialConfig(config)}`);
    dispatch({ type: 'saveDeviceConfig', deviceKey: getUsbDeviceKey(usbDevice), config });
    return true;
  }

  async function changeControlLines(controlLines: ControlLines): Promise<void> {
    const { usbDevice } = connection.getState();
    if (usbDevice === null || !(await connection.setControlLines(controlLines))) {
      showNotice('The adapter could not set DTR and RTS.');
      return;
    }
    dispatch({ type: 'saveControlLines', deviceKey: getUsbDeviceKey(usbDevice), controlLines });
  }

  return { changeConfig, changeControlLines };
}
