import { getRegisterCount } from '../modbus/values/dataTypes';
import { formatRegisterValue } from '../models/values/registerValue';
import { loadTemplates, searchTemplates } from './templates';

const templates = loadTemplates();

function getNames(matches) {
  return matches.map(({ profile }) => profile.name);
}

it('has ten templates, each with serial settings and a note', () => {
  expect(templates.filter(({ profile }) => profile.serialConfig && profile.note)).toHaveLength(10);
});

it('reads across gaps only on the Eastron meters', () => {
  expect(getNames(templates.filter(({ profile }) => profile.readAcrossGaps))).toEqual([
    'Eastron SDM630',
    'Eastron SDM120',
  ]);
});

it('decodes the PZEM-004T response published in Tasmota’s driver', () => {
  const words = [0x08d1, 0x006c, 0, 0x00f4, 0, 0x0026, 0, 0x01f4, 0x0064, 0];
  const values = searchTemplates(templates, 'PZEM-004T')[0]
    .profile.registers.filter(({ fc }) => fc === 4)
    .map((register) =>
      formatRegisterValue(
        register,
        words.slice(register.address, register.address + getRegisterCount(register)),
      ),
    );
  expect(values).toEqual(['225.7', '0.108', '24.4', '0.038', '50.0', '1.00', 'Off']);
});

it.each([
  ['sdm 630', ['Eastron SDM630']],
  ['pzem016', ['Peacefair PZEM-004T v3']],
  ['SOLAR', ['EPEver Tracer', 'Renogy Rover']],
  ['DDSU666', []],
])('finds for %s the templates %j', (query, names) => {
  expect(getNames(searchTemplates(templates, query))).toEqual(names);
});
