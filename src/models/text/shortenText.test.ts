import { shortenText } from './shortenText';

it('does not split a surrogate pair', () => {
  expect(shortenText('🔥'.repeat(20), 12)).toBe(`🔥…${'🔥'.repeat(10)}`);
});
