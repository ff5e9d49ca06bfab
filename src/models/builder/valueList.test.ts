import { parseCoilStates, splitValueList } from './valueList';

it.each([
  [' 1 2\t3\r\n\r\n4; 5, 6,', 'uint16', ['1', '2', '3', '4', '5', '6']],
  ['1;2;;\n;;;\n3\t\t', 'uint16', ['1', '2', '3']],
  ['7\r\n9\r\n\r\n', 'uint16', ['7', '9']],
  ['\n7 9', 'uint16', ['7', '9']],
  ['\t1, 2,\n\t3, 4', 'uint16', ['1', '2', '3', '4']],
  ['1;2;\n3;4;\n5', 'uint16', ['1', '2', '3', '4', '5']],
  ['1;2;3\n4;;\n', 'uint16', ['1', '2', '3', '4']],
  ['37,5 1.5', 'float32', ['37,5', '1.5']],
  ['1,2,3', 'uint16', ['1', '2', '3']],
  ['10,50,100', 'uint16', ['10', '50', '100']],
  ['1, 2,\n3, 4, 5', 'uint16', ['1', '2', '3', '4', '5']],
  ['1,\t2', 'uint16', ['1', '2']],
  ['0x10,0x20', 'uint16', ['0x10', '0x20']],
  ['1.5,2.5', 'float32', ['1.5', '2.5']],
  ['1,5; 2,5', 'float32', ['1,5', '2,5']],
])('splits %j as %s', (text, dataType, value) => {
  expect(splitValueList(text, { dataType })).toEqual({ value });
});

it.each([
  ['16384,0', 'uint16'],
  ['100,200,300', 'uint32'],
  ['1,500.5', 'float32'],
  ['1.500,5', 'float32'],
  ['2,50,000', 'uint32'],
])('rejects the ambiguous comma in %s as %s', (text, dataType) => {
  expect(splitValueList(text, { dataType }).error).toBe(
    `The comma in ${text} is unclear. Put a space after it if it separates values.`,
  );
});

it.each([
  ['1\u00a0500', 'uint16'],
  ['12\u202f345,5', 'float32'],
])('rejects the thousands space that a spreadsheet puts in %s', (text, dataType) => {
  expect(splitValueList(`7\n${text}`, { dataType }).error).toBe(
    `The space in ${text} is unclear. Remove it if it separates thousands.`,
  );
});

it.each(['1,2,3,\n4,5', '4,5\n1.5,2'])(
  'takes no comma for a decimal comma in %j, where another separates values',
  (text) => {
    expect(splitValueList(text, { dataType: 'float32' }).error).toMatch(/^The comma in 4,5 /);
  },
);

it.each(['7;;9', '7,,9', '7, , 9', '7\t\t9', ';7;9', ',7', '1\t2\t3\n\t5\t6'])(
  'rejects the empty cell in %j',
  (text) => {
    expect(splitValueList(text, { dataType: 'uint16' }).error).toBe(
      'The list has an empty cell. Enter its value, or remove the extra separator.',
    );
  },
);

it.each(['7\n\n9', '\r\n7\r\n9', '7\r\n \r\n\r\n9\r\n'])(
  'skips the empty lines of the column %j',
  (text) => {
    expect(splitValueList(text, { dataType: 'uint16' })).toEqual({ value: ['7', '9'] });
  },
);

it('skips the empty lines between groups of coils', () => {
  expect(parseCoilStates('\n10\n\n01\n')).toEqual({ value: [1, 0, 0, 1] });
});

it('rejects an empty list', () => {
  expect(splitValueList(' \n', { dataType: 'uint16' })).toEqual({
    error: 'Enter at least one value',
  });
});
