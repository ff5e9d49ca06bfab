import { BOOTLOADER_BAUD_RATE, startsBootloader, type UsbDevice } from '../connection/usbDevice';
import { removeDuplicates } from '../lists/itemLists';
import { isSameBusConfig, type BusConfig } from '../schema/serialConfig';

function createConfigs(parity: BusConfig['parity'], baudRates: number[]): BusConfig[] {
  // A UART samples only the first stop bit, so one stop bit also reaches devices that use two.
  return baudRates.map((baudRate) => ({
    baudRate,
    dataBits: 8,
    parity,
    stopBits: 1,
    framing: 'rtu',
  }));
}

/** The two character formats in which ASCII devices usually leave the factory: 7E1 and 7N2. */
function createAsciiConfigs(baudRates: number[]): BusConfig[] {
  return baudRates.flatMap((baudRate): BusConfig[] => [
    { baudRate, dataBits: 7, parity: 'even', stopBits: 1, framing: 'ascii' },
    { baudRate, dataBits: 7, parity: 'none', stopBits: 2, framing: 'ascii' },
  ]);
}

const BAUD_RATES_BY_LIKELIHOOD = [9600, 19200, 4800, 38400, 115200, 2400, 57600, 14400];

/** Usual factory settings; 19200 8E1 is the default of the Modbus standard. */
const COMMON_CONFIGS = [
  ...createConfigs('none', [9600]),
  ...createConfigs('even', [19200, 9600]),
  ...createConfigs('none', [19200, 4800, 38400, 115200]),
];

const COMMON_ASCII_BAUD_RATES = [9600, 19200, 4800, 38400];

const SEARCH_CONFIGS = [
  ...COMMON_CONFIGS,
  ...createAsciiConfigs([9600]),
  ...[BAUD_RATES_BY_LIKELIHOOD, [BOOTLOADER_BAUD_RATE]].flatMap((baudRates) =>
    (['none', 'even', 'odd'] as const).flatMap((parity) => createConfigs(parity, baudRates)),
  ),
  ...createAsciiConfigs(BAUD_RATES_BY_LIKELIHOOD),
];

export function isCommonConfig(config: BusConfig): boolean {
  return COMMON_CONFIGS.some((common) => isSameBusConfig(common, config));
}

export function isCommonAsciiConfig({ framing, baudRate }: BusConfig): boolean {
  return framing === 'ascii' && COMMON_ASCII_BAUD_RATES.includes(baudRate);
}

/** Returns the settings to try on usbDevice: currentConfig, then the likeliest first. */
export function listSearchConfigs(currentConfig: BusConfig, usbDevice: UsbDevice): BusConfig[] {
  return removeDuplicates([currentConfig, ...SEARCH_CONFIGS], isSameBusConfig).filter(
    ({ baudRate }) => !startsBootloader(usbDevice, baudRate),
  );
}
