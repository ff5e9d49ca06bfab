import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { splitBytes } from '../../../dev/simulator/splitBytes';
import type { RegisterDef } from '../../../src/models/schema/register';
import { SlaveMemory } from '../../../src/models/slave/SlaveMemory';
import { SlaveServer } from '../../../src/services/slave/SlaveServer';
import { Store } from '../../../src/services/Store';
import { buildProfile } from '../data/profiles';

/** Returns a stopped server on an empty bus. By default, slaves 1 and 3 have holding registers 0 and 1. */
export async function createSlaveServer(
  options: Parameters<typeof connectFakeBus>[0] = {},
  registers: Partial<RegisterDef>[] = [{ dataType: 'uint32' }, { dataType: 'uint32', slaveId: 3 }],
) {
  const services = await connectFakeBus(options);
  const { fakeClock, serialPort, bus } = services.platform;
  bus.slaves = [];
  const profile = buildProfile(registers);
  const memory = new SlaveMemory(profile);
  memory.writeWords({ slaveId: 1, fc: 3, address: 0 }, [253, 7]);
  const profiles = new Store([profile]);
  const server = new SlaveServer(services, profiles, () => memory);
  const responses: Uint8Array[] = [];
  services.requestQueue.on('transmit', (bytes) => responses.push(bytes));

  /** Delivers the parts as one stream, and waits 16 ms after each chunk. */
  async function receiveBytes(parts: Uint8Array[], chunkLength = Infinity) {
    for (const chunk of splitBytes(new Uint8Array(Buffer.concat(parts)), chunkLength)) {
      serialPort.receiveBytes(chunk);
      await fakeClock.advanceTime(16);
    }
  }

  return { ...services, fakeClock, profiles, memory, server, responses, receiveBytes };
}

export async function startSlaveServer(...args: Parameters<typeof createSlaveServer>) {
  const context = await createSlaveServer(...args);
  await context.fakeClock.runUntilSettled(context.server.start('boiler'));
  return context;
}
