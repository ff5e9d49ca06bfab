import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '../src/models/schema/backup';
import { getSavedData } from '../src/services/storage/savedDataStores';
import expectedData from './fixtures/format-2/expected.json';
import { importText } from './importText';
import { createFiles, openStorage } from './storageFixture';

// A later format must load these fixtures unedited. They leave out the fields that have their
// default, and expected.json states those, so a changed default fails too.

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format-2');

function readFixture(name: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
}

it('loads every field of the stored files', async () => {
  const names = readdirSync(path.join(FIXTURE_DIRECTORY, 'stored'));
  const texts = Object.fromEntries(names.map((name) => [name, readFixture(`stored/${name}`)]));

  const { stores } = await openStorage(await createFiles(texts));

  expect(getSavedData(stores)).toMatchObject(expectedData);
});

it('reads every field of a backup', async () => {
  const { profiles, quickMessages, snapshots, settings } = expectedData;

  const { value } = await parseBackup(Buffer.from(readFixture('backup.json')));

  expect(value).toMatchObject({ profiles, quickMessages, snapshots, settings, problems: [] });
});

it('imports every register of a profile', () => {
  const { registers } = importText(readFixture('stored/profiles-inverter.json'));

  expect(registers).toMatchObject(expectedData.profiles[0].registers);
});
