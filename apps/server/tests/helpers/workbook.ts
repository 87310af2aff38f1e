import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
// The built-in number formats for a date, a time and both.
const STYLES = { date: 14, time: 20, dateTime: 22 };

function formatCell(cell, address) {
  if (cell === null) return '';
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  const [[style, serial]] = Object.entries(cell);
  return `<c r="${address}" s="${Object.keys(STYLES).indexOf(style) + 1}"><v>${serial}</v></c>`;
}

function formatSheet(rows) {
  const rowElements = rows.map((row, rowIndex) => {
    const cells = row.map((cell, index) => formatCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`));
    return row.length === 0 ? '' : `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function formatRelationships(targets) {
  const elements = targets.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** A minimal XLSX file. A cell is a string, a number, null, or a day count as `{ date | time | dateTime: serial }`. */
export function createWorkbook(sheets, { date1904 = false } = {}) {
  const names = Object.keys(sheets);
  const sheetPaths = names.map((_, index) => `worksheets/sheet${index + 1}.xml`);
  const sheetList = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`);
  const formats = [0, ...Object.values(STYLES)].map((id) => `<xf numFmtId="${id}"/>`);
  const files = {
    '_rels/.rels': formatRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><workbookPr date1904="${Number(date1904)}"/><sheets>${sheetList.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships([
      ...sheetPaths.map((path) => ['worksheet', path]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet ${MAIN}><cellXfs>${formats.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(names.map((name, index) => [`xl/${sheetPaths[index]}`, formatSheet(sheets[name])])),
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]))));
}
