import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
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
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';

it('keeps the values when the same template is picked again', async () => {
  await findAbsentMeter();
  await pressControls(/SDM630/, /^Voltage L1, /);
  await enterText('Value', '231.6');
  await pressControls('Set', 'Act as device menu', 'Edit profile');
  await enterText('Name', 'Stand-in');
  await pressControls('Save', 'Back');

  await pressControls('Act as this device, slave 3', /SDM630/);

  expect(getControl('Voltage L1, 231.6 V')).toBeVisible();
});

it('keeps the values when just the requested registers are used again', async () => {
  await findAbsentMeter();
  await pressControls('Use just the requested registers', 'Input register 0, 0');
  await enterText('Value', '5');
  await pressControls('Set', 'Back');

  await pressControls('Act as this device, slave 3', 'Use just the requested registers');

  expect(getControl('Input register 0, 5')).toBeVisible();
});

it('replaces a set value with that of a snapshot', async () => {
  await openMonitor({
    ...SERVED_PROFILE,
    registers: [{ ...SERVED_PROFILE.registers[0], isWritable: true }],
  });
  await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  await advanceTime(2000);
  await pressControls('Back', 'Back');
  await openActAsDevice();
  await pressControl('Temperature, 25.3 °C');
  await enterText('Value', '1');
  await pressControl('Set');

  await pressControls('Act as device menu', 'Use a snapshot…', 'Use');

  expect(getControl('Temperature, 25.3 °C')).toBeVisible();
});

it('closes the snapshot dialog when the notification opens another profile', async () => {
  const { foregroundService } = await openMonitor(buildProfile([{ isWritable: true }]));
  await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  await advanceTime(2000);
  await pressControls('Back', 'Back');
  await openActAsDevice();
  await pressControls('Start answering', 'Back', /^Duplicate/, 'More for Boiler (2)');
  await pressControls('Act as this device', 'Act as device menu', 'Use a snapshot…');

  await runAction(() => foregroundService.pressNotification());

  expect(screen.queryByText('Use a snapshot’s values')).toBeNull();
});

it('reports a value of a snapshot that does not fit the scale factor', async () => {
  const { bus } = await openMonitor(
    buildProfile([
      { label: 'Limit', address: 0, isWritable: true, scaleFactorAddress: 1 },
      { label: 'Factor', address: 1, dataType: 'int16' },
    ]),
  );
  bus.slaves[0].holdingRegisters.setValues(0, [125, 0xffff]);
  await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  await advanceTime(2000);
  await pressControls('Back', 'Back');
  await openActAsDevice();
  await pressControl('Factor, -1');
  await enterText('Value', '0');
  await pressControl('Set');

  await pressControls('Act as device menu', 'Use a snapshot…', 'Use');

  expect(screen.getByText('Values set from the snapshot. Did not fit: Limit.')).toBeOnTheScreen();
});

describe('a snapshot that was saved before an edit of one register', () => {
  async function editAfterSnapshot(fieldLabel: string, text: string) {
    const { bus } = await openMonitor(
      buildProfile(
        ['Ramp', 'Limit', 'Mode'].map((label, address) => ({ label, address, isWritable: true })),
      ),
    );
    bus.slaves[0].holdingRegisters.setValues(0, [50, 60, 70]);
    await pressControls('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
    await advanceTime(2000);
    await pressControls('Back', 'Back', 'Edit Boiler', 'Edit Ramp');
    await enterText(fieldLabel, text);
    await pressControls('Done', 'Save');
    await openActAsDevice();
  }

  it('sets the value of a renamed register', async () => {
    await editAfterSnapshot('Label', 'Ramp up');

    expect(getControl(/^Ramp up, /)).toHaveAccessibleName('Ramp up, 50');
  });

  it('reports the value of a register that has another format', async () => {
    await editAfterSnapshot('Unit', 'ms');

    await pressControls('Act as device menu', 'Use a snapshot…', 'Use');

    expect(screen.getByText('Values set from the snapshot. Did not fit: Ramp.')).toBeOnTheScreen();
  });
});

it('starts from the last readings', async () => {
  const platform = await renderApp({ profiles: [SERVED_PROFILE] });
  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [217]);
  await connectUsbAdapter();
  await openTab('Profiles');
  await pressControls('Monitor Boiler', 'Start polling');
  await advanceTime(500);

  await pressControls('Stop polling', 'Back');
  await openActAsDevice();

  expect(getControl('Temperature, 21.7 °C')).toBeVisible();
});

