import { screen } from '@testing-library/react-native';

import { startMonitor } from '../openMonitor';
import { buildProfile, SENSOR_REGISTERS } from '../pollingFixture';
import { advanceTime, enterText, pressControl } from '../renderApp';

const PROFILE = buildProfile([
  { ...SENSOR_REGISTERS[0], alarmLow: 20, alarmHigh: 30 },
  { label: 'Pump', slaveId: 2, fc: 1, dataType: 'bool', isWritable: true },
]);

async function openReport() {
  await pressControl('Monitor menu');
  await pressControl('Report');
}

/** Returns the text of the page, with HH:mm:ss in place of each time. */
async function shareReport({ shareSheet }) {
  await pressControl('Share PDF');
  const [{ mimeType, text: html }] = shareSheet.sharedFiles;
  expect(mimeType).toBe('application/pdf');
  return html.replace(/(<[^>]*>|\s)+/g, ' ').replace(/\d\d:\d\d:\d\d/g, 'HH:mm:ss');
}

it('shares a PDF with the form, the link, the readings, the writes and the statistics', async () => {
  const platform = await startMonitor(PROFILE);
  await pressControl('Switch Pump');
  await pressControl('Write');
  await advanceTime(300);
  await pressControl('Close');

  await openReport();
  await enterText('Site', 'Plant room');
  const text = await shareReport(platform);

  expect(text).toMatch(/1[56] January 2026/);
  expect(text).toContain('Site Plant room Adapter CH340 (USB) Serial settings 9600 8N1');
  expect(text).toContain('Temperature 1 Holding register 0 25.3 °C 20 to 30 °C HH:mm:ss Pass');
  expect(text).toContain('Pump 2 Coil 0 OFF ON ON HH:mm:ss Written');
  expect(text).toContain('Errors by cause 1 1 1 0 26 ms 26 ms 26 ms None');
});

it('reports no register as passed after Stop, with a warning', async () => {
  const platform = await startMonitor(PROFILE);
  await pressControl('Stop polling');

  await openReport();

  expect(screen.getByText('Polling is stopped')).toBeVisible();
  expect(await shareReport(platform)).toContain(
    '0 passed 0 failed 2 not checked Polling was not running',
  );
});

it('keeps the typed text when the form is left', async () => {
  await startMonitor(PROFILE);
  await openReport();
  await enterText('Notes', 'Sensor replaced');

  await pressControl('Back');
  await openReport();

  expect(screen.getByDisplayValue('Sensor replaced')).toBeVisible();
});
