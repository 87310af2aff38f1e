import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import releaseConfig from '../release-config.json' with { type: 'json' };
import { parseReleaseConfig } from '../src/release-config';
import { LIGHT_THEME } from '../src/shared/theme/tokens';
import { createReactNativeWebConfig } from '../vite.shared.mts';
import { createFontLicencePlugin } from './plugins/font-licence.mts';
import { createLinkPreviewPlugin, DESCRIPTION } from './plugins/link-preview.mts';
import { createPrecompressPlugin } from './plugins/precompress.mts';
import { createPreloadChunkPlugin } from './plugins/preload-chunk.mts';

/** The service worker answers only these navigations, so /download and /schedule always reach the server. */
const APP_ROUTE = /^\/(timetable|search|settings|act\/[^?]+)?(\?|$)/;

// The web version works without official links, but invalid ones fail the build.
const { publicUrl } = releaseConfig.officialLinks.length > 0 ? parseReleaseConfig(releaseConfig) : releaseConfig;

const pwaPlugin = VitePWA({
  registerType: 'autoUpdate',
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    id: '/',
    name: 'Mikor',
    short_name: 'Mikor',
    description: DESCRIPTION,
    theme_color: LIGHT_THEME.colors.background,
    background_color: LIGHT_THEME.colors.background,
    icons: [
      { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: '/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    globPatterns: ['index.html', 'assets/*'],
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
      createPreloadChunkPlugin('WebApp'),
      createLinkPreviewPlugin(publicUrl),
      createFontLicencePlugin(),
      pwaPlugin,
      createPrecompressPlugin(),
    ],
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      // The Content-Security-Policy forbids data: URLs.
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 800,
      reportCompressedSize: false,
    },
  } satisfies UserConfig),
);
