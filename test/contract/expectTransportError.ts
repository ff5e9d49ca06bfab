/** Runs the timers of clock until promise settles, and expects a TransportError with this code. */
export async function expectTransportError(clock, promise, code) {
  await expect(clock.runUntilSettled(promise)).rejects.toMatchObject({
    name: 'TransportError',
    code,
  });
}
