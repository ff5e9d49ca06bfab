import * as fc from 'fast-check';

import { importText } from '../../test/helpers/services/import';
import { loadTemplates } from '../devices/templates';
import { DATA_TYPES, WORD_ORDERS } from '../modbus/values/dataTypes';
import { createRegister, registerSchema } from '../models/schema/register';
import { formatProfileCsv } from './profileCsv';
import { formatProfileJson } from './profileJson';

const PROFILES = loadTemplates().map(({ profile }) => profile);

function removeIds(registers) {
  return registers.map((register) => ({ ...register, id: '' }));
}

describe('JSON', () => {
  it.each(PROFILES)('round-trips $name unchanged', (profile) => {
    const imported = importText(formatProfileJson(profile));
    expect({ ...imported.profile, registers: imported.registers }).toEqual(profile);
  });

  it('assigns new IDs to registers with duplicate IDs', () => {
    const register = createRegister({ id: 'a' });
    const text = formatProfileJson({ ...PROFILES[0], registers: [register, register] });
    expect(importText(text).registers).toMatchObject([{ id: 'row-1' }, { id: 'row-2' }]);
  });

  it('rejects a later format version', () => {
    expect(() => importText('{"version": 3, "registers": []}')).toThrow(
      'newer version of Twinlead',
    );
  });

  it('imports a hand-edited profile with a quoted version and null texts', () => {
    const registers = [{ ...createRegister({ id: 'a' }), unit: null }];
    const text = JSON.stringify({ ...PROFILES[0], version: '1', note: null, registers });
    expect(importText(text)).toMatchObject({ profile: { note: '' }, registers: [{ unit: '' }] });
  });
});

describe('CSV', () => {
  it.each(PROFILES)('round-trips the registers of $name', ({ registers }) => {
    expect(removeIds(importText(formatProfileCsv({ slaveId: 1, registers })).registers)).toEqual(
      removeIds(registers),
    );
  });

  it('includes the slave ID of the profile', () => {
    const text = formatProfileCsv({ ...PROFILES[0], slaveId: 7 });
    expect(importText(text).converter.commonSlaveId).toBe(7);
  });

  it.each(['=SUM(A1)', '+24 V', '-5 V', '@home', "'quoted'"])(
    'escapes the label %s as text',
    (label) => {
      const text = formatProfileCsv({
        slaveId: 1,
        registers: [createRegister({ id: 'a', label })],
      });
      expect(text).toContain(`,'${label},`);
      expect(importText(text).registers[0].label).toBe(label);
    },
  );

  it('round-trips arbitrary valid registers unchanged', () => {
    const text = fc.oneof(
      fc.string(),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
      fc.constantFrom(
        '-',
        'n/a',
        '0.1V',
        '# 1',
        'a\nb',
        '0=a; 1=b',
        'Address',
        'Coil',
        'u16',
        'a;1;b',
      ),
    );
    const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
    const bitField = fc.record({ bitOffset: fc.nat(15), bitCount: fc.integer({ min: 1, max: 8 }) });
    const labels = fc.dictionary(fc.integer().map(String), text, { maxKeys: 3 });
    const fields = fc.record({
      label: text,
      fc: fc.constantFrom(1, 2, 3, 3, 4),
      address: fc.nat(65535),
      dataType: fc.constantFrom(...DATA_TYPES),
      wordOrder: fc.constantFrom(...WORD_ORDERS),
      scale: fc.oneof(number, fc.constantFrom(1, -1, 10, 1.234)),
      offset: number,
      unit: text,
      slaveId: fc.integer({ min: 1, max: 255 }),
      valueLabels: labels,
      sentinelLabels: labels,
      bitLabels: labels,
      scaleFactorAddress: fc.option(fc.nat(65535), { freq: 2 }),
      decimalCount: fc.option(fc.nat(10)),
      displayFormat: fc.constantFrom('decimal', 'hex', 'bits'),
      group: text,
      description: text,
      isStarred: fc.boolean(),
      readMode: fc.constantFrom('cycle', 'once', 'never'),
      role: fc.constantFrom(null, 'slaveId', 'command'),
      isWritable: fc.boolean(),
      writeFc: fc.constantFrom(null, null, 5, 6, 16),
      minValue: fc.option(number),
      alarmHigh: fc.option(number),
    });
    const register = fc
      .tuple(fields, fc.oneof(fc.constant({}), bitField))
      .map(([base, bits]) => {
        const registerCount = base.dataType === 'string' ? 4 : null;
        return registerSchema.safeParse({ id: 'a', ...base, ...bits, registerCount }).data;
      })
      .filter(Boolean);
    fc.assert(
      fc.property(fc.array(register, { minLength: 1 }), (registers) => {
        const imported = importText(formatProfileCsv({ slaveId: 1, registers }));
        const importedRegisters = imported.registers.map((register) => ({
          ...register,
          slaveId: register.slaveId ?? imported.converter.commonSlaveId,
        }));
        expect(removeIds(importedRegisters)).toEqual(removeIds(registers));
      }),
      { numRuns: 200 },
    );
  });
});
