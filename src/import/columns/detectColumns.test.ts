import { importText } from '../../../test/helpers/services/import';

function importLines(...lines) {
  return importText(lines.join('\n'), { addressing: 'zero-based', fc: 3, dataType: 'uint16' });
}

it('prefers names with gaps to a numbering as the labels', () => {
  const { converter } = importLines(
    'Item,Address,Name,Type',
    '1,50,Flow,u16',
    '2,51,,u16',
    '3,52,Level,u16',
  );
  expect(converter.choices.columns.label).toBe(2);
});

it('asks before it takes a field from a side table', () => {
  const { skippedRows } = importLines(
    'Address,Name,Type,,User,Access',
    '50,Flow,u16,,Installer,RW',
    '51,Level,u16',
    '52,Mode,u16',
  );
  expect(skippedRows).toMatchObject([{ line: 2, missingChoice: 'columns' }]);
});

it('reads repeated small numbers under Registers as lengths', () => {
  const { registers } = importLines('Address,Name,Registers', '50,Flow,1', '51,Level,1');
  expect(registers).toMatchObject([{ address: 50 }, { address: 51 }]);
});

it('reads value labels under a type header', () => {
  const { registers } = importLines(
    'Address,Name,Encoding',
    '50,Pump,0=Idle; 1=Run',
    '51,Valve,0=Shut; 1=Open',
  );
  expect(registers[0].valueLabels).toEqual({ 0: 'Idle', 1: 'Run' });
});

it('prefers repeated names to numbered codes as the labels', () => {
  const lines = Array.from({ length: 8 }, (_, index) => `${50 + index},PT${index},Flow,u16`);
  const { converter } = importLines('Address,Logger,Reading,Type', ...lines);
  expect(converter.choices.columns.label).toBe(2);
});

it('prefers a few names to hex bytes as the labels', () => {
  const { converter } = importLines(
    'Address,Dump,Name',
    '50,41 C8,Flow',
    '51,0A FF,',
    '52,3E B0,',
    '53,00 1D,',
  );
  expect(converter.choices.columns.label).toBe(2);
});

it('prefers repeated names to source code as the labels', () => {
  const { converter } = importLines(
    'Address\tReading\tExport',
    '50\tFlow\t{ start=50, width=1 }',
    '51\tFlow\t{ start=51, width=1 }',
  );
  expect(converter.choices.columns.label).toBe(1);
});

it('prefers a few names to repeated notes as the labels', () => {
  const { converter } = importLines(
    'Address,Reading,Notes',
    '50,Flow,optional',
    '51,,optional',
    '52,,optional',
  );
  expect(converter.choices.columns).toMatchObject({ label: 1, description: 2 });
});

it('takes repeated notes as the labels if no other column has text', () => {
  const { converter } = importLines('Address,Notes', '50,Flow', '51,Flow', '52,Flow');
  expect(converter.choices.columns.label).toBe(1);
});
