import { advanceTime, connectUsbAdapter, enterText, openTab, pressControl, renderApp } from './app';

export async function openConnectedBuilder(options) {
  const platform = await renderApp(options);
  await connectUsbAdapter();
  await openTab('Modbus');
  return platform;
}

export async function sendRequest(durationMs = 200) {
  await pressControl('Send');
  await advanceTime(durationMs);
}

export async function readDriveSetpoint() {
  await enterText('Slave ID', '3');
  await enterText('Quantity', '3');
  await sendRequest();
}
