import { createRegister } from '../schema/register';
import { hasTrend } from './trend';

it.each([
  ['a plain number', {}],
  ['a measurement with one labelled value', { unit: 'Hz', valueLabels: { 0: 'Off' } }],
])('%s has a trend', (_name, fields) => {
  expect(hasTrend(createRegister({ id: 'r0', ...fields }))).toBe(true);
});

it.each([
  ['a serial number', { dataType: 'uint32', role: 'serialNumber' }],
  ['a labelled state', { valueLabels: { 0: 'Stopped', 1: 'Running' } }],
  ['a status word', { displayFormat: 'hex' }],
  ['a single bit', { bitOffset: 3, bitCount: 1 }],
  ['a value that is read once', { readMode: 'once' }],
])('%s has no trend', (_name, fields) => {
  expect(hasTrend(createRegister({ id: 'r0', ...fields }))).toBe(false);
});
