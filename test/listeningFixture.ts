import { connectFakeBus } from '../dev/fakes/connectFakeBus';
import { createPollingServices } from '../dev/headless/pollCycles';
import { appendCrc } from '../src/modbus/framing/crc';
import { parseHex } from '../src/models/text/hex';
import { Sniffer } from '../src/services/discovery/sniffer/Sniffer';
import { ProfileListener } from '../src/services/listen/ProfileListener';
import { Store } from '../src/services/Store';
import { buildProfile } from './pollingFixture';

/** Text is a frame without its CRC, an array is raw bytes, and a number is a pause in ms. */
export type TrafficStep = string | number[] | number;

export async function playTraffic({ fakeClock, serialPort }, steps: TrafficStep[]) {
  for (const step of steps) {
    if (typeof step === 'number') {
      await fakeClock.advanceTime(step);
    } else {
      serialPort.receiveBytes(typeof step === 'string' ? appendCrc(parseHex(step)!) : step);
    }
  }
}

/** Starts Listen on a bus without slaves. startListener() then shows it as the profile of registers. */
export async function startListening(registers, framing = 'rtu') {
  const profile = buildProfile(registers);
  const services = createPollingServices(await connectFakeBus({ slaves: [] }), profile);
  await services.connection.setFraming(framing);
  const sniffer = new Sniffer(services);
  const recorder = new Store({ isRecording: false });
  const listener = new ProfileListener({ ...services, sniffer, recorder }, services.readingFeed);
  await sniffer.start();
  return { ...services, profile, sniffer, startListener: () => listener.start(profile.id) };
}
