import type { RegisterReading } from '../../src/models/monitor/reading';
import type { Profile } from '../../src/models/schema/profile';
import type { BusServices, MonitorServices } from '../../src/services/BusServices';
import { Poller } from '../../src/services/monitor/Poller';
import { ReadingFeed } from '../../src/services/readings/ReadingFeed';
import { createSavedDataStores } from '../../src/services/storage/savedDataStores';

export interface PollingServices extends MonitorServices {
  readingFeed: ReadingFeed;
  poller: Poller;
}

/** Adds what polling needs to bus, with profile as the only saved one. */
export function createPollingServices<Bus extends BusServices>(
  bus: Bus,
  profile: Profile,
): Bus & PollingServices {
  const services = { ...bus, savedData: createSavedDataStores() };
  services.savedData.profiles.setState([profile]);
  const readingFeed = new ReadingFeed(services);
  return { ...services, readingFeed, poller: new Poller(services, readingFeed) };
}

/** Returns the latest reading of every register that has one, in the profile's order. */
export function getLatestReadings(feed: ReadingFeed): RegisterReading[] {
  const registers = feed.getProfile()?.registers ?? [];
  return registers.flatMap(({ id }) => feed.readings.getEntry(id).reading ?? []);
}

/** Resolves to the latest readings after cycleCount cycles. Rejects if polling stops before that. */
export function pollCycles(
  bus: BusServices,
  profile: Profile,
  cycleCount: number,
  onCycle?: (latestReadings: RegisterReading[]) => void,
): Promise<RegisterReading[]> {
  const { readingFeed, poller } = createPollingServices(bus, profile);
  return new Promise((resolve, reject) => {
    let finishedCount = 0;
    readingFeed.on('cycle', () => {
      const readings = getLatestReadings(readingFeed);
      onCycle?.(readings);
      if (++finishedCount === cycleCount) {
        resolve(readings);
        poller.stop();
      }
    });
    readingFeed.on('stop', (reason) =>
      reject(
        new Error(`polling stopped after ${finishedCount} of ${cycleCount} cycles: ${reason}`),
      ),
    );
    poller.start(profile.id);
  });
}
