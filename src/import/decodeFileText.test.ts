import { decodeFileText } from './decodeFileText';

it.each(['utf8', 'latin1'])(
  'decodes English text with one non-ASCII character from %s',
  (encoding) => {
    const text = `${'The temperature in the tank,100,int16,C\n'.repeat(30)}Outlet,1,int16,°C\n`;
    expect(decodeFileText(Uint8Array.from(Buffer.from(text, encoding)))).toBe(text);
  },
);
