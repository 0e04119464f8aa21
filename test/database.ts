import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, type QueryResultRow } from 'pg';

/** Debian authenticates local users on its Unix socket; Homebrew trusts localhost. */
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
const LOCAL_URL = `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(LOCAL_HOST)}/postgres`;

export interface ScratchDatabase {
  readonly url: string;
  /** Runs `sql` on a connection of its own and returns the rows. */
  query(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
  drop(): Promise<void>;
}

async function runQuery(url: string, sql: string, values?: unknown[]): Promise<QueryResultRow[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the server at `DATABASE_URL`, or on the local one if unset. */
export async function createScratchDatabase(encoding = 'UTF8'): Promise<ScratchDatabase> {
  const serverUrl = process.env.DATABASE_URL || LOCAL_URL;
  const name = `spinlight_test_${randomBytes(6).toString('hex')}`;
  try {
    await runQuery(
      serverUrl,
      `CREATE DATABASE ${name} TEMPLATE template0 ENCODING '${encoding}' LOCALE 'C'`,
    );
  } catch (cause) {
    throw new Error(
      `Cannot create a scratch database in PostgreSQL (${String(cause)}). Start PostgreSQL and ` +
        'give your user a role with CREATEDB, or set DATABASE_URL to a server that has one.',
      { cause },
    );
  }

  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return {
    url: url.href,
    query: (sql, values) => runQuery(url.href, sql, values),
    async drop() {
      await runQuery(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
