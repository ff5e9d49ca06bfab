import { ADDRESS_COUNT } from '../../modbus/pdu/limits';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  getRegisterCount,
  isIntegerType,
  type DataType,
  type WordOrder,
} from '../../modbus/values/dataTypes';
import { createId } from '../schema/id';
import {
  createRegister,
  hasValidWriteFc,
  isNumericRegister,
  registerSchema,
  showsBitPattern,
  supportsBitField,
  supportsWriting,
  type RegisterDef,
} from '../schema/register';
import { ADDRESS_NOTATIONS } from '../schema/settings';
import { describeAddress } from '../text/address';
import { getLabelWithoutSlave, getRegisterName } from '../values/registerDisplay';
import { LABEL_FIELDS, parseRegisterLabels, type LabelField } from './registerLabels';
import { formatValueLabels } from './valueLabelText';

export type RegisterErrors = Partial<Record<keyof RegisterDef, string>>;

/** The label tables that the user has edited, as typed. */
export type LabelTexts = Partial<Record<LabelField, string>>;

const NON_NUMERIC_FIELDS = {
  scale: 1,
  scaleFactorAddress: null,
  offset: 0,
  unit: '',
  decimalCount: null,
  alarmLow: null,
  alarmHigh: null,
};

/** The fields that decide which other fields apply. */
const STRUCTURAL_FIELDS = [
  'fc',
  'dataType',
  'registerCount',
  'bitOffset',
  'displayFormat',
  'readMode',
  'isWritable',
] as const;
const TEXT_FIELDS = ['label', 'unit', 'group', 'description'] as const;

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
  const { fc, dataType, wordOrder, registerCount, slaveId, group } = previous;
  const length = getRegisterCount(previous);
  const address = Math.min(previous.address + length, ADDRESS_COUNT - length);
  return createRegister({ id, fc, address, dataType, wordOrder, registerCount, slaveId, group });
}

/** True if the label is empty, or only states the register's address. */
function hasAutomaticLabel(register: RegisterDef): boolean {
  return ADDRESS_NOTATIONS.some(
    (notation) => getRegisterName(register, notation) === describeAddress(register, notation),
  );
}

export function duplicateRegister(register: RegisterDef): RegisterDef {
  const label = hasAutomaticLabel(register) ? '' : `${register.label} (copy)`;
  return { ...register, id: createId(), label };
}

/**
 * Returns the word order of register after a change to dataType. deviceWordOrder is the default for
 * types of several registers, and AB_CD for the others. An order other than the default is kept.
 */
export function deriveWordOrder(
  register: RegisterDef,
  dataType = register.dataType,
  deviceWordOrder: WordOrder = 'AB_CD',
): WordOrder {
  const getDefaultOrder = (type: DataType): WordOrder =>
    getRegisterCount({ dataType: type }) > 1 ? deviceWordOrder : 'AB_CD';
  return register.wordOrder === getDefaultOrder(register.dataType)
    ? getDefaultOrder(dataType)
    : register.wordOrder;
}

/**
 * Returns draft with changes, and without a label, type or order that only its old slave, address,
 * table or type gave it. initialDraft is the register with which the editor opened.
 */
export function applyDraftChanges(
  draft: RegisterDef,
  changes: Partial<RegisterDef>,
  initialDraft = draft,
  deviceWordOrder?: WordOrder,
): RegisterDef {
  const wordOrder = deriveWordOrder(draft, changes.dataType, deviceWordOrder);
  const changedDraft = { ...draft, wordOrder, ...changes };
  if (!Object.is(changedDraft.slaveId, draft.slaveId)) {
    changedDraft.label = getLabelWithoutSlave(draft);
  }
  const hasMoved = changedDraft.fc !== draft.fc || !Object.is(changedDraft.address, draft.address);
  if (hasMoved && hasAutomaticLabel(draft)) {
    changedDraft.label = '';
  }
  if (
    draft.dataType === 'bool' &&
    isBitFunctionCode(draft.fc) &&
    !isBitFunctionCode(changedDraft.fc)
  ) {
    changedDraft.dataType = 'uint16';
  }
  if (changedDraft.dataType === 'bool' && draft.dataType !== 'bool') {
    changedDraft.wordOrder = 'AB_CD';
  }
  if (
    changedDraft.dataType !== 'bool' &&
    draft.dataType === 'bool' &&
    draft.wordOrder === 'AB_CD'
  ) {
    changedDraft.wordOrder = deriveWordOrder(initialDraft, changedDraft.dataType, deviceWordOrder);
  }
  return changedDraft;
}

