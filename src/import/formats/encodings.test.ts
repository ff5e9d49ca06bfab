import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { findEncodingCandidates } from './encodings';

it('detects the encoding if all likely encodings decode to the same text', () => {
  const text = `${'The temperature in the tank,100,int16,C\n'.repeat(30)}Outlet,1,int16,°C\n`;
  expect(findEncodingCandidates(Buffer.from(text, 'latin1')).detectedEncoding).toBe('windows-1252');
});

it.each([
  ['windows-1251', 'Напряжение', createSinglebyteEncoder],
  ['gb18030', '温度', createMultibyteEncoder],
  ['euc-kr', '온도', createMultibyteEncoder],
])(
  'offers a sample line in %s for a short table with one non-ASCII word',
  (encoding, label, createEncoder) => {
    const bytes = createEncoder(encoding)(`Name,Address,Type\n${label},0,u16\nPressure,1,u16`);
    const { detectedEncoding, exampleLines } = findEncodingCandidates(bytes);
    expect([detectedEncoding, exampleLines.get(encoding)]).toEqual([undefined, `${label},0,u16`]);
  },
);

it('asks about a file that is too large for detection', () => {
  const bytes = Buffer.from('Volume,100,int16,m³\n'.repeat(6000), 'latin1');
  expect(findEncodingCandidates(bytes).detectedEncoding).toBeUndefined();
});

it('asks if the likely encoding does not define a byte, as for a DOS file', () => {
  const bytes = Buffer.from('0;R\x81cklauftemperatur f\x81r die Heizung und das Wasser', 'latin1');
  expect(findEncodingCandidates(bytes).detectedEncoding).toBeUndefined();
});

it('offers an encoding that detection does not know', () => {
  const { exampleLines } = findEncodingCandidates(Buffer.from('0;\x92\xae\xaa', 'latin1'));
  expect(exampleLines.get('ibm866')).toBe('0;Ток');
});

it('prefers a sample line that also differs in the unlikely encodings', () => {
  const bytes = createSinglebyteEncoder('windows-1250')('Teplota čidla;0\nPrůtok čidla;1');
  const { exampleLines } = findEncodingCandidates(bytes);
  expect(exampleLines.get('windows-1250')).not.toBe(exampleLines.get('windows-1257'));
});
