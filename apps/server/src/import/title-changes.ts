import { UserError } from '../user-error';
import { formatSet, formatTitle } from './format-set';
import { TITLE_CHANGE_POLICIES, type ImportOptions } from './options';
import type { TitleChange } from './plan-table';
import { formatSection } from './preview';
import type { Terminal } from './terminal';

const OPTION_HINT =
  'Pass --title-change keep-id if these are the same acts, so that their favourites stay, or --title-change new-id ' +
  'if they are other acts. Without --yes and --dry-run, the command asks about each.';

function formatChange({ rowNumber, before, after }: TitleChange): string {
  return `Row ${rowNumber}: ${formatTitle(before)} → ${formatSet(after)}`;
}

/** Returns the changes that keep the ID of the old set. */
export async function resolveTitleChanges(
  changes: TitleChange[],
  options: ImportOptions,
  terminal: Terminal,
): Promise<TitleChange[]> {
  if (options.titleChange) return options.titleChange === 'keep-id' ? changes : [];

  const summary = [...formatSection('New titles in the slots of old ones', changes.map(formatChange)), OPTION_HINT];
  if (options.dryRun) {
    terminal.print([...summary, 'This preview shows them as other acts.'].join('\n'));
    return [];
  }
  if (options.yes) throw new UserError(['Nothing was published.', ...summary].join('\n'));

  const keptChanges: TitleChange[] = [];
  for (const change of changes) {
    const question = `${formatChange(change)}\nIs this the same act (keep-id) or another one (new-id)?`;
    if ((await terminal.choose(question, TITLE_CHANGE_POLICIES)) === 'keep-id') keptChanges.push(change);
  }
  return keptChanges;
}
