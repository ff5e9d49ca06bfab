import { screen } from '@testing-library/react-native';

import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { createSensor } from '../../dev/simulator/devices/sensor';
import { encodeFloat32 } from '../../dev/simulator/devices/signals';
import { SimulatedSlave } from '../../dev/simulator/SimulatedSlave';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { buildProfile, getTemplateProfile } from '../helpers/data/profiles';
import {
  advanceTime,
  connectBleModule,
  enterText,
  openTab,
  pressControl,
  pressControls,
  pressControlsAndWait,
  restartApp,
  selectOption,
} from '../helpers/screens/app';
import { openMonitor } from '../helpers/screens/monitor';

const METER_PROFILE = getTemplateProfile('eastron-sdm630');

async function changeFirstDevice() {
  await pressControls('Monitor menu', 'Change ID or baud rate');
  await enterText('New slave ID', '11');
  await selectOption('New baud rate', '19200');
  await pressControlsAndWait('Change');
}

it('assigns the next ID to each further meter in two taps, and lists them after a restart', async () => {
  const { bus } = await openMonitor(METER_PROFILE);
  bus.slaves = [createEnergyMeter(1)];
  await changeFirstDevice();
  await pressControl('Update profile and adapter');
  for (const unitIndex of [1, 2]) {
    bus.slaves.push(createEnergyMeter(1, unitIndex));
    await pressControlsAndWait('Next device', 'Change');
  }

  const { shareSheet } = await restartApp();
  await openTab('Profiles');
  await pressControls('Monitor Eastron SDM630', 'Monitor menu', 'Change ID or baud rate');
  await pressControls('List menu', 'Share as CSV');

  const rows = shareSheet.sharedFiles[0].text.trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',').slice(2, 8).join())).toEqual([
    '21034567,1,9600 8N1,11,19200 8N1,Changed',
    '21034568,1,9600 8N1,12,19200 8N1,Changed',
    '21034569,1,9600 8N1,13,19200 8N1,Changed',
  ]);
});

it('polls a sensor at its new settings after its restart', async () => {
  const { simulator } = await openMonitor(getTemplateProfile('xy-md02'));
  await changeFirstDevice();
  expect(screen.getByText(/still answers as slave 1 at 9600 8N1/)).toBeOnTheScreen();
  simulator.slaves.sensor.applyStoredLink();

  await pressControlsAndWait('Check again');
  await pressControls('Update profile and adapter', 'Back', 'Start polling');
  await advanceTime(1000);

  expect(screen.getByLabelText(/^Temperature, 25.3/)).toBeOnTheScreen();
});

describe('a change that is searching for its device', () => {
  beforeEach(async () => {
    const { bus, serialPort } = await openMonitor(getTemplateProfile('xy-md02'));
    serialPort.writes.onWrite = () => {
      bus.faults.isSilent ||= serialPort.writes.getHexStrings().at(-1).startsWith('01 06');
    };
    await pressControls('Monitor menu', 'Change ID or baud rate');
    await enterText('New slave ID', '11');
    await pressControl('Change');
    await advanceTime(5000);
  });

  it('is listed as in progress', () => {
    expect(screen.queryByText('Interrupted')).toBeNull();
    expect(screen.getByText('In progress')).toBeOnTheScreen();
  });

  it('is listed as interrupted after Stop', async () => {
    await pressControlsAndWait('Stop');

    expect(screen.queryByText('In progress')).toBeNull();
    expect(screen.getAllByText('Interrupted')).toHaveLength(2);
  });
});

describe('over BLE', () => {
  beforeEach(async () => {
    await openMonitor(getTemplateProfile('xy-md02'));
    await connectBleModule('HMSoft');
    await openTab('Profiles');
    await pressControls('Monitor menu', 'Change ID or baud rate');
  });

  it('offers no baud rate', () => {
    expect(screen.getByLabelText('New slave ID')).toBeOnTheScreen();
    expect(screen.queryByText('New baud rate')).toBeNull();
  });

  it('changes the ID', async () => {
    await enterText('New slave ID', '11');
    await pressControlsAndWait('Change');

    expect(screen.getByText(/still answers as slave 1\. /)).toBeOnTheScreen();
  });

  it('does not check a change again in another framing', async () => {
    await enterText('New slave ID', '11');
    await pressControlsAndWait('Change');
    await pressControls('Back', 'Connect tab', 'Modbus mode: ASCII', 'Profiles tab');

    await pressControlsAndWait('Monitor menu', 'Change ID or baud rate', 'Check again');

    expect(screen.getByText(/^Not checked\. .* Modbus mode/)).toBeOnTheScreen();
  });
});

