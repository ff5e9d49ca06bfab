import type { ReactElement } from 'react';

import { useProfiles } from '../../context/ProfilesContext';
import { SelectRow } from '../form/Select';

interface Props {
  label: string;
  newProfileLabel: string;
  /** null selects the option for a new profile. */
  profileId: string | null;
  error: string | null;
  onChange: (profileId: string | null) => void;
}

/** A choice between a new profile and each saved one. */
export function ProfileSelectRow({ newProfileLabel, profileId, ...rowProps }: Props): ReactElement {
  const savedOptions = useProfiles().map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectRow
      {...rowProps}
      value={profileId}
      options={[{ value: null, label: newProfileLabel }, ...savedOptions]}
    />
  );
}
