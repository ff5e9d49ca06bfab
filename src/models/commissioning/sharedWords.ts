import { listAddresses } from '../../modbus/pdu/addressRange';
import { isCompleteReading, type RegisterReading } from '../monitor/reading';
import type { Profile } from '../schema/profile';
import { getRegisterRange, type RegisterDef } from '../schema/register';
import { extractBits } from '../values/bitField';
import { hasLinkRole } from '../values/writeInput';
import { indexWritableRegisters } from './snapshotValues';

export function listAddressKeys(register: RegisterDef): string[] {
  return listAddresses(getRegisterRange(register)).map((address) => `${register.fc}:${address}`);
}

export function getExponentKey({ fc, scaleFactorAddress }: RegisterDef): string {
  return `${fc}:${scaleFactorAddress}`;
}

/** True if reading has the same value at any exponent, as zero words and a sentinel have. */
export function isExponentIndependent(reading: RegisterReading | undefined): boolean {
  return (
    reading !== undefined &&
    isCompleteReading(reading) &&
    (reading.unavailableCause === 'sentinel' || reading.raw.every((word) => word === 0))
  );
}

/** Returns the other writable registers of device whose exponent is one of writtenRegisters. */
export function listRescaledRegisters(
  device: Profile,
  writtenRegisters: RegisterDef[],
): RegisterDef[] {
  const writtenKeys = new Set(writtenRegisters.flatMap(listAddressKeys));
  return [...indexWritableRegisters(device.registers).values()].filter(
    (register) => writtenKeys.has(getExponentKey(register)) && !writtenRegisters.includes(register),
  );
}

/** True if newWords, in place of the oldWords of register, change a bit of the slave ID or a serial setting. */
export function changesLinkBits(
  device: Profile,
  register: RegisterDef,
  oldWords: number[],
  newWords: number[],
): boolean {
  const changedBitsByKey = new Map(
    listAddressKeys(register).map((key, index) => [key, oldWords[index] ^ newWords[index]]),
  );
  return device.registers.filter(hasLinkRole).some((linkRegister) => {
    const changedBits = listAddressKeys(linkRegister).map((key) => changedBitsByKey.get(key) ?? 0);
    return extractBits(linkRegister, changedBits) !== 0n;
  });
}
