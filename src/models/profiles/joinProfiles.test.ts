import { createProfile, profileSchema } from '../schema/profile';
import { createRegister } from '../schema/register';
import { joinProfiles } from './joinProfiles';

function buildProfile(fields) {
  const registers = [createRegister({ id: 'voltage', label: 'Voltage' })];
  return createProfile({ id: 'a', createdAt: 0, registers, ...fields });
}

it('keeps the stricter of each read option, whichever side has it', () => {
  const first = buildProfile({ readAcrossGaps: true, maxReadCount: 80, timeoutMs: 2000 });
  const second = buildProfile({ requestGapMs: 60 });
  const expected = { readAcrossGaps: false, maxReadCount: 80, requestGapMs: 60, timeoutMs: 2000 };
  expect(joinProfiles(first, second)).toMatchObject(expected);
  expect(joinProfiles(second, first)).toMatchObject(expected);
});

it('gives a second device of one model its own slave ID and the same labels', () => {
  const joined = joinProfiles(buildProfile({}), buildProfile({ slaveId: 2 }));
  expect(profileSchema.parse(joined).registers).toMatchObject([
    { label: 'Voltage', slaveId: null },
    { label: 'Voltage', slaveId: 2 },
  ]);
});

it('keeps the note of a joined device, once for two of its model', () => {
  const drive = buildProfile({ name: 'Drive', note: 'A write can start the motor.' });

  const joined = [drive, drive].reduce(joinProfiles, buildProfile({ note: 'Cabinet 4' }));

  expect(joined.note).toBe('Cabinet 4\n\nDrive: A write can start the motor.');
});
