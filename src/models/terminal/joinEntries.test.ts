import { joinEntries } from './joinEntries';

const createEntries = (firstId, texts) =>
  texts.map((bytes, index) => ({ id: firstId + index, bytes }));

it.each([
  ['overlap', createEntries(1, ['bc', 'd']), ['a', 'bc', 'd']],
  ['are adjacent', createEntries(2, ['d']), ['a', 'b', 'd']],
  ['have a gap', createEntries(5, ['g']), ['a', 'b', 'The log limit dropped 3 lines here', 'g']],
])('joins states that %s', (_title, laterEntries, expectedTexts) => {
  const entries = joinEntries(createEntries(0, ['a', 'b']), laterEntries);

  expect(entries.map(({ bytes, note }) => note ?? bytes)).toEqual(expectedTexts);
});
