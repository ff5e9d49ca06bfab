import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  selectOption,
} from '../helpers/screens/app';
import { openTemplates } from '../helpers/screens/profiles';
import { readSavedData } from '../helpers/services/storage';

it('shows live SDM630 values six taps after connecting, with no typing', async () => {
  await renderApp();
  await connectUsbAdapter('CP210x');
  await pressControls(
    'Profiles tab',
    'Add profile',
    'From a template',
    'Eastron SDM630',
    'Create profile',
    /^Start/,
  );
  await advanceTime(2000);
  expect(screen.getByText('Energy exported')).toBeVisible();
  expect(screen.getByText(/^312\.4/)).toBeVisible();
  expect(screen.getByLabelText('Errors: 0')).toBeVisible();
});

it('lists only the templates that match the search', async () => {
  await renderApp();
  await openTemplates();

  await enterText('Search templates', 'wanderer');

  expect(screen.getByText('Renogy Rover')).toBeVisible();
  expect(screen.queryByText('Eastron SDM630')).toBeNull();
});

it('asks for the slave ID of a device that has no factory one', async () => {
  const platform = await renderApp();
  await openTemplates();
  await enterText('Search templates', 'wanderer');
  await pressControl('Renogy Rover');
  expect(getControl('Create profile')).toBeDisabled();
  await pressControl('Only one on the bus? Use 255');
  await pressControl('Create profile');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { name: 'Renogy Rover', slaveId: 255 },
  ]);
});

describe('a template for an existing profile', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderApp({ profiles: [buildProfile([0])] });
    await openTemplates();
    await pressControl('Eastron SDM120');
    await selectOption('Add to', 'Boiler');
  });

  it('warns about a slave ID that the profile already reads', () => {
    expect(screen.getByText(/Boiler already reads slave 1/)).toBeVisible();
  });

  it('is added under the chosen slave ID', async () => {
    await enterText('Slave ID', '5');
    await pressControl('Add to profile');

    const profiles = await readSavedData(platform, 'profiles');
    expect(profiles).toMatchObject([{ name: 'Boiler', slaveId: 1, maxReadCount: 80 }]);
    expect(profiles[0].registers[1]).toMatchObject({ label: 'Voltage', slaveId: 5 });
  });
});
