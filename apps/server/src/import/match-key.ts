export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Equal for texts that differ only in case, accents, spaces, or the style of quotes and dashes. */
export function toMatchKey(text: string): string {
  return foldText(text)
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[‘’`„“”"]/g, "'")
    .replace(/\p{Pd}/gu, '-');
}

export function isBreakTitle(title: string): boolean {
  return ['break', 'szunet'].includes(toMatchKey(title));
}

export function toTitleKey(title: string): string {
  return isBreakTitle(title) ? 'break' : toMatchKey(title);
}
