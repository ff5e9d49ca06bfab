function normalizeText(text: string): string {
  return text.toLowerCase().replaceAll('-', '');
}

/** Returns a test for text that contains every word of query, whatever its letter case and hyphens. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const words = normalizeText(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
