import { haveSameValue, isSentWrite, type WriteResult } from '../monitor/registerWrite';
import type { WriteStatus } from '../schema/linkChange';

export const WRITE_STATUS_NAMES: Record<WriteStatus, string> = {
  written: 'Written',
  unconfirmed: 'Not confirmed',
  notWritten: 'Not written',
};

/**
 * A write whose acknowledgement was lost counts as written if the read-back shows its value,
 * unless the register held that value before.
 */
export function getWriteStatus(write: WriteResult): WriteStatus {
  if (!isSentWrite(write) || write.outcome === 'rejected') {
    return 'notWritten';
  }
  const { outcome, register, oldSample, newSample, readBack } = write;
  if (outcome === 'unconfirmed' && oldSample && haveSameValue(register, oldSample, newSample)) {
    return 'unconfirmed';
  }
  const isReadBack =
    readBack?.status === 'ok' && haveSameValue(register, newSample, readBack.sample);
  return isReadBack || outcome === 'accepted' ? 'written' : 'unconfirmed';
}
