import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSource } from '../../src/import/read-source';
import { setUpDirectory } from '../helpers/fixtures';

// "title\nŐz" in Windows-1250.
const WINDOWS_BYTES = Buffer.from('title\n\xd5z', 'latin1');

async function readFile(name, content, encoding = 'utf-8') {
  return readSource(join(await setUpDirectory({ [name]: content }), name), { encoding });
}

test('a BOM is not part of the content', async () => {
  expect(await readFile('festival.JSON', '\ufeff{}')).toEqual({ format: 'json', document: {} });
});

test('--encoding decodes a legacy file', async () => {
  const { table } = await readFile('sets.csv', WINDOWS_BYTES, 'windows-1250');
  expect(table.rows[0].cells).toEqual({ title: 'Őz' });
});

test.each([
  ['bytes that are not UTF-8', 'sets.csv', WINDOWS_BYTES, '--encoding windows-1250'],
  ['a file over 20 MB', 'sets.csv', Buffer.alloc(20_000_001), 'Expected at most 20 MB'],
  ['an unknown format', 'sets.ods', '', 'Expected a .csv, .tsv, .txt, .xlsx or .json file'],
  ['malformed JSON', 'festival.json', '{', 'The file is not valid JSON'],
])('rejects %s', async (_, name, content, message) => {
  await expect(readFile(name, content)).rejects.toThrow(message);
});
