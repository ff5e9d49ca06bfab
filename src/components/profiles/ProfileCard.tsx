import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useProfilesDispatch } from '../../context/ProfilesContext';
import { useServices } from '../../context/ServicesContext';
import { useAddProfile } from '../../hooks/useAddProfile';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useIsListening } from '../../hooks/useIsListening';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStore } from '../../hooks/useStore';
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
const PAUSED_LABEL: StatusLabelProps = { icon: 'pause', text: 'Paused', color: 'warning' };

interface Props {
  profile: Profile;
  index: number;
  profileCount: number;
  onShare: () => void;
  onDelete: () => void;
}

function useActivityLabel(profileId: string): StatusLabelProps | null {
  const feedState = useStore(useServices().readingFeed);
  const runningLabel = useIsListening(profileId) ? LISTENING_LABEL : POLLING_LABEL;
  const labelsByStatus = { running: runningLabel, paused: PAUSED_LABEL, stopped: null };
  return feedState.profileId === profileId ? labelsByStatus[feedState.status] : null;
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
  const activityLabel = useActivityLabel(profile.id);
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
        activityLabel,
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
