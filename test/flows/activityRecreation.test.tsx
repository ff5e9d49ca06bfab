import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  pressControls,
  recreateActivity,
  renderApp,
  runAction,
} from '../helpers/screens/app';
import { openConnectedBuilder, readDriveSetpoint } from '../helpers/screens/builder';
import { startMonitor } from '../helpers/screens/monitor';

it('can stop its polling after Android recreates the activity', async () => {
  const { bus } = await startMonitor(buildProfile(SENSOR_REGISTERS));

  await recreateActivity();
  await pressControl('Stop polling');
  await advanceTime(2000);

  expect(bus.getRequests()).toHaveLength(1);
});

describe('a profile with an open register editor', () => {
  beforeEach(async () => {
    await renderApp({ profiles: [buildProfile(SENSOR_REGISTERS)] });
    await pressControls('Profiles tab', 'Edit Boiler');
    await enterText('Name', 'Chiller');
    await pressControl('Add register');
    await enterText('Label', 'Pressure');
    await recreateActivity();
  });

  it('keeps both drafts', async () => {
    await pressControl('Done');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chiller');
    expect(screen.getByText('Pressure')).toBeVisible();
  });

  it('still asks before it discards a draft', async () => {
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the draft of a quick message', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControls('Modbus tab', 'Save as quick message');
    await enterText('Name', 'Reset');
    await recreateActivity();
  });

  it('is kept', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reset');
  });

  it('does not return after it is discarded', async () => {
    await pressControls('Back', 'Discard', 'Save as quick message');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Message 1');
  });
});

it('stays on its tab, although a button had opened another before', async () => {
  await renderApp();
  await pressControls('Settings', 'Connect', 'Modbus tab');

  await recreateActivity();

  expect(screen.getByText('Modbus Builder')).toBeVisible();
});

it('imports the file that was being picked, without opening the picker again', async () => {
  const { filePicker } = await renderApp();
  filePicker.queueFile(
    'Boiler.json',
    JSON.stringify({ version: 1, ...buildProfile(SENSOR_REGISTERS) }),
  );
  const file = await filePicker.pickFile();
  let resolvePick;
  const pickFile = jest
    .spyOn(filePicker, 'pickFile')
    .mockReturnValue(new Promise((resolve) => (resolvePick = resolve)));
  await pressControls('Profiles tab', 'Add profile', 'From a file');

  await recreateActivity();
  await runAction(() => resolvePick(file));
  await advanceTime(1000);

  expect(getControl('Save 2 registers')).toBeEnabled();
  expect(pickFile).toHaveBeenCalledTimes(1);
});

it('keeps the response in the Builder', async () => {
  await openConnectedBuilder();
  await readDriveSetpoint();

  await recreateActivity();

  expect(screen.getByText('Slave 3, read 3 holding registers at 0')).toBeVisible();
});
