import isEqual from 'fast-deep-equal';

import type { RegisterDef } from '../schema/register';
import { resolveDraft } from './registerDraft';

type Changes = Partial<RegisterDef>;

function filterFields(fields: Changes, isIncluded: (field: keyof RegisterDef) => boolean): Changes {
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => isIncluded(field as keyof RegisterDef)),
  );
}

function applyChanges(register: RegisterDef, changes: Changes): RegisterDef {
  return resolveDraft({ ...register, ...changes }, {}, register).register;
}

/**
 * Returns the changes to register that also apply to other registers: not its label or address, nor
 * one that the editor derives from the others, such as the removal of a bool's unit.
 */
export function findSharedChanges(register: RegisterDef, changes: Changes): Changes {
  const { label, address, ...candidateChanges } = changes;
  return filterFields(candidateChanges, (field) => {
    const derivedRegister = applyChanges(register, { ...changes, [field]: register[field] });
    return !isEqual(derivedRegister[field], changes[field]);
  });
}

/** Returns what the editor derives from changes to register: a label for 65535 is for -1 in an int16. */
export function findDerivedChanges(register: RegisterDef, changes: Changes): Changes {
  const draft = { ...register, ...changes };
  const resolvedRegister = applyChanges(register, changes);
  return filterFields(resolvedRegister, (field) => !isEqual(resolvedRegister[field], draft[field]));
}
