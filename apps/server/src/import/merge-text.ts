import type { ScheduleSet } from '@mikor/schedule';
import { cleanLine } from '../spreadsheet-text';
import { CellError } from './cell';
import { isBreakTitle, toMatchKey } from './match-key';
import type { LocalizedCells } from './parse-row';

type Titles = Pick<ScheduleSet, 'titleHu' | 'titleEn'>;
type Descriptions = Pick<ScheduleSet, 'descriptionHu' | 'descriptionEn'>;

function isSameText(text: string, storedText = ''): boolean {
  return cleanLine(text) === cleanLine(storedText);
}

/** A missing column keeps the stored text, an empty cell clears it, and whitespace alone is not a change. */
export function mergeText(text: string | undefined, storedText: string | undefined): string | undefined {
  return text === undefined || isSameText(text, storedText) ? storedText : text || undefined;
}

/** Beside a column for one language, the column that names no language holds the other. */
function assignLanguages({ any, hu, en }: LocalizedCells): LocalizedCells {
  return hu === undefined && en === undefined ? { any } : { hu: hu ?? any, en: en ?? any };
}

function mergeSingleTitle(title: string, stored: Titles | undefined): Titles {
  if (stored) {
    const { titleHu, titleEn } = stored;
    const isStillBreak = isBreakTitle(title) && [titleHu, titleEn].some(isBreakTitle);
    if (isSameText(title, titleHu) || isSameText(title, titleEn) || isStillBreak) return { titleHu, titleEn };
    // A change of case or accents corrects only the language that it belongs to.
    const [fitsHu, fitsEn] = [titleHu, titleEn].map((storedTitle) => toMatchKey(storedTitle) === toMatchKey(title));
    if (fitsHu || fitsEn) return { titleHu: fitsHu ? title : titleHu, titleEn: fitsEn ? title : titleEn };
  }
  return isBreakTitle(title) ? { titleHu: 'Szünet', titleEn: 'Break' } : { titleHu: title, titleEn: title };
}

export function mergeTitles(cells: LocalizedCells, stored: Titles | undefined): Titles | undefined {
  const { any, hu, en } = assignLanguages(cells);
  if (!any && hu !== '' && en !== '') {
    const titleHu = mergeText(hu, stored?.titleHu);
    const titleEn = mergeText(en, stored?.titleEn);
    if (titleHu && titleEn) return { titleHu, titleEn };
  }
  const title = hu || en || cells.any;
  return title ? mergeSingleTitle(title, stored) : undefined;
}

function mergeSingleDescription(text: string, { descriptionHu, descriptionEn }: Descriptions): Descriptions {
  const storedTexts = [descriptionHu, descriptionEn].flatMap((storedText) => storedText ?? []);
  if (storedTexts.some((storedText) => isSameText(text, storedText))) return { descriptionHu, descriptionEn };
  if (new Set(storedTexts).size > 1) {
    throw new CellError(
      'Expected one of the two stored descriptions. To change one, name the language of this column ' +
        'with --column description_hu=HEADER or --column description_en=HEADER',
    );
  }
  // The app falls back to the other language, so one copy is enough.
  return descriptionEn && !descriptionHu ? { descriptionEn: text || undefined } : { descriptionHu: text || undefined };
}

export function mergeDescriptions(cells: LocalizedCells, stored: Descriptions = {}): Descriptions {
  const { any, hu, en } = assignLanguages(cells);
  if (any !== undefined) return mergeSingleDescription(any, stored);
  return { descriptionHu: mergeText(hu, stored.descriptionHu), descriptionEn: mergeText(en, stored.descriptionEn) };
}
