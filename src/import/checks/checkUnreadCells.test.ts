import { importRow, importText } from '../../../test/helpers/services/import';

it.each([
  [{ Notes: 'jaa sadalla' }],
  [{ Unit: '°C', Description: 'in halve graden' }],
  [{ Unit: 'w połówkach stopnia Celsjusza' }],
  [{ 備考: '小数点以下1桁' }],
  [{ Format: 'DEC2' }],
  [{ Unit: '°C', Description: 'Sent as ten times the value' }],
  [{ Unit: '°C', Remarque: 'Décalée de quarante' }],
  [{ Unit: 'm³', Notes: 'Counted in litres' }],
  [{ Unit: 'W', Notes: 'Each pulse is 5 W' }],
  [{ Unit: 's', Notes: 'Duration in minutes' }],
  [{ Unit: 'min', Notes: 'In blocks of fifteen minutes' }],
  [{ Unit: '%', Notes: 'Output 255 means fully open' }],
  [{ Unit: 'V', Notes: 'Shunt signal, 0-75 mV' }],
  [{ Unit: '°C', Notes: 'Default 21.5' }],
  [{ Unit: '°C', Uwagi: 'razy sto' }],
  [{ Unit: '°C', Notes: 'połówki stopnia' }],
])('warns about the remark in %j if the file states no scale', (cells) => {
  expect(importRow(cells).warning.cause).toBe('remark');
});

it.each([
  ['a scale column', { Scale: '1', Notes: 'pumpulla' }],
  ['a scale in the unit', { Unit: '0.1 V', Notes: 'pumpulla' }],
  ['a menu code', { Menu: '40 12' }],
  ['a float', { Type: 'floatbe', Unit: 'V', Notes: 'pumpulla' }],
  ['value labels', { Values: '0=Seis; 1=Käy', Notes: 'pumpulla' }],
  ['full-width value labels', { Unit: '0＝停止、1＝運転' }],
  ['a parameter number', { Unit: 'V', 'Parameter-Nr.': 'P-10' }],
  ['a range as the remark', { Unit: '°C', Notes: '0~90 °C' }],
  ['a description without a unit', { Description: 'Operating mode' }],
  ['a plain description', { Unit: 'h', Description: 'Time since the last reset' }],
  ['a channel number', { Unit: 'mV', Notes: 'Measured at channel 2' }],
  ['a range in its own unit', { Unit: '%', Notes: 'State of charge, 0-100%' }],
  ['a version', { Unit: 'h', Notes: 'Firmware 2.1 or later' }],
  ['the name of its own unit', { Unit: 's', Notes: 'Duration in seconds' }],
  ['a plain German note', { Unit: 'kWh', Bemerkung: 'Nur bei Tarifoption' }],
])('does not warn about a remark with %s', (_, cells) => {
  expect(importRow(cells)).toMatchObject({ address: 100 });
});

it.each([
  [{ Scale: '#REF!' }, '#REF!'],
  [{ Unit: '同上' }, '同上'],
  [{ Unit: '#BEZUG!' }, '#BEZUG!'],
  [{ Access: 'RW', Range: '#N/A' }, '#N/A'],
])('warns once about the cell without a value in %j', (cells, errorCell) => {
  expect(importRow(cells).warnings).toMatchObject([{ reason: expect.stringContaining(errorCell) }]);
});

it.each(['max. 60 s', 'Einstellbereich: 5...60', 'range (5-60)', 'Delay_5-60'])(
  'warns about the limit in the remark %s',
  (Notes) => {
    expect(importRow({ Access: 'RW', Scale: '1', Unit: 's', Notes }).warning.cause).toBe('limits');
  },
);

it.each(['Output 0-10 V', 'Between L1-2', 'Uses bits 0-3'])(
  'finds no limit in the remark %s',
  (Notes) => {
    expect(importRow({ Access: 'RW', Scale: '1', Unit: 's', Notes }).isWritable).toBe(true);
  },
);

it.each(['[2, 90], default 7', '【2，90】默认7', 'minimum 2', '≥ 2'])(
  'holds a writable row with the bound %s',
  (Notes) => {
    expect(importRow({ Access: 'RW', Scale: '1', Notes }).warning.cause).toBe('limits');
  },
);

it('holds a row whose name is in the unit column', () => {
  const row = importRow({ Name: '-', Unit: 'Board revision' }, { columns: { label: 0, unit: 3 } });
  expect(row.warning.reason).toContain('has no name');
});

it('does not ask whether a check mark under a version gives a scale', () => {
  expect(importRow({ 'Before 2.4': 'x' }).address).toBe(100);
});

it.each(['from 5%-95% only', '[1, 4]U[6, 9] only', '.. 75000', '5 .. + 75000'])(
  'finds the bound in %s',
  (Notes) => {
    expect(importRow({ Access: 'RW', Scale: '1', Notes }).warning.cause).toBe('limits');
  },
);

