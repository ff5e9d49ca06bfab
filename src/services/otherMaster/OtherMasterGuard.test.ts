import {
  connectSharedBus,
  REGISTER_READ,
  REGISTER_WRITE,
} from '../../../test/helpers/services/otherMaster';
import { DeviceScanner } from '../discovery/deviceScan/DeviceScanner';

describe('the consent prompt', () => {
  async function queueBlockedWrite() {
    const fixture = await connectSharedBus();
    const master = fixture.startMaster();
    await fixture.fakeClock.advanceTime(1000);
    const result = fixture.requestQueue.send(REGISTER_WRITE);
    await fixture.fakeClock.advanceTime(1100);
    return { ...fixture, master, result };
  }

  it('transmits the pending request after consent', async () => {
    const { guard, fakeClock, result } = await queueBlockedWrite();

    guard.grantConsent();

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ status: 'ok' });
    expect(guard.getState()).toBeNull();
  });

  it.each([
    ['otherMaster', ({ guard }) => guard.stopSenders()],
    ['disconnected', ({ serialPort }) => serialPort.unplugAdapter()],
    ['background', ({ lifecycle }) => lifecycle.enterBackground()],
  ])('ends without a transmission for the reason %s', async (reason, interrupt) => {
    const fixture = await queueBlockedWrite();

    interrupt(fixture);

    expect(await fixture.fakeClock.runUntilSettled(fixture.result, 1000)).toEqual({
      status: 'cancelled',
      reason,
      wasTransmitted: false,
    });
    expect(fixture.guard.getState()).toBeNull();
  });

  it('cancels the pending write if consent comes minutes later', async () => {
    const { guard, fakeClock, result } = await queueBlockedWrite();
    await fakeClock.advanceTime(120_000);

    guard.grantConsent();

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ wasTransmitted: false });
  });

  it('cancels the pending write if it closes without an answer', async () => {
    const { guard, fakeClock, master, result } = await queueBlockedWrite();
    guard.setUnattended(true);

    master.stopPolling();

    expect(await fakeClock.runUntilSettled(result)).toMatchObject({ wasTransmitted: false });
  });

  it('is not repeated for a sender that retries after being declined', async () => {
    const { guard, fakeClock, requestQueue, startMaster } = await connectSharedBus();
    const { signal } = new AbortController();
    startMaster();
    await fakeClock.advanceTime(1000);
    void requestQueue.send(REGISTER_READ, { signal });
    await fakeClock.advanceTime(500);
    guard.stopSenders();
    await fakeClock.advanceTime(500);

    expect(await requestQueue.send(REGISTER_READ, { signal })).toMatchObject({
      reason: 'otherMaster',
    });
  });

  it('is shown again for a scan', async () => {
    const { guard, fakeClock, services } = await queueBlockedWrite();
    guard.grantConsent();
    await fakeClock.advanceTime(1000);

    void new DeviceScanner(services).start();
    await fakeClock.advanceTime(2000);

    expect(guard.getState()).toBe('requests');
  });

  it.each([
    [false, 'requests'],
    [true, null],
  ])('with isUnattended %s, is %s after the master has stopped', async (isUnattended, expected) => {
    const { guard, fakeClock, master } = await queueBlockedWrite();
    guard.setUnattended(isUnattended);

    master.stopPolling();
    await fakeClock.advanceTime(5000);

    expect(guard.getState()).toBe(expected);
  });
});
