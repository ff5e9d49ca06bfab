import { buildProfile } from '../../../test/pollingFixture';
import { createMessage } from '../../../test/quickMessageFixtures';
import { formatBackup } from '../../../test/storageFixture';
import { loadTemplates } from '../../devices/templates';
import { encodeBackup, parseBackup } from './backup';
import { DEFAULT_SAVED_DATA } from './savedData';
import { DEFAULT_SETTINGS } from './settings';

function parseText(text: string) {
  return parseBackup(Buffer.from(text));
}

it('parses its own backup', () => {
  const data = {
    profiles: loadTemplates().map(({ profile }) => profile),
    quickMessages: [createMessage('Grüße', [{ text: '"a": \\u003a\n' }])],
    settings: { ...DEFAULT_SETTINGS, logLimit: 700 },
  };
  expect(parseText(formatBackup(data)).value).toMatchObject({ ...data, problems: [] });
});

it('leaves out the register fields that have their default', () => {
  const { profiles } = JSON.parse(formatBackup({ profiles: [buildProfile([{ alarmLow: 0 }])] }));
  expect(Object.keys(profiles[0].registers[0]).join(' ')).toBe(
    'id label fc address dataType wordOrder scale offset unit alarmLow',
  );
});

it('writes no backup whose size in bytes exceeds the limit of Restore', () => {
  const profiles = [buildProfile([], { note: '温'.repeat(400_000) })];
  expect(encodeBackup({ ...DEFAULT_SAVED_DATA, profiles }, 1).error).toContain(
    'larger than the 1 MB',
  );
});

it.each([
  ['{"version":1,"profiles":[', 'not a complete Twinlead backup'],
  ['{"version":3,"profiles":[]}', 'newer version of Twinlead'],
  ['{"version":"one","profiles":[]}', 'unknown format version "one"'],
])('refuses %s', (text, cause) => {
  expect(parseText(text).error).toContain(cause);
});

it('reads a hand-edited backup with a quoted version and a null note', () => {
  const profile = buildProfile([0]);
  const file = { version: '1', profiles: [{ ...profile, note: null }], settings: {} };
  expect(parseText(JSON.stringify(file)).value).toMatchObject({
    profiles: [profile],
    problems: [],
  });
});

it('reads the profiles of a backup whose settings are damaged', () => {
  const text = formatBackup({ profiles: [buildProfile([0])], settings: { logLimit: 1 } });
  expect(parseText(text).value).toMatchObject({
    profiles: [{ name: 'Boiler' }],
    settings: null,
    problems: [{ key: 'settings', detail: 'The log limit must be at least 100.' }],
  });
});
