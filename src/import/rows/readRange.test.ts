import { importRow, importText } from '../../../test/helpers/services/import';

it.each([
  [
    { 'Raw range': '0-1000', 'Engineering range': '0.0-100.0' },
    { scale: 0.1, offset: 0, decimalCount: null },
  ],
  [
    { 'Raw range': '0…4000', Range: '-50…150' },
    { dataType: 'uint16', scale: 0.05, offset: -50 },
  ],
  [
    { 'Raw Low': '4000', 'Raw High': '20000', 'Scaled Low': '0', 'Scaled High': '16' },
    { scale: 0.001, offset: -4 },
  ],
  [{ 'Unscaled min': '0', 'Unscaled max': '500', Min: '0', Max: '5' }, { scale: 0.01 }],
  [
    { 'Raw range': '0-4095', Range: '0-10' },
    { scale: expect.closeTo(10 / 4095, 15), decimalCount: 3 },
  ],
])('derives the scaling from %j', (cells, expectedRegister) => {
  expect(importRow(cells)).toMatchObject(expectedRegister);
});

it.each([
  ['a scale that contradicts the ranges', { 'Raw range': '0-1000', Range: '0-10', Scale: '0.1' }],
  ['the range of a signal', { 'Raw range': '4-20 mA', Range: '0-10' }],
  ['a raw range that is not understood', { 'Raw range': '12 bit', Range: '0-10' }],
])('warns about %s', (_, cells) => {
  expect(importRow(cells).warning.cause).toBe('scale');
});

it.each([
  [{ 'Raw range': '50-600', Range: '5-60' }],
  [{ 'Raw range': '50-600', Scale: '0.1' }],
  [{ Notes: '5-60 s', Unit: 's' }],
])('reads scaled write limits from %j', (cells) => {
  expect(importRow({ Access: 'RW', ...cells })).toMatchObject({ minValue: 5, maxValue: 60 });
});

it('does not read a range in another unit as write limits', () => {
  expect(importRow({ Access: 'RW', Notes: '4-20 mA', Unit: 'A' }).maxValue).toBeNull();
});

it('asks about two columns of ranges under unknown headers', () => {
  const { converter } = importText('Address;Name;Ruw;Bereik\n0;Druk;0-4000;0-10');
  expect(converter.fileQuestions[0].answers).toMatchObject([
    { label: 'Range' },
    { label: 'Raw range' },
    { label: 'Not needed' },
  ]);
});

it('asks about a second column that is headed like a range', () => {
  expect(importRow({ 'Data range': '0-4000', 'Value range': '0-10' }).missingChoice).toBe(
    'columns',
  );
});

it.each([
  ['5~95 °C', '°C'],
  ['0-50Hz', 'Hz'],
  ['4-20 mA', ''],
  ['00-63H', ''],
  ['0x00-0x0A', ''],
])('gives a row with the range %s and no unit cell the unit "%s"', (Range, expectedUnit) => {
  expect(importRow({ Range }).unit).toBe(expectedUnit);
});
