import { connectFakeBus } from '../../../../dev/fakes/connectFakeBus';
import { createSensor } from '../../../../dev/simulator/devices/sensor';
import { createSimpleSlave } from '../../../../dev/simulator/simpleSlave';
import { appendCrc } from '../../../modbus/framing/crc';
import { DEFAULT_SERIAL_CONFIG } from '../../../models/schema/serialConfig';
import { DeviceScanner } from './DeviceScanner';
import type { DeviceScanOptions } from './deviceScanState';

async function startScan(
  busOptions: Parameters<typeof connectFakeBus>[0],
  options?: DeviceScanOptions,
) {
  const services = await connectFakeBus({ hasFrameTimers: true, ...busOptions });
  const scanner = new DeviceScanner(services);
  const completion = scanner.start(options);
  const finishScan = async () => {
    await services.platform.fakeClock.runUntilSettled(completion);
    const state = scanner.getState();
    return {
      ...state,
      slaveIds: state.devices.map(({ slaveId }) => slaveId).sort((first, second) => first - second),
    };
  };
  return { ...services, ...services.platform, scanner, finishScan };
}

type Fixture = Awaited<ReturnType<typeof startScan>>;

it('finds the first and the last ID, with reads only', async () => {
  const { finishScan, bus } = await startScan({
    slaves: [createSimpleSlave(1), createSimpleSlave(247)],
  });

  expect(await finishScan()).toMatchObject({ status: 'finished', slaveIds: [1, 247] });
  expect(new Set(bus.getRequests().map(({ bytes }) => bytes[1]))).toEqual(new Set([3, 4]));
});

it('counts an exception as a response', async () => {
  const { finishScan } = await startScan({ slaves: [createSimpleSlave(9, { ranges: [] })] });

  expect((await finishScan()).devices).toMatchObject([{ slaveId: 9 }]);
});

it('does not count a gateway’s exception as a response of the slave', async () => {
  const { finishScan, requestQueue, bus } = await startScan({ slaves: [createSimpleSlave(9)] });
  requestQueue.on('transmit', () => bus.faults.rejectNextRequest(0x0a));

  expect(await finishScan()).toMatchObject({ slaveIds: [], sharedIds: [] });
});

it('finds consecutive slow slaves whose responses collide with later probes', async () => {
  const slaves = [26, 93, 5, 143, 60, 43].map((turnaroundMs, index) =>
    createSimpleSlave(index + 1, { turnaroundMs, ranges: [] }),
  );
  const { finishScan } = await startScan({ slaves });

  expect(await finishScan()).toMatchObject({ slaveIds: [1, 2, 3, 4, 5, 6], sharedIds: [] });
});

it('finds a slave that ignores the first probe', async () => {
  const slave = createSimpleSlave(30, { ranges: [[1, 2]], ignoresUnmappedAddresses: true });
  const { finishScan } = await startScan({ slaves: [slave] });

  expect((await finishScan()).devices).toMatchObject([
    { request: { slaveId: 30, fc: 4, address: 1 } },
  ]);
});

it('finds a slave that takes 900 ms in thorough mode', async () => {
  const slave = createSimpleSlave(1, {
    turnaroundMs: 900,
    ranges: [[1, 2]],
    ignoresUnmappedAddresses: true,
  });
  const { finishScan } = await startScan({ slaves: [slave] }, { isThorough: true });

  expect((await finishScan()).slaveIds).toEqual([1]);
});

it.each([
  ['even', 1],
  ['none', 2],
])(
  'finds an ASCII slave with 7 data bits and parity %s in the search of all settings',
  async (parity, stopBits) => {
    const serialConfig = { baudRate: 19200, dataBits: 7, parity, stopBits };
    const slaves = [1, 8].map((id) => createSimpleSlave(id, { serialConfig, framing: 'ascii' }));
    const { scanner, fakeClock, connection } = await startScan(
      { slaves },
      { searchesSettings: true },
    );

    await fakeClock.advanceTime(20_000);
    await fakeClock.runUntilSettled(scanner.stop());

    const config = { ...serialConfig, framing: 'ascii' };
    expect(scanner.getState().devices).toMatchObject([
      { slaveId: 1, config },
      { slaveId: 8, config },
    ]);
    expect(connection.getState().framing).toBe('rtu');
  },
);

it('repeats a probe that collided with a slow response, without waiting for the second pass', async () => {
  const slaves = [createSimpleSlave(10, { turnaroundMs: 30 }), createSimpleSlave(11)];
  const { scanner, fakeClock } = await startScan({ slaves, hasFrameTimers: false });

  await fakeClock.advanceTime(4000);

  expect(scanner.getState().devices.map(({ slaveId }) => slaveId)).toContain(11);
});

