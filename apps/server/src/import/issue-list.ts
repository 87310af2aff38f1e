import { UserError } from '../user-error';
import { CellError, formatCell, isBlank, type Cell } from './cell';
import type { Field } from './columns';
import type { Table, TableRow } from './table';

const MAX_VALUE_LENGTH = 60;

/** The columns that can stand in for a field that the file lacks. */
const RELATED_FIELDS: Partial<Record<Field, Field[]>> = {
  title: ['title_hu', 'title_en'],
  title_hu: ['title', 'title_en'],
  title_en: ['title', 'title_hu'],
  description_hu: ['description'],
  description_en: ['description'],
  end: ['start'],
};

function createImportError(problems: string[]): UserError {
  const summary = `Nothing was published. The file has ${problems.length} ${problems.length === 1 ? 'error' : 'errors'}:`;
  return new UserError([summary, ...problems.map((problem) => `  ${problem}`)].join('\n'));
}

function quoteValue(cell: Cell | undefined): string {
  const text = formatCell(cell);
  return JSON.stringify(text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text);
}

/** Collects the errors of a table, so that they are reported all at once. */
export class IssueList {
  private readonly problemsByRowNumber = new Map<number, Set<string>>();
  private readonly fileProblems: string[] = [];
  private hasMissingColumnsIssue = false;

  constructor(private readonly columnNames: Table['columnNames']) {}

  addFileIssue(message: string): void {
    this.fileProblems.push(message);
  }

  addRowIssue({ rowNumber }: TableRow, message: string): void {
    this.problemsByRowNumber.set(
      rowNumber,
      (this.problemsByRowNumber.get(rowNumber) ?? new Set<string>()).add(message),
    );
  }

  addCellIssue(row: TableRow, field: Field, message: string): void {
    const column = [field, ...(RELATED_FIELDS[field] ?? [])].find((candidate) => this.columnNames[candidate]);
    const location = column
      ? `column ${quoteValue(this.columnNames[column])}, value ${quoteValue(row.cells[column])}`
      : `no ${field} column`;
    this.addRowIssue(row, `${location}: ${message}`);
  }

  /** Reported for the first such row only: the fix is the same for all. */
  addMissingColumnsIssue(row: TableRow, fields: string[]): void {
    if (this.hasMissingColumnsIssue) return;
    this.hasMissingColumnsIssue = true;
    const message = `No stored set matches this row, and a new set needs more columns: ${fields.join(', ')}. Name each with --column FIELD=HEADER`;
    this.addCellIssue(row, isBlank(row.cells.id) ? 'title' : 'id', message);
  }

  /** Returns the result of `parse`, or records its CellError against the cell and returns undefined. */
  checkCell<Value>(row: TableRow, field: Field, parse: (cell: Cell) => Value): Value | undefined {
    try {
      return parse(row.cells[field] ?? '');
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      this.addCellIssue(row, field, error.message);
      return undefined;
    }
  }

  hasIssue(row: TableRow): boolean {
    return this.problemsByRowNumber.has(row.rowNumber);
  }

  isEmpty(): boolean {
    return this.problemsByRowNumber.size === 0 && this.fileProblems.length === 0;
  }

  throwIfAny(): void {
    const rowProblems = Array.from(this.problemsByRowNumber)
      .sort(([first], [second]) => first - second)
      .map(([rowNumber, problems]) => `Row ${rowNumber}, ${Array.from(problems).join('; ')}`);
    const problems = [...rowProblems, ...this.fileProblems];
    if (problems.length > 0) throw createImportError(problems);
  }
}
