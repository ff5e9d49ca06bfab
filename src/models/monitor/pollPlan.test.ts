import { getUsbTiming } from '../connection/linkTiming';
import { createProfile } from '../schema/profile';
import { createRegister } from '../schema/register';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { estimateCycle } from './pollPlan';

function estimateRegisters(registers, { baudRate = 9600, interFrameMs = 5, ...fields } = {}) {
  const profile = createProfile({
    id: 'profile',
    createdAt: 0,
    registers: registers.map((register, index) => createRegister({ id: `${index}`, ...register })),
    ...fields,
  });
  return estimateCycle(profile, {
    ...getUsbTiming({ ...DEFAULT_SERIAL_CONFIG, baudRate }),
    interFrameMs,
  });
}

it('counts the bytes, the turnaround and the gap of a request', () => {
  expect(estimateRegisters([{ dataType: 'float32' }])).toEqual({ requestCount: 1, cycleMs: 43 });
});

it('never merges across slaves or function codes', () => {
  const registers = [{}, { address: 1, fc: 4 }, { address: 1, slaveId: 2 }];

  expect(estimateRegisters(registers).requestCount).toBe(3);
});

it.each([
  [{ baudRate: 9600 }, 2],
  [{ baudRate: 115200 }, 1],
  [{ baudRate: 9600, requestGapMs: 200 }, 1],
  [{ baudRate: 9600, interFrameMs: 200 }, 1],
])('with %j, reads across a gap of 59 registers in %d requests', (options, expected) => {
  const estimate = estimateRegisters([{}, { address: 60 }], { readAcrossGaps: true, ...options });

  expect(estimate.requestCount).toBe(expected);
});

it('applies maxReadCount to registers but not to coils', () => {
  const coils = [0, 1, 2].map((address) => ({ address, fc: 1, dataType: 'bool' }));

  expect(estimateRegisters([...coils, {}, { address: 1 }], { maxReadCount: 1 }).requestCount).toBe(
    3,
  );
});
