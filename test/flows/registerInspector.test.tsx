import { screen } from '@testing-library/react-native';

import { createProfile } from '../../src/models/schema/profile';
import { buildProfile } from '../helpers/data/profiles';
import { createMessage } from '../helpers/data/quickMessages';
import {
  advanceTime,
  enterText,
  getControl,
  pressControl,
  pressControls,
  rotateScreen,
} from '../helpers/screens/app';
import { openConnectedBuilder, readDriveSetpoint, sendRequest } from '../helpers/screens/builder';
import { readSavedData } from '../helpers/services/storage';

describe('an inspected register', () => {
  let platform;

  beforeEach(async () => {
    const profiles = [createProfile({ id: 'p', name: 'Drive', slaveId: 3, createdAt: 0 })];
    platform = await openConnectedBuilder({ profiles });
    await readDriveSetpoint();
    await pressControl('Address 0: 16938');
  });

  it('shows its set bits', () => {
    expect(screen.getByLabelText('Bits set: 14, 9, 5, 3, 1')).toBeOnTheScreen();
  });

  it('is added to an existing profile with the chosen type', async () => {
    await pressControl('float32 AB CD: 42.5');
    await enterText('Label', 'Setpoint');
    await pressControl('Add');

    const [profile] = await readSavedData(platform, 'profiles');
    expect(profile.registers).toMatchObject([
      {
        label: 'Setpoint',
        fc: 3,
        address: 0,
        dataType: 'float32',
        wordOrder: 'AB_CD',
        slaveId: null,
      },
    ]);
  });
});

it('starts a new profile from an inspected register', async () => {
  const platform = await openConnectedBuilder();
  await readDriveSetpoint();

  await pressControl('Address 2: 50');
  await pressControl('int16: 50');
  await pressControl('Add');
  await pressControl('Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    {
      name: 'Slave 3',
      slaveId: 3,
      registers: [{ label: 'Holding register 2', address: 2, dataType: 'int16' }],
    },
  ]);
});

it('reads a second register on one tap, and then shows the float', async () => {
  await openConnectedBuilder();
  await enterText('Slave ID', '3');
  await sendRequest();

  await pressControls('Address 0: 16938', /^Read 2 registers/);
  await advanceTime(200);

  expect(getControl('float32 AB CD: 42.5')).toBeOnTheScreen();
});

it('warns before it adds an address that the profile already reads', async () => {
  const profiles = [buildProfile([{ label: 'Temperature', fc: 3, address: 0 }])];
  await openConnectedBuilder({ profiles });
  await sendRequest();

  await pressControls(/^Address 0: /, /^uint16: /);

  expect(
    screen.getByText('Boiler already reads this address, as “Temperature”.'),
  ).toBeOnTheScreen();
});

it('creates a profile with the serial settings at which the register was read', async () => {
  const platform = await openConnectedBuilder();
  await sendRequest();
  await pressControls(/^Connected · USB/, 'Parity: Even', 'Close');

  await pressControls(/^Address 0/, /^uint16:/, 'Add', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { serialConfig: { parity: 'none' } },
  ]);
});

it('keeps the serial settings of the read when the phone rotates under the inspector', async () => {
  const platform = await openConnectedBuilder();
  await sendRequest();
  await pressControls(/^Connected · USB/, 'Parity: Even', 'Close', /^Address 0/);

  await rotateScreen();
  await pressControls(/^uint16:/, 'Add', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { serialConfig: { parity: 'none' } },
  ]);
});

it('keeps a typed label when the phone rotates to portrait', async () => {
  const platform = await openConnectedBuilder();
  await rotateScreen();
  await sendRequest();
  await pressControls(/^Address 0/, /^uint16:/);
  await enterText('Label', 'Flow');

  await rotateScreen();
  await pressControls('Add', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { registers: [{ label: 'Flow' }] },
  ]);
});

it('creates an ASCII profile from the response to a raw ASCII step on an RTU connection', async () => {
  const quickMessages = [createMessage('Speed', [{ text: ':040320010001D7', lineEnding: 'crlf' }])];
  const platform = await openConnectedBuilder({ quickMessages });
  await pressControls('Quick tab', 'Send Speed');
  await advanceTime(200);

  await pressControls(/Show the whole response/, 'Address 8193: 5000', /^uint16:/, 'Add', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([{ framing: 'ascii' }]);
});