export function usesLabels(register: RegisterDef, field: LabelField): boolean {
  return {
    valueLabels: register.dataType !== 'string',
    bitLabels: showsBitPattern(register),
    sentinelLabels: isNumericRegister(register),
  }[field];
}

/**
 * Resets the fields that the draft's table and type do not use. Those that only displayFormat or
 * isWritable hides have no effect, so they keep the values of original for when they apply again.
 */
function normalizeRegister(draft: RegisterDef, original: RegisterDef | null): RegisterDef {
  const register = { ...draft, dataType: isBitFunctionCode(draft.fc) ? 'bool' : draft.dataType };
  register.registerCount =
    register.dataType === 'string' ? (draft.registerCount ?? DEFAULT_TEXT_REGISTER_COUNT) : null;
  if (!isNumericRegister(register)) {
    Object.assign(register, NON_NUMERIC_FIELDS);
  }
  if (!isIntegerType(register.dataType)) {
    register.displayFormat = 'decimal';
    register.bitLabels = {};
  }
  if (showsBitPattern(register)) {
    register.decimalCount = original?.decimalCount ?? null;
  }
  for (const field of ['valueLabels', 'sentinelLabels'] as const) {
    register[field] = usesLabels(register, field) ? draft[field] : {};
  }

  register.bitOffset = supportsBitField(register) ? draft.bitOffset : null;
  register.bitCount = register.bitOffset === null ? null : (draft.bitCount ?? 1);

  register.isWritable &&= supportsWriting(register);
  if (!register.isWritable) {
    const { writeFc = null, minValue = null, maxValue = null } = original ?? {};
    Object.assign(register, { writeFc, minValue, maxValue });
  }
  if (!hasValidWriteFc(register)) {
    register.writeFc = null;
  }
  if (!isNumericRegister(register)) {
    Object.assign(register, { minValue: null, maxValue: null });
  }
  return register;
}

/** Undoes what the user entered in a field of draft before hiding that field again. */
function restoreHiddenFields(draft: RegisterDef, original: RegisterDef): RegisterDef {
  const normalizedDraft = normalizeRegister(draft, original);
  const hiddenFields = (Object.keys(draft) as (keyof RegisterDef)[]).filter(
    (field) => !Object.is(draft[field], normalizedDraft[field]),
  );
  return { ...draft, ...Object.fromEntries(hiddenFields.map((field) => [field, original[field]])) };
}

export function findRegisterErrors(register: RegisterDef): RegisterErrors {
  const issues = registerSchema.safeParse(register).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

/**
 * Returns the register that the editor's fields describe, and the error of each invalid field.
 * original is null for a new register. Its hidden fields stay until its structure changes.
 */
export function resolveDraft(
  draft: RegisterDef,
  labelTexts: LabelTexts = {},
  original: RegisterDef | null = null,
): { register: RegisterDef; errors: RegisterErrors } {
  const hasSameStructure = STRUCTURAL_FIELDS.every((field) => draft[field] === original?.[field]);
  const register =
    original && hasSameStructure
      ? restoreHiddenFields(draft, original)
      : normalizeRegister(draft, original);
  const errors = findRegisterErrors(register);
  // A stored key may not fit another type or bit count, so it is then checked as if it were typed.
  const hasSameRawRange =
    register.dataType === original?.dataType && register.bitCount === original.bitCount;
  for (const field of LABEL_FIELDS) {
    const text =
      labelTexts[field] ?? (hasSameRawRange ? undefined : formatValueLabels(register[field]));
    if (
      text !== undefined &&
      usesLabels(register, field) &&
      !errors.bitOffset &&
      !errors.bitCount
    ) {
      const labels = parseRegisterLabels(text, register, field);
      if (labels.error === undefined) {
        register[field] = labels.value;
      } else {
        errors[field] = labels.error;
      }
    }
  }
  return { register, errors };
}

/** Trims the texts that differ from those of original, and gives defaultLabel to a label that the user left empty. */
export function finishRegister(
  register: RegisterDef,
  original: RegisterDef | null,
  defaultLabel: string,
): RegisterDef {
  const finishedRegister = { ...register };
  for (const field of TEXT_FIELDS.filter((name) => register[name] !== original?.[name])) {
    finishedRegister[field] = register[field].trim() || (field === 'label' ? defaultLabel : '');
  }
  return finishedRegister;
}
