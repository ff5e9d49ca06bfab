import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { buildProfile } from '../helpers/data/profiles';
import { registerArbitrary } from '../helpers/data/registerArbitrary';
import {
  enterText,
  getControl,
  pressAndroidBack,
  pressControl,
  pressControls,
  renderApp,
  selectOption,
} from '../helpers/screens/app';
import { openProfileEditor } from '../helpers/screens/profiles';
import { readSavedData } from '../helpers/services/storage';

function openEditor(settings = {}) {
  const profile = buildProfile([
    { address: 0, label: 'Flow' },
    { address: 3, label: 'Return' },
  ]);
  return openProfileEditor(profile, settings);
}

async function readSavedProfile(platform) {
  const [profile] = await readSavedData(platform, 'profiles');
  return profile;
}

it('saves an edited register and returns to the list', async () => {
  const platform = await openEditor();

  await pressControl('Edit Flow');
  await enterText('Address', '0x10');
  await selectOption('Data type', 'float32');
  await selectOption('Word order', 'CD AB');
  await enterText('Scale', '0,1');
  await enterText('Offset', '-40');
  await pressControl('Done');
  await pressControl('Save');

  const { registers } = await readSavedProfile(platform);
  expect(registers[0]).toMatchObject({
    address: 16,
    dataType: 'float32',
    wordOrder: 'CD_AB',
    scale: 0.1,
    offset: -40,
  });
  expect(screen.getByText('Profiles (1)')).toBeVisible();
});

it('saves how a register is scaled, read and listed', async () => {
  const platform = await openEditor();
  await pressControl('Edit Flow');
  await pressControl('More options');

  await enterText('Decimals', '1');
  await selectOption('Role', 'Serial number');
  await selectOption('Read', /^Once/);
  await pressControl('Scale factor');
  await enterText('Scale factor address', '7');
  await enterText('Codes for “not available”', '0xFFFF = No sensor');
  await pressControl('Starred');
  await enterText('Group', 'Water ');
  await enterText('Description', 'After the pump');
  await pressControl('Done');
  await pressControl('Save');

  const { registers } = await readSavedProfile(platform);
  expect(registers[0]).toMatchObject({
    decimalCount: 1,
    role: 'serialNumber',
    readMode: 'once',
    scaleFactorAddress: 7,
    sentinelLabels: { 65535: 'No sensor' },
    isStarred: true,
    group: 'Water',
    description: 'After the pump',
  });
});

it('saves a register that is shown as named bits', async () => {
  const platform = await openEditor();
  await pressControl('Edit Flow');
  await pressControl('More options');

  await pressControl('Show as: Bits');
  await enterText('Bit labels', '0 = Ready\n3 = Fault');
  await pressControl('Done');
  await pressControl('Save');

  const { registers } = await readSavedProfile(platform);
  expect(registers[0]).toMatchObject({
    displayFormat: 'bits',
    bitLabels: { 0: 'Ready', 3: 'Fault' },
  });
});

it('deletes a register', async () => {
  const platform = await openEditor();

  await pressControl('Delete Flow');
  await pressControl('Save');

  const { registers } = await readSavedProfile(platform);
  expect(registers.map(({ label }) => label)).toEqual(['Return']);
});

