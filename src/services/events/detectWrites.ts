import { getSlaveRangeKey } from '../../modbus/pdu/addressRange';
import type { ModbusRequest } from '../../modbus/pdu/request';
import { describeMasterWrite } from '../../models/listen/observedValues';
import { describeRequest } from '../../models/text/describeRequest';
import { describeOutcome } from '../../models/text/describeResult';
import { getBlockRange, getWrittenBlock } from '../../models/values/valueBlock';
import type { RequestQueue } from '../bus/RequestQueue';
import { trackWriteTimes } from '../bus/trackWriteTimes';
import type { DetectorContext } from './DetectorContext';

/** Publishes an event for each write of the app, or of the master that it listens to. */
export function detectWrites(
  { feed, readEpochMs, getNotation, publishChange }: DetectorContext,
  requestQueue: Pick<RequestQueue, 'on'>,
): void {
  const getWriteTimeMs = trackWriteTimes(requestQueue, readEpochMs);
  /** By range key, the values of another master's latest write. */
  const writtenValues = new Map<string, number[]>();

  function describeWrite(request: ModbusRequest): string {
    const profile = feed.getProfile();
    const block = getWrittenBlock(request);
    if (feed.getState().source === 'poller' || profile === null || block === null) {
      return describeRequest(request, getNotation());
    }
    const key = getSlaveRangeKey(getBlockRange(block));
    const previousValues = writtenValues.get(key) ?? [];
    writtenValues.set(key, block.values);
    return describeMasterWrite(profile, block, previousValues, getNotation());
  }

  feed.on('start', () => writtenValues.clear());
  feed.on('write', (request, result) =>
    publishChange({
      phase: 'instant',
      ageMs: readEpochMs() - getWriteTimeMs(request),
      details: {
        kind: 'write',
        slaveId: request.slaveId,
        requestText: describeWrite(request),
        outcomeText: describeOutcome(result).title,
      },
    }),
  );
}
