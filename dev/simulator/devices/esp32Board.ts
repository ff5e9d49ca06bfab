import { DEFAULT_SERIAL_CONFIG, type ControlLines } from '../../../src/models/schema/serialConfig';
import type { CancelTimer, Clock } from '../../../src/platform/Clock';
import { SimulatedBus } from '../SimulatedBus';
import { createUsbAdapter, type UsbAdapter } from './usbAdapters';

export const ESP32_BOARD_NAME = 'esp32';

/** The time that EN takes to rise, after which the chip samples GPIO0. */
const BOOT_DELAY_MS = 20;
const BOOT_LINES = [
  'rst:0x1 (POWERON_RESET),boot:0x13 (SPI_FAST_FLASH_BOOT)',
  '\x1b[0;32mI (29) boot: 2nd stage bootloader\x1b[0m',
  '\x1b[0;32mI (312) main: ready\x1b[0m',
];
const BOOTLOADER_LINES = [
  'rst:0x1 (POWERON_RESET),boot:0x3 (DOWNLOAD_BOOT)',
  'waiting for download',
];

/**
 * Returns an ESP32 behind a CH9102, with the usual two-transistor circuit: RTS alone holds it in
 * reset, and DTR alone pulls GPIO0 low. It prints its boot log at 115200 baud.
 */
export function createEsp32Board(clock: Clock): UsbAdapter {
  const bus = new SimulatedBus(clock, []);
  const uart = bus.openPort({
    config: { ...DEFAULT_SERIAL_CONFIG, baudRate: 115200 },
    latencyTimerMs: 1,
    packetSize: 128,
    onData: () => {},
  });
  let isInReset = false;
  let isGpio0Low = false;
  let cancelBoot: CancelTimer | undefined;

  function printBootLog(): void {
    const lines = isGpio0Low ? BOOTLOADER_LINES : BOOT_LINES;
    uart.write(new TextEncoder().encode(`${lines.join('\r\n')}\r\n`));
  }

  function onControlLines({ dtr, rts }: ControlLines): void {
    const wasInReset = isInReset;
    isInReset = rts && !dtr;
    isGpio0Low = dtr && !rts;
    if (isInReset) {
      cancelBoot?.();
    } else if (wasInReset) {
      cancelBoot = clock.setTimer(printBootLog, BOOT_DELAY_MS);
    }
  }

  return createUsbAdapter('ch340', bus, {
    name: ESP32_BOARD_NAME,
    productId: 0x55d4,
    driverName: 'CdcAcmSerialDriver',
    productName: 'USB Single Serial',
    onControlLines,
  });
}
