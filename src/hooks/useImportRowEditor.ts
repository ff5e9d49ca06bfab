import { useNavigation } from '@react-navigation/native';

import type { ImportedRow } from '../import/importSource';
import {
  adaptWordOrder,
  addNumberFields,
  editRows,
  extendEdits,
  findChangedFields,
  leavesBitTable,
  type RowReview,
} from '../import/review';
import { isBitFunctionCode } from '../modbus/pdu/request';
import {
  applyChanges,
  findSharedChanges,
  type EditorInput,
} from '../models/profiles/sharedChanges';
import { createId } from '../models/schema/id';
import { createRegister, type RegisterDef } from '../models/schema/register';
import { useApplyParam } from './useApplyParam';
import type { ImportPreview } from './useImportPreview';
import { useRetainedState } from './useRetainedState';

/** The draft of a skipped row or a bit has the file's type and scale, which apply once it is a register. */
function createEditorInput({ converter, review }: ImportPreview, row: ImportedRow): EditorInput {
  const { readStatedRow } = converter;
  const { line, label, slaveId = null } = row;
  if (!('register' in row)) {
    // Unless the row states an address, it is NaN, so the editor asks for one.
    const register = { ...createRegister({ id: createId(), label }), address: NaN, slaveId };
    const edit = review.edits.get(line) ?? {};
    const statedRegister = { ...register, ...readStatedRow?.(line)?.fields };
    const initialDraft = { ...adaptWordOrder(statedRegister, edit, converter), ...edit };
    return { register, initialDraft };
  }
  const { register } = row;
  const initialDraft = isBitFunctionCode(register.fc)
    ? addNumberFields(register, readStatedRow?.(line)?.fields)
    : register;
  return { register, initialDraft };
}

/** Returns the input against which changes are compared, so that a word order derived from their dataType is no edit. */
function createBaseInput(
  preview: ImportPreview,
  row: ImportedRow,
  changes: Partial<RegisterDef>,
): EditorInput {
  const { register, initialDraft } = createEditorInput(preview, row);
  return {
    register: adaptWordOrder(register, changes, preview.converter),
    initialDraft: adaptWordOrder(initialDraft, changes, preview.converter),
  };
}

/** Makes the first of rows editedRegister, and applies the fields that the user changed to the others. */
function applyEditedRegister(
  review: RowReview,
  preview: ImportPreview,
  [firstRow, ...otherRows]: ImportedRow[],
  editedRegister: RegisterDef,
): RowReview {
  const input = createBaseInput(preview, firstRow, editedRegister);
  const isSkipped = !('register' in firstRow);
  const usesDraft = isSkipped || leavesBitTable(input.register, editedRegister);
  const changes = findChangedFields(
    usesDraft ? input.initialDraft : input.register,
    editedRegister,
  );
  const sharedChanges = findSharedChanges(input, changes);
  const editedReview = editRows(editRows(review, [firstRow], changes), otherRows, sharedChanges);
  const completedRegisters = isSkipped
    ? new Map(review.completedRegisters).set(firstRow.line, editedRegister)
    : review.completedRegisters;
  const registersByLine = new Map(
    otherRows.map((row) => [
      row.line,
      applyChanges(createBaseInput(preview, row, sharedChanges), sharedChanges),
    ]),
  ).set(firstRow.line, editedRegister);
  return extendEdits(
    { ...editedReview, completedRegisters },
    preview.convertedRows,
    preview.converter,
    registersByLine,
  );
}

/** Returns a function that opens the first of some rows in the register editor, to edit all of them. */
export function useImportRowEditor(
  preview: ImportPreview,
  editedRegister: RegisterDef | undefined,
): (rows: ImportedRow[]) => void {
  const navigation = useNavigation();
  const [editedRows, setEditedRows] = useRetainedState<ImportedRow[]>('editedRows', []);

  useApplyParam('editedRegister', editedRegister, (register) => {
    preview.updateReview((review) => applyEditedRegister(review, preview, editedRows, register));
    preview.selectRows(editedRows, true);
  });

  return (rows) => {
    setEditedRows(rows);
    navigation.navigate('RegisterEditor', {
      ...createEditorInput(preview, rows[0]),
      isNew: false,
      profileSlaveId: preview.profile.slaveId,
      deviceWordOrder: preview.converter.choices.wordOrder,
      returnScreen: 'Import',
    });
  };
}
