import { BOOTLOADER_BAUD_RATE, isCdcBoard, type UsbDevice } from '../connection/usbDevice';
import { isSameSerialConfig, type SerialConfig } from '../schema/serialConfig';

function createConfigs(parity: SerialConfig['parity'], baudRates: number[]): SerialConfig[] {
  // A UART samples only the first stop bit, so one stop bit also reaches devices that use two.
  return baudRates.map((baudRate) => ({ baudRate, dataBits: 8, parity, stopBits: 1 }));
}

const BAUD_RATES_BY_LIKELIHOOD = [9600, 19200, 4800, 38400, 115200, 2400, 57600, 14400];

/** Usual factory settings; 19200 8E1 is the default of the Modbus standard. */
const COMMON_CONFIGS = [
  ...createConfigs('none', [9600]),
  ...createConfigs('even', [19200, 9600]),
  ...createConfigs('none', [19200, 4800, 38400, 115200]),
];

const SEARCH_CONFIGS = [
  ...COMMON_CONFIGS,
  ...[BAUD_RATES_BY_LIKELIHOOD, [BOOTLOADER_BAUD_RATE]].flatMap((baudRates) =>
    (['none', 'even', 'odd'] as const).flatMap((parity) => createConfigs(parity, baudRates)),
  ),
];

export function isCommonConfig(config: SerialConfig): boolean {
  return COMMON_CONFIGS.some((common) => isSameSerialConfig(common, config));
}

/** Returns the settings to try on usbDevice: currentConfig, then the likeliest first. */
export function listSearchConfigs(
  currentConfig: SerialConfig,
  usbDevice: UsbDevice,
): SerialConfig[] {
  const configs = [currentConfig, ...SEARCH_CONFIGS];
  return configs.filter(
    (config, index) =>
      configs.findIndex((other) => isSameSerialConfig(other, config)) === index &&
      !(config.baudRate === BOOTLOADER_BAUD_RATE && isCdcBoard(usbDevice)),
  );
}
