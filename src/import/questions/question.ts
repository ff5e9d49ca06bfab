import type { RegisterDef } from '../../models/schema/register';
import type { AddressNotation } from '../../models/text/address';
import type { ChoiceName, ImportChoices } from '../choices';

export interface Answer {
  label: string;
  hint?: string;
  /** Returns choices with this answer given. */
  applyTo: (choices: ImportChoices) => ImportChoices;
}

/** One choice as the preview shows it, whether it is open, inferred or answered. */
export interface Question {
  /** Unique among the questions of a file. */
  id: string;
  name: ChoiceName;
  title: string;
  prompt: string;
  /** Says where in the file the question arises. */
  detail: string;
  answers: Answer[];
  /** undefined while the question is open. */
  currentAnswer?: Answer;
  /** The indices of the first rows that depend on the answer. */
  rowIndices: number[];
  /** Describes a row's register under the choices that include one answer. */
  describeEffect?: (
    register: RegisterDef,
    notation: AddressNotation,
    choices: ImportChoices,
  ) => string;
}
