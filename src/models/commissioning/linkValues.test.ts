import { createRegister } from '../schema/register';
import { decodeLinkValue, listLinkValues } from './linkValues';

it.each([
  ['baudRate', '9600', { baudRate: 9600 }],
  ['baudRate', '19,200 bps', { baudRate: 19200 }],
  ['baudRate', '115.2 kBaud', { baudRate: 115200 }],
  ['baudRate', '9,6k', { baudRate: 9600 }],
  ['baudRate', 'Auto', null],
  ['baudRate', '19.2', null],
  ['parity', '8E1', { dataBits: 8, parity: 'even', stopBits: 1 }],
  ['parity', '7,N,2 (ASCII)', { dataBits: 7, parity: 'none', stopBits: 2, framing: 'ascii' }],
  ['parity', 'Odd', { parity: 'odd' }],
  ['parity', 'No parity, two stop bits', { parity: 'none', stopBits: 2 }],
  ['parity', 'Mark', null],
])('reads the %s label "%s"', (role, label, expectedSetting) => {
  const register = createRegister({ id: 'r', role, valueLabels: { 3: label } });

  expect(decodeLinkValue(register, { raw: [3] })?.setting ?? null).toEqual(expectedSetting);
});

it('offers no baud rate for a write-only register without labels', () => {
  expect(listLinkValues(createRegister({ id: 'r', role: 'baudRate', readMode: 'never' }))).toEqual(
    [],
  );
});
