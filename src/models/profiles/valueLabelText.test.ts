import { parseValueLabels } from './valueLabelText';

it.each([
  ['a colon as the separator', '16: Fault: overload ', { 16: 'Fault: overload' }],
  ['a hex value', '0x10 = Fault', { 16: 'Fault' }],
  ['a negative value', '-1=Off', { '-1': 'Off' }],
  ['a different separator on each line', '0 = Stopped\n1: Running', { 0: 'Stopped', 1: 'Running' }],
  ['an empty line', '0 = Stopped\n\n1 = Running', { 0: 'Stopped', 1: 'Running' }],
])('parses %s', (_title, text, expected) => {
  expect(parseValueLabels(text)).toEqual({ value: expected });
});

it('reports the line that has no value', () => {
  expect(parseValueLabels('0 = Stopped\nRunning').error).toMatch(/^Line 2: Write one value/);
});

it.each([
  '0 = Stopped, 1 = Running',
  '0: Stopped, 1: Running',
  '0=Stopped;0x1=Running',
  '0 = Stopped,\n1 = Running',
])('parses the list %j', (text) => {
  expect(parseValueLabels(text)).toEqual({ value: { 0: 'Stopped', 1: 'Running' } });
});

it('parses a list whose later values have a sign', () => {
  expect(parseValueLabels('0 = Stop, +1 = Forward, −1 = Reverse')).toEqual({
    value: { 0: 'Stop', 1: 'Forward', '-1': 'Reverse' },
  });
});

it.each([
  '0=Stopped 1=Running',
  '0=1200 1=2400',
  '0=Off/1=On',
  '0: Alarm 1: Overheat',
  '0:1200 1:2400',
  '0: Off 1: 50 Hz',
  '0=Stop +1=Forward',
])('rejects the ambiguous line %j', (text) => {
  expect(parseValueLabels(text).error).toMatch(/^Line 1: Give each value a line of its own/);
});

it.each([
  ['0: Alarm 1: Overheat', '='],
  ['0 = Speed 1 = low', ':'],
])('suggests the other separator for %j', (text, expectedSeparator) => {
  expect(parseValueLabels(text).error).toContain(`write “${expectedSeparator}” after 0`);
});

it.each([
  ['0 = Alarm 1: Overheat', 'Alarm 1: Overheat'],
  ['0: Speed 1 = low', 'Speed 1 = low'],
])('parses %j as one label', (text, expectedLabel) => {
  expect(parseValueLabels(text)).toEqual({ value: { 0: expectedLabel } });
});

it.each(['0 = Off, 1-3 = Fault', '0: Off; 1~247: Address', '0 = Off, 0AH = Fault'])(
  'rejects the range or hex suffix in %j',
  (text) => {
    expect(parseValueLabels(text).error).toMatch(/^Line 1: Write one value/);
  },
);

it('reads a comma in the first value as a decimal comma', () => {
  expect(parseValueLabels('0,5: Ratio 1:2')).toEqual({ value: { 0.5: 'Ratio 1:2' } });
});

it('keeps an equals sign inside a label', () => {
  expect(parseValueLabels('1 = Speed = 0')).toEqual({ value: { 1: 'Speed = 0' } });
});

it('keeps a quantity with a unit before an equals sign inside a label', () => {
  expect(parseValueLabels('1 = Analog, 10V = 50 Hz').value).toEqual({ 1: 'Analog, 10V = 50 Hz' });
});

it('rejects a second label for one value', () => {
  expect(parseValueLabels('1 = On\n01 = Running')).toEqual({
    error: 'Line 2: 1 already has a label',
  });
});

it.each([
  [
    'another line is added',
    '1 = Auto, 2 = day only\n3 = Off',
    { 1: 'Auto, 2 = day only', 3: 'Off' },
  ],
  ['it is edited', '1 = Auto, 2 = by day', { 1: 'Auto, 2 = by day' }],
])('does not split a stored label when %s', (_title, text, expected) => {
  expect(parseValueLabels(text, { 1: 'Auto, 2 = day only' })).toEqual({ value: expected });
});
