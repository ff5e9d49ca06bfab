import { buildProfile } from '../../test/helpers/data/profiles';
import { playTraffic, startListening } from '../../test/helpers/services/listening';
import { scoreMap, scoreProfilesAndTemplates, selectSuggestions } from './trafficScore';

const READ_3_VOLTAGES = '01 04 00 00 00 06';
const VOLTAGES = '01 04 0C 43 67 99 9A 43 66 19 9A 43 68 33 33';

async function observeRanges(...frames: string[]) {
  const { platform, sniffer } = await startListening([]);
  await playTraffic(platform, [...frames, 6000]);
  return sniffer.getState().slaves[0].ranges;
}

function listSuggestedNames(profiles, ranges) {
  return selectSuggestions(scoreProfilesAndTemplates(profiles, ranges)).map(
    (choice) => (choice.profile ?? choice.template.profile).name,
  );
}

it.each([
  ['an answered read', [READ_3_VOLTAGES, VOLTAGES]],
  ['an answered and a rejected read', [READ_3_VOLTAGES, VOLTAGES, '01 03 7F 00 00 01', '01 83 02']],
  ['unanswered reads', ['01 04 00 00 00 12', '01 04 00 34 00 02']],
])('suggests the SDM630 first for %s', async (_, frames) => {
  expect(listSuggestedNames([], await observeRanges(...frames))[0]).toBe('Eastron SDM630');
});

it.each([
  [
    'a read covers only part of one of its values',
    [0, 1, 2, 3, 4, 5].map((address) => ({
      fc: 4,
      address,
      dataType: address === 5 ? 'uint32' : 'uint16',
    })),
  ],
  [
    'its floats decode to implausible values',
    [0, 2, 4].map((address) => ({ fc: 4, address, dataType: 'float32', wordOrder: 'CD_AB' })),
  ],
  ['it has another table', [0, 1, 2, 3, 4, 5]],
])('does not suggest a profile if %s', async (_, registers) => {
  const ranges = await observeRanges(READ_3_VOLTAGES, VOLTAGES);

  expect(listSuggestedNames([buildProfile(registers)], ranges)).not.toContain('Boiler');
});

it.each([
  [1, 1],
  [0, 0],
])('applies the address base %i of a library map', async (addressBase, expectedCount) => {
  const ranges = await observeRanges(READ_3_VOLTAGES, VOLTAGES);
  const registers = [1, 3, '0x5'].map((address) => ({
    name: `U${address}`,
    area: 'input',
    address,
    type: 'float32',
  }));
  const file = { mbmap: 2, vendor: 'Acme', model: 'M1', address_base: addressBase, registers };

  expect(selectSuggestions([scoreMap({ name: 'Acme M1' }, file, ranges)])).toHaveLength(
    expectedCount,
  );
});
