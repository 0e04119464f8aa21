import { createSharePayload } from '../../src/domain/sharePayload';
import { createScratchDatabase } from '../../test/database';
import { createWheel } from '../../test/factories';
import { fetchPage, postPayload, publishPayload } from '../test/requests';
import { startTestServer } from '../test/startTestServer';

const payload = createSharePayload(createWheel());
let database;
let server;

beforeAll(async () => {
  database = await createScratchDatabase();
});
afterEach(() => server?.stop());
afterAll(() => database?.drop());

async function startWithVariables(variables) {
  server = await startTestServer({ DATABASE_URL: database.url, ...variables });
  return `${server.origin}/w/${await publishPayload(server.origin, payload)}`;
}

function fetchForwarded(link, clientAddress) {
  return fetch(link, { headers: { 'x-forwarded-for': clientAddress } });
}

describe('rate limits', () => {
  it('let 300 people behind one address open the page and the payload by default', async () => {
    const link = await startWithVariables({});
    const statuses = new Set();
    for (let index = 0; index < 300; index++) {
      const responses = await Promise.all([fetchPage(link), fetch(link)]);
      await Promise.all(responses.map((response) => response.text()));
      responses.forEach((response) => statuses.add(response.status));
    }
    expect([...statuses]).toEqual([200]);
  });

  it('refuse a read past READ_LIMIT_PER_MINUTE with 429 and Retry-After', async () => {
    const link = await startWithVariables({ READ_LIMIT_PER_MINUTE: '1' });
    await fetch(link);
    const response = await fetch(link);
    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^\d+$/);
  });

  it('refuse an upload past PUBLISH_LIMIT_PER_MINUTE with 429', async () => {
    await startWithVariables({ PUBLISH_LIMIT_PER_MINUTE: '1' });
    expect((await postPayload(server.origin, payload)).status).toBe(429);
  });

  it('count HEAD and GET requests together', async () => {
    const link = await startWithVariables({ READ_LIMIT_PER_MINUTE: '1' });
    await fetch(link, { method: 'HEAD' });
    expect((await fetch(link)).status).toBe(429);
  });

  it('ignore X-Forwarded-For by default', async () => {
    const link = await startWithVariables({ READ_LIMIT_PER_MINUTE: '1' });
    await fetchForwarded(link, '203.0.113.1');
    expect((await fetchForwarded(link, '203.0.113.2')).status).toBe(429);
  });

  it('count each client of a trusted proxy separately', async () => {
    const link = await startWithVariables({
      READ_LIMIT_PER_MINUTE: '1',
      TRUSTED_PROXIES: 'loopback',
    });
    await fetchForwarded(link, '203.0.113.1');
    expect((await fetchForwarded(link, '203.0.113.2')).status).toBe(200);
  });
});
