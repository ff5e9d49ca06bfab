import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { buildProfile } from '../helpers/data/profiles';
import { openActAsDevice } from '../helpers/screens/actAsDevice';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  selectOption,
} from '../helpers/screens/app';
import { openConnectedBuilder, sendRequest } from '../helpers/screens/builder';
import { createFiles, readSavedData } from '../helpers/services/storage';

describe('a stored write list', () => {
  const FILE_NAME = 'writeHistories-unassigned.json';
  const RECORD = { ts: 1, lastTs: 1, slaveId: 7, target: null, newText: '', outcome: 'accepted' };
  const EXPECTED_HISTORIES = [{ records: [{ slaveId: 7 }, { slaveId: 1 }] }];
  let documentFiles;

  async function sendWrite() {
    await openConnectedBuilder({ platform: createFakePlatform({ documentFiles }) });
    await selectOption('Function', /^06 /);
    await sendRequest(1000);
  }

  function readHistories() {
    return readSavedData({ documentFiles }, 'writeHistories');
  }

  beforeEach(async () => {
    documentFiles = await createFiles({ [FILE_NAME]: { id: 'unassigned', records: [RECORD] } });
  });

  it('is not overwritten while the directory cannot be listed', async () => {
    jest.spyOn(documentFiles, 'listFiles').mockRejectedValue(new Error('EIO'));

    await sendWrite();

    expect(await readHistories()).toMatchObject(EXPECTED_HISTORIES);
  });

  it('gains a write that was sent while it could not be read', async () => {
    documentFiles.unreadableNames.add(FILE_NAME);
    await sendWrite();

    documentFiles.unreadableNames.clear();
    await pressControl('Try again');

    expect(await readHistories()).toMatchObject(EXPECTED_HISTORIES);
  });

  it('is not replaced by a deferred save after Try again', async () => {
    documentFiles.unreadableNames.add(FILE_NAME);
    await sendWrite();
    await sendRequest();

    documentFiles.unreadableNames.clear();
    await pressControl('Try again');
    await sendRequest(5000);

    expect(await readHistories()).toMatchObject([{ records: [{ slaveId: 7 }, { count: 3 }] }]);
  });
});

describe('an "Act as device" list that could not be read at the start', () => {
  async function setValue(label, text) {
    await pressControl(new RegExp(`^${label}, `));
    await enterText('Value', text);
    await pressControl('Set');
  }

  beforeEach(async () => {
    const profile = buildProfile([
      { label: 'Level', address: 0 },
      { label: 'Flow', address: 1 },
    ]);
    const { documentFiles } = await renderApp({ profiles: [profile] });
    await openActAsDevice();
    await setValue('Level', '12');
    documentFiles.unreadableNames.add(`slaveValues-${profile.id}.json`);
    await restartApp();
    await openActAsDevice();
    documentFiles.unreadableNames.clear();
  });

  it('shows its values after Try again', async () => {
    await pressControl('Try again');

    expect(getControl('Level, 12')).toBeVisible();
  });

  it('keeps both its values and one that was set meanwhile', async () => {
    await setValue('Flow', '34');

    await pressControl('Try again');
    await restartApp();
    await openActAsDevice();

    expect(getControl('Level, 12')).toBeVisible();
    expect(getControl('Flow, 34')).toBeVisible();
  });
});

describe('Share PDF while a write list cannot be read', () => {
  let shareSheet;

  beforeEach(async () => {
    const { documentFiles } = await renderApp({ profiles: [buildProfile([0], { id: 'boiler' })] });
    await documentFiles.writeText('writeHistories-boiler.json', '{}');
    documentFiles.unreadableNames.add('writeHistories-boiler.json');
    ({ shareSheet } = await restartApp());
    await pressControls('Later', 'Profiles tab', 'Monitor Boiler');
    await pressControls('Monitor menu', 'Report', 'Share PDF');
  });

  it('warns about the omitted writes before it shares a file', () => {
    expect(shareSheet.sharedFiles).toEqual([]);
    expect(screen.getByText(/^The report may lack writes/)).toBeVisible();
  });

  it('shares the report on request', async () => {
    await pressControl('Share anyway');

    expect(shareSheet.sharedFiles).toHaveLength(1);
  });
});
