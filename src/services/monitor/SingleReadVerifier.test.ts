import { createEnergyMeter } from '../../../dev/simulator/devices/energyMeter';
import { createSimpleSlave, getInitialValue } from '../../../dev/simulator/simpleSlave';
import { buildProfile } from '../../../test/helpers/data/profiles';
import { createSequence, startPolling } from '../../../test/helpers/services/polling';

const CONSTANT_WORD = 0x70;
const WITH_ONCE_PARTNER = [0, { address: 1, readMode: 'once' }];
const WITH_UNLISTED_PARTNER = [0, { address: 10, dataType: 'uint32' }];

function createMeter(singleRegisterValue = CONSTANT_WORD) {
  return createSimpleSlave(1, { requiresEvenAddressAndCount: true, singleRegisterValue });
}

describe('a meter that answers every one-register read with a constant', () => {
  it.each([
    [0, 1, CONSTANT_WORD],
    [1, 0, CONSTANT_WORD],
    [0, 1, 0],
  ])(
    'yields address %d in each cycle if address %d is read once and the constant is %d',
    async (address, partnerAddress, constantWord) => {
      const meter = createMeter(constantWord);
      const registers = [address, { address: partnerAddress, readMode: 'once' }];
      const { runCycles } = await startPolling(registers, [meter]);
      await runCycles();

      for (const word of [5, constantWord, 7]) {
        meter.holdingRegisters.setValues(address, [word]);
        expect((await runCycles()).readings[0]).toMatchObject({ status: 'ok', value: word });
      }
    },
  );

  it.each([
    ['unlisted', WITH_UNLISTED_PARTNER],
    ['never read', [...WITH_UNLISTED_PARTNER, { address: 1, readMode: 'never' }]],
  ])('fails a uint16 whose partner is %s, without reading that partner', async (_, registers) => {
    const { runCycles, requests } = await startPolling(registers, [createMeter()]);

    for (let cycle = 0; cycle < 3; cycle++) {
      expect((await runCycles()).readings).toMatchObject([
        { status: 'mismatch', value: null, diagnosis: { cause: 'constantResponse' } },
        { status: 'ok' },
      ]);
    }
    expect(new Set(requests)).toEqual(new Set(['1:0+1', '1:10+1', '1:11+1', '1:10+2']));
  });

  it.each([0, 0xffff])('is detected on another pair if the constant is %d', async (word) => {
    const { runCycles } = await startPolling(WITH_UNLISTED_PARTNER, [createMeter(word)]);

    expect((await runCycles()).statuses).toEqual(['mismatch', 'ok']);
  });

  it.each([false, true])(
    'is detected on the last of many rejected pairs, with ignoresUnmappedAddresses %s',
    async (ignoresUnmappedAddresses) => {
      const meter = createSimpleSlave(1, {
        ranges: [[50, 51]],
        singleRegisterValue: CONSTANT_WORD,
        ignoresUnmappedAddresses,
      });
      const pairs = [10, 20, 30, 40, 50].map((address) => ({ address, dataType: 'uint32' }));
      const { runCycles } = await startPolling([0, ...pairs], [meter]);

      expect((await runCycles()).readings[0].diagnosis).toEqual({ cause: 'constantResponse' });
    },
  );

  it('is detected once a pair that held the constant 0 changes', async () => {
    const meter = createMeter(0);
    meter.holdingRegisters.setValues(10, [0, 0]);
    const { runCycles } = await startPolling(WITH_UNLISTED_PARTNER, [meter]);
    await runCycles();

    meter.holdingRegisters.setValues(10, [0, 5]);

    expect((await runCycles(2)).statuses).toEqual(['mismatch', 'ok']);
  });

  it('fails a register that was read once, when a pair that is added later contradicts it', async () => {
    const onceRegister = { address: 0, readMode: 'once' };
    const { runCycles, savedData } = await startPolling([onceRegister], [createMeter()]);
    await runCycles();

    savedData.profiles.setState([
      buildProfile([onceRegister, { address: 10, dataType: 'uint32' }]),
    ]);

    expect((await runCycles(2)).statuses).toEqual(['mismatch', 'ok']);
  });

  it.each([
    ['is lost', (faults) => faults.dropNextResponse()],
    ['has a bad CRC', (faults) => faults.corruptNextCrc()],
    ['is exception 04', (faults) => faults.rejectNextRequest(4)],
  ])('is detected although a response to the check %s', async (_, injectFault) => {
    const { runCycles, requestQueue, bus } = await startPolling(WITH_UNLISTED_PARTNER, [
      createMeter(),
    ]);
    const unsubscribe = requestQueue.on('result', () => {
      unsubscribe();
      injectFault(bus.faults);
    });

    expect((await runCycles()).statuses[0]).not.toBe('ok');
    expect((await runCycles()).statuses[0]).toBe('mismatch');
  });

  it('is detected although every second response is corrupt at first, as beside another master', async () => {
    const { runCycles, requestQueue, requests, bus } = await startPolling(WITH_UNLISTED_PARTNER, [
      createMeter(),
    ]);
    requestQueue.on('result', () => {
      if (requests.length < 10 && requests.length % 2 === 1) {
        bus.faults.corruptNextCrc();
      }
    });

    expect((await runCycles(5)).statuses[0]).toBe('mismatch');
  });

  it('is detected although faults interrupt every comparison', async () => {
    const { runCycles, requestQueue, requests, bus } = await startPolling(WITH_UNLISTED_PARTNER, [
      createMeter(),
    ]);
    requestQueue.on('result', () => {
      if (requests.length < 300 && requests.length % 12 >= 10) {
        bus.faults.corruptNextCrc();
      }
    });

    while (requests.length < 300) {
      expect((await runCycles()).statuses[0]).not.toBe('ok');
    }
  });

  it('yields the next value of a pair that held the constant at the first check', async () => {
    const meter = createMeter();
    meter.holdingRegisters.setValues(0, [CONSTANT_WORD, CONSTANT_WORD]);
    const { runCycles } = await startPolling(WITH_ONCE_PARTNER, [meter]);
    await runCycles(2);

    meter.holdingRegisters.setValues(0, [5]);

    expect((await runCycles()).readings[0].value).toBe(5);
  });
});

