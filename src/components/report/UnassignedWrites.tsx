import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { toggleKeys } from '../../models/lists/itemLists';
import { describeWriteChange, describeWriteOrigin } from '../../models/report/describeReport';
import { countWrites } from '../../models/report/writeHistory';
import { labelWriteRecord } from '../../models/report/writeRecord';
import type { Profile } from '../../models/schema/profile';
import type { WriteRecord } from '../../models/schema/writeHistory';
import { formatCount } from '../../models/text/countText';
import { AppDialog } from '../common/AppDialog';
import { Banner } from '../common/Banner';
import { ChoiceRow } from '../form/ChoiceRow';
import { RowGroup } from '../form/RowGroup';

/** The dialog renders all its rows at once. The banner offers older records after these. */
const MAX_ROW_COUNT = 100;

interface Props {
  profile: Profile;
  records: WriteRecord[];
}

function AssignWritesDialog({
  profile,
  records,
  onDismiss,
}: Props & { onDismiss: () => void }): ReactElement {
  const { writeHistoryStore } = useServices();
  const { addressNotation } = useSettings();
  const [selectedTimes, setSelectedTimes] = useState<ReadonlySet<number>>(new Set());
  const times = records.map(({ ts }) => ts);

  function assignRecords(): void {
    writeHistoryStore.assignRecords(
      profile,
      new Map(times.map((ts) => [ts, selectedTimes.has(ts)])),
    );
    onDismiss();
  }

  return (
    <AppDialog
      title={`Which went to ${profile.name}?`}
      actions={[
        {
          label: selectedTimes.size > 0 ? 'Add to report' : 'None of them',
          onPress: assignRecords,
        },
      ]}
      onDismiss={onDismiss}
    >
      <RowGroup>
        {records.length > 1 && (
          <ChoiceRow
            role="checkbox"
            isHeading
            label="All"
            isChecked={selectedTimes.size > 0 && (selectedTimes.size === times.length || 'mixed')}
            onPress={() => setSelectedTimes((previous) => toggleKeys(previous, times))}
          />
        )}
        {records.map((record) => (
          <ChoiceRow
            key={record.ts}
            role="checkbox"
            label={describeWriteChange(record, addressNotation)}
            detail={describeWriteOrigin(record)}
            isChecked={selectedTimes.has(record.ts)}
            onPress={() => setSelectedTimes((previous) => toggleKeys(previous, [record.ts]))}
          />
        ))}
      </RowGroup>
    </AppDialog>
  );
}

/** Asks which of records, oldest first, belong in the report of profile. */
export function UnassignedWrites({ profile, records }: Props): ReactElement {
  const [listedRecords, setListedRecords] = useState<WriteRecord[] | null>(null);

  function openDialog(): void {
    const newestRecords = records.slice(-MAX_ROW_COUNT).reverse();
    setListedRecords(newestRecords.map((record) => labelWriteRecord(profile, record)));
  }

  return (
    <>
      <Banner
        severity="warning"
        title={`${formatCount(countWrites(records), 'write')} may belong in this report`}
        message="Same slave ID, but sent while this profile was not polling."
        actions={[{ label: 'Choose writes', onPress: openDialog }]}
      />
      {listedRecords && (
        <AssignWritesDialog
          profile={profile}
          records={listedRecords}
          onDismiss={() => setListedRecords(null)}
        />
      )}
    </>
  );
}
