import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { getTemplateProfile } from '../helpers/data/profiles';
import {
  connectUsbAdapter,
  enterText,
  openTab,
  pressControl,
  advanceTime,
  pressControls,
  pressControlsAndWait,
  renderApp,
  restartApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';

const PICO = { vendorId: 0x2e8a, productId: 0x000a, driverName: 'CdcAcmSerialDriver' };

function getBaudRates(serialPort) {
  return serialPort.configHistory.map(({ baudRate }) => baudRate);
}

it('opens the Terminal after connecting', async () => {
  await renderApp();

  await connectUsbAdapter();

  expect(screen.getByRole('heading', { name: 'Terminal' })).toBeVisible();
});

it('shows the empty state when the last adapter is unplugged', async () => {
  const { serialPort } = await renderApp();

  await runAction(() =>
    ['ch340', 'cp2102', 'ftdi'].forEach((name) => serialPort.unplugAdapter(name)),
  );

  expect(screen.getByText('Plug in a USB serial adapter')).toBeVisible();
});

it('connects on Retry after the permission was denied', async () => {
  const { serialPort } = await renderApp();
  serialPort.isPermissionDenied = true;
  await connectUsbAdapter();
  expect(screen.getByText('USB access denied')).toBeVisible();

  serialPort.isPermissionDenied = false;
  await pressControl('Retry');

  expect(serialPort.isOpen()).toBe(true);
});

it('opens a device with its own settings after a restart', async () => {
  await renderApp();
  await selectOption('For adapter', 'CP210x');
  await pressControl('Parity: Even');
  await connectUsbAdapter('CP210x');

  const { serialPort } = await restartApp();
  await connectUsbAdapter('CH340');
  await connectUsbAdapter('CP210x');

  expect(serialPort.configHistory.map(({ parity }) => parity)).toEqual(['none', 'even']);
});

it('opens at a typed baud rate', async () => {
  const { serialPort } = await renderApp();

  await selectOption('Baud rate', 'Other…');
  await enterText('Rate', '74880');
  await pressControl('Use');
  await connectUsbAdapter();

  expect(serialPort.config.baudRate).toBe(74880);
});

it('closes Other baud rate when another adapter replaces the one that it was opened for', async () => {
  const { serialPort } = await renderApp();
  await selectOption('Baud rate', 'Other…');

  await runAction(() => serialPort.unplugAdapter());

  expect(screen.queryByText('Other baud rate')).toBeNull();
});

it('asks before opening a CDC board at 1200 baud', async () => {
  const { serialPort } = await renderApp({ platform: createFakePlatform({ adapter: PICO }) });

  await selectOption('Baud rate', '1200');
  await connectUsbAdapter('Raspberry Pi Pico');

  expect(screen.getByText('Use 1200 baud?')).toBeVisible();
  expect(serialPort.isOpen()).toBe(false);
});

it('closes the port on Disconnect', async () => {
  const { serialPort } = await renderApp();
  await connectUsbAdapter();

  await openTab('Connect');
  await pressControl('Disconnect');

  expect(serialPort.isOpen()).toBe(false);
});

describe('a baud rate that is chosen while disconnected', () => {
  async function chooseRateAfterDisconnect() {
    const platform = await renderApp();
    await connectUsbAdapter('CP210x');
    await pressControls('Connect tab', 'Disconnect');
    await selectOption('Baud rate', '115200');
    return platform;
  }

  it.each(['Reconnect', 'Connect to CP210x'])('is used by "%s"', async (name) => {
    const { serialPort } = await chooseRateAfterDisconnect();

    await pressControl(name);

    expect(serialPort.config.baudRate).toBe(115200);
  });

  it('is not used for another adapter', async () => {
    const { serialPort } = await chooseRateAfterDisconnect();

    await pressControl('Connect to CH340');

    expect(serialPort.config.baudRate).toBe(9600);
  });

  it('is used by Retry', async () => {
    const { serialPort } = await renderApp();
    serialPort.isPermissionDenied = true;
    await connectUsbAdapter();
    serialPort.isPermissionDenied = false;

    await selectOption('Baud rate', '115200');
    await pressControl('Retry');

    expect(serialPort.config.baudRate).toBe(115200);
  });

  it('removes the message about a rejected baud rate', async () => {
    const { serialPort } = await renderApp();
    serialPort.unsupportedBaudRates = [9600];
    await connectUsbAdapter();
    expect(screen.getByText('Settings not supported')).toBeVisible();

    await selectOption('Baud rate', '115200');

    expect(screen.queryByText('Settings not supported')).toBeNull();
  });
});

describe.each([
  ['the status bar', [/^Connected · USB/, 'Baud rate', '1200']],
  ['a profile', ['Switch to 1200 8N1']],
  ['a link change', ['Monitor menu', 'Change ID or baud rate', 'New baud rate', '1200', 'Change']],
])('1200 baud from %s on an open CDC board', (_title, names) => {
  let serialPort;

  beforeEach(async () => {
    const profile = {
      ...getTemplateProfile('eastron-sdm120'),
      serialConfig: { ...DEFAULT_SERIAL_CONFIG, baudRate: 1200 },
    };
    const platform = createFakePlatform({ adapter: PICO });
    platform.bus.slaves = [createEnergyMeter(1)];
    ({ serialPort } = await renderApp({ platform, profiles: [profile] }));
    await connectUsbAdapter('Raspberry Pi Pico');
    await pressControls('Profiles tab', `Monitor ${profile.name}`, ...names);
    await advanceTime(1000);
  });

  it('is not applied without confirmation', () => {
    expect(getBaudRates(serialPort)).not.toContain(1200);
  });

  it('is applied after confirmation', async () => {
    await pressControl('Use 1200 baud');
    await advanceTime(1000);

    expect(getBaudRates(serialPort)).toContain(1200);
  });
});

describe.each(['Next device', 'Check again', 'Update adapter'])(
  '"%s" on an open CDC board, for a device at 1200 baud',
  (name) => {
    let serialPort;

    beforeEach(async () => {
      const serialConfig = { ...DEFAULT_SERIAL_CONFIG, baudRate: 1200 };
      const profile = { ...getTemplateProfile('eastron-sdm120'), serialConfig };
      const oldLink = { ...serialConfig, framing: 'rtu', slaveId: 1 };
      const change = {
        id: 'change',
        ts: 0,
        profileId: profile.id,
        profileName: profile.name,
        profileSlaveId: 1,
        serialNumber: null,
        isOverBle: false,
        oldLink,
        newLink: { ...oldLink, baudRate: 9600 },
        foundLink: oldLink,
        writes: [{ role: 'baudRate', status: 'written' }],
        result: 'needsRestart',
      };
      const platform = createFakePlatform({ adapter: PICO });
      platform.bus.slaves = [];
      ({ serialPort } = await renderApp({ platform, profiles: [profile], linkChanges: [change] }));
      await connectUsbAdapter('Raspberry Pi Pico');
      await pressControls('Profiles tab', `Monitor ${profile.name}`, 'Monitor menu');
      await pressControlsAndWait('Change ID or baud rate', name);
    });

    it('does not set that rate without confirmation', () => {
      expect(getBaudRates(serialPort)).not.toContain(1200);
    });

    it('sets that rate after confirmation', async () => {
      await pressControlsAndWait('Use 1200 baud');

      expect(getBaudRates(serialPort)).toContain(1200);
    });
  },
);

describe('a snapshot with 1200 baud on an open CDC board', () => {
  let serialPort;

  beforeEach(async () => {
    const profile = { ...getTemplateProfile('eastron-sdm120'), serialConfig: null };
    const savedMeter = createEnergyMeter(1);
    // The float 5 is the code for 1200 baud.
    savedMeter.holdingRegisters.setValues(28, [0x40a0, 0]);
    const platform = createFakePlatform({ adapter: PICO });
    platform.bus.slaves = [savedMeter];
    ({ serialPort } = await renderApp({ platform, profiles: [profile] }));
    await connectUsbAdapter('Raspberry Pi Pico');
    await pressControls('Profiles tab', `Monitor ${profile.name}`, 'Monitor menu');
    await pressControlsAndWait('Settings snapshots', 'Save a snapshot', 'Save');
    platform.bus.slaves = [createEnergyMeter(1, 1)];
    await pressControlsAndWait(/^Compare /);
    await pressControlsAndWait('Baud rate', 'Write 1 value', 'Write');
  });

  it('does not set that rate without confirmation', () => {
    expect(getBaudRates(serialPort)).not.toContain(1200);
  });

  it('sets that rate after confirmation', async () => {
    await pressControlsAndWait('Use 1200 baud');

    expect(getBaudRates(serialPort)).toContain(1200);
  });
});
