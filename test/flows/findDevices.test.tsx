import { screen } from '@testing-library/react-native';

import { createAsciiDrive } from '../../dev/simulator/devices/asciiDrive';
import { createSensor } from '../../dev/simulator/devices/sensor';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor } from '../helpers/screens/monitor';
import { readSavedData } from '../helpers/services/storage';

async function openFindDevices(adapterName: string) {
  const platform = await renderApp();
  await connectUsbAdapter(adapterName);
  await openTab('Modbus');
  await pressControl('Find devices');
  return platform;
}

describe('a sensor with an unknown ID and baud rate', () => {
  let platform;

  beforeEach(async () => {
    platform = await openFindDevices('FTDI FT232R');
    await pressControls('All baud rates and parities', 'Start');
    await advanceTime(25_000);
  });

  it('is listed with its serial settings', () => {
    expect(screen.getByText(/^19200 8E1 · \d+ ms$/)).toBeVisible();
  });

  it('is saved as a profile with its ID and serial settings, but not the probed address', async () => {
    await pressControls('Slave 37', 'Make profile', 'Save');

    const serialConfig = { baudRate: 19200, parity: 'even' };
    expect(platform.serialPort.config).toMatchObject(serialConfig);
    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { slaveId: 37, serialConfig, registers: [] },
    ]);
  });

  it('offers only the choices that need no adapter after an unplug', async () => {
    await runAction(() => platform.serialPort.unplugAdapter('ftdi'));

    await pressControl('Slave 37');
    expect(screen.queryByText('Use these settings')).toBeNull();
    await pressControls('Make profile', 'Save');

    expect(await readSavedData(platform, 'profiles')).toMatchObject([{ slaveId: 37 }]);
  });
});

describe('Back during a search of all serial settings', () => {
  let platform;

  beforeEach(async () => {
    platform = await openFindDevices('FTDI FT232R');
    await pressControls('All baud rates and parities', 'Start');
    await advanceTime(2500);
    await pressControl('Back');
  });

  it('restores the serial settings', () => {
    expect(platform.serialPort.config).toMatchObject({ baudRate: 9600, parity: 'none' });
  });

  it('lets the screen turn off', () => {
    expect(platform.display.isKeptAwake()).toBe(false);
  });

  it('does not persist the trial settings', async () => {
    await restartApp();
    await connectUsbAdapter('FTDI FT232R');

    expect(screen.getByText('Connected · USB FTDI FT232R · 9600 8N1')).toBeVisible();
  });
});

it('offers a search of all serial settings when no device answers', async () => {
  await openFindDevices('FTDI FT232R');

  await pressControl('Start');
  await advanceTime(24_000);

  expect(screen.getByText('No device answered')).toBeVisible();
  expect(getControl('Try all baud rates')).toBeEnabled();
});

it('fills the Builder with the probe that a device answered', async () => {
  const { serialPort } = await openFindDevices('CH340');
  await pressControl('Start');
  await advanceTime(2000);

  await pressControl('Slave 3');
  await pressControl('Open in the Builder');
  await pressControl('Send');
  await advanceTime(500);

  expect(serialPort.writes.getHexStrings().at(-1)).toBe('03 03 00 00 00 01 85 E8');
});

it('keeps the results if a tap for Stop comes just after the end of the scan', async () => {
  await openFindDevices('CH340');
  await pressControl('Start');
  while (screen.queryByText('Stop')) {
    await advanceTime(400);
  }

  await pressControl(/^(Start|Scan again)$/);

  expect(screen.queryByText('Stop')).toBeNull();
});

describe('a device at other serial settings than the recorded one', () => {
  let serialPort;

  beforeEach(async () => {
    const platform = await openMonitor(buildProfile(SENSOR_REGISTERS));
    ({ serialPort } = platform);
    platform.bus.slaves = [9600, 19200].map((baudRate) =>
      createSensor(1, { ...DEFAULT_SERIAL_CONFIG, baudRate }),
    );
    await pressControls('Modbus tab', 'Find devices', 'All baud rates and parities', 'Start');
    await advanceTime(3000);
    await pressControl('Back');
    await advanceTime(1000);
    await pressControls('Profiles tab', 'Record', 'Start recording');
    await pressControls('Modbus tab', 'Find devices', 'Slave 1');
    await selectOption('Answers at', '19200 8N1');
  });

  it('leaves the adapter as it is if the user keeps recording', async () => {
    await pressControls('What is this device?', 'Keep recording');

    expect(serialPort.config.baudRate).toBe(9600);
  });

  it('is not polled with the recorded profile after the switch', async () => {
    await pressControls('Use these settings', 'End and continue');
    await advanceTime(1000);

    await pressControls('Back', 'Profiles tab');

    expect(serialPort.config.baudRate).toBe(19200);
    expect(getControl('Start polling')).toBeVisible();
  });
});

it('does not describe another framing as another baud rate', async () => {
  const { bus } = await openFindDevices('CH340');
  const asciiDrive = createAsciiDrive(1);
  asciiDrive.options.serialConfig = DEFAULT_SERIAL_CONFIG;
  bus.slaves = [createSensor(1, DEFAULT_SERIAL_CONFIG), asciiDrive];
  await pressControls('Back', 'Connect tab', 'Modbus mode: ASCII', 'Modbus tab', 'Find devices');

  await pressControls('All baud rates and parities', 'Start');
  await advanceTime(15_000);

  expect(screen.getByText(/^Also answers/)).toHaveTextContent('Also answers at 1 other setting');
});

it('saves the Modbus mode of an ASCII device in a profile made after an unplug', async () => {
  const platform = await openFindDevices('CH340');
  platform.bus.slaves = [createAsciiDrive(1)];
  await pressControls('All baud rates and parities', 'Start');
  await advanceTime(20_000);
  await runAction(() => platform.serialPort.unplugAdapter());

  await pressControls('Slave 1', 'Make profile', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([{ framing: 'ascii' }]);
});
