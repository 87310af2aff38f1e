import type { Instant, Language } from '@mikor/schedule';

export const SNAPSHOT_FORMAT_VERSION = 1;

/** Everything that the widgets and the watch show. All text is in `language`; all instants are epoch milliseconds. */
export interface SharedSnapshot {
  formatVersion: typeof SNAPSHOT_FORMAT_VERSION;
  scheduleVersion: number;
  language: Language;
  favouriteIds: string[];
  labels: SnapshotLabels;
  /** The share link's QR code without its quiet zone: one string per row, in which `1` is a dark module. */
  qrRows: string[];
  stages: SnapshotStage[];
}

export interface SnapshotLabels {
  now: string;
  next: string;
  /** Precedes a system timer that counts down to the end of an act. */
  timeLeft: string;
  /** Follows a system timer that counts down to the first act. */
  toFirstSet: string;
  favourite: string;
  addFavourite: string;
  removeFavourite: string;
  share: string;
  scanToGet: string;
  qrCode: string;
  nextStage: string;
  chooseStage: string;
  noActs: string;
}

interface SnapshotStage {
  id: string;
  name: string;
  /** The index into the three stage colours. */
  colorIndex: number;
  /** Opens the Timetable at this stage's column. */
  deepLink: string;
  /** The stage's acts by start time, without breaks. */
  sets: SnapshotSet[];
  /** Ascending by `startsAt`, the first of which is 0. An entry applies until the next one starts. */
  entries: SnapshotEntry[];
}

export interface SnapshotSet {
  setId: string;
  title: string;
  startsAt: Instant;
  endsAt: Instant;
  /** "Fri 21:00–22:30" */
  timeText: string;
  /** "1 h 30 min" */
  durationText: string;
  genre?: string;
  description?: string;
}

export interface SnapshotEntry {
  startsAt: Instant;
  /** `idle` is a stage without a running act during the festival. */
  kind: 'countdown' | 'act' | 'idle' | 'over';
  /** The act's title, "Break until 22:00", "Festival over", or "First set" for a countdown. */
  title: string;
  /** "until 22:30", "Get home safe", or the first act's date and time for a countdown. */
  subtitle?: string;
  /** The act's end as "22:30", for complications too small for `subtitle`. */
  endTimeText?: string;
  /** The running act; present if `kind` is `act`. */
  setId?: string;
  /** Present if `kind` is `countdown`. */
  countdownEndsAt?: Instant;
  nextSetId?: string;
  /** "22:30–00:00", preceded by the day if that is not today. */
  nextTimeText?: string;
}
