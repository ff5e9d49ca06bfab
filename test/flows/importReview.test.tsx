import { screen } from '@testing-library/react-native';

import { formatProfileJson } from '../../src/import/formats/profileJson';
import { buildProfile } from '../helpers/data/profiles';
import { enterText, pressControl, pressControls, renderApp } from '../helpers/screens/app';
import { openImportFile } from '../helpers/screens/profiles';
import { readSavedRegisters } from '../helpers/services/storage';

describe('rows to check', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    const rows = ['Mode,0,3,u16,RW,', 'Inlet,1,3,u16,R,235 = 23.5', 'Outlet,2,3,u16,R,235 = 23.5'];
    await openImportFile(
      platform,
      'Boiler.csv',
      ['Name,Address,FC,Type,Access,Notes', ...rows].join('\n'),
    );
  });

  it('excludes them by default', async () => {
    await pressControl('Save 1 register');
    expect(await readSavedRegisters(platform)).toMatchObject([{ label: 'Mode' }]);
  });

  it('accepts the rows of one cause together', async () => {
    await pressControls('Show: To check (2)', /^Accept all/, 'Save 3 registers');
    expect(await readSavedRegisters(platform)).toHaveLength(3);
  });

  it('edits the rows of one cause together', async () => {
    await pressControls('Show: To check (2)', /^Edit all/);
    await enterText('Scale', '0.1');
    await pressControls('Done', 'Save 3 registers');
    expect(await readSavedRegisters(platform)).toMatchObject([
      { scale: 1 },
      { label: 'Inlet', address: 1, scale: 0.1 },
      { label: 'Outlet', address: 2, scale: 0.1 },
    ]);
  });
});

describe('Edit all on rows with value labels', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    const lines = [
      'Name,Address,FC,Type,Access,Min,Max,Values',
      'Direction,0,3,u16,RW,-1,1,"0=Stop, 65535=Reverse"',
      'Valve,1,3,u16,RW,-1,1,"0=Closed, 65535=Drain"',
      'Offset,2,3,u16,RW,-1,1,',
    ];
    await openImportFile(platform, 'Pump.csv', lines.join('\n'));
    await pressControls('Show: To check (3)', /^Edit all/, 'Data type', 'int16');
  });

  async function saveValueLabels() {
    await pressControls('Done', 'Save 3 registers');
    return (await readSavedRegisters(platform)).map(({ valueLabels }) => valueLabels);
  }

  it("converts each row's own labels to the new data type", async () => {
    expect(await saveValueLabels()).toEqual([
      { 0: 'Stop', '-1': 'Reverse' },
      { 0: 'Closed', '-1': 'Drain' },
      {},
    ]);
  });

  it('applies typed labels to every row', async () => {
    await enterText('Value labels', '0 = Off');
    expect(await saveValueLabels()).toEqual([{ 0: 'Off' }, { 0: 'Off' }, { 0: 'Off' }]);
  });
});

it('keeps the units of the other rows if Edit all resets that of a bool', async () => {
  const platform = await renderApp();
  const rows = ['Spare contact,0,3,bool,on/off', 'Spare probe,1,3,s16,°C', 'Flow,2,3,u16,l/h'];
  await openImportFile(platform, 'Tank.csv', ['Name,Address,FC,Type,Unit', ...rows].join('\n'));
  await pressControls('Show: To check (2)', /^Edit all/, 'Function', /^04/);
  await pressControls('Done', 'Save 3 registers');
  expect((await readSavedRegisters(platform))[1]).toMatchObject({ fc: 4, unit: '°C' });
});

it('imports a skipped row that the user completes', async () => {
  const platform = await renderApp();
  await openImportFile(
    platform,
    'Tank.csv',
    'Name,Address,FC,Type\nLevel,0,4,u16\nMode,1,4,u16\nFlow,soon,4,u16',
  );
  await pressControls('Show: Skipped (1)', 'Edit Flow');
  await enterText('Address', '7');
  await pressControls('Done', 'Save 3 registers');
  expect((await readSavedRegisters(platform))[2]).toMatchObject({ label: 'Flow', address: 7 });
});

it('keeps the table, type and scale of a skipped row that the user completes', async () => {
  const platform = await renderApp();
  const rows = ['Level,0,4,u16,1', 'Mode,1,4,u16,1', 'Flow,soon,4,s16,0.1'];
  await openImportFile(platform, 'Tank.csv', ['Name,Address,FC,Type,Scale', ...rows].join('\n'));
  await pressControls('Show: Skipped (1)', 'Edit Flow');
  await enterText('Address', '7');
  await pressControls('Done', 'Save 3 registers');
  const [, , flow] = await readSavedRegisters(platform);
  expect(flow).toMatchObject({ fc: 4, dataType: 'int16', scale: 0.1 });
});

