import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import type { DisplayFormat } from '../../models/builder/displayFormat';
import { formatFirstValue } from '../../models/builder/responseValues';
import { formatAddress } from '../../models/text/address';
import { formatWords } from '../../models/text/hex';
import { formatTime } from '../../models/text/timeText';
import type { ValueBlock } from '../../models/values/valueBlock';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { rowStyles } from '../form/RowGroup';
import { PANE_GUTTER } from './paneLayout';

const CHEVRON_SIZE = 20;

export function ResponseColumns({ fc, epochMs }: { fc: number; epochMs: number }): ReactElement {
  return (
    <View style={styles.columns}>
      <AppText variant="caption" color="textSecondary" style={styles.address}>
        Address
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.raw}>
        {isBitFunctionCode(fc) ? 'Bit' : 'Hex'}
      </AppText>
      <AppText variant="caption" color="textSecondary" style={styles.value}>
        {`Value at ${formatTime(epochMs)}`}
      </AppText>
      <View style={styles.chevronSpace} />
    </View>
  );
}

interface Props {
  /** The registers or the bit of one value. */
  block: ValueBlock;
  format: DisplayFormat;
  /** Makes it a narrow cell with the address over the value, several of which share a line. */
  isCell: boolean;
  onPress: () => void;
}

export function ResponseRow({ block, format, isCell, onPress }: Props): ReactElement {
  const addressText = formatAddress(block, useSettings().addressNotation);
  const valueText = formatFirstValue(block, format);
  const value = (
    <AppText
      variant={valueText === null ? 'detail' : 'strong'}
      color={valueText === null ? 'textSecondary' : 'accent'}
      style={!isCell && styles.value}
    >
      {valueText ?? 'incomplete'}
    </AppText>
  );
  return (
    <TouchableRipple
      role="button"
      aria-label={`Address ${addressText}: ${valueText ?? 'incomplete'}`}
      onPress={() => onPress()}
      style={[rowStyles.divided, styles.row, isCell && styles.cell]}
    >
      {isCell ? (
        <View>
          <AppText variant="caption" color="textSecondary">
            {addressText}
          </AppText>
          {value}
        </View>
      ) : (
        <View style={styles.columns}>
          <AppText style={styles.address}>{addressText}</AppText>
          <AppText variant="mono" color="textSecondary" style={styles.raw}>
            {isBitFunctionCode(block.fc) ? block.values[0] : formatWords(block.values)}
          </AppText>
          {value}
          <AppIcon name="chevron-right" size={CHEVRON_SIZE} color="textSecondary" />
        </View>
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: PANE_GUTTER,
    paddingVertical: 4,
    backgroundColor: colors.surface,
  },
  cell: { flexGrow: 1, paddingRight: 0 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  address: { flex: 4 },
  raw: { flex: 5 },
  value: { flex: 8, textAlign: 'right' },
  chevronSpace: { width: CHEVRON_SIZE },
});
