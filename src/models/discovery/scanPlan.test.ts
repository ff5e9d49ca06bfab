import { DEFAULT_SERIAL_CONFIG } from '../serialConfig';
import { planScan, type Sweep } from './scanPlan';

function listProbeOffsets({ probes, timing }: Sweep, slaveId: number) {
  const index = probes.findIndex(({ request }) => request.slaveId === slaveId);
  let offset = 0;
  return probes
    .slice(index, index + 5)
    .map(({ gapMs }) => (offset += Math.round(gapMs / timing.slotMs)))
    .filter((slotCount) => slotCount <= 9);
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
