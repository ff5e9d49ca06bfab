import * as fc from 'fast-check';

import { registerArbitrary } from '../../../test/helpers/data/registerArbitrary';
import { importText } from '../../../test/helpers/services/import';
import { loadTemplates } from '../../devices/templates';
import { createRegister } from '../../models/schema/register';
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
    // A CSV row always has a slave ID, and has a register count only for a string.
    const register = registerArbitrary.map((fields) => ({
      ...fields,
      slaveId: fields.slaveId ?? 1,
      registerCount: fields.dataType === 'string' ? fields.registerCount : null,
    }));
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
