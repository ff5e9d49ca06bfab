/** The end often tells two texts apart, as the "(2)" of a copy does. */
const SUFFIX_LENGTH = 10;

/** Returns text with an ellipsis in place of its middle, if it is longer than maxLength. */
export function shortenText(text: string, maxLength: number): string {
  const characters = [...text];
  const start = characters.slice(0, maxLength - SUFFIX_LENGTH - 1).join('');
  return characters.length > maxLength
    ? `${start}…${characters.slice(-SUFFIX_LENGTH).join('')}`
    : text;
}
