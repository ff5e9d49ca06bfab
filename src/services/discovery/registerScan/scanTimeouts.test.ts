import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { createSimpleSlave } from '../../../../dev/simulator/simpleSlave';
import {
  createRegisterScanner,
  SPARSE_ADDRESSES,
  SPARSE_RANGES,
} from '../../../../test/helpers/services/registerScan';

describe('a slave that ignores unknown addresses', () => {
  const createSlave = () =>
    createSimpleSlave(1, { ranges: SPARSE_RANGES, ignoresUnmappedAddresses: true });

  describe.each([
    [5, 1],
    [9, 2],
  ])('whose response to address %i', (address, quantity) => {
    it.each([100, 170, 300, 450, 800, 1500])(
      'is %i ms late, misses no address',
      async (delayMs) => {
        const { scanner, scanRange, injectFault, bus } = await createRegisterScanner(createSlave());
        injectFault(address, quantity, () => bus.faults.delayNextResponse(delayMs));

        expect(await scanRange(0, 30)).toEqual(SPARSE_ADDRESSES);
        expect(scanner.getState().progress).toBe(1);
      },
    );
  });

  describe('whose first response for an isolated address is lost', () => {
    async function scanWithLoss(lastAddress: number) {
      const ranges = [
        [0, 1],
        [20, 20],
      ];
      const fixture = await createRegisterScanner(
        createSimpleSlave(1, { ranges, ignoresUnmappedAddresses: true }),
      );
      fixture.injectFault(20, 1, () => fixture.bus.faults.dropNextResponse());
      await fixture.scanRange(0, lastAddress);
      return fixture;
    }
    const EXPECTED_STATE = {
      status: 'finished',
      unconfirmedCount: 0,
      registers: [{ address: 0 }, { address: 1 }, { address: 20 }],
    };

    it('misses no address in a scan of 300', async () => {
      const { scanner } = await scanWithLoss(299);

      expect(scanner.getState()).toMatchObject(EXPECTED_STATE);
    });

    it('has its timeouts reported as unconfirmed in a longer scan', async () => {
      const { scanner } = await scanWithLoss(399);

      expect(scanner.getState().unconfirmedCount).toBe(398);
    });

    it('misses no address after continueScan', async () => {
      const { scanner, fakeClock } = await scanWithLoss(399);

      await fakeClock.runUntilSettled(scanner.continueScan());

      expect(scanner.getState()).toMatchObject(EXPECTED_STATE);
    });
  });

  it('takes less than 0.2 s for each missing address', async () => {
    const { scanner, scanRange, fakeClock } = await createRegisterScanner(createSlave());

    await scanRange(100, 599);

    expect(scanner.getState()).toMatchObject({ status: 'finished', progress: 1 });
    expect(fakeClock.getMonotonicMs()).toBeLessThan(100_000);
  });

  it('is scanned within 90 s if its turnaround rises to 300 ms at address 9', async () => {
    const slave = createSlave();
    const { scanRange, injectFault, fakeClock } = await createRegisterScanner(slave);
    injectFault(9, 2, () => (slave.options.turnaroundMs = 300));

    expect(await scanRange(0, 30)).toEqual(SPARSE_ADDRESSES);
    expect(fakeClock.getMonotonicMs()).toBeLessThan(90_000);
  });

  it('is scanned completely by continueScan after an outage', async () => {
    const { scanner, scanRange, injectFault, bus, fakeClock } =
      await createRegisterScanner(createSlave());
    injectFault(4, 1, () => (bus.faults.isSilent = true));
    await scanRange(0, 30);
    expect(scanner.getState()).toMatchObject({ status: 'noResponse', hasResponse: true });

    bus.faults.isSilent = false;
    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState().registers.map(({ address }) => address)).toEqual(SPARSE_ADDRESSES);
  });
});

