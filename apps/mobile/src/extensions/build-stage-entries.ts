import {
  formatBudapestTime,
  getFestivalPhase,
  getSetTitle,
  getStageStatus,
  getTodayDate,
  listStageBoundaries,
  type Instant,
  type Schedule,
} from '@mikor/schedule';
import type { Catalogue } from '../shared/i18n/catalogues';
import { formatDateTime, formatIdleActivity, formatTimeRange, prefixDayUnlessToday } from '../shared/i18n/format';
import type { SnapshotEntry } from './snapshot-format';

function buildEntry(schedule: Schedule, stageId: string, startsAt: Instant, strings: Catalogue): SnapshotEntry {
  const phase = getFestivalPhase(schedule, startsAt);
  if (phase === 'post')
    return { startsAt, kind: 'over', title: strings.widget.over, subtitle: strings.widget.overSubtitle };
  if (phase === 'pre') {
    const countdownEndsAt = schedule.firstAct.startsAt;
    const subtitle = formatDateTime(countdownEndsAt, strings);
    return { startsAt, kind: 'countdown', title: strings.now.firstSet, subtitle, countdownEndsAt };
  }

  const { activity, nextAct } = getStageStatus(schedule, stageId, startsAt);
  const today = getTodayDate(schedule, startsAt);
  const nextSetId = nextAct?.id;
  const nextTimeText = nextAct && prefixDayUnlessToday(formatTimeRange(nextAct), nextAct, today, strings);
  if (activity.kind !== 'act') {
    return { startsAt, kind: 'idle', title: formatIdleActivity(activity, today, strings), nextSetId, nextTimeText };
  }

  const endTimeText = formatBudapestTime(activity.act.endsAt);
  return {
    startsAt,
    kind: 'act',
    title: getSetTitle(activity.act, strings.language),
    subtitle: strings.widget.formatUntil(endTimeText),
    endTimeText,
    setId: activity.act.id,
    nextSetId,
    nextTimeText,
  };
}

/** The other fields follow from these. A generic comparison took a fifth of the build time without a JIT. */
function hasSameContent(first: SnapshotEntry, second: SnapshotEntry): boolean {
  return (
    first.setId === second.setId &&
    first.title === second.title &&
    first.nextSetId === second.nextSetId &&
    first.nextTimeText === second.nextTimeText
  );
}

/** One entry for each boundary at which the stage's widget changes. */
export function buildStageEntries(
  schedule: Schedule,
  stageId: string,
  festivalBoundaries: Instant[],
  strings: Catalogue,
): SnapshotEntry[] {
  const entries: SnapshotEntry[] = [];
  for (const startsAt of [0, ...listStageBoundaries(schedule, stageId, festivalBoundaries)]) {
    const entry = buildEntry(schedule, stageId, startsAt, strings);
    const previousEntry = entries[entries.length - 1];
    if (!previousEntry || !hasSameContent(entry, previousEntry)) entries.push(entry);
  }
  return entries;
}
