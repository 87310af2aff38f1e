import { findClashingActs, isAct } from '@mikor/schedule';
import type { Programme, StoredProgramme } from '../programme';
import { diffProgrammes } from './diff-programmes';
import { parseBackup } from './plan-json';
import { reviewAndPublish, type PublishJob } from './review-and-publish';

/**
 * The acts that took the slots of the restored ones, as after a wrong answer of new-id. If their IDs were kept, the
 * next import would match them as returning sets, and the restored acts would lose their favourites without a question.
 */
function listReplacementIds(stored: StoredProgramme | undefined, backup: Programme): string[] {
  const { added, removed } = diffProgrammes(stored, backup).sets;
  const restoredActs = added.filter(isAct);
  return removed
    .filter((set) => findClashingActs(set, restoredActs).some((act) => act.stageId === set.stageId))
    .map((set) => set.id);
}

/** Publishes a backup as it is, without the checks that protect against a partial or mistyped file. */
export function restoreSchedule(job: PublishJob, document: unknown): Promise<void> {
  const programme = parseBackup(document);
  return reviewAndPublish({ ...job, options: { ...job.options, allowRemovals: true } }, (stored) => ({
    programme,
    discardedSetIds: listReplacementIds(stored, programme),
  }));
}
