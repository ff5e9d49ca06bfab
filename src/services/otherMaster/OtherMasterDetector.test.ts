import { createHash } from 'node:crypto';

import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createFakeLibrary } from '../../../dev/fakes/recognizeSlave';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { startInterval } from '../../../dev/simulator/startInterval';
import {
  connectSharedBus,
  REGISTER_READ,
  REGISTER_WRITE,
} from '../../../test/helpers/services/otherMaster';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';
import { DeviceScanner } from '../discovery/deviceScan/DeviceScanner';
import { DeviceRecognizer } from '../discovery/recognition/DeviceRecognizer';
import { RegisterScanner } from '../discovery/registerScan/RegisterScanner';

const OTHER_CONFIG = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };
const MASTERS = [
  ['the same settings', 'requests', DEFAULT_SERIAL_CONFIG, 'rtu'],
  ['the other framing', 'requests', DEFAULT_SERIAL_CONFIG, 'ascii'],
  ['other settings', 'unexplainedBytes', OTHER_CONFIG, 'rtu'],
] as const;

const createRandomBytes = (index) => createHash('md5').update(String(index)).digest();

describe.each(MASTERS)('a master at %s', (_, evidence, config, framing) => {
  const TOOLS = [
    ['Find devices', ({ services }) => new DeviceScanner(services).start()],
    [
      'Scan registers',
      ({ services }) =>
        new RegisterScanner(services).start({
          ...REGISTER_READ,
          firstAddress: 0,
          lastAddress: 9999,
        }),
    ],
    ['polling', ({ startPolling }) => startPolling()],
  ];

  it.each([
    ...TOOLS,
    [
      'recognition',
      async ({ services }) => new DeviceRecognizer(services, await createFakeLibrary()).start(1),
    ],
  ])('blocks the transmissions of %s', async (_name, startTool) => {
    const fixture = await connectSharedBus();
    fixture.startMaster(config, framing);
    await fixture.fakeClock.advanceTime(2000);

    void startTool(fixture);
    await fixture.fakeClock.advanceTime(5000);

    expect(fixture.guard.getState()).toBe(evidence);
    expect(fixture.getWriteCount()).toBe(0);
  });

  it.each(TOOLS)('suspends %s if it starts late', async (_name, startTool) => {
    const fixture = await connectSharedBus([createSimpleSlave(1, { ranges: [[0, 20]] })]);
    void startTool(fixture);
    await fixture.fakeClock.advanceTime(3000);

    fixture.startMaster(config, framing);
    await fixture.fakeClock.advanceTime(3000);
    const writeCount = fixture.getWriteCount();
    await fixture.fakeClock.advanceTime(10_000);

    expect(fixture.guard.getState()).toBe(evidence);
    expect(fixture.getWriteCount()).toBe(writeCount);
  });
});

it('detects a master that sends the same read as the app', async () => {
  const { startPolling, startMaster, fakeClock, guard } = await connectSharedBus();
  startPolling();
  await fakeClock.advanceTime(1000);

  startMaster(DEFAULT_SERIAL_CONFIG, 'rtu', [REGISTER_READ]);
  await fakeClock.advanceTime(5000);

  expect(guard.getState()).toBe('requests');
});

it('detects the repeated cycle of undecodable traffic that has no pauses', async () => {
  const { startPolling, serialPort, fakeClock, guard, getWriteCount } = await connectSharedBus();
  startInterval(fakeClock, 30, (index) => serialPort.receiveBytes(createRandomBytes(index % 23)));
  await fakeClock.advanceTime(3000);

  startPolling();
  await fakeClock.advanceTime(1000);

  expect(guard.getState()).toBe('unexplainedBytes');
  expect(getWriteCount()).toBe(0);
});

it('does not pause Find devices for responses that the next probe splits', async () => {
  const slaves = Array.from({ length: 42 }, (_, index) =>
    createSimpleSlave(1 + 6 * index, { turnaroundMs: 12 }),
  );
  const services = await connectFakeBus({ slaves, adapter: { latencyTimerMs: 16 } });
  const scanner = new DeviceScanner(services);

  void scanner.start();
  await services.platform.fakeClock.advanceTime(12_000);

  expect(scanner.getState().devices).toHaveLength(42);
});

