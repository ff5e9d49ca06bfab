import { importText } from '../../../test/helpers/services/import';

function importMap(item, fields = {}) {
  const registers = [{ name: 'Flow', area: 'holding', address: 10, type: 'uint16', ...item }];
  return importText(
    JSON.stringify({ mbmap: 2, vendor: 'Acme', model: 'F1', registers, ...fields }),
  );
}

it('reads the connection defaults, with even parity unless stated', () => {
  expect(
    importMap({}, { unit_id: 7, baudrate: 19200, max_read_registers: 20 }).profile,
  ).toMatchObject({
    name: 'Acme F1',
    slaveId: 7,
    maxReadCount: 20,
    serialConfig: { baudRate: 19200, dataBits: 8, parity: 'even', stopBits: 1 },
  });
});

it.each([
  ['a 1-based hex address', { address: '0x10' }, { address_base: 1 }, { address: 15 }],
  [
    'the word order of the file',
    { type: 'uint32' },
    { word_order: 'little' },
    { wordOrder: 'CD_AB' },
  ],
  [
    'each order on its own',
    { type: 'uint32', word_order: 'little' },
    { byte_order: 'little' },
    { wordOrder: 'DC_BA' },
  ],
  [
    'a bool bit without the byte order',
    { type: 'bool', bit: 3 },
    { byte_order: 'little' },
    { dataType: 'uint16', bitOffset: 3, bitCount: 1, wordOrder: 'AB_CD' },
  ],
  ['a bit field', { bit: 4, bits: 2 }, {}, { bitOffset: 4, bitCount: 2 }],
  ['a write-only register', { access: 'W' }, {}, { isWritable: true, readMode: 'never' }],
  ['a serial number', { role: 'serial' }, {}, { role: 'serialNumber', readMode: 'once' }],
  [
    'a group and a description',
    { group: 'Pump', description: 'At the outlet' },
    {},
    { group: 'Pump', description: 'At the outlet' },
  ],
  ['a whole register when bit has no effect', { bit: 4 }, {}, { bitOffset: null }],
  ['no access as read-only', {}, {}, { isWritable: false }],
  [
    'write limits',
    { access: 'RW', write_min: 5, write_max: 30 },
    {},
    { isWritable: true, minValue: 5, maxValue: 30 },
  ],
  [
    'sentinels',
    {},
    { sentinels: { uint16: { '0xFFFF': 'Absent' } } },
    { sentinelLabels: { 65535: 'Absent' } },
  ],
  [
    'an enum over the sentinels',
    { enum: 'state' },
    { enums: { state: { '0x1': 'Run' } }, sentinels: { uint16: { 1: 'Low', '0xFFFF': 'Absent' } } },
    { valueLabels: { 1: 'Run' }, sentinelLabels: expect.not.objectContaining({ 1: 'Low' }) },
  ],
  [
    'a firmware range into the label',
    { firmware_min: '2.1' },
    {},
    { label: 'Flow (firmware from 2.1)' },
  ],
])('reads %s', (_, item, fields, expected) => {
  expect(importMap(item, fields).registers).toMatchObject([expected]);
});

it.each([
  [{ scale_factor: 'W_SF' }, 'not an int16 register'],
  [{ read_alone: true }, 'a request of its own'],
  [{ type: 'bool' }, 'needs "bit"'],
  [{ type: 'int16', bit: 0, bits: 4 }, 'needs the type uint16'],
  [{ enum: 'toString' }, 'no enum named'],
  [{ area: 'Holding' }, 'area'],
])('skips a register with %j', (item, reason) => {
  expect(importMap(item).skippedRows).toMatchObject([
    { line: 1, label: 'Flow', reason: expect.stringContaining(reason) },
  ]);
});

it.each([
  ['skips a code in the second word of a 32-bit value', {}, 1],
  ['keeps a code after a 32-bit value', { address: 12 }, 0],
  ['keeps a code at the same address of another table', { area: 'input' }, 0],
  ['keeps a bit field in the second word of a 32-bit value', { bit: 0, bits: 2 }, 0],
  ['keeps a code that replaces a 32-bit value in later firmware', { firmware_min: '2' }, 0],
])('%s', (_, fields, skippedCount) => {
  const registers = [
    { name: 'Voltage', area: 'holding', address: '0x0A', type: 'int32' },
    { name: 'Model', area: 'holding', address: 11, type: 'uint16', enum: { 1: 'F1' }, ...fields },
  ];

  expect(importMap({}, { registers }).skippedRows).toHaveLength(skippedCount);
});

it.each([
  [{ mbmap: 3 }, 'mbmap version 3'],
  [{ word_order: 'middle' }, 'word_order'],
])('rejects a map with %j', (fields, cause) => {
  expect(() => importMap({}, fields)).toThrow(cause);
});

it('resolves a scale factor to the address of its register', () => {
  const registers = [
    { name: 'Power', area: 'holding', address: 84, type: 'int16', scale_factor: 'W_SF' },
    { name: 'W_SF', area: 'holding', address: 85, type: 'int16' },
  ];
  expect(importMap({}, { registers, address_base: 1 }).registers[0].scaleFactorAddress).toBe(84);
});

it('skips a register whose scale factor is in another table', () => {
  const registers = [
    { name: 'Power', area: 'holding', address: 84, type: 'int16', scale_factor: 'W_SF' },
    { name: 'W_SF', area: 'input', address: 85, type: 'int16' },
  ];
  expect(importMap({}, { registers }).skippedRows).toMatchObject([{ label: 'Power' }]);
});

it('rejects a map whose shared enum expands beyond the size limit', () => {
  const fault = Object.fromEntries(Array.from({ length: 5000 }, (_, code) => [code, 'Fault']));
  const register = { name: 'Fault', area: 'input', address: 0, type: 'uint16', enum: 'fault' };
  const fields = { enums: { fault }, registers: new Array(1000).fill(register) };
  expect(() => importMap({}, fields)).toThrow('more than 5 MB');
});
