import { screen } from '@testing-library/react-native';

import { createProfile } from '../../src/models/schema/profile';
import { createRegister } from '../../src/models/schema/register';
import {
  advanceTime,
  connectUsbAdapter,
  pressControl,
  pressControls,
  renderApp,
} from '../renderApp';

const QUESTION = 'Someone else is talking';
const PROFILE = createProfile({
  id: 'profile',
  name: 'Sensor',
  createdAt: 0,
  registers: [createRegister({ id: 'register', label: 'Temperature' })],
});
const TOOLS = [
  ['Find devices', ['Modbus tab', 'Find devices', 'Start']],
  ['Scan registers', ['Modbus tab', 'Scan registers', 'Start']],
  ['Repeat', ['Modbus tab', 'Repeat', /^Start/]],
  ['Monitor', ['Profiles tab', /^(Open |Monitor )?Sensor/, /^Start/]],
];

/** The second master uses other serial settings than the adapter. */
async function startToolBesideMaster(controls) {
  const platform = await renderApp({ profiles: [PROFILE] });
  await connectUsbAdapter('FTDI FT232R');
  platform.simulator.secondMaster.startPolling();
  await advanceTime(3000);
  await pressControls(...controls);
  await advanceTime(2000);
  expect(screen.getByText(QUESTION)).toBeVisible();
  return platform;
}

it.each(TOOLS)('%s asks once, and sends nothing if the user declines', async (_, controls) => {
  const { serialPort, display } = await startToolBesideMaster(controls);

  await pressControl('Don’t send');
  await advanceTime(5000);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(serialPort.writes.entries).toEqual([]);
  expect(display.isKeptAwake()).toBe(false);
});

it.each(TOOLS)('%s continues after Send anyway', async (_, controls) => {
  const { serialPort } = await startToolBesideMaster(controls);

  await pressControl('Send anyway');
  await advanceTime(5000);

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(serialPort.writes.entries.length).toBeGreaterThan(1);
});

it('turns a scan into Listen', async () => {
  const { serialPort } = await startToolBesideMaster(TOOLS[0][1]);

  await pressControl('Listen instead');
  await advanceTime(1000);

  expect(screen.getByText('Listening only')).toBeVisible();
  expect(serialPort.writes.entries).toEqual([]);
});
