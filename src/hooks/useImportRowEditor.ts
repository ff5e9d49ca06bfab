import { useNavigation } from '@react-navigation/native';

import { getRowId, type ImportedRow } from '../import/importSource';
import { editRows, findChangedFields } from '../import/review';
import { createRegister, type RegisterDef } from '../models/schema/register';
import { useApplyParam } from './useApplyParam';
import type { ImportPreview } from './useImportPreview';
import { useRetainedState } from './useRetainedState';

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
    // A skipped row has no address yet, so the editor asks for one.
    const register =
      'register' in row
        ? row.register
        : { ...createRegister({ id: getRowId(row.line), label: row.label }), address: NaN };
    navigation.navigate('RegisterEditor', {
      register,
      isNew: false,
      profileSlaveId: preview.profile.slaveId,
      returnScreen: 'Import',
    });
  };
}