describe('when nothing answers', () => {
  const createSlave = () =>
    createSimpleSlave(1, { ranges: [[20, 21]], ignoresUnmappedAddresses: true });

  it('stops within 10 s, with no address checked', async () => {
    const { scanner, scanRange, fakeClock, bus } = await createRegisterScanner(createSlave());
    bus.faults.isSilent = true;

    await scanRange(0, 9999);

    expect(scanner.getState()).toMatchObject({
      status: 'noResponse',
      hasResponse: false,
      progress: 0,
    });
    expect(fakeClock.getMonotonicMs()).toBeLessThan(10_000);
  });

  it('continues past the timeouts after continueScan', async () => {
    const { scanner, scanRange, injectFault, fakeClock, bus } =
      await createRegisterScanner(createSlave());
    bus.faults.isSilent = true;
    injectFault(20, 2, () => (bus.faults.isSilent = false));
    await scanRange(0, 30);

    await fakeClock.runUntilSettled(scanner.continueScan());

    expect(scanner.getState()).toMatchObject({
      progress: 1,
      registers: [{ address: 20 }, { address: 21 }],
    });
  });
});

it('stops if a gateway loses a slave that has only rejected addresses', async () => {
  const { scanner, scanRange, injectFault, serialPort, bus } = await createRegisterScanner(
    createSimpleSlave(1, { ranges: [] }),
  );
  injectFault(4, 2, () => {
    serialPort.writes.onWrite = () => bus.faults.rejectNextRequest(0x0b);
  });

  await scanRange(0, 30);

  expect(scanner.getState().status).toBe('noResponse');
});

describe('a slave that needs 60 ms between requests', () => {
  const createFixture = (options: Parameters<typeof createSimpleSlave>[1] = {}) =>
    createRegisterScanner(createSimpleSlave(1, { minRequestGapMs: 60, ...options }));

  it('is not classified as requiring pairs', async () => {
    const { scanner, scanRange } = await createFixture({ turnaroundMs: 5 });

    await scanRange(2, 3);

    expect(scanner.getState()).toMatchObject({ status: 'finished', requiresPairs: false });
  });

  it.each([false, true])(
    'has all its pairs listed if ignoresUnmappedAddresses is %s',
    async (ignoresUnmappedAddresses) => {
      const { scanRange } = await createFixture({
        ranges: [
          [0, 3],
          [16, 19],
        ],
        turnaroundMs: 120,
        requiresEvenAddressAndCount: true,
        singleRegisterValue: 0x70,
        ignoresUnmappedAddresses,
      });

      expect(await scanRange(0, 19)).toEqual([0, 1, 2, 3, 16, 17, 18, 19]);
    },
  );
});

it('returns to the short request gap after one lost response', async () => {
  const { scanRange, injectFault, bus, fakeClock } = await createRegisterScanner(
    createSimpleSlave(1, { ranges: [] }),
  );
  await scanRange(0, 299);
  const baselineDurationMs = fakeClock.getMonotonicMs();
  injectFault(4, 2, () => bus.faults.dropNextResponse());

  await scanRange(0, 299);

  const durationMs = fakeClock.getMonotonicMs() - baselineDurationMs;
  expect(durationMs).toBeLessThan(baselineDurationMs + 5000);
});

describe('a late response to a check of one-register reads', () => {
  it('does not list a meter’s constant in a scan of one address', async () => {
    const { scanRange, injectFault, bus } = await createRegisterScanner(createEnergyMeter(1));
    injectFault(0, 2, () => bus.faults.delayNextResponse(1300));

    expect(await scanRange(0, 0, 4)).toEqual([]);
  });

  it('does not classify two 16-bit registers as a pair', async () => {
    const { scanner, scanRange, injectFault, bus } = await createRegisterScanner(
      createSimpleSlave(1),
    );
    injectFault(0, 1, () => bus.faults.delayNextResponse(1300));

    await scanRange(0, 1);

    expect(scanner.getState()).toMatchObject({ status: 'finished', requiresPairs: false });
  });
});
