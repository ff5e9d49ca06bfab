import { screen } from '@testing-library/react-native';

import { createEnergyMeter } from '../../dev/simulator/devices/energyMeter';
import { openConnectedBuilder } from '../builderFixture';
import { getTemplateProfile } from '../commissioningFixture';
import { openMonitor } from '../openMonitor';
import { buildProfile } from '../pollingFixture';
import { createMessage, WRITE_REQUEST } from '../quickMessageFixtures';
import { advanceTime, enterText, pressControls, restartApp, selectOption } from '../renderApp';

const PROFILE = buildProfile([
  { label: 'Pump', slaveId: 2, fc: 1, dataType: 'bool', isWritable: true },
]);

/** Presses the controls, and then advances the clock until their requests have ended. */
async function runTask(...names) {
  await pressControls(...names);
  await advanceTime(10_000);
}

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
  await runTask('Quick tab', 'Send Start pump');

  await restartApp();
  await openReportFromTabs();
  expect(screen.getByText('Writes (0)')).toBeVisible();

  await pressControls('Choose writes', /^Pump/, 'Add to report');

  expect(screen.getByText('Pump: ON')).toBeVisible();
});

it('lists the write of a loaded snapshot', async () => {
  const { bus } = await openMonitor(PROFILE);
  await runTask('Monitor menu', 'Settings snapshots', 'Save a snapshot', 'Save');
  bus.slaves.find(({ id }) => id === 2).coils.setValues(0, [1]);
  await runTask(`Compare ${PROFILE.name}`);
  await runTask(/^Pump/, 'Write 1 value', 'Write');

  await pressControls('Back', 'Back', 'Monitor menu', 'Report');

  expect(screen.getByText('Pump: OFF')).toBeVisible();
  expect(screen.getByText('Written')).toBeVisible();
});

it('lists a change of the slave ID under the old ID', async () => {
  const { bus } = await openMonitor(getTemplateProfile('eastron-sdm630'));
  bus.slaves = [createEnergyMeter(1)];
  await pressControls('Monitor menu', 'Change ID or baud rate');
  await enterText('New slave ID', '11');
  await runTask('Change');

  await pressControls(/^Update profile/, 'Back', 'Monitor menu', 'Report');

  expect(screen.getByText('Slave ID: 11')).toBeVisible();
  expect(screen.getByText(/ · Slave 1$/)).toBeVisible();
});
