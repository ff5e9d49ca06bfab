import { getEndAddress } from '../modbus/pdu/readPlan';
import type { Profile } from '../models/schema/profile';
import { getRegisterRange, type TableRange } from '../models/slave/SlaveMemory';
import type { DeviceChoice } from './deviceSearch';
import { loadTemplates } from './templates';

/** A master's read starts at the start of one value, and ends at the end of another. */
function fitsRanges(profile: Profile, ranges: TableRange[]): boolean {
  const values = profile.registers.map((register) => getRegisterRange(profile, register));
  return ranges.every((range) => {
    const tableValues = values.filter(({ fc }) => fc === range.fc);
    return (
      tableValues.some(({ address }) => address === range.address) &&
      tableValues.some((value) => getEndAddress(value) === getEndAddress(range))
    );
  });
}

/** Returns the profiles and templates that have the registers of every unanswered read in ranges. */
export function suggestAnsweringDevices(profiles: Profile[], ranges: TableRange[]): DeviceChoice[] {
  if (ranges.length === 0) {
    return [];
  }
  return [
    ...profiles
      .filter((profile) => fitsRanges(profile, ranges))
      .map((profile) => ({ kind: 'profile' as const, profile })),
    ...loadTemplates()
      .filter(({ profile }) => fitsRanges(profile, ranges))
      .map((template) => ({ kind: 'template' as const, template })),
  ];
}
