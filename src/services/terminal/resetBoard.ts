import type { ControlLines } from '../../models/schema/serialConfig';
import type { BusServices } from '../BusServices';
import { waitForDelay } from '../timers';

const STEP_DURATION_MS = 100;

const RESET_STEPS: ControlLines[] = [
  // An Arduino resets when DTR becomes asserted: here, or else when the lines are restored.
  { dtr: true, rts: true },
  // The port sets DTR first, and DTR alone sets the download mode flag of an ESP32 with native USB.
  // This step clears that flag (ESP32-S3 Technical Reference Manual, table 33.3-2).
  { dtr: false, rts: false },
  // Every ESP32 is in reset while only RTS is asserted.
  { dtr: false, rts: true },
  // It boots before the lines are restored, because DTR alone would select its bootloader.
  { dtr: false, rts: false },
];

/** Pulses the control lines and restores them. Resolves to false if the adapter rejects. */
export async function resetBoard({
  clock,
  lifecycle,
  connection,
}: Pick<BusServices, 'clock' | 'lifecycle' | 'connection'>): Promise<boolean> {
  const { controlLines } = connection.getState();
  // Timers stop in the background, where waiting would leave the board in reset.
  const controller = new AbortController();
  const unsubscribe = lifecycle.on('background', () => controller.abort());
  let isAccepted = true;
  for (const lines of RESET_STEPS) {
    isAccepted &&= await connection.setControlLines(lines);
    await waitForDelay(clock, STEP_DURATION_MS, controller.signal);
  }
  unsubscribe();
  const isRestored = await connection.setControlLines(controlLines);
  return isAccepted && isRestored;
}
