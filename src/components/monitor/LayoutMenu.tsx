import type { ReactElement } from 'react';

import { useSaveProfile } from '../../hooks/useSaveProfile';
import { MONITOR_LAYOUTS, type MonitorLayout, type Profile } from '../../models/schema/profile';
import { ActionMenu } from '../common/ActionMenu';
import type { IconName } from '../common/AppIcon';
import { AppIconButton } from '../common/AppIconButton';

const APPEARANCES: Record<MonitorLayout, { label: string; icon: IconName }> = {
  cards: { label: 'Cards', icon: 'view-grid-outline' },
  list: { label: 'List', icon: 'format-list-bulleted' },
  table: { label: 'Table', icon: 'table' },
};

interface Props {
  profile: Profile;
  value: MonitorLayout;
  hasTables: boolean;
}

/** Saves the choice in profile. */
export function LayoutMenu({ profile, value, hasTables }: Props): ReactElement {
  const saveProfile = useSaveProfile();
  const layouts = MONITOR_LAYOUTS.filter((layout) => hasTables || layout !== 'table');
  return (
    <ActionMenu
      actions={layouts.map((monitorLayout) => ({
        ...APPEARANCES[monitorLayout],
        isChecked: monitorLayout === value,
        onPress: () => saveProfile({ ...profile, monitorLayout }),
      }))}
      renderAnchor={(openMenu) => (
        <AppIconButton isRound icon={APPEARANCES[value].icon} label="Layout" onPress={openMenu} />
      )}
    />
  );
}
