import type { ParseResult } from '../../models/text/parseResult';
import { hasAmbiguousNumber, parseNumberCell, type DecimalSeparator } from '../cells/numberCell';
import type { TypeCell } from '../cells/typeCell';
import type {
  ChoiceDependency,
  ImportChoices,
  KeyedChoiceMaps,
  KeyedChoices,
  RowChoices,
  ScalarChoices,
} from '../choices';
import type { Field } from '../columns/columnNames';
import type { RowWarning, WarningCause } from '../importSource';
import type { Answer } from '../questions/question';
import { QUESTION_TEXTS } from '../questions/questionTexts';
import type { SectionRow } from '../sections/splitSections';
import { TableView } from '../sections/TableView';
import { readRemarks } from './readText';

/** Gives the cells of one row, and records the choices that its conversion uses and its warnings. */
export class RowReader {
  readonly source: SectionRow;
  private remarks?: string[];

  constructor(
    readonly view: TableView,
    readonly choices: ImportChoices,
    readonly index: number,
    /** Ends at the first open choice, because what follows depends on a placeholder. */
    readonly dependencies: ChoiceDependency[] = [],
    readonly warnings: RowWarning[] = [],
  ) {
    this.source = view.rows[index];
  }

  getCell(field: Field): string {
    return this.view.getCell(this.index, field);
  }

  getText(field: Field): string {
    return this.view.getText(this.index, field);
  }

  getType(): TypeCell | null {
    return this.view.parseType(this.getCell('dataType'));
  }

  getRemarks(): string[] {
    return (this.remarks ??= readRemarks(this));
  }

  /** Returns a reader of the row at index, which records into this row. */
  getOtherRow(index: number): RowReader {
    return new RowReader(this.view, this.choices, index, this.dependencies, this.warnings);
  }

  /** Returns the address step from the row at index + indexOffset to the next, or NaN. */
  getAddressStep(indexOffset = 0): number {
    return this.view.getAddressStep(this.index + indexOffset, this.choices.radix === 'hex');
  }

  /** Returns the rows above and below this one whose address is addressDistance away. */
  findAdjacentRows(addressDistance: number): RowReader[] {
    return [-1, 1]
      .filter((offset) => Math.abs(this.getAddressStep(Math.min(offset, 0))) === addressDistance)
      .map((offset) => this.getOtherRow(this.index + offset));
  }

  findOpenDependency(): ChoiceDependency | undefined {
    const dependency = this.dependencies.at(-1);
    return dependency?.value === undefined ? dependency : undefined;
  }

  /** Returns the value of dependency, or a placeholder that lets the conversion continue. */
  addDependency<Name extends keyof RowChoices>(
    dependency: ChoiceDependency & { name: Name; value: RowChoices[Name] | undefined },
  ): RowChoices[Name] {
    const isRecorded = this.dependencies.some(
      ({ name, key }) => name === dependency.name && key === dependency.key,
    );
    if (!isRecorded && !this.findOpenDependency()) {
      this.dependencies.push(dependency);
    }
    const name: Name = dependency.name;
    return dependency.value ?? QUESTION_TEXTS[name].answers[0].value;
  }

  /** cell is the text that the choice interprets; the preview shows it as the example. */
  requireChoice<Name extends keyof ScalarChoices>(name: Name, cell: string): RowChoices[Name] {
    const value = this.choices[name] as RowChoices[Name] | undefined;
    return this.addDependency({ name, cell, value });
  }

  /** The choice is open unless the user has made it for key, or there is a defaultValue. */
  requireChoiceForCell<Name extends keyof KeyedChoices>(
    name: Name,
    cell: string,
    {
      key = cell.toLowerCase(),
      defaultValue,
    }: { key?: string; defaultValue?: RowChoices[Name] } = {},
  ): RowChoices[Name] {
    const maps: KeyedChoiceMaps = this.choices;
    const value = maps[name]?.get(key) as RowChoices[Name] | undefined;
    return this.addDependency({ name, key, cell, value: value ?? defaultValue });
  }

  /** Depends on the choice only if cell has a number such as 1,000. */
  requireDecimalSeparator(cell: string): DecimalSeparator {
    return hasAmbiguousNumber(cell) ? this.requireChoice('decimalSeparator', cell) : undefined;
  }

  parseNumber(cell: string): ParseResult<number> {
    return parseNumberCell(cell, this.requireDecimalSeparator(cell));
  }

  /** Keeps the first warning of each cause. */
  addWarning(cause: WarningCause, reason: string, answers?: Answer[]): void {
    if (!this.warnings.some((warning) => warning.cause === cause)) {
      this.warnings.push({ cause, reason, answers });
    }
  }
}
