import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { getErrorMessage, UserError } from '../user-error';
import type { ImportOptions } from './options';
import { readDelimited } from './read-delimited';
import { readWorkbook } from './read-workbook';
import { buildTable, type Table } from './table';

const MAX_FILE_BYTES = 20_000_000;

export type Source = { format: 'json'; document: unknown } | { format: 'table'; table: Table };

async function readBytes(filePath: string): Promise<Buffer> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) throw new Error(`Expected at most 20 MB but the file has ${size} bytes`);
    return await readFile(filePath);
  } catch (error) {
    throw new UserError(`Cannot read ${filePath}: ${getErrorMessage(error)}`);
  }
}

async function readText(filePath: string, encoding: string): Promise<string> {
  const bytes = await readBytes(filePath);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(
      `Cannot decode ${filePath} as ${encoding}. Save it as "CSV UTF-8", or name its encoding: ` +
        '--encoding windows-1250 for a CSV from Hungarian Excel, --encoding utf-16le for "Unicode Text".',
    );
  }
}

export async function readJson(filePath: string, encoding = 'utf-8'): Promise<unknown> {
  const text = await readText(filePath, encoding);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new UserError(`The file is not valid JSON: ${getErrorMessage(error)}`);
  }
}

export async function readSource(filePath: string, options: ImportOptions): Promise<Source> {
  switch (extname(filePath).toLowerCase()) {
    case '.json':
      return { format: 'json', document: await readJson(filePath, options.encoding) };
    case '.xlsx': {
      const rows = await readWorkbook(await readBytes(filePath), options.sheet);
      return { format: 'table', table: buildTable(rows, options) };
    }
    case '.csv':
    case '.tsv':
    case '.txt': {
      const rows = readDelimited(await readText(filePath, options.encoding), options.column);
      return { format: 'table', table: buildTable(rows, options) };
    }
    default:
      throw new UserError(`Expected a .csv, .tsv, .txt, .xlsx or .json file but received ${filePath}`);
  }
}
