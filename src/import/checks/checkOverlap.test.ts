import { importText } from '../../../test/helpers/services/import';
import type { ImportChoices } from '../choices';

const CHOICES: ImportChoices = {
  addressing: 'zero-based',
  fc: 3,
  wordOrder: 'AB_CD',
  dataType: 'uint16',
  textLengthUnit: 'characters',
};

it.each(['string[8]', 'uint64'])('warns about each row without a type inside a %s', (type) => {
  const text = `Address;Name;Type\n10;Tag 1;${type}\n11;Tag 2;\n12;Tag 3;\n13;Tag 4;\n14;Mode;`;
  const { registers, warningRows } = importText(text, CHOICES);
  expect(warningRows.map(({ warning }) => warning.cause)).toEqual(Array(4).fill('overlap'));
  expect(registers).toMatchObject([{ label: 'Mode' }]);
});
