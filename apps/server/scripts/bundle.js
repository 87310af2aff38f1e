import { mkdir, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const PACKAGE_DIRECTORY = join(import.meta.dirname, '..');
const ENTRY_POINTS = { server: 'src/main.ts', cli: 'src/cli/main.ts' };

/** Compiles an entry point into `dist/<name>.js`. Dependencies stay external, except the domain's TypeScript. */
export async function buildBundle(name) {
  const { outputFiles } = await build({
    absWorkingDir: PACKAGE_DIRECTORY,
    entryPoints: [ENTRY_POINTS[name]],
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    alias: { '@mikor/schedule': '../../packages/schedule/src/index.ts' },
    write: false,
  });
  const outputPath = join(PACKAGE_DIRECTORY, 'dist', `${name}.js`);
  // A rename is atomic, so a command that starts at the same time never loads half a file.
  const temporaryPath = `${outputPath}.${process.pid}`;
  await mkdir(join(PACKAGE_DIRECTORY, 'dist'), { recursive: true });
  await writeFile(temporaryPath, outputFiles[0].contents);
  await rename(temporaryPath, outputPath);
}
