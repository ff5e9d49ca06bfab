import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { createId } from '../schema/id';
import {
  createRegister,
  isNumericRegister,
  registerSchema,
  supportsBitField,
  supportsWriting,
  type RegisterDef,
} from '../schema/register';

export type RegisterErrors = Partial<Record<keyof RegisterDef, string>>;

const DEFAULT_TEXT_REGISTER_COUNT = 8;

/** Returns the function code that writes several values of the register's table. */
export function getMultipleWriteFc({ fc }: Pick<RegisterDef, 'fc'>): 15 | 16 {
  return isBitFunctionCode(fc) ? 15 : 16;
}

/** Returns a register that continues after previous, as the rows of a manual do. */
export function createNextRegister(previous: RegisterDef | undefined): RegisterDef {
  const id = createId();
  if (previous === undefined) {
    return createRegister({ id });
  }
  const { fc, dataType, wordOrder, registerCount, slaveId } = previous;
  const length = getRegisterCount(previous);
  const address = Math.min(previous.address + length, ADDRESS_COUNT - length);
  return createRegister({ id, fc, address, dataType, wordOrder, registerCount, slaveId });
}

/** Resets the fields that the draft's table and type do not use, so that a hidden field has no effect. */
export function normalizeRegister(draft: RegisterDef): RegisterDef {
  const register = { ...draft, dataType: isBitFunctionCode(draft.fc) ? 'bool' : draft.dataType };
  register.registerCount =
    register.dataType === 'string' ? (draft.registerCount ?? DEFAULT_TEXT_REGISTER_COUNT) : null;
  if (!isNumericRegister(register)) {
    Object.assign(register, { scale: 1, offset: 0, unit: '', alarmLow: null, alarmHigh: null });
  }
  register.bitOffset = supportsBitField(register) ? draft.bitOffset : null;
  register.bitCount = register.bitOffset === null ? null : (draft.bitCount ?? 1);
  register.isWritable &&= supportsWriting(register);
  register.writeFc =
    register.isWritable && draft.writeFc === getMultipleWriteFc(draft) ? draft.writeFc : null;
  if (!register.isWritable || !isNumericRegister(register)) {
    Object.assign(register, { minValue: null, maxValue: null });
  }
  return register;
}

export function findRegisterErrors(register: RegisterDef): RegisterErrors {
  const issues = registerSchema.safeParse(register).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}
