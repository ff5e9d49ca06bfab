import { Big } from 'big.js';

import { isIntegerType } from '../../modbus/values/dataTypes';
import { groupByKey } from '../lists/itemLists';
import { sortDistinctNumbers } from '../lists/numberLists';
import { getSlaveId } from '../schema/profile';
import { decodeSample } from '../values/registerSample';
import { getRawValue } from '../values/registerValue';
import type { SlaveMemory } from './SlaveMemory';
import { applySampleChanges, encodeSample, type SampleChange } from './valueChange';

/** Returns the nearest value at exponent, or an empty array if the data type cannot hold it. */
function convertToExponent({ register, sample }: SampleChange, exponent: number): SampleChange[] {
  const factor = `1e${(sample.exponent ?? 0) - exponent}`;
  const rawValue = new Big(String(getRawValue(register, sample.raw))).times(factor);
  const text = isIntegerType(register.dataType) ? rawValue.toFixed(0) : rawValue.toExponential();
  const rawFormat = { ...register, scale: 1, offset: 0, scaleFactorAddress: null };
  const raw = encodeSample(text, rawFormat, sample).value?.sample.raw;
  return raw ? [{ register, sample: { raw, exponent } }] : [];
}

/** Converts changes to the smallest of their exponents at which they all fit. */
function alignExponents(changes: SampleChange[]): SampleChange[] {
  const exponents = sortDistinctNumbers(changes.map(({ sample }) => sample.exponent ?? 0));
  return (
    exponents
      .map((exponent) => changes.flatMap((change) => convertToExponent(change, exponent)))
      .find((convertedChanges) => convertedChanges.length === changes.length) ?? changes
  );
}

/**
 * Applies samples that were read at different times, oldest first. A device can change a scale
 * factor between two reads, and memory holds one, so all values that share it are converted to it.
 */
export function loadSamples(memory: SlaveMemory, changes: SampleChange[]): void {
  const { profile } = memory;
  const samplesById = new Map(changes.map(({ register, sample }) => [register.id, sample]));
  const scaledChanges = profile.registers
    .filter(({ scaleFactorAddress }) => scaleFactorAddress !== null)
    .flatMap((register) => {
      const sample =
        samplesById.get(register.id) ??
        (memory.hasValue(register) ? memory.getSample(register) : null);
      return sample && decodeSample(register, sample).status === 'ok' ? { register, sample } : [];
    });
  const changesByScaleFactor = groupByKey(
    scaledChanges,
    ({ register }) =>
      `${getSlaveId(profile, register)}:${register.fc}:${register.scaleFactorAddress}`,
  );
  applySampleChanges(memory, [
    ...changes,
    ...[...changesByScaleFactor.values()].flatMap(alignExponents),
  ]);
}
