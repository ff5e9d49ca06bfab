import type { ReactElement } from 'react';

import { useProfiles } from '../../context/ProfilesContext';
import { shortenText } from '../../models/text/shortenText';
import { SelectRow } from '../form/Select';

/** A menu item has one line, which holds about this many characters. */
const MAX_NAME_LENGTH = 24;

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
  const savedOptions = useProfiles().map(({ id, name }) => ({
    value: id,
    label: shortenText(name, MAX_NAME_LENGTH),
  }));
  return (
    <SelectRow
      {...rowProps}
      value={profileId}
      options={[{ value: null, label: newProfileLabel }, ...savedOptions]}
    />
  );
}
