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
import { shallow } from 'zustand/vanilla/shallow';
import type { Catalogue } from '../shared/i18n/catalogues';
import { formatDateTime, formatIdleActivity, formatTimeRange, prefixDayUnlessToday } from '../shared/i18n/format';
import type { SnapshotEntry } from './snapshot-format';

type EntryContent = Omit<SnapshotEntry, 'startsAt'>;

function getEntryContent(schedule: Schedule, stageId: string, instant: Instant, strings: Catalogue): EntryContent {
  const phase = getFestivalPhase(schedule, instant);
  if (phase === 'post') return { kind: 'over', title: strings.widget.over, subtitle: strings.widget.overSubtitle };
  if (phase === 'pre') {
    const countdownEndsAt = schedule.firstAct.startsAt;
    const subtitle = formatDateTime(countdownEndsAt, strings);
    return { kind: 'countdown', title: strings.now.firstSet, subtitle, countdownEndsAt };
  }

  const { activity, nextAct } = getStageStatus(schedule, stageId, instant);
  const today = getTodayDate(schedule, instant);
  const nextSetId = nextAct?.id;
  const nextTimeText = nextAct && prefixDayUnlessToday(formatTimeRange(nextAct), nextAct, today, strings);
  if (activity.kind !== 'act') {
    return { kind: 'idle', title: formatIdleActivity(activity, today, strings), nextSetId, nextTimeText };
  }

  const endTimeText = formatBudapestTime(activity.act.endsAt);
  return {
    kind: 'act',
    title: getSetTitle(activity.act, strings.language),
    subtitle: strings.widget.formatUntil(endTimeText),
    endTimeText,
    setId: activity.act.id,
    nextSetId,
    nextTimeText,
  };
}

/** One entry for each boundary at which the stage's widget changes. */
export function buildStageEntries(
  schedule: Schedule,
  stageId: string,
  festivalBoundaries: Instant[],
  strings: Catalogue,
): SnapshotEntry[] {
  const entries: SnapshotEntry[] = [];
  let previousContent: EntryContent | undefined;
  for (const startsAt of [0, ...listStageBoundaries(schedule, stageId, festivalBoundaries)]) {
    const content = getEntryContent(schedule, stageId, startsAt, strings);
    if (!shallow(content, previousContent)) entries.push({ startsAt, ...content });
    previousContent = content;
  }
  return entries;
}
