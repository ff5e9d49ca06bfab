import { createProfile } from '../../models/schema/profile';
import type { ImportSource, RowConverter } from '../importSource';
import type { Table } from '../layout/parseTable';
import type { Question } from '../questions/question';
import { createTableConverter } from '../rows/createTableConverter';

/** The extension, and the timestamp that createFileName puts before it, as in "-2026-03-01-120000.csv". */
const FILE_NAME_END_PATTERN = /(-\d{4}-\d\d-\d\d-\d{6})?\.\w+$/;

/** The table that the user's choice of sheet or encoding gives, with the question for that choice. */
interface TableSelection {
  /** undefined while the question is open. */
  table?: Table;
  question?: Question;
}

const EMPTY_CONVERTER: RowConverter = {
  choices: {},
  fileQuestions: [],
  table: null,
  rowCount: 0,
  convertRow: (index) => {
    throw new RangeError(`index must be below rowCount 0, received ${index}`);
  },
};

export function createTableSource(
  fileName: string,
  selectTable: (userChoices: RowConverter['choices']) => TableSelection,
): ImportSource {
  const name = fileName.replace(FILE_NAME_END_PATTERN, '');
  return {
    profile: createProfile({ id: 'import', createdAt: 0, name }),
    createConverter(userChoices) {
      const { table, question } = selectTable(userChoices);
      const converter = table ? createTableConverter(table, userChoices) : EMPTY_CONVERTER;
      return question
        ? { ...converter, fileQuestions: [question, ...converter.fileQuestions] }
        : converter;
    },
  };
}
