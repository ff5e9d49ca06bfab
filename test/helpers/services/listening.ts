import { buildProfile } from '../data/profiles';
import { createRtuFrame } from '../data/requests';
import { connectServices } from './connection';

/** Text is a frame without its CRC, an array is raw bytes, and a number is a pause in ms. */
export type TrafficStep = string | number[] | number;

/** Reads of holding registers 0 and 1 of slave 1, and two responses that match either. */
export const READ_0 = '01 03 00 00 00 01';
export const READ_1 = '01 03 00 01 00 01';
export const VALUE_7 = '01 03 02 00 07';
export const VALUE_9 = '01 03 02 00 09';

export function repeatSteps(count: number, ...steps: TrafficStep[]) {
  return Array.from({ length: count }, () => steps).flat(1);
}

export async function playTraffic({ fakeClock, serialPort }, steps: TrafficStep[]) {
  for (const step of steps) {
    if (typeof step === 'number') {
      await fakeClock.advanceTime(step);
    } else {
      serialPort.receiveBytes(typeof step === 'string' ? createRtuFrame(step) : step);
    }
  }
}

/** Starts Listen on a bus without slaves. startListener() then shows it as the profile of registers. */
export async function startListening(registers, framing = 'rtu') {
  const profile = buildProfile(registers);
  const services = await connectServices(profile, { slaves: [] });
  services.connection.setFraming(framing);
  await services.sniffer.start();
  return { ...services, profile, startListener: () => services.profileListener.start(profile.id) };
}

export async function startProfileListener(...registers) {
  const services = await startListening(registers);
  await services.startListener();
  const { readingFeed, platform, profile } = services;
  const getEntry = (index = 0) => readingFeed.readings.getEntry(`r${index}`);
  return {
    ...services,
    getEntry,
    receiveTraffic: (...steps: TrafficStep[]) => playTraffic(platform, [...steps, 150]),
    getLiveValues: () =>
      profile.registers.map((_, index) =>
        getEntry(index).isLive ? getEntry(index).reading.value : null,
      ),
  };
}
