import { FakeClock } from '../../fakes/FakeClock';
import { createInverter } from './inverter';

it.each([
  ['the marker SunS', 40000, [0x5375, 0x6e53]],
  ['the common model', 40002, [1, 65]],
  ['the single-phase inverter model', 40069, [101, 50]],
  ['the controls model', 40121, [123, 24]],
  ['the end model', 40147, [0xffff, 0]],
])('has %s at %i', (_name, address, words) => {
  expect(createInverter(1, new FakeClock()).holdingRegisters.getValues(address, 2)).toEqual(words);
});
