import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../../vite.shared.mts';
import { API_PORT, PREVIEW_PORT } from '../addresses';

export default defineConfig(({ command }) =>
  mergeConfig(createReactNativeWebConfig(command === 'serve'), {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/preview',
    clearScreen: false,
    server: { port: PREVIEW_PORT, strictPort: true, proxy: { '/schedule': `http://localhost:${API_PORT}` } },
  }),
);
