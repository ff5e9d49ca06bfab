import * as fc from 'fast-check';

import { createBatteryProfile } from '../../../dev/samples/batteryProfile';
import { createBattery } from '../../../dev/simulator/devices/battery';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';
import { encodeValue } from '../../modbus/values/values';

const ACROSS_GAPS = { readAcrossGaps: true };

describe('a read across gaps', () => {
  const { registers, ...batteryFields } = createBatteryProfile();

  it('never returns the values of other cells of a byte-addressed BMS', async () => {
    const { runCycles, readingFeed } = await startPolling(
      registers,
      [createBattery()],
      batteryFields,
    );
    const centivolts = [];
    readingFeed.on('readings', (readings) =>
      centivolts.push(...readings.map(({ value }) => Math.round(value / 10))),
    );

    await runCycles(2);

    expect(centivolts).toEqual([321, 322, 323, 324, 321, 322, 323, 324]);
  });

  it('is not verified by a last value that is zero in both reads', async () => {
    const battery = createBattery();
    [0x2006, 0x200c].forEach((address) => battery.holdingRegisters.setValues(address, [0]));
    const { runCycles } = await startPolling(registers, [battery], batteryFields);

    expect((await runCycles()).readings[1].value).toBeCloseTo(3220, -1);
  });

  it('is disabled in the first cycle after equal cells diverge', async () => {
    const battery = createBattery();
    battery.holdingRegisters.setValues(0x2000, new Array(32).fill(3300));
    const { runCycles } = await startPolling(registers, [battery], batteryFields);
    await runCycles();

    battery.holdingRegisters.setValues(0x2006, [3100]);

    expect((await runCycles()).readings[3].value).toBe(3100);
  });

  it.each([1, 2, 3, 4, 5])(
    'is not verified by cells that differ by noise, seed %d',
    async (seed) => {
      const offsets = fc.sample(fc.nat(2), { seed, numRuns: 997, unbiased: true });
      const battery = createBattery();
      let offsetIndex = 0;
      createSequence(16, 2).forEach((offset) =>
        battery.holdingRegisters.addReadOnly(0x2000 + offset, () => [
          3300 + offsets[offsetIndex++ % offsets.length],
        ]),
      );
      const { runCycles } = await startPolling(registers, [battery], batteryFields);
      await runCycles(200);

      battery.holdingRegisters.addReadOnly(0x2006, () => [3100]);

      expect((await runCycles()).readings[3].value).toBe(3100);
    },
  );

  it('is enabled again within a minute after noisy values of an ordinary slave diverge', async () => {
    const slave = createSimpleSlave(1);
    let readCount = 0;
    createSequence(3).forEach((address) =>
      slave.holdingRegisters.addReadOnly(address, () => [readCount++ % 3]),
    );
    const { runCycles } = await startPolling([0, 2], [slave], ACROSS_GAPS);
    expect((await runCycles(2)).requests).toEqual(['1:0+1', '1:2+1']);

    slave.holdingRegisters.addReadOnly(2, () => [500]);

    expect((await runCycles(62)).requests).toEqual(['1:0+3']);
  });

  it('stays enabled on an ordinary slave whose values differ by 1', async () => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.setValues(0, [0, 0, 1]);
    const { runCycles } = await startPolling([0, 2], [slave], ACROSS_GAPS);

    expect((await runCycles(2)).requests).toEqual(['1:0+3']);
  });

  it('yields a value that is written during the check', async () => {
    const { runCycles, requestQueue } = await startPolling([0, 4], undefined, ACROSS_GAPS);
    const unsubscribe = requestQueue.on('result', () => {
      unsubscribe();
      void requestQueue.send({ slaveId: 1, fc: 6, address: 0, quantity: null, values: [42] });
    });

    expect((await runCycles()).readings[0].value).toBe(42);
  });

  it('is not verified by a value that the BMS rejects alone', async () => {
    const { runCycles } = await startPolling([0x2000, 0x2003], [createBattery()], batteryFields);

    expect((await runCycles()).statuses).toEqual(['ok', 'exception']);
  });

  it.each([false, true])(
    'stays enabled if every read must start at 0, with ignoresUnmappedAddresses %s',
    async (ignoresUnmappedAddresses) => {
      const slave = createSimpleSlave(1, { ignoresUnmappedAddresses });
      slave.holdingRegisters.getValues = (address, count) =>
        address === 0 ? [230, 0, 0, 50, 0, 7].slice(0, count) : null;
      const { runCycles } = await startPolling([0, 3, 5], [slave], ACROSS_GAPS);

      expect((await runCycles()).readings.map(({ value }) => value)).toEqual([230, 50, 7]);
    },
  );

  it('stays enabled on a meter that answers a one-register read with a constant', async () => {
    const meter = createSimpleSlave(1, {
      requiresEvenAddressAndCount: true,
      singleRegisterValue: 0x70,
    });
    const { runCycles } = await startPolling([{ dataType: 'uint32' }, 5], [meter], ACROSS_GAPS);

    expect((await runCycles(2)).requests).toEqual(['1:0+6']);
  });

  it('fails no value if one response to the check is lost', async () => {
    const { runCycles, requestQueue, bus } = await startPolling([0, 4], undefined, ACROSS_GAPS);
    const unsubscribe = requestQueue.on('result', () => {
      unsubscribe();
      bus.faults.dropNextResponse();
    });

    expect((await runCycles()).statuses).toEqual(['ok', 'ok']);
  });

  it('is not verified by lost responses', async () => {
    const battery = createBattery();
    const { runCycles, requestQueue } = await startPolling(registers, [battery], batteryFields);
    requestQueue.on('result', () => (battery.isSilent = true));

    expect((await runCycles()).statuses).not.toContain('ok');
  });

  it('stays enabled for the other slaves', async () => {
    const otherRegisters = [0, 2].map((address) => ({ slaveId: 1, address }));
    const slaves = [createSimpleSlave(1), createBattery()];
    const { runCycles } = await startPolling(
      [...otherRegisters, ...registers],
      slaves,
      batteryFields,
    );

    expect((await runCycles(2)).requests.slice(0, 2)).toEqual(['1:0+3', '20:8192+1']);
  });

  it.each(['AB_CD', 'CD_AB'])(
    'stays enabled if the low word of a rising %s value wraps between every two reads',
    async (wordOrder) => {
      const slave = createSimpleSlave(1);
      const counter = { address: 4, dataType: 'uint32', wordOrder };
      const { runCycles, requestQueue } = await startPolling([0, counter], [slave], ACROSS_GAPS);
      let count = 0;
      slave.holdingRegisters.addReadOnly(4, () => encodeValue(count, 'uint32', wordOrder));
      requestQueue.on('result', () => (count += 0x8000));

      expect((await runCycles()).requests).toEqual(['1:0+6', '1:4+2', '1:0+6']);
    },
  );

  const noise = fc.sample(fc.nat(65535), { seed: 1, numRuns: 997, unbiased: true });
  it.each([
    ['counts up', (timeMs) => [timeMs]],
    ['is noise', (timeMs) => [noise[Math.round(timeMs) % noise.length]]],
  ])('stays enabled for an hour if its last value %s', async (_name, getValues) => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.addReadOnly(4, getValues);
    const { runCycles, readingFeed } = await startPolling([0, 2, 4], [slave], {
      ...ACROSS_GAPS,
      pollMs: 36000,
    });

    await runCycles(100);

    expect(readingFeed.statistics.getState().slaves[0].hasGapMismatch).toBe(false);
  });
});

