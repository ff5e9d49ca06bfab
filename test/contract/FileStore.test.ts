import { File, Paths } from 'expo-file-system';

import { FakeFileStore } from '../../dev/fakes/FakeFileStore';
import { NativeFileStore } from '../../src/platform/native/NativeFileStore';

const SHORT_WRITE_LENGTH = 4096;

let directoryCount = 0;

// On Android, write() ends a string at its first NUL. It passes bytes to a single system call and
// ignores the returned count, which is short when the disk fills.
beforeAll(() => {
  const { write } = File.prototype;
  File.prototype.write = function (content, options) {
    const writtenContent =
      typeof content === 'string' ? content.split('\0')[0] : content.slice(0, SHORT_WRITE_LENGTH);
    write.call(this, writtenContent, options);
  };
});

// jest-expo backs expo-file-system with the package's own in-memory native module.
describe.each([
  ['FakeFileStore', () => new FakeFileStore()],
  ['NativeFileStore', () => new NativeFileStore(`${Paths.document.uri}${directoryCount++}/`)],
])('%s', (_name, createStore) => {
  let store;

  beforeEach(() => {
    store = createStore();
  });

  it('is empty before the first write', async () => {
    expect(await store.listFiles()).toEqual([]);
    expect(await store.hasFile('a.json')).toBe(false);
  });

  it('reads the text that was written', async () => {
    await store.writeText('a.json', '25°C\r\n温度');
    expect(await store.readText('a.json')).toBe('25°C\r\n温度');
  });

  it('truncates an existing file on a write', async () => {
    await store.writeText('a.json', 'long text');
    await store.writeText('a.json', 'new');
    expect(await store.readText('a.json')).toBe('new');
  });

  it('creates a file on the first append and extends it on the next', async () => {
    await store.appendText('a.csv', '1\n');
    await store.appendText('a.csv', '2\n');
    expect(await store.readText('a.csv')).toBe('1\n2\n');
  });

  it.each(['writeText', 'appendText'])('keeps the text after a NUL in %s', async (methodName) => {
    await store[methodName]('a.csv', 'V1.2\0ab,230\r\n');
    expect(await store.readText('a.csv')).toBe('V1.2\0ab,230\r\n');
  });

  it('appends all bytes in spite of a short write', async () => {
    const sizeBytes = SHORT_WRITE_LENGTH + 1;
    await store.appendBytes('a.zip', new Uint8Array(sizeBytes));
    expect(await store.listFiles()).toEqual([{ name: 'a.zip', sizeBytes }]);
  });

  it('reads a byte range, up to the end of the file', async () => {
    await store.writeText('a.csv', '25°C');
    expect([...(await store.readBytes('a.csv', 1, 2))]).toEqual([0x35, 0xc2]);
    expect([...(await store.readBytes('a.csv', 3, 100))]).toEqual([0xb0, 0x43]);
  });

  it('appends encoded text', async () => {
    await store.appendBytes('a.csv', Uint8Array.of(0x35));
    await store.appendBytes('a.csv', Uint8Array.of(0xc2, 0xb0));
    expect(await store.readText('a.csv')).toBe('5°');
  });

  it('round-trips bytes that are not UTF-8', async () => {
    for (const byte of [0xff, 0x00, 0x80, 0xc0]) {
      await store.appendBytes('a.zip', Uint8Array.of(byte));
    }
    expect([...(await store.readBytes('a.zip', 0, 100))]).toEqual([0xff, 0x00, 0x80, 0xc0]);
  });

  it('lists the size in UTF-8 bytes', async () => {
    await store.writeText('a.csv', '25°C');
    expect(await store.listFiles()).toEqual([{ name: 'a.csv', sizeBytes: 5 }]);
  });

  it('rejects a read of a missing file', async () => {
    await expect(store.readText('a.json')).rejects.toThrow('does not exist');
  });

  it('renames a file', async () => {
    await store.writeText('a.tmp', 'new');
    await store.renameFile('a.tmp', 'a.json');
    expect(await store.listFiles()).toEqual([{ name: 'a.json', sizeBytes: 3 }]);
  });

  it('keeps both files when newName exists', async () => {
    await store.writeText('a.tmp', 'new');
    await store.writeText('a.json', 'old');
    await expect(store.renameFile('a.tmp', 'a.json')).rejects.toThrow('already exists');
    expect([await store.readText('a.tmp'), await store.readText('a.json')]).toEqual(['new', 'old']);
  });

  it('rejects a rename of a missing file', async () => {
    await expect(store.renameFile('a.tmp', 'a.json')).rejects.toThrow('does not exist');
  });

  it('deletes a file', async () => {
    await store.writeText('a.json', '');
    expect(await store.hasFile('a.json')).toBe(true);
    await store.deleteFile('a.json');
    expect(await store.hasFile('a.json')).toBe(false);
  });

  it('accepts a delete of a missing file', async () => {
    await expect(store.deleteFile('a.json')).resolves.toBeUndefined();
  });

  it('lists a name with reserved URI characters unchanged', async () => {
    await store.writeText('Zähler #2 [50%].csv', '');
    expect(await store.listFiles()).toEqual([{ name: 'Zähler #2 [50%].csv', sizeBytes: 0 }]);
  });

  it('escapes reserved characters in a file URI', () => {
    expect(store.getFileUri('a [1]|#.csv')).toMatch(/^file:\/\/\/.+\/a%20%5B1%5D%7C%23\.csv$/);
  });
});