describe('with a profile of slaves 1 and 2', () => {
  let bus;

  beforeEach(async () => {
    const registers = [1, 2].flatMap((slaveId) =>
      METER_PROFILE.registers.map((item) => ({ ...item, id: item.id + slaveId, slaveId })),
    );
    ({ bus } = await openMonitor({ ...METER_PROFILE, registers }));
    bus.slaves = [createEnergyMeter(1), createEnergyMeter(2, 1)];
    await pressControls('Monitor menu', 'Change ID or baud rate');
  });

  it.each([
    ['chosen', () => selectOption('Device', 'Slave 2')],
    ['typed', () => enterText('Slave ID now', '2')],
  ])('changes the %s slave, on the bus and in the profile', async (_, selectSlave) => {
    await selectSlave();
    await enterText('New slave ID', '11');
    await pressControlsAndWait('Change');
    await pressControls('Update profile', 'Back');

    expect(bus.slaves.map(({ id }) => id)).toEqual([1, 11]);
    expect(screen.getByText(/slaves 1, 11$/)).toBeOnTheScreen();
  });

  it('keeps the chosen slave when the ID of another is typed', async () => {
    await selectOption('Device', 'Slave 2');

    await enterText('Slave ID now', '1');

    expect(screen.getByText('Slave 2')).toBeOnTheScreen();
  });

  it('returns to the first slave when the typed ID is not in the profile', async () => {
    await enterText('Slave ID now', '2');

    await enterText('Slave ID now', '247');

    expect(screen.getByText('Slave 1')).toBeOnTheScreen();
  });
});

it('keeps the entered values when the user declines to end a recording', async () => {
  await openMonitor(getTemplateProfile('xy-md02'));
  await pressControls('Record', 'Start recording');
  await changeFirstDevice();

  await pressControlsAndWait('Keep recording', 'Change', 'End and continue');

  expect(screen.getByText('Slave 11')).toBeOnTheScreen();
});

it('changes the parity of an 8N2 meter that answers at 8N1', async () => {
  const meter = createEnergyMeter(1);
  meter.holdingRegisters.setValues(18, encodeFloat32(3));
  meter.applyStoredLink();
  const { bus } = await openMonitor(METER_PROFILE);
  bus.slaves = [meter];
  await pressControls('Monitor menu', 'Change ID or baud rate');

  await selectOption('New parity', '8E1');
  await pressControlsAndWait('Change');

  expect(screen.getByText('The device now answers as slave 1 at 9600 8E1.')).toBeOnTheScreen();
});

it.each([0, 0xffff])('changes a series whose serial number words are all %i', async (word) => {
  const meters = [createEnergyMeter(1), createEnergyMeter(1)];
  meters.forEach((meter) => meter.holdingRegisters.addReadOnly(0xfc00, () => [word, word]));
  const { bus } = await openMonitor(METER_PROFILE);
  bus.slaves = [meters[0]];
  await changeFirstDevice();
  bus.slaves = meters;

  await pressControlsAndWait('Next device', 'Change');

  expect(meters.map(({ id }) => id)).toEqual([11, 12]);
});

it('reports no other device if the one at a general address already has the new ID', async () => {
  const { bus } = await openMonitor(getTemplateProfile('pzem-004t-v3'));
  // Together these are one meter with ID 16, which also answers 248.
  bus.slaves = [new SimulatedSlave(16), new SimulatedSlave(248)];
  bus.slaves.forEach((slave) => slave.holdingRegisters.addWritable(2, [16]));
  await pressControls('Monitor menu', 'Change ID or baud rate');

  await enterText('Slave ID now', '248');
  await enterText('New slave ID', '16');
  await pressControlsAndWait('Change');

  expect(screen.getByText(/^This device already has ID 16/)).toBeOnTheScreen();
});

