import { LINK_ROLES, type DeviceLink, type LinkRole } from '../schema/linkChange';
import type { Profile } from '../schema/profile';
import type { RegisterDef } from '../schema/register';
import { serialConfigSchema, STANDARD_BAUD_RATES } from '../schema/serialConfig';
import { decodeSample, formatExactValue, type RegisterSample } from '../values/registerSample';
import { findValueLabel } from '../values/registerValue';
import {
  acceptsOnlyLabels,
  getValueChoices,
  hasLinkRole,
  parseWriteInput,
} from '../values/writeInput';

/** Matches "9600", "19,200 bps" and "115.2k". */
const BAUD_RATE_PATTERN = /^(\d[\d ,.]*)(k?)\s*(?:bps|baud|bd|bits?\/s)?$/;
const CHARACTER_FORMAT_PATTERN = /\b([78])\W*([neo])\W*([12])\b/;
const PARITIES_BY_INITIAL: Record<string, DeviceLink['parity']> = {
  n: 'none',
  e: 'even',
  o: 'odd',
};

/** A value of a register that holds the slave ID or a serial setting. */
export interface LinkValue {
  register: RegisterDef;
  role: LinkRole;
  /** The value in the form that parseWriteInput accepts. */
  valueText: string;
  label: string;
  /** The part of the device's link that this value sets. */
  setting: Partial<DeviceLink>;
}

export function isLinkRegister(register: RegisterDef): boolean {
  return register.isWritable && hasLinkRole(register);
}

export function findLinkRegister(device: Profile, role: LinkRole): RegisterDef | undefined {
  return device.registers.find((register) => register.isWritable && register.role === role);
}

function parseBaudRate(text: string): Partial<DeviceLink> | null {
  const [, digits = '', kiloPrefix] = BAUD_RATE_PATTERN.exec(text) ?? [];
  const baudRate = kiloPrefix
    ? Math.round(1000 * Number(digits.replace(',', '.')))
    : Number(digits.replace(/[ ,.](?=\d{3})/g, ''));
  return serialConfigSchema.shape.baudRate.safeParse(baudRate).success ? { baudRate } : null;
}

/** Takes "8e1", "7,n,2 ascii" and "no parity, 2 stop bits". What text does not name stays as it is. */
function parseCharacterFormat(text: string): Partial<DeviceLink> | null {
  const [, dataBits, initial, stopBits] = CHARACTER_FORMAT_PATTERN.exec(text) ?? [];
  const parityInitial = initial ?? /\b(none|no parity|even|odd)\b/.exec(text)?.[1][0];
  const stopBitsText = stopBits ?? /\b([12]|one|two) stop/.exec(text)?.[1];
  if (parityInitial === undefined) {
    return null;
  }
  return {
    parity: PARITIES_BY_INITIAL[parityInitial],
    ...(dataBits && { dataBits: dataBits === '7' ? 7 : 8 }),
    ...(stopBitsText && { stopBits: ['2', 'two'].includes(stopBitsText) ? 2 : 1 }),
    ...(text.includes('ascii') && { framing: 'ascii' }),
    ...(text.includes('rtu') && { framing: 'rtu' }),
  };
}

/** Returns null if register has no link role, or if its profile does not say what sample means. */
export function decodeLinkValue(register: RegisterDef, sample: RegisterSample): LinkValue | null {
  const role = LINK_ROLES.find((item) => item === register.role);
  if (role === undefined || decodeSample(register, sample).status !== 'ok') {
    return null;
  }
  const valueText = formatExactValue(register, sample);
  const label = findValueLabel(register, sample.raw) ?? valueText;
  const parseLabel = role === 'baudRate' ? parseBaudRate : parseCharacterFormat;
  const setting =
    role === 'slaveId' ? { slaveId: Number(valueText) } : parseLabel(label.trim().toLowerCase());
  return setting && { register, role, valueText, label, setting };
}

/** Returns the baud rates or parities that register takes and whose meaning is known. */
export function listLinkValues(register: RegisterDef): LinkValue[] {
  const valueTexts = acceptsOnlyLabels(register)
    ? getValueChoices(register).map(({ value }) => value)
    : STANDARD_BAUD_RATES.map(String);
  return valueTexts.flatMap((text) => {
    const raw = parseWriteInput(text, register).value;
    return (raw && decodeLinkValue(register, { raw })) ?? [];
  });
}
