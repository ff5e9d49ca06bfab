import type { ReactElement } from 'react';

import type { TextColor } from '../../constants/colors';
import { useSettings } from '../../context/SettingsContext';
import { describeTaskFailure } from '../../models/commissioning/taskFailure';
import {
  listWriteRows,
  summarizeWrites,
  type WriteSeries,
} from '../../models/commissioning/writeSeries';
import { WRITE_STATUS_NAMES } from '../../models/commissioning/writeStatus';
import type { LinkChange, WriteStatus } from '../../models/schema/linkChange';
import type { Profile } from '../../models/schema/profile';
import { getRegisterName } from '../../models/values/registerDisplay';
import type { IconName } from '../common/AppIcon';
import { Banner } from '../common/Banner';
import { CardList } from '../common/CardList';
import { ProgressRow } from '../common/ProgressRow';
import { LinkResultBanner } from './LinkResultBanner';
import { ResultRow } from './ResultRow';

const APPEARANCES: Record<WriteStatus, { icon: IconName; color: TextColor }> = {
  written: { icon: 'check-circle-outline', color: 'success' },
  unconfirmed: { icon: 'help-circle-outline', color: 'warning' },
  notWritten: { icon: 'minus-circle-outline', color: 'textSecondary' },
};

interface Props {
  profile: Profile;
  series: WriteSeries;
  /** The record of series.linkChangeId. */
  linkChange: LinkChange | undefined;
}

/** The progress of a series of writes, and then what was and was not written. */
export function WriteSeriesView({ profile, series, linkChange }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { slaveId, writeStatuses, failure } = series;
  const rows = listWriteRows(series, linkChange);
  const statusNames =
    series.status === 'writing'
      ? { ...WRITE_STATUS_NAMES, notWritten: 'Waiting' }
      : WRITE_STATUS_NAMES;
  const header =
    series.status === 'writing' ? (
      <ProgressRow
        title={`Writing to slave ${slaveId}`}
        detail={`${writeStatuses.length} of ${rows.length}. Keep the app open.`}
        progress={writeStatuses.length / rows.length}
      />
    ) : (
      <>
        <Banner
          severity={
            !failure && rows.every(({ status }) => status === 'written') ? 'success' : 'error'
          }
          title={summarizeWrites(rows)}
          message={failure && describeTaskFailure(failure, addressNotation)}
        />
        {linkChange && <LinkResultBanner profile={profile} change={linkChange} />}
      </>
    );
  return (
    <CardList
      data={rows}
      keyExtractor={({ difference }) => difference.register.id}
      header={header}
      renderCard={({ difference, status }) => (
        <ResultRow
          {...APPEARANCES[status]}
          title={getRegisterName(difference.register, addressNotation)}
          detail={`${statusNames[status]}: ${difference.savedText}`}
        />
      )}
    />
  );
}