describe('coil rows with a number’s type and scale', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    const rows = ['Inlet,0,1,s16,0.1', 'Flow,1,1,u16,0.01'];
    await openImportFile(platform, 'Tank.csv', ['Name,Address,FC,Type,Scale', ...rows].join('\n'));
    await pressControls('Show: To check (2)', /^Edit all/, 'Function');
  });

  it('keep their own type and scale as holding registers', async () => {
    await pressControls(/^03/, 'Done', 'Save 2 registers');
    expect(await readSavedRegisters(platform)).toMatchObject([
      { fc: 3, dataType: 'int16', scale: 0.1 },
      { fc: 3, dataType: 'uint16', scale: 0.01 },
    ]);
  });

  it('stay unscaled bits as discrete inputs', async () => {
    await pressControls(/^02/, 'Done', 'Save 2 registers');
    const bit = { fc: 2, dataType: 'bool', scale: 1 };
    expect(await readSavedRegisters(platform)).toMatchObject([bit, bit]);
  });
});

it('does not count the second half of a joined value as left out', async () => {
  const rows = ['Energy high word,0,3,u16', 'Energy low word,1,3,u16', 'Flow,soon,3,u16'];
  await openImportFile(
    await renderApp(),
    'Meter.csv',
    ['Name,Address,FC,Type', ...rows].join('\n'),
  );
  expect(screen.getByText('1 row will be left out')).toBeVisible();
});

describe('a completed row', () => {
  /** Returns a shared profile whose second entry, Flow, has an invalid address. */
  function formatDamagedProfile(levelFields, flowFields) {
    const profile = buildProfile([
      { label: 'Level', address: 0, ...levelFields },
      { label: 'Flow', address: 7, ...flowFields },
    ]);
    return formatProfileJson(profile).replace('"address":7', '"address":"soon"');
  }

  async function importWithCompletedRow(fileName: string, text: string) {
    const platform = await renderApp();
    await openImportFile(platform, fileName, text);
    await pressControls('Show: Skipped (1)', 'Edit Flow');
    await enterText('Address', '7');
    await pressControls('Done', /^Save \d registers/);
    return readSavedRegisters(platform);
  }

  it.each([
    ['keeps its slave ID in a table of several slaves', 1, 3],
    ['follows the profile in a table of one slave', 3, null],
  ])('%s', async (_, otherSlaveId, expectedSlaveId) => {
    const rows = [`Level,0,3,u16,${otherSlaveId}`, 'Mode,1,3,u16,3', 'Flow,soon,3,u16,3'];
    const text = ['Name,Address,FC,Type,Slave ID', ...rows].join('\n');
    const registers = await importWithCompletedRow('Bus.csv', text);
    expect(registers[2]).toMatchObject({ label: 'Flow', slaveId: expectedSlaveId });
  });

  it('keeps its slave ID in a shared profile', async () => {
    const text = formatDamagedProfile({}, { slaveId: 3 });
    const registers = await importWithCompletedRow('Bus.json', text);
    expect(registers).toMatchObject([{ slaveId: null }, { slaveId: 3 }]);
  });

  it('does not take the register ID of another entry of a shared profile', async () => {
    const text = formatDamagedProfile({ id: 'row-2' }, { id: 'row-3' });
    const registers = await importWithCompletedRow('Tank.json', text);
    expect(registers).toMatchObject([{ label: 'Level' }, { label: 'Flow' }]);
  });
});

it('makes the writable rows read-only from their review', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Tank.csv', 'Name,Address,FC,Type,Access\nMode,0,3,u16,RW');
  await pressControls('Review 1 writable', 'Make them read-only', 'Save 1 register');
  expect(await readSavedRegisters(platform)).toMatchObject([{ isWritable: false }]);
});

it('saves one register per element after one tap under To check', async () => {
  const platform = await renderApp();
  await openImportFile(platform, 'Pack.csv', 'Address,Name,Type,FC\n0,Cell,uint16[3],3');
  await pressControls('Show: To check (1)', 'Cell: 3 values', 'Save 3 registers');

  expect(await readSavedRegisters(platform)).toMatchObject([
    { label: 'Cell 1' },
    { address: 1 },
    { address: 2 },
  ]);
});

describe('an array whose scale factor is one of its elements', () => {
  let platform;
  beforeEach(async () => {
    platform = await renderApp();
    const lines = ['Address,Name,Type,FC', '0,Cell,uint16[3],3', '9,Mode,uint16,3'];
    await openImportFile(platform, 'Pack.csv', lines.join('\n'));
    await pressControls('Show: To check (1)', 'Edit Cell', 'More options', 'Scale factor');
    await enterText('Scale factor address', '2');
    await enterText('Unit', 'V');
    await pressControl('Done');
  });

  it('is not saved', async () => {
    await pressControl(/^Save \d/);
    expect(await readSavedRegisters(platform)).toMatchObject([{ label: 'Mode' }]);
  });

  it('keeps its other edits when the address is corrected under Skipped', async () => {
    await pressControls(/^Show: Skipped/, 'Edit Cell');
    await enterText('Scale factor address', '3');
    await pressControls('Done', 'Save 4 registers');
    const [, , lastElement] = await readSavedRegisters(platform);
    expect(lastElement).toMatchObject({ address: 2, scaleFactorAddress: 3, unit: 'V' });
  });
});
