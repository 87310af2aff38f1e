import type { Plugin } from 'vite';

/** Has the browser download a dynamically imported chunk in parallel with the entry script, not after it. */
export function createPreloadChunkPlugin(chunkName: string): Plugin {
  return {
    name: 'preload-chunk',
    apply: 'build',
    transformIndexHtml(html, { bundle = {} }) {
      const chunk = Object.values(bundle).find((output) => output.type === 'chunk' && output.name === chunkName);
      if (chunk?.type !== 'chunk') throw new Error(`The bundle has no chunk named ${chunkName}`);
      return [chunk.fileName, ...chunk.imports]
        .filter((fileName) => !html.includes(fileName))
        .map((fileName) => ({
          tag: 'link',
          attrs: { rel: 'modulepreload', crossorigin: true, href: `/${fileName}` },
          injectTo: 'head',
        }));
    },
  };
}
