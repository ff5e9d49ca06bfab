import { createSampleReading } from '../monitor/reading';
import { createRegister } from '../schema/register';
import { checkReading } from './report';

it.each([
  ['could not be read', undefined, { outcome: 'fail', reason: 'Scale not read' }],
  ['is not implemented', -32768, { outcome: 'unchecked', reason: 'No valid scale' }],
])('checks a register without limits whose exponent %s', (_name, exponent, expected) => {
  const register = createRegister({ id: 'r0', scaleFactorAddress: 1 });
  const reading = createSampleReading(register, { raw: [4], exponent }, 0);

  expect(checkReading(register, reading, true)).toEqual(expected);
});

it('does not check a write-only register', () => {
  const register = createRegister({ id: 'r0', readMode: 'never' });

  expect(checkReading(register, null, false)).toEqual({
    outcome: 'unchecked',
    reason: 'Write-only',
  });
});