it('shows the readings that arrive while the screen is open', async () => {
  const platform = await startMonitor(SERVED_PROFILE);
  await pressControl('Back');
  await openActAsDevice();

  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [217]);
  await advanceTime(3000);

  expect(getControl(/^Temperature, /)).toHaveAccessibleName('Temperature, 21.7 °C');
});

describe('a value that the master writes', () => {
  beforeEach(async () => {
    await sendAsMaster(await startAnswering(), createRtuFrame('01 06 0000 FF83'));
  });

  it('is shown immediately', () => {
    expect(getControl('Temperature, -12.5 °C')).toBeVisible();
  });

  it('is decoded again when the scale is corrected', async () => {
    await pressControls('Act as device menu', 'Edit profile', 'Edit Temperature');
    await enterText('Scale', '0.01');
    await pressControls('Done', 'Save');

    expect(getControl('Temperature, -1.25 °C')).toBeVisible();
  });

  it('persists across a restart', async () => {
    await pressControl('Stop');
    await restartApp();
    await openActAsDevice();

    expect(getControl('Temperature, -12.5 °C')).toBeVisible();
  });
});

it('does not take an entered number for one in the unit that an edit converts it to', async () => {
  const profile = buildProfile([{ label: 'Power', dataType: 'uint32', unit: 'W' }]);
  await renderApp({ profiles: [profile] });
  await openActAsDevice();
  await pressControl('Power, 0 W');
  await enterText('Value', '1500');
  await pressControls('Set', 'Act as device menu', 'Edit profile', 'Edit Power');

  await enterText('Scale', '0.001');
  await enterText('Unit', 'kW');
  await pressControls('Done', 'Save');

  expect(getControl(/^Power, /)).toHaveAccessibleName('Power, 1.500 kW');
});

it.each([
  [{ dataType: 'float32' }, 0x7fc00000, '7FC0 0000'],
  [{ dataType: 'float32', wordOrder: 'CD_AB' }, 0x7f800000, '0000 7F80'],
  [{ dataType: 'float32' }, 0x7f7fffff, '7F7F FFFF'],
  [{ dataType: 'float32' }, 0xc61c3c00, 'C61C 3C00'],
  [{ dataType: 'float32' }, 9999, '461C 3C00'],
  [{ dataType: 'float32' }, 1e9, '4E6E 6B28'],
  [{ dataType: 'int32', scale: 0.1 }, 0x80000000, '8000 0000'],
  [{ dataType: 'bcd32' }, 0xffffffff, 'FFFF FFFF'],
  [{ dataType: 'bcd32' }, 9999, '0000 9999'],
])('answers for a register %j with its sentinel %d as %s', async (fields, key, expectedHex) => {
  const platform = await startAnswering(
    buildProfile([{ label: 'Flow', sentinelLabels: { [key]: 'No sensor' }, ...fields }]),
  );

  await pressControl(/^Flow, /);
  await selectOption('Value label', 'No sensor');
  await pressControl('Set');

  expect(await sendAsMaster(platform, createRtuFrame('01 03 0000 0002'))).toEqual([
    createRtuFrame(`01 03 04 ${expectedHex}`),
  ]);
});

describe('a string of two registers', () => {
  beforeEach(async () => {
    const profile = buildProfile([{ label: 'Serial', dataType: 'string', registerCount: 2 }]);
    await renderApp({ profiles: [profile] });
    await openActAsDevice();
    await pressControl(/^Serial/);
  });

  it('rejects five characters', async () => {
    await enterText('Value', 'SN123');

    expect(getControl('Set')).toBeDisabled();
  });

  it('accepts four characters', async () => {
    await enterText('Value', 'SN12');
    await pressControl('Set');

    expect(getControl('Serial, SN12')).toBeVisible();
  });

  it('keeps its text if Set is pressed without an edit', async () => {
    await enterText('Value', 'SN12');
    await pressControl('Set');

    await pressControls('Serial, SN12', 'Set');

    expect(getControl('Serial, SN12')).toBeVisible();
  });
});

it('replaces a set value with Monitor’s last reading', async () => {
  await startMonitor(SERVED_PROFILE);
  await pressControls('Back', 'More for Boiler', 'Act as this device', 'Temperature, 25.3 °C');
  await enterText('Value', '1');
  await pressControl('Set');

  await pressControls('Act as device menu', 'Use the last readings');

  expect(getControl('Temperature, 25.3 °C')).toBeVisible();
});
