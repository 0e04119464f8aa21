import { createSharePayload } from '../../src/domain/sharePayload';
import { createScratchDatabase } from '../../test/database';
import { createWheel } from '../../test/factories';
import { createPool, createSchema } from './database';
import { generateShortCode } from './shortCode';
import { createWheelRepository } from './wheelRepository';

const payload = createSharePayload(createWheel());
let database;
let pool;
let repository;

beforeAll(async () => {
  database = await createScratchDatabase();
  pool = createPool(database.url);
  await createSchema(pool);
  repository = createWheelRepository(pool, generateShortCode);
});
beforeEach(() => pool?.query('TRUNCATE shared_wheels'));
afterAll(async () => {
  await pool?.end();
  await database?.drop();
});

function insertRow(code, age = '0') {
  return pool.query(`INSERT INTO shared_wheels VALUES ($1, '"existing"', now() - $2::interval)`, [
    code,
    age,
  ]);
}

describe('insertPayload', () => {
  it('stores only the code, the payload and the creation time', async () => {
    const code = await repository.insertPayload(payload);
    const { rows } = await pool.query('SELECT * FROM shared_wheels');
    expect(rows).toEqual([
      { code, payload: JSON.stringify(payload), created_at: expect.any(Date) },
    ]);
  });

  it('takes another code after a collision and keeps the existing row', async () => {
    await insertRow('AAAAAAAA');
    const generateCode = jest.fn().mockReturnValueOnce('AAAAAAAA').mockReturnValue('BBBBBBBB');
    const code = await createWheelRepository(pool, generateCode).insertPayload(payload);
    expect(code).toBe('BBBBBBBB');
    expect(await repository.findPayloadJson('AAAAAAAA')).toBe('"existing"');
  });

  it('rejects when every attempt collides', async () => {
    await insertRow('AAAAAAAA');
    const collidingRepository = createWheelRepository(pool, () => 'AAAAAAAA');
    await expect(collidingRepository.insertPayload(payload)).rejects.toThrow('all in use');
  });
});

describe('findPayloadJson', () => {
  it('returns a row that is 364 days old', async () => {
    await insertRow('AAAAAAAA', '364 days');
    expect(await repository.findPayloadJson('AAAAAAAA')).toBe('"existing"');
  });

  it('returns null for an expired row that is not yet deleted', async () => {
    await insertRow('AAAAAAAA', '1 year 1 second');
    expect(await repository.findPayloadJson('AAAAAAAA')).toBeNull();
  });
});

describe('deleteExpiredBatch', () => {
  it('deletes only the rows older than a year', async () => {
    await insertRow('AAAAAAAA', '1 year 1 second');
    await insertRow('BBBBBBBB', '364 days');
    await repository.deleteExpiredBatch();
    expect((await pool.query('SELECT code FROM shared_wheels')).rows).toEqual([
      { code: 'BBBBBBBB' },
    ]);
  });
});
