import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { describeWriteChange, describeWriteOrigin } from '../../models/report/describeReport';
import { describeWriteOutcome, WRITE_OUTCOMES } from '../../models/report/writeRecord';
import type { WriteRecord } from '../../models/schema/writeHistory';
import { AppText } from '../common/AppText';
import { SEVERITY_APPEARANCES } from '../common/Banner';
import { cardStyles, cardSurface } from '../common/cardStyles';
import { StatusLabel } from '../common/StatusLabel';

const TOTAL_APPEARANCES = {
  written: SEVERITY_APPEARANCES.success,
  fail: SEVERITY_APPEARANCES.error,
  unchecked: SEVERITY_APPEARANCES.info,
};

export function WriteRecordRow({ record }: { record: WriteRecord }): ReactElement {
  const { addressNotation } = useSettings();
  return (
    <View accessible style={[cardSurface, cardStyles.content]}>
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
