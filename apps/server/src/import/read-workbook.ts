import { getErrorMessage, UserError } from '../user-error';
import { isBlank, type Cell } from './cell';
import { toMatchKey } from './match-key';

function toCell(value: unknown): Cell {
  return value instanceof Date || typeof value === 'number' ? value : String(value ?? '');
}

export async function readWorkbook(bytes: Buffer, sheetName?: string): Promise<Cell[][]> {
  // Loaded on demand, to keep it out of the startup time for the other formats.
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(bytes).catch((error: unknown) => {
    throw new UserError(`Cannot read the file as an XLSX workbook without a password: ${getErrorMessage(error)}`);
  });
  const filledSheets = sheets
    .map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) }))
    .filter(({ rows }) => rows.some((row) => !row.every(isBlank)));
  const sheetList = filledSheets.map(({ name }) => JSON.stringify(name)).join(', ');

  if (sheetName === undefined) {
    if (filledSheets.length <= 1) return filledSheets[0]?.rows ?? [];
    throw new UserError(`The workbook has several filled sheets: ${sheetList}. Choose one with --sheet NAME.`);
  }
  const sheet = filledSheets.find(({ name }) => toMatchKey(name) === toMatchKey(sheetName));
  if (!sheet) throw new UserError(`--sheet: Expected one of ${sheetList} but received "${sheetName}".`);
  return sheet.rows;
}
