import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  doubleTapControl,
  getControl,
  pressControl,
  pressControls,
  renderApp,
  selectOption,
} from '../helpers/screens/app';
import { openImportFile } from '../helpers/screens/profiles';
import { readSavedData, readSavedRegisters } from '../helpers/services/storage';

const HEAT_PUMP_BYTES = Uint8Array.from(
  readFileSync('test/fixtures/import/heat-pump-windows-1252.csv'),
);

describe('a file that specifies neither addressing nor word order', () => {
  let platform;

  async function answerQuestions() {
    await pressControl('Modicon');
    await advanceTime(1000);
    await pressControl('CD AB');
  }

  beforeEach(async () => {
    platform = await renderApp();
    await openImportFile(platform, 'Heat pump.csv', HEAT_PUMP_BYTES);
  });

  it('asks for the addressing, with the address that each answer reads', () => {
    expect(screen.getByText('What does the address “30001” mean?')).toBeVisible();
    expect(screen.getByText('Reads address 30000')).toBeVisible();
    expect(screen.getByText('Reads input register 0')).toBeVisible();
  });

  it('disables Save while a question is unanswered', async () => {
    await pressControl('Modicon');

    expect(getControl(/^Save/)).toBeDisabled();
  });

  it('lists a skipped row with its line number and reason', async () => {
    await answerQuestions();
    await pressControl('Show: Skipped (1)');

    expect(screen.getByText('Line 7: Kennlinie')).toBeVisible();
    expect(screen.getByText('The type “Tabelle” is not known')).toBeVisible();
  });

  it('saves the registers according to the answers', async () => {
    await answerQuestions();
    await pressControl('Save 3 registers');

    expect(await readSavedData(platform, 'profiles')).toMatchObject([
      {
        name: 'Heat pump',
        registers: [
          { fc: 4, address: 0, scale: 0.1 },
          { address: 2, wordOrder: 'CD_AB' },
          { fc: 3 },
        ],
      },
    ]);
  });
});

it('reads a field from the column that the user picks', async () => {
  const platform = await renderApp();
  await openImportFile(
    platform,
    'Tank.csv',
    'Tag,Text,Address,FC,Type,Slave ID\nLT1,Level,0,4,u16,7',
  );
  await selectOption('Label column', 'Text');
  await pressControl('Save 1 register');
  expect(await readSavedData(platform, 'profiles')).toMatchObject([
    { slaveId: 7, registers: [{ label: 'Level', slaveId: null }] },
  ]);
});

it('ignores the second tap of a double tap, which would answer the next question', async () => {
  await openImportFile(await renderApp(), 'Heat pump.csv', HEAT_PUMP_BYTES);
  await doubleTapControl('Modicon', 'BA DC');
  expect(screen.getByText(/^In which order/)).toBeVisible();
});

it('asks before leaving a preview with choices made', async () => {
  await openImportFile(await renderApp(), 'Heat pump.csv', HEAT_PUMP_BYTES);
  await pressControl('Modicon');
  await pressControl('Back');
  expect(screen.getByText('Discard changes?')).toBeVisible();
});

describe('sections', () => {
  const text = 'Address,Name,Type\nMesswerte\n0,Flow,u16\nParameter\n9,Mode,u16';

  it.each([
    [
      ['Input registers', 'Holding registers'],
      [{ fc: 4 }, { fc: 3 }],
    ],
    [
      ['Same for all 2 sections', 'Input registers'],
      [{ fc: 4 }, { fc: 4 }],
    ],
  ])('applies the answers %j', async (names, expected) => {
    const platform = await renderApp();
    await openImportFile(platform, 'Pump.csv', text);
    await pressControls(...names, 'Save 2 registers');
    expect(await readSavedRegisters(platform)).toMatchObject(expected);
  });
});

it('changes an inferred choice', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Tank.csv', 'Name,Address (0-based),FC,Type\nLevel,5,4,u16');
  await pressControls('Addressing', '1-based', 'Save 1 register');
  expect(await readSavedRegisters(platform)).toMatchObject([{ address: 4 }]);
});

it('assigns a column that it asked about', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Tank.csv', 'Name,Address,FC,Type,Desimaalit\nLevel,0,4,u16,2');
  await pressControls('Scale', 'Counts decimals', 'Save 1 register');
  expect(await readSavedRegisters(platform)).toMatchObject([{ scale: 0.01 }]);
});

it('decodes a file in the character set whose line the user picks', async () => {
  const platform = await renderApp();
  const bytes = Uint8Array.from(
    readFileSync('test/fixtures/import/cases/heat-meter-windows-1252.csv'),
  );
  await openImportFile(platform, 'Heat meter.csv', bytes);
  await pressControls('Western European', 'Modicon', 'Save 14 registers');
  expect((await readSavedRegisters(platform))[3].unit).toBe('m³/h');
});
