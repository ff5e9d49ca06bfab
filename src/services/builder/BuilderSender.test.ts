import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';
import { READ_REQUEST, WRITE_REQUEST } from '../../../test/helpers/data/requests';
import { BuilderSender } from './BuilderSender';

async function createSender() {
  const { platform, ...services } = await connectFakeBus();
  const sender = new BuilderSender(services);
  return {
    ...platform,
    ...services,
    sender,
    sendAndAdvance: (request, durationMs) => {
      sender.sendOnce(request);
      return platform.fakeClock.advanceTime(durationMs);
    },
  };
}

it.each([
  ['a write twice for two taps 500 ms apart', WRITE_REQUEST, 500, 2],
  ['a write once while its response is pending', { ...WRITE_REQUEST, slaveId: 99 }, 800, 1],
  ['a read twice for two taps 100 ms apart', READ_REQUEST, 100, 2],
])('sends %s', async (_title, request, gapMs, count) => {
  const { sendAndAdvance, serialPort } = await createSender();

  await sendAndAdvance(request, gapMs);
  await sendAndAdvance(request, 3000);

  expect(serialPort.writes.entries.filter(({ bytes }) => bytes[1] === request.fc)).toHaveLength(
    count,
  );
});

it('does not attribute an earlier request’s late response to the shown one', async () => {
  const { sendAndAdvance, bus, sender } = await createSender();
  bus.faults.delayNextResponse(3000);

  await sendAndAdvance(READ_REQUEST, 1200);
  await sendAndAdvance({ ...READ_REQUEST, slaveId: 99 }, 3000);

  expect(sender.getState().outcome.result.diagnosis).toEqual({ cause: 'silence' });
});

it('keeps the last response when a queued repetition is cancelled', async () => {
  const { sendAndAdvance, sender, requestQueue, fakeClock } = await createSender();
  await sendAndAdvance(READ_REQUEST, 100);
  requestQueue.send({ ...READ_REQUEST, slaveId: 99 });
  const controller = new AbortController();

  sender.createRepeatedSend(READ_REQUEST)(controller.signal);
  controller.abort();
  await fakeClock.advanceTime(2000);

  expect(sender.getState().outcome.result.status).toBe('ok');
});

it('diagnoses a slow slave as late during Repeat, as it does for Send', async () => {
  const { sender, simulator, fakeClock } = await createSender();
  simulator.slaves.sensor.options.turnaroundMs = 1300;
  const send = sender.createRepeatedSend(READ_REQUEST);
  await fakeClock.runUntilSettled(send());
  const causes = [];

  for (let index = 0; index < 4; index++) {
    causes.push((await fakeClock.runUntilSettled(send())).diagnosis.cause);
  }

  expect(causes).toEqual(Array(4).fill('lateResponse'));
});
