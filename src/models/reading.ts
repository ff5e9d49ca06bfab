import type { RegisterValue } from '../modbus/dataTypes';
import type { Diagnosis } from '../modbus/result';

export type ReadingStatus = 'ok' | 'timeout' | 'exception' | 'crc' | 'mismatch';

/** The outcome of the latest attempt to read one register. */
export interface RegisterReading {
  registerId: string;
  /** Empty unless status is ok. */
  raw: number[];
  /** Scaled; null unless status is ok. */
  value: RegisterValue | null;
  status: ReadingStatus;
  /** Epoch time of the attempt, in ms. */
  ts: number;
  exceptionCode?: number;
  diagnosis?: Diagnosis;
  /** On a failed reading, the most recent reading whose status was ok. */
  lastGoodReading?: RegisterReading;
}
