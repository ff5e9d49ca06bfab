import { createHash } from 'node:crypto';

import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createFakeLibrary } from '../../../dev/fakes/recognizeSlave';
import { SecondMaster } from '../../../dev/simulator/SecondMaster';
import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { startInterval } from '../../../dev/simulator/startInterval';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';
import { DeviceScanner } from '../discovery/deviceScan/DeviceScanner';
import { DeviceRecognizer } from '../discovery/recognition/DeviceRecognizer';
import { RegisterScanner } from '../discovery/registerScan/RegisterScanner';

const READ = { slaveId: 1, fc: 3, address: 0, quantity: 4, values: null } as const;
const WRITE = { slaveId: 1, fc: 6, address: 9, quantity: null, values: [7] } as const;
const OTHER_CONFIG = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };
const MASTERS = [
  ['the same settings', 'requests', DEFAULT_SERIAL_CONFIG, 'rtu'],
  ['the other framing', 'requests', DEFAULT_SERIAL_CONFIG, 'ascii'],
  ['other settings', 'unexplainedBytes', OTHER_CONFIG, 'rtu'],
] as const;

const createRandomBytes = (index) => createHash('md5').update(String(index)).digest();

async function createFixture(slaves = [createSimpleSlave(1)]) {
  const services = await connectFakeBus({ slaves });
  const { requestQueue, platform } = services;
  const { fakeClock, bus, serialPort } = platform;
  return {
    ...platform,
    services,
    requestQueue,
    guard: requestQueue.otherMasterGuard,
    getWriteCount: () => serialPort.writes.entries.length,
    startMaster(config = DEFAULT_SERIAL_CONFIG, framing = 'rtu', requests = [READ, WRITE]) {
      const master = new SecondMaster(fakeClock, bus, config, requests, framing);
      master.startPolling();
      return master;
    },
    startPolling(request = READ, beforeSend = () => {}) {
      startInterval(fakeClock, 330, () => {
        beforeSend();
        void requestQueue.send({ ...request }, { timeoutMs: 100 });
      });
    },
    startNoise(createBytes) {
      startInterval(fakeClock, 170, (index) => serialPort.receiveBytes(createBytes(index)));
    },
  };
}

