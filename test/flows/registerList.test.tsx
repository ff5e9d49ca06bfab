import { screen } from '@testing-library/react-native';

import * as registerDescriptions from '../../src/models/profiles/describeRegister';
import { buildProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  enterText,
  getControl,
  pressAndroidBack,
  pressControl,
  pressControls,
} from '../helpers/screens/app';
import { openProfileEditor } from '../helpers/screens/profiles';
import { readSavedData } from '../helpers/services/storage';

const REGISTERS = ['Flow', 'Return', 'Pressure', 'Burner'].map((label, address) => ({
  label,
  address,
}));
const FULL_REGISTER_LIST = Array.from({ length: 2000 }, (_, address) => ({
  label: `Parameter ${address}`,
  address,
}));

function openEditor(registers = REGISTERS) {
  return openProfileEditor(buildProfile(registers));
}

async function saveLabels(platform) {
  await pressControl('Save');
  const [{ registers }] = await readSavedData(platform, 'profiles');
  return registers.map(({ label }) => label);
}

it('finds one of 2,000 registers', async () => {
  await openEditor(FULL_REGISTER_LIST);

  await pressControl('Search registers');
  await enterText('Search registers', '1987');

  expect(screen.getByText('Registers (1 of 2000)')).toBeVisible();
  expect(getControl('Edit Parameter 1987')).toBeVisible();
});

it('renders no row for a keystroke in the name', async () => {
  const describeRegister = jest.spyOn(registerDescriptions, 'describeRegister');
  await openEditor();
  expect(describeRegister).toHaveBeenCalled();
  describeRegister.mockClear();

  await enterText('Name', 'Boiler 2');

  expect(describeRegister).not.toHaveBeenCalled();
});

it.each([
  [['Move down'], ['Return', 'Flow', 'Pressure', 'Burner']],
  [
    ['Move to…', 'Move above Burner'],
    ['Return', 'Pressure', 'Flow', 'Burner'],
  ],
  [
    ['Move to…', 'Move to the end'],
    ['Return', 'Pressure', 'Burner', 'Flow'],
  ],
  [
    ['Move to…', 'Cancel'],
    ['Flow', 'Return', 'Pressure', 'Burner'],
  ],
])('moves the first register by %j', async (controlNames, expected) => {
  const platform = await openEditor();

  await pressControls('More actions for Flow', ...controlNames);

  expect(await saveLabels(platform)).toEqual(expected);
});

it('cancels a move on Android Back, and stays in the editor', async () => {
  await openEditor();
  await pressControls('More actions for Flow', 'Move to…');

  await pressAndroidBack();

  expect(getControl('Add register')).toBeVisible();
});

it('inserts a duplicate after its source', async () => {
  const platform = await openEditor();

  await pressControls('More actions for Return', 'Duplicate', 'Done');

  expect(await saveLabels(platform)).toEqual([
    'Flow',
    'Return',
    'Return (copy)',
    'Pressure',
    'Burner',
  ]);
});

it('closes the search, so that a new register is in the list', async () => {
  await openEditor();
  await pressControl('Search registers');
  await enterText('Search registers', 'flow');

  await pressControls('Add register', 'Done');

  expect(getControl('Edit Holding register 4')).toBeVisible();
});

it('restores two deleted registers to their positions', async () => {
  const platform = await openEditor();
  await pressControls('Delete Pressure', 'Delete Flow');

  await pressControls('Undo', 'Undo');

  expect(await saveLabels(platform)).toEqual(['Flow', 'Return', 'Pressure', 'Burner']);
});

it('removes Undo after ten seconds', async () => {
  await openEditor();
  await pressControl('Delete Flow');

  await advanceTime(10_000);

  expect(screen.queryByText('Undo')).toBeNull();
});
