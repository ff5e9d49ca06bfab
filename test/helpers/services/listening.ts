import { buildProfile } from '../data/profiles';
import { createRtuFrame } from '../data/requests';
import { connectServices } from './connection';

/** Text is a frame without its CRC, an array is raw bytes, and a number is a pause in ms. */
export type TrafficStep = string | number[] | number;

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
