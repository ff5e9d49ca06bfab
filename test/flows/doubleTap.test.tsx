import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import { createMessage } from '../helpers/data/quickMessages';
import { WRITE_REQUEST } from '../helpers/data/requests';
import {
  advanceTime,
  connectUsbAdapter,
  doubleTapControl,
  getControl,
  pressControl,
  pressControls,
  renderApp,
} from '../helpers/screens/app';

async function openConnectedTab(name) {
  const platform = await renderApp({
    quickMessages: ['Pump', 'Fan'].map((name) => createMessage(name, [{ modbus: WRITE_REQUEST }])),
    profiles: [buildProfile(SENSOR_REGISTERS)],
  });
  await connectUsbAdapter();
  await pressControl(`${name} tab`);
  return platform;
}

async function countRequests({ bus }, fc) {
  await advanceTime(1000);
  return bus.getRequests().filter(({ bytes }) => bytes[1] === fc).length;
}

it.each([
  ['once for a double tap', 150, 1],
  ['twice for two deliberate taps', 350, 2],
])('sends a write %s', async (_title, gapMs, expectedCount) => {
  const platform = await openConnectedTab('Quick');

  await pressControl('Send Pump');
  await advanceTime(gapMs);
  await pressControl('Send Pump', { gapMs });

  expect(await countRequests(platform, 5)).toBe(expectedCount);
});

it('sends a read from the Builder for each tap', async () => {
  const platform = await openConnectedTab('Modbus');

  await doubleTapControl('Send');

  expect(await countRequests(platform, 3)).toBe(2);
});

it('accepts a quick tap at another position', async () => {
  const platform = await openConnectedTab('Quick');

  await pressControl('Send Pump', { gapMs: 50, y: 200 });

  expect(await countRequests(platform, 5)).toBe(1);
});

it('turns a switch on and off with two quick taps', async () => {
  await renderApp();
  await pressControl('Settings');

  await doubleTapControl('Keep screen awake');

  expect(getControl('Keep screen awake')).not.toBeChecked();
});

describe.each([150, 450])('a double tap of %i ms', (gapMs) => {
  it.each([
    ['Duplicate', ['Options for Pump'], 'Duplicate'],
    ['Move', ['Options for Pump'], 'Move down'],
    ['the Cancel button of a dialog', ['Options for Pump', 'Delete'], 'Cancel'],
  ])('does not send the message under %s', async (_title, names, name) => {
    const platform = await openConnectedTab('Quick');
    await pressControls(...names);

    await doubleTapControl(name, 'Send Pump', gapMs);

    expect(await countRequests(platform, 5)).toBe(0);
  });

  it('deletes one register', async () => {
    await openConnectedTab('Profiles');
    await pressControl('Edit Boiler');

    await doubleTapControl('Delete Temperature', 'Delete Humidity', gapMs);

    expect(screen.getByText('Registers (1)')).toBeVisible();
  });

  it('removes one value in the Builder', async () => {
    await openConnectedTab('Modbus');
    await pressControls('Function', /^16/, 'Add value', 'Add value');

    await doubleTapControl('Remove Value 1', 'Remove Value 1', gapMs);

    expect(screen.getByLabelText('Value 2')).toBeVisible();
  });

  it('does not stop the register scan that the first tap started', async () => {
    await openConnectedTab('Modbus');
    await pressControl('Scan registers');

    await doubleTapControl('Start', 'Stop', gapMs);
    await advanceTime(200);

    expect(getControl('Stop')).toBeVisible();
  });
});
