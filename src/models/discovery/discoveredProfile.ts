import { listAddresses } from '../../modbus/pdu/addressRange';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { createId } from '../schema/id';
import { createProfile, type Profile } from '../schema/profile';
import { createRegister } from '../schema/register';
import { describeAddress, type AddressNotation, type TableAddress } from '../text/address';
import { isAnsweredRange, type ObservedRange } from './busTraffic';
import type { MatchFormat } from './valueSearch';

export interface DiscoveredRegister extends TableAddress, Partial<MatchFormat> {
  slaveId: number;
}

/** What a scan or Listen has learned about a bus. */
export interface Discovery
  extends Pick<Profile, 'slaveId' | 'serialConfig'>, Partial<Pick<Profile, 'framing' | 'note'>> {
  registers: DiscoveredRegister[];
}

/** Returns an unsaved profile whose registers are labelled by their addresses. */
export function createDiscoveredProfile(
  discovery: Discovery,
  notation: AddressNotation,
  epochMs: number,
): Profile {
  const hasSeveralSlaves = discovery.registers.some(({ slaveId }) => slaveId !== discovery.slaveId);
  const registers = discovery.registers.map((register) =>
    createRegister({
      ...register,
      id: createId(),
      label: describeAddress(register, notation),
      slaveId: hasSeveralSlaves ? register.slaveId : null,
      dataType: isBitFunctionCode(register.fc) ? 'bool' : (register.dataType ?? 'uint16'),
    }),
  );
  const name = hasSeveralSlaves ? 'Bus' : `Slave ${discovery.slaveId}`;
  return createProfile({ ...discovery, id: createId(), createdAt: epochMs, name, registers });
}

/** Returns each address of the answered ranges once. */
export function listObservedRegisters(ranges: ObservedRange[]): DiscoveredRegister[] {
  const registers = new Map<string, DiscoveredRegister>();
  for (const range of ranges.filter(isAnsweredRange)) {
    const { slaveId, fc } = range;
    for (const address of listAddresses(range)) {
      registers.set(`${slaveId}:${fc}:${address}`, { slaveId, fc, address });
    }
  }
  return [...registers.values()];
}
