import type { Platform } from '../platform/Platform';
import { RequestQueue } from './bus/RequestQueue';
import { clearErrorsWhenResolved } from './connection/clearErrorsWhenResolved';
import { Connection } from './connection/Connection';
import type { SavedDataStores } from './storage/savedDataStores';

/** What every service that uses the bus depends on. */
export interface BusServices extends Pick<Platform, 'clock' | 'lifecycle'> {
  connection: Connection;
  requestQueue: RequestQueue;
}

/** What a service that reads a profile's registers depends on. */
export interface MonitorServices extends BusServices {
  savedData: SavedDataStores;
}

export function createBusServices(
  platform: Pick<Platform, 'clock' | 'lifecycle' | 'serialPort' | 'bleSerial'>,
): BusServices {
  const { clock, lifecycle } = platform;
  const connection = new Connection(platform);
  clearErrorsWhenResolved(connection, platform);
  return { clock, lifecycle, connection, requestQueue: new RequestQueue(connection, platform) };
}
