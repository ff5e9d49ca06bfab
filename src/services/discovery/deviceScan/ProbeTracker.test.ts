import { appendCrc } from '../../../modbus/framing/crc';
import { encodeRequest } from '../../../modbus/pdu/encodeRequest';
import { ProbeTracker } from './ProbeTracker';

const PROBE = { slaveId: 7, fc: 3, address: 0, quantity: 1, values: null } as const;

function createTracker() {
  const listener = { onResponse: jest.fn(), onSharedId: jest.fn() };
  const tracker = new ProbeTracker({ slotMs: 17, transferMs: 35, responseWindowMs: 185 }, listener);
  const receiveRequest = (address: number, startMs: number) => {
    const request = { ...PROBE, address };
    const message = encodeRequest(request);
    const bytes = appendCrc([7, ...message.pdu]);
    tracker.handleSegment({
      kind: 'request',
      request,
      message,
      bytes,
      startMs,
      endMs: startMs + 8,
    });
  };
  const receiveResponse = (startMs: number) => {
    const message = { slaveId: 7, pdu: Uint8Array.of(0x83, 2) };
    const bytes = appendCrc([7, ...message.pdu]);
    tracker.handleSegment({ kind: 'response', message, bytes, startMs, endMs: startMs + 5 });
  };
  return { listener, tracker, receiveRequest, receiveResponse };
}

it('attributes each response to the probe that preceded its arrival', () => {
  const { listener, tracker, receiveResponse } = createTracker();
  tracker.addProbe(PROBE, 0);
  tracker.addProbe(PROBE, 300);

  receiveResponse(40);
  receiveResponse(340);

  expect(listener.onResponse.mock.calls).toMatchObject([[{ responseTimeMs: 45 }]]);
  expect(listener.onSharedId).not.toHaveBeenCalled();
});

describe.each([PROBE.address, 200])(
  'a response to another master’s read of address %i',
  (address) => {
    it('is timed from that read if the probe was lost', () => {
      const { listener, tracker, receiveRequest, receiveResponse } = createTracker();
      tracker.addProbe(PROBE, 0);

      receiveRequest(address, 3000);
      receiveResponse(3040);

      expect(listener.onResponse.mock.calls).toMatchObject([[{ responseTimeMs: 45 }]]);
    });

    it('is not a second response to the probe', () => {
      const { listener, tracker, receiveRequest, receiveResponse } = createTracker();
      tracker.addProbe(PROBE, 0);
      receiveResponse(40);

      receiveRequest(address, 3000);
      receiveResponse(3040);

      expect(listener.onSharedId).not.toHaveBeenCalled();
    });
  },
);
