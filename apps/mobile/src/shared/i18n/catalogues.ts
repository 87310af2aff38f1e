import type { Language } from '@mikor/schedule';
import { en } from './en';
import { hu } from './hu';

export type Catalogue = typeof en;

export const CATALOGUES: Record<Language, Catalogue> = { en, hu };
