import { getEndAddress, type TableRange } from '../../modbus/pdu/addressRange';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import type { Profile } from '../../models/schema/profile';
import { isReadableRegister } from '../../models/schema/register';
import { hasData, planRanges, type DeviceReader } from './deviceReads';

/** The number of a map's blocks, and of the gaps between them, that are tried on the device. */
const LAYOUT_SAMPLE_COUNT = 5;
/**
 * No identity has this length. The response therefore fits none of the reads that a device has
 * ignored, and the request queue need not repeat the read to rule out a late response.
 */
const MAX_SAMPLE_QUANTITY = 15;
/** A device can lack an optional block of its map, or have a block that the map leaves out. */
export const MAX_LAYOUT_MISMATCH_RATIO = 0.25;
const MAX_GAP_QUANTITY = 4;

/** Returns ranges from all parts of the list, including its first and its last. */
function sampleRanges(ranges: TableRange[]): TableRange[] {
  const step = (ranges.length - 1) / (LAYOUT_SAMPLE_COUNT - 1);
  return step <= 1
    ? ranges
    : Array.from({ length: LAYOUT_SAMPLE_COUNT }, (_, index) => ranges[Math.round(index * step)]);
}

function sampleBlocks({ registers, maxReadCount }: Profile): TableRange[] {
  const maxQuantity = Math.min(maxReadCount, MAX_SAMPLE_QUANTITY);
  return sampleRanges(planRanges(registers.filter(isReadableRegister), maxQuantity));
}

/** Returns the first addresses after some of the blocks of registers. */
function sampleGaps({ registers }: Profile, maxQuantity: number): TableRange[] {
  const blocks = planRanges(registers, Infinity).filter(({ fc }) => !isBitFunctionCode(fc));
  const gaps = blocks.map((block, index) => {
    const address = getEndAddress(block);
    const nextBlock = blocks.at(index + 1);
    const endAddress = nextBlock?.fc === block.fc ? nextBlock.address : Infinity;
    return { fc: block.fc, address, quantity: Math.min(endAddress - address, maxQuantity) };
  });
  return sampleRanges(gaps.filter(({ quantity }) => quantity > 0));
}

/** Resolves to the fraction of the sampled blocks that the device does not answer. */
export async function measureRejectedRatio(
  reader: DeviceReader,
  profile: Profile,
): Promise<number> {
  const ranges = sampleBlocks(profile);
  let rejectedCount = 0;
  for (const range of ranges) {
    rejectedCount += Number((await reader.readRange(range)) === null);
  }
  return rejectedCount / ranges.length;
}

/** Resolves to the fraction of the sampled gaps between blocks in which the device has data. */
export async function measureFilledGapRatio(
  reader: DeviceReader,
  profile: Profile,
): Promise<number> {
  const gaps = sampleGaps(profile, MAX_GAP_QUANTITY);
  let filledCount = 0;
  for (const gap of gaps) {
    filledCount += Number(hasData(await reader.readRange(gap)));
  }
  return filledCount / Math.max(1, gaps.length);
}

/** True if the device answers every sampled block, and not one address after them. */
export async function hasExactLayout(reader: DeviceReader, profile: Profile): Promise<boolean> {
  const blocks = sampleBlocks(profile);
  for (const range of [...blocks, ...sampleGaps(profile, 1)]) {
    const isAnswered = (await reader.readRange(range)) !== null;
    if (isAnswered !== blocks.includes(range)) {
      return false;
    }
  }
  return true;
}
