import { writeFile } from 'node:fs/promises';

import { DATA_TYPES, getRegisterCount } from '../../src/modbus/values/dataTypes';
import { createProfile } from '../../src/models/schema/profile';
import { createRegister } from '../../src/models/schema/register';
import { addCleanupStep, runCleanupSteps } from './cleanup';
import { runMbpoll, runPymodbusMaster, startHeadlessSlave, startSocatPair } from './processes';

/** Both register tables hold these from address 0, and then VENDOR_VALUES. */
const STANDARD_VALUES = {
  uint16: '253',
  int16: '-125',
  uint32: '4000000000',
  int32: '-70000',
  float32: '231.5',
  uint64: '18446744073709551615',
  int64: '-9007199254740993',
  float64: '0.1',
  string: 'SN42',
};
const VENDOR_VALUES = {
  uint48: 0x123456789abc,
  int48: -2,
  bcd16: 1234,
  bcd32: 12345678,
  signMagnitude16: -5,
  signMagnitude32: -6,
  mod10k32: 30016,
};
const VENDOR_WORDS = '1234 5678 9ABC FFFF FFFF FFFE 1234 1234 5678 8005 8000 0006 0003 0010';

afterEach(runCleanupSteps);

/** Returns the fields and the value of each register. */
function listRegisterValues() {
  const entries = [[{ slaveId: 2, scale: 0.1, isWritable: true }, 25.3]];
  for (const fc of [1, 2]) {
    [true, false, true].forEach((value, address) =>
      entries.push([{ fc, address, dataType: 'bool', isWritable: fc === 1 }, value]),
    );
  }
  for (const fc of [3, 4]) {
    let address = 0;
    for (const [dataType, value] of Object.entries({ ...STANDARD_VALUES, ...VENDOR_VALUES })) {
      const isText = dataType === 'string';
      const fields = { fc, address, dataType, registerCount: isText ? 2 : null };
      entries.push([{ ...fields, isWritable: fc === 3 && !isText }, value]);
      address += getRegisterCount(fields);
    }
  }
  return entries;
}

/** Resolves to the port for the master. */
async function startServedBus(framing = 'rtu') {
  const { masterPath, slavePath, stopPair } = await startSocatPair();
  addCleanupStep(stopPair);
  const entries = listRegisterValues();
  const registers = entries.map(([fields], index) =>
    createRegister({ id: `r${index}`, ...fields }),
  );
  const values = Object.fromEntries(entries.map(([, value], index) => [`r${index}`, value]));
  const [profilePath, valuesPath] = [`${slavePath}.profile.json`, `${slavePath}.values.json`];
  await writeFile(
    profilePath,
    JSON.stringify(createProfile({ id: 'device', createdAt: 0, registers })),
  );
  // The 64-bit values become JSON numbers, as a Python script would write them.
  await writeFile(valuesPath, JSON.stringify(values).replace(/"(-?[\d.]+)"/g, '$1'));
  const portArguments = ['--port', slavePath, '--baud', '9600', '--framing', framing];
  addCleanupStep(
    await startHeadlessSlave([...portArguments, '--profile', profilePath, '--values', valuesPath]),
  );
  return masterPath;
}

it('has a register of every data type', () => {
  expect(new Set(listRegisterValues().map(([{ dataType = 'uint16' }]) => dataType))).toEqual(
    new Set(DATA_TYPES),
  );
});

it.each(['rtu', 'ascii'])('serves every table and data type to pymodbus in %s', async (framing) => {
  const initialValues = { standard: Object.values(STANDARD_VALUES), vendor: VENDOR_WORDS };

  expect(await runPymodbusMaster(await startServedBus(framing), framing)).toEqual({
    holding: initialValues,
    input: initialValues,
    discreteInputs: [true, false, true],
    written: {
      standard: ['1', '-2', '3', '-4', '5.5', '9223372036854775809', '-7', '8.25', 'WXYZ'],
      vendor: VENDOR_WORDS.replace(/\w{4}/g, '0001'),
    },
    coils: [false, true, false],
    repeatedWrites: [9, 9, 9],
    readWrite: [1, 77],
    exceptionCodes: [1, 2, 3],
  });
});

describe('with mbpoll as the master', () => {
  let masterPath;

  beforeEach(async () => {
    masterPath = await startServedBus();
  });

  async function readValues(options: string) {
    const output = await runMbpoll(masterPath, options);
    return [...output.matchAll(/^\[\d+\]:\s+(?:0x)?(\S+)/gm)].map(([, value]) => value).join(' ');
  }

  async function writeAndRead(options: string, values: number[]) {
    await runMbpoll(masterPath, options, values);
    return readValues(`${options} -c ${values.length}`);
  }

  it('answers reads of every table and data type', async () => {
    expect(await readValues('-t 0 -r 0 -c 3')).toBe('1 0 1');
    expect(await readValues('-t 1 -r 0 -c 3')).toBe('1 0 1');
    for (const table of [3, 4]) {
      expect(await readValues(`-t ${table}:hex -r 0 -c 4`)).toBe('00FD FF83 EE6B 2800');
      expect(await readValues(`-t ${table}:int -B -r 4`)).toBe('-70000');
      expect(await readValues(`-t ${table}:float -B -r 6`)).toBe('231.5');
      expect(await readValues(`-t ${table}:hex -r 8 -c 28`)).toBe(
        `FFFF FFFF FFFF FFFF FFDF FFFF FFFF FFFF 3FB9 9999 9999 999A 534E 3432 ${VENDOR_WORDS}`,
      );
    }
  });

  it('answers at the second slave ID of the profile', async () => {
    expect(await readValues('-a 2 -t 4 -r 0')).toBe('253');
  });

  it('applies writes of coils and registers', async () => {
    expect(await writeAndRead('-t 0 -r 0', [0])).toBe('0');
    expect(await writeAndRead('-t 0 -r 1', [1, 0])).toBe('1 0');
    expect(await writeAndRead('-t 4 -r 0', [7])).toBe('7');
    expect(await writeAndRead('-t 4:int -B -r 4', [123456])).toBe('123456');
    expect(await writeAndRead('-t 4:float -B -r 6', [49.75])).toBe('49.75');
    const allWords = Array.from({ length: 36 }, (_, index) => 100 + index);
    expect(await writeAndRead('-t 4 -r 0', allWords)).toBe(allWords.join(' '));
  });

  it('answers an unmapped address with exception 02', async () => {
    expect(await runMbpoll(masterPath, '-t 4 -r 36')).toContain('Illegal data address');
  });

  it('ignores another slave ID', async () => {
    expect(await runMbpoll(masterPath, '-a 9 -t 4 -r 0')).toContain('timed out');
  });
});
