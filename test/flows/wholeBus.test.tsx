import { screen } from '@testing-library/react-native';

import { createSensorBus, SENSOR_BUS_SLAVE_IDS } from '../../dev/simulator/devices/sensor';
import { listSlaveIds } from '../../src/models/schema/profile';
import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  connectBleModule,
  connectUsbAdapter,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  selectOption,
} from '../helpers/screens/app';
import { readSavedData } from '../helpers/services/storage';

/** It takes three taps after connecting. */
async function scanSensorBus(profiles = []) {
  const platform = await renderApp({ profiles });
  platform.simulator.buses.ftdi.slaves = createSensorBus();
  await connectUsbAdapter('FTDI FT232R');
  await pressControls('Modbus tab', 'Find devices', 'Start');
  await advanceTime(5000);
  return platform;
}

it('polls twelve sensors seven taps after connecting, with no typing', async () => {
  const platform = await scanSensorBus();

  await pressControls('Monitor all 12', 'XY-MD02', 'Create profile', 'Start polling');
  await advanceTime(3000);

  const [profile] = await readSavedData(platform, 'profiles');
  expect(listSlaveIds(profile)).toEqual(SENSOR_BUS_SLAVE_IDS);
  expect(screen.getByLabelText(/^Good: [1-9]\d/)).toBeVisible();
  expect(screen.getByLabelText(/^Errors: 0/)).toBeVisible();
});

it('stores the serial settings that the scan found in the profile', async () => {
  const platform = await scanSensorBus();

  await pressControls('Monitor all 12', 'Eastron SDM120', 'Create profile');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { serialConfig: { baudRate: 9600 } },
  ]);
});

it('copies a saved profile for the found slaves, and leaves it unchanged', async () => {
  const boiler = buildProfile([0]);
  const platform = await scanSensorBus([boiler]);

  await pressControls('Monitor all 12', 'Boiler', 'Create profile');

  const [original, copy] = await readSavedData(platform, 'profiles');
  expect(original).toEqual(boiler);
  expect(listSlaveIds(copy)).toEqual(SENSOR_BUS_SLAVE_IDS);
});

it('adds a template for a list of slave IDs, with no slave in its labels', async () => {
  const platform = await renderApp();
  await pressControls('Profiles tab', 'Add profile', 'From a template', 'Eastron SDM120');

  await enterText('Slave ID', '1-3, 12');
  await pressControl('Create profile');

  const [{ registers }] = await readSavedData(platform, 'profiles');
  const voltages = registers.filter(({ label }) => label === 'Voltage');
  expect(voltages.map(({ slaveId }) => slaveId)).toEqual([1, 2, 3, 12]);
});

it('rejects copies that exceed the register limit of a profile', async () => {
  await renderApp();
  await pressControls('Profiles tab', 'Add profile', 'From a template', 'Eastron SDM630');

  await enterText('Slave ID', '1-247');

  expect(screen.getByText(/at most 2000 registers/)).toBeVisible();
  expect(getControl('Create profile')).toBeDisabled();
});

it('imports a file for a list of slave IDs', async () => {
  const platform = await renderApp();
  platform.filePicker.queueFile(
    'boiler.json',
    JSON.stringify({ version: 2, ...buildProfile([0]) }),
  );
  await pressControls('Profiles tab', 'Add profile', 'From a file');

  await enterText('Slave ID', '4-5');
  await pressControl(/^Save/);

  const [profile] = await readSavedData(platform, 'profiles');
  expect(listSlaveIds(profile)).toEqual([4, 5]);
});

it('counts the copies for each slave ID in the import preview', async () => {
  const platform = await renderApp();
  platform.filePicker.queueFile(
    'valve.csv',
    'Address (0-based),Table,Name,Type,Access\n0,Holding,Setpoint,uint16,RW\n1,Holding,Flow,uint16,R',
  );
  await pressControls('Profiles tab', 'Add profile', 'From a file');

  await enterText('Slave ID', '4-6');

  expect(getControl('Save 6 registers')).toBeEnabled();
  expect(getControl('Review 3 writable')).toBeEnabled();
});

it('does not call the framing of devices found over BLE their factory setting', async () => {
  await renderApp({ profiles: [buildProfile([0], { framing: 'ascii' })] });
  await connectBleModule('HMSoft');
  await pressControls('Modbus tab', 'Find devices', 'Start');
  await advanceTime(5000);
  await pressControl(/^Monitor all/);
  await enterText('Search templates', 'Delta');
  await pressControl('Delta VFD-E');

  await selectOption('Add to', 'Boiler');

  expect(screen.getByText(/^This device is expected in Modbus RTU\. Set it/)).toBeVisible();
});
