import { importText } from '../../../test/helpers/services/import';
import { formatProfileCsv } from '../profileCsv';

function importRows(rows, choices = {}) {
  return importText(`Address,Name,Type,Unit\n${rows}`, {
    addressing: 'zero-based',
    fc: 3,
    ...choices,
  });
}

const BARE_PAIR = '4,Power H,u16,0.1W\n5,Power L,u16,0.1W';

it.each([
  ['4,Power high word,u16,0.1W\n5,Power low word,u16,', 'uint32', 'AB_CD'],
  ['4,Power (LSW),u16,0.1W\n5,Power (MSW),s16,0.1W', 'int32', 'CD_AB'],
  ['5,Low word of Power,u16,0.1W\n4,High word of Power,u16,', 'uint32', 'AB_CD'],
])('joins %j as %s %s', (rows, dataType, wordOrder) => {
  expect(importRows(rows)).toMatchObject({
    registers: [{ label: 'Power', address: 4, dataType, wordOrder, scale: 0.1, unit: 'W' }],
    skippedRows: [{ reason: expect.stringContaining('as one 32-bit value') }],
  });
});

it('asks whether H and L are halves', () => {
  expect(importRows(BARE_PAIR).skippedRows[0].missingChoice).toBe('wordPairing');
});

it.each([
  ['join', [{ dataType: 'uint32' }]],
  ['separate', [{ dataType: 'uint16' }, { dataType: 'uint16' }]],
])('follows the choice to %s H and L', (wordPairing, expected) => {
  expect(importRows(BARE_PAIR, { wordPairing }).registers).toMatchObject(expected);
});

it.each([
  ['two limits', '4,Alarm high,s16,V\n5,Alarm low,s16,V'],
  ['rows at distant addresses', '4,Power H,u16,W\n9,Power L,u16,W'],
])('does not join %s', (_, rows) => {
  expect(importRows(rows).registers).toHaveLength(2);
});

it('skips halves whose scales differ', () => {
  expect(importRows('4,Power MSW,u16,10W\n5,Power LSW,u16,0.1W').skippedRows[0].reason).toBe(
    'Its other half, on line 3, has another type or scale',
  );
});

it('round-trips separate halves through a shared CSV', () => {
  const { registers } = importRows(BARE_PAIR, { wordPairing: 'separate' });
  expect(importText(formatProfileCsv({ slaveId: 1, registers })).registers).toEqual(registers);
});
