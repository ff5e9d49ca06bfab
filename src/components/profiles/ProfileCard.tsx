import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfilesDispatch } from '../../context/ProfilesContext';
import { useAddProfile } from '../../hooks/useAddProfile';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useIsListening } from '../../hooks/useIsListening';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import type { Profile } from '../../models/schema/profile';
import { OverflowMenu, type MenuAction } from '../common/ActionMenu';
import { ListCard } from '../common/ListCard';
import { createMoveActions } from '../common/moveActions';
import type { StatusLabelProps } from '../common/StatusLabel';
import { getRegisterCountLabel, getSerialConfigLabel, getSlaveLabel } from './profileMetadata';

const LISTENING_LABEL: StatusLabelProps = {
  icon: 'ear-hearing',
  text: 'Listening',
  color: 'success',
};
const POLLING_LABEL: StatusLabelProps = { icon: 'play-circle', text: 'Polling', color: 'success' };

interface Props {
  profile: Profile;
  index: number;
  profileCount: number;
  onShare: () => void;
  onDelete: () => void;
}

export function ProfileCard({
  profile,
  index,
  profileCount,
  onShare,
  onDelete,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { openMonitor } = useOpenTab();
  const addProfile = useAddProfile();
  const confirmSave = useConfirmSave('profiles');
  const activityLabel = useIsListening(profile.id) ? LISTENING_LABEL : POLLING_LABEL;
  const isPolled = usePolledProfileId() === profile.id;
  const dispatch = useProfilesDispatch();
  const moveProfile = (offset: number): void => dispatch({ type: 'move', index, offset });
  const moveActions: MenuAction[] = [
    {
      label: 'Move to the top',
      icon: 'arrow-collapse-up',
      startsGroup: true,
      disabled: index === 0,
      onPress: () => moveProfile(-index),
    },
    ...createMoveActions(index, profileCount, moveProfile),
  ];
  const menuActions: MenuAction[] = [
    { label: 'Share', icon: 'share-variant', onPress: onShare },
    {
      label: 'Act as this device',
      icon: 'reply',
      onPress: () => navigation.navigate('Slave', { profileId: profile.id }),
    },
    ...(profileCount > 1 ? moveActions : []),
  ];
  return (
    <ListCard
      icon="gauge"
      title={profile.name}
      metadata={[
        isPolled && activityLabel,
        getRegisterCountLabel(profile.registers.length),
        getSlaveLabel(profile),
        getSerialConfigLabel(profile),
      ]}
      trailing={<OverflowMenu label={`More for ${profile.name}`} actions={menuActions} />}
      accessibilityLabel={`Monitor ${profile.name}`}
      onPress={() => openMonitor(profile.id)}
      actions={[
        {
          label: 'Edit',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
        },
        {
          label: 'Duplicate',
          icon: 'content-copy',
          onPress: () => confirmSave(`Added ${addProfile(profile).name}.`),
        },
        { label: 'Delete', icon: 'delete-outline', color: 'error', onPress: onDelete },
      ]}
    />
  );
}
