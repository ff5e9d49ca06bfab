import { useNavigation } from '@react-navigation/native';

import type { ImportedRow, SkippedRow } from '../import/importSource';
import { editRows, findChangedFields } from '../import/review';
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
 * Returns a function that opens the first of some rows in the register editor. The fields that come
 * back changed in editedRegister apply to all of them, except for the label and the address.
 */
export function useImportRowEditor(
  preview: ImportPreview,
  editedRegister: RegisterDef | undefined,
): (rows: ImportedRow[]) => void {
  const navigation = useNavigation();
  const [editedRows, setEditedRows] = useRetainedState<ImportedRow[]>('editedRows', []);

  useApplyParam('editedRegister', editedRegister, (register) => {
    const [firstRow, ...otherRows] = editedRows;
    const changes = findChangedFields(firstRow, register);
    const { label, address, ...sharedChanges } = changes;
    preview.updateReview((review) =>
      editRows(editRows(review, [firstRow], changes), otherRows, sharedChanges),
    );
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
