import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAddProfile } from '../../hooks/useAddProfile';
import { useConfirmSave } from '../../hooks/useConfirmSave';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePolledProfileId } from '../../hooks/usePolledProfileId';
import type { Profile } from '../../models/schema/profile';
import { AppIconButton } from '../common/AppIconButton';
import { ListCard } from '../common/ListCard';
import type { StatusLabelProps } from '../common/StatusLabel';
import { getRegisterCountLabel, getSerialConfigLabel, getSlaveLabel } from './profileMetadata';

const POLLING_LABEL: StatusLabelProps = { icon: 'play-circle', text: 'Polling', color: 'success' };

interface Props {
  profile: Profile;
  onShare: () => void;
  onDelete: () => void;
}

export function ProfileCard({ profile, onShare, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const { openMonitor } = useOpenTab();
  const addProfile = useAddProfile();
  const confirmSave = useConfirmSave('profiles');
  const isPolled = usePolledProfileId() === profile.id;
  return (
    <ListCard
      icon="gauge"
      title={profile.name}
      metadata={[
        isPolled && POLLING_LABEL,
        getRegisterCountLabel(profile.registers.length),
        getSlaveLabel(profile),
        getSerialConfigLabel(profile),
      ]}
      trailing={
        <AppIconButton icon="share-variant" label={`Share ${profile.name}`} onPress={onShare} />
      }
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
        { label: 'Delete', icon: 'trash-can-outline', color: 'error', onPress: onDelete },
      ]}
    />
  );
}
