import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkChangesMenu } from '../components/commissioning/LinkChangesMenu';
import { LinkChangeView } from '../components/commissioning/LinkChangeView';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { useSavedProfile } from '../hooks/useSavedProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function ChangeLinkScreen({ route }: Props): ReactElement {
  const profile = useSavedProfile(route.params.profileId);
  return (
    <Screen title="ID and baud rate" headerAction={<LinkChangesMenu />}>
      {profile ? <LinkChangeView profile={profile} /> : <DeletedProfileState />}
    </Screen>
  );
}
