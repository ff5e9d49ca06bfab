import { useNavigation } from '@react-navigation/native';

import type { ImportedRow, SkippedRow } from '../import/importSource';
import { editRows, findChangedFields, type RowReview } from '../import/review';
import { findDerivedChanges, findSharedChanges } from '../models/profiles/sharedChanges';
import { createId } from '../models/schema/id';
import { createRegister, type RegisterDef } from '../models/schema/register';
import { useApplyParam } from './useApplyParam';
import type { ImportPreview } from './useImportPreview';
import { useRetainedState } from './useRetainedState';

/** The address is NaN, so the editor asks for one. */
function createDraftRegister({ label, slaveId }: SkippedRow): RegisterDef {
  return { ...createRegister({ id: createId(), label }), address: NaN, slaveId: slaveId ?? null };
}

/** Makes the first of rows editedRegister, and applies the fields that the user changed to the others. */
function applyEditedRegister(
  review: RowReview,
  [firstRow, ...otherRows]: ImportedRow[],
  editedRegister: RegisterDef,
): RowReview {
  const changes = findChangedFields(firstRow, editedRegister);
  const sharedChanges = 'register' in firstRow ? findSharedChanges(firstRow.register, changes) : {};
  const editedReview = editRows(editRows(review, [firstRow], changes), otherRows, sharedChanges);
  const edits = new Map(editedReview.edits);
  for (const { line, register } of otherRows.filter((row) => 'register' in row)) {
    edits.set(line, { ...edits.get(line), ...findDerivedChanges(register, sharedChanges) });
  }
  return { ...editedReview, edits };
}

/** Returns a function that opens the first of some rows in the register editor, to edit all of them. */
export function useImportRowEditor(
  preview: ImportPreview,
  editedRegister: RegisterDef | undefined,
): (rows: ImportedRow[]) => void {
  const navigation = useNavigation();
  const [editedRows, setEditedRows] = useRetainedState<ImportedRow[]>('editedRows', []);

  useApplyParam('editedRegister', editedRegister, (register) => {
    preview.updateReview((review) => applyEditedRegister(review, editedRows, register));
    preview.selectRows(editedRows, true);
  });

  return (rows) => {
    setEditedRows(rows);
    const [row] = rows;
    navigation.navigate('RegisterEditor', {
      register: 'register' in row ? row.register : createDraftRegister(row),
      isNew: false,
      profileSlaveId: preview.profile.slaveId,
      returnScreen: 'Import',
    });
  };
}
