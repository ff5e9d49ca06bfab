import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  doubleTapControl,
  enterText,
  getControl,
  pressAndroidBack,
  pressControl,
  pressControls,
  pressControlTwice,
  recreateActivity,
  renderApp,
  rotateScreen,
  runAction,
} from '../helpers/screens/app';
import { openMonitor, startMonitor } from '../helpers/screens/monitor';
import { formatBackup, readSavedData } from '../helpers/services/storage';
import { PROFILE, SEQUENCE } from './stressContext';

function countRelayWrites({ serialPort }) {
  return serialPort.writes.getHexStrings().filter((hex) => hex.startsWith('02 05')).length;
}

describe.each([
  ['Find devices', 'a new activity', ['Modbus tab', 'Find devices'], recreateActivity],
  ['Scan registers', 'Back', ['Modbus tab', 'Scan registers'], pressAndroidBack],
  ['a Builder repeat', 'Back', ['Modbus tab', 'Repeat'], pressAndroidBack],
  ['a Terminal repeat', 'a new activity', ['Repeat'], recreateActivity],
])('%s after a rotation', (_name, cause, controlNames, interrupt) => {
  let platform, writes;

  beforeEach(async () => {
    platform = await renderApp();
    writes = platform.serialPort.writes.entries;
    await connectUsbAdapter();
    await enterText('Message', '01');
    await pressControls(...controlNames, 'Start');
    await advanceTime(100);
    await rotateScreen();
    writes.length = 0;
    await advanceTime(1500);
  });

  it('continues to transmit', () => {
    expect(writes).not.toEqual([]);
  });

  it(`stops on ${cause}`, async () => {
    await interrupt();
    writes.length = 0;
    await advanceTime(5000);

    expect(writes).toEqual([]);
    expect(platform.display.isKeptAwake()).toBe(false);
  });
});

it('stays stopped after a double tap on Stop', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();
  await enterText('Message', '01');
  await pressControls('Repeat', 'Start');
  await advanceTime(600);

  await doubleTapControl('Stop', 'Start');
  await advanceTime(5000);

  expect(serialPort.writes.entries).toHaveLength(1);
});

it('can stop a sequence in a new activity', async () => {
  const platform = await renderApp({ quickMessages: [SEQUENCE] });
  await connectUsbAdapter();
  await pressControls('Quick tab', 'Send Sequence');

  await recreateActivity();
  await pressControl('Stop Sequence');
  await advanceTime(5000);

  expect(countRelayWrites(platform)).toBe(0);
});

it('can stop Listen in a new activity', async () => {
  await renderApp();
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Listen', 'Start');

  await recreateActivity();
  await pressControl('Stop');

  expect(getControl('Start')).toBeEnabled();
});

it('keeps one recording through a double tap, a rotation, Back and a new activity', async () => {
  const { recordingFiles, serialPort } = await openMonitor({ ...PROFILE, pollMs: 1000 });
  await pressControl('Record');
  await pressControlTwice('Start recording');

  for (const interrupt of [rotateScreen, pressAndroidBack, recreateActivity]) {
    await interrupt();
    await advanceTime(900);
  }
  await runAction(() => serialPort.unplugAdapter());

  const rowsByFile = Object.entries(recordingFiles.getTexts())
    .filter(([name]) => name.endsWith('.csv'))
    .map(([, text]) => text.trim().split('\n').slice(1));
  const [valueRow, gapRow] = [/,\d/, /^[^,]+,+$/].map((pattern) => expect.stringMatching(pattern));
  expect(rowsByFile).toEqual([[valueRow, valueRow, valueRow, gapRow]]);
});

describe('the write dialog', () => {
  let platform;

  beforeEach(async () => {
    // The absent slave holds the bus, so a write stays queued.
    platform = await startMonitor({ ...PROFILE, timeoutMs: 2000 });
    await pressControl(/^Switch/);
  });

  it.each([
    ['a rotation', 1, rotateScreen],
    ['Back', 0, pressAndroidBack],
    ['a new activity', 0, recreateActivity],
  ])('after %s, transmits a queued write %d times', async (_name, expected, interrupt) => {
    await pressControl('Write');

    await interrupt();
    await advanceTime(5000);

    expect(countRelayWrites(platform)).toBe(expected);
  });

  it('cannot write after its adapter is unplugged and plugged in again', async () => {
    await runAction(() => platform.serialPort.unplugAdapter());
    await runAction(() => platform.serialPort.replugAdapter());

    expect(getControl('Write')).toBeDisabled();
  });
});

it('shares one report, with the typed text, after a new activity and a double tap', async () => {
  const { shareSheet } = await startMonitor(PROFILE);
  await pressControls('Monitor menu', 'Report');
  await enterText('Site', 'Plant room');

  await recreateActivity();
  await pressControlTwice('Share PDF');
  await advanceTime(500);

  expect(shareSheet.sharedFiles).toMatchObject([{ text: expect.stringContaining('Plant room') }]);
});

it.each([
  {
    name: 'restores',
    content: formatBackup({ profiles: [PROFILE] }),
    names: ['Settings', 'Restore'],
    confirmName: 'Restore',
  },
  {
    name: 'imports',
    content: JSON.stringify({ version: 1, ...PROFILE }),
    names: ['Profiles tab', 'Add profile', 'From a file'],
    confirmName: 'Save 3 registers',
  },
])(
  '$name one profile after a rotation and a double tap',
  async ({ content, names, confirmName }) => {
    const platform = await renderApp();
    platform.filePicker.queueFile('file.json', content);
    await pressControls(...names);
    await advanceTime(1000);

    await rotateScreen();
    await pressControlTwice(confirmName);
    screen.unmount();

    expect(await readSavedData(platform, 'profiles')).toMatchObject([{ name: 'Boiler' }]);
  },
);
