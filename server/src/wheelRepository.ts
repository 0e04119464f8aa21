import type { Pool, QueryConfig, QueryResult, QueryResultRow } from 'pg';

import type { SharePayload } from '../../src/domain/sharePayload';
import { batchLookups } from './batchLookups';

const EXPIRY_CUTOFF_SQL = `now() - interval '1 year'`;
const MAX_INSERT_ATTEMPTS = 5;
const DELETE_BATCH_SIZE = 1000;

const INSERT_SQL = `
  INSERT INTO shared_wheels (code, payload) VALUES ($1, $2) ON CONFLICT (code) DO NOTHING`;

const SELECT_SQL = `
  SELECT code, payload FROM shared_wheels
  WHERE code = ANY ($1) AND created_at > ${EXPIRY_CUTOFF_SQL}`;

// SKIP LOCKED lets several instances delete at once without waiting for each other.
const DELETE_EXPIRED_SQL = `
  DELETE FROM shared_wheels WHERE code = ANY (ARRAY(
    SELECT code FROM shared_wheels WHERE created_at <= ${EXPIRY_CUTOFF_SQL}
    LIMIT ${DELETE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
  ))`;

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';
}

/** A method rejects with `DatabaseUnavailableError` when its query fails. */
export interface WheelRepository {
  /** Stores `payload` under an unused code and returns the code. */
  insertPayload(payload: SharePayload): Promise<string>;
  /** Returns null if `code` is unknown or expired. */
  findPayloadJson(code: string): Promise<string | null>;
  /** Deletes up to `DELETE_BATCH_SIZE` expired rows and returns their count. */
  deleteExpiredBatch(): Promise<number>;
}

export function createWheelRepository(pool: Pool, generateCode: () => string): WheelRepository {
  async function runQuery<Row extends QueryResultRow>(
    query: QueryConfig,
  ): Promise<QueryResult<Row>> {
    try {
      return await pool.query<Row>(query);
    } catch (cause) {
      throw new DatabaseUnavailableError('PostgreSQL query failed', { cause });
    }
  }

  return {
    async insertPayload(payload) {
      const payloadJson = JSON.stringify(payload);
      for (let attempt = 0; attempt < MAX_INSERT_ATTEMPTS; attempt++) {
        const code = generateCode();
        const { rowCount } = await runQuery({ text: INSERT_SQL, values: [code, payloadJson] });
        if (rowCount === 1) return code;
      }
      throw new Error(`generateCode returned ${MAX_INSERT_ATTEMPTS} codes that are all in use`);
    },

    // A round trip to PostgreSQL costs as much CPU time as the rest of a request.
    findPayloadJson: batchLookups(async (codes) => {
      const { rows } = await runQuery<{ code: string; payload: string }>({
        text: SELECT_SQL,
        values: [codes],
      });
      return new Map(rows.map((row) => [row.code, row.payload]));
    }),

    async deleteExpiredBatch() {
      const { rowCount } = await runQuery({ text: DELETE_EXPIRED_SQL });
      return rowCount ?? 0;
    },
  };
}
