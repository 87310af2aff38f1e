import { describe, expect, test } from 'vitest';
import { samplePayload } from '../dev';
import {
  getFestivalPhase,
  getStageSets,
  getStageStatus,
  getTodayDate,
  listFestivalBoundaries,
  listStageBoundaries,
  MINUTE_MS,
  parseSchedule,
} from '../src';
import { listIds, toInstant } from './support/builders';

const schedule = parseSchedule(samplePayload);

function getState(stageId, now) {
  const { activity, nextAct } = getStageStatus(schedule, stageId, now);
  const todayDate = getTodayDate(schedule, now);
  return [getFestivalPhase(schedule, now), todayDate, activity.kind, activity.act?.id, activity.endsAt, nextAct?.id];
}

describe.each(listIds(schedule.stages))('the boundaries of %s', (stageId) => {
  const boundaries = listStageBoundaries(schedule, stageId, listFestivalBoundaries(schedule));

  test('are ascending and distinct', () => {
    expect(boundaries).toEqual([...new Set(boundaries)].sort((first, second) => first - second));
  });

  test("include every minute at which the phase, today's date or the status changes", () => {
    const changes = [];
    for (let now = toInstant('Tue 00:00'); now <= schedule.festival.lastSetEndsAt; now += MINUTE_MS) {
      if (getState(stageId, now).join() !== getState(stageId, now - MINUTE_MS).join()) changes.push(now);
    }
    expect(changes.length).toBeGreaterThan(getStageSets(schedule, stageId).length);
    expect(boundaries).toEqual(expect.arrayContaining(changes));
  });
});
