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

it('gives a second device of one model its own labels and slave ID', () => {
  const joined = joinProfiles(buildProfile({}), buildProfile({ slaveId: 2 }));
  expect(profileSchema.parse(joined).registers).toMatchObject([
    { label: 'Voltage', slaveId: null },
    { label: 'Voltage (slave 2)', slaveId: 2 },
  ]);
});
