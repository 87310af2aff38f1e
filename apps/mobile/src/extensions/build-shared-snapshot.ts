import {
  getSetDescription,
  getSetTitle,
  getStageName,
  getStageSets,
  isAct,
  listFestivalBoundaries,
  type Language,
  type Schedule,
  type ScheduleSet,
} from '@mikor/schedule';
import { create as createQrCode } from 'qrcode';
import { createTimetableLink } from '../shared/deep-links';
import { CATALOGUES, type Catalogue } from '../shared/i18n/catalogues';
import { formatSetDuration, formatShortSetDay, formatTimeRange } from '../shared/i18n/format';
import { getStageColorIndex } from '../shared/theme/tokens';
import { buildStageEntries } from './build-stage-entries';
import { SNAPSHOT_FORMAT_VERSION, type SharedSnapshot, type SnapshotLabels, type SnapshotSet } from './snapshot-format';

function buildQrRows(url: string): string[] {
  const { data, size } = createQrCode(url).modules;
  return Array.from({ length: size }, (_, rowIndex) => data.slice(rowIndex * size, (rowIndex + 1) * size).join(''));
}

/** The share link is constant, and encoding it costs as much as a hundred sets. */
const qrRowsByUrl = new Map<string, string[]>();

function getQrRows(url: string): string[] {
  const rows = qrRowsByUrl.get(url) ?? buildQrRows(url);
  qrRowsByUrl.set(url, rows);
  return rows;
}

function buildLabels(strings: Catalogue): SnapshotLabels {
  return {
    ...strings.widget.labels,
    now: strings.tabs.now,
    next: strings.now.next,
    favourite: strings.act.favourite,
    addFavourite: strings.act.addFavourite,
    removeFavourite: strings.act.removeFavourite,
    share: strings.tabs.share,
    scanToGet: strings.share.heading,
    qrCode: strings.share.qrCode,
  };
}

function buildSnapshotSet(act: ScheduleSet, strings: Catalogue): SnapshotSet {
  return {
    setId: act.id,
    title: getSetTitle(act, strings.language),
    startsAt: act.startsAt,
    endsAt: act.endsAt,
    timeText: `${formatShortSetDay(act, strings)} ${formatTimeRange(act)}`,
    durationText: formatSetDuration(act, strings),
    genre: act.genre,
    description: getSetDescription(act, strings.language),
  };
}

export function buildSharedSnapshot(
  schedule: Schedule,
  favouriteIds: string[],
  language: Language,
  shareUrl: string,
): SharedSnapshot {
  const strings = CATALOGUES[language];
  const festivalBoundaries = listFestivalBoundaries(schedule);
  return {
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    scheduleVersion: schedule.scheduleVersion,
    language,
    favouriteIds,
    labels: buildLabels(strings),
    qrRows: getQrRows(shareUrl),
    stages: schedule.stages.map((stage) => ({
      id: stage.id,
      name: getStageName(stage, language),
      colorIndex: getStageColorIndex(schedule, stage.id),
      deepLink: createTimetableLink(stage.id),
      sets: getStageSets(schedule, stage.id)
        .filter(isAct)
        .map((act) => buildSnapshotSet(act, strings)),
      entries: buildStageEntries(schedule, stage.id, festivalBoundaries, strings),
    })),
  };
}
