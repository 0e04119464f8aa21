import { createSharePayload } from '../../src/domain/sharePayload';
import { createScratchDatabase } from '../../test/database';
import { createWheel } from '../../test/factories';
import { fetchPage, postBody, postPayload, publishPayload } from '../test/requests';
import { startTestServer } from '../test/startTestServer';

const payload = createSharePayload(createWheel());
let database;
let server;

beforeAll(async () => {
  database = await createScratchDatabase();
  server = await startTestServer({ DATABASE_URL: database.url });
});
afterAll(async () => {
  await server?.stop();
  await database?.drop();
});

describe('POST /w', () => {
  it('responds with 201 and a code', async () => {
    const response = await postPayload(server.origin, payload);
    expect(response.status).toBe(201);
    expect(await response.json()).toEqual({ code: expect.stringMatching(/^[A-Z2-7]{8}$/) });
  });

  it('stores no field that the schema does not declare', async () => {
    const code = await publishPayload(server.origin, { ...createWheel(), v: 1 });
    expect(await (await fetch(`${server.origin}/w/${code}`)).json()).toEqual(payload);
  });

  it('names the invalid field', async () => {
    const response = await postPayload(server.origin, { ...payload, speed: 6 });
    expect(await response.json()).toEqual({
      error: 'Use a whole number from 1 to 5',
      path: ['speed'],
    });
  });

  it.each([
    ['an empty body', '', 'application/json'],
    ['truncated JSON', '{"v":1,', 'application/json'],
    ['null', 'null', 'application/json'],
    ['an unknown version', JSON.stringify({ ...payload, v: 2 }), 'application/json'],
    ['plain text', JSON.stringify(payload), 'text/plain'],
    ['a form', 'v=1', 'application/x-www-form-urlencoded'],
  ])('responds to %s with 400', async (_description, body, contentType) => {
    expect((await postBody(server.origin, body, contentType)).status).toBe(400);
  });

  it.each([
    [131_072, 201],
    [131_073, 413],
  ])('responds to a body of %i bytes with %i', async (byteCount, expectedStatus) => {
    const json = JSON.stringify(payload);
    const body = json + ' '.repeat(byteCount - Buffer.byteLength(json));
    expect((await postBody(server.origin, body)).status).toBe(expectedStatus);
  });
});

describe('GET /w/:code', () => {
  it.each([
    ['application/json', fetch],
    ['text/html', fetchPage],
  ])('sends uncacheable %s that varies by Accept', async (contentType, sendRequest) => {
    const code = await publishPayload(server.origin, payload);
    const { headers } = await sendRequest(`${server.origin}/w/${code}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': `${contentType}; charset=utf-8`,
      'cache-control': 'no-store',
      vary: 'Accept',
    });
  });

  it('finds a code typed in lower case with a trailing slash', async () => {
    const code = await publishPayload(server.origin, payload);
    expect((await fetch(`${server.origin}/w/${code.toLowerCase()}/`)).status).toBe(200);
  });

  it.each(['/w/AAAAAAAA', '/w/ABC', '/w/%00', '/w/', '/'])(
    'responds to %s with 404',
    async (path) => {
      expect((await fetch(server.origin + path)).status).toBe(404);
    },
  );

  it('responds to invalid percent-encoding with 400', async () => {
    expect((await fetch(`${server.origin}/w/%E0%A4%A`)).status).toBe(400);
  });

  it('gives a browser the page of the wheel', async () => {
    const code = await publishPayload(server.origin, payload);
    const response = await fetchPage(`${server.origin}/w/${code}`);
    expect(await response.text()).toContain('<title>Test wheel · Spinlight</title>');
  });

  it('forbids scripts on a page', async () => {
    const { headers } = await fetchPage(`${server.origin}/w/AAAAAAAA`);
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none'; style-src 'sha256-[^']+'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'$/,
    );
  });

  it.each([
    ['an unknown code', 'AAAAAAAA'],
    ['invalid percent-encoding', '%E0%A4%A'],
    ['a very long code', 'A'.repeat(500)],
  ])('gives a browser the not-found page for %s', async (_description, code) => {
    const response = await fetchPage(`${server.origin}/w/${code}`);
    expect(await response.text()).toContain('Wheel not found');
  });
});
