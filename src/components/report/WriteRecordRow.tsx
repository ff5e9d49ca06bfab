import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { getRecordName } from '../../models/report/describeReport';
import { describeWriteOutcome, isBroadcast, WRITE_OUTCOMES } from '../../models/report/writeRecord';
import type { WriteRecord } from '../../models/schema/writeHistory';
import { formatDateTime } from '../../models/text/timeText';
import { AppText } from '../common/AppText';
import { SEVERITY_APPEARANCES } from '../common/Banner';
import { StatusLabel } from '../common/StatusLabel';

const TOTAL_APPEARANCES = {
  written: SEVERITY_APPEARANCES.success,
  fail: SEVERITY_APPEARANCES.error,
  unchecked: SEVERITY_APPEARANCES.info,
};

export function WriteRecordRow({ record }: { record: WriteRecord }): ReactElement {
  const { addressNotation } = useSettings();
  const { ts, count, slaveId, oldText, newText, outcome } = record;
  const details = [
    formatDateTime(ts),
    isBroadcast(record) ? 'All slaves' : `Slave ${slaveId}`,
    count > 1 && `${count} times`,
  ];
  return (
    <View accessible style={styles.row}>
      <AppText variant="strong">
        {`${getRecordName(record, addressNotation)}: ${oldText === null ? '' : `${oldText} → `}${newText}`}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <StatusLabel
        {...TOTAL_APPEARANCES[WRITE_OUTCOMES[outcome].total]}
        text={describeWriteOutcome(record)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: layout.rowPadding,
    paddingVertical: 10,
    borderRadius: layout.groupRadius,
    backgroundColor: colors.surface,
  },
});
