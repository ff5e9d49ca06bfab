import type { ControlLines } from '../../models/schema/serialConfig';
import type { BusServices } from '../BusServices';
import { waitForDelay } from '../timers';

const STEP_DURATION_MS = 100;

/**
 * An Arduino resets when DTR is asserted. An ESP32 is in reset while only RTS is asserted; that step
 * is the last, because DTR alone during its start would select the bootloader. If DTR was already
 * asserted, an Arduino resets when the lines are restored.
 */
const RESET_STEPS: ControlLines[] = [
  { dtr: true, rts: true },
  { dtr: false, rts: true },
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
