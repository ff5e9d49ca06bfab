import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { BATTERY_SLAVE_ID, createBattery } from '../../dev/simulator/devices/battery';
import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { createSimpleSlave } from '../../dev/simulator/simpleSlave';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  doubleTapControl,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  rotateScreen,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor } from '../helpers/screens/monitor';
import { readSavedData } from '../helpers/services/storage';

async function scanSensor(words = [235, 482]) {
  const platform = await renderApp();
  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, words);
  await connectUsbAdapter();
  await openTab('Modbus');
  await pressControl('Scan registers');
  await enterText('Last address', '9');
  await pressControl('Start');
  await advanceTime(2000);
  return platform;
}

it('keeps the searched value when the screen rotates', async () => {
  await scanSensor();
  await enterText('Find a value', '23.5');

  await rotateScreen();

  expect(screen.getByDisplayValue('23.5')).toBeOnTheScreen();
  expect(getControl('Address 0: 23.5')).toBeOnTheScreen();
});

describe('a row that matches a known value', () => {
  let platform;

  beforeEach(async () => {
    platform = await scanSensor();
    await enterText('Find a value', '23.5');
    await pressControl('Address 0: 23.5');
    await enterText('Find a value', '');
  });

  it('shows its type and scale', () => {
    expect(screen.getByText('int16 × 0.1')).toBeVisible();
  });

  it('becomes a scaled register of the profile', async () => {
    await pressControls('Make profile', 'Save');

    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      { slaveId: 1, registers: [{ fc: 3, address: 0, dataType: 'int16', scale: 0.1 }] },
    ]);
  });
});

it('marks what changed since the last read', async () => {
  const { simulator } = await scanSensor();
  simulator.slaves.sensor.holdingRegisters.setValues(1, [490]);

  await pressControl('Read again');
  await advanceTime(1000);
  await pressControl('Only changed (1)');

  expect(screen.getByText('Changed from 482')).toBeVisible();
  expect(screen.getByText('Addresses (1)')).toBeVisible();
});

it('reports the addresses that a stopped second read has not reached', async () => {
  await scanSensor();

  await pressControls('Read again', 'Stop');
  await advanceTime(1000);

  expect(screen.getByText(/^2 of the addresses could not be read again/)).toBeVisible();
});

it('keeps the results and the search after Back', async () => {
  await scanSensor([0x41bc, 0]);
  await enterText('Find a value', '23.5');

  await pressControls('Back', 'Scan registers');

  expect(getControl('Address 0: 23.5')).toBeVisible();
});

it('marks a change in a float’s second word', async () => {
  const { holdingRegisters } = (await scanSensor([0x41bc, 0])).simulator.slaves.sensor;
  await enterText('Find a value', '23.5');

  await pressControl('Back');
  holdingRegisters.setValues(1, [0x4000]);
  await pressControls('Scan registers', 'Read again');
  await advanceTime(1000);
  await pressControl('Only changed (1)');

  expect(getControl('Address 0: 23.53125')).toBeVisible();
  expect(screen.getByText('Changed from 23.5')).toBeVisible();
});

it('creates a two-word float from a meter’s address 0', async () => {
  const platform = await renderApp();
  await connectUsbAdapter('CP210x');
  await pressControls('Modbus tab', 'Scan registers');
  await selectOption('Function', /04/);
  await enterText('Last address', '9');
  await pressControl('Start');
  await advanceTime(2000);

  await pressControls(/^Address 0: 2[23]\d\./, 'Make profile', 'Save');

  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { registers: [{ fc: 4, address: 0, dataType: 'float32', wordOrder: 'AB_CD' }] },
  ]);
});

it('keeps scanning after a double tap on Start', async () => {
  await renderApp();
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Scan registers');

  await doubleTapControl('Start', 'Stop');
  await advanceTime(200);

  expect(getControl('Stop')).toBeVisible();
});

it('continues after Stop', async () => {
  await renderApp();
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Scan registers');
  await enterText('Last address', '29');

  await pressControl('Start');
  await advanceTime(200);
  await pressControl('Stop');
  await advanceTime(200);
  await pressControl('Continue');
  await advanceTime(5000);

  expect(screen.getByRole('progressbar', { name: /0 to 29, 100%/ })).toBeVisible();
});

it('rejects a range that ends before it starts', async () => {
  await scanSensor();

  await pressControl('New scan');
  await enterText('First address', '10');

  expect(screen.getByText('The last address is before the first')).toBeVisible();
  expect(getControl('Start')).toBeDisabled();
});

it('asks before Continue ends a recording', async () => {
  await openMonitor(buildProfile(SENSOR_REGISTERS));
  await pressControls('Back', 'Modbus tab', 'Scan registers', 'Start', 'Back');
  await advanceTime(1000);
  await pressControls('Profiles tab', 'Monitor Boiler', 'Record', 'Start recording', 'Back');

  await pressControls('Modbus tab', 'Scan registers', 'Continue');

  expect(screen.getByText('End the recording?')).toBeVisible();
});

