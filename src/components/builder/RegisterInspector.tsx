import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import {
  listInterpretations,
  type Interpretation,
  type ValueBlock,
} from '../../models/builder/responseValues';
import { formatAddress, TABLE_NAMES } from '../../models/text/address';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { AddToProfileDialog } from './AddToProfileDialog';
import { RegisterBits } from './RegisterBits';

const MAX_VALUE_LENGTH = getRegisterCount({ dataType: 'float64' });

interface Props {
  /** Its first address is the one inspected. */
  block: ValueBlock;
  onDismiss: () => void;
}

/** Shows a register in every type and order, and adds the chosen one to a profile. A bit has only one type. */
export function RegisterInspector({ block, onDismiss }: Props): ReactElement {
  const interpretations = listInterpretations(block);
  const isBit = isBitFunctionCode(block.fc);
  const [choice, setChoice] = useState<Interpretation | null>(isBit ? interpretations[0] : null);
  const tableName = TABLE_NAMES[block.fc].replace(/^./, (letter) => letter.toUpperCase());
  const title = `${tableName} ${formatAddress(block, useSettings().addressNotation)}`;
  if (choice) {
    return (
      <AddToProfileDialog
        block={block}
        interpretation={choice}
        initialLabel={title}
        onAdded={onDismiss}
        onDismiss={isBit ? onDismiss : () => setChoice(null)}
      />
    );
  }
  return (
    <AppDialog title={title} dismissLabel="Close" onDismiss={onDismiss}>
      <RegisterBits word={block.values[0]} />
      <AppText variant="hint" color="textSecondary">
        Tap the plausible value to add it to a profile.
      </AppText>
      <View style={styles.grid}>
        {interpretations.map((interpretation) => (
          <TouchableRipple
            key={interpretation.formatName}
            role="button"
            aria-label={`${interpretation.formatName}: ${interpretation.text}`}
            onPress={() => setChoice(interpretation)}
            borderless
            style={styles.cell}
          >
            <View>
              <AppText variant="strong" color="accent">
                {interpretation.text}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {interpretation.formatName}
              </AppText>
            </View>
          </TouchableRipple>
        ))}
      </View>
      {block.values.length < MAX_VALUE_LENGTH && (
        <AppText variant="hint" color="textSecondary">
          {`Read ${MAX_VALUE_LENGTH} registers from this address to see the longer types.`}
        </AppText>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  cell: {
    flexGrow: 1,
    minWidth: '49%',
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: layout.controlRadius,
    backgroundColor: colors.surfaceVariant,
  },
});
