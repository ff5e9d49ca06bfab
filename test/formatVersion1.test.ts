import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { parseBackup } from '../src/models/schema/backup';
import { RecordingStorage } from '../src/services/recording/RecordingStorage';
import { SavedDataStorage } from '../src/services/storage/SavedDataStorage';
import { createSavedDataStores, getSavedData } from '../src/services/storage/savedDataStores';
import { importText } from './helpers/services/import';
import { createFiles, openStorage } from './helpers/services/storage';

// The fixtures stand for files on users' phones. A later format must load them unedited.

function readFixture(name: string) {
  return readFileSync(path.join(__dirname, 'fixtures/format-1', name), 'utf8');
}

function readContent(name: string) {
  const { version: _version, ...content } = JSON.parse(readFixture(name));
  return content;
}

it.each(['profiles.json', 'quickMessages.json', 'settings.json'])(
  'loads every field of %s',
  async (name) => {
    const { documentFiles } = createFakePlatform();
    await documentFiles.writeText(name, readFixture(name));
    const stores = createSavedDataStores();
    const storage = new SavedDataStorage(documentFiles, stores);

    await storage.load();

    expect(getSavedData(stores)).toMatchObject(readContent(name));
  },
);

it('reads every field of a backup', async () => {
  const { value } = await parseBackup(new TextEncoder().encode(readFixture('backup.json')));

  expect(value).toMatchObject(readContent('backup.json'));
});

it('imports every register of a shared profile', () => {
  const { registers } = importText(readFixture('sharedProfile.json'));

  expect(registers).toMatchObject(readContent('sharedProfile.json').registers);
});

it('lists a recording with its profile and duration', async () => {
  const platform = createFakePlatform();
  for (const name of ['recording.csv', 'recording.csv.json']) {
    await platform.recordingFiles.writeText(name, readFixture(name));
  }

  const recordings = await new RecordingStorage(platform).listRecordings();

  expect(recordings).toMatchObject([
    { profileName: 'Boiler', durationMs: 3000, hasPartialRow: false },
  ]);
});

describe('the Slave ID of a template gets its role', () => {
  const sharedProfile = readContent('sharedProfile.json');
  const register = { ...sharedProfile.registers[0], label: 'Slave ID', fc: 3, address: 20 };
  const profile = { ...sharedProfile, registers: [register] };
  const listText = JSON.stringify({ version: 1, profiles: [profile] });

  it('in a stored profile', async () => {
    const { stores } = await openStorage(await createFiles({ 'profiles.json': listText }));
    expect(stores.profiles.getState()[0].registers[0].role).toBe('slaveId');
  });

  it('in a backup', async () => {
    const { value } = await parseBackup(Buffer.from(listText));
    expect(value.profiles[0].registers[0].role).toBe('slaveId');
  });

  it('in a shared profile', () => {
    const { registers } = importText(JSON.stringify({ version: 1, ...profile }));
    expect(registers[0].role).toBe('slaveId');
  });
});
