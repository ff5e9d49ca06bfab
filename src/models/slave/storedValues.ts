import { getRegisterCount } from '../../modbus/values/dataTypes';
import { createBitMask } from '../../modbus/values/integerEncodings';
import { getFormatKey } from '../commissioning/snapshotValues';
import type { RegisterDef } from '../schema/register';
import type { StoredValue } from '../schema/slaveValues';
import { replaceBits } from '../values/bitField';
import { decodeSample, formatExactValue } from '../values/registerSample';
import type { SlaveMemory } from './SlaveMemory';
import { setValueTexts } from './valueChange';

const storedValuesByMemory = new WeakMap<SlaveMemory, Map<string, StoredValue>>();

function getValuesById(memory: SlaveMemory): Map<string, StoredValue> {
  const valuesById = storedValuesByMemory.get(memory) ?? new Map<string, StoredValue>();
  storedValuesByMemory.set(memory, valuesById);
  return valuesById;
}

function getStoredFormatKey(register: RegisterDef): string {
  return `${getFormatKey(register)}:${getRegisterCount(register)}`;
}

function storeValue(memory: SlaveMemory, register: RegisterDef, isEntered: boolean): void {
  const { id, slaveId, fc, address, scaleFactorAddress, unit, scale, offset, bitCount } = register;
  const sample = memory.getSample(register);
  const hasText = isEntered && decodeSample(register, sample).status === 'ok';
  getValuesById(memory).set(id, {
    registerId: id,
    formatKey: getStoredFormatKey(register),
    ...sample,
    raw: memory.hasValue(register) ? sample.raw : [],
    text: hasText ? formatExactValue(register, sample) : null,
    scaling: hasText ? { unit, scale, offset } : undefined,
    fieldMask: hasText && bitCount ? replaceBits(register, [], createBitMask(bitCount)) : undefined,
    location: { slaveId, fc, address, scaleFactorAddress },
  });
}

/** Records that the user entered the current value of register. That holds until the value changes. */
export function markValueEntered(memory: SlaveMemory, register: RegisterDef): void {
  storeValue(memory, register, true);
}

/** Updates only the registers that changed since the previous call, because a save delays a response. */
export function collectStoredValues(memory: SlaveMemory): StoredValue[] {
  const valuesById = getValuesById(memory);
  for (const register of memory.takeChangedRegisters()) {
    const previous = valuesById.get(register.id);
    const isEntered =
      previous !== undefined &&
      previous.text !== null &&
      decodeSample(register, previous).value ===
        decodeSample(register, memory.getSample(register)).value;
    storeValue(memory, register, isEntered);
  }
  return [...valuesById.values()];
}

/** True if register has another unit and another scale or offset than value, such as kW for W. */
function hasConvertedUnit(register: RegisterDef, { scaling }: StoredValue): boolean {
  return (
    scaling !== undefined &&
    scaling.unit !== register.unit &&
    (scaling.scale !== register.scale || scaling.offset !== register.offset)
  );
}

/** Clears the bits that held value, if it is a bit field. The other bits of its words stay. */
function clearBitField(memory: SlaveMemory, { location, fieldMask }: StoredValue): void {
  if (location && fieldMask) {
    const start = { ...location, slaveId: location.slaveId ?? memory.profile.slaveId };
    const words = memory.readWords({ ...start, quantity: fieldMask.length });
    memory.writeWords(
      start,
      words.map((word, index) => word & ~fieldMask[index]),
    );
  }
}

/**
 * After an edit of a register's type, order or scale, a value that the user entered stays the same in
 * engineering units. If it no longer fits, or the edit converts its unit, its words stay at their
 * addresses. So do words from a master or a device, since the edit only corrects how they are decoded.
 */
export function loadStoredValues(memory: SlaveMemory, values: StoredValue[]): void {
  const valuesById = new Map(
    values.filter(({ raw }) => raw.length > 0).map((value) => [value.registerId, value]),
  );
  const texts = new Map<RegisterDef, string>();
  const enteredRegisters: RegisterDef[] = [];
  const restoreWords = (value: StoredValue | undefined): void =>
    value?.location && memory.setSample(value.location, value);
  // A master may read an exponent only once, so a text is encoded at its stored exponent if it fits.
  values.forEach((value) =>
    restoreWords(value.text === null || value.fieldMask ? value : { ...value, raw: [] }),
  );
  for (const register of memory.profile.registers) {
    const value = valuesById.get(register.id);
    if (value?.formatKey === getStoredFormatKey(register)) {
      memory.setSample(register, value);
      if (value.text) {
        enteredRegisters.push(register);
      }
    } else if (value && hasConvertedUnit(register, value)) {
      restoreWords(value);
    } else if (value?.text) {
      texts.set(register, value.text);
    }
  }
  [...texts.keys()]
    .flatMap(({ id }) => valuesById.get(id) ?? [])
    .forEach((value) => clearBitField(memory, value));
  const errors = setValueTexts(memory, texts);
  errors.forEach((_, { id }) => restoreWords(valuesById.get(id)));
  [...enteredRegisters, ...texts.keys()]
    .filter((register) => !errors.has(register))
    .forEach((register) => markValueEntered(memory, register));
}
