import {
  READ_0,
  READ_1,
  repeatSteps,
  startProfileListener,
  VALUE_7,
  VALUE_9,
} from '../../../test/helpers/services/listening';

const DAMAGED_READ_0 = [1, 3, 0, 0, 0, 1, 0x55, 0x55];

describe('a response', () => {
  it.each([
    ['is late for the previous read', [READ_0, 500, READ_1, VALUE_7]],
    ['follows a damaged request', [READ_1, 500, DAMAGED_READ_0, VALUE_7]],
    ['is late for a damaged request', [DAMAGED_READ_0, 500, READ_1, VALUE_7]],
    ['is 20 s late for a damaged request', [DAMAGED_READ_0, 20_000, READ_1, VALUE_7]],
    ['follows several without a request', [VALUE_7, VALUE_9, VALUE_7, READ_0, VALUE_9]],
    ['is 20 s late', [READ_0, 20_000, READ_1, VALUE_7]],
  ])('yields no value if it %s', async (_, steps) => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);

    await receiveTraffic(...steps);

    expect(getLiveValues()).toEqual([null, null]);
  });

  it('yields no value if it may be late for a request from before a restart', async () => {
    const { receiveTraffic, getLiveValues, sniffer, startListener } = await startProfileListener(
      0,
      1,
    );
    await sniffer.stop();
    await startListener();

    await receiveTraffic(READ_1, VALUE_7);

    expect(getLiveValues()).toEqual([null, null]);
  });

  it.each([
    ['never pauses', [READ_1, 20, VALUE_7, READ_0, 20, VALUE_9]],
    ['pauses for as long as the delay', [READ_1, 20, VALUE_7, 480, READ_0, 20, VALUE_9, 480]],
    ['pauses for less than the delay', [READ_1, 250, VALUE_7, 250, READ_0, 250, VALUE_9, 250]],
  ])(
    'yields no value while the slave lags one response behind a master that %s',
    async (_, steps) => {
      const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);

      await receiveTraffic(READ_1, 20, VALUE_9, READ_0, 500, ...repeatSteps(300, ...steps));

      expect(getLiveValues()).toEqual([null, null]);
    },
  );

  it('yields no value while the slave lags because of a damaged request', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);
    const laggingCycle = [READ_1, VALUE_7, 200, READ_0, VALUE_9, 200];

    await receiveTraffic(DAMAGED_READ_0, 200, ...repeatSteps(200, ...laggingCycle));

    expect(getLiveValues()).toEqual([null, null]);
  });

  it('yields values again after a lost one if they match the earlier values of their reads', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);
    const cycle = [READ_0, 20, VALUE_7, READ_1, 20, VALUE_9];

    await receiveTraffic(...cycle, READ_1, 4000, ...repeatSteps(7, ...cycle));

    expect(getLiveValues()).toEqual([7, 9]);
  });

  it('yields values again within 7 s of a lost one, although all have the same length', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0, 1);

    await receiveTraffic(READ_1, 500, ...repeatSteps(8, READ_0, VALUE_7, READ_1, VALUE_9, 900));

    expect(getLiveValues()).toEqual([7, 9]);
  });

  it('yields a value after noise if the master has no other read of that length', async () => {
    const { receiveTraffic, getLiveValues } = await startProfileListener(0);

    await receiveTraffic(READ_0, VALUE_7, [0xff, 0xfe, 0xff, 0xfc, 0xff], 900, READ_0, VALUE_9);

    expect(getLiveValues()).toEqual([9]);
  });
});

it.each([
  ['uncertain', 'the start of Listen', [20]],
  ['uncertain', 'an unreadable request', [1000, new Array(8).fill(0xfe), 100]],
  ['unanswered', 'a silence', [1000]],
])('marks a lone FC06 frame as %s if it follows %s', async (expectedStatus, _, steps) => {
  const { receiveTraffic, sniffer } = await startProfileListener(0);

  await receiveTraffic(...steps, '01 06 00 00 00 05', 6000);

  expect(sniffer.getState().writes[0].latestEntry.status).toBe(expectedStatus);
});

it.each([
  ['yields values again if the slave does not lag', [VALUE_7, VALUE_9], [7, 9]],
  ['yields no value if the slave now lags', [VALUE_9, VALUE_7], [null, null]],
])('after a reconnection during a recording, %s', async (_, responses, expectedValues) => {
  const { receiveTraffic, getLiveValues, recorder, platform, connection } =
    await startProfileListener(0, 1);
  recorder.start('zeroBased');
  await receiveTraffic(READ_0, 20, VALUE_7, READ_1, 20, VALUE_9);
  platform.serialPort.unplugAdapter();
  platform.serialPort.replugAdapter();
  void connection.reconnect();

  const cycle = [READ_0, 20, responses[0], READ_1, 20, responses[1]];
  await receiveTraffic(2000, ...repeatSteps(50, ...cycle));

  expect(getLiveValues()).toEqual(expectedValues);
});
