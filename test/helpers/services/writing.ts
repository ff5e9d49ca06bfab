import { createSimpleSlave } from '../../../dev/simulator/simpleSlave';
import { RegisterWriter } from '../../../src/services/writes/RegisterWriter';
import { startPolling } from './polling';

/** Polls a setpoint of 20.0 °C once. */
export async function connectRegisterWriter(
  registerFields = {},
  otherRegisters = [],
  slaveOptions = {},
) {
  const slave = createSimpleSlave(1, slaveOptions);
  slave.holdingRegisters.setValues(0, [200]);
  const register = { scale: 0.1, unit: '°C', isWritable: true, ...registerFields };
  const fixture = await startPolling([register, ...otherRegisters], [slave], { pollMs: 60000 });
  const { readingFeed, profile, fakeClock, bus } = fixture;
  const writer = new RegisterWriter(fixture, readingFeed);
  await fixture.runCycles();
  return {
    ...fixture,
    slave,
    writer,
    writeValue: (text, signal?) =>
      fakeClock.runUntilSettled(writer.writeRegister(profile, profile.registers[0], text, signal)),
    getSentFunctionCodes: () =>
      bus
        .getRequests()
        .slice(1)
        .map(({ bytes }) => bytes[1]),
  };
}
