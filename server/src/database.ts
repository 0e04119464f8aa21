import { Pool } from 'pg';

/** Applies to connecting and to a query, so a request fails before the app's 8 s timeout. */
const TIMEOUT_MS = 3000;

/**
 * PostgreSQL runs the statements of one query in one transaction. The lock serializes instances
 * that start together, since IF NOT EXISTS alone is subject to a race.
 *
 * `payload` is JSON text because jsonb rejects \u0000 and lone surrogates, which a name may hold.
 */
const CREATE_SCHEMA_SQL = `
  SELECT pg_advisory_xact_lock(hashtext('shared_wheels'));
  CREATE TABLE IF NOT EXISTS shared_wheels (
    code text COLLATE "C" PRIMARY KEY,
    payload text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX IF NOT EXISTS shared_wheels_created_at_index ON shared_wheels (created_at);
`;

export function createPool(databaseUrl: string): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    statement_timeout: TIMEOUT_MS,
    // statement_timeout is enforced by PostgreSQL, so it cannot cover a stalled network.
    query_timeout: TIMEOUT_MS,
    // An idle connection to an unresponsive host must not keep a stopped process alive.
    allowExitOnIdle: true,
  });
}

export async function createSchema(pool: Pool): Promise<void> {
  const { rows } = await pool.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') throw new Error(`server_encoding must be UTF8, received ${encoding}`);
  await pool.query(CREATE_SCHEMA_SQL);
}