describe.each(MASTERS)('a master at %s', (_, evidence, config, framing) => {
  const TOOLS = [
    ['Find devices', ({ services }) => new DeviceScanner(services).start()],
    [
      'Scan registers',
      ({ services }) =>
        new RegisterScanner(services).start({ ...READ, firstAddress: 0, lastAddress: 9999 }),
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
    const fixture = await createFixture();
    fixture.startMaster(config, framing);
    await fixture.fakeClock.advanceTime(2000);

    void startTool(fixture);
    await fixture.fakeClock.advanceTime(5000);

    expect(fixture.guard.getState()).toBe(evidence);
    expect(fixture.getWriteCount()).toBe(0);
  });

  it.each(TOOLS)('suspends %s if it starts late', async (_name, startTool) => {
    const fixture = await createFixture([createSimpleSlave(1, { ranges: [[0, 20]] })]);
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
  const { startPolling, startMaster, fakeClock, guard } = await createFixture();
  startPolling();
  await fakeClock.advanceTime(1000);

  startMaster(DEFAULT_SERIAL_CONFIG, 'rtu', [READ]);
  await fakeClock.advanceTime(5000);

  expect(guard.getState()).toBe('requests');
});

it('detects the repeated cycle of undecodable traffic that has no pauses', async () => {
  const { startPolling, serialPort, fakeClock, guard, getWriteCount } = await createFixture();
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
  const { services, startMaster, fakeClock, guard } = await createFixture();
  const scanner = new DeviceScanner(services);
  const completion = scanner.start();
  await fakeClock.advanceTime(2000);
  startMaster(OTHER_CONFIG);
  await fakeClock.advanceTime(5000);

  guard.grantConsent();
  await fakeClock.runUntilSettled(completion, 60_000);

  expect(scanner.getState()).toMatchObject({ status: 'finished', sharedIds: [] });
});

describe('the consent prompt', () => {
  async function holdWrite() {
    const fixture = await createFixture();
    const master = fixture.startMaster();
    await fixture.fakeClock.advanceTime(1000);
    const result = fixture.requestQueue.send(WRITE);
    await fixture.fakeClock.advanceTime(1100);
    return { ...fixture, master, result };
  }

  it('transmits the pending request after consent', async () => {
    const { guard, fakeClock, result } = await holdWrite();

    guard.grantConsent();

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ status: 'ok' });
    expect(guard.getState()).toBeNull();
  });

  it.each([
    ['otherMaster', ({ guard }) => guard.stopSenders()],
    ['disconnected', ({ serialPort }) => serialPort.unplugAdapter()],
    ['background', ({ lifecycle }) => lifecycle.enterBackground()],
  ])('ends without a transmission for the reason %s', async (reason, interrupt) => {
    const fixture = await holdWrite();

    interrupt(fixture);

    expect(await fixture.fakeClock.runUntilSettled(fixture.result, 1000)).toEqual({
      status: 'cancelled',
      reason,
      wasTransmitted: false,
    });
    expect(fixture.guard.getState()).toBeNull();
  });

  it('cancels the pending write if consent comes minutes later', async () => {
    const { guard, fakeClock, result } = await holdWrite();
    await fakeClock.advanceTime(120_000);

    guard.grantConsent();

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ wasTransmitted: false });
  });

  it('cancels the pending write if it is withdrawn without an answer', async () => {
    const { guard, fakeClock, master, result } = await holdWrite();
    guard.setUnattended(true);

    master.stopPolling();

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ wasTransmitted: false });
  });

  it('is not repeated for a sender that retries after being declined', async () => {
    const { guard, fakeClock, requestQueue, startMaster } = await createFixture();
    const { signal } = new AbortController();
    startMaster();
    await fakeClock.advanceTime(1000);
    void requestQueue.send(READ, { signal });
    await fakeClock.advanceTime(500);
    guard.stopSenders();
    await fakeClock.advanceTime(500);

    expect(await requestQueue.send(READ, { signal })).toMatchObject({ reason: 'otherMaster' });
  });

  it('is asked again for a scan', async () => {
    const { guard, fakeClock, services } = await holdWrite();
    guard.grantConsent();
    await fakeClock.advanceTime(1000);

    void new DeviceScanner(services).start();
    await fakeClock.advanceTime(2000);

    expect(guard.getState()).toBe('requests');
  });

  it.each([
    [false, 'requests'],
    [true, null],
  ])('with isUnattended %s, is %s after the master has stopped', async (isUnattended, expected) => {
    const { guard, fakeClock, master } = await holdWrite();
    guard.setUnattended(isUnattended);

    master.stopPolling();
    await fakeClock.advanceTime(5000);

    expect(guard.getState()).toBe(expected);
  });
});

describe('a faulty bus', () => {
  describe.each([
    ['read', READ],
    ['write', WRITE],
    ['broadcast', { ...WRITE, slaveId: 0 }],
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
      const { startPolling, bus, fakeClock, guard } = await createFixture();

      startPolling(request, () => addFault(bus.faults));
      await fakeClock.advanceTime(20_000);

      expect(guard.getState()).toBeNull();
    });

    it.each([11, 60])(
      'detects no other master in a slave with a duplicate ID that answers after %i ms',
      async (turnaroundMs) => {
        const { startPolling, fakeClock, guard } = await createFixture([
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
    const { startPolling, startNoise, fakeClock, guard } = await createFixture();
    startNoise(createBytes);
    await fakeClock.advanceTime(5000);

    startPolling();
    await fakeClock.advanceTime(60_000);

    expect(guard.getState()).toBeNull();
  });

  it('keeps polling through repeated noise while it is unattended', async () => {
    const { startPolling, startNoise, fakeClock, guard, getWriteCount } = await createFixture();
    guard.setUnattended(true);
    startPolling();
    await fakeClock.advanceTime(1000);

    startNoise(() => [0xfe, 0xf8, 0x80, 0xe0]);
    await fakeClock.advanceTime(33_000);

    expect(getWriteCount()).toBeGreaterThanOrEqual(100);
  });

  it('never blocks bytes that are not a Modbus frame', async () => {
    const { startNoise, fakeClock, requestQueue } = await createFixture();
    startNoise(() => [0xaa, 0xc0, 0x12, 0x80]);
    await fakeClock.advanceTime(5000);

    const result = requestQueue.sendRaw(Uint8Array.of(0x41, 0x54));

    expect(await fakeClock.runUntilSettled(result, 100)).toEqual({ status: 'sent' });
  });
});
