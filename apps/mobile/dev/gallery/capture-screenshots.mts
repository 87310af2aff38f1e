import { LANGUAGES } from '@mikor/schedule';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { build, preview } from 'vite';
import { launchChromium } from '../../scripts/launch-chromium.mts';
import { GALLERY_STATES } from './gallery-states';

const { values: options } = parseArgs({
  options: {
    /** A regular expression over `STATE.THEME.LANGUAGE`. */
    only: { type: 'string', default: '' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    /** A payload file to show instead of the sample. */
    payload: { type: 'string' },
    /** More query parameters of the gallery, such as `now=ISO&favourites=ID,ID`. */
    query: { type: 'string', default: '' },
    output: { type: 'string', default: path.join(import.meta.dirname, '../../screenshots') },
  },
});

const PAYLOAD_PATH = '/payload.json';
const SETTLE_DELAY_MS = 400;

const resolveUserPath = (userPath: string) => path.resolve(process.env.INIT_CWD ?? '', userPath);
const viteConfig = {
  configFile: path.join(import.meta.dirname, '../preview/vite.config.mts'),
  logLevel: 'error',
} as const;
await build(viteConfig);
const server = await preview({ ...viteConfig, preview: { port: 0 } });
const browser = await launchChromium();

async function captureState(stateName: string, colorScheme: 'light' | 'dark', language: string) {
  const name = `${stateName}.${colorScheme}.${language}`;
  if (!new RegExp(options.only).test(name)) return;
  const viewport = { width: Number(options.width), height: Number(options.height) };
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2, hasTouch: true });
  page.on('pageerror', (error) => console.error(`${name}: ${error.message}`));

  const query = new URLSearchParams(`state=${stateName}&language=${language}&${options.query}`);
  const { payload } = options;
  if (payload) {
    query.set('payload', PAYLOAD_PATH);
    await page.route(`**${PAYLOAD_PATH}`, (route) => route.fulfill({ path: resolveUserPath(payload) }));
  }
  await page.goto(`${server.resolvedUrls?.local[0]}?${query}`);
  await page.waitForSelector('body[data-ready]', { state: 'attached' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: path.join(resolveUserPath(options.output), `${name}.png`) });
  await page.close();
}

try {
  for (const stateName of Object.keys(GALLERY_STATES)) {
    const colorSchemes = ['light', 'dark'] as const;
    await Promise.all(
      colorSchemes.flatMap((scheme) => LANGUAGES.map((language) => captureState(stateName, scheme, language))),
    );
  }
  console.log(`Screenshots: ${resolveUserPath(options.output)}`);
} finally {
  await browser.close();
  await server.close();
}
