import { readDeviceIdentification } from './readDeviceIdentification';

const REQUEST = { slaveId: 1, fc: 43, readDeviceIdCode: 1, objectId: 0 };
const FIRST_RESULT = { status: 'ok', data: [14, 1, 1, 0xff, 2, 2, 0, 2, 65, 66, 1, 0] };
const LAST_RESULT = { status: 'ok', data: [14, 1, 1, 0, 0, 1, 2, 1, 67] };

function createSender(...results) {
  return jest.fn(async () => results.shift());
}

it('continues at the next object ID until the last object', async () => {
  const send = createSender(FIRST_RESULT, LAST_RESULT);

  const { objects } = await readDeviceIdentification(send, REQUEST);

  expect(send.mock.calls.map(([{ objectId }]) => objectId)).toEqual([0, 2]);
  expect(objects).toEqual([
    { id: 0, bytes: Uint8Array.of(65, 66) },
    { id: 1, bytes: Uint8Array.of() },
    { id: 2, bytes: Uint8Array.of(67) },
  ]);
});

it('returns the failure of a continuation with the objects before it', async () => {
  const send = createSender(FIRST_RESULT, { status: 'timeout' });

  const { result, objects } = await readDeviceIdentification(send, REQUEST);

  expect(result.status).toBe('timeout');
  expect(objects.map(({ id }) => id)).toEqual([0, 1]);
});

it('stops when the next object ID does not advance', async () => {
  const send = createSender(FIRST_RESULT, FIRST_RESULT, FIRST_RESULT);

  const { objects } = await readDeviceIdentification(send, REQUEST);

  expect(send).toHaveBeenCalledTimes(2);
  expect(objects.map(({ id }) => id)).toEqual([0, 1]);
});

it('reports a cancelled continuation as transmitted, because the first request was', async () => {
  const send = createSender(FIRST_RESULT, {
    status: 'cancelled',
    reason: 'aborted',
    wasTransmitted: false,
  });

  const { result } = await readDeviceIdentification(send, REQUEST);

  expect(result).toEqual({ status: 'cancelled', reason: 'aborted', wasTransmitted: true });
});
