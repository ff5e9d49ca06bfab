import { buildProfile } from '../../../test/helpers/data/profiles';
import { createMessage } from '../../../test/helpers/data/quickMessages';
import { loadTemplates } from '../../devices/templates';
import { encodeBackup, parseBackup } from './backup';
import { DEFAULT_SAVED_DATA } from './savedData';
import { DEFAULT_SETTINGS } from './settings';

async function encodeText(data) {
  return Buffer.concat((await encodeBackup({ ...DEFAULT_SAVED_DATA, ...data })).value).toString();
}

function parseText(text: string) {
  return parseBackup(Buffer.from(text));
}

it('round-trips a backup', async () => {
  const data = {
    profiles: loadTemplates().map(({ profile }) => profile),
    quickMessages: [createMessage('Grüße', [{ text: '"a": \\u003a\n' }])],
    settings: { ...DEFAULT_SETTINGS, logLimit: 700 },
  };
  expect((await parseText(await encodeText(data))).value).toMatchObject({ ...data, problems: [] });
});

it('omits the register fields that have their default', async () => {
  const { profiles } = JSON.parse(
    await encodeText({ profiles: [buildProfile([{ alarmLow: 0 }])] }),
  );
  expect(Object.keys(profiles[0].registers[0]).join(' ')).toBe(
    'id label fc address dataType wordOrder scale offset unit alarmLow',
  );
});

it('writes no backup whose size in bytes exceeds the limit of Restore', async () => {
  const profiles = [buildProfile([], { note: '温'.repeat(400_000) })];
  expect((await encodeBackup({ ...DEFAULT_SAVED_DATA, profiles }, undefined, 1)).error).toContain(
    'larger than the 1 MB',
  );
});

it.each([
  ['{"version":1,"profiles":[', 'not a complete Twinlead backup'],
  ['{"version":3,"profiles":[]}', 'newer version of Twinlead'],
  ['{"version":"one","profiles":[]}', 'unknown format version "one"'],
])('rejects %s', async (text, cause) => {
  expect((await parseText(text)).error).toContain(cause);
});

it('reads a hand-edited backup with a quoted version and a null note', async () => {
  const profile = buildProfile([0]);
  const file = { version: '1', profiles: [{ ...profile, note: null }], settings: {} };
  expect((await parseText(JSON.stringify(file))).value).toMatchObject({
    profiles: [profile],
    problems: [],
  });
});

it('reads the profiles of a backup whose settings are damaged', async () => {
  const text = await encodeText({ profiles: [buildProfile([0])], settings: { logLimit: 1 } });
  expect((await parseText(text)).value).toMatchObject({
    profiles: [{ name: 'Boiler' }],
    settings: null,
    problems: [{ key: 'settings', detail: 'The log limit must be at least 100.' }],
  });
});

describe('progress', () => {
  const data = { ...DEFAULT_SAVED_DATA, profiles: [buildProfile([0]), buildProfile([1])] };

  it('is reported before each profile is encoded', async () => {
    const reportProgress = jest.fn();
    await encodeBackup(data, reportProgress);
    expect(reportProgress.mock.calls).toEqual([[0], [0.5]]);
  });

  it('is reported before each profile is parsed', async () => {
    const reportProgress = jest.fn();
    await parseBackup(Buffer.from(await encodeText(data)), reportProgress);
    expect(reportProgress.mock.calls).toEqual([[0], [0.5]]);
  });
});
