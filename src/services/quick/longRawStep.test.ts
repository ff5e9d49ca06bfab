import { createMessage } from '../../../test/helpers/data/quickMessages';
import { connectQuickRunner } from '../../../test/helpers/services/quickMessages';

describe('a raw step of 4096 bytes at 1200 baud', () => {
  const LONG_MESSAGE = createMessage('Long', [{ text: 'A'.repeat(4096) }, { text: 'B' }]);
  const CHARACTER_TIME_MS = 10_000 / 1200;

  it('ends after the slice on the wire when it is stopped', async () => {
    const { runner, runAndAdvance, fakeClock, writes, describeRun } = await connectQuickRunner({
      baudRate: 1200,
    });
    await runAndAdvance(LONG_MESSAGE, 3000);

    runner.stopRun('Long');
    await fakeClock.advanceTime(1500);

    expect(writes.entries.map(({ bytes }) => bytes.length)).toEqual([256, 256]);
    expect(describeRun()).toMatchObject({
      title: 'Stopped, 0 of 2 sent',
      advice: expect.stringContaining('Only a part of step 1 was sent. Step 2 was not sent.'),
    });
  });

  it('writes each slice before the previous one is completely transmitted', async () => {
    const { runAndAdvance, writes } = await connectQuickRunner({ baudRate: 1200 });

    await runAndAdvance(LONG_MESSAGE, 40_000);

    const leadTimesMs = writes.entries
      .slice(1, 15)
      .map(
        ({ timeMs }, index) =>
          writes.entries[0].timeMs + (index + 1) * 256 * CHARACTER_TIME_MS - timeMs,
      );
    expect(leadTimesMs.map(Math.round)).toEqual(new Array(14).fill(100));
  });

  it('delays the next step until its last byte is transmitted', async () => {
    const { runAndAdvance, writes } = await connectQuickRunner({ baudRate: 1200 });

    await runAndAdvance(LONG_MESSAGE, 40_000);

    expect(writes.entries[15].timeMs - writes.entries[0].timeMs).toBeGreaterThan(
      4096 * CHARACTER_TIME_MS,
    );
  });
});
