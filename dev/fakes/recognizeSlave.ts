import { getFunctionCode } from '../../src/modbus/pdu/request';
import {
  DeviceRecognizer,
  type RecognitionState,
} from '../../src/services/discovery/recognition/DeviceRecognizer';
import { DeviceLibrary } from '../../src/services/library/DeviceLibrary';
import type { SimulatedSlave } from '../simulator/SimulatedSlave';
import { connectFakeBus } from './connectFakeBus';
import { FakeClock } from './FakeClock';
import { FakeFileStore } from './FakeFileStore';

interface Recognition extends RecognitionState {
  /** Simulated times from the start. */
  durationMs: number;
  firstCandidateMs: number;
  /** The function code of each transmitted request. */
  functionCodes: number[];
}

/** Returns a library that holds the given ZIP, if any, with its identities loaded. */
export async function createFakeLibrary(bytes?: Uint8Array): Promise<DeviceLibrary> {
  const clock = new FakeClock();
  const library = new DeviceLibrary(new FakeFileStore('documents'), clock);
  if (bytes) {
    const file = { name: 'library.zip', sizeBytes: bytes.length, readBytes: async () => bytes };
    await clock.runUntilSettled(library.addFile(file).then(() => library.loadIdentities()));
  }
  return library;
}

/** Runs a whole recognition of slave on a bus of its own. */
export async function recognizeSlave(
  slave: SimulatedSlave,
  library?: DeviceLibrary,
  options: Parameters<typeof connectFakeBus>[0] = {},
): Promise<Recognition> {
  const services = await connectFakeBus({ ...options, slaves: [slave] });
  const { fakeClock } = services.platform;
  services.connection.setFraming(slave.options.framing);
  const recognizer = new DeviceRecognizer(services, library ?? (await createFakeLibrary()));
  const startMs = fakeClock.getMonotonicMs();
  const functionCodes: number[] = [];
  let firstCandidateMs = Infinity;
  services.requestQueue.on('transmit', (_, request) => {
    functionCodes.push(request ? getFunctionCode(request) : NaN);
  });
  recognizer.subscribe(() => {
    if (recognizer.getState().candidates.length > 0) {
      firstCandidateMs = Math.min(firstCandidateMs, fakeClock.getMonotonicMs() - startMs);
    }
  });
  await fakeClock.runUntilSettled(recognizer.start(slave.id));
  const durationMs = fakeClock.getMonotonicMs() - startMs;
  return { ...recognizer.getState(), durationMs, firstCandidateMs, functionCodes };
}
