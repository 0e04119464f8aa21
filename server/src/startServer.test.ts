import { createSharePayload } from '../../src/domain/sharePayload';
import { createScratchDatabase } from '../../test/database';
import { createWheel } from '../../test/factories';
import { startDatabaseProxy } from '../test/databaseProxy';
import { fetchPage, postPayload, publishPayload } from '../test/requests';
import { startTestServer } from '../test/startTestServer';

const payload = createSharePayload(createWheel());
let database;

beforeEach(async () => {
  database = await createScratchDatabase();
});
afterEach(() => database?.drop());

describe('startServer', () => {
  it('starts as several instances at once on an empty database', async () => {
    const servers = await Promise.all(
      Array.from({ length: 6 }, () => startTestServer({ DATABASE_URL: database.url })),
    );
    const code = await publishPayload(servers[0].origin, payload);
    const response = await fetch(`${servers[5].origin}/w/${code}`);
    await Promise.all(servers.map((server) => server.stop()));
    expect(response.status).toBe(200);
  });

  it('deletes expired rows at start', async () => {
    await (await startTestServer({ DATABASE_URL: database.url })).stop();
    await database.query(`INSERT INTO shared_wheels VALUES ('AAAAAAAA', '{}', '2000-01-01')`);
    await (await startTestServer({ DATABASE_URL: database.url })).stop();
    expect(await database.query('SELECT code FROM shared_wheels')).toEqual([]);
  });
});

describe('a database outage', () => {
  let proxy;
  let server;
  let link;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(database.url);
    server = await startTestServer({ DATABASE_URL: proxy.url });
    link = `${server.origin}/w/${await publishPayload(server.origin, payload)}`;
  });
  afterEach(async () => {
    await proxy?.stop();
    await server?.stop();
  });

  it.each(['reset', 'stall'])('of kind %s gives reads 503 until it ends', async (mode) => {
    proxy.setMode(mode);
    expect((await fetch(link)).status).toBe(503);
    proxy.setMode('forward');
    expect(await (await fetch(link)).json()).toEqual(payload);
  });

  it('gives uploads 503 until it ends', async () => {
    proxy.setMode('reset');
    expect((await postPayload(server.origin, payload)).status).toBe(503);
    proxy.setMode('forward');
    expect((await postPayload(server.origin, payload)).status).toBe(201);
  });

  it('gives a browser a page that offers a retry', async () => {
    proxy.setMode('reset');
    expect(await (await fetchPage(link)).text()).toContain('Try again');
  });
});
