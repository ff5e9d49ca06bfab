import { getEndAddress } from '../modbus/pdu/readPlan';
import type { Profile } from '../models/schema/profile';
import { getRegisterRange, type TableRange } from '../models/slave/SlaveMemory';
import type { DeviceChoice } from './deviceSearch';
import { loadTemplates } from './templates';

/** True if most ranges start at the start of a value, and end at the end of one. */
function fitsRanges(profile: Profile, ranges: TableRange[]): boolean {
  const values = profile.registers.map((register) => getRegisterRange(profile, register));
  const fittingRanges = ranges.filter((range) => {
    const tableValues = values.filter(({ fc }) => fc === range.fc);
    return (
      tableValues.some(({ address }) => address === range.address) &&
      tableValues.some((value) => getEndAddress(value) === getEndAddress(range))
    );
  });
  return fittingRanges.length > ranges.length / 2;
}

/** Returns the profiles and templates whose addresses fit the reads of an unanswered slave. */
export function suggestAnsweringDevices(profiles: Profile[], ranges: TableRange[]): DeviceChoice[] {
  return [
    ...profiles
      .filter((profile) => fitsRanges(profile, ranges))
      .map((profile) => ({ kind: 'profile' as const, profile })),
    ...loadTemplates()
      .filter(({ profile }) => fitsRanges(profile, ranges))
      .map((template) => ({ kind: 'template' as const, template })),
  ];
}
