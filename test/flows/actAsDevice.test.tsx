import { screen } from '@testing-library/react-native';

import { SecondMaster } from '../../dev/simulator/SecondMaster';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { createRtuFrame } from '../helpers/data/requests';
import {
  findAbsentMeter,
  openActAsDevice,
  sendAsMaster,
  SERVED_PROFILE,
  startAnswering,
} from '../helpers/screens/actAsDevice';
import {
  advanceTime,
  connectBleModule,
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';

const READ = createRtuFrame('01 03 0000 0001');

describe('for a meter whose requests Listen finds unanswered', () => {
  async function answerAsMeter() {
    const bus = await findAbsentMeter();
    await pressControls(/SDM630/, /^Voltage L1, /);
    await enterText('Value', '231,6');
    await pressControls('Set', 'Start answering');
    await advanceTime(6000);
    return bus;
  }

  it('suggests the template that matches the requests', async () => {
    await findAbsentMeter();

    expect(screen.getByText('Fits the requests (1)')).toBeVisible();
  });

  it('warns that deleting the profile stops the answers', async () => {
    await answerAsMeter();

    await pressControls('Back', 'Back', 'Profiles tab', /^Delete .*SDM630/);

    expect(screen.getByText(/^The phone will stop answering/)).toBeVisible();
  });

  it('answers with the entered value', async () => {
    const bus = await answerAsMeter();

    expect(bus.transmissions.map(({ bytes }) => bytes)).toContainEqual(
      createRtuFrame(`03 04 24 4367 999A ${'00'.repeat(32)}`),
    );
  });

  it('counts the refused ranges among the requested ranges', async () => {
    await answerAsMeter();

    expect(screen.getByText('1 of 3 ranges refused')).toBeVisible();
  });

  it('answers a rejected request after its registers are added', async () => {
    await answerAsMeter();

    await pressControls(
      'Show the requests',
      'Add these registers: Slave 3, read 6 input registers at 346',
    );
    await advanceTime(2000);

    expect(screen.getAllByText('Answered, after 2 exceptions')).toHaveLength(1);
  });
});

it('answers over BLE', async () => {
  const { simulator, clock } = await renderApp({ profiles: [{ ...SERVED_PROFILE, slaveId: 9 }] });
  const request = { slaveId: 9, fc: 3, address: 0, quantity: 1, values: null };
  await connectBleModule('HMSoft');
  await openActAsDevice();
  new SecondMaster(clock, simulator.buses.ch340, DEFAULT_SERIAL_CONFIG, [request]).startPolling();

  await pressControl('Start answering');
  await advanceTime(6000);

  expect(screen.getByText(/^(1\d) of \1 answered$/)).toBeVisible();
});

it('answers every observed read without a template', async () => {
  await findAbsentMeter();

  await pressControls('Use just the requested registers', 'Start answering');
  await advanceTime(6000);

  expect(screen.getByText(/^(\d+) of \1 answered$/)).toBeVisible();
});

it('omits the slave ID from the heading if it equals the profile name', async () => {
  await findAbsentMeter();

  await pressControl('Use just the requested registers');

  expect(screen.getByText('Slave 3')).toBeVisible();
});

it('answers in the background, under the foreground service', async () => {
  const platform = await startAnswering();

  await runAction(() => platform.lifecycle.enterBackground());

  expect(platform.foregroundService.notification.title).toBe('Acting as slave 1');
  expect(await sendAsMaster(platform, READ)).toEqual([createRtuFrame('01 03 02 0000')]);
});

describe('on the Modbus tab while answering', () => {
  beforeEach(async () => {
    await startAnswering();
    await pressControl('Back');
    await openTab('Modbus');
  });

  it('disables Send', () => {
    expect(getControl('Send')).toBeDisabled();
  });

  it('enables Send after a stop through the status bar', async () => {
    await pressControls('Acting as slave 1', 'Stop', 'Back');

    expect(getControl('Send')).toBeEnabled();
  });
});

it('answers with an exception until the fault is turned off', async () => {
  const platform = await startAnswering();

  await pressControls('View: Faults', 'Answer with an exception');
  expect(await sendAsMaster(platform, READ)).toEqual([createRtuFrame('01 83 04')]);

  await pressControl('Turn off');
  expect(await sendAsMaster(platform, READ)).toEqual([createRtuFrame('01 03 02 0000')]);
});

describe('another device that answers at the slave ID', () => {
  beforeEach(async () => {
    const { simulator } = await renderApp({ profiles: [SERVED_PROFILE] });
    await connectUsbAdapter('CP210x');
    simulator.meterMaster.startPolling();
    await openActAsDevice();
    await pressControl('Start answering');
    await advanceTime(3000);
  });

  it('is reported', () => {
    expect(screen.getByText('Something already answers as slave 1')).toBeVisible();
  });

  it('is not reported after the profile gets another slave ID', async () => {
    await selectOption('Act as device menu', 'Edit profile');
    await enterText('Slave ID', '9');
    await pressControl('Save');

    expect(screen.getByText('Boiler · Slave 9')).toBeVisible();
    expect(screen.queryAllByText(/^Something already answers/)).toHaveLength(0);
  });

  it('is not reported on the bus of another adapter', async () => {
    await pressControls('Back', 'Connect tab', 'Disconnect');
    await connectUsbAdapter();

    await openActAsDevice();

    expect(screen.queryAllByText(/^Something already answers/)).toHaveLength(0);
  });
});

it('stops at an unplug, and ends the foreground service', async () => {
  const platform = await startAnswering();

  await runAction(() => platform.serialPort.unplugAdapter('ch340'));

  expect(screen.getByText('Answering stopped')).toBeVisible();
  expect(platform.foregroundService.isRunning()).toBe(false);
});

it('asks before an open editor overwrites registers that were added meanwhile', async () => {
  const platform = await startAnswering();
  await sendAsMaster(platform, createRtuFrame('01 03 0009 0001'));
  await pressControls('Back', /^Edit/, /^Acting as slave 1/, 'Show the requests');
  await pressControls(/^Add these registers/, 'Back');

  await pressControl('Save');

  expect(screen.getByText('Replace the newer version?')).toBeOnTheScreen();
});

it('offers no fault switches on the screen of a profile that is not the served one', async () => {
  await startAnswering();
  await pressControls('Back', /^Duplicate/, 'More for Boiler (2)', 'Act as this device');

  await pressControl('View: Faults');

  expect(screen.getByText('The phone is acting as another device')).toBeVisible();
  expect(screen.queryByText('Stay silent')).toBeNull();
});
