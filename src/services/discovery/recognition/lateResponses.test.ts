import { connectFakeBus } from '../../../../dev/fakes/connectFakeBus';
import { FakeClock } from '../../../../dev/fakes/FakeClock';
import { createFakeLibrary, recognizeSlave } from '../../../../dev/fakes/recognizeSlave';
import { createDrive } from '../../../../dev/simulator/devices/drive';
import { createEnergyMeter } from '../../../../dev/simulator/devices/energyMeter';
import { createInverter } from '../../../../dev/simulator/devices/inverter';
import { DeviceRecognizer } from './DeviceRecognizer';

const IGNORING_OPTIONS = { ignoresUnmappedAddresses: true, ignoresUnknownFunctions: true };
const METER_MATCH = {
  hasFailedRequest: false,
  candidates: [{ profile: { name: 'Eastron SDM630' } }],
};

/** Calls injectFault at each transmission, and returns the final state. */
async function recognizeWithFaults(slave, injectFault) {
  const services = await connectFakeBus({ slaves: [slave] });
  const { bus, fakeClock } = services.platform;
  const recognizer = new DeviceRecognizer(services, await createFakeLibrary());
  services.requestQueue.on('transmit', (_, request) => injectFault(bus.faults, request));
  await fakeClock.runUntilSettled(recognizer.start(slave.id));
  return recognizer.getState();
}

it.each([170, 800])(
  'recognises an inverter that ignores the first probes and responds after %i ms',
  async (turnaroundMs) => {
    const inverter = createInverter(1, new FakeClock());
    Object.assign(inverter.options, IGNORING_OPTIONS, { turnaroundMs });

    expect(await recognizeSlave(inverter)).toMatchObject({
      hasFailedRequest: false,
      candidates: [{ profile: { name: 'Twinlead SIM-PV-5000', registers: { length: 30 } } }],
    });
  },
);

it('recognises a meter whose turnaround grows with the quantity', async () => {
  const meter = createEnergyMeter(1);
  Object.assign(meter.options, IGNORING_OPTIONS);

  const recognition = await recognizeWithFaults(meter, (faults, { quantity = 1 }) =>
    faults.delayNextResponse(10 + 4 * quantity),
  );

  expect(recognition).toMatchObject(METER_MATCH);
});

it('recognises a meter whose first response is lost and whose second is 3 s late', async () => {
  const injectors = [
    (faults) => faults.dropNextResponse(),
    (faults) => faults.delayNextResponse(4000),
  ];

  const recognition = await recognizeWithFaults(createEnergyMeter(1), (faults) =>
    injectors.shift()?.(faults),
  );

  expect(recognition).toMatchObject(METER_MATCH);
});

it('makes one pass for an unknown slave that ignores requests and is never late', async () => {
  const drive = createDrive(1);
  Object.assign(drive.options, IGNORING_OPTIONS);

  const { candidates, durationMs } = await recognizeSlave(drive);

  expect(candidates).toEqual([]);
  expect(durationMs).toBeLessThan(5000);
});
