import type { BleDevice, BleProfile } from '../../../src/models/connection/bleDevice';
import type { GattCharacteristic } from '../../../src/models/connection/gattCharacteristic';
import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import type { CharacteristicChoice } from '../../../src/models/schema/settings';
import type { Clock } from '../../../src/platform/Clock';
import type { SimulatedBus } from '../SimulatedBus';
import { startInterval } from '../startInterval';

/** The module's end of one link. */
export interface BleLink {
  write(bytes: Uint8Array): void;
  close(): void;
}

export interface BleModule extends BleDevice {
  /** The mean of the advertised values. */
  rssi: number;
  /** null for a device with no serial service. */
  service: {
    profile: BleProfile;
    /** MTU - 3: the most bytes in one write or notification. */
    payloadSize: number;
    openLink(notify: (bytes: Uint8Array) => void): BleLink;
  } | null;
  /** Present if the app does not know the layout: service then works only through serialPair. */
  unknownLayout?: { characteristics: GattCharacteristic[]; serialPair: CharacteristicChoice };
}

const CONNECTION_INTERVAL_MS = 30;
const MIN_PAYLOAD_SIZE = 20;
const MAX_PAYLOAD_SIZE = 244;

const AT_RESPONSES: Record<string, string | undefined> = {
  AT: 'OK',
  'AT+VERSION': '+VERSION=1.4.2\r\nOK',
  'AT+NAME': '+NAME=Nordic_UART\r\nOK',
  'AT+BAUD': '+BAUD=115200\r\nOK',
};

const LOG_TICK_MS = 50;
const TICKS_PER_LOG_LINE = 20;
const FLOOD_LINES_PER_TICK = 40;
const LOG_MESSAGES = [
  { level: 'I', color: 32, text: 'sensor: temperature 25°C, humidity 48%' },
  { level: 'I', color: 32, text: 'wifi: connected, channel 6, rssi -58' },
  { level: 'W', color: 33, text: 'adc: conversion took 840 µs' },
  { level: 'I', color: 32, text: 'heap: 214320 bytes free' },
  { level: 'E', color: 31, text: 'mqtt: publish failed → retrying' },
];

/** Returns a module that answers each line, ended by CR or LF, as an AT command. */
export function createNusModule(clock: Clock): BleModule {
  const openLink = (notify: (bytes: Uint8Array) => void): BleLink => {
    let partialLine = '';
    let isOpen = true;
    return {
      write(bytes) {
        const lines = (partialLine + String.fromCharCode(...bytes)).split(/[\r\n]/);
        partialLine = lines.pop() ?? '';
        for (const line of lines.filter(Boolean)) {
          const response = AT_RESPONSES[line.trim().toUpperCase().replace(/\?$/, '')] ?? 'ERROR';
          clock.setTimer(
            () => isOpen && notify(new TextEncoder().encode(`${response}\r\n`)),
            CONNECTION_INTERVAL_MS,
          );
        }
      },
      close() {
        isOpen = false;
      },
    };
  };
  return {
    id: 'E4:5F:01:A2:3C:7D',
    name: 'Nordic_UART',
    rssi: -52,
    bleProfile: 'nus',
    service: { profile: 'nus', payloadSize: MAX_PAYLOAD_SIZE, openLink },
  };
}

export interface Esp32Module extends BleModule {
  /** False: one log line a second. True: 800. */
  isFlooding: boolean;
}

/** Returns a board that prints ESP-IDF log lines and ignores its input. */
export function createEsp32Module(clock: Clock): Esp32Module {
  const openLink = (notify: (bytes: Uint8Array) => void): BleLink => {
    let lineIndex = 0;
    const close = startInterval(clock, LOG_TICK_MS, (tickIndex) => {
      const lineCount = esp32.isFlooding
        ? FLOOD_LINES_PER_TICK
        : Number(tickIndex % TICKS_PER_LOG_LINE === 0);
      const lines = Array.from({ length: lineCount }, () =>
        formatLogLine(lineIndex++, (tickIndex + 1) * LOG_TICK_MS),
      );
      notify(new TextEncoder().encode(lines.join('')));
    });
    return { write: () => {}, close };
  };
  const esp32: Esp32Module = {
    id: '24:6F:28:9B:41:E2',
    name: 'ESP32 Logger',
    rssi: -66,
    bleProfile: 'esp32',
    service: { profile: 'esp32', payloadSize: MAX_PAYLOAD_SIZE, openLink },
    isFlooding: false,
  };
  return esp32;
}

function formatLogLine(lineIndex: number, uptimeMs: number): string {
  const { level, color, text } = LOG_MESSAGES[lineIndex % LOG_MESSAGES.length];
  return `\x1b[0;${color}m${level} (${uptimeMs}) ${text}\x1b[0m\r\n`;
}

/** Returns an HM-10 whose UART is wired to bus at 9600 8N1. */
export function createHm10Module(bus: SimulatedBus): BleModule {
  const openLink = (notify: (bytes: Uint8Array) => void): BleLink =>
    bus.openPort({
      config: DEFAULT_SERIAL_CONFIG,
      latencyTimerMs: CONNECTION_INTERVAL_MS,
      packetSize: MIN_PAYLOAD_SIZE,
      onData: notify,
    });
  return {
    id: '50:8C:B1:3D:52:19',
    name: 'HMSoft',
    rssi: -74,
    bleProfile: 'hm10',
    service: { profile: 'hm10', payloadSize: MIN_PAYLOAD_SIZE, openLink },
  };
}

export const FITNESS_BAND: BleModule = {
  id: 'C8:0F:10:77:05:B4',
  name: 'Fitness band',
  rssi: -87,
  bleProfile: null,
  service: null,
};
