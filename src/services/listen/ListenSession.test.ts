import {
  playTraffic,
  READ_1,
  startListening,
  startProfileListener,
  VALUE_9,
} from '../../../test/helpers/services/listening';
import { describeFailures } from '../../models/monitor/readingProblems';

const WRITE_0 = '01 06 00 00 00 05';

it('starts from the newest value of a register that two earlier ranges contain', async () => {
  const { platform, readingFeed, startListener } = await startListening([1]);
  const blockRead = ['01 03 00 00 00 02', '01 03 04 00 01 00 02'];
  await playTraffic(platform, [...blockRead, 60_000, READ_1, VALUE_9, 500]);

  await startListener();

  expect(readingFeed.readings.getEntry('r0').reading.value).toBe(9);
});

it('reports a repeated write once across an edit of the profile', async () => {
  const { profile, readingFeed, receiveTraffic, savedData } = await startProfileListener(0);
  const handleWrite = jest.fn();
  readingFeed.on('write', handleWrite);
  await receiveTraffic(500, WRITE_0, WRITE_0, 1000);

  savedData.profiles.setState([{ ...profile, name: 'Renamed' }]);
  await receiveTraffic(WRITE_0, WRITE_0);

  expect(handleWrite).toHaveBeenCalledTimes(1);
});

it('does not state that nothing came back if the response was unreadable', async () => {
  const { getEntry, receiveTraffic } = await startProfileListener(1);

  await receiveTraffic(READ_1, 20, new Array(7).fill(0xfe), 1000);

  expect(describeFailures([getEntry().reading], new Map([['r0', 1]])).message).toMatch(
    /^No readable response came in time/,
  );
});
