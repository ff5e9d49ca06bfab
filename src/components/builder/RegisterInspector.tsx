import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  listInterpretations,
  selectPlausible,
  type Interpretation,
} from '../../models/builder/interpretations';
import { formatWords, type ValueBlock } from '../../models/builder/responseValues';
import { describeAddress } from '../../models/text/address';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { AddToProfileDialog } from './AddToProfileDialog';
import { InterpretationGrid } from './InterpretationGrid';
import { LongerReadOffer } from './LongerReadOffer';
import { RegisterBits } from './RegisterBits';

interface Props {
  /** Its first address is the one inspected. */
  initialBlock: ValueBlock;
  onDismiss: () => void;
}

/** Shows a register in every type and order, and adds the chosen one to a profile. A bit has only one type. */
export function RegisterInspector({ initialBlock, onDismiss }: Props): ReactElement {
  const [block, setBlock] = useState(initialBlock);
  const interpretations = listInterpretations(block);
  const isBit = isBitFunctionCode(block.fc);
  const [choice, setChoice] = useState<Interpretation | null>(isBit ? interpretations[0] : null);
  const title = describeAddress(block, useSettings().addressNotation);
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
  const plausibleValues = selectPlausible(interpretations);
  const otherValues = interpretations.filter((value) => !plausibleValues.includes(value));
  const [word] = block.values;
  return (
    <AppDialog title={title} dismissLabel="Close" onDismiss={onDismiss}>
      <AppText variant="hint" color="textSecondary">
        Tap the right value to add it to a profile.
      </AppText>
      <InterpretationGrid interpretations={plausibleValues} color="accent" onSelect={setChoice} />
      <LongerReadOffer block={block} onRead={setBlock} />
      <AppText variant="strong">{`Bits of hex ${formatWords([word])}`}</AppText>
      <RegisterBits word={word} />
      <AppText variant="strong">Less likely values</AppText>
      <InterpretationGrid interpretations={otherValues} color="textPrimary" onSelect={setChoice} />
    </AppDialog>
  );
}
