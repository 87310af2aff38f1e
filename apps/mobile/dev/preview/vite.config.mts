import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../../vite.shared.mts';
import ports from '../ports.json' with { type: 'json' };

export default defineConfig(({ command }) =>
  mergeConfig(createReactNativeWebConfig(command === 'serve'), {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/preview',
    clearScreen: false,
    server: { port: ports.preview, strictPort: true, proxy: { '/schedule': `http://localhost:${ports.api}` } },
  }),
);
