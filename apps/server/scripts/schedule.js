import { buildBundle } from './bundle.js';

// Bundling the current source and running that starts faster than tsx, which intercepts every dependency's modules.
await buildBundle('cli');
await import('../dist/cli.js');
