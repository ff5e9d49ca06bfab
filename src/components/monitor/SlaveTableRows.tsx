import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { useSettings } from '../../context/SettingsContext';
import { useReading } from '../../hooks/useReading';
import type { RegisterDef } from '../../models/schema/register';
import { describeSlaves } from '../../models/text/slaveText';
import { getNameWithSlave, getRegisterName } from '../../models/values/registerDisplay';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';
import { getReadingDisplay } from './readingDisplay';
import { compactRowStyles, CompactValue, type ReadingProps } from './ValueRow';

export const SLAVE_COLUMN_WIDTH = 48;
export const MIN_TABLE_COLUMN_WIDTH = 92;
/** The slave column has a fixed width, which fits its title up to this font scale. */
const MAX_SLAVE_FONT_SCALE = 1.3;

interface SlaveTableTitleProps {
  slaveIds: number[];
  onChooseColumns: () => void;
}

interface SlaveTableRowProps extends Pick<ReadingProps, 'profile' | 'onOpen'> {
  slaveId: number;
  registers: RegisterDef[];
}

export function SlaveTableTitle({ slaveIds, onChooseColumns }: SlaveTableTitleProps): ReactElement {
  return (
    <View style={compactRowStyles.content}>
      <AppText variant="strong" role="heading" style={styles.title}>
        {describeSlaves(slaveIds)}
      </AppText>
      <AppButton
        variant="text"
        icon="star-outline"
        label="Columns"
        onPress={onChooseColumns}
        style={styles.button}
      />
    </View>
  );
}

export function SlaveTableHeader({ registers }: { registers: RegisterDef[] }): ReactElement {
  const { addressNotation } = useSettings();
  return (
    <View style={[compactRowStyles.content, styles.header]}>
      <AppText
        variant="detail"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_SLAVE_FONT_SCALE}
        style={styles.slave}
      >
        Slave
      </AppText>
      {registers.map((register, index) => (
        <AppText key={index} variant="detail" color="textSecondary" style={styles.columnTitle}>
          {getRegisterName(register, addressNotation) + (register.unit && ` (${register.unit})`)}
        </AppText>
      ))}
    </View>
  );
}

const SlaveTableCell = memo(function SlaveTableCell({
  profile,
  register,
  name,
  onOpen,
}: ReadingProps): ReactElement {
  const display = getReadingDisplay(register, useReading(profile, register.id));
  return (
    <TouchableRipple
      role="button"
      aria-label={`${name}, ${display.description}`}
      onPress={() => onOpen(register)}
      style={styles.cell}
    >
      <View style={styles.cellContent}>
        <CompactValue {...display} unit="" />
        {display.notableStatus && <StatusLabel {...display.notableStatus} />}
      </View>
    </TouchableRipple>
  );
});

export function SlaveTableRow({
  profile,
  slaveId,
  registers,
  onOpen,
}: SlaveTableRowProps): ReactElement {
  const { addressNotation } = useSettings();
  return (
    <View style={[compactRowStyles.surface, compactRowStyles.content]}>
      <AppText variant="strong" maxFontSizeMultiplier={MAX_SLAVE_FONT_SCALE} style={styles.slave}>
        {slaveId}
      </AppText>
      {registers.map((register, index) => (
        <SlaveTableCell
          key={index}
          profile={profile}
          register={register}
          name={getNameWithSlave(profile, register, addressNotation)}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  button: { marginRight: -10 },
  header: { alignItems: 'flex-end', paddingVertical: 6, backgroundColor: colors.background },
  slave: { width: SLAVE_COLUMN_WIDTH },
  columnTitle: { flex: 1, paddingLeft: 6, textAlign: 'right' },
  cell: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: 6 },
  cellContent: { alignItems: 'flex-end' },
});
