import fc from 'fast-check';

import { createFakeShareService } from '../dev/share/createFakeShareService';
import { startDatabaseProxy } from '../server/test/databaseProxy';
import { startTestServer } from '../server/test/startTestServer';
import { createSharePayload } from '../src/domain/sharePayload';
import { createHttpShareService } from '../src/services/native/httpShareService';
import { createScratchDatabase } from './database';
import { createWheel } from './factories';

// expo/fetch is a native module that implements the same standard as Node's fetch.
jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));

const payload = createSharePayload(createWheel());

async function setUpFakeService() {
  const service = createFakeShareService();
  return {
    service,
    setOutage: (isDown) => service.setFault(isDown ? 'serverError' : null),
    tearDown: async () => {},
  };
}

async function setUpHttpService() {
  const database = await createScratchDatabase();
  const proxy = await startDatabaseProxy(database.url);
  const server = await startTestServer({
    DATABASE_URL: proxy.url,
    PUBLISH_LIMIT_PER_MINUTE: '1000',
  });
  return {
    service: createHttpShareService(server.origin),
    setOutage: (isDown) => proxy.setMode(isDown ? 'reset' : 'forward'),
    async tearDown() {
      await server.stop();
      await proxy.stop();
      await database.drop();
    },
  };
}

describe.each([
  ['the fake', setUpFakeService],
  ['HTTP and PostgreSQL', setUpHttpService],
])('ShareService on %s', (_description, setUpService) => {
  let service;
  let setOutage;
  let tearDown;

  beforeAll(async () => {
    ({ service, setOutage, tearDown } = await setUpService());
  });
  afterEach(() => setOutage?.(false));
  afterAll(() => tearDown?.());

  async function expectRoundTrip(wheelOverrides) {
    const expectedPayload = createSharePayload(createWheel(wheelOverrides));
    expect(await service.fetch(await service.publish(expectedPayload))).toEqual(expectedPayload);
  }

  it('returns a code of 8 base32 characters', async () => {
    expect(await service.publish(payload)).toMatch(/^[A-Z2-7]{8}$/);
  });

  it('returns a new code for each upload', async () => {
    expect(await service.publish(payload)).not.toBe(await service.publish(payload));
  });

  it.each([
    ['NUL', 'a\0b'],
    ['lone surrogates', '\uDC00 \uD83D'],
    ['emoji', '👩🏽‍🚀 🇯🇵'],
    ['Chinese and Arabic', '抽奖 مرحبا'],
    ['quotes and backslashes', `'"\\u0000 $1`],
    ['a decomposed accent', 'Chloe\u0301'],
  ])('preserves a name with %s', async (_kind, name) => {
    await expectRoundTrip({ name, options: [name, 'Ben'] });
  });

  it('preserves the largest payload', async () => {
    const option = { name: '\0'.repeat(40), icon: 'a'.repeat(64), weight: 999.9, maxWins: 999 };
    await expectRoundTrip({ name: '\0'.repeat(60), options: Array(100).fill(option) });
  });

  it('preserves names of arbitrary UTF-16 code units', async () => {
    const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((value) => String.fromCharCode(value));
    const name = fc.string({ unit: codeUnit, maxLength: 39 }).map((text) => `A${text}`);
    const names = fc.array(name, { minLength: 2, maxLength: 100 });
    await fc.assert(fc.asyncProperty(names, (options) => expectRoundTrip({ options })));
  });

  it('returns the right payload to each of many concurrent callers', async () => {
    await Promise.all(
      Array.from({ length: 50 }, (_, index) => expectRoundTrip({ name: `Wheel ${index}` })),
    );
  });

  it.each(['AAAAAAAA', '../w', ''])('rejects the code %p with notFound', async (code) => {
    await expect(service.fetch(code)).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('rejects an invalid payload with refused', async () => {
    await expect(service.publish({ ...payload, options: [] })).rejects.toMatchObject({
      reason: 'refused',
    });
  });

  it('rejects publish with refused during an outage', async () => {
    setOutage(true);
    await expect(service.publish(payload)).rejects.toMatchObject({ reason: 'refused' });
  });

  it('rejects fetch with refused until an outage ends', async () => {
    const code = await service.publish(payload);
    setOutage(true);
    await expect(service.fetch(code)).rejects.toMatchObject({ reason: 'refused' });
    setOutage(false);
    expect(await service.fetch(code)).toEqual(payload);
  });
});
