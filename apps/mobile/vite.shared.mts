import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-qrcode-svg ships JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Without this Babel plugin, Reanimated cannot see which shared values a style reads. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /['"]worklet['"]|useAnimated(Style|ScrollHandler)/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        // The dev server's dependency scan passes TypeScript sources before their types are stripped.
        parserOpts: { plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

/** What React Native code needs in order to run in a browser. */
export function createReactNativeWebConfig(isDevelopment: boolean): UserConfig {
  const define = { __DEV__: String(isDevelopment), global: 'globalThis' };
  return {
    plugins: [react(), workletsPlugin],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
    build: { rolldownOptions: { moduleTypes: MODULE_TYPES } },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
  };
}
