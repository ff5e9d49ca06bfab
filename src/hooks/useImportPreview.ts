import { useMemo } from 'react';

import { REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import { useProfiles } from '../context/ProfilesContext';
import type { ImportChoices } from '../import/choices';
import {
  countRegisters,
  type ImportedRow,
  type ImportSource,
  type RegisterRow,
  type RowConverter,
} from '../import/importSource';
import type { Question } from '../import/questions/question';
import {
  createRowQuestion,
  listChoiceUsages,
  type ChoiceUsage,
} from '../import/questions/rowQuestions';
import { classifyRows, EMPTY_REVIEW, type ClassifiedRows, type RowReview } from '../import/review';
import { applyLocation, type BusLocation } from '../models/profiles/busLocation';
import { MAX_PROFILE_REGISTER_COUNT, type Profile } from '../models/schema/profile';
import { useConnection } from './useConnection';
import { useConvertedRows } from './useConvertedRows';
import { useRetainedState } from './useRetainedState';

interface ImportProfileFields {
  name: string;
  /** Empty while the field is invalid. */
  slaveIds: number[];
  /** null for a new profile. */
  targetId: string | null;
}

/** Edits and ticks are keyed by line, so they apply to one sheet only. */
interface SheetDraft {
  choices: ImportChoices;
  review: RowReview;
  /** By line. selectRows stores every row, so that a change of exceedsRegisterLimit alters none. */
  selection: ReadonlyMap<number, boolean>;
}

/** Everything that the user has entered in the preview. */
interface ImportDraft extends SheetDraft {
  fields: Partial<ImportProfileFields>;
  /** By sheet name, as they were when the user chose another sheet. */
  sheetDrafts: ReadonlyMap<string | undefined, SheetDraft>;
}

const EMPTY_DRAFT: ImportDraft = {
  choices: {},
  fields: {},
  review: EMPTY_REVIEW,
  selection: new Map(),
  sheetDrafts: new Map(),
};

/** Stores the draft of currentSheet, and restores that of newChoices.sheet if there is one. */
function switchSheet(
  { fields, sheetDrafts, ...sheetDraft }: ImportDraft,
  currentSheet: string | undefined,
  newChoices: ImportChoices,
): ImportDraft {
  return {
    ...EMPTY_DRAFT,
    choices: newChoices,
    ...sheetDrafts.get(newChoices.sheet),
    fields,
    sheetDrafts: new Map(sheetDrafts).set(currentSheet, sheetDraft),
  };
}

/** Each further slave gets a copy of the rows without a slave ID of their own. */
function countSavedRegisters(rows: RegisterRow[], copyCount: number): number {
  const copiedRows = rows.filter(({ register }) => register.slaveId === null);
  return countRegisters(rows) + countRegisters(copiedRows) * copyCount;
}

export interface ImportPreview extends ClassifiedRows {
  converter: RowConverter;
  /** Without the user's edits. */
  convertedRows: ImportedRow[];
  convertedCount: number;
  userChoices: ImportChoices;
  review: RowReview;
  questions: Question[];
  /** The first one without an answer. */
  openQuestion: Question | undefined;
  /** The type names that need a definition, the most frequent first. */
  typeUsages: ChoiceUsage[];
  /** If there are more registers than a profile holds, none is selected at first. */
  exceedsRegisterLimit: boolean;
  selectedRows: RegisterRow[];
  /** Both count the registers of selectedRows for all of slaveIds. */
  registerCount: number;
  writableCount: number;
  /** With the user's name and the first of slaveIds, or NaN, and without registers. */
  profile: Profile;
  slaveIds: number[];
  /** True if rows have a slave ID of their own, to which slaveIds does not apply. */
  hasRowSlaveIds: boolean;
  /** The saved profile that gets the registers, if the user has chosen one. */
  target: Profile | undefined;
  hasChanges: boolean;
  /** Why the profile cannot be saved yet, in the user's words. */
  saveDisabledReason: string | null;
  isRowSelected: (row: RegisterRow) => boolean;
  updateChoices: (update: (choices: ImportChoices) => ImportChoices) => void;
  updateReview: (update: (review: RowReview) => RowReview) => void;
  changeFields: (changes: Partial<ImportProfileFields>) => void;
  selectRows: (rows: Pick<RegisterRow, 'line'>[], isSelected: boolean) => void;
}

export function useImportPreview(source: ImportSource, location?: BusLocation): ImportPreview {
  const [draft, setDraft] = useRetainedState('draft', EMPTY_DRAFT);
  const { choices, fields, review, selection } = draft;

  const converter = useMemo(() => source.createConverter(choices), [source, choices]);
  const { rows, finishedRows, convertedCount } = useConvertedRows(converter);
  const classifiedRows = useMemo(
    () => classifyRows(rows, review, converter),
    [rows, review, converter],
  );
  const usages = useMemo(() => listChoiceUsages(rows), [rows]);
  const questions = useMemo(() => {
    const questionUsages = usages.filter(({ name }) => name !== 'typeDefinitions');
    return [...converter.fileQuestions, ...questionUsages.map(createRowQuestion)];
  }, [usages, converter]);
  // Each keystroke in a type's scale restarts the conversion, which must not unmount that field.
  const typeUsages = useMemo(
    () =>
      (finishedRows === rows ? usages : listChoiceUsages(finishedRows))
        .filter(({ name }) => name === 'typeDefinitions')
        .sort((first, second) => second.rowCount - first.rowCount),
    [finishedRows, rows, usages],
  );
  const openQuestion = questions.find(({ currentAnswer }) => !currentAnswer);

  const { registerRows, warningRows } = classifiedRows;
  const exceedsRegisterLimit = registerRows.length > MAX_PROFILE_REGISTER_COUNT;
  const isRowSelected = ({ line }: RegisterRow): boolean =>
    selection.get(line) ?? !exceedsRegisterLimit;
  const selectedRows = registerRows.filter(isRowSelected);

  const target = useProfiles().find(({ id }) => id === fields.targetId);
  // A table that is added to a profile is usually another sheet for its device.
  const tableSlaveId = converter.commonSlaveId ?? (converter.table ? target?.slaveId : undefined);
  const { name = source.profile.name } = fields;
  const slaveIds = fields.slaveIds ??
    location?.slaveIds ?? [tableSlaveId ?? source.profile.slaveId];
  const [firstSlaveId = NaN] = slaveIds;
  // Rows that wait for an answer have no register yet, so the column counts too.
  const hasRowSlaveIds =
    (typeof converter.choices.columns?.slaveId === 'number' &&
      converter.commonSlaveId === undefined) ||
    registerRows.some(({ register }) => register.slaveId !== null);
  const config = location?.config ?? null;
  const connection = useConnection();
  const usesConnectionFraming =
    location !== undefined || (connection.state === 'connected' && !source.statesFraming);
  const { framing } = usesConnectionFraming ? connection : source.profile;
  const profile = useMemo(
    () => applyLocation({ ...source.profile, name, framing }, { slaveIds: [firstSlaveId], config }),
    [source, name, framing, firstSlaveId, config],
  );
  const copyCount = Math.max(0, slaveIds.length - 1);
  const registerCount = countSavedRegisters(selectedRows, copyCount);
  const writableRows = selectedRows.filter(({ register }) => register.isWritable);

  function findSaveDisabledReason(): string | null {
    if (openQuestion) {
      return 'Answer the question in Setup';
    }
    if (converter.table && typeof converter.choices.columns?.address !== 'number') {
      return 'Choose the address column in Setup';
    }
    if (registerRows.length === 0 && warningRows.length > 0) {
      return 'Accept or edit the rows under To check';
    }
    if (registerRows.length === 0 && converter.rowCount + questions.length > 0) {
      return 'No row can be imported yet; Skipped says why';
    }
    if (selectedRows.length === 0 && registerRows.length > 0) {
      return 'Tick the registers that you need under Rows';
    }
    if ((target?.registers.length ?? 0) + registerCount > MAX_PROFILE_REGISTER_COUNT) {
      return `${REGISTER_LIMIT_MESSAGE}; select fewer${slaveIds.length > 1 ? ' rows or slaves' : ''}`;
    }
    return (target ?? profile).name.trim() === '' || Number.isNaN(profile.slaveId)
      ? 'Enter a name and a slave ID in Setup'
      : null;
  }

  function updateDraft(getChanges: (current: ImportDraft) => Partial<ImportDraft>): void {
    setDraft((current) => ({ ...current, ...getChanges(current) }));
  }

  return {
    ...classifiedRows,
    converter,
    convertedRows: rows,
    convertedCount,
    userChoices: choices,
    review,
    questions,
    openQuestion,
    typeUsages,
    exceedsRegisterLimit,
    selectedRows,
    registerCount,
    writableCount: countSavedRegisters(writableRows, copyCount),
    profile,
    slaveIds,
    hasRowSlaveIds,
    target,
    hasChanges: draft !== EMPTY_DRAFT,
    saveDisabledReason: findSaveDisabledReason(),
    isRowSelected,
    updateChoices: (update) =>
      updateDraft((current) => {
        const newChoices = update(current.choices);
        return newChoices.sheet === current.choices.sheet
          ? { choices: newChoices }
          : switchSheet(current, converter.table?.sheetName, newChoices);
      }),
    updateReview: (update) => updateDraft((current) => ({ review: update(current.review) })),
    changeFields: (changes) =>
      updateDraft((current) => ({ fields: { ...current.fields, ...changes } })),
    selectRows: (changedRows, isSelected) =>
      updateDraft((current) => ({
        selection: new Map([
          ...registerRows.map((row) => [row.line, isRowSelected(row)] as const),
          ...current.selection,
          ...changedRows.map(({ line }) => [line, isSelected] as const),
        ]),
      })),
  };
}