it.each([
  ['are all equal', [3310, 3310, 3310, 3310], 0],
  ['are equal but for one', [3310, 2950, 3310, 3310], 3310],
])('detects a device that counts bytes although its cells %s', async (_, cells, unlistedValue) => {
  const slave = createSimpleSlave(1, { ranges: [] });
  slave.holdingRegisters.addressStep = 2;
  slave.holdingRegisters.addRange({
    firstAddress: 0,
    lastAddress: 99,
    getValue: (address) => cells[address / 2] ?? unlistedValue,
  });
  const { runCycles } = await startPolling(createSequence(cells.length, 2), [slave], ACROSS_GAPS);

  const { readings } = await runCycles();

  expect(readings.map(({ value }) => value)).toEqual(cells);
});

it('stops reporting a mismatch when other serial settings reach a slave that counts words', async () => {
  const slave = createSimpleSlave(1);
  slave.holdingRegisters.addressStep = 2;
  const { runCycles, readingFeed, connection, fakeClock } = await startPolling([0, 2, 4], [slave], {
    readAcrossGaps: true,
  });
  await runCycles();
  expect(readingFeed.statistics.getState().slaves[0].hasGapMismatch).toBe(true);

  slave.holdingRegisters.addressStep = 1;
  await fakeClock.runUntilSettled(
    connection.setConfig({ ...connection.getState().config, baudRate: 19200 }),
  );

  expect((await runCycles(2)).requests).toEqual(['1:0+5']);
  expect(readingFeed.statistics.getState().slaves[0].hasGapMismatch).toBe(false);
});
