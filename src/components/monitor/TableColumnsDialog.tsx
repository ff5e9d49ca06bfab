import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { isStarredColumn, type SlaveTable } from '../../models/monitor/slaveTables';
import { updateRegisters } from '../../models/profiles/updateRegisters';
import type { Profile } from '../../models/schema/profile';
import { getRegisterName } from '../../models/values/registerDisplay';
import { RegisterChoiceDialog } from './RegisterChoiceDialog';

interface Props {
  profile: Profile;
  table: SlaveTable;
  onDismiss: () => void;
}

export function TableColumnsDialog({ profile, table, onDismiss }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const saveProfile = useSaveProfile();
  return (
    <RegisterChoiceDialog
      title="Columns"
      hint="Each starred value is a column. A switch here stars it on every slave of the table."
      choices={table.columns.map((column) => ({
        id: column[0].id,
        name: getRegisterName(column[0], addressNotation),
        isSelected: isStarredColumn(column),
        onChange: (isStarred) => saveProfile(updateRegisters(profile, column, { isStarred })),
      }))}
      onDismiss={onDismiss}
    />
  );
}
