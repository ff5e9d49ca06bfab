import { useMemo, useState } from 'react';

import { REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import type { ImportChoices } from '../import/choices';
import type { ImportSource, RegisterRow, RowConverter, SkippedRow } from '../import/importSource';
import {
  findCommonSlaveId,
  listQuestions,
  listUnknownTypes,
  type AskedQuestion,
  type UnknownType,
} from '../import/preview';
import { MAX_PROFILE_REGISTER_COUNT, type Profile } from '../models/schema/profile';
import { useConvertedRows } from './useConvertedRows';

type ProfileFields = Pick<Profile, 'name' | 'slaveId'>;

export interface ImportPreview {
  converter: RowConverter;
  questions: AskedQuestion[];
  /** The first one without an answer. */
  openQuestion: AskedQuestion | undefined;
  unknownTypes: UnknownType[];
  registerRows: RegisterRow[];
  skippedRows: SkippedRow[];
  deselectedLines: ReadonlySet<number>;
  selectedCount: number;
  fields: ProfileFields;
  hasChanges: boolean;
  /** Why the profile cannot be saved yet, in the user's words. */
  saveDisabledReason: string | null;
  changeChoices: (changes: ImportChoices) => void;
  changeFields: (changes: Partial<ProfileFields>) => void;
  selectRows: (rows: RegisterRow[], isSelected: boolean) => void;
  buildProfile: () => Profile;
}

export function useImportPreview(source: ImportSource): ImportPreview {
  const [userChoices, setUserChoices] = useState<ImportChoices>({});
  const [editedFields, setEditedFields] = useState<Partial<ProfileFields>>({});
  const [deselectedLines, setDeselectedLines] = useState<ReadonlySet<number>>(new Set());

  const converter = useMemo(() => source.createConverter(userChoices), [source, userChoices]);
  const { rows, convertedCount } = useConvertedRows(converter, source.rowCount);
  const summary = useMemo(
    () => ({
      questions: listQuestions(rows, converter.choices),
      unknownTypes: listUnknownTypes(rows),
      registerRows: rows.filter((row) => 'register' in row),
      skippedRows: rows.filter((row) => 'reason' in row),
    }),
    [rows, converter],
  );
  const registers = useMemo(
    () =>
      summary.registerRows
        .filter(({ line }) => !deselectedLines.has(line))
        .map(({ register }) => register),
    [summary, deselectedLines],
  );

  // A slave ID that a table repeats in every row becomes the profile's, where one field changes it.
  const commonSlaveId = source.table && findCommonSlaveId(registers);
  const { name, slaveId } = source.profile;
  const fields = { name, slaveId: commonSlaveId ?? slaveId, ...editedFields };

  const openQuestion = summary.questions.find(({ currentAnswer }) => !currentAnswer);

  function findSaveDisabledReason(): string | null {
    if (source.table && typeof converter.choices.columns?.address !== 'number') {
      return 'Choose the address column in Setup';
    }
    if (openQuestion) {
      return `Answer “${openQuestion.question.title}” in Setup`;
    }
    if (convertedCount < source.rowCount) {
      return `Reading row ${convertedCount} of ${source.rowCount}…`;
    }
    if (registers.length === 0 && source.rowCount > 0) {
      return summary.registerRows.length > 0
        ? 'Select at least one register'
        : 'No row can be imported yet; Skipped says why';
    }
    if (registers.length > MAX_PROFILE_REGISTER_COUNT) {
      return `${REGISTER_LIMIT_MESSAGE}; select fewer`;
    }
    return fields.name.trim() === '' || Number.isNaN(fields.slaveId)
      ? 'Enter a name and a slave ID in Setup'
      : null;
  }

  return {
    ...summary,
    openQuestion,
    converter,
    deselectedLines,
    selectedCount: registers.length,
    fields,
    hasChanges:
      Object.keys({ ...userChoices, ...editedFields }).length > 0 || deselectedLines.size > 0,
    saveDisabledReason: findSaveDisabledReason(),
    changeChoices: (changes) => setUserChoices({ ...userChoices, ...changes }),
    changeFields: (changes) => setEditedFields({ ...editedFields, ...changes }),
    selectRows: (changedRows, isSelected) => {
      const lines = new Set(deselectedLines);
      changedRows.forEach(({ line }) => (isSelected ? lines.delete(line) : lines.add(line)));
      setDeselectedLines(lines);
    },
    buildProfile: () => ({
      ...source.profile,
      name: fields.name.trim(),
      slaveId: fields.slaveId,
      registers: commonSlaveId
        ? registers.map((register) => ({ ...register, slaveId: null }))
        : registers,
    }),
  };
}
