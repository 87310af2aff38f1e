import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../../vite.shared.mts';
import ports from '../ports.json' with { type: 'json' };

export default defineConfig(
  mergeConfig(createReactNativeWebConfig(true), {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/web',
    clearScreen: false,
    server: { port: ports.web, strictPort: true, proxy: { '/schedule': `http://localhost:${ports.api}` } },
  }),
);
