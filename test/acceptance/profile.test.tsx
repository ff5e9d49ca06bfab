import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  openTab,
  pressControl,
  renderApp,
  selectOption,
} from '../helpers/screens/app';

it('check 8: a new profile with two registers updates both cards, and raw 253 shows as 25.3', async () => {
  const { holdingRegisters } = (await renderApp()).simulator.slaves.sensor;
  holdingRegisters.setValues(0, [253, 601]);
  await connectUsbAdapter();
  await openTab('Profiles');
  expect(screen.getByText('No profiles yet — create one to monitor registers')).toBeVisible();

  await pressControl('Add profile');
  await pressControl('Blank profile');
  await enterText('Name', 'Sensor');
  await pressControl('Add register');
  await enterText('Label', 'Temperature');
  await selectOption('Data type', 'int16');
  await enterText('Scale', '0.1');
  await pressControl('Done');
  await pressControl('Add register');
  await enterText('Label', 'Humidity');
  await pressControl('Done');
  await pressControl('Save');
  await pressControl('Monitor Sensor');
  await pressControl(/^Start/);
  await advanceTime(500);

  expect(screen.getByText('25.3')).toBeVisible();
  expect(screen.getByText('601')).toBeVisible();

  holdingRegisters.setValues(0, [254, 602]);
  await advanceTime(1000);

  expect(screen.getByText('25.4')).toBeVisible();
  expect(screen.getByText('602')).toBeVisible();
});
