import { defineConfig, mergeConfig } from 'vite';
import { createReactNativeWebConfig } from '../../vite.shared.mts';
import { API_PORT, WEB_PORT } from '../addresses';

export default defineConfig(
  mergeConfig(createReactNativeWebConfig(true), {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/web',
    clearScreen: false,
    server: { port: WEB_PORT, strictPort: true, proxy: { '/schedule': `http://localhost:${API_PORT}` } },
  }),
);
