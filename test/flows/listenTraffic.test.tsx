import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  connectUsbAdapter,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  runAction,
  selectOption,
} from '../helpers/screens/app';
import {
  playTraffic,
  READ_0,
  READ_1,
  repeatSteps,
  VALUE_7,
  VALUE_9,
  type TrafficStep,
} from '../helpers/services/listening';

const WRITE_0 = '01 06 00 00 00 05';
const OTHER_READ = '02 03 00 00 00 01';
const OTHER_VALUE = '02 03 02 00 01';

let platform;

function receiveTraffic(...steps: TrafficStep[]) {
  return runAction(() => playTraffic(platform, [...steps, 500]));
}

beforeEach(async () => {
  const registers = [
    { label: 'Speed' },
    { label: 'Command', address: 1, readMode: 'never', isWritable: true },
  ];
  platform = await renderApp({ profiles: [buildProfile(registers)] });
  await connectUsbAdapter();
  await pressControls('Modbus tab', 'Listen', 'Start', 'View: Summary');
});

it('does not report a response that is arriving at Stop as damaged', async () => {
  await runAction(() => playTraffic(platform, [READ_0, VALUE_7, 500, READ_0, [1, 3, 2, 0]]));

  await pressControl('Stop');

  expect(screen.getByText('1 request, 1 answered')).toBeVisible();
});

it('does not report a slave that answers late as having no response', async () => {
  await receiveTraffic(...repeatSteps(4, READ_0, 100, OTHER_READ, OTHER_VALUE, 100, VALUE_7, 500));

  expect(screen.queryByText('Slave 1: No response')).toBeNull();
  expect(screen.getByText('4 requests, 0 answered, 4 late')).toBeVisible();
});

it('reports a slave that stops answering, although a range was read only before that', async () => {
  await receiveTraffic(READ_1, VALUE_9, READ_0, VALUE_7, ...repeatSteps(12, READ_0, 500));

  expect(screen.getByText('Slave 1: No response')).toBeVisible();
});

it('reports a slave that stops answering, although the master only writes to it', async () => {
  await receiveTraffic(500, WRITE_0, WRITE_0, 500, ...repeatSteps(13, WRITE_0, 500));

  expect(screen.getByText('Slave 1: No response')).toBeVisible();
});

it('does not decode the read of a write-only register', async () => {
  await receiveTraffic(READ_1, VALUE_9);

  await pressControls('Show slave 1 as…', /Boiler/, 'Listening only');

  expect(getControl(/^1 holding register at 1/)).not.toHaveTextContent(/Command/);
});

it('lists a change beyond the eighth value of a write in Events', async () => {
  const createWrite = (lastWord: string) => [
    `01 10 00 00 00 0A 14 ${'00 00 '.repeat(9)}${lastWord}`,
    '01 10 00 00 00 0A',
  ];
  await receiveTraffic(READ_0, VALUE_7);
  await pressControls('Show slave 1 as…', /Boiler/);

  await receiveTraffic(...createWrite('00 01'), ...createWrite('00 02'));
  await pressControl(/^Errors/);

  expect(screen.getByText(/^Master to slave 1, Speed: 0, .*register 9: 1$/)).toBeVisible();
  expect(screen.getByText(/^Master to slave 1, Holding register 9: 2 and 9 more$/)).toBeVisible();
});

it('shows raw values again after the traffic is cleared', async () => {
  await receiveTraffic(READ_0, VALUE_7);
  await pressControls('Show slave 1 as…', /Boiler/, 'Listening only', 'Stop');

  await pressControls('Listen menu', 'Clear traffic', 'Clear', 'Start');
  await receiveTraffic(READ_0, VALUE_9);

  expect(getControl(/^1 holding register at 0/)).not.toHaveTextContent(/Speed/);
});

it('does not report a write that is confirmed with another value as having no response', async () => {
  await receiveTraffic(500, WRITE_0, 20, '01 06 00 00 00 04', 6000);

  expect(screen.queryByText('No response')).toBeNull();
  expect(screen.getByText('Unexpected response')).toBeVisible();
});

