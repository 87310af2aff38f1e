import type { ScheduleSet, Stage } from './schedule';

export const LANGUAGES = ['hu', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Hungarian if the device's BCP 47 tag says so, otherwise English. */
export function selectLanguage(deviceLanguageTag: string): Language {
  return /^hu(-|$)/i.test(deviceLanguageTag) ? 'hu' : 'en';
}

export function getStageName(stage: Stage, language: Language): string {
  return language === 'hu' ? stage.nameHu : stage.nameEn;
}

export function getSetTitle(set: Pick<ScheduleSet, 'titleHu' | 'titleEn'>, language: Language): string {
  return language === 'hu' ? set.titleHu : set.titleEn;
}

/** Falls back to the other language. */
export function getSetDescription(set: ScheduleSet, language: Language): string | undefined {
  return language === 'hu' ? (set.descriptionHu ?? set.descriptionEn) : (set.descriptionEn ?? set.descriptionHu);
}
