// Rewrites snapshot.json after a change to `buildSharedSnapshot` or to its text. Run Prettier afterwards.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSnapshotVector } from './build-snapshot-vector';

writeFileSync(join(__dirname, 'snapshot.json'), `${JSON.stringify(buildSnapshotVector(), null, 2)}\n`);
