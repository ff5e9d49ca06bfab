import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createSensorBusProfile } from '../../dev/samples/sensorBusProfile';
import { createSensorBus } from '../../dev/simulator/devices/sensor';
import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getCommitCount,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  runAction,
} from '../helpers/screens/app';
import { openMonitor, startMonitor, startRecording } from '../helpers/screens/monitor';

const PROFILE = buildProfile(SENSOR_REGISTERS);
const OTHER_PROFILE = buildProfile([0], { id: 'chiller', name: 'Chiller' });

describe('an outage while the phone is locked', () => {
  let platform, commitCount;

  async function endAndOpenRecording() {
    await runAction(() => platform.foregroundService.pressNotification());
    await pressControls('End recording', 'Open recordings', 'Open Sensor bus');
  }

  beforeEach(async () => {
    const slaves = createSensorBus();
    platform = createFakePlatform({ slaves, recordsTraffic: false });
    await renderApp({ platform, profiles: [createSensorBusProfile()] });
    await connectUsbAdapter();
    await pressControls('Profiles tab', 'Monitor Sensor bus', 'Record');
    platform.fakeClock.setEpochMs(new Date(2027, 0, 8, 1, 57, 11).getTime());
    await pressControl('Start recording');

    await runAction(() => platform.lifecycle.enterBackground());
    commitCount = getCommitCount();
    await advanceTime(60_000);
    slaves[6].isSilent = true;
    await advanceTime(8000);
    slaves[6].isSilent = false;
    await advanceTime(60_000);
  });

  it('causes no render', () => {
    expect(getCommitCount()).toBe(commitCount);
  });

  it('is listed in the recording with its time and the bounds of its duration', async () => {
    await endAndOpenRecording();

    expect(screen.getByText(/^Out for [3-7] s to [89] s at 01:58:11$/)).toBeVisible();
  });

  it('selects a column of its slave when its event is tapped', async () => {
    await endAndOpenRecording();
    await pressControl(/^01:58:11 Slave 7 stopped answering/);

    expect(getControl('Column')).toHaveAccessibilityValue({ text: 'Slave 7: Temperature (°C)' });
  });
});

it.each([
  ['Monitor', 720, []],
  ['a register', 10, [/^Level, /]],
  ['Events', 10, [/^Errors: /]],
  ['Recordings', 10, ['Monitor menu', 'Recordings']],
  ['Report', 10, ['Monitor menu', 'Report']],
  ['Profiles', 10, ['Back']],
  ['Terminal', 10, ['Terminal tab']],
  ['Connect', 10, ['Connect tab']],
])(
  'renders nothing on %s during %i locked minutes with faults',
  async (_name, minuteCount, controls) => {
    const profile = buildProfile([{ ...SENSOR_REGISTERS[0], label: 'Level', alarmHigh: 0 }], {
      pollMs: 30_000,
    });
    const { bus, lifecycle, serialPort } = await openMonitor(profile);
    await pressControls('Record', 'Start recording', ...controls);
    await advanceTime(1000);
    await runAction(() => lifecycle.enterBackground());
    const commitCount = getCommitCount();

    bus.faults.corruptNextCrc();
    await advanceTime(minuteCount * 60_000);
    await runAction(() => serialPort.unplugAdapter());
    await advanceTime(60_000);

    expect(serialPort.writes.entries.length).toBeGreaterThan(2 * minuteCount);
    expect(getCommitCount()).toBe(commitCount);
  },
);

it('opens the events from the Errors tile, and shares them', async () => {
  const { bus, shareSheet } = await startMonitor(PROFILE);
  bus.faults.corruptNextCrc();
  await advanceTime(3000);

  await pressControls('Errors: 1', 'Share events');

  expect(screen.getByText('Slave 1: 1 CRC error')).toBeVisible();
  expect(shareSheet.sharedFiles[0].text).toMatch(/,error,1,Slave 1: 1 CRC error,Once,1,\r\n$/);
});

it('warns immediately that the screen stays on if Android denies the service', async () => {
  const { foregroundService, display } = await openMonitor(PROFILE);
  foregroundService.isStartDenied = true;

  await pressControls('Record', 'Start recording');

  expect(screen.getByText('Keep Twinlead open')).toBeOnTheScreen();
  expect(display.isKeptAwake()).toBe(true);
});

describe('a recording whose process was killed', () => {
  beforeEach(async () => {
    await startRecording([PROFILE, OTHER_PROFILE]);
    await restartApp();
  });

  it('is reported at the next start, with its end time', () => {
    expect(screen.getByText('A recording ended early')).toBeOnTheScreen();
    expect(
      screen.getByText(/recorded Boiler\. The file ends at \S+ \d\d:\d\d:0[12]\.$/),
    ).toBeOnTheScreen();
  });

  it('is marked as ended early when it is opened', async () => {
    await pressControls('Open recordings', 'Open Boiler');

    expect(screen.getByText('This recording ended early')).toBeVisible();
  });

  it('is not reported again at a later start', async () => {
    await pressControls('Open recordings', 'Open Boiler');
    await restartApp();

    expect(screen.queryByText('A recording ended early')).toBeNull();
  });
});

it.each([
  ['Start on another profile', ['Back', 'Monitor Chiller', 'Start polling']],
  ['Record on another profile', ['Back', 'Monitor Chiller', 'Record', 'Start recording']],
  ['Listen', ['Modbus tab', 'Listen', 'Start']],
  ['Disconnect', ['Connect tab', 'Disconnect']],
  ['another adapter', ['Connect tab', 'Connect to CP210x']],
])('asks before %s ends the recording', async (_name, controls) => {
  const { foregroundService } = await startRecording([PROFILE, OTHER_PROFILE]);

  await pressControls(...controls, 'Keep recording');

  expect(foregroundService.notification.title).toBe('Recording Boiler');
});

it('records the other profile after confirmation', async () => {
  const { foregroundService } = await startRecording([PROFILE, OTHER_PROFILE]);
  await pressControls('Back', 'Monitor Chiller', 'Record', 'Start recording', 'End and continue');
  expect(foregroundService.notification.title).toBe('Recording Chiller');
});

it.each([
  ['Name', 'Boiler 2', false],
  ['Slave ID', '2', true],
])('on a change of %s to %s, asks before it saves: %s', async (label, text, isAsked) => {
  await startRecording([PROFILE, OTHER_PROFILE]);
  await pressControls('Monitor menu', 'Edit profile');

  await enterText(label, text);
  await pressControl('Save');

  expect(screen.queryByText('End the recording?') !== null).toBe(isAsked);
});

it.each(['Find my device', 'Listen to a running bus'])(
  'asks before %s, in a cleared Terminal, ends the recording',
  async (name) => {
    await startMonitor({ ...PROFILE, pollMs: 60_000 });
    await pressControls('Record', 'Start recording', 'Terminal tab');
    await advanceTime(3000);
    // The first steps need a log with only info lines, and a capture adds one.
    await pressControls(
      'Terminal menu',
      'Clear log',
      'Clear',
      'Terminal menu',
      'Capture to a file',
    );
    await advanceTime(200);

    await pressControl(name);

    expect(screen.getByText('End the recording?')).toBeOnTheScreen();
  },
);
