import { connectFakeBus } from '../../../dev/fakes/connectFakeBus';

// The PDUs are the FC03 example of the Modbus Application Protocol Specification V1.1b3.
const READ = { slaveId: 17, fc: 3, address: 107, quantity: 3, values: null };
const REQUEST_TEXT = ':1103006B00037E\r\n';
const RESPONSE_TEXT = ':110306022B0000006455\r\n';

/** The chunks arrive 100 ms apart. */
async function receiveChunks(chunks: string[]) {
  const { platform, connection, requestQueue } = await connectFakeBus({ slaves: [] });
  const { fakeClock, serialPort, bus } = platform;
  connection.setFraming('ascii');
  chunks.forEach((text, index) =>
    fakeClock.setTimer(
      () => serialPort.receiveBytes(new TextEncoder().encode(text)),
      100 * (index + 1),
    ),
  );
  const result = await fakeClock.runUntilSettled(requestQueue.send(READ));
  return { result, writtenText: new TextDecoder().decode(bus.getRequests()[0].bytes) };
}

it('writes the request as hex digits with an LRC', async () => {
  expect((await receiveChunks([])).writtenText).toBe(REQUEST_TEXT);
});

it.each([
  ['alone', [RESPONSE_TEXT]],
  ['in lower case', [RESPONSE_TEXT.toLowerCase()]],
  ['with pauses', [':', '1', '10306022', 'B0000006455\r', '\n']],
  ['after an echo', [REQUEST_TEXT + RESPONSE_TEXT]],
  ['between text', [`\0Boot: ok\r\n${RESPONSE_TEXT}OK`]],
  ['after a truncated frame', [`:110306022${RESPONSE_TEXT}`]],
  ['after the frame of another slave', [':02830279\r\n', RESPONSE_TEXT]],
])('reads a response %s', async (_name, chunks) => {
  expect((await receiveChunks(chunks)).result).toMatchObject({ status: 'ok', data: [555, 0, 100] });
});

it.each([
  [':1183026A\r\n', { status: 'exception', exceptionCode: 2 }],
  [':110306022B0000006555\r\n', { status: 'crc' }],
  [':110306022B00', { diagnosis: { cause: 'truncated' } }],
  [':110306022BB9\r\n', { status: 'mismatch' }],
  [REQUEST_TEXT, { diagnosis: { cause: 'echoOnly' } }],
])('reports %j as %j', async (text, expected) => {
  expect((await receiveChunks([text])).result).toMatchObject(expected);
});
