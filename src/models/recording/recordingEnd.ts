import type { StopReason } from '../monitor/feedState';

export type StorageFailure = 'createFailed' | 'writeFailed';
export type EndReason = StopReason | StorageFailure | 'profileEdited' | 'noRows';

export const END_REASON_TEXT: Record<EndReason, { title: string; message: string | null }> = {
  requested: { title: 'Recording saved', message: null },
  disconnected: { title: 'Recording saved', message: 'It ended when the connection closed.' },
  locked: {
    title: 'Recording saved',
    message: 'It ended when a scan, Listen or Act as device started.',
  },
  otherMaster: { title: 'Recording saved', message: 'It ended because of another master.' },
  profileEdited: {
    title: 'Recording saved',
    message: 'It ended when a recorded register was changed.',
  },
  noRows: { title: 'Nothing was recorded', message: 'It ended before its first row.' },
  createFailed: {
    title: 'Could not record',
    message: 'The phone’s storage is full or cannot be written. Free some space and try again.',
  },
  writeFailed: {
    title: 'Recording stopped',
    message:
      'The phone’s storage is full or cannot be written. The rows saved so far are in Recordings.',
  },
};

export function isStorageFailure(reason: EndReason | null): reason is StorageFailure {
  return reason === 'createFailed' || reason === 'writeFailed';
}
