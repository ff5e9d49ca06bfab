import { importRow, importText } from '../../../test/helpers/services/import';

it.each([
  ['bit', '0x1', 0, 1],
  ['bit', '0xFFFF', 0, 16],
  ['u16', '0x0300', 8, 2],
])('reads a %s with the mask %s as a bit field', (Type, Mask, bitOffset, bitCount) => {
  expect(importRow({ Type, Mask })).toMatchObject({ dataType: 'uint16', bitOffset, bitCount });
});

it.each(['0xFFFF', 'Word 0'])('reads the whole value for the mask %s', (Mask) => {
  expect(importRow({ Type: 's16', Mask })).toMatchObject({ dataType: 'int16', bitOffset: null });
});

it.each(['0x0005', '16', 'Word 2'])('warns about the mask %s, which is not applied', (Mask) => {
  expect(importRow({ Mask }).warning.reason).toContain(`mask “${Mask}”`);
});

it('offers the bit mask field for hex cells that divide one address', () => {
  const text = 'Address;Name;Type;Maski\n7;Pump;u16;0x0002\n7;Fan;u16;0x0004';
  const [question] = importText(text).converter.fileQuestions;
  expect(question.answers.map(({ label }) => label)).toContain('Bit mask');
});

describe('a type that the user defines as uint16', () => {
  const definition = { dataType: 'uint16', scale: 1 };

  it.each([
    ['bit0', 0, 1],
    ['bits 4-7', 4, 4],
  ])('is held as a bit field if its name is %s', (Type, bitOffset, bitCount) => {
    const typeDefinitions = new Map([[Type, definition]]);
    expect(importRow({ Type }, { typeDefinitions })).toMatchObject({
      register: { bitOffset, bitCount },
      warning: { cause: 'cell' },
    });
  });

  it('is a whole register if its name is bit16', () => {
    const typeDefinitions = new Map([['bit16', definition]]);
    expect(importRow({ Type: 'bit16' }, { typeDefinitions }).bitOffset).toBeNull();
  });
});
