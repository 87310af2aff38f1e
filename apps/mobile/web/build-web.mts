import path from 'node:path';
import { build, type BuildOptions } from 'vite';

/** The production build, for tests and benchmarks that must leave dist/ alone. */
export async function buildWeb(outputDirectory: string, options: BuildOptions = {}): Promise<void> {
  await build({
    configFile: path.join(import.meta.dirname, 'vite.config.mts'),
    logLevel: 'error',
    build: { ...options, outDir: outputDirectory },
  });
}
