import { importText } from '../../test/helpers/services/import';
import { convertAllRows } from './importSource';
import { acceptWarnings, classifyRows, editRows, EMPTY_REVIEW } from './review';

it('shows an accepted row again if another answer gives it another warning', () => {
  const text = 'Address;Name;Type;Scale;Gain\n0;Flow;u16;auto;see manual';
  const [first, second] = [3, 4].map((scale) => importText(text, { fc: 3, columns: { scale } }));
  const review = acceptWarnings(EMPTY_REVIEW, first.warningRows);
  expect(classifyRows(convertAllRows(first.converter), review).registerRows).toHaveLength(1);
  expect(classifyRows(convertAllRows(second.converter), review).warningRows).toHaveLength(1);
});

it.each([
  [{ scale: 0.1 }, [{ warning: { cause: 'limits' } }]],
  [{ scale: 0.1, minValue: 1 }, [{ warning: { cause: 'limits' } }]],
  [{ scale: 0.1, maxValue: 45 }, []],
  [{ scale: 0.1, isWritable: false }, []],
])('checks the write limit after the edit %j', (changes, expectedRows) => {
  const { converter } = importText('Address;Name;Type;Access;Min;Max\n0;Ramp;u16;RW;0;450', {
    fc: 3,
  });
  const rows = convertAllRows(converter);
  const { warningRows } = classifyRows(rows, editRows(EMPTY_REVIEW, rows, changes));
  expect(warningRows).toMatchObject(expectedRows);
});

it('keeps the reason of an edited row that another answer skips', () => {
  const text = 'Address;Name;Type\n2;Ramp;u16';
  const rows = convertAllRows(importText(text, { fc: 3, addressing: 'zero-based' }).converter);
  const review = editRows(EMPTY_REVIEW, rows, { scale: 0.1 });
  const { converter } = importText(text, { fc: 3, addressing: 'modicon' });
  expect(classifyRows(convertAllRows(converter), review).skippedRows).toMatchObject([
    { reason: '“2” is not a Modicon reference, such as 40001' },
  ]);
});

it('keeps the slave ID of a row that an edit makes invalid', () => {
  const text = 'Address;Name;Type;FC;Slave ID\n0;Mode;u16;3;1\n1;Flow;u16;4;3';
  const rows = convertAllRows(importText(text).converter);
  const review = editRows(EMPTY_REVIEW, rows, { isWritable: true });
  expect(classifyRows(rows, review).skippedRows).toMatchObject([{ label: 'Flow', slaveId: 3 }]);
});
