import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { SlaveMenu } from '../components/slave/SlaveMenu';
import { SlaveView } from '../components/slave/SlaveView';
import { useRetainedState } from '../hooks/useRetainedState';
import { useSavedProfile } from '../hooks/useSavedProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function SlaveScreen({ route: { params } }: Props): ReactElement {
  const profile = useSavedProfile(params.profileId);
  const [query, setQuery] = useRetainedState<string | null>('query', null);
  if (profile === null) {
    return (
      <Screen title="Act as device">
        <DeletedProfileState />
      </Screen>
    );
  }
  return (
    <Screen
      // The notification can change profileId, which must close the previous profile's dialogs.
      key={profile.id}
      title="Act as device"
      hasSettingsButton={false}
      search={{ label: 'Search registers', query, onChange: setQuery }}
      headerAction={<SlaveMenu profile={profile} />}
    >
      <SlaveView profile={profile} query={query} />
    </Screen>
  );
}
