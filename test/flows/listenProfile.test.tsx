import { screen } from '@testing-library/react-native';

import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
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
import { getValueNames, openMonitor, startMonitor } from '../helpers/screens/monitor';

async function openSummary(savedData = {}) {
  const platform = await renderApp(savedData);
  await connectUsbAdapter('CP210x');
  platform.simulator.meterMaster.startPolling();
  await pressControls('Modbus tab', 'Listen', 'Start');
  await advanceTime(2000);
  await pressControl('View: Summary');
  return platform;
}

async function showAsSdm630() {
  await pressControl('Show slave 1 as…');
  await enterText('Search templates', 'SDM630');
  await pressControl('Eastron SDM630');
  await advanceTime(2000);
}

async function listenToMeter() {
  const platform = await openSummary();
  await showAsSdm630();
  return platform;
}

it('shows the master’s reads and writes in Monitor, and transmits nothing', async () => {
  const { serialPort } = await listenToMeter();

  expect(screen.getByText('Listening only · slave 1')).toBeVisible();
  expect(getControl(/^Voltage L1, 2[23]\d\.\d+ V, ok/)).toBeVisible();
  expect(getControl('Master set Parity and stop bits: 8N1')).toBeVisible();
  expect(serialPort.writes.entries).toEqual([]);
});

it('shows a slave as the device of a mixed profile that fits its traffic', async () => {
  const profile = buildProfile([
    { label: 'Temperature', slaveId: 5, fc: 4, address: 1 },
    { label: 'Voltage', slaveId: 6, fc: 4, address: 0, dataType: 'float32' },
  ]);
  await openSummary({ profiles: [profile] });

  await pressControl('Show slave 1 as…');
  await enterText('Search templates', 'Boiler');
  await pressControl('Boiler');
  await advanceTime(2000);

  expect(getValueNames()).toEqual(['Voltage']);
});

it('lists the master’s write by label in Events', async () => {
  await listenToMeter();

  await pressControl(/^Errors/);

  expect(screen.getByText('Master to slave 1, Parity and stop bits: 8N1')).toBeVisible();
});

describe('a writable register that the master does not read', () => {
  beforeEach(async () => {
    await listenToMeter();
    await pressControl('Search registers');
    await enterText('Search registers', 'baud');
  });

  it('has no Write button in Monitor', () => {
    expect(getControl('Baud rate, not read by master')).toBeVisible();
    expect(screen.queryByText('Write')).toBeNull();
    expect(screen.queryByLabelText('Write Baud rate')).toBeNull();
  });

  it('has an explanation instead of a Write button on its own screen', async () => {
    await pressControl('Baud rate, not read by master');

    expect(screen.getByText(/^The master has not asked for this register/)).toBeVisible();
    expect(screen.queryByText('Write')).toBeNull();
  });
});

it('labels the values and the writes in Summary', async () => {
  await listenToMeter();

  await pressControl('Listening only');

  expect(getControl('12 input registers at 52')).toHaveTextContent(/Total power[\d.]+ W/);
  expect(screen.getByText('8N1')).toBeVisible();
});

it('stays in the listening mode after Stop, until the user chooses to poll', async () => {
  const { simulator } = await listenToMeter();
  simulator.meterMaster.stopPolling();

  await pressControl('Stop listening');
  expect(getControl('Start listening')).toBeEnabled();

  await selectOption('Monitor menu', 'Poll instead');
  expect(getControl('Stop polling')).toBeVisible();
});

it('drops the Read by master filter with the readings of the previous adapter', async () => {
  await listenToMeter();
  await pressControls('Search registers', 'Read by master', 'Connect tab', 'Disconnect');

  await connectUsbAdapter();
  await pressControls('Profiles tab', 'Start polling');

  expect(screen.queryByText('Read by master')).toBeNull();
});

it('does not report an absence of alarms for a register that the master does not read', async () => {
  await listenToMeter();
  await pressControl('Search registers');
  await enterText('Search registers', 'baud');
  await pressControls('Baud rate, not read by master', 'Alarm limits');
  await enterText('High limit', '1');
  await pressControls('Save', 'Back');

  await enterText('Search registers', '');
  await pressControl('Alarm');

  expect(screen.queryByText('No alarms')).toBeNull();
  expect(screen.getByText('Alarms unknown')).toBeVisible();
});

