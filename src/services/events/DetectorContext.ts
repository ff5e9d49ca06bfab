import type { EventChange } from '../../models/events/EventList';
import type { AddressNotation } from '../../models/text/address';
import type { ReadingFeed } from '../readings/ReadingFeed';

/** What EventLog gives to the detectors of alarms, writes and changes of the serial settings. */
export interface DetectorContext {
  feed: ReadingFeed;
  /** Reads the clock of the current event list. */
  readEpochMs: () => number;
  getNotation: () => AddressNotation;
  publishChange: (change: EventChange) => void;
}
