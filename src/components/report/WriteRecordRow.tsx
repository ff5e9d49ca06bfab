import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { describeWriteChange, describeWriteOrigin } from '../../models/report/describeReport';
import { describeWriteOutcome, WRITE_OUTCOMES } from '../../models/report/writeRecord';
import type { WriteRecord } from '../../models/schema/writeHistory';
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
  return (
    <View accessible style={styles.row}>
      <AppText variant="strong">{describeWriteChange(record, addressNotation)}</AppText>
      <AppText variant="detail" color="textSecondary">
        {describeWriteOrigin(record)}
      </AppText>
      <StatusLabel
        {...TOTAL_APPEARANCES[WRITE_OUTCOMES[record.outcome].total]}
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
