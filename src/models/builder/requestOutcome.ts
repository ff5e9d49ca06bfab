import type { DeviceIdObject } from '../../modbus/pdu/deviceIdentification';
import type { ModbusRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';
import type { Profile } from '../schema/profile';
import type { RepeatCounts } from './repeatCounts';
import type { WriteFormat } from './writeValues';

/** A result with the request that produced it. */
export interface RequestOutcome {
  /** For a device identification, the last request of its continuation. */
  request: ModbusRequest;
  result: ModbusResult;
  /** The objects of a device identification, incomplete unless result is ok. Empty for other requests. */
  objects: DeviceIdObject[];
}

/** An outcome with all that describes it, so that no later edit or setting can change its meaning. */
export interface RecordedOutcome extends RequestOutcome {
  /** The format in which the written values were typed. */
  writeFormat?: WriteFormat;
  /** The adapter and its settings, such as "CH340 at 9600 8N1". */
  linkText: string;
  /** The same settings, for a new profile that is made from the response. */
  profileSettings: Pick<Profile, 'serialConfig' | 'framing'>;
  epochMs: number;
  /** Only the latest outcome of a repeat has it. */
  repeatCounts?: RepeatCounts;
}
