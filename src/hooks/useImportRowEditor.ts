import { useNavigation } from '@react-navigation/native';

import type { ImportedRow, RowConverter } from '../import/importSource';
import { editRows, findChangedFields, type RowReview } from '../import/review';
import { isBitFunctionCode } from '../modbus/pdu/request';
import {
  findDerivedChanges,
  findSharedChanges,
  type EditorInput,
} from '../models/profiles/sharedChanges';
import { createId } from '../models/schema/id';
import { createRegister, type RegisterDef } from '../models/schema/register';
import { useApplyParam } from './useApplyParam';
import type { ImportPreview } from './useImportPreview';
import { useRetainedState } from './useRetainedState';

/** The draft of a skipped row or a bit has the file's type and scale, which apply once it is a register. */
function createEditorInput({ readStatedFields }: RowConverter, row: ImportedRow): EditorInput {
  const { line, label, slaveId = null } = row;
  if (!('register' in row)) {
    // The address is NaN, so the editor asks for one.
    const register = { ...createRegister({ id: createId(), label }), address: NaN, slaveId };
    return { register, initialDraft: { ...register, ...readStatedFields?.(line) } };
  }
  const { register } = row;
  if (!isBitFunctionCode(register.fc)) {
    return { register, initialDraft: register };
  }
  const draft = { ...register, ...readStatedFields?.(line), fc: register.fc };
  const dataType = draft.dataType === 'bool' ? 'uint16' : draft.dataType;
  return { register, initialDraft: { ...draft, dataType } };
}

/** Makes the first of rows editedRegister, and applies the fields that the user changed to the others. */
function applyEditedRegister(
  review: RowReview,
  converter: RowConverter,
  [firstRow, ...otherRows]: ImportedRow[],
  editedRegister: RegisterDef,
): RowReview {
  const changes = findChangedFields(firstRow, editedRegister);
  const sharedChanges = findSharedChanges(createEditorInput(converter, firstRow), changes);
  const editedReview = editRows(editRows(review, [firstRow], changes), otherRows, sharedChanges);
  const edits = new Map(editedReview.edits);
  for (const row of otherRows) {
    const derivedChanges = findDerivedChanges(createEditorInput(converter, row), sharedChanges);
    edits.set(row.line, { ...edits.get(row.line), ...derivedChanges });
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
    preview.updateReview((review) =>
      applyEditedRegister(review, preview.converter, editedRows, register),
    );
    preview.selectRows(editedRows, true);
  });

  return (rows) => {
    setEditedRows(rows);
    navigation.navigate('RegisterEditor', {
      ...createEditorInput(preview.converter, rows[0]),
      isNew: false,
      profileSlaveId: preview.profile.slaveId,
      returnScreen: 'Import',
    });
  };
}