it('reports no shared ID when Find devices continues over a master at other settings', async () => {
  const { services, startMaster, fakeClock, guard } = await connectSharedBus();
  const scanner = new DeviceScanner(services);
  const completion = scanner.start();
  await fakeClock.advanceTime(2000);
  startMaster(OTHER_CONFIG);
  await fakeClock.advanceTime(5000);

  guard.grantConsent();
  await fakeClock.runUntilSettled(completion, 60_000);

  expect(scanner.getState()).toMatchObject({ status: 'finished', sharedIds: [] });
});

describe('a faulty bus', () => {
  describe.each([
    ['read', REGISTER_READ],
    ['write', REGISTER_WRITE],
    ['broadcast', { ...REGISTER_WRITE, slaveId: 0 }],
  ])('with a repeated %s', (_, request) => {
    it.each([
      ['an echo', (faults) => (faults.hasEcho = true)],
      ['late responses', (faults) => faults.delayNextResponse(700)],
      ['corrupt responses', (faults) => faults.corruptNextCrc()],
      ['truncated responses', (faults) => faults.truncateNextResponse()],
      ['a trailing byte', (faults) => faults.addTrailingByte()],
      ['constant leading noise', (faults) => faults.addLeadingNoise([0xfe, 0xf8, 0x80, 0xe0])],
      ['a frame of another slave', (faults) => faults.sendOtherSlaveFrameFirst()],
    ])('detects no other master in %s', async (_name, addFault) => {
      const { startPolling, bus, fakeClock, guard } = await connectSharedBus();

      startPolling(request, () => addFault(bus.faults));
      await fakeClock.advanceTime(20_000);

      expect(guard.getState()).toBeNull();
    });

    it.each([11, 60])(
      'detects no other master in a slave with a duplicate ID that answers after %i ms',
      async (turnaroundMs) => {
        const { startPolling, fakeClock, guard } = await connectSharedBus([
          createSimpleSlave(1),
          createSimpleSlave(1, { turnaroundMs }),
        ]);

        startPolling(request);
        await fakeClock.advanceTime(20_000);

        expect(guard.getState()).toBeNull();
      },
    );
  });

  it.each([
    ['a stray byte', () => [0xf8]],
    ['random noise', createRandomBytes],
    ['text', () => Buffer.from('T=23.5 H=41\r\n')],
  ])('detects no other master in %s between the requests', async (_, createBytes) => {
    const { startPolling, startNoise, fakeClock, guard } = await connectSharedBus();
    startNoise(createBytes);
    await fakeClock.advanceTime(5000);

    startPolling();
    await fakeClock.advanceTime(60_000);

    expect(guard.getState()).toBeNull();
  });

  it('keeps polling through repeated noise while it is unattended', async () => {
    const { startPolling, startNoise, fakeClock, guard, getWriteCount } = await connectSharedBus();
    guard.setUnattended(true);
    startPolling();
    await fakeClock.advanceTime(1000);

    startNoise(() => [0xfe, 0xf8, 0x80, 0xe0]);
    await fakeClock.advanceTime(33_000);

    expect(getWriteCount()).toBeGreaterThanOrEqual(100);
  });

  it('detects repeated noise again once it is no longer unattended', async () => {
    const { startPolling, startNoise, fakeClock, guard } = await connectSharedBus();
    guard.setUnattended(true);
    startPolling();
    await fakeClock.advanceTime(1000);

    guard.setUnattended(false);
    startNoise(() => [0xfe, 0xf8, 0x80, 0xe0]);
    await fakeClock.advanceTime(10_000);

    expect(guard.getState()).toBe('unexplainedBytes');
  });

  it('never blocks bytes that are not a Modbus frame', async () => {
    const { startNoise, fakeClock, requestQueue } = await connectSharedBus();
    startNoise(() => [0xaa, 0xc0, 0x12, 0x80]);
    await fakeClock.advanceTime(5000);

    const result = requestQueue.sendRaw(Uint8Array.of(0x41, 0x54));

    expect(await fakeClock.runUntilSettled(result, 100)).toEqual({ status: 'sent' });
  });
});
