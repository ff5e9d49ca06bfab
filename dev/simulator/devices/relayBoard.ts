import { DEFAULT_SERIAL_CONFIG } from '../../../src/models/schema/serialConfig';
import { SimulatedSlave } from '../SimulatedSlave';

const CHANNEL_COUNT = 8;
const INPUT_STEP_MS = 2000;

/** Returns a board with eight relays, and eight inputs that count in binary. */
export function createRelayBoard(id: number): SimulatedSlave {
  const board = new SimulatedSlave(id, { serialConfig: DEFAULT_SERIAL_CONFIG, turnaroundMs: 5 });
  board.coils.addWritable(0, new Array<number>(CHANNEL_COUNT).fill(0));
  board.discreteInputs.addReadOnly(0, (timeMs) =>
    Array.from({ length: CHANNEL_COUNT }, (_, index) => ((timeMs / INPUT_STEP_MS) >>> index) & 1),
  );
  return board;
}
