import { parseSlaveIdList } from './slaveIdList';

it.each(['1-3, 12', '1-3,12', ' 1 – 3; 12, ', '12 1 2 3', '1-3, 2, 0x0C'])('parses %j', (text) => {
  expect(parseSlaveIdList(text, false)).toEqual({ value: [1, 2, 3, 12] });
});

it.each([
  ['', /such as 1-8, 12/],
  ['1-', /such as 1-8, 12/],
  ['1-3-5', /such as 1-8, 12/],
  ['1.5', /such as 1-8, 12/],
  ['8-1', /lower ID first: 1-8/],
  ['0-3', /minimum is 1/],
  ['1-99999999', /maximum is 247/],
  ['250', /allow it in Settings/],
])('rejects %j', (text, expected) => {
  expect(parseSlaveIdList(text, false).error).toMatch(expected);
});