it('records in the background and across a replug', async () => {
  const platform = await listenToMeter();
  const { lifecycle, recordingFiles, serialPort } = platform;
  await pressControls('Record', 'Start recording');

  await runAction(() => lifecycle.enterBackground());
  await advanceTime(6000);
  await runAction(() => lifecycle.enterForeground());
  await runAction(() => serialPort.unplugAdapter('cp2102'));
  await runAction(() => serialPort.replugAdapter('cp2102'));
  await pressControl('Reconnect');
  await advanceTime(9000);
  await pressControl('End recording');

  const [, csvText] = Object.entries(recordingFiles.getTexts()).find(([name]) =>
    name.endsWith('.csv'),
  );
  const rowKinds = csvText
    .trim()
    .split('\n')
    .slice(1)
    .map((row) => (/,2[23]\d\.\d/.test(row) ? 'value' : 'empty'));
  expect(rowKinds.join()).toMatch(/^(empty,)?(value,){2,}(empty,)+value(,value)+$/);
  expect(serialPort.writes.entries).toEqual([]);
});

it('reports unreadable traffic instead of what the master reads', async () => {
  const { serialPort } = await openMonitor(buildProfile(SENSOR_REGISTERS));
  await selectOption('Monitor menu', 'Listen only');

  await runAction(() => serialPort.receiveBytes(new Array(30).fill(0xfe)));
  await advanceTime(1000);

  expect(screen.queryByText(/^The master reads 0 of/)).toBeNull();
  await pressControl('Show the traffic');
  expect(getControl('Detect settings')).toBeVisible();
});

it('does not offer to record with the phone locked after Android has denied the service', async () => {
  const { foregroundService } = await openMonitor(buildProfile(SENSOR_REGISTERS));
  foregroundService.isStartDenied = true;
  await selectOption('Monitor menu', 'Listen only');

  await pressControls('OK', 'Record');

  expect(screen.queryByText(/goes on while the phone is locked/)).toBeNull();
  expect(screen.getByText(/^Do not lock the phone/)).toBeVisible();
});

it('opens the inspector on any address of a raw range', async () => {
  await openSummary();

  await pressControl(/^12 input registers at 52/);
  await selectOption('Address', /^Address 62: /);

  expect(screen.getByText('Input register 62')).toBeVisible();
  expect(screen.getByText(/^0\.9\d+$/)).toBeVisible();
});

describe('the Read by master filter', () => {
  it('lists no register of a profile that was only polled', async () => {
    await startMonitor(buildProfile(SENSOR_REGISTERS));
    await pressControls('Stop polling', 'Modbus tab', 'Listen', 'Start', 'Back', 'Profiles tab');

    await pressControls('Search registers', 'Read by master');

    expect(screen.queryByLabelText(/^Temperature, /)).toBeNull();
    expect(screen.getByText('Start listening to see what the master reads.')).toBeVisible();
  });

  it('lists no register of a profile while another is listened to', async () => {
    await openSummary({ profiles: [buildProfile(SENSOR_REGISTERS, { slaveId: 9 })] });
    await showAsSdm630();

    await pressControls('Back', 'Monitor Boiler', 'Search registers', 'Read by master');

    expect(screen.queryByLabelText(/^Temperature, /)).toBeNull();
  });

  it('keeps its registers after Stop', async () => {
    await listenToMeter();
    await pressControls('Search registers', 'Read by master');

    await pressControl('Stop listening');

    expect(getControl(/^Voltage L1, /)).toBeVisible();
  });
});

it('does not attribute the statistics of its own polling to the master', async () => {
  await startMonitor(buildProfile(SENSOR_REGISTERS));
  await pressControls('Stop polling', 'Modbus tab', 'Listen', 'Start', 'Back', 'Profiles tab');

  await pressControl('Link statistics');

  expect(screen.getByText(/last cycle took/)).toHaveTextContent(/^The last cycle/);
});

it('chooses no device of a mixed profile if several fit the traffic equally', async () => {
  const profile = buildProfile([
    { label: 'Pressure', unit: 'bar', slaveId: 5, fc: 4, dataType: 'float32' },
    { label: 'Voltage', unit: 'V', slaveId: 6, fc: 4, dataType: 'float32' },
  ]);
  await openSummary({ profiles: [profile] });

  await pressControl('Show slave 1 as…');
  await enterText('Search templates', 'Boiler');
  await pressControl('Boiler');

  expect(screen.queryByText('Pressure')).toBeNull();
  expect(screen.getByText(/^Boiler has several devices/)).toBeOnTheScreen();
});

it('shows a slave as one of several equal devices of a profile', async () => {
  const voltage = { label: 'Voltage', fc: 4, dataType: 'float32' };
  await openSummary({
    profiles: [buildProfile([5, 6].map((slaveId) => ({ ...voltage, slaveId })))],
  });

  await pressControl('Show slave 1 as…');
  await enterText('Search templates', 'Boiler');
  await pressControl('Boiler');
  await advanceTime(2000);

  expect(getValueNames()).toEqual(['Voltage']);
});