it('disables Save and reports the limit of the poll interval', async () => {
  await openEditor();

  await enterText('Poll interval', '199');

  expect(screen.getByText('The minimum is 200')).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

it('keeps the changes when the user declines to discard them on Android Back', async () => {
  await openEditor();
  await enterText('Name', 'Chiller');

  await pressAndroidBack();
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chiller');
});

it('saves nothing when the changes are discarded', async () => {
  const platform = await openEditor();
  await enterText('Name', 'Chiller');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByText('Profiles (1)')).toBeVisible();
  const { name } = await readSavedProfile(platform);
  expect(name).toBe('Boiler');
});

it('converts a Modicon reference to its table and address on one tap', async () => {
  const platform = await openEditor();
  await pressControl('Edit Flow');

  await enterText('Address', '30007');
  await pressControl('Manual says 30007? Use input register 6');
  await pressControl('Done');
  await pressControl('Save');

  const { registers } = await readSavedProfile(platform);
  expect(registers[0]).toMatchObject({ fc: 4, address: 6 });
});

it('shows an address in the chosen notation, with the others under it', async () => {
  await openEditor({ addressNotation: 'modicon' });

  await pressControl('Edit Return');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('40004');
  expect(screen.getByText('0-based 3 · Hex 0x0003')).toBeVisible();
});

it('accepts a typed reference once its table is chosen', async () => {
  await openEditor({ addressNotation: 'modicon' });
  await pressControl('Edit Flow');
  await enterText('Address', '30007');

  await selectOption('Function', '04 Input registers');

  expect(screen.getByText('0-based 6 · Hex 0x0006')).toBeVisible();
  expect(getControl('Done')).toBeEnabled();
});

it('shows the request count with and without reading across gaps', async () => {
  await openEditor();

  await pressControl('More options');

  expect(screen.getByText('Off: 2 requests')).toBeVisible();
  expect(screen.getByText('On: 1 request')).toBeVisible();
});

it('saves any register unchanged after Done without an edit', async () => {
  const property = fc.asyncProperty(registerArbitrary, async (register) => {
    const platform = await renderApp({ profiles: [buildProfile([register])] });

    await pressControls('Profiles tab', 'Edit Boiler', /^Edit/, 'Done', 'Save');

    expect((await readSavedProfile(platform)).registers).toEqual([register]);
    screen.unmount();
  });
  await fc.assert(property, { numRuns: 8, endOnFailure: true });
});

it('does not ask to discard after Done without a change', async () => {
  await openEditor();

  await pressControls('Edit Flow', 'Done', 'Back');

  expect(screen.getByText('Profiles (1)')).toBeVisible();
});

it('updates an automatic label when the address changes', async () => {
  await openEditor();
  await pressControls('Add register', 'Done', 'Edit Holding register 4');

  await enterText('Address', '');
  await enterText('Address', '9');
  await pressControl('Done');

  expect(getControl('Edit Holding register 9')).toBeVisible();
});

it('rejects the name of another profile', async () => {
  await renderApp({ profiles: [buildProfile([0])] });
  await pressControls('Profiles tab', 'Add profile', 'Blank profile');

  await enterText('Name', 'Boiler ');

  expect(screen.getByText('Another profile has this name')).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

it('appends a number to a default name that is in use', async () => {
  await renderApp({ profiles: [buildProfile([0], { name: 'Slave 1' })] });

  await pressControls('Profiles tab', 'Add profile', 'Blank profile', 'Save');

  expect(screen.getByText('Slave 1 (2)')).toBeVisible();
});

it.each([
  ['Slave 1', 'Slave 15'],
  ['Slave 1 (2)', 'Slave 15'],
  ['Slave 3', 'Slave 3'],
])('changes the name %j to %j when slave ID 1 becomes 15', async (name, expected) => {
  const platform = await openProfileEditor(buildProfile([{}], { name, slaveId: 1 }));

  await enterText('Slave ID', '');
  await enterText('Slave ID', '15');
  await pressControl('Save');

  expect((await readSavedProfile(platform)).name).toBe(expected);
});

it('keeps the word order through a data type of bool that is not saved', async () => {
  const register = { label: 'Flow', dataType: 'float32', wordOrder: 'CD_AB' };
  const platform = await openProfileEditor(buildProfile([register]));
  await pressControl('Edit Flow');

  await selectOption('Data type', 'bool');
  await selectOption('Data type', 'float32');
  await pressControls('Done', 'Save');

  expect((await readSavedProfile(platform)).registers[0]).toMatchObject(register);
});

describe('a generated label of format 1 on a register without its own slave ID', () => {
  beforeEach(() => openProfileEditor(buildProfile([{ label: 'Slave 1 holding register 0' }])));

  it('does not name the previous slave ID of the profile', async () => {
    await enterText('Slave ID', '5');

    expect(getControl('Edit Holding register 0')).toBeVisible();
  });

  it('follows a change of the address', async () => {
    await pressControl(/^Edit .*register 0$/);

    await enterText('Address', '7');
    await pressControl('Done');

    expect(getControl('Edit Holding register 7')).toBeVisible();
  });
});

it('enables Done after two invalid write limits were hidden and shown again', async () => {
  await openProfileEditor(buildProfile([{ label: 'Speed', isWritable: true }]));
  await pressControl('Edit Speed');
  await enterText('Minimum', '-');
  await enterText('Maximum', '-');

  await pressControls('Writable', 'Writable');

  expect(getControl('Done')).toBeEnabled();
});
