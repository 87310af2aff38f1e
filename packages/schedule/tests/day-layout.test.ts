import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSchedule, createSet } from '../dev';
import { computeDayLayout, getStageSets, isAct, isRunning, MINUTE_MS } from '../src';
import { scheduleArbitrary } from './support/arbitraries';
import { createAct, createBreak, toInstant } from './support/builders';

function computeLayout(sets, dayIndex = 0) {
  const schedule = createSchedule({ sets });
  return computeDayLayout(schedule, schedule.days[dayIndex]);
}

function computeOasisBlocks(sets, dayIndex = 0) {
  return computeLayout(sets, dayIndex).columns[0].blocks;
}

describe('computeDayLayout', () => {
  test('has a column for each stage, also without sets', () => {
    const { columns } = computeLayout([createSet({ stageId: 'wadi' })]);
    expect(columns.map(({ stage, blocks }) => [stage.id, blocks.length])).toEqual([
      ['oasis', 0],
      ['wadi', 1],
      ['yoga-terrace', 0],
    ]);
  });

  test("draws 2 px per minute from the day's first start to its last end, past midnight", () => {
    const layout = computeLayout([
      createAct('early', 'Fri 22:00', 'Fri 23:00', { stageId: 'wadi' }),
      createAct('late', 'Fri 23:30', 'Sat 01:00'),
    ]);
    expect(layout.columns[0].blocks).toMatchObject([{ act: { id: 'late' }, top: 180, height: 180 }]);
    expect(layout.height).toBe(360);
  });

  test('has a gridline at each quarter hour of the clock', () => {
    const { gridlines } = computeLayout([createAct('act', 'Fri 23:40', 'Sat 00:15')]);
    expect(gridlines).toEqual([
      { instant: toInstant('Fri 23:45'), top: 10, isFullHour: false },
      { instant: toInstant('Sat 00:00'), top: 40, isFullHour: true },
      { instant: toInstant('Sat 00:15'), top: 70, isFullHour: false },
    ]);
  });

  test('draws a break record and an unrecorded gap alike', () => {
    const blocks = computeOasisBlocks([
      createAct('first', 'Fri 20:00', 'Fri 21:00'),
      createBreak('recorded', 'Fri 21:00', 'Fri 21:30'),
      createAct('second', 'Fri 21:35', 'Fri 22:00'),
    ]);
    expect(blocks.slice(1, 3)).toMatchObject([
      { act: undefined, top: 120, height: 60 },
      { act: undefined, top: 180, height: 10 },
    ]);
  });

  test('draws no gap while a longer act is running', () => {
    const blocks = computeOasisBlocks([
      createAct('long', 'Fri 10:00', 'Fri 18:00'),
      createAct('first', 'Fri 11:00', 'Fri 12:00'),
      createAct('second', 'Fri 14:00', 'Fri 15:00'),
    ]);
    expect(blocks.map((block) => block.act?.id)).toEqual(['long', 'first', 'second']);
  });

  test('extends a short act to 24 px from its true top, and the grid with it', () => {
    const layout = computeLayout([
      createAct('long', 'Fri 20:00', 'Fri 21:00'),
      createAct('short', 'Fri 21:00', 'Fri 21:05'),
    ]);
    expect(layout.columns[0].blocks[1]).toMatchObject({ top: 120, height: 24 });
    expect(layout.height).toBe(144);
  });

  describe('where two days overlap', () => {
    const sets = [
      createAct('friday', 'Sat 04:00', 'Sat 08:00'),
      createAct('saturday-wadi', 'Sat 07:00', 'Sat 09:00', { stageId: 'wadi' }),
      createAct('saturday', 'Sat 10:00', 'Sat 11:00'),
    ];

    test("clips the previous day's set, with no break after it", () => {
      expect(computeOasisBlocks(sets, 1)).toMatchObject([
        { act: { id: 'friday' }, top: 0, height: 120 },
        { act: { id: 'saturday' } },
      ]);
    });

    test("clips the next day's set", () => {
      const { blocks } = computeLayout(sets).columns[1];
      expect(blocks).toMatchObject([{ act: { id: 'saturday-wadi' }, top: 360, height: 120 }]);
    });
  });
});

describe('in any layout', () => {
  function assertForEachColumn(assertColumn) {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        for (const day of schedule.days) {
          const { columns, height } = computeDayLayout(schedule, day);
          for (const { stage, blocks } of columns) {
            assertColumn({ blocks, day, height, sets: getStageSets(schedule, stage.id) });
          }
        }
      }),
    );
  }

  test("each act within the day's range is drawn once, at its true top", () => {
    assertForEachColumn(({ blocks, day, sets }) => {
      const acts = sets.filter((set) => isAct(set) && set.startsAt < day.endsAt && day.startsAt < set.endsAt);
      expect(blocks.filter((block) => block.act).map((block) => [block.act.id, block.top])).toEqual(
        acts.map((act) => [act.id, Math.max(0, (act.startsAt - day.startsAt) / MINUTE_MS) * 2]),
      );
    });
  });

  test('each block lies inside the grid', () => {
    assertForEachColumn(({ blocks, height }) => {
      expect(blocks.filter((block) => block.top < 0 || block.top + block.height > height)).toEqual([]);
    });
  });

  test('the keys of a column are distinct', () => {
    assertForEachColumn(({ blocks }) => {
      expect(new Set(blocks.map((block) => block.key)).size).toBe(blocks.length);
    });
  });

  test("the blocks cover all time between a stage's sets of that day", () => {
    assertForEachColumn(({ blocks, day, sets }) => {
      const setEnds = sets.filter((set) => set.festivalDay === day.date).map((set) => set.endsAt);
      const innerEnds = setEnds.filter((endsAt) => endsAt < Math.max(...setEnds));
      expect(innerEnds.filter((endsAt) => !blocks.some((block) => isRunning(block, endsAt)))).toEqual([]);
    });
  });
});
