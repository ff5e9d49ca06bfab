import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAddProfile } from '../../hooks/useAddProfile';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useShowNotice } from '../../context/NoticeContext';
import type { Profile } from '../../models/profile';
import { ListCard } from '../common/ListCard';
import { getProfileMetadata } from './profileMetadata';

interface Props {
  profile: Profile;
  onDelete: () => void;
}

export function ProfileCard({ profile, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const { openMonitor } = useOpenTab();
  const addProfile = useAddProfile();
  const showNotice = useShowNotice();
  return (
    <ListCard
      icon="gauge"
      title={profile.name}
      metadata={getProfileMetadata(profile)}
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
          onPress: () => showNotice(`Added ${addProfile(profile).name}.`),
        },
        { label: 'Delete', icon: 'trash-can-outline', color: 'error', onPress: onDelete },
      ]}
    />
  );
}
