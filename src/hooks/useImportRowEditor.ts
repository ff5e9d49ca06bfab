import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';

import type { ImportedRow, SkippedRow } from '../import/importSource';
import { editRows, findChangedFields, type RowReview } from '../import/review';
import { convertValueLabels } from '../models/profiles/registerDraft';
import { createId } from '../models/schema/id';
import { createRegister, type RegisterDef } from '../models/schema/register';
import { useApplyParam } from './useApplyParam';
import type { ImportPreview } from './useImportPreview';
import { useRetainedState } from './useRetainedState';

/** The address is NaN, so the editor asks for one. */
function createDraftRegister({ label, slaveId }: SkippedRow): RegisterDef {
  return { ...createRegister({ id: createId(), label }), address: NaN, slaveId: slaveId ?? null };
}

/**
 * Applies the fields in which editedRegister differs from the first of rows to all of them, except
 * for the label and the address. Each row keeps its own value labels, unless the user typed some.
 */
function applyEditedRegister(
  review: RowReview,
  [firstRow, ...otherRows]: ImportedRow[],
  editedRegister: RegisterDef,
): RowReview {
  const changes = findChangedFields(firstRow, editedRegister);
  const { label, address, ...sharedChanges } = changes;
  if (
    'register' in firstRow &&
    isEqual(editedRegister.valueLabels, convertValueLabels(firstRow.register, changes))
  ) {
    delete sharedChanges.valueLabels;
  }
  let editedReview = editRows(review, [firstRow], changes);
  for (const row of otherRows.filter((otherRow) => 'register' in otherRow)) {
    const valueLabels = convertValueLabels(row.register, sharedChanges);
    if (!isEqual(valueLabels, row.register.valueLabels)) {
      editedReview = editRows(editedReview, [row], { valueLabels });
    }
  }
  return editRows(editedReview, otherRows, sharedChanges);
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
