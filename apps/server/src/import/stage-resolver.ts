import type { Stage } from '@mikor/schedule';
import { CellError } from './cell';
import { toMatchKey } from './match-key';

const MAX_LISTED_STAGES = 12;

export const MERGED_CELL_HINT = 'Fill in the cell, or pass --fill-down for merged cells';

function formatStageNames(stages: Stage[]): string {
  const names = stages.slice(0, MAX_LISTED_STAGES).map((stage) => stage.nameEn);
  return names.join(', ') + (stages.length > names.length ? ', …' : '');
}

/** Returns a function from a stage's ID, or its name in either language, to its ID. */
export function createStageResolver(stages: Stage[]): (name: string) => string {
  const entries = stages.map((stage) => ({ stage, keys: [stage.nameHu, stage.nameEn, stage.id].map(toMatchKey) }));
  return (name) => {
    if (stages.some((stage) => stage.id === name)) return name;
    if (name === '') throw new CellError(`Expected a stage. ${MERGED_CELL_HINT}`);
    const key = toMatchKey(name);
    const matches = entries.filter(({ keys }) => keys.includes(key)).map(({ stage }) => stage.id);
    const [stageId, otherStageId] = matches;
    if (stageId === undefined) throw new CellError(`Expected one of the stages ${formatStageNames(stages)}`);
    if (otherStageId) throw new CellError(`Expected a stage ID, because this name fits ${matches.join(' and ')}`);
    return stageId;
  };
}
