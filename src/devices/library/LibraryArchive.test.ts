import { strToU8, unzipSync, zipSync } from 'fflate';

import { createSampleLibrary, packLibrary } from '../../../dev/samples/library';
import { LibraryArchive } from './LibraryArchive';

const METER = {
  vendor: 'Acme',
  model: 'M1',
  registers: [{ name: 'Voltage', area: 'input', address: 7777, type: 'uint16' }],
};
const zipIndex = (index) => zipSync({ 'index.json': strToU8(JSON.stringify(index)) });

it('lists the maps of the index', () => {
  const { archive } = LibraryArchive.open(createSampleLibrary());

  expect(archive.maps).toMatchObject([
    { name: 'Twinlead Simulated drive', status: 'verified' },
    { name: 'Twinlead Simulated relay board', status: 'official', registerCount: 16 },
    { name: 'Twinlead Simulated sensor', status: 'unofficial', registerCount: 2 },
  ]);
});

it('reads a map as a profile', () => {
  const { archive } = LibraryArchive.open(packLibrary([METER]));

  expect(archive.readProfile(archive.maps[0]).value).toMatchObject({
    name: 'Acme M1',
    registers: [{ label: 'Voltage', fc: 4, address: 7777 }],
  });
});

function packWithoutMaps() {
  return zipSync(
    unzipSync(packLibrary([METER]), { filter: ({ name }) => !name.includes('maps/') }),
  );
}

/** Each of its 500 entries states an unpacked size of 1 MB. */
function packOversizedLibrary() {
  const zeros = new Uint8Array(1024);
  const padding = Object.fromEntries(
    Array.from({ length: 500 }, (_, index) => [`${index}.bin`, zeros]),
  );
  const bytes = Buffer.from(
    zipSync({ ...unzipSync(packLibrary([METER])), ...padding }, { level: 0 }),
  );
  const directoryEntrySignature = 'PK\x01\x02';
  for (let offset = 0; (offset = bytes.indexOf(directoryEntrySignature, offset + 1)) !== -1;) {
    bytes.writeUInt32LE(1024 * 1024, offset + 24);
  }
  return new Uint8Array(bytes);
}

it.each([
  ['a text file', () => strToU8('address,label'), 'notZip'],
  ['a ZIP without an index', () => zipSync({ 'photo.jpg': new Uint8Array(9) }), 'notLibrary'],
  ['an index of another format', () => zipIndex({ pages: [] }), 'notLibrary'],
  ['a newer index', () => zipIndex({ mbmap_index: 2 }), 'newerVersion'],
  ['a truncated download', () => packLibrary([METER]).slice(0, -40), 'damaged'],
  ['an index whose maps are missing', packWithoutMaps, 'damaged'],
  ['a file over the limit', () => new Uint8Array(51 * 1024 * 1024), 'tooLarge'],
  ['a ZIP over the unpacked limit', packOversizedLibrary, 'tooLargeUnpacked'],
])('rejects %s', (_title, createBytes, errorCause) => {
  expect(LibraryArchive.open(createBytes())).toEqual({ errorCause });
});

it('rejects a map with a corrupted address', () => {
  const bytes = packLibrary([METER], 0);
  bytes[Buffer.from(bytes).indexOf(':7777') + 1] ^= 1;
  const { archive } = LibraryArchive.open(bytes);

  expect(archive.readProfile(archive.maps[0]).error).toMatch(/damaged/);
});
