import type { RegisterReading } from '../../src/models/monitor/reading';
import { type Profile } from '../../src/models/schema/profile';
import { Poller } from '../../src/services/monitor/Poller';

/** Resolves to the readings of the last cycle. Rejects if polling stops before it. */
export function pollCycles(
  poller: Poller,
  profile: Profile,
  cycleCount: number,
): Promise<RegisterReading[]> {
  return new Promise((resolve, reject) => {
    let finishedCount = 0;
    poller.on('cycle', (readings) => {
      if (++finishedCount === cycleCount) {
        resolve(readings);
        poller.stop();
      }
    });
    poller.on('stop', (reason) =>
      reject(
        new Error(`polling stopped after ${finishedCount} of ${cycleCount} cycles: ${reason}`),
      ),
    );
    poller.start(profile);
  });
}
