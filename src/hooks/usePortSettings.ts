import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettingsDispatch } from '../context/SettingsContext';
import type { Framing } from '../modbus/framing/framing';
import {
  getDeviceKey,
  hasBusConfig,
  type ConnectionState,
} from '../models/connection/connectionState';
import { getUsbDeviceKey } from '../models/connection/usbDevice';
import { formatBusConfig, type BusConfig, type ControlLines } from '../models/schema/serialConfig';
import { FRAMING_NAMES } from '../models/text/frameText';

interface PortSettings {
  /** A caller that has already applied config passes previousState, so that the change is logged. */
  changeConfig: (config: BusConfig, previousState?: ConnectionState) => Promise<boolean>;
  changeFraming: (framing: Framing) => void;
  changeControlLines: (controlLines: ControlLines) => Promise<void>;
}

/** Changes the open connection and saves the change for its device. A rejection shows a notice. */
export function usePortSettings(): PortSettings {
  const { connection, trafficLog } = useServices();
  const dispatch = useSettingsDispatch();
  const showNotice = useShowNotice();

  async function changeConfig(
    config: BusConfig,
    previousState = connection.getState(),
  ): Promise<boolean> {
    const { usbDevice } = connection.getState();
    const isChange = !hasBusConfig(previousState, config);
    if (usbDevice === null || !(await connection.setConfig(config))) {
      // An unplug is not a rejection of the settings, and the status bar reports it.
      if (connection.isConnected()) {
        showNotice(`The adapter refused ${formatBusConfig(config)}.`);
      }
      return false;
    }
    if (isChange) {
      trafficLog.addInfo(`Serial settings changed to ${formatBusConfig(config)}`);
    }
    const deviceKey = getUsbDeviceKey(usbDevice);
    dispatch({ type: 'saveDeviceConfig', deviceKey, config });
    dispatch({ type: 'saveFraming', deviceKey, framing: config.framing });
    return true;
  }

  function changeFraming(framing: Framing): void {
    if (framing !== connection.getState().framing) {
      connection.setFraming(framing);
      trafficLog.addInfo(`Modbus mode changed to ${FRAMING_NAMES[framing]}`);
    }
    dispatch({ type: 'saveFraming', deviceKey: getDeviceKey(connection.getState()), framing });
  }

  async function changeControlLines(controlLines: ControlLines): Promise<void> {
    const { usbDevice } = connection.getState();
    if (usbDevice === null || !(await connection.setControlLines(controlLines))) {
      showNotice('The adapter could not set DTR and RTS.');
      return;
    }
    dispatch({ type: 'saveControlLines', deviceKey: getUsbDeviceKey(usbDevice), controlLines });
  }

  return { changeConfig, changeFraming, changeControlLines };
}
