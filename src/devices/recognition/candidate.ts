import { joinRanges } from '../../modbus/pdu/addressRange';
import { getPolledValues } from '../../models/monitor/pollPlan';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import type { RegisterSample } from '../../models/values/registerSample';
import { extractSample } from '../../models/values/valueBlock';
import type { LibraryMap } from '../library/libraryIndex';
import type { DeviceReader } from './deviceReads';

const PREVIEW_REGISTER_COUNT = 3;
/** The measurements that a user can best compare with the device's display, best first. */
const PREVIEW_UNITS = ['V', 'A', 'Hz', 'W', 'kW', '°C', '%'];

/** A profile that fits the device, and why. */
export type DeviceMatch = {
  /** A library map can have more registers than a saved profile may. */
  profile: Profile;
  /** False if another device could give the same responses by chance. */
  isCertain: boolean;
} & (
  | { source: 'template' }
  | { source: 'sunSpec'; uncoveredModelIds: number[] }
  /** model is null if the device matched only the map's reference values. */
  | { source: 'library'; map: LibraryMap; model: string | null }
);

export interface CandidateValue {
  register: RegisterDef;
  sample: RegisterSample;
}

export type Candidate = DeviceMatch & { previewValues: CandidateValue[] };

/** True if another map of the maker gives the device's code to a different model. */
function hasAmbiguousModel(match: DeviceMatch, matches: DeviceMatch[]): boolean {
  return matches.some(
    (other) =>
      match.source === 'library' &&
      other.source === 'library' &&
      other.map.vendor === match.map.vendor &&
      other.model !== null &&
      other.model !== match.model,
  );
}

/**
 * Puts the certain matches first. Once the model is known, a map that only shares reference values
 * with the device, such as the maker's name, is dropped: it is usually for another of its products.
 */
export function rankCandidates(matches: Candidate[]): Candidate[] {
  const candidates = matches.map((match) =>
    hasAmbiguousModel(match, matches) ? { ...match, isCertain: false } : match,
  );
  const certain = candidates.filter(({ isCertain }) => isCertain);
  const isSuperseded = (match: DeviceMatch): boolean =>
    certain.length > 0 && match.source === 'library' && match.model === null;
  return [...certain, ...candidates.filter((match) => !match.isCertain && !isSuperseded(match))];
}

/** Prefers registers of different units. */
function selectPreviewRegisters({ registers }: Profile): RegisterDef[] {
  const polledRegisters = registers.filter(({ readMode }) => readMode === 'cycle');
  const measurements = polledRegisters.filter(({ unit, isWritable }) => unit && !isWritable);
  const units = new Set([...PREVIEW_UNITS, ...measurements.map(({ unit }) => unit)]);
  const firstOfEachUnit = [...units].flatMap(
    (unit) => measurements.find((register) => register.unit === unit) ?? [],
  );
  return [...new Set([...firstOfEachUnit, ...polledRegisters])].slice(0, PREVIEW_REGISTER_COUNT);
}

/** Reads a few values by which the user can judge a match. */
export async function readPreviewValues(
  reader: DeviceReader,
  profile: Profile,
): Promise<CandidateValue[]> {
  const previewValues = [];
  for (const register of selectPreviewRegisters(profile)) {
    const sample = await readPreviewSample(reader, register);
    if (sample !== null) {
      previewValues.push({ register, sample });
    }
  }
  return previewValues;
}

/** An exponent can change with its value, so both come from one request. */
async function readPreviewSample(
  reader: DeviceReader,
  register: RegisterDef,
): Promise<RegisterSample | null> {
  const range = joinRanges(
    getPolledValues(register).sort((first, second) => first.address - second.address),
  );
  const values = await reader.readRange({ fc: register.fc, ...range });
  return values && extractSample({ address: range.address, values }, register);
}
