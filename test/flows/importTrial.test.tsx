import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openImportFile } from '../helpers/screens/profiles';

describe('with the sample workbook and the meter connected', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    await connectUsbAdapter('CP210x');
    const bytes = Uint8Array.from(readFileSync('dev/samples/meter-and-sensor.xlsx'));
    await openImportFile(platform, 'Meter.xlsx', bytes);
    await pressControls('Energy meter', 'Modicon');
  });

  it('shows the mains voltage only beside the correct word order', async () => {
    await pressControl('Try on the device');
    await advanceTime(3000);
    expect(screen.getAllByText(/^Voltage L1: 2[23]\d\.\d+ V$/)).toHaveLength(1);
    expect(getControl('AB CD')).toHaveTextContent(/Voltage L1: 2[23]\d\.\d+ V/);
  });

  it('removes the trial readings when another choice changes', async () => {
    await pressControl('Try on the device');
    await advanceTime(3000);
    await selectOption('Unit column', 'None');
    expect(getControl('AB CD')).not.toHaveTextContent(/Voltage L1/);
  });

  it('removes the trial readings when the serial settings change', async () => {
    await pressControl('Try on the device');
    await advanceTime(3000);
    await pressControls(/^Connected · USB/, 'Parity: Even', 'Close');
    expect(getControl('AB CD')).not.toHaveTextContent(/Voltage L1/);
  });

  it('shows live values once the serial settings are corrected', async () => {
    await pressControls(/^Connected · USB/, 'Parity: Even', 'Close', 'AB CD', /^Show: Rows/);
    await pressControls(/^Connected · USB/, 'Parity: None', 'Close');
    await advanceTime(5000);
    expect(getControl('Voltage L2')).toHaveTextContent(/2[23]\d\.\d+ V/);
  });

  it('removes the live values when the adapter is unplugged', async () => {
    await pressControls('AB CD', /^Show: Rows/);
    await advanceTime(1000);
    await runAction(() => platform.serialPort.unplugAdapter('cp2102'));
    expect(getControl('Voltage L2')).not.toHaveTextContent(/\d\.\d+ V/);
  });

  it('shows live values in the rows', async () => {
    await pressControls('AB CD', /^Show: Rows/);
    await advanceTime(1000);
    expect(getControl('Voltage L2')).toHaveTextContent(/2[23]\d\.\d+ V/);
  });
});

describe('with a table whose rows name different slaves', () => {
  beforeEach(async () => {
    const platform = await renderApp();
    await connectUsbAdapter();
    const lines = [
      'Slave ID,Register,Name,Type,Table',
      '3,3,Ramp,u16,Holding',
      '2,1,Relay,bool,Coil',
    ];
    await openImportFile(platform, 'Bus.csv', lines.join('\n'));
  });

  it('does not attribute the trial to the slave ID of the profile', () => {
    expect(screen.getByText(/^Reads each row’s slave under each answer/)).toBeVisible();
  });

  it('says that Slave ID does not apply to those rows', () => {
    expect(screen.getByText(/^Does not apply to rows with their own slave ID/)).toBeVisible();
  });
});

describe('with the sample table and the drive connected', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    await connectUsbAdapter();
    await openImportFile(platform, 'Drive.csv', readFileSync('dev/samples/drive.csv', 'utf8'));
  });

  it('reports a timeout, not the exception from the other table', async () => {
    platform.bus.faults.delayNextResponse(1300);
    await pressControl('Try on the device');
    await advanceTime(10000);
    expect(getControl('0-based')).toHaveTextContent(/No response/);
  });

  it('omits the row with a warning from the trial', async () => {
    await pressControl('Try on the device');
    await advanceTime(3000);
    expect(getControl('1-based')).toHaveTextContent(/Ramp time: 5\.0 s/);
    expect(getControl('1-based')).not.toHaveTextContent(/Motor current/);
  });

  it('applies the edited scale of a row in the trial', async () => {
    await pressControls('1-based', /^Same for all/, 'Holding registers', 'AB CD', 'Raw');
    await pressControls(/^Show: To check/, 'Edit Motor current');
    await enterText('Scale', '0.01');
    await pressControls('Done', 'Show: Setup', /^Addressing/, 'Try on the device');
    await advanceTime(3000);
    expect(screen.getByText(/^Motor current: 1\.\d\d A$/)).toBeOnTheScreen();
  });
});

it('reports no exception if the background interrupts a trial between two tables', async () => {
  const platform = await renderApp();
  await connectUsbAdapter();
  // The sensor has input register 2, but no holding register 2.
  await openImportFile(platform, 'Sensor.csv', 'Name,Register,Type\nHumidity,2,u16');

  for (let delayMs = 0; delayMs <= 300; delayMs += 20) {
    await pressControl('Try on the device');
    await advanceTime(delayMs);
    await runAction(() => platform.lifecycle.enterBackground());
    await runAction(() => platform.lifecycle.enterForeground());
    await advanceTime(3000);
    expect(getControl('0-based')).not.toHaveTextContent(/Refused/);
  }

  expect(getControl('0-based')).toHaveTextContent(/Humidity: \d+/);
});
