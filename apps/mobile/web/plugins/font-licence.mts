import { readFile } from 'node:fs/promises';
import type { Plugin } from 'vite';

/** The Open Font License requires its text to accompany the fonts. */
export function createFontLicencePlugin(): Plugin {
  return {
    name: 'font-licence',
    async generateBundle() {
      const source = await readFile(new URL('../../assets/fonts/LICENSE.txt', import.meta.url));
      this.emitFile({ type: 'asset', fileName: 'font-licence.txt', source });
    },
  };
}
