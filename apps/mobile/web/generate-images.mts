import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { launchChromium } from '../scripts/launch-chromium.mts';
import { en } from '../src/shared/i18n/en';
import { hu } from '../src/shared/i18n/hu';
import { LINK_PREVIEW_IMAGE } from './plugins/link-preview.mts';

const readAsset = (relativePath: string) => readFile(new URL(`../${relativePath}`, import.meta.url));
const appIcon = String(await readAsset('artwork/app-icon.svg'));
const sky = String(await readAsset('artwork/sky-dusk.svg'));
const font = (await readAsset('assets/fonts/PretendardStd-Bold.otf')).toString('base64');

/** Shrinks the shapes, not the background, into the circle that every launcher's mask keeps. */
const MASKABLE_STYLE = '<style>svg > :not([width="1024"]) { transform: scale(0.8); transform-origin: center }</style>';

const LINK_PREVIEW = `
  <style>
    @font-face { font-family: Pretendard; src: url(data:font/otf;base64,${font}) }
    main { position: absolute; left: 80px; top: 80px; color: #fff; font: 38px/1.35 Pretendard }
    h1 { margin: 0 0 8px; font: 132px/1.1 Pretendard }
  </style>
  ${sky}
  <main><h1>Mikor</h1>${hu.notice.tagline}<br>${en.notice.tagline}</main>`;

const IMAGES = [
  { fileName: 'icon-192.png', width: 192, height: 192, html: appIcon },
  { fileName: 'icon-512.png', width: 512, height: 512, html: appIcon },
  { fileName: 'icon-maskable-512.png', width: 512, height: 512, html: MASKABLE_STYLE + appIcon },
  { ...LINK_PREVIEW_IMAGE, html: LINK_PREVIEW },
];

const browser = await launchChromium();
for (const { fileName, width, height, html } of IMAGES) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`<style>svg { position: fixed; inset: 0; width: 100%; height: 100% }</style>${html}`);
  await page.screenshot({ path: path.join(import.meta.dirname, 'public', fileName) });
}
await browser.close();
