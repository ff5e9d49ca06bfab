import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { createPollingServices } from '../../../dev/headless/pollCycles';
import { isReadOnlyRequest } from '../../../src/modbus/pdu/request';
import { createCommissioningServices } from '../../../src/services/commissioning/CommissioningServices';
import { RegisterWriter } from '../../../src/services/writes/RegisterWriter';

export function addCommissioningServices(bus, profile) {
  const core = createPollingServices(bus, profile);
  const registerWriter = new RegisterWriter(core, core.readingFeed);
  return { ...core, registerWriter, ...createCommissioningServices({ ...core, registerWriter }) };
}

/** Returns the commissioning services on a simulated bus at 9600 8N1, with profile saved. */
export async function connectCommissioning(profile, slaves) {
  const services = addCommissioningServices(await connectFakeBus({ slaves }), profile);
  const { platform, requestQueue } = services;
  /** Every write on the wire, as "slaveId:address=words". */
  const writes: string[] = [];
  requestQueue.on('transmit', (_, request) => {
    if (!isReadOnlyRequest(request)) {
      writes.push(`${request.slaveId}:${request.address}=${request.values}`);
    }
  });

  /** Calls action when the write with this number, counted from 1, is on the wire. */
  function runOnWrite(writeNumber: number, action: () => void) {
    requestQueue.on('transmit', (_, request) => {
      if (!isReadOnlyRequest(request) && writes.length === writeNumber) {
        action();
      }
    });
  }

  const runTask = (task) => platform.fakeClock.runUntilSettled(task, 3_600_000);
  return { ...services, profile, writes, runOnWrite, runTask, faults: platform.bus.faults };
}

/** Each interrupts a task, and makes the bus available again 500 ms later. */
export const INTERRUPTIONS = {
  Stop: ({ snapshotLoader, snapshotSaver }) => [snapshotLoader.stop(), snapshotSaver.stop()],
  'an unplug': ({ platform, connection }) => {
    platform.serialPort.unplugAdapter();
    platform.fakeClock.setTimer(() => {
      platform.serialPort.replugAdapter();
      void connection.reconnect();
    }, 500);
  },
  'the background': ({ platform }) => {
    platform.lifecycle.enterBackground();
    platform.fakeClock.setTimer(() => platform.lifecycle.enterForeground(), 500);
  },
  'a deleted profile': ({ savedData }) => savedData.profiles.setState([]),
};

/** Interrupts 1 ms after the request with this number. writeCount stays null if there are fewer requests. */
export function interruptAtRequest(services, requestNumber: number, interrupt) {
  const interruption = { writeCount: null };
  let requestCount = 0;
  services.requestQueue.on('transmit', () => {
    if (++requestCount === requestNumber) {
      services.platform.fakeClock.setTimer(() => {
        interruption.writeCount = services.writes.length;
        interrupt(services);
      }, 1);
    }
  });
  return interruption;
}