it('offers to retry the addresses that a long scan read only once', async () => {
  const slave = createSimpleSlave(1, { ranges: [[0, 399]], ignoresUnmappedAddresses: true });
  await renderApp({ platform: createFakePlatform({ slaves: [slave] }) });
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Scan registers');
  await enterText('Last address', '409');
  await pressControl('Start');
  await advanceTime(15_000);
  expect(screen.getByText(/^10 of the addresses did not answer/)).toBeVisible();

  await pressControl('Check them again');
  await advanceTime(10_000);

  expect(screen.queryByText(/of the addresses/)).toBeNull();
  expect(getControl('Read again')).toBeVisible();
});

it('scans again the addresses that were silent at a wrong baud rate', async () => {
  const serialConfig = { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 };
  const slave = createSimpleSlave(1, { serialConfig, ranges: [[0, 3]] });
  await renderApp({ platform: createFakePlatform({ slaves: [slave] }) });
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Scan registers');
  await enterText('Last address', '59');
  await pressControl('Start');
  await advanceTime(10_000);
  await pressControl('Scan anyway');
  await advanceTime(22_000);
  await pressControl('Stop');
  await advanceTime(2000);
  await pressControl(/^Connected/);
  await selectOption('Baud rate', '19200');

  await pressControls('Close', 'Continue');
  await advanceTime(10_000);

  expect(screen.getByText('Addresses (4)')).toBeVisible();
});

describe('after a scan and a change to the baud rate of another device with the same ID', () => {
  beforeEach(async () => {
    const slaves = [
      createSimpleSlave(1, { serialConfig: DEFAULT_SERIAL_CONFIG, ranges: [[0, 3]] }),
      createSimpleSlave(1, {
        serialConfig: { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 },
        ranges: [[0, 1]],
      }),
    ];
    await renderApp({ platform: createFakePlatform({ slaves }) });
    await connectUsbAdapter();
    await pressControls('Modbus tab', 'Scan registers');
    await enterText('Last address', '9');
    await pressControl('Start');
    await advanceTime(3000);
    await pressControl(/^Connected/);
    await selectOption('Baud rate', '19200');
  });

  it('offers a new scan instead of Read again', async () => {
    await pressControl('Close');
    expect(screen.queryByText('Read again')).toBeNull();

    await pressControl('Start');
    await advanceTime(3000);

    expect(screen.getByText('Addresses (2)')).toBeVisible();
  });

  it('offers Read again once the baud rate is restored', async () => {
    await selectOption('Baud rate', '9600');
    await pressControl('Close');

    expect(screen.getByText('Addresses (4)')).toBeVisible();
    expect(getControl('Read again')).toBeEnabled();
  });
});

it('names Start after an interrupted Read again and a change of the baud rate', async () => {
  const { lifecycle } = await scanSensor();
  await pressControl('Read again');
  await runAction(() => lifecycle.enterBackground());
  await runAction(() => lifecycle.enterForeground());
  await advanceTime(2000);
  expect(screen.getByText(/Tap Read again and/)).toBeVisible();

  await pressControl(/^Connected/);
  await selectOption('Baud rate', '19200');
  await pressControl('Close');

  expect(screen.getByText(/Tap Start and/)).toBeVisible();
});

it('finds a value at its own address on a device that counts addresses in bytes', async () => {
  const battery = createBattery();
  battery.holdingRegisters.setValues(0x2008, [3456]);
  await renderApp({ platform: createFakePlatform({ slaves: [battery] }) });
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Scan registers');
  await enterText('Slave ID', String(BATTERY_SLAVE_ID));
  await enterText('First address', '8192');
  await enterText('Last address', '8230');
  await pressControl('Start');
  await advanceTime(5000);

  await enterText('Find a value', '3456');

  expect(getControl('Address 8200: 3456')).toBeVisible();
  expect(screen.getByText('Matches (1)')).toBeVisible();
});

it('suggests another address after exception 01, which some devices send for an unmapped one', async () => {
  const { bus } = await renderApp();
  await connectUsbAdapter();
  bus.faults.rejectNextRequest(1);
  bus.faults.rejectNextRequest(1);

  await pressControls('Modbus tab', 'Scan registers', 'Start');
  await advanceTime(2000);

  expect(screen.getByText(/or from an address that the device has/)).toBeVisible();
});

it.each([
  ['its first pair', '01 03 00 12 00 02'],
  ['half of its first pair', '01 03 00 12 00 01'],
])('lists exactly a meter’s pairs after two exceptions 04 to the read of %s', async (_, prefix) => {
  const { serialPort, bus } = await renderApp({
    platform: createFakePlatform({ slaves: [createEnergyMeter(1)] }),
  });
  await connectUsbAdapter();
  let matchCount = 0;
  serialPort.writes.onWrite = () => {
    if (serialPort.writes.getHexStrings().at(-1).startsWith(prefix) && ++matchCount <= 2) {
      bus.faults.rejectNextRequest(4);
    }
  };
  await pressControls('Modbus tab', 'Scan registers');
  await enterText('Last address', '30');

  await pressControl('Start');
  await advanceTime(15_000);

  expect(screen.getByText(/^Addresses/)).toHaveTextContent('Addresses (3)');
});

it('names a busy device as a possible cause of an early end', async () => {
  const { serialPort, bus } = await scanSensor();
  serialPort.writes.onWrite = () => bus.faults.rejectNextRequest(6);

  await pressControl('Read again');
  await advanceTime(5000);

  expect(screen.getByText(/^The device stopped answering/)).toHaveTextContent(/or is busy/);
});
