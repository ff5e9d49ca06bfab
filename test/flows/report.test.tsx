import { screen } from '@testing-library/react-native';

import { buildProfile, getTemplateProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  runAction,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

const PROFILE = buildProfile([
  { ...SENSOR_REGISTERS[0], alarmLow: 20, alarmHigh: 30, isStarred: true },
  { label: 'Pump', group: 'Outputs', slaveId: 2, fc: 1, dataType: 'bool', isWritable: true },
]);

function openReport() {
  return pressControls('Monitor menu', 'Report');
}

async function switchPump() {
  await pressControls('Switch Pump', 'Write');
  await advanceTime(300);
  await pressControl('Close');
}

function setTemperatureWord({ simulator }, word) {
  simulator.slaves.sensor.holdingRegisters.setValues(0, [word]);
}

/** Returns the text of the page, with HH:mm:ss in place of each time. */
async function shareReport({ shareSheet }) {
  await pressControl('Share PDF');
  await advanceTime(300);
  const [{ mimeType, text: html }] = shareSheet.sharedFiles;
  expect(mimeType).toBe('application/pdf');
  return html.replace(/(<[^>]*>|\s)+/g, ' ').replace(/\d\d:\d\d:\d\d/g, 'HH:mm:ss');
}

it('shares a PDF with the form, the link, the readings, the writes and the statistics', async () => {
  const platform = await startMonitor(PROFILE);
  await switchPump();

  await openReport();
  await enterText('Site', 'Plant room');
  const text = await shareReport(platform);

  expect(text).toMatch(new RegExp(`Plant room · ${PROFILE.name} 1[56] January 2026`));
  expect(text).toContain('Adapter CH340 (USB) Serial settings 9600 8N1 Protocol Modbus RTU');
  expect(text).toContain('2 registers and 1 write 1 passed 1 read 1 written 0 failed');
  expect(text).toContain('Temperature 1 Holding register 0 25.3 °C 20 to 30 °C HH:mm:ss Pass');
  expect(text).toMatch(/Pump 2 Coil 0 OFF ON ON 2026-01-1[56] HH:mm:ss Written/);
  expect(text).toContain('polling session, plus the reads for this report, plus the writes');
  expect(text).toMatch(/Errors by cause 1 (\d+) 0 \1 0 26 ms 26 ms 26 ms None/);
});

it('reads the registers again after Stop', async () => {
  const platform = await startMonitor(PROFILE);
  await pressControl('Stop polling');
  await openReport();

  setTemperatureWord(platform, 271);

  expect(await shareReport(platform)).toContain('27.1 °C 20 to 30 °C HH:mm:ss Pass');
});

it('passes no register after an unplug, with a warning', async () => {
  const platform = await startMonitor(PROFILE);
  await openReport();

  await runAction(() => platform.serialPort.unplugAdapter());

  expect(await shareReport(platform)).toContain(
    '2 registers 0 failed 2 not checked The device was not being read',
  );
});

it('mentions no reads for the report if none was sent', async () => {
  const platform = await startMonitor(PROFILE);
  await openReport();

  await runAction(() => platform.serialPort.unplugAdapter());

  expect(await shareReport(platform)).toContain('the latest polling session, plus the writes');
});

it('shows a failing register after Read now', async () => {
  setTemperatureWord(await openMonitor(PROFILE), 350);
  await openReport();

  await pressControl('Read now');
  await advanceTime(300);

  expect(screen.getByText('Temperature · High, 35.0 °C')).toBeVisible();
});

it('clears a failure when the registers are read again after its cause has gone', async () => {
  const platform = await openMonitor(PROFILE);
  setTemperatureWord(platform, 350);
  await openReport();
  await pressControl('Read now');
  await advanceTime(300);
  setTemperatureWord(platform, 250);

  await pressControl('Read again');
  await advanceTime(300);

  expect(screen.getByText('2 registers: 1 passed, 1 read, 0 failed')).toBeVisible();
});

it('summarises the events', async () => {
  const platform = await startMonitor(PROFILE);
  setTemperatureWord(platform, 350);
  await advanceTime(1000);

  await openReport();

  expect(await shareReport(platform)).toMatch(
    /1 alarm in the latest polling session\. .* Temperature too high/,
  );
});

it.each([
  [['Registers: Starred'], '1 selected of 2', 'Pump'],
  [['Registers: Groups', 'Outputs', 'Done'], '1 of 2: Outputs', 'Temperature'],
])('limits the registers by %j', async (controlNames, expectedScope, omittedName) => {
  const platform = await openMonitor(PROFILE);
  await openReport();

  await pressControls(...controlNames);
  const text = await shareReport(platform);

  expect(text).toContain(`Registers ${expectedScope}`);
  expect(text).not.toContain(omittedName);
});

it.each([
  ['Stop reading', () => pressControl('Stop reading')],
  ['Back', () => pressControl('Back')],
  ['an unplug', ({ serialPort }) => runAction(() => serialPort.unplugAdapter())],
  ['the background', ({ lifecycle }) => runAction(() => lifecycle.enterBackground())],
])('shares nothing if %s interrupts the read', async (_name, interrupt) => {
  const platform = await openMonitor(PROFILE);
  platform.simulator.slaves.sensor.isSilent = true;
  await openReport();
  await pressControl('Share PDF');

  await interrupt(platform);
  await runAction(() => platform.lifecycle.enterForeground());
  await advanceTime(5000);

  expect(platform.shareSheet.sharedFiles).toEqual([]);
});

it('keeps the screen on only while it reads', async () => {
  const { display } = await openMonitor(PROFILE);
  await openReport();

  await pressControl('Read now');

  expect(display.isKeptAwake()).toBe(true);
  await advanceTime(300);
  expect(display.isKeptAwake()).toBe(false);
});

it.each([
  ['while listening', [], /Voltage L1 1 Input register 0 \S+ V – HH:mm:ss Read/],
  ['after listening', ['Stop listening'], /0 failed \d+ not checked The device was not being read/],
])('transmits nothing %s', async (_name, controlNames, expectedPattern) => {
  const profile = getTemplateProfile('eastron-sdm630');
  const platform = await renderApp({ profiles: [profile] });
  await connectUsbAdapter('CP210x');
  await pressControls('Profiles tab', `Monitor ${profile.name}`, 'Monitor menu', 'Listen only');
  platform.simulator.meterMaster.startPolling();
  await advanceTime(3000);
  await pressControls(...controlNames);

  await openReport();
  const text = await shareReport(platform);

  expect(text).toContain('Source Listening to another master');
  expect(text).toMatch(expectedPattern);
  expect(platform.serialPort.writes.entries).toEqual([]);
});

describe('a write from before a restart', () => {
  beforeEach(async () => {
    const { lifecycle } = await startMonitor(PROFILE);
    await switchPump();
    await runAction(() => lifecycle.enterBackground());
    await restartApp();
    await openTab('Profiles');
    await pressControl(`Monitor ${PROFILE.name}`);
    await openReport();
  });

  it('is listed', () => {
    expect(screen.getByText('Pump: OFF → ON')).toBeVisible();
  });

  it('is removed by Clear writes', async () => {
    await pressControls('Clear writes', 'Clear');

    expect(screen.getByText('Writes (0)')).toBeVisible();
  });
});

it('keeps the typed text when the form is left', async () => {
  await startMonitor(PROFILE);
  await openReport();
  await enterText('Notes', 'Sensor replaced');

  await pressControl('Back');
  await openReport();

  expect(screen.getByDisplayValue('Sensor replaced')).toBeVisible();
});

it('keeps the site, but not the notes, for the report of another profile', async () => {
  const platform = await openMonitor(PROFILE, { ...PROFILE, id: 'cellar', name: 'Cellar' });
  await openReport();
  await enterText('Site', 'Plant room');
  await enterText('Notes', 'Sensor replaced');

  await pressControls('Back', 'Back', 'Monitor Cellar');
  await openReport();
  const text = await shareReport(platform);

  expect(text).toContain('Plant room · Cellar');
  expect(text).not.toContain('Sensor replaced');
});
