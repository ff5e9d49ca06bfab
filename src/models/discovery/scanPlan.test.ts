import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { planScan, type Sweep } from './scanPlan';

function listProbeOffsets({ probes, timing }: Sweep, slaveId: number) {
  const index = probes.findIndex(({ request }) => request.slaveId === slaveId);
  const offsets = [];
  let offset = 0;
  for (const { gapMs } of probes.slice(index, index + 5)) {
    offset += Math.round(gapMs / timing.slotMs);
    offsets.push(offset);
  }
  return offsets.filter((slotCount) => slotCount <= 9);
}

it('masks no response delay of any ID in both passes', () => {
  const [first, second] = planScan([DEFAULT_SERIAL_CONFIG]).flatMap(({ sweeps }) => sweeps);

  const sharedOffsets = first.probes.flatMap(({ request: { slaveId } }) =>
    listProbeOffsets(first, slaveId).filter((offset) =>
      listProbeOffsets(second, slaveId).includes(offset),
    ),
  );

  expect(first.probes).toHaveLength(247);
  expect(sharedOffsets).toEqual([]);
});
