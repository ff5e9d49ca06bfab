import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createDriveProfile } from '../../dev/samples/driveProfile';
import { buildProfile, PLANT_PROFILE, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  getControl,
  pressControl,
  pressControls,
  restartApp,
  runAction,
  setWindowSize,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

const DRIVE_PROFILE = createDriveProfile();

it.each([
  ['Cards', PLANT_PROFILE],
  ['List', DRIVE_PROFILE],
])('starts with the layout %s by the size of the profile', async (expectedLayout, profile) => {
  await openMonitor(profile);

  await pressControl('Layout');

  expect(getControl(expectedLayout).props.accessibilityState.checked).toBe(true);
});

it('restores the layout of a profile after a restart', async () => {
  await openMonitor(buildProfile(SENSOR_REGISTERS));
  await pressControls('Layout', 'List');

  await restartApp();
  await pressControls('Profiles tab', 'Monitor Boiler', 'Layout');

  expect(getControl('List').props.accessibilityState.checked).toBe(true);
});

it('reads a register whose readMode is once again on pull to refresh', async () => {
  const { simulator } = await startMonitor(buildProfile([{ label: 'Model', readMode: 'once' }]));
  simulator.slaves.sensor.holdingRegisters.setValues(0, [7]);

  await runAction(() => screen.root.findByType(RefreshControl).props.onRefresh());
  await advanceTime(500);

  expect(screen.getByLabelText(/^Model, 7, ok/)).toBeVisible();
});

it.each([
  [false, 'scrolling down a list on a small phone', 'list', 640, [200]],
  [true, 'scrolling up again', 'list', 640, [200, 170]],
  [true, 'a jump to the end of the list', 'list', 640, [690]],
  [true, 'scrolling down cards', 'cards', 640, [200]],
  [true, 'scrolling down on a tall phone', 'list', 915, [200]],
])('shows Stop polling (%s) after %s', async (expected, _name, monitorLayout, height, offsets) => {
  await startMonitor({ ...PLANT_PROFILE, monitorLayout });
  await runAction(() => setWindowSize(360, height));

  for (const y of offsets) {
    const nativeEvent = {
      contentOffset: { x: 0, y },
      contentSize: { height: 1000 },
      layoutMeasurement: { height: 300 },
    };
    const list = screen.UNSAFE_getAllByType(FlashList).find(({ props }) => props.onRefresh);
    await runAction(() => fireEvent(list, 'scroll', { nativeEvent }));
  }

  expect(screen.queryByText('Stop polling') !== null).toBe(expected);
});
