import { convertAllRows } from './importSource';
import { parseImportFile } from './parseImportFile';
import { describeAnswer, listQuestions } from './preview';

it('describes each addressing by the address on the wire, also in Modicon notation', () => {
  const source = parseImportFile(Buffer.from('Name,Address,Type\nFlow,40001,u16'), 'map.csv').value;
  const converter = source.createConverter({});
  const asked = listQuestions(convertAllRows(source, {}), converter.choices).find(
    ({ question }) => question.name === 'addressing',
  );
  expect(
    asked.question.answers.map((answer) => describeAnswer(converter, asked, answer, 'modicon')),
  ).toEqual(['Reads address 40001', 'Reads address 40000', 'Reads holding register 0']);
});
