import { describeFailures } from './readingProblems';

const SILENCE = { diagnosis: { cause: 'silence' } };

function describeSlaveFailures(failuresBySlaveId) {
  const entries = Object.entries(failuresBySlaveId);
  return describeFailures(
    entries.map(([registerId, failure]) => ({ registerId, ...failure })),
    new Map(entries.map(([slaveId]) => [slaveId, Number(slaveId)])),
  );
}

it('formats consecutive slave IDs as a range', () => {
  const { title } = describeSlaveFailures({ 1: SILENCE, 2: SILENCE, 3: SILENCE, 12: SILENCE });
  expect(title).toBe('Slaves 1–3, 12: No response');
});

it('lists the slaves of each cause, the most frequent cause first', () => {
  const { message } = describeSlaveFailures({ 1: { exceptionCode: 2 }, 5: SILENCE, 7: SILENCE });
  expect(message).toMatch(/^Slaves 5, 7: No response\..*\n\nSlave 1: Exception 02/);
});
