import {
  DEFAULT_SERIAL_CONFIG,
  getCharacterTimeMs,
  type SerialConfig,
} from '../schema/serialConfig';

export interface LinkTiming {
  characterTimeMs: number;
  /** The silence that Modbus requires between frames on the wire. */
  frameGapMs: number;
  /** How long the app must receive nothing to conclude that a frame has ended. */
  silenceMs: number;
}

const FRAME_GAP_CHARACTER_COUNT = 3.5;
/** Modbus fixes the frame gap above 19200 baud. */
const MIN_FRAME_GAP_MS = 1.75;
/** Some USB chips deliver nothing until they have a full packet. */
const USB_PACKET_LENGTH = 64;
const MIN_USB_LATENCY_MS = 50;
const BLE_LATENCY_MS = 250;

export function getUsbTiming(config: SerialConfig): LinkTiming {
  const characterTimeMs = getCharacterTimeMs(config);
  const frameGapMs = Math.max(FRAME_GAP_CHARACTER_COUNT * characterTimeMs, MIN_FRAME_GAP_MS);
  const latencyMs = Math.max(USB_PACKET_LENGTH * characterTimeMs, MIN_USB_LATENCY_MS);
  return { characterTimeMs, frameGapMs, silenceMs: frameGapMs + latencyMs };
}

/** The module's baud rate is unknown to the app, so wire times assume the default. */
export const BLE_TIMING: LinkTiming = {
  ...getUsbTiming(DEFAULT_SERIAL_CONFIG),
  silenceMs: BLE_LATENCY_MS,
};
