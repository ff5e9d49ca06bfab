import { importText } from '../../../test/helpers/services/import';
import { formatProfileCsv } from '../formats/profileCsv';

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
  ['4,Power（LSW）,u16,0.1W\n5,Power（MSW）,u16,0.1W', 'uint32', 'CD_AB'],
  ['4,Power (bits 0-15),u16,0.1W\n5,Power (bits 16-31),u16,0.1W', 'uint32', 'CD_AB'],
  ['4,Power 31~16bit,u16,0.1W\n5,Power 15~0bit,u16,0.1W', 'uint32', 'AB_CD'],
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

const FINNISH_PAIR = '4,Energia ylempi,u16,kWh\n5,Energia alempi,u16,';

it.each([
  FINNISH_PAIR,
  '4,Moc (starsze słowo),u16,W\n5,Moc (młodsze słowo),u16,W',
  '4,電力(上位),u16,W\n5,電力(下位),u16,W',
  '4,Energy,u16,kWh\n5,Energy,u16,kWh',
])('asks whether %j are halves', (rows) => {
  expect(importRows(rows).skippedRows.map(({ missingChoice }) => missingChoice)).toEqual([
    'otherWordPairs',
    'otherWordPairs',
  ]);
});

it.each([
  ['high-first', [{ label: 'Energia', dataType: 'uint32', wordOrder: 'AB_CD', unit: 'kWh' }]],
  ['low-first', [{ wordOrder: 'CD_AB' }]],
  ['separate', [{ dataType: 'uint16' }, { dataType: 'uint16' }]],
])('follows the answer %s for halves in an unknown language', (answer, expected) => {
  const otherWordPairs = new Map([['ylempi/alempi', answer]]);
  expect(importRows(FINNISH_PAIR, { otherWordPairs }).registers).toMatchObject(expected);
});

it.each([
  '4,Energy T1,u16,kWh\n5,Energy T2,u16,kWh',
  '4,Energy day,u16,kWh\n5,Energy month,u16,kWh\n6,Energy year,u16,kWh',
  '4,Energy today,u16,kWh\n5,Energy yesterday,u16,kWh\n6,Total,u32be,kWh',
  '4,Temperature supply,s16,°C\n5,Temperature return,s16,°C',
])('does not ask whether %j are halves', (rows) => {
  expect(importRows(rows).skippedRows).toEqual([]);
});

it('holds halves whose names differ', () => {
  const rows = '4,Heat output (high-order),u16,kWh\n5,Heat outptu (low-order),u16,kWh';
  const warning = { reason: expect.stringContaining('other half has another name') };
  expect(importRows(rows, { wordPairing: 'join' }).warningRows).toMatchObject([
    { warning },
    { warning },
  ]);
});

it('joins halves whose marks are in the label detail', () => {
  const text = 'Address,Name,Part,Type\n0,Mode,,u16\n4,Pulses,low 16 bits,u16\n5,,high 16 bits,u16';
  expect(importText(text, { fc: 3 }).registers[1]).toMatchObject({
    label: 'Pulses',
    dataType: 'uint32',
    wordOrder: 'CD_AB',
  });
});

it('joins halves whose Chinese marks are in the notes', () => {
  const text = 'Address,Name,Notes,Type\n0,模式,,u16\n4,流量,高16位,u16\n5,,低16位,u16';
  expect(importText(text, { fc: 3 }).registers[1]).toMatchObject({
    label: '流量',
    dataType: 'uint32',
  });
});

it('joins labels that end in Msb and Lsb without a separator', () => {
  const { registers } = importText('Address,Name,Type\n0,StartsMsb,u16\n1,StartsLsb,u16', {
    fc: 3,
  });
  expect(registers).toMatchObject([{ label: 'Starts', dataType: 'uint32', wordOrder: 'AB_CD' }]);
});

it.each([
  ['4,Flow (MSW),float32,l/s\n5,Flow (LSW),,', 'float32', 'AB_CD'],
  ['4,Flow low word,int32,l/s\n5,Flow high word,int32,l/s', 'int32', 'CD_AB'],
])('imports the words of a 32-bit type %j as one %s %s', (rows, dataType, wordOrder) => {
  expect(importRows(rows)).toMatchObject({
    registers: [{ label: 'Flow', address: 4, dataType, wordOrder, unit: 'l/s' }],
    skippedRows: [{ reason: 'It is imported with line 2, as one 32-bit value' }],
  });
});

it.each([
  ['has its own scale', '4,Flow MSW,u32,\n5,Flow LSW,u32,0.1 l/s'],
  ['has the same mark', '4,Flow MSW,u32,\n5,Flow MSW,u32,'],
  ['may be another value', '4,Flow high,float32,\n5,Flow low,float32,'],
])('warns about a 32-bit type whose next row %s', (_, rows) => {
  const warning = { cause: 'overlap' };
  expect(importRows(rows, { wordOrder: 'AB_CD' }).warningRows).toMatchObject([
    { warning },
    { warning },
  ]);
});
