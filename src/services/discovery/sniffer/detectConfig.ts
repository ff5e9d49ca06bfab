import { MAX_PDU_LENGTH } from '../../../modbus/pdu/limits';
import type { BusConfig } from '../../../models/schema/serialConfig';
import { FrameReader } from '../../bus/FrameReader';
import type { BusServices } from '../../BusServices';
import { waitForDelay } from '../../timers';

type DetectionServices = Pick<BusServices, 'clock' | 'connection'>;

/** The longest pause of a master that detection waits for, at each setting. */
const TRAFFIC_TIMEOUT_MS = 12_000;
const TRAFFIC_CHECK_INTERVAL_MS = 50;
const MIN_SAMPLE_MS = 400;
/** A chip may discard every byte at a wrong setting, so one silent setting does not end detection. */
const MAX_SILENT_CONFIG_COUNT = 3;
/** A sample can begin at the end of a master's cycle, and hold no whole request. */
const ROUND_COUNT = 2;
/** A wrong parity can leave some frames intact. */
const MAX_NOISE_RATIO = 0.3;

async function sampleTraffic(
  services: DetectionServices,
  signal: AbortSignal,
): Promise<'readable' | 'unreadable' | 'silent'> {
  const { clock, connection } = services;
  // Counting starts at the first request, because the sample can begin in the middle of a frame.
  const byteCounts = { request: 0, response: 0, noise: 0 };
  const reader = new FrameReader(services, {
    expectsResponse: () => false,
    handleSegment: (segment) => {
      if (
        byteCounts.request > 0 ||
        (segment.kind === 'request' && segment.request.fc !== 'custom')
      ) {
        byteCounts[segment.kind] += segment.bytes.length;
      }
    },
  });
  const deadlineMs = clock.getMonotonicMs() + TRAFFIC_TIMEOUT_MS;
  while (reader.receivedByteCount === 0 && clock.getMonotonicMs() < deadlineMs && !signal.aborted) {
    await waitForDelay(clock, TRAFFIC_CHECK_INTERVAL_MS, signal);
  }
  const maxFrameTimeMs = MAX_PDU_LENGTH * connection.getTiming().byteTimeMs;
  await waitForDelay(clock, MIN_SAMPLE_MS + maxFrameTimeMs, signal);
  reader.close();
  if (byteCounts.noise < MAX_NOISE_RATIO * (byteCounts.request + byteCounts.response)) {
    return 'readable';
  }
  return reader.receivedByteCount > 0 ? 'unreadable' : 'silent';
}

/**
 * Sets the port to each of configs until the received frames pass their checksum, and returns that one,
 * or null. It transmits nothing, and leaves the port at the last setting that it tried.
 */
export async function detectConfig(
  services: DetectionServices,
  configs: BusConfig[],
  signal: AbortSignal,
): Promise<BusConfig | null> {
  let silentConfigCount = 0;
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const config of configs) {
      const isApplied = await services.connection.setConfig(config);
      const classification = isApplied ? await sampleTraffic(services, signal) : 'unreadable';
      silentConfigCount = classification === 'silent' ? silentConfigCount + 1 : 0;
      if (signal.aborted || silentConfigCount === MAX_SILENT_CONFIG_COUNT) {
        return null;
      }
      if (classification === 'readable') {
        return config;
      }
    }
  }
  return null;
}
