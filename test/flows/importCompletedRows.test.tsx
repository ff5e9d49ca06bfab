import { screen } from '@testing-library/react-native';

import { formatProfileJson } from '../../src/import/formats/profileJson';
import { buildProfile } from '../helpers/data/profiles';
import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  renderApp,
} from '../helpers/screens/app';
import { openImportFile } from '../helpers/screens/profiles';
import { readSavedRegisters } from '../helpers/services/storage';

let platform;
beforeEach(async () => {
  platform = await renderApp();
});

function openTable(...lines: string[]) {
  return openImportFile(platform, 'Map.csv', lines.join('\n'));
}

async function completeRow(label: string) {
  await pressControls(/^Show: Skipped/, `Edit ${label}`);
  await enterText('Address', '7');
  await pressControl('Done');
}

async function saveRegisters() {
  await pressControl(/^Save \d+ register/);
  return readSavedRegisters(platform);
}

describe('a skipped row that the user completes', () => {
  it('follows a later change of the word order', async () => {
    await openTable(
      'Name,Address,FC,Type',
      'Level,0,3,float32',
      'Mode,2,3,u16',
      'Flow,soon,3,float32',
    );
    await pressControl('CD AB');
    await completeRow('Flow');
    await pressControls('Show: Setup', 'Word order', 'AB CD');
    expect((await saveRegisters())[2]).toMatchObject({ address: 7, wordOrder: 'AB_CD' });
  });

  it('follows the answers to questions that were open', async () => {
    await openTable('Name,Register,Type,Scale', 'Level,1,s16,10', 'Flow,2,u16,10');
    await completeRow('Flow');
    await pressControls('Show: Setup', '0-based', 'Input registers', 'Divides');
    expect((await saveRegisters())[1]).toMatchObject({ fc: 4, address: 7, scale: 0.1 });
  });

  it('loses its own slave ID with the slave ID column', async () => {
    await openTable(
      'Name,Address,FC,Type,Slave ID',
      'Level,0,3,u16,2',
      'Mode,1,3,u16,3',
      'Flow,soon,3,u16,3',
    );
    await completeRow('Flow');
    await pressControls('Show: Setup', 'Slave ID column', 'None');
    expect((await saveRegisters())[2]).toMatchObject({ slaveId: null });
  });

  it('keeps its scale factor', async () => {
    await openTable(
      'Name,Address,FC,Type,Scale',
      'W,0,3,s16,W_SF',
      'W_SF,1,3,sunssf,',
      'VA,soon,3,s16,W_SF',
    );
    await completeRow('VA');
    expect((await saveRegisters())[2]).toMatchObject({ scaleFactorAddress: 1 });
  });

  it('is never read if it is write-only', async () => {
    await openTable(
      'Name,Address,FC,Type,Access',
      'Level,0,3,u16,R',
      'Mode,1,3,u16,R',
      'Reset,soon,3,u16,WO',
    );
    await completeRow('Reset');
    expect((await saveRegisters())[2]).toMatchObject({ readMode: 'never', isWritable: true });
  });

  it('keeps its scale and unit if its type was left out', async () => {
    await openTable(
      'Name,Address,FC,Type,Scale,Unit',
      'Level,0,3,u16,0.1,m',
      'Mode,1,3,u16,1,',
      'Inlet,2,3,,0.1,°C',
    );
    await pressControl('Leave them out');
    await completeRow('Inlet');
    expect((await saveRegisters())[2]).toMatchObject({ scale: 0.1, unit: '°C' });
  });

  it('keeps its type and scale, read-only, if its bits are not understood', async () => {
    await openTable(
      'Name,Address,FC,Type,Bit,Scale,Access',
      'Run,0,3,u16,0,1,R',
      'Fault,0,3,u16,1,1,R',
      'Ready,0,3,u16,2,1,R',
      'Delay,1,3,u32,see text,0.5,RW',
    );
    await completeRow('Delay');
    expect((await saveRegisters())[3]).toMatchObject({
      dataType: 'uint32',
      scale: 0.5,
      isWritable: false,
    });
  });

  it('keeps the table and address of its Modicon reference', async () => {
    await openTable('Name,Address,Type', 'Level,300001,u16', 'Mode,300002,u16', 'Flow,300003,T5');
    await pressControls(/^Show: Skipped/, 'Edit Flow', 'Done');
    expect((await saveRegisters())[2]).toMatchObject({ fc: 4, address: 2 });
  });

  it('waits under To check if a remark may give its scale', async () => {
    await openTable(
      'Name,Address,FC,Type,Notes',
      'Level,0,3,u16,',
      'Mode,1,3,u16,',
      'Inlet,soon,3,u16,235 = 23.5',
    );
    await completeRow('Inlet');
    expect(getControl('Show: To check (1)')).toBeVisible();
  });

  it('gives one register per element of an array', async () => {
    await openTable(
      'Name,Address,FC,Type',
      'Level,0,3,u16',
      'Mode,1,3,u16',
      'Cell,soon,3,uint16[3]',
    );
    await completeRow('Cell');
    await pressControls('Show: To check (1)', 'Cell: 3 values');
    expect((await saveRegisters()).map(({ address }) => address)).toEqual([0, 1, 7, 8, 9]);
  });

  it('keeps the valid fields of its entry in a shared profile', async () => {
    const fields = {
      label: 'Flow',
      fc: 4,
      dataType: 'int16',
      scale: 0.1,
      scaleFactorAddress: 9,
    } as const;
    const text = formatProfileJson(buildProfile([{ ...fields, address: 5 }]));
    await openImportFile(platform, 'Tank.json', text.replace('"address":5', '"address":"soon"'));
    await completeRow('Flow');
    expect(await saveRegisters()).toMatchObject([fields]);
  });
});

