import { createProfile, profileSchema } from '../schema/profile';
import { createRegister } from '../schema/register';
import { joinProfiles } from './joinProfiles';

function buildVoltageProfile(fields) {
  const registers = [createRegister({ id: 'voltage', label: 'Voltage' })];
  return createProfile({ id: 'a', createdAt: 0, registers, ...fields });
}

it('keeps the stricter value of each read option, from either profile', () => {
  const first = buildVoltageProfile({ readAcrossGaps: true, maxReadCount: 80, timeoutMs: 2000 });
  const second = buildVoltageProfile({ requestGapMs: 60 });
  const expected = { readAcrossGaps: false, maxReadCount: 80, requestGapMs: 60, timeoutMs: 2000 };
  expect(joinProfiles(first, second)).toMatchObject(expected);
  expect(joinProfiles(second, first)).toMatchObject(expected);
});

it('adds a second device of one model with its own slave ID and the same labels', () => {
  const joined = joinProfiles(buildVoltageProfile({}), buildVoltageProfile({ slaveId: 2 }));
  expect(profileSchema.parse(joined).registers).toMatchObject([
    { label: 'Voltage', slaveId: null },
    { label: 'Voltage', slaveId: 2 },
  ]);
});

it('appends the note of a joined model only once', () => {
  const drive = buildVoltageProfile({ name: 'Drive', note: 'A write can start the motor.' });

  const joined = [drive, drive].reduce(joinProfiles, buildVoltageProfile({ note: 'Cabinet 4' }));

  expect(joined.note).toBe('Cabinet 4\n\nDrive: A write can start the motor.');
});
