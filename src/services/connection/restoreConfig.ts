import {
  getBusConfig,
  hasBusConfig,
  type ConnectionState,
} from '../../models/connection/connectionState';
import type { Unsubscribe } from '../../platform/EventSource';
import type { Connection } from './Connection';

/** Returns the port to the settings in previous, unless another device has been opened since. */
export async function restoreConfig(
  connection: Connection,
  previous: ConnectionState,
): Promise<void> {
  const current = connection.getState();
  const config = getBusConfig(previous);
  if (current.deviceId === previous.deviceId && !hasBusConfig(current, config)) {
    await connection.setConfig(config);
  }
}

/** Restores at the moment of a disconnection, so that Reconnect never uses a trial setting. */
export function restoreConfigOnClose(
  connection: Connection,
  previous: ConnectionState,
): Unsubscribe {
  return connection.on('closed', () => void restoreConfig(connection, previous));
}
