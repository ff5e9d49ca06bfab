import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { DeletedProfileState } from '../components/monitor/DeletedProfileState';
import { ReportFields } from '../components/report/ReportFields';
import { ReportSummary } from '../components/report/ReportSummary';
import { ShareReportAction } from '../components/report/ShareReportAction';
import { useMonitoredProfile } from '../hooks/useMonitoredProfile';

type Props = StaticScreenProps<{ profileId: string }>;

export function ReportScreen({ route }: Props): ReactElement {
  const profile = useMonitoredProfile(route.params.profileId);
  return (
    <Screen title="Report">
      {profile === null ? (
        <DeletedProfileState />
      ) : (
        <>
          <ScrollContent>
            <ReportSummary profile={profile} />
            <ReportFields />
          </ScrollContent>
          <ShareReportAction profile={profile} />
        </>
      )}
    </Screen>
  );
}
