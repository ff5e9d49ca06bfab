import { getBusConfig, type ConnectionState } from '../../models/connection/connectionState';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { FRAMING_NAMES } from '../../models/text/frameText';
import type { MonitorServices } from '../BusServices';
import type { DetectorContext } from './DetectorContext';

function describeConfig(state: ConnectionState): string {
  return state.transport === 'usb'
    ? formatBusConfig(getBusConfig(state))
    : FRAMING_NAMES[state.framing];
}

/** Publishes an event for each change of the serial settings while the feed is active. */
export function detectConfigChanges(
  { feed, publishChange }: DetectorContext,
  connection: MonitorServices['connection'],
): void {
  let previousText = '';

  function checkConfig(): void {
    const configText = describeConfig(connection.getState());
    if (feed.getActiveId() !== null && configText !== previousText) {
      previousText = configText;
      publishChange({ phase: 'instant', details: { kind: 'configChange', configText } });
    }
  }

  feed.on('start', () => (previousText = describeConfig(connection.getState())));
  // The user may have reconnected at other serial settings.
  feed.on('resume', checkConfig);
  connection.on('configChange', checkConfig);
}
