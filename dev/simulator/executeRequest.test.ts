import { createDrive } from './devices/drive';
import { createEnergyMeter } from './devices/energyMeter';
import { createRelayBoard } from './devices/relayBoard';
import { createSensor } from './devices/sensor';
import { executeRequest } from './executeRequest';
import { createSimpleSlave } from './simpleSlave';

function parseHex(hex) {
  return hex.split(' ').map((pair) => parseInt(pair, 16));
}

function executeHex(slave, hex) {
  return executeRequest(slave, Uint8Array.from(parseHex(hex)), 0);
}

it.each([
  ['the temperature and humidity', createSensor(1, null), '04 00 01 00 02', '04 04 00 FD 01 E2'],
  ['an unmapped address', createSensor(1, null), '03 00 64 00 01', '83 02'],
  ['a write to a read-only register', createSensor(1, null), '06 00 00 00 01', '86 02'],
  ['an unknown function code', createSensor(1, null), '41', 'C1 01'],
  ['a truncated request', createSensor(1, null), '03 00', '83 03'],
  ['an invalid coil value', createRelayBoard(2), '05 00 00 12 34', '85 03'],
  ['the uint64 counter', createDrive(3), '03 00 08 00 04', '03 08 00 20 00 00 00 00 00 01'],
  ['FC23, writing first', createDrive(3), '17 00 02 00 01 00 02 00 01 02 00 7B', '17 02 00 7B'],
  ['the mains frequency', createEnergyMeter(1), '04 00 46 00 02', '04 04 42 48 00 00'],
  ['an odd meter address', createEnergyMeter(1), '04 00 01 00 02', '84 02'],
  ['a meter read of 82 registers', createEnergyMeter(1), '04 00 00 00 52', '84 03'],
  ['a meter read of one register', createEnergyMeter(1), '04 00 00 00 01', '04 02 00 70'],
])('answers %s', (_, slave, request, expected) => {
  expect(executeHex(slave, request)).toEqual(parseHex(expected));
});

it.each([
  ['05 00 02 FF 00', createRelayBoard(2), '01 00 00 00 08', '01 01 04'],
  ['0F 00 01 00 03 01 05', createRelayBoard(2), '01 00 00 00 08', '01 01 0A'],
  ['06 00 02 00 7B', createDrive(3), '03 00 02 00 01', '03 02 00 7B'],
  ['10 00 00 00 02 04 41 F0 00 00', createDrive(3), '03 00 06 00 02', '03 04 41 F0 00 00'],
])('confirms and applies the write %s', (write, slave, read, expected) => {
  expect(executeHex(slave, write)).toEqual(parseHex(write).slice(0, 5));
  expect(executeHex(slave, read)).toEqual(parseHex(expected));
});

it('continues the identification in a second response', () => {
  const slave = createSimpleSlave(1, { identification: ['A', 'B', 'C', 'D'] });

  expect(executeHex(slave, '2B 0E 01 00')).toEqual(
    parseHex('2B 0E 01 82 FF 02 02 00 01 41 01 01 42'),
  );
  expect(executeHex(slave, '2B 0E 01 02')).toEqual(parseHex('2B 0E 01 82 00 00 01 02 01 43'));
});

it('sends no response for an unmapped address with ignoresUnmappedAddresses', () => {
  const slave = createSimpleSlave(1, { ranges: [[0, 9]], ignoresUnmappedAddresses: true });

  expect(executeHex(slave, '03 00 09 00 02')).toBeNull();
});

it('returns a pinned negative temperature from both tables', () => {
  const sensor = createSensor(1, null);
  sensor.holdingRegisters.setValues(0, [-55]);

  expect(executeHex(sensor, '03 00 00 00 01')).toEqual(parseHex('03 02 FF C9'));
  expect(executeHex(sensor, '04 00 01 00 01')).toEqual(parseHex('04 02 FF C9'));
});
