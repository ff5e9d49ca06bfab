import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createPollingServices, getLatestReadings } from '../../../dev/headless/pollCycles';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import type { Profile } from '../../../src/models/schema/profile';
import { buildProfile, type RegisterFields } from '../data/profiles';

/** Advances the clock to the end of the feed's next cycle. */
export async function runUntilCycleEnd({ platform, readingFeed }) {
  let unsubscribe;
  await platform.fakeClock.runUntilSettled(
    new Promise((resolve) => (unsubscribe = readingFeed.on('cycle', resolve))),
  );
  unsubscribe();
}

export function createSequence(length: number, step = 1) {
  return Array.from({ length }, (_, index) => index * step);
}

/** Starts a Poller on the simulated bus. */
export async function startPolling(
  registers: RegisterFields[],
  slaves = [createSimpleSlave(1)],
  profileFields: Partial<Profile> = {},
) {
  const profile = buildProfile(registers, profileFields);
  const services = createPollingServices(await connectFakeBus({ slaves }), profile);
  const { platform, poller, readingFeed, requestQueue } = services;
  /** The ended requests as "slaveId:address+quantity", without the queue's own repeats and checks. */
  const requests: string[] = [];
  let cycleStartIndex = 0;
  let lastCycle;
  requestQueue.on('result', ({ slaveId, address, quantity }) =>
    requests.push(`${slaveId}:${address}+${quantity}`),
  );
  readingFeed.on('cycle', () => {
    const readings = getLatestReadings(readingFeed);
    const statuses = readings.map(({ status }) => status);
    lastCycle = { readings, statuses, requests: requests.slice(cycleStartIndex) };
    cycleStartIndex = requests.length;
  });

  /** Returns the last cycle's requests, and the latest readings and their statuses at its end. */
  async function runCycles(count = 1) {
    for (let cycle = 0; cycle < count; cycle++) {
      await runUntilCycleEnd(services);
    }
    return lastCycle;
  }

  poller.start(profile.id);
  return {
    ...services,
    bus: platform.bus,
    fakeClock: platform.fakeClock,
    profile,
    requests,
    runCycles,
  };
}
