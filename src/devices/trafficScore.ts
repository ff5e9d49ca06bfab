import { MBMAP_FUNCTION_CODES, parseMbmap } from '../import/formats/mbmap';
import { convertAllRows, isProblem } from '../import/importSource';
import {
  containsRange,
  getEndAddress,
  listAddresses,
  overlapsRange,
} from '../modbus/pdu/addressRange';
import { CODECS } from '../modbus/values/codecs';
import { getLatestBlock, type ObservedRange } from '../models/discovery/busTraffic';
import { groupByKey } from '../models/lists/itemLists';
import { groupRegistersBySlave } from '../models/monitor/pollPlan';
import { getReadingKey } from '../models/monitor/reading';
import { extractSlave } from '../models/profiles/busLocation';
import { isJsonObject, type JsonObject } from '../models/schema/json';
import { listSlaveIds, type Profile } from '../models/schema/profile';
import { getRegisterRange, type RegisterDef } from '../models/schema/register';
import { isPlausibleValue } from '../models/values/plausibility';
import { getRawValue } from '../models/values/registerValue';
import { extractSample } from '../models/values/valueBlock';
import type { DeviceChoice } from './deviceSearch';
import type { LibraryMap } from './library/libraryIndex';
import { loadTemplates } from './templates';

const MIN_SUGGESTED_SCORE = 0.6;
const MAX_SUGGESTION_COUNT = 5;

export interface ScoredChoice {
  choice: DeviceChoice;
  /** 1 if the registers fill every range exactly. Their values can add or take away up to 1. */
  score: number;
}

function computeMean(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0) / Math.max(numbers.length, 1);
}

/** Few bit patterns are floats of a plausible magnitude, so a float is evidence for or against a map. */
function scoreValues(registers: RegisterDef[], range: ObservedRange): number {
  const floatRegisters = registers.filter(({ dataType }) => CODECS[dataType].kind === 'float');
  if (range.latestOkEntry === null) {
    return 0;
  }
  const block = getLatestBlock(range);
  const wordBalance = floatRegisters.reduce((balance, register) => {
    const { raw } = extractSample(block, register);
    const value = Number(getRawValue(register, raw));
    const sign = isPlausibleValue(value, register.dataType) ? 1 : -1;
    // Zero and NaN are what many devices send for a value that they lack.
    return value ? balance + sign * raw.length : balance;
  }, 0);
  return Math.max(-1, Math.min(1, wordBalance / range.quantity));
}

/** A master's read starts at the start of one value, ends at the end of another, and cuts none. */
function scoreRange(allRegisters: RegisterDef[], range: ObservedRange): number {
  const registers = allRegisters.filter(
    (register) => register.fc === range.fc && overlapsRange(getRegisterRange(register), range),
  );
  const values = registers.map(getRegisterRange);
  if (values.length === 0 || !values.every((value) => containsRange(range, value))) {
    return 0;
  }
  const addresses = new Set(values.flatMap(listAddresses));
  const layoutScore = computeMean([
    Number(addresses.has(range.address)),
    Number(addresses.has(getEndAddress(range) - 1)),
    addresses.size / range.quantity,
  ]);
  return layoutScore + scoreValues(registers, range);
}

/** A range that the slave only rejects says nothing about its map. */
function scoreRegisters(registers: RegisterDef[], ranges: ObservedRange[]): number {
  return computeMean(
    ranges
      .filter(
        ({ latestEntry, latestOkEntry }) =>
          latestOkEntry !== null || latestEntry.status !== 'exception',
      )
      .map((range) => scoreRange(registers, range)),
  );
}

/** Slaves of one model have the same key, whatever their labels. */
function getModelKey(profile: Profile, registers: RegisterDef[]): string {
  return registers
    .map((register) => getReadingKey(profile, { ...register, id: '', slaveId: null }))
    .sort()
    .join();
}

/**
 * Returns the part of profile that describes slaveId, or else its slave that fits ranges best.
 * Returns null if slaves of different models fit equally.
 */
export function extractMatchingSlave(
  profile: Profile,
  slaveId: number,
  ranges: ObservedRange[],
): Profile | null {
  if (listSlaveIds(profile).includes(slaveId)) {
    return extractSlave(profile, slaveId);
  }
  const slaves = groupRegistersBySlave(profile)
    .map((slave) => ({ ...slave, score: scoreRegisters(slave.registers, ranges) }))
    .sort((first, second) => second.score - first.score);
  const bestModelKeys = new Set(
    slaves
      .filter(({ score }) => score === slaves[0].score)
      .map(({ registers }) => getModelKey(profile, registers)),
  );
  return bestModelKeys.size > 1 ? null : extractSlave(profile, slaves.at(0)?.slaveId ?? slaveId);
}

/** ranges must be of one slave. */
export function scoreProfilesAndTemplates(
  profiles: Profile[],
  ranges: ObservedRange[],
): ScoredChoice[] {
  const scoreProfile = (profile: Profile): number => {
    const slave = ranges.length > 0 && extractMatchingSlave(profile, ranges[0].slaveId, ranges);
    return slave ? scoreRegisters(slave.registers, ranges) : 0;
  };
  return [
    ...profiles.map((profile) => ({
      choice: { kind: 'profile', profile } as const,
      score: scoreProfile(profile),
    })),
    ...loadTemplates().map((template) => ({
      choice: { kind: 'template', template } as const,
      score: scoreProfile(template.profile),
    })),
  ];
}

/** Converts only the registers of file that start inside ranges, because the library has too many for all. */
export function scoreMap(map: LibraryMap, file: JsonObject, ranges: ObservedRange[]): ScoredChoice {
  const functionCodes: Record<string, number> = MBMAP_FUNCTION_CODES;
  const items = (Array.isArray(file.registers) ? file.registers : [])
    .filter(isJsonObject)
    .filter((item) => {
      const start = { address: Number(item.address) - Number(file.address_base ?? 0), quantity: 1 };
      return ranges.some(
        (range) => range.fc === functionCodes[String(item.area)] && containsRange(range, start),
      );
    })
    .map(({ scale_factor, ...item }) => item);
  const source =
    items.length > 0 && file.protocol !== 'tcp'
      ? parseMbmap({ ...file, registers: items }).value
      : undefined;
  const rows = source ? convertAllRows(source.createConverter({})) : [];
  const registers = rows.flatMap((row) => (isProblem(row) ? [] : row.register));
  return { choice: { kind: 'map', map }, score: scoreRegisters(registers, ranges) };
}

/** Returns the best few of the choices that fit. A maker's models often share a layout, so each has one map. */
export function selectSuggestions(scoredChoices: ScoredChoice[]): DeviceChoice[] {
  const choices = scoredChoices
    .filter(({ score }) => score >= MIN_SUGGESTED_SCORE)
    .sort((first, second) => second.score - first.score)
    .map(({ choice }) => choice);
  const groups = groupByKey(choices, (choice) =>
    choice.kind === 'map' ? choice.map.vendor : choice,
  );
  return Array.from(groups.values(), ([bestChoice]) => bestChoice).slice(0, MAX_SUGGESTION_COUNT);
}
