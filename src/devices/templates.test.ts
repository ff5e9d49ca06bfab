import { getRegisterCount } from '../modbus/values/dataTypes';
import { resolveDraft } from '../models/profiles/registerDraft';
import { formatValueWithUnit } from '../models/values/registerDisplay';
import { parseWriteInput } from '../models/values/writeInput';
import { loadTemplates, searchTemplates } from './templates';

const templates = loadTemplates();

function getNames(matches) {
  return matches.map(({ profile }) => profile.name);
}

it('has eleven templates, each with serial settings and a note', () => {
  expect(templates.filter(({ profile }) => profile.serialConfig && profile.note)).toHaveLength(11);
});

it('reads across gaps only on the Eastron meters', () => {
  expect(getNames(templates.filter(({ profile }) => profile.readAcrossGaps))).toEqual([
    'Eastron SDM630',
    'Eastron SDM120',
  ]);
});

/** Returns the displayed values, by label, of the registers that words cover from address on. */
function decodeResponse(name, fc, address, words) {
  const [{ profile }] = searchTemplates(templates, name);
  return Object.fromEntries(
    profile.registers
      .filter((register) => register.fc === fc && register.address - address in words)
      .map((register) => {
        const raw = words.slice(register.address - address).slice(0, getRegisterCount(register));
        return [register.label, formatValueWithUnit(register, { raw })];
      }),
  );
}

it('decodes the PZEM-004T response published in Tasmota’s driver', () => {
  const words = [0x08d1, 0x006c, 0, 0x00f4, 0, 0x0026, 0, 0x01f4, 0x0064, 0];

  expect(decodeResponse('PZEM-004T', 4, 0, words)).toEqual({
    Voltage: '225.7 V',
    Current: '0.108 A',
    Power: '24.4 W',
    Energy: '0.038 kWh',
    Frequency: '50.0 Hz',
    'Power factor': '1.00',
    'Power alarm': 'Off',
  });
});

it('decodes the two sign-magnitude bytes of Renogy’s temperature register', () => {
  expect(decodeResponse('Renogy', 3, 259, [0x1985])).toEqual({
    'Controller temperature': '25 °C',
    'Battery temperature': '-5 °C',
  });
});

describe.each(templates)('$profile.name', ({ profile }) => {
  it('has every register in a group', () => {
    expect(profile.registers.filter(({ group }) => group === '')).toEqual([]);
  });

  it('is unchanged by a pass through the register editor', () => {
    expect(profile.registers.map((register) => resolveDraft(register).register)).toEqual(
      profile.registers,
    );
  });
});

it.each([
  ['Slave ID', '1.5'],
  ['Parity and stop bits', '7.5'],
  ['Baud rate', '9600'],
])('rejects a write of the SDM630’s %s as %s', (label, text) => {
  const [{ profile }] = searchTemplates(templates, 'SDM630');
  const register = profile.registers.find((candidate) => candidate.label === label);

  expect(parseWriteInput(text, register)).toEqual({ error: expect.any(String) });
});

it.each([
  ['sdm 630', ['Eastron SDM630']],
  ['pzem016', ['Peacefair PZEM-004T v3']],
  ['SOLAR', ['EPEver Tracer', 'Renogy Rover']],
  ['DDSU666', []],
])('finds for %s the templates %j', (query, names) => {
  expect(getNames(searchTemplates(templates, query))).toEqual(names);
});
