import { createProfile } from './profile';
import { findMissingItems, mergeSettings } from './restore';
import { DEFAULT_SETTINGS } from './settings';

const boiler = createProfile({ id: 'a', createdAt: 0, name: 'Kessel Süd' });

it('restores a profile as a copy if it was edited after the backup', () => {
  const [copy] = findMissingItems([{ ...boiler, slaveId: 9 }], [boiler]);
  expect(copy).toMatchObject({ name: 'Kessel Süd (2)', slaveId: 1 });
  expect(copy.id).not.toBe('a');
});

it('adds nothing when a backup is restored again', () => {
  const edited = [{ ...boiler, slaveId: 9 }];
  expect(findMissingItems([...edited, ...findMissingItems(edited, [boiler])], [boiler])).toEqual(
    [],
  );
});

it('restores a deleted profile under its name if an identical copy remains', () => {
  const copy = { ...boiler, id: 'b', name: 'Kessel Süd (2)' };
  expect(findMissingItems([copy], [boiler, copy])).toMatchObject([{ name: 'Kessel Süd' }]);
});

it('does not give a copy the name of another profile in the backup', () => {
  const secondBoiler = { ...boiler, id: 'b', name: 'Kessel Süd (2)', slaveId: 7 };
  expect(findMissingItems([{ ...boiler, pollMs: 500 }], [boiler, secondBoiler])).toMatchObject([
    { name: 'Kessel Süd (3)', slaveId: 1 },
    { name: 'Kessel Süd (2)', slaveId: 7 },
  ]);
});

it('keeps the current settings of an adapter that is also in the backup', () => {
  const current = { ...DEFAULT_SETTINGS, lastConfigByDevice: { a: { baudRate: 2400 } } };
  const backup = {
    ...DEFAULT_SETTINGS,
    lastConfigByDevice: { a: { baudRate: 4800 }, b: { baudRate: 9600 } },
  };
  expect(mergeSettings(current, backup, true).lastConfigByDevice).toEqual({
    a: { baudRate: 2400 },
    b: { baudRate: 9600 },
  });
});
