import { importText } from '../../../test/helpers/services/import';

function importLines(...lines) {
  return importText(lines.join('\n'), { fc: 3, scaleMode: 'multiply' });
}

const FIRST_SECTION = 'Address;Name;Type;Scale\n0;Flow;u16;0.1';

it('reads a section whose columns are in another order', () => {
  const { registers } = importLines(FIRST_SECTION, 'Name;Scale;Type;Address', 'Power;10;s16;7');
  expect(registers[1]).toMatchObject({ label: 'Power', address: 7, dataType: 'int16', scale: 10 });
});

it('recognises a reordered header in an unknown language', () => {
  const { registers } = importLines(
    'Adres;Naam;Soort;Schaal\n0;Debiet;u16;0.1',
    'Schaal;Naam;Soort;Adres',
    '10;Vermogen;s16;7',
  );
  expect(registers[1]).toMatchObject({ address: 7, scale: 10 });
});

it('reads a column that only a later section has', () => {
  const { registers } = importLines(
    'Address;Name;Type\n0;Mode;u16',
    'Address;Name;Unit;Type',
    '1;Power;kW;s16',
  );
  expect(registers).toMatchObject([{ label: 'Mode' }, { dataType: 'int16', unit: 'kW' }]);
});

it.each([
  ['Address;Name;Type;Divisor', 'Its column “Divisor” is read as “Scale”'],
  ['Address (hex);Name;Type;Scale', 'Its column “Address (hex)” is read as “Address”'],
])('warns about the rows below %s', (header, reason) => {
  expect(importLines(FIRST_SECTION, header, '10;Power;s16;10').warningRows).toMatchObject([
    { warning: { reason } },
  ]);
});

it('names a column that a header far down the file appends', () => {
  const rows = Array.from({ length: 70 }, (_, address) => `${address};Relay ${address};u16`);
  const { registers } = importLines(
    'Address;Name;Type',
    ...rows,
    'Address;Name;Type;Offset',
    '70;Flow;u16;-40',
  );
  expect(registers.at(-1)).toMatchObject({ label: 'Flow', offset: -40 });
});

it('finds a header that has numbers, also where it is repeated', () => {
  const header = 'Address;Name;Type;Scale;From 1.4;2.0';
  const { registers, skippedRows } = importLines(
    header,
    '0;Flow;u16;10;x;x',
    '1;Level;u16;100;x;x',
    header,
    '2;Mode;u16;1;x;x',
  );
  expect(registers.map(({ scale }) => scale)).toEqual([10, 100, 1]);
  expect(skippedRows).toEqual([]);
});

it('does not take a register named Address for a header', () => {
  expect(importLines('0;Address;u16', '1;Baud rate;u16', '2;Parity;u16').registers).toHaveLength(3);
});

it('aligns the headers that name tables, whatever access they mention', () => {
  const { registers } = importLines(
    'Input registers (read);Address;Type;Unit\nFlow;0;u16;l/h',
    'Holding registers (read/write);Address;Type;Unit\nSetpoint;8;u16;bar',
  );
  expect(registers.map(({ label }) => label)).toEqual(['Flow', 'Setpoint']);
});

it('skips the rows of two tables side by side', () => {
  const { skippedRows } = importLines('Address;Name;Address;Name', '0;Pump on;0;Pressure');
  expect(skippedRows[0].reason).toContain('side by side');
});

it('reads one table that repeats its address and name headers', () => {
  const { registers } = importLines(
    'Address;Address;Name;Name;Type',
    '0;0x0000;Pressure;Pressure;u16',
  );
  expect(registers).toMatchObject([{ label: 'Pressure', address: 0 }]);
});

it('skips a row that fits a header which most rows exceed, until the next header', () => {
  const createRows = (firstAddress, cells) =>
    Array.from({ length: 15 }, (_, index) => `${firstAddress + index};${cells}`);
  const { registers, skippedRows } = importLines(
    'Address;Name;Type',
    ...createRows(100, 'Level;cm;u16'),
    '115;Flow;u16',
    'Address;Name;Type',
    ...createRows(0, 'Mode;u16'),
  );
  expect(skippedRows.at(-1).reason).toContain('Most rows above it');
  expect(registers).toHaveLength(15);
});