it('resets the slave filter when the traffic is cleared', async () => {
  await receiveTraffic(OTHER_READ, OTHER_VALUE);
  await selectOption('Slave filter', 'Slave 2');

  await pressControls('Listen menu', 'Clear traffic', 'Clear');
  await receiveTraffic(READ_0, VALUE_7);

  expect(screen.queryByText('Waiting for requests')).toBeNull();
  expect(screen.getByText('1 request, 1 answered')).toBeVisible();
});

it('disables Show as while disconnected, when Monitor would open for polling', async () => {
  await receiveTraffic(READ_0, VALUE_7);

  await runAction(() => platform.serialPort.unplugAdapter());

  expect(getControl('Show slave 1 as…')).toBeDisabled();
});

it('does not open Monitor for polling after an unplug during Show as', async () => {
  await receiveTraffic(READ_0, VALUE_7);
  await pressControl('Show slave 1 as…');
  await runAction(() => platform.serialPort.unplugAdapter());

  await pressControl(/Boiler/);

  expect(screen.queryAllByText('Start polling')).toHaveLength(0);
});

describe('Monitor', () => {
  beforeEach(() => receiveTraffic(WRITE_0, WRITE_0, READ_0, VALUE_7));

  it('does not decode a write with a profile that is not being listened to', async () => {
    await pressControls('Back', 'Profiles tab', 'Monitor Boiler');

    expect(screen.queryByText(/^Master set/)).toBeNull();
  });

  it('does not decode the traffic of an earlier run of Listen', async () => {
    await pressControls('Stop', 'Back', 'Profiles tab', 'Monitor Boiler');

    await selectOption('Monitor menu', 'Listen only');

    expect(getControl('Speed, not read by master')).toBeVisible();
    expect(screen.queryByText(/^Master set/)).toBeNull();
  });

  describe('after Listen only', () => {
    beforeEach(async () => {
      await pressControls('Stop', 'Back', 'Profiles tab', 'Monitor Boiler');
      await selectOption('Monitor menu', 'Listen only');
    });

    it('does not state what the master reads before any read has arrived', async () => {
      await receiveTraffic();

      expect(screen.queryByText(/^The master reads/)).toBeNull();
      expect(screen.getByText('No register read so far')).toBeVisible();
    });

    it('does not state under Read by master that the master reads nothing', async () => {
      await receiveTraffic();

      await pressControls('Search registers', 'Read by master');

      expect(screen.queryAllByText(/^The master reads/)).toHaveLength(0);
      expect(screen.getByText('No reads of these seen so far')).toBeVisible();
    });

    it('leaves the traffic of an earlier run unnamed in Summary', async () => {
      await pressControl('Listening only');

      expect(screen.getByText(/^Write to/)).toBeVisible();
      expect(screen.queryAllByText('Speed')).toHaveLength(0);
    });

    it('names the traffic of this run in Summary', async () => {
      await receiveTraffic(READ_0, VALUE_9, READ_0, VALUE_9);

      await pressControl('Listening only');

      expect(getControl(/^1 holding register at 0/)).toHaveTextContent(/Speed9/);
    });

    it('does not decode an earlier run when it is reopened from Summary', async () => {
      await pressControls('Listening only', 'Stop', 'Monitor Boiler');

      expect(getControl('Speed, not read by master')).toBeVisible();
    });
  });

  it('decodes the traffic of an earlier run if it is opened from its summary', async () => {
    await pressControls('Stop', 'Show slave 1 as…', /Boiler/);

    expect(getControl(/^Speed, 7, /)).toBeVisible();
    expect(screen.getByText('Master set Speed: 5')).toBeVisible();
  });

  it('does not deny the reads from before Show as in the link statistics', async () => {
    await pressControls('Show slave 1 as…', /Boiler/, 'Link statistics');

    expect(screen.queryAllByText(/^The master has not read/)).toHaveLength(0);
    expect(screen.getByText(/with the master’s next read/)).toBeOnTheScreen();
  });

  it('shows the values of a master that sends reads of one length without a pause', async () => {
    await pressControls('Stop', 'Back', 'Profiles tab', 'Monitor Boiler');
    await selectOption('Monitor menu', 'Listen only');

    await receiveTraffic(...repeatSteps(100, READ_0, 20, VALUE_7, READ_1, 20, VALUE_9));

    expect(getControl(/^Speed, 7, ok/)).toBeVisible();
  });
});