it('reports an unacknowledged write to a write-only ID register as not confirmed', async () => {
  const { bus, serialPort } = await openMonitor(
    buildProfile([{}, { address: 257, isWritable: true, readMode: 'never', role: 'slaveId' }]),
  );
  serialPort.writes.onWrite = () => {
    if (serialPort.writes.getHexStrings().at(-1).startsWith('01 06')) {
      bus.faults.corruptNextCrc();
    }
  };
  await pressControls('Monitor menu', 'Change ID or baud rate');

  await enterText('New slave ID', '11');
  await pressControlsAndWait('Change');

  expect(screen.queryByText('Not changed')).toBeNull();
  expect(screen.getAllByText('Not confirmed')).not.toEqual([]);
});

it('does not call a device that ignores parity another device', async () => {
  const valueLabels = { 0: '8N1', 1: '8E1' };
  const { bus } = await openMonitor(
    buildProfile([
      {},
      { address: 259, isWritable: true, readMode: 'never', role: 'parity', valueLabels },
    ]),
  );
  bus.slaves = [createSensor(1, null)];
  await pressControls('Monitor menu', 'Change ID or baud rate');

  await selectOption('New parity', '8E1');
  await pressControlsAndWait('Change');

  expect(screen.getByText(/^A device already answers as slave 1 at 9600 8E1/)).toBeOnTheScreen();
});

it('does not take noise for another device with the new ID', async () => {
  const { serialPort, fakeClock } = await openMonitor(getTemplateProfile('xy-md02'));
  serialPort.writes.onWrite = () => {
    if (serialPort.writes.getHexStrings().at(-1).startsWith('0B')) {
      fakeClock.setTimer(() => serialPort.receiveBytes([0xfe, 0x7c, 0xe0]), 50);
    }
  };
  await pressControls('Monitor menu', 'Change ID or baud rate');

  await enterText('New slave ID', '11');
  await pressControlsAndWait('Change');

  expect(screen.getByText(/so that ID may be in use/)).toBeOnTheScreen();
});

describe('a sensor', () => {
  async function openLinkDialog(sensor) {
    const { bus } = await openMonitor(getTemplateProfile('xy-md02'));
    bus.slaves = [sensor];
    await pressControls('Monitor menu', 'Change ID or baud rate');
    return bus;
  }

  it('keeps its baud rate if the adapter is corrected before Try again', async () => {
    const sensor = createSensor(1, { ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 });
    await openLinkDialog(sensor);
    await enterText('New slave ID', '11');
    await pressControlsAndWait('Change');
    await pressControl(/^Connected/);
    await selectOption('Baud rate', '19200');

    await pressControlsAndWait('Close', 'Try again', 'Change');

    expect(sensor.getStoredLink()).toMatchObject({ id: 11, serialConfig: { baudRate: 19200 } });
  });

  it('keeps an ID that differs from the profile’s if only the baud rate is chosen', async () => {
    const sensor = createSensor(7, DEFAULT_SERIAL_CONFIG);
    await openLinkDialog(sensor);
    await enterText('Slave ID now', '');
    await enterText('Slave ID now', '7');
    await selectOption('New baud rate', '19200');

    await pressControlsAndWait('Change');

    expect(sensor.getStoredLink()).toMatchObject({ id: 7, serialConfig: { baudRate: 19200 } });
  });

  it('keeps its result if a later sensor answers the check', async () => {
    const bus = await openLinkDialog(createSensor(1, DEFAULT_SERIAL_CONFIG));
    await enterText('New slave ID', '11');
    await pressControlsAndWait('Change');
    bus.slaves = [createSensor(1, DEFAULT_SERIAL_CONFIG)];
    await pressControlsAndWait('Next device', 'Change');

    await pressControlsAndWait('Check slave 11 again');

    expect(screen.getByText(/^Not checked/)).toBeOnTheScreen();
    expect(screen.queryByText('Not changed')).toBeNull();
  });

  it('keeps its result if a later sensor answers at the same new settings', async () => {
    const bus = await openLinkDialog(createSensor(1, DEFAULT_SERIAL_CONFIG));
    await selectOption('New baud rate', '19200');
    await pressControlsAndWait('Change');
    bus.slaves = [createSensor(1, DEFAULT_SERIAL_CONFIG)];
    await pressControl('New values');
    await selectOption('New baud rate', '19200');
    await pressControlsAndWait('Change');
    bus.slaves[0].applyStoredLink();
    await pressControlsAndWait('Check again');

    await pressControlsAndWait('Check slave 1 again');

    expect(screen.getByText(/^Not checked/)).toBeOnTheScreen();
  });
});
