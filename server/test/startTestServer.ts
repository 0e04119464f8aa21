import { parseConfig } from '../src/config';
import { startServer, type RunningServer } from '../src/startServer';

/** Starts the service in this process on a free loopback port, with `variables` as its settings. */
export function startTestServer(variables: Record<string, string>): Promise<RunningServer> {
  return startServer(parseConfig({ PORT: '0', LOG_LEVEL: 'silent', ...variables }));
}
