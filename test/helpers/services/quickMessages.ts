import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { describeQuickRun } from '../../../src/models/quick/quickRun';
import { QuickMessageRunner } from '../../../src/services/quick/QuickMessageRunner';

/** Connects a QuickMessageRunner to the simulated bus, whose sensor holds 253. */
export async function connectQuickRunner(options = {}) {
  const { platform, ...services } = await connectFakeBus(options);
  platform.simulator.slaves.sensor.holdingRegisters.setValues(0, [253]);
  const trafficLog = { addInfo: jest.fn() };
  const runner = new QuickMessageRunner({ ...services, trafficLog });
  return {
    ...platform,
    ...services,
    runner,
    trafficLog,
    writes: platform.serialPort.writes,
    describeRun: () => describeQuickRun(runner.getState()[0]),
    runAndAdvance: (message, durationMs) => {
      runner.runMessage(message);
      return platform.fakeClock.advanceTime(durationMs);
    },
  };
}
