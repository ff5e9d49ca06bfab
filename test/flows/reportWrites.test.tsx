import { screen } from '@testing-library/react-native';

import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { buildProfile, getTemplateProfile } from '../helpers/data/profiles';
import { createMessage } from '../helpers/data/quickMessages';
import { WRITE_REQUEST } from '../helpers/data/requests';
import {
  advanceTime,
  enterText,
  pressControls,
  pressControlsAndWait,
  restartApp,
  selectOption,
} from '../helpers/screens/app';
import { openConnectedBuilder } from '../helpers/screens/builder';
import { openMonitor } from '../helpers/screens/monitor';

const PROFILE = buildProfile([
  { label: 'Pump', slaveId: 2, fc: 1, dataType: 'bool', isWritable: true },
]);

function openReportFromTabs() {
  return pressControls('Profiles tab', `Monitor ${PROFILE.name}`, 'Monitor menu', 'Report');
}

it('lists the Builder’s Repeat as one entry', async () => {
  await openConnectedBuilder({ profiles: [PROFILE] });
  await enterText('Slave ID', '2');
  await selectOption('Function', /^05 /);
  await pressControls('Repeat', 'Start');
  await advanceTime(2500);

  await openReportFromTabs();
  await pressControls('Choose writes', /^Pump/, 'Add to report');

  expect(screen.getByText(/ · Slave 2 · 3 times$/)).toBeVisible();
});

it('lists the write of a quick message once the user has chosen it, after a restart', async () => {
  const quickMessages = [createMessage('Start pump', [{ modbus: WRITE_REQUEST }])];
  await openConnectedBuilder({ profiles: [PROFILE], quickMessages });
  await pressControlsAndWait('Quick tab', 'Send Start pump');

  await restartApp();
  await openReportFromTabs();
  expect(screen.getByText('Writes (0)')).toBeVisible();

  await pressControls('Choose writes', /^Pump/, 'Add to report');

  expect(screen.getByText('Pump: ON')).toBeVisible();
});

it('lists the write of a loaded snapshot', async () => {
  const { bus } = await openMonitor(PROFILE);
  await pressControlsAndWait('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  bus.slaves.find(({ id }) => id === 2).coils.setValues(0, [1]);
  await pressControlsAndWait(`Compare ${PROFILE.name}`);
  await pressControlsAndWait(/^Pump/, 'Write 1 value', 'Write');

  await pressControls('Back', 'Back', 'Monitor menu', 'Report');

  expect(screen.getByText('Pump: OFF')).toBeVisible();
  expect(screen.getByText('Written')).toBeVisible();
});

it('lists a change of the slave ID under the old ID', async () => {
  const { bus } = await openMonitor(getTemplateProfile('eastron-sdm630'));
  bus.slaves = [createEnergyMeter(1)];
  await pressControls('Monitor menu', 'Change ID or baud rate');
  await enterText('New slave ID', '11');
  await pressControlsAndWait('Change');

  await pressControls(/^Update profile/, 'Back', 'Monitor menu', 'Report');

  expect(screen.getByText('Slave ID: 11')).toBeVisible();
  expect(screen.getByText(/ · Slave 1$/)).toBeVisible();
});

it('warns that deleting a profile also deletes its writes', async () => {
  await openMonitor(PROFILE);
  await pressControlsAndWait('Start polling');
  await pressControlsAndWait('Switch Pump', 'Write');

  await pressControls('Close', 'Back', /^Delete/);

  expect(screen.getByText(/its list of 1 write\b/)).toBeOnTheScreen();
});

describe('the report after a second recognition of one model', () => {
  let bus;

  async function recognizeMeter(unitIndex) {
    bus.slaves = [createEnergyMeter(1, unitIndex)];
    await pressControlsAndWait('Modbus tab', 'Find devices', 'What is this device?', 'Start');
    await pressControls('Monitor: Eastron SDM630');
    await advanceTime(1000);
  }

  beforeEach(async () => {
    ({ bus } = await openConnectedBuilder());
    await recognizeMeter(0);
  });

  it('lists no write to another meter', async () => {
    await pressControls('Monitor menu', 'Change ID or baud rate');
    await enterText('New slave ID', '11');
    await pressControlsAndWait('Change');
    await pressControls('Back', 'Back');

    await recognizeMeter(1);
    await pressControlsAndWait(/^A new device/);
    await pressControls('Monitor menu', 'Report');

    expect(screen.getByText('Writes (0)')).toBeVisible();
  });

  it('has no notes about another meter', async () => {
    await pressControls('Monitor menu', 'Report');
    await enterText('Notes', 'CT reversed');
    await pressControls('Back', 'Back');

    await recognizeMeter(1);
    await pressControlsAndWait(/^A new device/);
    await pressControls('Monitor menu', 'Report');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('keeps the notes about the same meter', async () => {
    await pressControls('Monitor menu', 'Report');
    await enterText('Notes', 'CT reversed');
    await pressControls('Back', 'Back');

    await recognizeMeter(0);
    await pressControlsAndWait(/^Eastron SDM630/);
    await pressControls('Monitor menu', 'Report');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('CT reversed');
  });
});
