import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useActiveProfileId } from '../../hooks/useActiveProfileId';
import type { ReportPreview } from '../../hooks/useReport';
import { describeTotals, listFailures } from '../../models/report/describeReport';
import { countTotals, OUTCOME_NAMES } from '../../models/report/report';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { StatTiles } from '../common/StatTiles';

const MAX_FAILURE_LINE_COUNT = 10;

/** Offers a read while the results do not update by themselves, or says why none is possible. */
function ReadBanner({
  report,
  reader,
  isReading,
  readDisabledReason,
}: ReportPreview): ReactElement {
  if (readDisabledReason !== null) {
    return (
      <Banner
        severity="warning"
        title={report.isListening ? 'No values are arriving' : readDisabledReason}
        message="The report has only the last readings, and none of them can pass."
      />
    );
  }
  const registers = report.checks.map(({ register }) => register);
  return (
    <Banner
      severity="info"
      message={
        report.isLive
          ? 'These results do not update. Share PDF reads the registers again.'
          : 'Share PDF reads the registers first. To see the results here, read them now.'
      }
      actions={[
        {
          label: report.isLive ? 'Read again' : 'Read now',
          disabled: isReading || registers.length === 0,
          onPress: () => void reader.readRegisters(report.profile, registers),
        },
      ]}
    />
  );
}

/** The results that a report would have now, with the names of what fails. */
export function ReportSummary(preview: ReportPreview): ReactElement {
  const { report } = preview;
  const { addressNotation } = useSettings();
  const isProfileActive = useActiveProfileId() === report.profile.id;
  const { pass, read, fail } = countTotals(report);
  return (
    <>
      <StatTiles
        stats={[
          { label: OUTCOME_NAMES.pass, value: pass, color: pass > 0 ? 'success' : undefined },
          { label: OUTCOME_NAMES.read, value: read },
          { label: OUTCOME_NAMES.fail, value: fail, color: fail > 0 ? 'error' : undefined },
        ]}
      />
      <AppText variant="detail" color="textSecondary">
        {describeTotals(report)}
      </AppText>
      {fail > 0 && (
        <Banner
          severity="error"
          title="Failed"
          message={listFailures(report, addressNotation, MAX_FAILURE_LINE_COUNT).join('\n')}
        />
      )}
      {!(report.isLive && isProfileActive) && <ReadBanner {...preview} />}
    </>
  );
}
