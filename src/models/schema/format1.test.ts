import { migrateFormat1 } from './format1';

function migrateRegister(register, version = 1) {
  migrateFormat1({ version, registers: [register] });
  return register;
}

it.each([
  ['Slave ID', 20, { role: 'slaveId', readMode: 'once' }],
  ['Slave ID (slave 2)', 257, { role: 'slaveId', readMode: 'once' }],
  ['Parity and stop bits', 18, { role: 'parity', readMode: 'once' }],
  ['Control word', 99, { role: 'command', readMode: 'cycle' }],
])('assigns a role to the template register %s at %d', (label, address, expected) => {
  expect(migrateRegister({ label, fc: 3, address })).toMatchObject(expected);
});

it.each([
  { label: 'Setpoint', fc: 3, address: 20 },
  { label: 'Slave ID', fc: 3, address: 21 },
  { label: 'Slave ID', fc: 4, address: 20 },
])('assigns no role to %j', (register) => {
  expect(migrateRegister(register).role).toBeUndefined();
});

it('does not restore a role that was removed in format 2', () => {
  expect(migrateRegister({ label: 'Slave ID', fc: 3, address: 20 }, 2).role).toBeUndefined();
});
