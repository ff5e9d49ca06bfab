import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { OverflowMenu, type MenuAction } from '../components/common/ActionMenu';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { MonitorView } from '../components/monitor/MonitorView';
import { useServices } from '../context/ServicesContext';
import { useCommissioningActions } from '../hooks/useCommissioningActions';
import { useIsListening } from '../hooks/useIsListening';
import { useRetainedState } from '../hooks/useRetainedState';
import { useSavedProfile } from '../hooks/useSavedProfile';
import { useSendDisabledReason } from '../hooks/useSendDisabledReason';
import { EMPTY_REGISTER_FILTER, type RegisterFilter } from '../models/monitor/registerSections';

type Props = StaticScreenProps<{ profileId: string }>;

function ProfileMonitor({ profileId }: { profileId: string }): ReactElement {
  const navigation = useNavigation();
  const { poller, profileListener, recordingGuard } = useServices();
  const isListening = useIsListening(profileId);
  const isBusUnavailable = useSendDisabledReason() !== null;
  const profile = useSavedProfile(profileId);
  const [filter, setFilter] = useRetainedState<RegisterFilter | null>(`filter:${profileId}`, null);
  if (filter?.subset === 'requested' && !isListening) {
    setFilter({ ...filter, subset: null });
  }
  const changeQuery = useCallback(
    (query: string | null) =>
      setFilter((previous) =>
        query === null ? null : { ...EMPTY_REGISTER_FILTER, ...previous, query },
      ),
    [setFilter],
  );
  const commissioningActions = useCommissioningActions(profile);
  const openEditor = (): void => navigation.navigate('ProfileEditor', { profileId });
  const listenAction: MenuAction = {
    label: 'Listen only',
    icon: 'ear-hearing',
    disabled: isBusUnavailable,
    onPress: () => recordingGuard.confirmEnd(() => void profileListener.start(profileId)),
  };
  const pollAction: MenuAction = {
    label: 'Poll instead',
    icon: 'sync',
    disabled: isBusUnavailable,
    onPress: () => poller.start(profileId),
  };
  const menuActions: MenuAction[] = [
    {
      label: 'Report',
      icon: 'file-pdf-box',
      onPress: () => navigation.navigate('Report', { profileId }),
    },
    {
      label: 'Recordings',
      icon: 'folder-outline',
      onPress: () => navigation.navigate('Recordings'),
    },
    ...(isListening ? [] : commissioningActions),
    { ...(isListening ? pollAction : listenAction), startsGroup: true },
    { label: 'Edit profile', icon: 'pencil-outline', onPress: openEditor },
  ];

  if (profile === null) {
    return (
      <Screen title="Monitor">
        <DeletedProfileState />
      </Screen>
    );
  }
  const hasRegisters = profile.registers.length > 0;
  const search = { label: 'Search registers', query: filter?.query ?? null, onChange: changeQuery };
  return (
    <Screen
      title="Monitor"
      search={hasRegisters ? search : undefined}
      headerAction={<OverflowMenu label="Monitor menu" actions={menuActions} />}
    >
      {hasRegisters ? (
        <MonitorView profile={profile} filter={filter} onFilterChange={setFilter} />
      ) : (
        <EmptyState
          icon="gauge-empty"
          title="Nothing to monitor yet"
          hint={`${profile.name} has no registers.`}
          action={{ label: 'Add registers', onPress: openEditor }}
        />
      )}
    </Screen>
  );
}

/** Opening another profile can reuse the route, so the key keeps one profile's search from the next. */
export function MonitorScreen({ route: { params } }: Props): ReactElement {
  return <ProfileMonitor key={params.profileId} profileId={params.profileId} />;
}
