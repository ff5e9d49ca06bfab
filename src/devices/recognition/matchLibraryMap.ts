import { getEndAddress } from '../../modbus/pdu/readPlan';
import { isBitFunctionCode } from '../../modbus/pdu/request';
import { isReadableRegister } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { getRawValue } from '../../models/values/registerValue';
import type { LibraryArchive } from '../library/LibraryArchive';
import type { LibraryMap } from '../library/libraryIndex';
import type { MapIdentity } from '../library/mapIdentity';
import type { Match } from './candidate';
import {
  answersAnyAddress,
  countRangesWithData,
  getRegisterRange,
  planRanges,
  type DeviceReader,
  type TableRange,
} from './deviceReads';
import {
  canNameModel,
  compareDeviceIdObjects,
  compareModel,
  compareModelField,
  compareReference,
  STRENGTH,
  type Evidence,
} from './identityEvidence';
import type { SelfDescription } from './selfDescription';

/** The number of a map's blocks, and of the gaps between them, that are tried on the device. */
const LAYOUT_SAMPLE_COUNT = 5;
/**
 * No identity has this length. The response therefore fits none of the reads that a device has
 * ignored, and the request queue need not repeat the read to rule out a late response.
 */
const MAX_SAMPLE_QUANTITY = 15;
/** A device can lack an optional block of its map, or have a block that the map leaves out. */
const MAX_LAYOUT_MISMATCH_SHARE = 0.25;

interface RegisterCheck {
  register: RegisterDef;
  compareWords(words: number[]): Evidence | null;
}

/** A reference on the model register is left out, so that one value does not count twice. */
function listRegisterChecks({ map, modelRegister, references }: MapIdentity): RegisterCheck[] {
  const referenceChecks = references.map(({ register, rawValue }): RegisterCheck => ({
    register,
    compareWords: (words) => compareReference(getRawValue(register, words), rawValue),
  }));
  if (modelRegister === null || !canNameModel(map, modelRegister)) {
    return referenceChecks;
  }
  const modelCheck: RegisterCheck = {
    register: modelRegister,
    compareWords: (words) =>
      compareModel(map, getRawValue(modelRegister, words), modelRegister.valueLabels),
  };
  return [modelCheck, ...referenceChecks.filter(({ register }) => register !== modelRegister)];
}

/** Resolves to null if a register contradicts the map. It stops at the first one that is refused. */
async function readRegisterEvidence(
  reader: DeviceReader,
  identity: MapIdentity,
): Promise<Evidence[] | null> {
  const allEvidence = [];
  for (const { register, compareWords } of listRegisterChecks(identity)) {
    const range = getRegisterRange(register);
    const words = await reader.readRange(range);
    if (words === null) {
      break;
    }
    const evidence = compareWords(words);
    if (evidence === null) {
      return null;
    }
    if (evidence.strength === STRENGTH.text || !(await answersAnyAddress(reader, range))) {
      allEvidence.push(evidence);
    }
  }
  return allEvidence;
}

/** Returns ranges from all parts of the list, including its first and its last. */
function sampleRanges(ranges: TableRange[]): TableRange[] {
  const step = (ranges.length - 1) / (LAYOUT_SAMPLE_COUNT - 1);
  return step <= 1
    ? ranges
    : Array.from({ length: LAYOUT_SAMPLE_COUNT }, (_, index) => ranges[Math.round(index * step)]);
}

async function measureRefusedShare(
  reader: DeviceReader,
  { registers, maxReadCount }: Profile,
): Promise<number> {
  const maxQuantity = Math.min(maxReadCount, MAX_SAMPLE_QUANTITY);
  const ranges = sampleRanges(planRanges(registers.filter(isReadableRegister), maxQuantity));
  let refusedCount = 0;
  for (const range of ranges) {
    refusedCount += Number((await reader.readRange(range)) === null);
  }
  return refusedCount / ranges.length;
}

/** True if the device's data ends where the blocks of registers end. */
async function hasSameGaps(reader: DeviceReader, { registers }: Profile): Promise<boolean> {
  const blocks = planRanges(registers, Infinity).filter(({ fc }) => !isBitFunctionCode(fc));
  const gaps = sampleRanges(
    blocks.map((block) => ({ fc: block.fc, address: getEndAddress(block), quantity: 1 })),
  );
  return (await countRangesWithData(reader, gaps)) <= MAX_LAYOUT_MISMATCH_SHARE * gaps.length;
}

/** Puts the maps that the device has named in its FC43 objects first, with or without an identity. */
export function listIdentitiesToTry(
  maps: LibraryMap[],
  identities: MapIdentity[],
  description: SelfDescription,
): MapIdentity[] {
  const namedIdentities = maps
    .filter((map) => compareDeviceIdObjects(map, description) !== null)
    .map(
      (map) =>
        identities.find((identity) => identity.map === map) ?? {
          map,
          modelRegister: null,
          modelField: null,
          references: [],
        },
    );
  return [...new Set([...namedIdentities, ...identities])];
}

/**
 * A model's name is proof. A number is not, because any register can hold it by chance, so the
 * device must also have the map's layout: a short code then gives a likely match, and a long one a
 * certain match. Reference values alone are never certain, since a product family shares them.
 */
export async function matchLibraryMap(
  reader: DeviceReader,
  archive: LibraryArchive,
  identity: MapIdentity,
  description: SelfDescription,
): Promise<Match | null> {
  const { map } = identity;
  const registerEvidence = await readRegisterEvidence(reader, identity);
  if (registerEvidence === null) {
    return null;
  }
  const allEvidence = registerEvidence.concat(
    compareDeviceIdObjects(map, description) ?? compareModelField(identity, description) ?? [],
  );
  const strength = allEvidence.reduce((sum, evidence) => sum + evidence.strength, 0);
  const profile = strength > STRENGTH.none ? archive.readProfile(map).value : undefined;
  if (profile === undefined) {
    return null;
  }
  const model = allEvidence.find((evidence) => evidence.model !== null)?.model ?? null;
  const match: Match = { source: 'library', map, model, profile, isCertain: model !== null };
  const refusedShare = await measureRefusedShare(reader, profile);
  if (match.isCertain && strength >= STRENGTH.text) {
    return refusedShare < 1 ? match : null;
  }
  if (refusedShare > MAX_LAYOUT_MISMATCH_SHARE) {
    return null;
  }
  const isLongCode = strength >= STRENGTH.longCode;
  const hasLayout = await hasSameGaps(reader, profile);
  return isLongCode || hasLayout
    ? { ...match, isCertain: match.isCertain && isLongCode && hasLayout }
    : null;
}
