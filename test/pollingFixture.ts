import { connectFakeBus } from '../dev/fakes/connectFakeBus';
import { createSimpleSlave } from '../dev/simulator/simpleSlave';
import type { RegisterReading } from '../src/models/monitor/reading';
import { createProfile, type Profile } from '../src/models/schema/profile';
import { createRegister, type RegisterDef } from '../src/models/schema/register';
import { Poller } from '../src/services/monitor/Poller';

/** A number stands for a uint16 holding register at that address. */
type RegisterFields = number | Partial<RegisterDef>;

/** Returns the profile "Boiler", whose registers have the IDs r0, r1 and so on. */
export function buildProfile(registers: RegisterFields[], fields: Partial<Profile> = {}) {
  return createProfile({
    id: 'boiler',
    name: 'Boiler',
    createdAt: 0,
    registers: registers.map((register, index) =>
      createRegister({
        id: `r${index}`,
        ...(typeof register === 'number' ? { address: register } : register),
      }),
    ),
    ...fields,
  });
}

/** Starts a Poller on the simulated bus. */
export async function startPolling(
  registers: RegisterFields[],
  slaves = [createSimpleSlave(1)],
  profileFields: Partial<Profile> = {},
) {
  const services = await connectFakeBus({ slaves });
  const { bus, fakeClock } = services.platform;
  const profile = buildProfile(registers, profileFields);
  const poller = new Poller(services);
  let requestCountAtCycleEnd = 0;
  poller.on('cycle', () => (requestCountAtCycleEnd = bus.getRequests().length));

  /** Returns the last cycle's readings, their statuses, and its requests as "slaveId:address+quantity". */
  async function runCycles(count = 1) {
    let readings: RegisterReading[] = [];
    let firstRequestIndex = 0;
    for (let cycle = 0; cycle < count; cycle++) {
      firstRequestIndex = requestCountAtCycleEnd;
      readings = await fakeClock.runUntilSettled(
        new Promise<RegisterReading[]>((resolve) => poller.on('cycle', resolve)),
      );
    }
    const requests = bus
      .getRequests()
      .slice(firstRequestIndex, requestCountAtCycleEnd)
      .map(({ bytes }) => `${bytes[0]}:${bytes[2] * 256 + bytes[3]}+${bytes[4] * 256 + bytes[5]}`);
    return { readings, statuses: readings.map(({ status }) => status), requests };
  }

  poller.start(profile);
  return { ...services, bus, fakeClock, poller, profile, runCycles };
}

/** The temperature and humidity of the simulated sensor. */
export const SENSOR_REGISTERS: RegisterFields[] = [
  { label: 'Temperature', dataType: 'int16', scale: 0.1, unit: '°C' },
  { label: 'Humidity', address: 1, scale: 0.1, unit: '%' },
];
