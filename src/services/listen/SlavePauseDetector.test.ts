import { playTraffic, READ_0, VALUE_7 } from '../../../test/helpers/services/listening';
import {
  createCycles,
  recordTraffic,
  startListenRecording,
} from '../../../test/helpers/services/listenRecording';

const REGISTERS = [0, { slaveId: 2 }];
const UNANSWERED_CYCLE = ['02 03 00 00 00 01', READ_0, VALUE_7];
const ANSWERED_CYCLE = ['02 03 00 00 00 01', '02 03 02 00 07', READ_0, VALUE_7];
/** Slave 2 answers for half of this minute. */
const OUTAGE_STEPS = [
  ...createCycles(15, 1000, ANSWERED_CYCLE),
  ...createCycles(30, 1000, UNANSWERED_CYCLE),
  ...createCycles(15, 1000, ANSWERED_CYCLE),
];

describe.each([
  ['starts to read late', [...createCycles(300, 1000), ...OUTAGE_STEPS], 'Resumed after'],
  ['stops reading', [...OUTAGE_STEPS, ...createCycles(300, 1000)], 'For at least'],
  [
    'stops reading after one missed response',
    [...OUTAGE_STEPS, ...UNANSWERED_CYCLE, 1000, ...createCycles(300, 1000)],
    'For at least',
  ],
])('one of two slaves that the master %s', (_, steps, expectedPhrase) => {
  it('has a pause of its own', async () => {
    const { eventTexts } = await recordTraffic(REGISTERS, ...steps);
    expect(eventTexts).toContain(`Slave 2: No reads from the master. ${expectedPhrase} 5 min 0 s`);
  });

  it('has the availability of the time in which it was read', async () => {
    const { availabilities } = await recordTraffic(REGISTERS, ...steps);
    expect(availabilities[0]).toMatchObject({ slaveId: 2, ratio: expect.closeTo(0.5, 1) });
  });
});

it('lists one pause if the master stops reading both slaves', async () => {
  const cycles = createCycles(3, 1000, ANSWERED_CYCLE);
  const { eventTexts } = await recordTraffic(REGISTERS, ...cycles, 60_000, ...cycles);
  expect(eventTexts).toEqual(['No reads from the master. Resumed after 1 min 0 s']);
});

it('does not count a pause of all slaves again as a pause of one', async () => {
  const cycles = createCycles(30, 1000);
  const steps = [...OUTAGE_STEPS, ...cycles, 60_000, ...cycles];
  const { availabilities } = await recordTraffic(REGISTERS, ...steps);
  expect(availabilities[0].ratio).toBeCloseTo(0.5, 1);
});

it('lists an outage, and no pause, while the master waits to retry one slave', async () => {
  const { eventTexts } = await recordTraffic(
    REGISTERS,
    ...createCycles(3, 1000, ANSWERED_CYCLE),
    ...createCycles(4, 1000, [...UNANSWERED_CYCLE, ...createCycles(59, 1000)]),
    ...createCycles(3, 1000, ANSWERED_CYCLE),
  );
  expect(eventTexts).toEqual([expect.stringMatching(/^Slave 2 stopped answering/)]);
});

it.each([
  ['a missed response', UNANSWERED_CYCLE],
  ['a pause of all slaves', [60_000]],
])('does not extend an outage back over a pause that follows %s', async (_, steps) => {
  const { availabilities } = await recordTraffic(
    REGISTERS,
    ...createCycles(30, 1000, ANSWERED_CYCLE),
    ...steps,
    ...createCycles(200, 1000),
    ...createCycles(30, 1000, UNANSWERED_CYCLE),
  );
  expect(availabilities[0]).toMatchObject({ slaveId: 2, ratio: expect.closeTo(0.5, 1) });
});

it('interrupts the pause of a slave that is removed from the profile', async () => {
  const { platform, savedData, profile, eventLog } = await startListenRecording(
    REGISTERS,
    createCycles(20, 1000),
  );

  savedData.profiles.setState([{ ...profile, registers: profile.registers.slice(0, 1) }]);
  await playTraffic(platform, createCycles(20, 1000, ANSWERED_CYCLE));

  expect(eventLog.list.getState()).toMatchObject([{ status: 'interrupted', durationMs: 20_000 }]);
});
