import { buildBundle } from './bundle.js';

await Promise.all([buildBundle('server'), buildBundle('cli')]);
