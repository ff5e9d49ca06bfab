import { getRegisterRange, type RegisterDef } from '../../models/schema/register';
import { getRawValue } from '../../models/values/registerValue';
import type { LibraryArchive } from '../library/LibraryArchive';
import type { LibraryMap } from '../library/libraryIndex';
import type { MapIdentity } from '../library/mapIdentity';
import type { DeviceMatch } from './candidate';
import { answersAnyAddress, type DeviceReader } from './deviceReads';
import {
  canIdentifyModel,
  compareDeviceIdObjects,
  compareModel,
  compareModelField,
  compareReference,
  STRENGTH,
  type Evidence,
} from './identityEvidence';
import {
  hasExactLayout,
  measureFilledGapRatio,
  MAX_LAYOUT_MISMATCH_RATIO,
  measureRejectedRatio,
} from './mapLayout';
import type { SelfDescription } from './selfDescription';

/** A map can leave out registers, but a device with data in most gaps has a long code only by chance. */
const MAX_LIKELY_FILLED_GAP_RATIO = 0.5;

interface IdentityCheck {
  register: RegisterDef;
  compareWords(words: number[]): Evidence | null;
}

/** A reference on the model register is left out, so that one value does not count twice. */
function listIdentityChecks({ map, modelRegister, references }: MapIdentity): IdentityCheck[] {
  const referenceChecks = references.map(({ register, rawValue }): IdentityCheck => ({
    register,
    compareWords: (words) => compareReference(getRawValue(register, words), rawValue),
  }));
  if (modelRegister === null || !canIdentifyModel(map, modelRegister)) {
    return referenceChecks;
  }
  const modelCheck: IdentityCheck = {
    register: modelRegister,
    compareWords: (words) =>
      compareModel(map, getRawValue(modelRegister, words), modelRegister.valueLabels),
  };
  return [modelCheck, ...referenceChecks.filter(({ register }) => register !== modelRegister)];
}

/** Resolves to null if a register contradicts the map. It stops at the first one that is rejected. */
async function readRegisterEvidence(
  reader: DeviceReader,
  identity: MapIdentity,
): Promise<Evidence[] | null> {
  const allEvidence = [];
  for (const { register, compareWords } of listIdentityChecks(identity)) {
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

/** Puts the maps that the device has named in its FC43 objects first, with or without an identity. */
export function listCandidateIdentities(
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
 * certain match. A small number needs the exact layout. Reference values alone are never certain,
 * since a product family shares them.
 */
export async function matchLibraryMap(
  reader: DeviceReader,
  archive: LibraryArchive,
  identity: MapIdentity,
  description: SelfDescription,
): Promise<DeviceMatch | null> {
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
  const match: DeviceMatch = { source: 'library', map, model, profile, isCertain: model !== null };
  if (strength < STRENGTH.shortCode) {
    return (await hasExactLayout(reader, profile)) ? { ...match, isCertain: false } : null;
  }
  const rejectedRatio = await measureRejectedRatio(reader, profile);
  if (match.isCertain && strength >= STRENGTH.text) {
    return rejectedRatio < 1 ? match : null;
  }
  if (rejectedRatio > MAX_LAYOUT_MISMATCH_RATIO) {
    return null;
  }
  const isLongCode = strength >= STRENGTH.longCode;
  const filledGapRatio = await measureFilledGapRatio(reader, profile);
  const hasLayout = filledGapRatio <= MAX_LAYOUT_MISMATCH_RATIO;
  return hasLayout || (isLongCode && filledGapRatio <= MAX_LIKELY_FILLED_GAP_RATIO)
    ? { ...match, isCertain: match.isCertain && isLongCode && hasLayout }
    : null;
}
