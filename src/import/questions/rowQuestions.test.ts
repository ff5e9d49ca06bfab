import { convertAllRows } from '../importSource';
import { parseImportFile } from '../parseImportFile';
import { createRowQuestion, describeAnswer, listChoiceUsages } from './rowQuestions';

it('describes each addressing by the address on the wire, also in Modicon notation', () => {
  const source = parseImportFile(Buffer.from('Name,Address,Type\nFlow,40001,u16'), 'map.csv').value;
  const converter = source.createConverter({});
  const question = createRowQuestion(
    listChoiceUsages(convertAllRows(converter)).find(({ name }) => name === 'addressing'),
  );
  expect(
    question.answers.map((answer) => describeAnswer(converter, question, answer, 'modicon')),
  ).toEqual([
    'Reads address 40001',
    'Reads address 40000',
    'Reads holding register 0',
    'Reads holding register 1',
  ]);
});