it('holds a moved coil row whose word order is unspecified', async () => {
  await openTable('Name,Address,FC,Type', 'Inlet,0,1,s16', 'Flow,1,1,float32');
  await pressControls('Show: To check (2)', /^Edit all/, 'Function', /^03/, 'Done');
  expect(screen.getByText(/^Line 3: In which order/)).toBeVisible();
});

describe('coil rows that Edit all moves to the holding registers', () => {
  beforeEach(async () => {
    await openTable(
      'Name,Address,FC,Type,Scale,Access,Max',
      'Inlet,0,1,s16,0.1,R,',
      'Flow,1,1,u16,0.01,R,',
      'Speed,2,1,u16,1,RW,60',
    );
    await pressControls('Show: To check (3)', /^Edit all/, 'Function', /^03/);
  });

  it('all get a typed scale of 1', async () => {
    await enterText('Scale', '1');
    await pressControl('Done');
    expect((await saveRegisters()).map(({ scale }) => scale)).toEqual([1, 1, 1]);
  });

  it('keep their write limits', async () => {
    await pressControl('Done');
    expect((await saveRegisters())[2]).toMatchObject({ isWritable: true, maxValue: 60 });
  });

  it('regain their type and scale after another move to the coils and back', async () => {
    await pressControls('Done', /^Show: Rows/, 'Edit Inlet', 'Function', /^01/, 'Done');
    await pressControls('Edit Inlet', 'Function', /^03/, 'Done');
    expect((await saveRegisters())[0]).toMatchObject({ fc: 3, dataType: 'int16', scale: 0.1 });
  });
});

describe('the word order of a row whose type the user changes', () => {
  beforeEach(() =>
    openTable(
      'Name,Address,FC,Type,Notes',
      'Level,0,3,float32,',
      'Flow,10,3,T5,',
      'Inlet,20,3,u16,235 = 23.5',
      'Outlet,30,3,u16,235 = 23.5',
    ),
  );

  function changeType(editControl: string | RegExp, dataType: RegExp) {
    return pressControls(editControl, 'Data type', dataType);
  }

  it('is the answer in Setup once the row has two registers', async () => {
    await pressControls('CD AB', /^Show: Skipped/);
    await changeType('Edit Flow', /^float32/);
    expect(getControl('Word order')).toHaveTextContent(/CD AB/);
    await pressControl('Done');
    expect((await saveRegisters())[1]).toMatchObject({ label: 'Flow', wordOrder: 'CD_AB' });
  });

  it('follows a later answer in each row of Edit all', async () => {
    await pressControls('CD AB', 'Show: To check (2)');
    await changeType(/^Edit all/, /^uint32/);
    await pressControls('Done', 'Show: Setup', 'Word order', 'DC BA');
    const wordOrders = (await saveRegisters()).map(({ wordOrder }) => wordOrder);
    expect(wordOrders).toEqual(['DC_BA', 'DC_BA', 'DC_BA']);
  });

  it('is the one that the user chooses in the editor', async () => {
    await pressControls('CD AB', 'Show: To check (2)');
    await changeType(/^Edit all/, /^uint32/);
    await pressControls('Word order', 'AB CD', 'Done');
    const wordOrders = (await saveRegisters()).map(({ wordOrder }) => wordOrder);
    expect(wordOrders).toEqual(['CD_AB', 'AB_CD', 'AB_CD']);
  });

  it('swaps no bytes once the row has one register', async () => {
    await pressControls('AB CD', /^Show: Rows/);
    await changeType('Edit Level', /^uint16/);
    await pressControls('Done', 'Show: Setup', 'Word order', 'DC BA');
    expect(await saveRegisters()).toMatchObject([{ dataType: 'uint16', wordOrder: 'AB_CD' }]);
  });
});
