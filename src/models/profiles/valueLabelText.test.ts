import { parseValueLabels } from './valueLabelText';

it('parses either separator, hex values and empty lines', () => {
  expect(parseValueLabels('0 = Stopped\n\n0x10: Fault: overload \n-1=Off')).toEqual({
    value: { 0: 'Stopped', 16: 'Fault: overload', '-1': 'Off' },
  });
});

it('names the line that has no value', () => {
  expect(parseValueLabels('0 = Stopped\nRunning').error).toMatch(/^Line 2: write one value/);
});

it('refuses two labels on one line', () => {
  expect(parseValueLabels('0 = Stopped, 1 = Running').error).toMatch(/^Line 1: write one value/);
});

it('keeps an equals sign inside a label', () => {
  expect(parseValueLabels('1 = Speed = 0')).toEqual({ value: { 1: 'Speed = 0' } });
});

it('refuses a second label for one value', () => {
  expect(parseValueLabels('1 = On\n01 = Running')).toEqual({
    error: 'Line 2: 1 already has a label',
  });
});
