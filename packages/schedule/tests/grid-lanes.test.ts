import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSchedule } from '../dev';
import { computeDayLayout } from '../src';
import { scheduleArbitrary } from './support/arbitraries';
import { createAct } from './support/builders';

function listColumns(schedule) {
  return schedule.days.flatMap((day) => computeDayLayout(schedule, day).columns);
}

function computeActBlocks(...sets) {
  return listColumns(createSchedule({ sets }))[0].blocks.filter((block) => block.act);
}

describe('assignLanes', () => {
  test('puts overlapping acts side by side, and gives the next act the full width', () => {
    const blocks = computeActBlocks(
      createAct('long', 'Fri 20:00', 'Fri 23:00'),
      createAct('first', 'Fri 20:30', 'Fri 21:00'),
      createAct('second', 'Fri 21:00', 'Fri 23:00'),
      createAct('later', 'Fri 23:00', 'Fri 23:30'),
    );
    expect(blocks).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 1, laneCount: 2 },
      { laneIndex: 0, laneCount: 1 },
    ]);
  });

  test('lets a short act cover the top of a long one', () => {
    const blocks = computeActBlocks(
      createAct('short', 'Fri 20:00', 'Fri 20:05'),
      createAct('long', 'Fri 20:05', 'Fri 21:00'),
    );
    expect(blocks).toMatchObject([
      { laneCount: 1, coveredHeight: 0 },
      { laneCount: 1, coveredHeight: 14 },
    ]);
  });

  test.each(['Fri 20:05', 'Fri 20:06'])('puts a short act at %s beside the short act before it', (start) => {
    const blocks = computeActBlocks(
      createAct('first', 'Fri 20:00', 'Fri 20:05'),
      createAct('second', start, 'Fri 20:10'),
    );
    expect(blocks).toMatchObject([
      { laneIndex: 0, laneCount: 2 },
      { laneIndex: 1, laneCount: 2, coveredHeight: 0 },
    ]);
  });
});

describe('in any column', () => {
  function overlapHorizontally(first, second) {
    return (
      first.laneIndex * second.laneCount < (second.laneIndex + 1) * first.laneCount &&
      second.laneIndex * first.laneCount < (first.laneIndex + 1) * second.laneCount
    );
  }

  /** `blocksAbove` are the earlier blocks that share some of the width of `block`. */
  function assertForEachBlock(assertBlock) {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        for (const { blocks } of listColumns(schedule)) {
          blocks.forEach((block, index) => {
            const blocksAbove = blocks.slice(0, index).filter((earlier) => overlapHorizontally(earlier, block));
            assertBlock(block, blocksAbove);
          });
        }
      }),
    );
  }

  test('each lane lies inside the column', () => {
    assertForEachBlock((block) => expect(block.laneIndex).toBeLessThan(block.laneCount));
  });

  test('blocks that overlap in time share no width', () => {
    assertForEachBlock((block, blocksAbove) => {
      expect(blocksAbove.filter((above) => above.endsAt > block.startsAt)).toEqual([]);
    });
  });

  test('each act keeps 24 px that no earlier block covers', () => {
    assertForEachBlock((block, blocksAbove) => {
      if (!block.act) return;
      const uncoveredTop = block.top + block.coveredHeight;
      expect(blocksAbove.filter((above) => above.top + above.height > uncoveredTop)).toEqual([]);
      expect(block.height - block.coveredHeight).toBeGreaterThanOrEqual(24);
    });
  });
});
