import { screen } from '@testing-library/react-native';

import { formatBackup } from '../../src/models/backup';
import { DEFAULT_SAVED_DATA } from '../../src/models/savedData';
import { buildProfile } from '../pollingFixture';
import { readSavedData } from '../readSavedData';
import { pressControl, renderApp } from '../renderApp';

const PING = {
  id: 'ping',
  name: 'Ping',
  kind: 'raw',
  order: 0,
  steps: [{ payloadHex: '01', text: null, modbus: null, delayAfterMs: 0 }],
};

async function openBackup(platform, text) {
  platform.filePicker.queueFile('backup.json', text);
  await pressControl('Settings');
  await pressControl('Restore');
}

it('restores a backup on another phone and keeps what is there', async () => {
  const oldPhone = await renderApp({
    profiles: [buildProfile([0])],
    quickMessages: [PING],
    settings: { logLimit: 700 },
  });
  await pressControl('Settings');
  await pressControl('Back up');
  screen.unmount();

  const newPhone = await renderApp({ profiles: [buildProfile([9], { name: 'Chiller' })] });
  await openBackup(newPhone, oldPhone.shareSheet.sharedFiles[0].text);
  expect(screen.getByText('Adds 1 profile: Boiler.')).toBeVisible();
  expect(screen.getByText('Adds 1 quick message: Ping.')).toBeVisible();
  await pressControl('Restore');
  expect(await readSavedData(newPhone, 'profiles')).toMatchObject([
    { name: 'Chiller' },
    { name: 'Boiler' },
  ]);
  expect(await readSavedData(newPhone, 'quickMessages')).toMatchObject([{ name: 'Ping' }]);
  expect(await readSavedData(newPhone, 'settings')).toMatchObject({ logLimit: 700 });
});

it('keeps settings that the user has changed on this phone', async () => {
  const platform = await renderApp({ settings: { logLimit: 900 } });
  await openBackup(platform, formatBackup(DEFAULT_SAVED_DATA));
  await pressControl('Restore');
  expect(await readSavedData(platform, 'settings')).toMatchObject({ logLimit: 900 });
});

it('refuses a file that is not a backup', async () => {
  await openBackup(await renderApp(), 'Name,Address\nFlow,1');
  expect(screen.getByText('Nothing was restored')).toBeVisible();
});
