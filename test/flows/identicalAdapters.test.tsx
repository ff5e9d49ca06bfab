import { screen } from '@testing-library/react-native';

import { createUsbAdapter } from '../../dev/simulator/devices/usbAdapters';
import { buildProfile, SENSOR_REGISTERS } from '../helpers/data/profiles';
import { pressControl, pressControls, runAction } from '../helpers/screens/app';
import { startRecording } from '../helpers/screens/monitor';

let serialPort;

beforeEach(async () => {
  const platform = await startRecording([buildProfile(SENSOR_REGISTERS)], 1500);
  ({ serialPort } = platform);
  await runAction(() =>
    serialPort.addAdapter(
      createUsbAdapter('ch340', platform.simulator.buses.ftdi, { name: 'second' }),
    ),
  );
  await runAction(() => serialPort.unplugAdapter());
});

it('does not resume a recording on the other adapter after Reconnect', async () => {
  await pressControl('Reconnect');

  expect(serialPort.isOpen()).toBe(false);
});

it('asks before a tap on the other adapter ends the recording', async () => {
  await pressControls('Connect tab', 'Connect to CH340');

  expect(screen.getByText('End the recording?')).toBeVisible();
});
