import { createPollingServices, pollCycles } from '../../dev/headless/pollCycles';
import { describeWrite } from '../../src/models/monitor/describeWrite';
import { RegisterWriter } from '../../src/services/writes/RegisterWriter';
import { buildProfile } from '../helpers/data/profiles';
import { runCleanupSteps } from './cleanup';
import { connectToPymodbus } from './connectToPymodbus';

let bus;

beforeAll(async () => {
  bus = await connectToPymodbus();
});
afterAll(runCleanupSteps);

it('polls int16, and float32 in both word orders', async () => {
  const profile = buildProfile([
    { address: 0, dataType: 'int16', scale: 0.1 },
    { address: 1, dataType: 'int16', scale: 0.1 },
    { address: 2, dataType: 'float32', wordOrder: 'AB_CD' },
    { address: 4, dataType: 'float32', wordOrder: 'CD_AB' },
  ]);

  const readings = await pollCycles(bus, profile, 1);

  expect(readings.map(({ value }) => value)).toEqual([25.3, -12.5, 230.1, -49.98]);
});

it('fails only the unmapped address of a merged read', async () => {
  const readings = await pollCycles(bus, buildProfile([198, 199, 200]), 1);

  expect(readings.map(({ status }) => status)).toEqual(['ok', 'ok', 'exception']);
});

it('writes a scaled value and reads it back', async () => {
  const profile = buildProfile([
    { address: 50, dataType: 'int16', scale: 0.1, unit: '°C', isWritable: true },
  ]);
  const [register] = profile.registers;
  const writer = new RegisterWriter(bus, createPollingServices(bus, profile).readingFeed);

  const write = await writer.writeRegister(profile, register, '-21.5');

  expect(write.readBack).toMatchObject({ status: 'ok', sample: { raw: [0xff29] } });
  expect(describeWrite(write).message).toBe('The device reads back -21.5 °C.');
});
