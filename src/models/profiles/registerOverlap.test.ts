import { buildProfile } from '../../../test/helpers/data/profiles';
import { getBlockRange, getWrittenBlock } from '../values/valueBlock';
import { findOverlappingRegisters } from './registerOverlap';

it('includes a register whose exponent alone is written', () => {
  const profile = buildProfile([{ scaleFactorAddress: 5 }]);
  const block = getWrittenBlock({ slaveId: 1, fc: 6, address: 5, quantity: null, values: [1] });

  expect(findOverlappingRegisters(profile, getBlockRange(block))).toEqual(profile.registers);
});
