import {
  formatBudapestTime,
  getFestivalPhase,
  getSetTitle,
  getStageStatus,
  getTodayDate,
  HOUR_MS,
  MINUTE_MS,
  parseSchedule,
} from '@mikor/schedule';
import { generatePayload, samplePayload } from '@mikor/schedule/dev';
import { buildSharedSnapshot } from '../../src/extensions/build-shared-snapshot';
import { CATALOGUES } from '../../src/shared/i18n/catalogues';
import { formatIdleActivity, formatTimeRange, prefixDayUnlessToday } from '../../src/shared/i18n/format';
import { decodeQrRows } from '../support/qr-code';
import { formatAugustTime } from '../support/sample';

const SHARE_URL = 'https://mikor.example/download';
const sampleSchedule = parseSchedule(samplePayload);

function buildSampleStage(language, stageId) {
  return buildSharedSnapshot(sampleSchedule, [], language, SHARE_URL).stages.find((stage) => stage.id === stageId);
}

function findEntry(stage, instant) {
  return stage.entries.findLast((entry) => entry.startsAt <= instant);
}

function describeEntry({ kind, title, setId, endTimeText, nextSetId, nextTimeText }) {
  return ['countdown', 'over'].includes(kind)
    ? kind
    : [kind, title, setId, endTimeText, nextSetId, nextTimeText].join();
}

/** What the Now screen derives for the stage. */
function describeNow(schedule, stageId, now, strings) {
  const phase = getFestivalPhase(schedule, now);
  if (phase === 'pre') return 'countdown';
  if (phase === 'post') return 'over';
  const { activity, nextAct } = getStageStatus(schedule, stageId, now);
  const { act } = activity;
  const today = getTodayDate(schedule, now);
  return describeEntry({
    kind: act ? 'act' : 'idle',
    title: act ? getSetTitle(act, strings.language) : formatIdleActivity(activity, today, strings),
    setId: act?.id,
    endTimeText: act && formatBudapestTime(act.endsAt),
    nextSetId: nextAct?.id,
    nextTimeText: nextAct && prefixDayUnlessToday(formatTimeRange(nextAct), nextAct, today, strings),
  });
}

test.each([
  ['the sample programme', 'en', sampleSchedule],
  ['the sample programme', 'hu', sampleSchedule],
  ['a programme with overlaps', 'en', parseSchedule(generatePayload(400))],
])('for every minute of %s in %s, the entry agrees with the Now screen', (_, language, schedule) => {
  const { gatesOpenAt, lastSetEndsAt } = schedule.festival;
  const disagreements = [];

  for (const stage of buildSharedSnapshot(schedule, [], language, SHARE_URL).stages) {
    for (let now = gatesOpenAt - HOUR_MS; now <= lastSetEndsAt + HOUR_MS; now += MINUTE_MS) {
      const actual = describeEntry(findEntry(stage, now));
      const expected = describeNow(schedule, stage.id, now, CATALOGUES[language]);
      if (actual !== expected) disagreements.push({ at: new Date(now), stageId: stage.id, actual, expected });
    }
  }

  expect(disagreements.slice(0, 5)).toEqual([]);
});

test('entries start at 0, ascend, and each differs from the one before', () => {
  const { entries } = buildSampleStage('en', 'yoga-terrace');

  expect(entries[0].startsAt).toBe(0);
  entries.slice(1).forEach((entry, index) => {
    expect(entry.startsAt).toBeGreaterThan(entries[index].startsAt);
    expect({ ...entry, startsAt: 0 }).not.toEqual({ ...entries[index], startsAt: 0 });
  });
});

test('the countdown is sent as an instant', () => {
  expect(buildSampleStage('en', 'wadi').entries[0]).toMatchObject({
    subtitle: 'Wed 12 Aug, 18:00',
    countdownEndsAt: Date.parse(formatAugustTime('12T18:00')),
  });
});

test('text is in the chosen language and in Budapest time', () => {
  const stage = buildSampleStage('hu', 'yoga-terrace');

  expect(stage.name).toBe('Jógaterasz');
  expect(findEntry(stage, Date.parse(formatAugustTime('14T22:15')))).toMatchObject({
    title: 'Gongfürdő',
    subtitle: '23:00-ig',
    nextTimeText: '23:45–00:45',
  });
});

test('a set after midnight names the night', () => {
  const { sets } = buildSampleStage('en', 'oasis');

  expect(sets.find((set) => set.setId === 'moth-lantern').timeText).toBe('Fri night 02:00–04:00');
});

test.each([SHARE_URL, 'https://other.example/download'])('the QR matrix decodes to %s', (shareUrl) => {
  expect(decodeQrRows(buildSharedSnapshot(sampleSchedule, [], 'en', shareUrl).qrRows)).toBe(shareUrl);
});
