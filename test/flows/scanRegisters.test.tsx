import { screen } from '@testing-library/react-native';

import { readSavedData } from '../readSavedData';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  renderApp,
} from '../renderApp';

async function scanSensor() {
  const platform = await renderApp();
  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [235, 482]);
  await connectUsbAdapter();
  await openTab('Modbus');
  await pressControl('Scan registers');
  await enterText('Last address', '9');
  await pressControl('Start');
  await advanceTime(2000);
  return platform;
}

it('turns the row that matches a known value into a scaled register', async () => {
  const platform = await scanSensor();

  await enterText('Find a value', '23.5');
  expect(screen.getByText('23.5 as int16 × 0.1')).toBeVisible();
  await pressControl('Address 0: 235');
  await enterText('Find a value', '');
  await pressControl('Make profile');
  await pressControl('Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { slaveId: 1, registers: [{ fc: 3, address: 0, dataType: 'int16', scale: 0.1 }] },
  ]);
});

it('marks what changed since the last read', async () => {
  const { simulator } = await scanSensor();
  simulator.slaves.sensor.holdingRegisters.setValues(1, [490]);

  await pressControl('Read again');
  await advanceTime(1000);
  await pressControl('Only changed (1)');

  expect(screen.getByText('Changed from 482')).toBeVisible();
  expect(screen.getByText('Addresses (1)')).toBeVisible();
});

it('refuses a range that ends before it starts', async () => {
  await scanSensor();

  await pressControl('New scan');
  await enterText('First address', '10');

  expect(screen.getByText('The last address is before the first')).toBeVisible();
  expect(getControl('Start')).toBeDisabled();
});
