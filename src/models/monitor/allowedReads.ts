import { listAddresses, type TableRange } from '../../modbus/pdu/addressRange';
import { isBitFunctionCode, type ReadFunctionCode } from '../../modbus/pdu/request';
import { getSlaveId, type Profile } from '../schema/profile';
import { isReadableRegister } from '../schema/register';
import { getPolledValues, type PolledValue } from './pollPlan';

/** The shortest reads of one slave's registers that a profile allows, the most suitable for a check first. */
export interface AllowedReads {
  singles: TableRange[];
  /** Two adjacent registers each. */
  pairs: TableRange[];
}

/**
 * The lowest rank is that of a cyclic value, which is read often anyway; a whole one, which the slave
 * does not reject; and a writable one, which a read does not clear.
 */
function getRank({ register, quantity }: PolledValue): number {
  const { readMode, isWritable } = register;
  return (readMode === 'cycle' ? 0 : 4) + (quantity === 1 ? 0 : 2) + (isWritable ? 0 : 1);
}

/** Returns the first addresses of the pairs in one table. With readAcrossGaps, one half may be in a gap. */
function listPairAddresses(addresses: number[], readAcrossGaps: boolean): number[] {
  const listedAddresses = new Set(addresses);
  const sortedAddresses = [...addresses].sort((first, second) => first - second);
  const isAllowed = (address: number): boolean =>
    readAcrossGaps
      ? address >= sortedAddresses[0] && address <= sortedAddresses[addresses.length - 1]
      : listedAddresses.has(address);
  const evenAddresses = addresses.map((address) => address - (address % 2));
  return [...new Set([...evenAddresses, ...addresses])].filter(
    (address) => isAllowed(address) && isAllowed(address + 1),
  );
}

export function getAllowedReads(profile: Profile, slaveId: number): AllowedReads {
  const addressesByFc = new Map<ReadFunctionCode, Set<number>>();
  const singles: TableRange[] = [];
  const values = profile.registers
    .filter((register) => getSlaveId(profile, register) === slaveId)
    .filter((register) => isReadableRegister(register) && !isBitFunctionCode(register.fc))
    .flatMap(getPolledValues)
    .sort((first, second) => getRank(first) - getRank(second));
  for (const value of values) {
    const { fc } = value.register;
    const addresses = addressesByFc.get(fc) ?? new Set();
    addressesByFc.set(fc, addresses);
    for (const address of listAddresses(value).filter((item) => !addresses.has(item))) {
      addresses.add(address);
      singles.push({ fc, address, quantity: 1 });
    }
  }
  const pairs = [...addressesByFc].flatMap(([fc, addresses]) =>
    listPairAddresses([...addresses], profile.readAcrossGaps).map((address) => ({
      fc,
      address,
      quantity: 2,
    })),
  );
  return { singles, pairs: profile.maxReadCount > 1 ? pairs : [] };
}
