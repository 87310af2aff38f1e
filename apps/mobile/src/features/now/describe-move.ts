import {
  formatBudapestTime,
  getStageName,
  type IsoDate,
  type Schedule,
  type ScheduleSet,
  type SeenAct,
} from '@mikor/schedule';
import type { Catalogue } from '../../shared/i18n/catalogues';
import { formatShortSetDay, formatTimeRange } from '../../shared/i18n/format';

export interface MoveDescription {
  previousText: string;
  currentText: string;
  /** The time or the stage, if it did not change. */
  unchangedText?: string;
}

/** The old and new values of a moved or restaged act, with only as much detail as tells them apart. */
export function describeMove(
  schedule: Schedule,
  previous: SeenAct,
  current: ScheduleSet,
  today: IsoDate,
  strings: Catalogue,
): MoveDescription {
  const showsDay = previous.festivalDay !== today || current.festivalDay !== today;
  const showsEnd = previous.endsAt - previous.startsAt !== current.endsAt - current.startsAt;

  function formatTime(act: SeenAct): string {
    const time = showsEnd ? formatTimeRange(act) : formatBudapestTime(act.startsAt);
    return showsDay ? `${formatShortSetDay(act, strings)} ${time}` : time;
  }

  function formatStage(act: SeenAct): string {
    // The update may have removed the old stage.
    const stage = schedule.stagesById.get(act.stageId);
    return stage ? getStageName(stage, strings.language) : strings.changes.removedStage;
  }

  if (previous.stageId === current.stageId) {
    return {
      previousText: formatTime(previous),
      currentText: formatTime(current),
      unchangedText: formatStage(current),
    };
  }
  if (previous.startsAt === current.startsAt && !showsEnd) {
    return {
      previousText: formatStage(previous),
      currentText: formatStage(current),
      unchangedText: formatTime(current),
    };
  }
  return {
    previousText: `${formatTime(previous)}, ${formatStage(previous)}`,
    currentText: `${formatTime(current)}, ${formatStage(current)}`,
  };
}
