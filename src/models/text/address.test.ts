import { formatAddress, parseAddress } from './address';

describe.each([
  [3, 100, 'zeroBased', '100'],
  [3, 40001, 'zeroBased', '40001'],
  [3, 100, 'hex', '0x0064'],
  [3, 0, 'hex', '0x0000'],
  [5, 0, 'modicon', '00001'],
  [2, 0, 'modicon', '10001'],
  [4, 0, 'modicon', '30001'],
  [16, 9998, 'modicon', '49999'],
  [3, 9999, 'modicon', '410000'],
  [3, 65535, 'modicon', '465536'],
])('FC%d address %d in %s notation', (fc, address, notation, text) => {
  it(`is shown as ${text}`, () => {
    expect(formatAddress({ fc, address }, notation)).toBe(text);
  });

  it(`is parsed from ${text}`, () => {
    expect(parseAddress(text, fc, notation)).toEqual({ value: address });
  });
});

it('parses the six-digit reference 400001 as address 0', () => {
  expect(parseAddress('400001', 3, 'modicon')).toEqual({ value: 0 });
});

it.each(['30001', '40000', '465537', '12'])(
  'rejects %s as a holding register reference',
  (text) => {
    expect(parseAddress(text, 3, 'modicon')).toEqual({
      error: 'References of holding registers start at 40001',
    });
  },
);
