import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createSampleLibrary, packLibrary } from '../../dev/samples/library';
import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { createInverter } from '../../dev/simulator/devices/inverter';
import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  getControl,
  openTab,
  pressControl,
  pressControls,
  recreateActivity,
  renderApp,
  runAction,
} from '../helpers/screens/app';
import { readSavedData } from '../helpers/services/storage';

/** The first steps appear with the log's first line, which is published after this delay. */
const LOG_DELAY_MS = 100;

async function startRecognition(adapterName, slaveId, libraryBytes?) {
  const platform = createFakePlatform();
  if (libraryBytes) {
    await platform.documentFiles.writeText('library.zip', '');
    await platform.documentFiles.appendBytes('library.zip', libraryBytes);
  }
  await renderApp({ platform });
  await connectUsbAdapter(adapterName);
  await pressControls('Modbus tab', 'Find devices', 'Start');
  await advanceTime(2000);
  await pressControls(`Slave ${slaveId}`, 'What is this device?');
  await advanceTime(1000);
  return platform;
}

describe.each([
  [1, 'Eastron SDM630', 'Likely · Its values fit'],
  [2, 'Twinlead SIM-PV-5000', 'Not covered: SunSpec model 123.'],
])('for unknown slave %i', (slaveId, name, expectedDetail) => {
  beforeEach(async () => {
    await renderApp();
    await connectUsbAdapter('CP210x');
    await advanceTime(LOG_DELAY_MS);
    await pressControl('Find my device');
    await advanceTime(11_000);
    await pressControls(`Slave ${slaveId}`, 'What is this device?');
    await advanceTime(2000);
  });

  it('describes the candidate after three taps', () => {
    expect(screen.getByText(expectedDetail)).toBeVisible();
  });

  it('shows live values after four taps', async () => {
    await pressControl(`Monitor: ${name}`);
    await advanceTime(200);
    await advanceTime(1500);

    expect(getControl(/^Voltage L1, 2\d\d\.\d+ V/)).toBeVisible();
    expect(getControl('Stop polling')).toBeEnabled();
  });
});

it('offers the first steps only until there is traffic', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();
  await advanceTime(LOG_DELAY_MS);
  expect(getControl('Listen to a running bus')).toBeVisible();

  await runAction(() => serialPort.receiveBytes([0x41, 0x0a]));
  await advanceTime(500);

  expect(screen.queryByText('Find my device')).toBeNull();
});

describe('a device without a matching map', () => {
  beforeEach(async () => {
    await startRecognition('CH340', 3);
    await advanceTime(2000);
  });

  it('is shown with its identification', () => {
    expect(screen.getByLabelText('Product code: SIM-VFD-750')).toBeVisible();
  });

  it('opens Scan registers with its slave ID', async () => {
    await pressControl('Scan registers');

    expect(screen.getAllByLabelText('Slave ID').at(-1)).toHaveDisplayValue('3');
  });
});

it('recognises a device by a map of the library', async () => {
  await startRecognition('CH340', 3, createSampleLibrary());
  await advanceTime(3000);

  expect(screen.getByText('It reports model SIM-VFD-750')).toBeVisible();
});

it('opens the import preview if the matching map is too large for a profile', async () => {
  const registers = Array.from({ length: 2001 }, (_, address) => ({
    name: `Value ${address}`,
    area: 'holding',
    type: 'uint16',
    address,
  }));
  await startRecognition(
    'CH340',
    3,
    packLibrary([{ vendor: 'Twinlead', model: 'SIM-VFD-750', registers }]),
  );
  await advanceTime(3000);

  await pressControl('Choose registers: Twinlead SIM-VFD-750');
  await advanceTime(100);

  expect(screen.getByText(/^Reading row \d+ of 2001/)).toBeVisible();
});

it('queries any slave ID, and saves the same device only once', async () => {
  const platform = await renderApp();
  await connectUsbAdapter('CP210x');

  for (let round = 0; round < 2; round++) {
    await openTab('Modbus');
    await pressControls('Find devices', 'What is this device?');
    await enterText('Slave ID', '2');
    await pressControl('Start');
    await advanceTime(4000);
    await pressControl('Monitor: Twinlead SIM-PV-5000');
  }

  expect(await readSavedData(platform, 'profiles')).toMatchObject([{ slaveId: 2 }]);
});

it('keeps a match, but not its values, after an unplug', async () => {
  const { serialPort } = await startRecognition('CP210x', 2);

  await runAction(() => serialPort.unplugAdapter('cp2102'));
  await advanceTime(500);

  expect(screen.getByText('The scan did not finish')).toBeVisible();
  expect(screen.getByLabelText('Voltage L1: --')).toBeVisible();
});

it('names Start after an unplug and a change of the slave ID', async () => {
  const { serialPort } = await startRecognition('CP210x', 2);
  await runAction(() => serialPort.unplugAdapter('cp2102'));
  await advanceTime(500);
  expect(screen.getByText(/then tap Ask again/)).toBeVisible();

  await enterText('Slave ID', '1');

  expect(screen.getByText(/then tap Start/)).toBeVisible();
});

it('does not start again when Android recreates the activity', async () => {
  await startRecognition('CH340', 3);
  await advanceTime(2000);

  await recreateActivity();

  expect(getControl('Ask again')).toBeEnabled();
});

it.each([
  ['every request', '01'],
  ['the reads of its measurements', '01 04 00 00'],
])('reports a meter’s damaged responses to %s', async (_name, requestPrefix) => {
  const { serialPort, bus } = await renderApp({
    platform: createFakePlatform({ slaves: [createEnergyMeter(1)] }),
  });
  await connectUsbAdapter();
  serialPort.writes.onWrite = () => {
    if (serialPort.writes.getHexStrings().at(-1).startsWith(requestPrefix)) {
      bus.faults.corruptNextCrc();
    }
  };

  await pressControls('Modbus tab', 'Find devices', 'What is this device?', 'Start');
  await advanceTime(120_000);

  expect(screen.getByText('A match may be missing')).toBeVisible();
  expect(screen.queryByText(/did not answer|fit no known device/)).toBeNull();
});

describe('a SunSpec inverter', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderApp({ platform: createFakePlatform({ slaves: [createInverter(1)] }) });
    await connectUsbAdapter();
    await pressControls('Modbus tab', 'Find devices', 'What is this device?');
  });

  it('is not called unknown if its cable is connected during the search', async () => {
    const { serialPort, bus } = platform;
    serialPort.writes.onWrite = () => {
      bus.faults.isSilent = serialPort.writes.getHexStrings().length <= 6;
    };

    await pressControl('Start');
    await advanceTime(20_000);

    expect(screen.getByText('A match may be missing')).toBeVisible();
  });

  it('is recognised after three exceptions 04 in a row', async () => {
    const { serialPort, bus } = platform;
    serialPort.writes.onWrite = () => {
      if ([2, 3, 4].includes(serialPort.writes.getHexStrings().length)) {
        bus.faults.rejectNextRequest(4);
      }
    };

    await pressControl('Start');
    await advanceTime(5000);

    expect(screen.getByText('It reports its own SunSpec layout')).toBeVisible();
  });
});
