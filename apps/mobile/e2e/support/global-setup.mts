import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { buildWeb } from '../../web/build-web.mts';

/** Builds once for all workers, which inherit WEB_DIRECTORY. Returns the teardown function. */
export default async function setUpBuild() {
  const webDirectory = await mkdtemp(path.join(os.tmpdir(), 'mikor-web-'));
  await buildWeb(webDirectory);
  process.env.WEB_DIRECTORY = webDirectory;
  return () => rm(webDirectory, { recursive: true });
}
