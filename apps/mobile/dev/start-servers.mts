import concurrently from 'concurrently';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import ports from './ports.json' with { type: 'json' };

const API_READY_PATTERN = /API: http/;

const apiArguments = process.argv.includes('--fake')
  ? ['dev:fake-server', '--workspace=@mikor/mobile']
  : ['dev', '--workspace=@mikor/server'];

// The API starts alone, so that a database problem is the only message on the screen.
const api = spawn('npm', ['run', '--silent', ...apiArguments], { stdio: ['ignore', 'pipe', 'inherit'] });
const apiExit = once(api, 'exit');
const apiReady = new Promise((resolve) => {
  createInterface(api.stdout).on('line', (line) => {
    console.log(line);
    if (API_READY_PATTERN.test(line)) resolve(true);
  });
});
if (!(await Promise.race([apiReady, apiExit.then(() => false)]))) process.exit(1);

console.log(`Phone preview: http://localhost:${ports.preview}
Web version: http://localhost:${ports.web}
Metro: http://localhost:8081`);

const { result } = concurrently(
  [
    { name: 'preview', command: 'npm run --silent dev:preview -- --logLevel warn' },
    { name: 'web', command: 'npm run --silent dev:web -- --logLevel warn' },
    { name: 'metro', command: 'npm run --silent start -- --no-interactive' },
  ],
  { cwd: path.join(import.meta.dirname, '..'), prefix: 'name' },
);
await result.catch(() => (process.exitCode = 1));
api.kill();
