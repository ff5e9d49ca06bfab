import { buildProfile } from '../data/profiles';
import {
  advanceTime,
  connectUsbAdapter,
  doubleTapControl,
  openTab,
  pressControls,
  renderApp,
  runAction,
} from './app';

export const SERVED_PROFILE = buildProfile([
  { label: 'Temperature', dataType: 'int16', scale: 0.1, unit: '°C' },
]);

export async function openActAsDevice() {
  await openTab('Profiles');
  await pressControls('More for Boiler', 'Act as this device');
}

export async function startAnswering(profile = SERVED_PROFILE) {
  const platform = await renderApp({ profiles: [profile] });
  platform.bus.slaves = [];
  await connectUsbAdapter();
  await openActAsDevice();
  await doubleTapControl('Start answering', 'Stop');
  await advanceTime(3000);
  return platform;
}

/** Returns what the app transmits after request. */
export async function sendAsMaster(platform, request: Uint8Array) {
  const previousCount = platform.bus.transmissions.length;
  await runAction(() => platform.serialPort.receiveBytes(request));
  await advanceTime(200);
  return platform.bus.transmissions.slice(previousCount).map(({ bytes }) => bytes);
}

/** Listens to a logger whose slave 3 is absent, and opens the choice of a device to act as. */
export async function findAbsentMeter() {
  const { simulator } = await renderApp();
  await connectUsbAdapter('CP210x');
  simulator.meterMaster.startPolling();
  await openTab('Modbus');
  await pressControls('Listen', 'Start');
  await advanceTime(4000);
  await pressControls('Show slave 3', 'Act as this device, slave 3');
  return simulator.buses.cp2102;
}
