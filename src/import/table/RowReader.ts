import type { ChoiceName, ImportChoices } from '../choices';
import type { RowProblem } from '../importSource';
import type { Field } from './columnNames';
import type { Conventions } from './inferConventions';
import type { TableView } from './TableView';

const MISSING_CHOICE_REASONS: Record<Exclude<ChoiceName, 'typeMeanings'>, string> = {
  columns: 'Choose the column that holds the address',
  radix: 'Choose whether the addresses are decimal or hex',
  addressing: 'Choose the addressing: 0-based, 1-based or Modicon',
  fc: 'Choose the table; the row states none',
  dataType: 'Choose the type; the row states none',
  wordOrder: 'Choose the word order; the row states none',
  wordPairing: 'Choose whether its high and low rows are one value or two',
  scaleMode: 'Choose whether the scale multiplies or divides',
  textLengthUnit: 'Choose whether the text length counts registers or characters',
};

export function requireChoice(name: keyof typeof MISSING_CHOICE_REASONS): RowProblem {
  return { reason: MISSING_CHOICE_REASONS[name], missingChoice: name };
}

/** Gives the cells of one row, and records which choices its conversion depends on. */
export class RowReader {
  constructor(
    readonly view: TableView,
    readonly conventions: Conventions,
    private readonly choices: ImportChoices,
    readonly index: number,
    readonly choiceCells: Partial<Record<ChoiceName, string>> = {},
  ) {}

  getCell(field: Field): string {
    return this.view.getCell(this.index, field);
  }

  getAdjacentRow(indexOffset: number): RowReader {
    return new RowReader(
      this.view,
      this.conventions,
      this.choices,
      this.index + indexOffset,
      this.choiceCells,
    );
  }

  /** cell is the text that the choice interprets; the preview shows it as the example. */
  getChoice<Name extends ChoiceName>(name: Name, cell: string): ImportChoices[Name] {
    this.choiceCells[name] = cell;
    return this.choices[name];
  }

  /** Returns the address step from the row at index + indexOffset to the next, or NaN across tables or slaves. */
  getAddressStep(indexOffset = 0): number {
    const { view } = this;
    const index = this.index + indexOffset;
    const isSameTable = (['fc', 'slaveId'] as const).every(
      (field) => view.getText(index, field) === view.getText(index + 1, field),
    );
    return isSameTable ? view.getAddressStep(index, this.choices.radix === 'hex') : NaN;
  }
}
