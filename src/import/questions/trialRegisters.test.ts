import { convertAllRows } from '../importSource';
import { parseImportFile } from '../parseImportFile';
import { acceptWarnings, classifyRows, editRows, EMPTY_REVIEW } from '../review';
import { listTrialRegisters } from './trialRegisters';

const ONE_BASED_ANSWER = {
  label: '1-based',
  applyTo: (choices) => ({ ...choices, addressing: 'one-based' }),
};
const WARNING_ROW = '6,Current,u16,Holding,1,A,184 means 1.84 A';

function createConverter(row: string, choices = {}) {
  const text = `Register,Name,Type,Table,Scale,Unit,Notes\n${row}`;
  return parseImportFile(Buffer.from(text), 'map.csv').value.createConverter(choices);
}

function listRegisters(converter, review = EMPTY_REVIEW) {
  return listTrialRegisters({ converter, review }, [0], ONE_BASED_ANSWER).flat();
}

it.each([
  ['a warning', WARNING_ROW],
  ['an open scale mode', '6,Current,u16,Holding,100,A,'],
  ['an open scale mode after an open word order', '6,Current,u32,Holding,100,A,'],
  ['an undefined type', '6,Current,T17,Holding,,A,'],
])('removes the scale and the unit of a row with %s', (_, row) => {
  expect(listRegisters(createConverter(row))).toMatchObject([
    { label: 'Current (raw)', address: 5, scale: 1, unit: '' },
  ]);
});

it('keeps the unit of a row whose warning is accepted', () => {
  const converter = createConverter(WARNING_ROW, { addressing: 'zero-based' });
  const review = acceptWarnings(EMPTY_REVIEW, classifyRows(convertAllRows(converter)).warningRows);
  expect(listRegisters(converter, review)).toMatchObject([{ label: 'Current', unit: 'A' }]);
});

it('omits a row whose readMode is edited to never', () => {
  const converter = createConverter('6,Fault queue,u16,Holding,,,', { addressing: 'zero-based' });
  const review = editRows(EMPTY_REVIEW, convertAllRows(converter), { readMode: 'never' });
  expect(listRegisters(converter, review)).toEqual([]);
});
