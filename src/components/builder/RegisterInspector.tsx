import { useState, type ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { useScreenBlur } from '../../hooks/useScreenBlur';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import {
  listInterpretations,
  selectPlausibleInterpretations,
  type Interpretation,
} from '../../models/builder/interpretations';
import type { RecordedOutcome } from '../../models/builder/requestOutcome';
import { describeAddress, formatAddress } from '../../models/text/address';
import { formatWords } from '../../models/text/hex';
import { sliceBlock, type ValueBlock } from '../../models/values/valueBlock';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { Select } from '../form/Select';
import { AddToProfileDialog } from './AddToProfileDialog';
import { InterpretationGrid } from './InterpretationGrid';
import { LongerReadOffer } from './LongerReadOffer';
import { RegisterBits } from './RegisterBits';

interface Props {
  /** Its first address is the one inspected. */
  initialBlock: ValueBlock;
  /** Another master has read the block. The user can choose any of its addresses, and no read is offered. */
  isObserved?: boolean;
  profileSettings?: RecordedOutcome['profileSettings'];
  onDismiss: () => void;
}

/** Shows a register in every type and order, and adds the chosen one to a profile. A bit has only one type. */
export function RegisterInspector({
  initialBlock,
  isObserved,
  profileSettings,
  onDismiss,
}: Props): ReactElement {
  const { addressNotation } = useSettings();
  const [block, setBlock] = useState(initialBlock);
  const interpretations = listInterpretations(block);
  const isBit = isBitFunctionCode(block.fc);
  const hasAddressChoice = isObserved && initialBlock.values.length > 1;
  const hasOneChoice = isBit && !hasAddressChoice;
  const [choice, setChoice] = useState<Interpretation | null>(
    hasOneChoice ? interpretations[0] : null,
  );
  const title = describeAddress(block, addressNotation);
  // Dismissing AddToProfileDialog alone would return to the inspector, over the other screen.
  useScreenBlur(onDismiss);
  if (choice) {
    return (
      <AddToProfileDialog
        block={block}
        interpretation={choice}
        initialLabel={title}
        // A longer read was made at the connection's present settings.
        profileSettings={block === initialBlock ? profileSettings : undefined}
        onAdded={onDismiss}
        onDismiss={hasOneChoice ? onDismiss : () => setChoice(null)}
      />
    );
  }
  const plausibleValues = selectPlausibleInterpretations(interpretations);
  const otherValues = interpretations.filter((value) => !plausibleValues.includes(value));
  const [word] = block.values;
  return (
    <AppDialog title={title} dismissLabel="Close" onDismiss={onDismiss}>
      {hasAddressChoice && (
        <Select
          label="Address"
          value={block.address - initialBlock.address}
          options={initialBlock.values.map((value, offset) => ({
            value: offset,
            label: `Address ${formatAddress({ fc: block.fc, address: initialBlock.address + offset }, addressNotation)}: ${value}`,
          }))}
          onChange={(offset) => setBlock(sliceBlock(initialBlock, offset))}
        />
      )}
      <AppText variant="hint" color="textSecondary">
        Tap the right value to add it to a profile.
      </AppText>
      <InterpretationGrid interpretations={plausibleValues} color="accent" onSelect={setChoice} />
      {!isObserved && <LongerReadOffer block={block} onRead={setBlock} />}
      {!isBit && (
        <>
          <AppText variant="strong">{`Bits of hex ${formatWords([word])}`}</AppText>
          <RegisterBits word={word} />
          <AppText variant="strong">Less likely values</AppText>
          <InterpretationGrid
            interpretations={otherValues}
            color="textPrimary"
            onSelect={setChoice}
          />
        </>
      )}
    </AppDialog>
  );
}
