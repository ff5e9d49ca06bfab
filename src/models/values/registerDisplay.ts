import { CODECS } from '../../modbus/values/codecs';
import { getSlaveId, type Profile } from '../schema/profile';
import { isNumericRegister, showsBitPattern, type RegisterDef } from '../schema/register';
import { describeAddress, TABLE_NAMES, type AddressNotation } from '../text/address';
import { formatFixed, formatFloat } from '../text/decimalText';
import { formatHexNumber } from '../text/hex';
import { extractBits, getBitCount } from './bitField';
import {
  decodeSample,
  findSentinelLabel,
  formatExactValue,
  type RegisterSample,
  type UnavailableCause,
} from './registerSample';
import { findValueLabel } from './registerValue';

/** rounded follows the register's decimalCount. exact keeps every digit, as a write or an export needs. */
export type Precision = 'rounded' | 'exact';

const UNAVAILABLE_NAMES: Record<UnavailableCause, string> = {
  sentinel: 'Not available',
  notANumber: 'Not a number',
  infinity: 'Infinite',
  invalidPattern: 'Invalid digits',
  missingExponent: 'Scale not read',
  invalidExponent: 'No valid scale',
};

/** Format 1 generated "Slave 1 holding register 5", also for a register whose slaveId is null. */
const SLAVE_PREFIX_PATTERN = new RegExp(
  `^Slave \\d+ (?=(?:${Object.values(TABLE_NAMES).join('|')}) \\d\\w*$)(.)`,
);

/** A generated label of format 1 can start or end with the slave ID. The screens add it where needed. */
export function getLabelWithoutSlave({ label, slaveId }: RegisterDef): string {
  return label
    .replace(` (slave ${slaveId})`, '')
    .replace(SLAVE_PREFIX_PATTERN, (_, letter: string) => letter.toUpperCase());
}

/** Returns the label, or the address of a register that has none. */
export function getRegisterName(register: RegisterDef, notation: AddressNotation): string {
  return getLabelWithoutSlave(register) || describeAddress(register, notation);
}

/** Returns the register's name with its own slave ID, if any, as two slaves can use one label. */
export function getQualifiedName(register: RegisterDef, notation: AddressNotation): string {
  const name = getRegisterName(register, notation);
  const { slaveId } = register;
  const needsPrefix = slaveId !== null && !new RegExp(`\\bslave ${slaveId}\\b`, 'i').test(name);
  return needsPrefix ? `Slave ${slaveId}: ${name}` : name;
}

/** Unlike getQualifiedName, it also names the slave of a register that uses the profile's slave ID. */
export function getNameWithSlave(
  profile: Profile,
  register: RegisterDef,
  notation: AddressNotation,
): string {
  return getQualifiedName({ ...register, slaveId: getSlaveId(profile, register) }, notation);
}

/** Returns text such as "0x6681". */
export function formatHexValue(register: RegisterDef, words: readonly number[]): string {
  return `0x${formatHexNumber(extractBits(register, words), Math.ceil(getBitCount(register) / 4))}`;
}

/** Returns text such as "Ready, Running, Bit 9", from the lowest bit. */
function formatSetBits(register: RegisterDef, words: readonly number[]): string {
  const digits = [...extractBits(register, words).toString(2)].reverse();
  const names = digits.flatMap((digit, index) =>
    digit === '1' ? (register.bitLabels[index] ?? `Bit ${index}`) : [],
  );
  return names.join(', ') || 'None';
}

function roundValueText({ dataType, decimalCount }: RegisterDef, exactText: string): string {
  if (decimalCount !== null) {
    return formatFixed(exactText, decimalCount);
  }
  return CODECS[dataType].kind === 'float' ? formatFloat(exactText) : exactText;
}

/** Returns what the user reads for a sample. Only a decimal number has a unit. */
export function getValueDisplay(
  register: RegisterDef,
  sample: RegisterSample,
  precision: Precision = 'rounded',
): { text: string; unit: string } {
  const { raw } = sample;
  const decoded = decodeSample(register, sample);
  const label =
    decoded.status === 'unavailable'
      ? findSentinelLabel(register, raw) || UNAVAILABLE_NAMES[decoded.unavailableCause]
      : findValueLabel(register, raw);
  if (label !== undefined) {
    return { text: label, unit: '' };
  }
  if (showsBitPattern(register)) {
    const formatBits = register.displayFormat === 'hex' ? formatHexValue : formatSetBits;
    return { text: formatBits(register, raw), unit: '' };
  }
  const exactText = formatExactValue(register, sample);
  const isRounded = precision === 'rounded' && isNumericRegister(register);
  return { text: isRounded ? roundValueText(register, exactText) : exactText, unit: register.unit };
}

/** Returns text such as "42.5 Hz", "Running" or "No sensor". */
export function formatValueWithUnit(
  register: RegisterDef,
  sample: RegisterSample,
  precision: Precision = 'rounded',
): string {
  const { text, unit } = getValueDisplay(register, sample, precision);
  return unit ? `${text} ${unit}` : text;
}
