import type { ReactElement } from 'react';

import type { Profile } from '../../models/schema/profile';
import { AppDialog } from '../common/AppDialog';
import { LinkRow } from '../form/LinkRow';
import { RowGroup } from '../form/RowGroup';

interface Props {
  profiles: Profile[];
  /** profile is undefined if the device has none of profiles. */
  onSelect: (profile?: Profile) => void;
  onDismiss: () => void;
}

/** Recognition finds the model, not the unit, and a report must list no other unit's writes or notes. */
export function UnitProfileDialog({ profiles, onSelect, onDismiss }: Props): ReactElement {
  function selectProfile(profile?: Profile): void {
    onDismiss();
    onSelect(profile);
  }

  return (
    <AppDialog title="Which device is this?" onDismiss={onDismiss}>
      <RowGroup>
        <LinkRow
          icon="plus"
          title="A new device"
          details={['It gets its own profile']}
          onPress={() => selectProfile()}
        />
        {profiles.map((profile) => (
          <LinkRow
            key={profile.id}
            icon="gauge"
            title={profile.name}
            details={['Continue with this profile']}
            onPress={() => selectProfile(profile)}
          />
        ))}
      </RowGroup>
    </AppDialog>
  );
}
