import { screen } from '@testing-library/react-native';

import inverterFile from '../../dev/samples/sunspec-inverter.json';
import { profileSchema } from '../../src/models/schema/profile';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  pressControl,
  pressControls,
  renderApp,
} from '../helpers/screens/app';

const POWER_ADDRESS = 40083;
const HEAT_SINK_ADDRESS = 40103;

async function openInverterMonitor() {
  const platform = await renderApp({ profiles: [profileSchema.parse(inverterFile)] });
  await connectUsbAdapter('CP210x');
  await pressControls('Profiles tab', 'Monitor Simulated inverter');
  return platform;
}

/** Pins the power at 24500 × 10^-2 and the heat sink at its fault code, and polls once. */
async function pollPinnedValues() {
  const platform = await openInverterMonitor();
  const registers = platform.simulator.slaves.inverter.holdingRegisters;
  registers.setValues(POWER_ADDRESS, [24500, -2]);
  registers.setValues(HEAT_SINK_ADDRESS, [0x8000]);
  await pressControl('Start polling');
  await advanceTime(1900);
  return platform;
}

it('shows scaled values, and a label for each unavailable value', async () => {
  await pollPinnedValues();

  expect(screen.getByLabelText(/^Power, 245\.00 W, Low/)).toBeVisible();
  expect(screen.getByLabelText(/^Voltage L2, Not implemented, unavailable/)).toBeVisible();
  expect(screen.getByLabelText(/^Reactive power, No valid scale, unavailable/)).toBeVisible();
  expect(screen.getByLabelText(/^Heat sink, No sensor, Unavailable/)).toBeVisible();
});

it('passes no unavailable value in the report', async () => {
  const { shareSheet } = await pollPinnedValues();

  await pressControls('Monitor menu', 'Report', 'Share PDF');
  await advanceTime(1000);

  const text = shareSheet.sharedFiles[0].text.replace(/(<[^>]*>|\s)+/g, ' ');
  expect(text).toMatch(/40103 – at most 80 °C \S+ Fail: No sensor/);
  expect(text).toMatch(/40080 – – \S+ Not checked: Not implemented/);
});

it('draws the sensor’s dropout as a gap, and excludes it from the statistics', async () => {
  await openInverterMonitor();
  await pressControls('Start polling', /^Heat sink, /);

  await advanceTime(40_000);

  expect(screen.getByText(/readings since .*, 1 gap$/)).toBeVisible();
  expect(screen.getByLabelText(/^Minimum: 4\d\.\d\d$/)).toBeVisible();
});

describe('a recording of 40 s', () => {
  async function recordColumn(title) {
    const { shareSheet } = await openInverterMonitor();
    await pressControls('Record', 'Start recording');
    await advanceTime(40_000);
    await pressControls('End recording', 'Open recordings', 'Share Simulated inverter');
    const [titles, ...rows] = shareSheet.sharedFiles[0].text
      .trim()
      .split('\r\n')
      .map((line) => line.split(','));
    return rows.map((cells) => cells[titles.indexOf(title)]);
  }

  it('records the scaled power across its change of exponent at 3276.7 W', async () => {
    const powers = (await recordColumn('Power (W)')).map(Number);

    expect(powers.filter((power) => power < 2600 || power > 3800)).toEqual([]);
    expect(new Set(powers.map((power) => power > 3276.7))).toEqual(new Set([true, false]));
  });

  it('has an empty cell for each second of the sensor’s dropout', async () => {
    const cells = await recordColumn('Heat sink (°C)');

    expect(cells.filter((cell) => !/^4\d/.test(cell))).toEqual(['', '', '', '', '']);
  });
});

it('confirms a scaled write that takes effect after a second', async () => {
  await pollPinnedValues();
  await pressControl('Write Power limit');
  await enterText('Value', '62.5');

  await pressControl('Write');
  await advanceTime(2500);

  expect(screen.getByLabelText('Raw words: 0271 (FC06)')).toBeOnTheScreen();
  expect(screen.getByText('The device reads back 62.5 %.')).toBeOnTheScreen();
});
