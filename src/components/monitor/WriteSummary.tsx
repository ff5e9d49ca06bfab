import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { formatRawWords } from '../../models/monitor/describeWrite';
import { createWriteRequest } from '../../models/monitor/registerWrite';
import { describeBitField } from '../../models/profiles/describeRegister';
import { getSlaveId, type Profile } from '../../models/schema/profile';
import { describeAddress } from '../../models/text/address';
import { formatWords } from '../../models/text/hex';
import { formatTime } from '../../models/text/timeText';
import { formatValueWithUnit } from '../../models/values/registerDisplay';
import { findSentinelLabel, type RegisterSample } from '../../models/values/registerSample';
import type { WriteTarget } from '../../models/values/writeInput';
import { PropertyList } from '../common/PropertyList';

const NO_VALUE = '--';

export interface WriteSamples {
  /** null if no value of the register is known. */
  oldSample: RegisterSample | null;
  /** The epoch time of oldSample, if it is not live. */
  staleEpochMs?: number | null;
  /** null while there is no valid new value. */
  newSample: RegisterSample | null;
}

interface Props {
  profile: Profile;
  register: WriteTarget;
  samples: WriteSamples;
}

function describeOldValue(
  register: WriteTarget,
  { oldSample, staleEpochMs }: WriteSamples,
): string {
  if (register.readMode === 'never') {
    return 'Write-only';
  }
  if (oldSample === null) {
    return 'Unknown';
  }
  // The bits of a sentinel say nothing about the states that they name.
  const { parentRegister = register } = register;
  const isSentinel = findSentinelLabel(parentRegister, oldSample.raw) !== undefined;
  const text = formatValueWithUnit(isSentinel ? parentRegister : register, oldSample, 'exact');
  return staleEpochMs ? `${text} at ${formatTime(staleEpochMs)}` : text;
}

/** What a write sends, and where. For a bit field, it shows the whole word before and after. */
export function WriteSummary({ profile, register, samples }: Props): ReactElement {
  const { addressNotation } = useSettings();
  const { oldSample, newSample } = samples;
  const bitsText = describeBitField(register);
  const newWordsText = newSample
    ? formatRawWords(createWriteRequest(profile, register, newSample.raw))
    : NO_VALUE;
  const oldWordsText = oldSample ? formatWords(oldSample.raw) : NO_VALUE;
  // The values come first, because a landscape keyboard leaves room for only a few lines.
  return (
    <PropertyList
      properties={{
        'Old value': describeOldValue(register, samples),
        'New value': newSample ? formatValueWithUnit(register, newSample, 'exact') : NO_VALUE,
        Slave: getSlaveId(profile, register),
        Address: describeAddress(register, addressNotation) + (bitsText ? `, ${bitsText}` : ''),
        ...(bitsText
          ? { 'Whole word': `${oldWordsText} → ${newWordsText}` }
          : { 'Raw words': newWordsText }),
      }}
    />
  );
}
