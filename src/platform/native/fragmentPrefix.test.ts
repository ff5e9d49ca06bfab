import { createFragmentPrefixRemover } from './fragmentPrefix';

function removePrefixes(...notifications) {
  const removePrefix = createFragmentPrefixRemover();
  return notifications.map((text) => Buffer.from(removePrefix(Buffer.from(text))).toString());
}

it('removes the prefix from each fragment of a sequence', () => {
  expect(removePrefixes('##\x02\x010123456789abcdef', '##\x02\x02tail')).toEqual([
    '0123456789abcdef',
    'tail',
  ]);
});

it('continues a sequence after a lost fragment', () => {
  expect(removePrefixes('##\x03\x010123456789abcdef', '##\x03\x03tail')[1]).toBe('tail');
});

it('does not continue a sequence that has ended', () => {
  expect(removePrefixes('##\x02\x010123456789abcdef', '##\x02\x02a', '##\x02\x02b')[2]).toBe(
    '##\x02\x02b',
  );
});

it.each(['##', '####################', '## Heading of a report', '##\x02\x01short'])(
  'returns the unfragmented data %j unchanged',
  (text) => {
    expect(removePrefixes(text)).toEqual([text]);
  },
);
