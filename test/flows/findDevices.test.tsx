import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '../helpers/screens/app';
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

  it('is saved as a profile with its ID and serial settings', async () => {
    await pressControls('Slave 37', 'Make profile', 'Save');

    const serialConfig = { baudRate: 19200, parity: 'even' };
    expect(platform.serialPort.config).toMatchObject(serialConfig);
    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { slaveId: 37, serialConfig, registers: [{ fc: 3, address: 0 }] },
    ]);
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
