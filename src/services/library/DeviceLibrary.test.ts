import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeFileStore } from '../../../dev/fakes/FakeFileStore';
import { packLibrary } from '../../../dev/samples/library';
import { DeviceLibrary } from './DeviceLibrary';

const VOLTAGE = { name: 'Voltage', area: 'input', address: 1, type: 'uint16' };
const clock = new FakeClock();

async function awaitOperation(promise) {
  await clock.advanceTime(1000);
  return promise;
}

function createFile(model, fields = {}) {
  const bytes = packLibrary([{ vendor: 'Acme', model, registers: [VOLTAGE], ...fields }]);
  return { name: 'library.zip', sizeBytes: bytes.length, readBytes: async () => bytes };
}

async function openLibrary(fields = {}) {
  const files = new FakeFileStore();
  const library = new DeviceLibrary(files, clock);
  await awaitOperation(library.addFile(createFile('Old', fields)));
  return { files, library };
}

async function readStoredName(files) {
  return (await new DeviceLibrary(files, clock).loadArchive())?.maps[0].name;
}

it('loads the replacement library after a restart', async () => {
  const { files, library } = await openLibrary();

  await awaitOperation(library.addFile(createFile('New')));

  expect(await readStoredName(files)).toBe('Acme New');
});

it('leaves no file when it is removed', async () => {
  const { files, library } = await openLibrary();

  await library.removeArchive();

  expect(library.getState().archive).toBeNull();
  expect(await files.listFiles()).toEqual([]);
});

it.each(['isDiskFull', 'truncatesSilently'])('keeps the old library if %s', async (fault) => {
  const { files, library } = await openLibrary();
  files[fault] = true;

  await awaitOperation(library.addFile(createFile('New')));

  expect(library.getState()).toMatchObject({ errorCause: 'writeError', addProgress: null });
  expect(await readStoredName(files)).toBe('Acme Old');
});

it('keeps the old library if one map of the new one is damaged', async () => {
  const { files, library } = await openLibrary();
  const bytes = packLibrary([{ vendor: 'Acme', model: 'New', registers: [VOLTAGE] }], 0);
  bytes[Buffer.from(bytes).indexOf('Voltage')] ^= 1;

  await awaitOperation(library.addFile({ ...createFile('New'), readBytes: async () => bytes }));

  expect(library.getState()).toMatchObject({
    errorCause: 'damaged',
    archive: { maps: [{ name: 'Acme Old' }] },
  });
  expect(await readStoredName(files)).toBe('Acme Old');
});

it('lists the new maps while the file is still being added', async () => {
  const { library } = await openLibrary();

  void library.addFile(createFile('New'));
  await clock.advanceTime(0);

  expect(library.getState()).toMatchObject({
    addProgress: 0,
    archive: { maps: [{ name: 'Acme New' }] },
  });
});

it('returns the identities of a file that is still being added', async () => {
  const { library } = await openLibrary();

  void library.addFile(createFile('New', { registers: [{ ...VOLTAGE, reference: 1 }] }));

  expect(await awaitOperation(library.loadIdentities())).toMatchObject([
    { map: { name: 'Acme New' } },
  ]);
});

it('keeps the old library, and no partial copy, if adding is cancelled', async () => {
  const { files, library } = await openLibrary();
  const oldFiles = await files.listFiles();
  const pendingAdd = library.addFile(createFile('New'));
  await clock.advanceTime(0);

  library.cancelAdding();
  await awaitOperation(pendingAdd);

  expect(library.getState()).toMatchObject({
    errorCause: null,
    addProgress: null,
    archive: { maps: [{ name: 'Acme Old' }] },
  });
  expect(await files.listFiles()).toEqual(oldFiles);
  expect(await readStoredName(files)).toBe('Acme Old');
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'has one complete library after a crash at file operation %i',
  async (operationNumber) => {
    const createReferenceFields = (reference) => ({ registers: [{ ...VOLTAGE, reference }] });
    const { files, library } = await openLibrary(createReferenceFields(1));
    files.crashAtOperation(operationNumber);
    await awaitOperation(
      library.addFile(createFile('Old', { ...createReferenceFields(2), description: 'New' })),
    );
    files.recoverFromCrash();

    const [{ map, references }] = await awaitOperation(
      new DeviceLibrary(files, clock).loadIdentities(),
    );

    expect(references[0].rawValue).toBe(map.description === 'New' ? 2 : 1);
  },
);

it('rejects a file over the limit without reading it', async () => {
  const { library } = await openLibrary();
  const readBytes = jest.fn();

  await library.addFile({ name: 'film.mp4', sizeBytes: 2e9, readBytes });

  expect(library.getState().errorCause).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

it('finds a model register, with the address base and named enum of its map', async () => {
  const { library } = await openLibrary({
    address_base: 1,
    enums: { codes: { '0x67': 'EM111' } },
    registers: [
      VOLTAGE,
      { ...VOLTAGE, address: 12, role: 'model', enum: 'codes', read_alone: true },
    ],
  });

  expect(await library.loadIdentities()).toMatchObject([
    { modelRegister: { fc: 4, address: 11, valueLabels: { 103: 'EM111' } }, references: [] },
  ]);
});

it('finds the model field of FC17', async () => {
  const field = { name: 'Type', offset: 0, type: 'uint8', role: 'model', enum: { '0x41': 'D610' } };
  const { library } = await openLibrary({ identify: { function: 17, fields: [field] } });

  const [{ modelField }] = await library.loadIdentities();

  expect(modelField).toEqual({ function: 17, offset: 0, type: 'uint8', enum: { 65: 'D610' } });
});

it('finds no identity in a map for Modbus TCP', async () => {
  const { library } = await openLibrary({
    protocol: 'tcp',
    registers: [{ ...VOLTAGE, reference: 1 }],
  });

  expect(await library.loadIdentities()).toEqual([]);
});

it('loads the identities after a restart without unpacking the archive again', async () => {
  const { files } = await openLibrary({ registers: [{ ...VOLTAGE, reference: '0x016A' }] });

  // Unpacking waits for the clock, which does not advance here.
  const identities = await new DeviceLibrary(files, clock).loadIdentities();

  expect(identities).toMatchObject([{ references: [{ rawValue: '0x016A' }] }]);
});
