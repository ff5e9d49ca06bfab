import { importRow, importText } from '../../../test/helpers/services/import';

const CHOICES = { addressing: 'zero-based', fc: 3 };

it('warns about a raw range beside its scaled one in a remark', () => {
  expect(importRow({ Intervallo: 'da 150 a 350 (da 15 a 35 °C)' }).warning.cause).toBe(
    'arithmetic',
  );
});

it('warns about an offset in the unit', () => {
  expect(importRow({ Unit: '°C (-40)' })).toMatchObject({ warning: { cause: 'arithmetic' } });
});

it('does not interpret a hex address as a remark', () => {
  expect(importRow({ Address: '1035', 'Address (hex)': '040B' })).toMatchObject({ address: 1035 });
});

it('warns about an unscaled integer whose limit has decimals', () => {
  expect(importRow({ Max: '35,5' })).toMatchObject({ warning: { cause: 'scale' } });
});

it.each(['55 kasuje', '99で保存', '5 Days'])(
  'warns about the scale in the unit cell %s',
  (cell) => {
    expect(importRow({ Unit: cell })).toMatchObject({ warning: { cause: 'scale' } });
  },
);

it.each([
  ['its address as the scale', 'Unit;Scale\n100;Moc;s16;W;101\n101;Potęga;s16;;'],
  ['no unit or scale column', 'Access\n100;Amps;u16;R\n101;A_SF;sunssf;R'],
])('warns about a value whose exponent has %s', (_, text) => {
  const { warningRows } = importText(`Address;Name;Type;${text}`, {
    ...CHOICES,
    scaleMode: 'multiply',
  });
  expect(warningRows).toMatchObject([{ line: 2, warning: { cause: 'scaleFactor' } }]);
});

it('prefers the exponent that is named after the value to the next one', () => {
  const text = 'Address;Name;Type\n100;VAr;u16\n101;W_SF;s16\n102;VAr_SF;s16';
  expect(importText(text, CHOICES).warningRows[0].register.scaleFactorAddress).toBe(102);
});

it('warns about the similar rows around a remark that gives a scale', () => {
  const text = [
    'Address;Name;Type;Notes',
    '1;Tank level;s16;',
    '2;Supply pressure;s16;',
    '3;Return pressure;s16;457 stands for 45.7',
    '4;Filter pressure;s16;',
    '5;Pressure switch;u16;',
  ].join('\n');
  expect(importText(text, CHOICES).warningRows.map(({ line }) => line)).toEqual([3, 4, 5]);
});

it.each([
  [3, 'Uptime'],
  [4, 'Current'],
])('warns about a scale in the other column if column %i is chosen', (scale, label) => {
  const text = [
    'Address;Name;Type;Format;Scale',
    '1;Current;u16;FIX2;',
    '2;Uptime;u16;Duration;0.25',
  ].join('\n');
  expect(importText(text, { ...CHOICES, columns: { scale } }).warningRows).toMatchObject([
    { label, warning: { cause: 'scale' } },
  ]);
});

it('asks for the direction of a unit column that holds only numbers', () => {
  expect(importRow({ Unit: '100' }).missingChoice).toBe('scaleMode');
});

it('reads both a unit column of numbers and one of units', () => {
  expect(importRow({ Unit: '100', 'Shown unit': 'bar' }, { scaleMode: 'divide' })).toMatchObject({
    scale: 0.01,
    unit: 'bar',
  });
});

it('does not apply the resolution in the unit of a float', () => {
  expect(importRow({ Type: 'floatbe', Unit: '0.01 bar' })).toMatchObject({
    register: { scale: 1, unit: 'bar' },
    warning: { cause: 'scale' },
  });
});

it('warns about a scale cell that may be the step of a setting', () => {
  expect(importRow({ Scale: '0.5 K' }).warning.reason).toContain('step');
});

it('warns about a remark that states another unit', () => {
  expect(importRow({ Unit: '0.1 A', Notes: 'Unit: 0.1 mA' }).warning.reason).toContain('“mA”');
});

it('does not warn about a remark that repeats the unit', () => {
  expect(importRow({ Unit: '0.1 °C', Notes: 'Unit: 0.1 ℃' }).scale).toBe(0.1);
});

it('warns about a number before the word factor', () => {
  const row = importRow({ Scale: '0.1', Notes: 'Apply a 1.07 probe factor' });
  expect(row.warning.cause).toBe('arithmetic');
});

it('does not warn about a power factor', () => {
  expect(importRow({ Scale: '0.1', Notes: 'Rated at 0.8 power factor' }).scale).toBe(0.1);
});

it.each([
  ['FlowGain', 1],
  ['Hours', 0],
])(
  'lists a row whose unit is %s, the name of another row, %d times under To check',
  (name, expectedCount) => {
    const text = `Address;Name;Type;Unit\n0;Flow;u16;${name}\n1;Level;u16;%\n2;${name};u16;`;
    expect(importText(text, CHOICES).warningRows).toHaveLength(expectedCount);
  },
);

it('warns about a remark that negates the applied scale', () => {
  expect(importRow({ Scale: '0.1', Notes: 'not divided by 10' }).warning.cause).toBe('arithmetic');
});

it('warns about a unit that only a range in a remark gives', () => {
  expect(importRow({ Notes: '0 - 16 bar' }).warning.reason).toContain('has no unit');
});
