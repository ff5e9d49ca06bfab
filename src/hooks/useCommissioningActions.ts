import { useNavigation } from '@react-navigation/native';

import type { MenuAction } from '../components/common/ActionMenu';
import { isLinkRegister } from '../models/commissioning/linkValues';
import type { Profile } from '../models/schema/profile';
import { isReadableRegister } from '../models/schema/register';

/** Returns the menu entries of the commissioning tools that profile has the registers for. */
export function useCommissioningActions(profile: Profile | null): MenuAction[] {
  const navigation = useNavigation();
  const actions: MenuAction[] = [];
  if (profile?.registers.some((register) => register.isWritable && isReadableRegister(register))) {
    actions.push({
      label: 'Settings snapshots',
      icon: 'content-save-cog-outline',
      onPress: () => navigation.navigate('Snapshots', { profileId: profile.id }),
    });
  }
  if (profile?.registers.some(isLinkRegister)) {
    actions.push({
      label: 'Change ID or baud rate',
      icon: 'swap-horizontal',
      onPress: () => navigation.navigate('ChangeLink', { profileId: profile.id }),
    });
  }
  return actions;
}
