import { getTextSpans } from './logText';

it.each([
  ['decodes UTF-8', '25\xc2\xb0C', 'ascii', '25°C'],
  ['names control bytes', 'a\tb\x07\r\n', 'both', 'a<TAB>b<07><CR><LF>'],
  ['shows an incomplete character as a byte', '25\xc2', 'ascii', '25<C2>'],
  ['shows both bytes of a C1 control character', '\xc2\x85', 'ascii', '<C2><85>'],
  ['shows binary bytes by value', '\x01\x03A\x84', 'ascii', '<01><03>A<84>'],
  ['shows binary bytes as dots beside the hex', '\x01\x03A\x84', 'both', '..A.'],
  ['keeps an escape sequence inside binary data', '\x01\x1b[31m', 'ascii', '<01><ESC>[31m'],
  ['keeps the text after an interrupted sequence', '\x1b[\x1b[HT=25', 'ascii', '<ESC>[ T=25'],
])('%s', (_title, bytes, mode, expectedText) => {
  expect(getTextSpans(bytes, mode)).toEqual([{ text: expectedText, ansiColor: null }]);
});

it('converts ANSI sequences to colours', () => {
  expect(getTextSpans('\x1b[0;31mE (5) failed\x1b[0m\n', 'ascii')).toEqual([
    { text: 'E (5) failed', ansiColor: 'ansi-red' },
    { text: '<LF>', ansiColor: null },
  ]);
});
