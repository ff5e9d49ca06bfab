import type { ReadRequest } from '../../modbus/pdu/request';
import type { ModbusResult } from '../../modbus/pdu/result';

/**
 * Indices into the two reads, in an order that matches no shifted copy of itself. Random values
 * pass a check of this length more rarely than noise passes a CRC.
 */
const READ_ORDER = [0, 1, 1, 0, 1, 0, 0, 1, 1, 0, 0, 1, 0, 1, 1, 0, 1, 0, 0, 1];

/** Each sample is the data of one response. True if, in some word, the series lie further apart than either varies. */
function areSeriesSeparate(firstSamples: number[][], secondSamples: number[][]): boolean {
  return firstSamples[0].some((_, wordIndex) => {
    const [first, second] = [firstSamples, secondSamples].map((samples) => {
      const words = samples.map((data) => data[wordIndex]);
      return { min: Math.min(...words), max: Math.max(...words) };
    });
    const distance = Math.max(first.min - second.max, second.min - first.max);
    return distance > Math.max(first.max - first.min, second.max - second.min);
  });
}

/**
 * Resolves to true if each response of a slave belongs to the request just before it. Two reads of
 * equal quantity are sent in an irregular order, and a slave that is behind mixes up their values.
 * If the two have the same values, the check shows nothing and resolves to false.
 */
export async function checkResponseOrder(
  reads: [ReadRequest, ReadRequest],
  sendRead: (read: ReadRequest) => Promise<ModbusResult>,
): Promise<boolean> {
  const series: [number[][], number[][]] = [[], []];
  for (const [stepIndex, readIndex] of READ_ORDER.entries()) {
    let result = await sendRead(reads[readIndex]);
    // Without a repeat, a lossy bus would rarely complete the check. The last step has none, because
    // a timeout can put the slave behind, and only a following step would show that.
    if ('diagnosis' in result && stepIndex < READ_ORDER.length - 1) {
      result = await sendRead(reads[readIndex]);
    }
    if (result.status !== 'ok') {
      return false;
    }
    series[readIndex].push(result.data);
    if (stepIndex > 0 && !areSeriesSeparate(...series)) {
      return false;
    }
  }
  return true;
}
