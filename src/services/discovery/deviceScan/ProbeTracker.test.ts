import { appendCrc } from '../../../modbus/framing/crc';
import { ProbeTracker } from './ProbeTracker';

it('attributes each response to the probe that preceded its arrival', () => {
  const listener = { onResponse: jest.fn(), onSharedId: jest.fn() };
  const tracker = new ProbeTracker({ slotMs: 17, transferMs: 35, responseWindowMs: 185 }, listener);
  const request = { slaveId: 7, fc: 3, address: 0, quantity: 1, values: null } as const;
  const bytes = appendCrc([7, 0x83, 2]);
  const message = { slaveId: 7, pdu: Uint8Array.of(0x83, 2) };
  tracker.addProbe(request, 0);
  tracker.addProbe(request, 300);

  tracker.handleSegment({ kind: 'response', message, bytes, startMs: 40, endMs: 45 });
  tracker.handleSegment({ kind: 'response', message, bytes, startMs: 340, endMs: 345 });

  expect(listener.onResponse.mock.calls).toMatchObject([[{ responseTimeMs: 45 }]]);
  expect(listener.onSharedId).not.toHaveBeenCalled();
});
