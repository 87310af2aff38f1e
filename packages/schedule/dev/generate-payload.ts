import { MINUTE_MS, type SchedulePayload } from '../src';
import { createPayload, createSet, createStage, formatDateTime, type SetPayload } from './factories';
import { DESCRIPTIONS } from './sample/descriptions';

const SEED = 20_260_812;
const SETS_PER_STAGE = 134;
const FIRST_START = Date.parse('2026-08-12T18:00:00+02:00');

const TITLE_PREFIXES = ['Amber', 'Délibáb', 'Dust', 'Éjféli', 'Hollow', 'Kőris', 'Lunar', 'Neon', 'Őszi', 'Velvet'];
const TITLE_NOUNS = ['Atlas', 'Caravan', 'Delta', 'Füst', 'Garden', 'Mirage', 'Radio', 'Szél', 'Tide', 'Zsálya'];
const TITLE_SUFFIXES = ['', '', '', ' (live)', ' Collective', ' Sound System', ' Trio', ' & Friends', ' Zenekar'];
const GENRES = ['Ambient', 'Deep house', 'Disco', 'Downtempo', 'Dub', 'Folk jazz', 'Techno', 'Yoga', undefined];
const DURATION_MINUTES = [10, 30, 45, 45, 60, 60, 60, 75, 90, 90, 120];
/** A negative gap makes two sets of one stage overlap. */
const GAP_MINUTES = [-5, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 15, 15, 30];
const DESCRIPTION_PAIRS = Object.values(DESCRIPTIONS);

type PickItem = <Item>(items: readonly Item[]) => Item;

/** Draws from a Lehmer generator (MINSTD). */
function createItemPicker(seed: number): PickItem {
  let state = seed;
  return <Item>(items: readonly Item[]) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length] as Item;
  };
}

function generateContent(pickItem: PickItem): Partial<SetPayload> {
  const description = pickItem([pickItem(DESCRIPTION_PAIRS), undefined]);
  return {
    titleEn: `${pickItem(TITLE_PREFIXES)} ${pickItem(TITLE_NOUNS)}${pickItem(TITLE_SUFFIXES)}`,
    descriptionHu: description?.hu,
    descriptionEn: description?.en,
    genre: pickItem(GENRES),
  };
}

function generateStageSets(stageId: string, setCount: number, pickItem: PickItem): SetPayload[] {
  let nextStart = FIRST_START;
  return Array.from({ length: setCount }, (_, index) => {
    const startsAt = nextStart;
    const endsAt = startsAt + pickItem(DURATION_MINUTES) * MINUTE_MS;
    nextStart = endsAt + pickItem(GAP_MINUTES) * MINUTE_MS;
    const isBreak = index % 16 === 15;
    return createSet({
      id: `${stageId}-set-${index + 1}`,
      stageId,
      startsAt: formatDateTime(startsAt),
      endsAt: formatDateTime(endsAt),
      ...(isBreak ? { kind: 'break', titleHu: 'Szünet', titleEn: 'Break' } : generateContent(pickItem)),
    });
  });
}

/** A deterministic, round-the-clock programme of about six days: 400 sets fill 3 stages, and 4,000 fill 30. */
export function generatePayload(setCount: number): SchedulePayload {
  const pickItem = createItemPicker(SEED);
  const stages = Array.from({ length: Math.ceil(setCount / SETS_PER_STAGE) }, (_, index) =>
    createStage({
      id: `stage-${index + 1}`,
      nameHu: `${index + 1}. színpad`,
      nameEn: `Stage ${index + 1}`,
      sortOrder: index + 1,
      lat: 46.85 + index / 1000,
    }),
  );
  const sets = stages.flatMap((stage, index) =>
    generateStageSets(stage.id, Math.min(SETS_PER_STAGE, setCount - index * SETS_PER_STAGE), pickItem),
  );
  return createPayload({ stages, sets });
}
