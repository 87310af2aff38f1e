import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';

const COMPRESSIBLE_FILE = /\.(html|js|css|svg|txt|webmanifest)$/;

/** Writes the .br and .gz files that the server sends. */
export function createPrecompressPlugin(): Plugin {
  return {
    name: 'precompress',
    apply: 'build',
    closeBundle: {
      // After vite-plugin-pwa has written the service worker.
      order: 'post',
      async handler(error) {
        if (error) return;
        const { root, build } = this.environment.config;
        const outputDirectory = path.resolve(root, build.outDir);
        const fileNames = await readdir(outputDirectory, { recursive: true });
        for (const fileName of fileNames.filter((name) => COMPRESSIBLE_FILE.test(name))) {
          const filePath = path.join(outputDirectory, fileName);
          const content = await readFile(filePath);
          await writeFile(`${filePath}.br`, brotliCompressSync(content));
          await writeFile(`${filePath}.gz`, gzipSync(content, { level: 9 }));
        }
      },
    },
  };
}
