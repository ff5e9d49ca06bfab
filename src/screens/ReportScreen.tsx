import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { ReportView } from '../components/report/ReportView';
import { useSavedProfile } from '../hooks/useSavedProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function ReportScreen({ route }: Props): ReactElement {
  const profile = useSavedProfile(route.params.profileId);
  return (
    <Screen title="Report">
      {profile === null ? <DeletedProfileState /> : <ReportView profile={profile} />}
    </Screen>
  );
}