it.each(['Reserved output', 'Timer reserved'])('holds the possibly unused row %s', (Name) => {
  expect(importRow({ Name }).warning.cause).toBe('reserved');
});

it.each(['Preserved energy', 'Flow (reserved on small models)'])('imports the row %s', (Name) => {
  expect(importRow({ Name }).address).toBe(100);
});

it('holds a row with a remark in its unit cell if other units give scales', () => {
  const { registers, warningRows } = importText(
    'Address,Name,Type,Unit,Notes\n0,Flow,u16,0.1 l/h,Inlet\n1,Delay,u16,listed in the appendix,Outlet',
    { fc: 3 },
  );
  expect(registers).toMatchObject([{ label: 'Flow' }]);
  expect(warningRows[0].warning.reason).toContain('listed in the appendix');
});

it.each(['10.0.0.25', 'uint16', '0-Off,1-On'])('does not take %s for a unit', (Unit) => {
  const row = importRow({ Unit });
  expect((row.register ?? row).unit).toBe('');
});

it('holds a writable row with value labels and a bound in its name', () => {
  const row = importRow({ Name: 'Stage (0-9)', Access: 'RW', Values: '0=Off; 1=First' });
  expect(row.warning.cause).toBe('limits');
});

it.each(['Slave 2', 'Meter, unit ID 7', 'Charger unit 120'])('holds a row of %s', (Target) => {
  expect(importRow({ Type: 'string', Length: '4', Target }).warning.reason).toContain('slave ID');
});

it('takes the number of an indoor unit for no slave ID', () => {
  expect(importRow({ Scale: '1', Target: 'Indoor unit 2' }).address).toBe(100);
});

it('reads a later header RW as the first header R/W', () => {
  const text = 'Address,Name,Type,R/W\n0,Flow,u16,R\nAddress,Name,Type,RW\n1,Mode,u16,RW';
  expect(importText(text, { fc: 3 }).registers).toHaveLength(2);
});

it('warns about a row without a name', () => {
  const text = 'Address,Name,Type\n0,Flow,u16\n1,,u16\n2,Level,u16';
  expect(importText(text, { fc: 3 }).warningRows).toMatchObject([
    { line: 3, warning: { cause: 'reserved' } },
  ]);
});

it('reads the unit before a range, and warns that the range is not enforced', () => {
  expect(importRow({ Access: 'RW', Unit: '0.1bar(0----6)' })).toMatchObject({
    register: { scale: 0.1, unit: 'bar' },
    warning: { cause: 'limits' },
  });
});

it.each([
  '[1,53]',
  '[2, 4]',
  '[-50,50] Rated *P/ 50',
  'Service only',
  '運転中のみ有効です',
  '別紙参照',
  '1＝実行',
  'FanModeEnum',
  'Code',
  'NA',
  'H(0000----0031)',
])('reads neither a unit nor a scale from the unit cell %s', (Unit) => {
  const row = importRow({ Unit, Scale: '1' });
  expect(row.register ?? row).toMatchObject({ unit: '', scale: 1 });
});

it.each(['Degrees Fahrenheit', 'cubic feet', 'V AC', 'nA'])('keeps the unit %s', (Unit) => {
  expect(importRow({ Unit }).unit).toBe(Unit);
});

it.each([{ Name: 'Unassigned' }, { Name: 'Reserve' }, { Name: '…' }, { Notes: 'not used' }])(
  'warns that the row with %j may be unused',
  (cells) => {
    expect(importRow({ Scale: '1', ...cells }).warning.cause).toBe('reserved');
  },
);

it('warns about an integer whose label has the indices of two bytes', () => {
  expect(importRow({ Name: 'Site[6,7]' }).warning.reason).toContain('two bytes of a text');
});

it('warns about a slave ID whose name is in brackets', () => {
  expect(importRow({ Notes: 'Station (ID) : 6' }).warning.reason).toContain('slave ID');
});

it('warns about a bool register with a state other than 0 and 1', () => {
  const cells = { Table: 'Holding', Type: 'bool', Values: '0=Shut; 1=Open; 2=Moving' };
  expect(importRow(cells).warning.reason).toBe(
    'It is read as on or off, but the row says “2 = Moving”',
  );
});

it('holds a row whose name abbreviates reserved', () => {
  expect(importRow({ Name: 'Fan_Rsvd2' }).warning.cause).toBe('reserved');
});

it('holds a row without a name that repeats the label detail above it', () => {
  const text = 'Address;Name;Phase;Type\n0;Current;L1;u16\n1;Voltage;L1;u16\n2;;L1;u16';
  expect(importText(text, { fc: 3 }).warningRows).toMatchObject([
    { line: 4, warning: { cause: 'reserved' } },
  ]);
});
