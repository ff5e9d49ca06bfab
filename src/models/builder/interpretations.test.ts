import { listInterpretations, selectPlausibleInterpretations } from './interpretations';

const BLOCK = { slaveId: 3, fc: 3, address: 10 };

function getTextsByFormat(block) {
  return Object.fromEntries(
    listInterpretations(block).map(({ formatName, text }) => [formatName, text]),
  );
}

it('interprets one register only as the types that fit it', () => {
  expect(getTextsByFormat({ ...BLOCK, values: [0xff01] })).toEqual({
    uint16: '65281',
    'uint16 BA': '511',
    int16: '-255',
    'int16 BA': '511',
    text: 'ÿ·',
    'text BA': '·ÿ',
    'sign-magnitude 16': '-32513',
    'sign-magnitude 16 BA': '511',
  });
});

it('interprets four registers as an exact 64-bit integer in each order', () => {
  expect(getTextsByFormat({ ...BLOCK, values: [0x20, 0, 0, 1] })).toMatchObject({
    'uint64 AB CD': '9007199254740993',
    'uint64 CD AB': '281474976710688',
    'uint64 BA DC': '2305843009213694208',
    'uint64 DC BA': '72057594037936128',
  });
});

it.each([
  ['float32 AB CD', '230.8', [0x4366, 0xcccd, 0x4367, 0x199a]],
  ['float32 CD AB', '230.8', [0xcccd, 0x4366]],
  ['float32 DC BA', '42.5', [0x0000, 0x2a42]],
  ['uint16', '253', [253, 601, 0, 0]],
  ['text', 'EM540', [0x454d, 0x3534, 0x3000]],
])('ranks %s first for %s', (formatName, text, values) => {
  const [first] = selectPlausibleInterpretations(listInterpretations({ ...BLOCK, values }));

  expect(first).toMatchObject({ formatName, text });
});

it('lists a float of eight digits, as Scan registers does', () => {
  const interpretations = selectPlausibleInterpretations(
    listInterpretations({ ...BLOCK, values: [0x4b98, 0x9680] }),
  );

  expect(interpretations.at(-1)).toMatchObject({ formatName: 'float32 AB CD', text: '20000000' });
});
