import { readServerConfig } from '../src/config';
import { startServer } from '../src/http/start-server';

export interface TestServer {
  /** For example `http://127.0.0.1:41234`. */
  origin: string;
  logLines: string[];
  stop(): Promise<void>;
}

/** Starts the production server in this process, on a free loopback port. `environment` needs DATABASE_URL. */
export async function startTestServer(environment: NodeJS.ProcessEnv): Promise<TestServer> {
  const logLines: string[] = [];
  const appendLine = (line: string) => logLines.push(line);
  const config = readServerConfig({ HOST: '127.0.0.1', PORT: '0', ...environment });
  const server = await startServer(config, { info: appendLine, error: appendLine });
  return { origin: `http://127.0.0.1:${server.port}`, logLines, stop: server.stop };
}