it('never yields the constant of the simulated SDM630', async () => {
  const meter = createEnergyMeter(1);
  const registers = [0xfc01, { address: 0xfc00, readMode: 'once' }, { fc: 4, address: 70 }];
  const { runCycles } = await startPolling(registers, [meter]);

  for (let cycle = 0; cycle < 3; cycle++) {
    expect((await runCycles()).readings.map(({ value }) => value)).toEqual([
      meter.holdingRegisters.getValue(0xfc01),
      meter.holdingRegisters.getValue(0xfc00),
      null,
    ]);
  }
});

describe('a slave that answers one-register reads correctly', () => {
  it('receives one check, and no further read of a register whose readMode is once', async () => {
    const { runCycles, requests } = await startPolling(WITH_ONCE_PARTNER);

    await runCycles(70);

    expect(requests.filter((request) => request !== '1:0+1')).toEqual(['1:0+2', '1:1+1']);
  });

  it('is checked on a pair whose readMode is cycle if there is one', async () => {
    const onceRegister = { address: 4, dataType: 'uint32', readMode: 'once' };
    const { runCycles } = await startPolling([onceRegister, ...WITH_UNLISTED_PARTNER]);

    expect((await runCycles()).requests).toEqual(['1:0+1', '1:10+1', '1:4+2', '1:10+2']);
  });

  it('keeps a value that equals both words of the listed pair', async () => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.setValues(0, new Array(12).fill(5));
    const { runCycles } = await startPolling(WITH_UNLISTED_PARTNER, [slave]);

    expect((await runCycles()).statuses).toEqual(['ok', 'ok']);
    expect((await runCycles()).requests).toEqual(['1:0+1', '1:10+2']);
  });

  it.each([
    ['are all 0', [0, 10], [0, 0]],
    ['are all 65535', [0, 10], [0xffff, 0xffff]],
    ['are all 20', [0, 10], [20, 20]],
    ['are equal but for the last', [0, 10, 20], [5, 5, 6]],
    ['are equal, and two are adjacent from an odd address', [1, 2, 10], [5, 5, 5]],
  ])('keeps values that %s', async (_, addresses, words) => {
    const slave = createSimpleSlave(1);
    addresses.forEach((address, index) =>
      slave.holdingRegisters.setValues(address, [words[index]]),
    );
    const { runCycles } = await startPolling(addresses, [slave]);

    expect((await runCycles()).readings.map(({ value }) => value)).toEqual(words);
  });

  it('receives no check if the profile lists no pair', async () => {
    const { runCycles } = await startPolling([0, 10, { address: 20, isWritable: true }]);

    expect((await runCycles()).requests).toEqual(['1:0+1', '1:10+1', '1:20+1']);
  });

  it('keeps equal values if it rejects every pair', async () => {
    const slave = createSimpleSlave(1, { maxReadCount: 1 });
    slave.holdingRegisters.setValues(0, [1, 1]);
    const { runCycles } = await startPolling([0, 1], [slave]);

    expect((await runCycles()).readings.map(({ value }) => value)).toEqual([1, 1]);
  });

  it.each([0, 17])('receives few checks if 1,000 registers hold %d', async (word) => {
    const slave = createSimpleSlave(1);
    slave.holdingRegisters.setValues(0, new Array(1002).fill(word));
    const addresses = createSequence(1002).filter((address) => address !== 1);
    const { runCycles } = await startPolling(addresses, [slave]);

    expect((await runCycles()).requests.length).toBeLessThanOrEqual(20);
  });

  it('keeps its value if every response to the check is corrupt', async () => {
    const { runCycles, requestQueue, bus } = await startPolling(WITH_UNLISTED_PARTNER);
    requestQueue.on('transmit', (_, { address, quantity }) => {
      if (address >= 10 && quantity === 1) {
        bus.faults.corruptNextCrc();
      }
    });

    expect((await runCycles()).statuses).toEqual(['ok', 'ok']);
  });

  it.each([false, true])(
    'keeps its value if it rejects the check, with ignoresUnmappedAddresses %s',
    async (ignoresUnmappedAddresses) => {
      const slave = createSimpleSlave(1, { ranges: [[0, 0]], ignoresUnmappedAddresses });
      const { runCycles } = await startPolling(WITH_UNLISTED_PARTNER, [slave]);

      expect((await runCycles()).readings[0].value).toBe(getInitialValue(1, 3, 0));
    },
  );
});
