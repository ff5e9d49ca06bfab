import { useMemo, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useReport } from '../../hooks/useReport';
import { useRetainedState } from '../../hooks/useRetainedState';
import { FULL_SCOPE } from '../../models/report/reportScope';
import type { Profile } from '../../models/schema/profile';
import { CardList } from '../common/CardList';
import { Section } from '../form/Section';
import { ReportFields } from './ReportFields';
import { ReportScopeRows } from './ReportScopeRows';
import { ReportSummary } from './ReportSummary';
import { ShareReportAction } from './ShareReportAction';
import { UnassignedWrites } from './UnassignedWrites';
import { WriteHistoryHeading } from './WriteHistoryHeading';
import { WriteRecordRow } from './WriteRecordRow';

/** The results and the form, above the writes that the report will list, newest first. */
export function ReportView({ profile }: { profile: Profile }): ReactElement {
  const [scope, setScope] = useRetainedState('scope', FULL_SCOPE);
  const preview = useReport(profile, scope);
  const { report, isReading } = preview;
  const { records } = report.writeHistory;
  const listedRecords = useMemo(() => [...records].reverse(), [records]);
  const unassignedRecords = useServices().writeHistoryStore.listUnassignedRecords(profile);
  return (
    <>
      <CardList
        data={listedRecords}
        header={
          <>
            {unassignedRecords.length > 0 && (
              <UnassignedWrites profile={profile} records={unassignedRecords} />
            )}
            <Section icon="clipboard-check-outline" title={profile.name}>
              <ReportScopeRows
                profile={profile}
                scope={scope}
                disabled={isReading}
                onChange={setScope}
              />
              <ReportSummary {...preview} />
            </Section>
            <ReportFields profileId={profile.id} />
            <WriteHistoryHeading history={report.writeHistory} />
          </>
        }
        renderCard={(record) => <WriteRecordRow record={record} />}
      />
      <ShareReportAction {...preview} />
    </>
  );
}
