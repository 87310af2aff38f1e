import { defineConfig, mergeConfig, type Rolldown, type UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import releaseConfig from '../release-config.json' with { type: 'json' };
import { createReactNativeWebConfig } from '../vite.shared.mts';
import { createFontLicencePlugin } from './plugins/font-licence.mts';
import { createLinkPreviewPlugin, DESCRIPTION } from './plugins/link-preview.mts';
import { createPrecompressPlugin } from './plugins/precompress.mts';
import { createFirstScreenPlugin } from './plugins/first-screen.mts';

/** The service worker answers only these navigations, so /download and /schedule always reach the server. */
const APP_ROUTE = /^\/(timetable|search|settings|act\/[^?]+)?(\?|$)/;

/**
 * In order of priority; each group also takes its modules' imports. The browser compiles the chunks in parallel,
 * and the libraries' chunks stay cached across deployments that use the same exports.
 */
const CHUNK_GROUPS: Rolldown.CodeSplittingGroup[] = [
  { name: 'react', test: /node_modules[\\/]react(-dom)?[\\/]/ },
  { name: 'navigation', test: /node_modules[\\/]@react-navigation[\\/]/ },
  { name: 'entry', tags: ['$initial'] },
  { name: 'WebApp', test: /WebApp\.tsx$/ },
];

const pwaPlugin = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    id: '/',
    name: 'Mikor',
    short_name: 'Mikor',
    description: DESCRIPTION,
    theme_color: '#FFFFFF',
    background_color: '#FFFFFF',
    icons: [
      { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['index.html', 'icon-192.png', 'assets/*.{js,css,svg,woff2}'],
    navigateFallbackAllowlist: [APP_ROUTE],
    inlineWorkboxRuntime: true,
    skipWaiting: true,
    clientsClaim: true,
  },
});

export default defineConfig(
  mergeConfig(createReactNativeWebConfig(false), {
    root: import.meta.dirname,
    plugins: [
      createFirstScreenPlugin('WebApp'),
      createLinkPreviewPlugin(releaseConfig.publicUrl),
      createFontLicencePlugin(),
      pwaPlugin,
      createPrecompressPlugin(),
    ],
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      // The Content-Security-Policy forbids data: URLs.
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      rolldownOptions: {
        checks: { pluginTimings: false },
        // Otherwise react-native-web's index puts FlatList and TextInput, which only lazy screens use, in the first chunk.
        experimental: { lazyBarrel: true },
        output: { codeSplitting: { groups: CHUNK_GROUPS } },
      },
    },
  } satisfies UserConfig),
);
