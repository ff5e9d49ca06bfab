import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking } from 'react-native';

import { recordEvents } from '../../../test/native/recordEvents';
import { createNativePlatform } from './createNativePlatform';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-document-picker');
jest.mock('expo-keep-awake');
jest.mock('expo-print');
jest.mock('expo-sharing');

let platform;

beforeEach(() => {
  jest.clearAllMocks();
  platform = createNativePlatform();
});

it('stores documents, recordings and exports in separate directories', () => {
  const { documentFiles, recordingFiles, cacheFiles } = platform;
  expect([documentFiles, recordingFiles, cacheFiles].map((store) => store.getFileUri('a'))).toEqual(
    ['file:///mock/document/a', 'file:///mock/document/recordings/a', 'file:///mock/cache/a'],
  );
});

it('does not list the recordings directory as a document', async () => {
  await platform.recordingFiles.appendText('a.csv', '1\n');
  expect(await platform.documentFiles.listFiles()).toEqual([]);
});

it('raises one lifecycle event per change of AppState', () => {
  const events = recordEvents(platform.lifecycle, ['background', 'foreground']);
  const [[, setAppState]] = AppState.addEventListener.mock.calls;
  ['active', 'background', 'background', 'active', 'background'].forEach((state) =>
    setAppState(state),
  );
  expect(events).toEqual([['background'], ['foreground'], ['background']]);
  expect(platform.lifecycle.isInForeground()).toBe(false);
});

it('shares a file with its MIME type', async () => {
  await platform.shareSheet.shareFile('file:///a.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///a.csv', { mimeType: 'text/csv' });
});

it('reads the size and bytes of a picked file whose provider reports no size', async () => {
  await platform.cacheFiles.writeText('copy', 'a;b');
  const assets = [{ name: 'Map.csv', uri: 'file:///mock/cache/copy' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  const file = await platform.filePicker.pickFile();
  expect(file).toMatchObject({ name: 'Map.csv', sizeBytes: 3 });
  expect([...(await file.readBytes())]).toEqual([0x61, 0x3b, 0x62]);
});

it('reports the size of a picked file without copying or reading it', async () => {
  const assets = [{ name: 'Video.mp4', uri: 'content://videos/1', size: 2e9 }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  expect(await platform.filePicker.pickFile()).toMatchObject({ sizeBytes: 2e9 });
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
});

it('resolves to null when the file picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await platform.filePicker.pickFile()).toBeNull();
});

it('prints an A4 PDF that overwrites a file of the same name', async () => {
  await platform.cacheFiles.writeText('Report 1.pdf', 'old');
  await platform.cacheFiles.writeText('printed.pdf', 'new');
  printToFileAsync.mockResolvedValue({ uri: 'file:///mock/cache/printed.pdf' });
  const uri = await platform.pdfPrinter.printToFile('<p>', 'Report 1.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
  expect(uri).toBe('file:///mock/cache/Report%201.pdf');
  expect(await platform.cacheFiles.readText('Report 1.pdf')).toBe('new');
});

it('passes no NUL to the PDF printer, which would end the page there', async () => {
  await platform.cacheFiles.writeText('printed.pdf', '');
  printToFileAsync.mockResolvedValue({ uri: 'file:///mock/cache/printed.pdf' });
  await platform.pdfPrinter.printToFile('<td>V1.2\0ab<td>230', 'Report 1.pdf');
  expect(printToFileAsync.mock.lastCall[0].html).toBe('<td>V1.2 ab<td>230');
});

it('copies text to the clipboard', async () => {
  await platform.clipboard.copyText('01 03');
  expect(setStringAsync).toHaveBeenCalledWith('01 03');
});

describe('keep-awake', () => {
  let hasNativeTag;
  let hasWindowFlag;

  async function changeAppState(state) {
    const [[, listener]] = AppState.addEventListener.mock.calls;
    await listener(state);
  }

  beforeEach(() => {
    hasNativeTag = false;
    hasWindowFlag = false;
    activateKeepAwakeAsync.mockImplementation(() => {
      hasWindowFlag ||= !hasNativeTag;
      hasNativeTag = true;
    });
    deactivateKeepAwake.mockImplementation(() => {
      hasNativeTag = false;
      hasWindowFlag = false;
    });
  });

  it('stays on while another tag is set', async () => {
    await platform.display.setKeepAwake('recording', true);
    await platform.display.setKeepAwake('settings', false);
    expect(hasWindowFlag).toBe(true);
  });

  it('ends when the last tag is cleared', async () => {
    await platform.display.setKeepAwake('recording', true);
    await platform.display.setKeepAwake('recording', false);
    expect(hasWindowFlag).toBe(false);
  });

  it('applies to the window of a recreated activity', async () => {
    await platform.display.setKeepAwake('recording', true);
    await changeAppState('background');
    hasWindowFlag = false;
    await changeAppState('active');
    expect(hasWindowFlag).toBe(true);
  });

  it('ends in the foreground if its tag was cleared in the background', async () => {
    await platform.display.setKeepAwake('recording', true);
    await changeAppState('background');
    await platform.display.setKeepAwake('recording', false);
    await changeAppState('active');
    expect(hasWindowFlag).toBe(false);
  });
});

it('opens the Bluetooth settings when the prompt to turn it on cannot start', async () => {
  Linking.sendIntent.mockRejectedValueOnce(new Error('Could not launch Intent'));
  await platform.systemSettings.requestBluetoothEnable();
  expect(Linking.sendIntent.mock.calls).toEqual([
    ['android.bluetooth.adapter.action.REQUEST_ENABLE'],
    ['android.settings.BLUETOOTH_SETTINGS'],
  ]);
});
