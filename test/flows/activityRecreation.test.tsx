import { startMonitor } from '../openMonitor';
import { buildProfile, SENSOR_REGISTERS } from '../pollingFixture';
import { advanceTime, pressControl, recreateActivity } from '../renderApp';

it('can stop its polling after Android recreates the activity', async () => {
  const { bus } = await startMonitor(buildProfile(SENSOR_REGISTERS));

  await recreateActivity();
  await pressControl('Stop');
  await advanceTime(2000);

  expect(bus.getRequests()).toHaveLength(1);
});
