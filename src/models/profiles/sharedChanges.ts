import isEqual from 'fast-deep-equal';

import type { RegisterDef } from '../schema/register';
import { resolveDraft } from './registerDraft';

type Changes = Partial<RegisterDef>;

/** initialDraft can hold values for the fields that register's table or type hides. */
export interface EditorInput {
  register: RegisterDef;
  initialDraft: RegisterDef;
}

function filterFields(fields: Changes, isIncluded: (field: keyof RegisterDef) => boolean): Changes {
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) => isIncluded(field as keyof RegisterDef)),
  );
}

/** Returns what the editor makes of changes to input: a label for 65535 is for -1 in an int16. */
export function applyChanges(
  { register, initialDraft }: EditorInput,
  changes: Changes,
): RegisterDef {
  return resolveDraft({ ...initialDraft, ...changes }, {}, register).register;
}

/**
 * Returns the changes to input that also apply to other registers: not its label or address, nor
 * one that the editor derives from the others, such as the removal of a bool's unit.
 */
export function findSharedChanges(input: EditorInput, changes: Changes): Changes {
  const { label, address, ...candidateChanges } = changes;
  return filterFields(candidateChanges, (field) => {
    const derivedRegister = applyChanges(input, { ...changes, [field]: input.initialDraft[field] });
    return !isEqual(derivedRegister[field], changes[field]);
  });
}
