import { findMissingItems, formatBackup, mergeSettings, parseBackup } from './backup';
import { createProfile } from './profile';
import { DEFAULT_SAVED_DATA } from './savedData';
import { DEFAULT_SETTINGS } from './settings';

const boiler = createProfile({ id: 'a', createdAt: 0, name: 'Kessel Süd' });

it('parses its own backup', () => {
  const data = { ...DEFAULT_SAVED_DATA, profiles: [boiler] };
  expect(parseBackup(Buffer.from(formatBackup(data))).value).toEqual(data);
});

it.each([
  ['{"version":1,"profiles":[', 'not a complete Twinlead backup'],
  ['{"version":2,"profiles":[]}', 'format version 2'],
  ['{"version":1,"profiles":[{}]}', 'damaged. profiles.0.id'],
])('refuses %s', (text, cause) => {
  expect(parseBackup(Buffer.from(text)).error).toContain(cause);
});

it('restores a profile that was edited since as a copy', () => {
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
