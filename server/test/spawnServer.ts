import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import packageJson from '../package.json';

export interface ServerProcess {
  readonly child: ChildProcess;
  /** Resolves with the exit code, or with null if a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  /** Returns what the process has written to stdout and stderr. */
  getOutput(): string;
  /** Resolves once the server listens, and rejects if it exits first. */
  waitForOrigin(): Promise<string>;
}

/** Runs the command of `npm start` on a free loopback port, with `variables` as its settings. */
export function spawnServer(variables: Record<string, string>): ServerProcess {
  const nodeArguments = packageJson.scripts.start.replace('exec node ', '').split(' ');
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...variables },
  });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  async function waitForOrigin(): Promise<string> {
    for (;;) {
      const origin = /Server listening at ([^"]+)"/.exec(output)?.[1];
      if (origin) return origin;
      const hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exitCode.then(() => true),
      ]);
      if (hasExited) throw new Error(`The server exited before listening:\n${output}`);
    }
  }

  return { child, exitCode, getOutput: () => output, waitForOrigin };
}
