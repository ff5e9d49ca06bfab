import { buildProfile } from '../../../test/helpers/data/profiles';
import { createRegisterSections } from './registerSections';

function listSections(registers) {
  return createRegisterSections(buildProfile(registers)).map((section) => [
    section.title,
    section.registers.length,
  ]);
}

it('adds no group headings to a short register list', () => {
  expect(listSections([{ group: 'Power' }, { group: 'Energy' }])).toEqual([['', 2]]);
});

it('collects the non-adjacent registers of a group in one section', () => {
  const registers = Array(4)
    .fill([{ group: 'Power' }, { group: 'Energy' }, {}])
    .flat();
  expect(listSections(registers)).toEqual([
    ['Power', 4],
    ['Energy', 4],
    ['Other registers', 4],
  ]);
});

it('lists the starred registers before the slaves', () => {
  const registers = [{ slaveId: 2 }, {}, { slaveId: 2, isStarred: true }];
  expect(listSections(registers)).toEqual([
    ['Starred', 1],
    ['Slave 1', 1],
    ['Slave 2', 1],
  ]);
});

it('adds group headings to a short list whose labels differ only by group', () => {
  const registers = ['Panel', 'Battery'].map((group) => ({ label: 'Voltage', group }));

  expect(listSections(registers)).toEqual([
    ['Panel', 1],
    ['Battery', 1],
  ]);
});