it('finds the slaves behind a BLE module', async () => {
  const { finishScan } = await startScan({ transport: 'ble' }, { searchesSettings: true });

  expect((await finishScan()).slaveIds).toEqual([1, 2, 3]);
});

it.each([
  ['collide', 11],
  ['follow each other', 40],
])('reports a shared ID whose two responses %s', async (_, turnaroundMs) => {
  const slaves = [1, 2, 3].map((id) => createSimpleSlave(id));
  const { finishScan } = await startScan({
    slaves: [...slaves, createSimpleSlave(20), createSimpleSlave(20, { turnaroundMs })],
  });

  expect((await finishScan()).sharedIds).toMatchObject([{ slaveId: 20 }]);
});

it('reports an echo as neither a device nor another master', async () => {
  const { finishScan, bus } = await startScan({ slaves: [createSimpleSlave(5)] });
  bus.faults.hasEcho = true;

  expect(await finishScan()).toMatchObject({ status: 'finished', slaveIds: [5], sharedIds: [] });
});

it.each([
  ['a turnaround byte', [0x00]],
  ['text', [...'ERROR\r\n'].map((character) => character.charCodeAt(0))],
])('reports nothing from %s after every probe', async (_, bytes) => {
  const { finishScan, serialPort, requestQueue, fakeClock } = await startScan({
    slaves: [createSimpleSlave(50)],
  });
  requestQueue.on('transmit', () => fakeClock.setTimer(() => serialPort.receiveBytes(bytes), 9));

  expect(await finishScan()).toMatchObject({ status: 'finished', slaveIds: [50], sharedIds: [] });
});

it('does not report a valid frame that occurs once inside noise', async () => {
  const { finishScan, serialPort, fakeClock } = await startScan({ slaves: [] });
  await fakeClock.advanceTime(2000);

  serialPort.receiveBytes([...new Array(40).fill(0x5a), ...appendCrc([7, 0x83, 2])]);

  expect((await finishScan()).slaveIds).toEqual([]);
});

it('sweeps first the settings at which slave 1 answered', async () => {
  const config = { ...DEFAULT_SERIAL_CONFIG, baudRate: 57600, parity: 'odd' as const };
  const { scanner, fakeClock } = await startScan(
    { slaves: [createSensor(1, config), createSensor(8, config)] },
    { searchesSettings: true },
  );

  await fakeClock.advanceTime(12_000);

  expect(scanner.getState().devices).toMatchObject([
    { slaveId: 1, config },
    { slaveId: 8, config },
  ]);
});

it.each([
  ['a bridge chip', {}, true],
  ['a CDC board', { vendorId: 0x2341, driverName: 'CdcAcmSerialDriver' }, false],
])('decides whether to try 1200 baud on %s', async (_, adapter, expected) => {
  const { serialPort, fakeClock } = await startScan({ adapter }, { searchesSettings: true });

  await fakeClock.advanceTime(12_000);

  expect(serialPort.configHistory.some(({ baudRate }) => baudRate === 1200)).toBe(expected);
});

it.each([
  ['stopped', ({ scanner }: Fixture) => scanner.stop()],
  ['disconnected', ({ serialPort }: Fixture) => serialPort.unplugAdapter()],
  ['background', ({ lifecycle }: Fixture) => lifecycle.enterBackground()],
])(
  'restores the settings and releases the lock when it ends as %s',
  async (status, interruptScan) => {
    const fixture = await startScan({}, { searchesSettings: true });
    const { scanner, fakeClock, serialPort, connection, requestQueue } = fixture;
    await fakeClock.advanceTime(2500);
    const writeCount = serialPort.writes.entries.length;

    void interruptScan(fixture);
    await fakeClock.advanceTime(0);
    fixture.lifecycle.enterForeground();
    await fakeClock.advanceTime(1000);

    expect(scanner.getState().status).toBe(status);
    expect(connection.getState().config).toEqual(DEFAULT_SERIAL_CONFIG);
    expect(requestQueue.lockPurpose.getState()).toBeNull();
    expect(serialPort.writes.entries).toHaveLength(writeCount);
    expect(fixture.clock.getPendingTimerCount()).toBe(0);
  },
);

it('runs one scan for a double start', async () => {
  const { scanner, finishScan, serialPort } = await startScan({ slaves: [] });

  void scanner.start();
  await finishScan();

  expect(serialPort.writes.entries).toHaveLength(494);
});
