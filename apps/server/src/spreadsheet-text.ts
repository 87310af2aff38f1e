const FORMULA_START = /^'*[=+\-@＝＋－＠]/;

/** The text of a cell, without the differences that editors and operating systems introduce. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** An apostrophe keeps a spreadsheet from evaluating the text. Existing ones get another, so this is reversible. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
