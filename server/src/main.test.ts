import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';

import { createSharePayload } from '../../src/domain/sharePayload';
import { createScratchDatabase } from '../../test/database';
import { createWheel } from '../../test/factories';
import { startDatabaseProxy } from '../test/databaseProxy';
import { fetchPage, postBody, postPayload, publishPayload } from '../test/requests';
import { spawnServer } from '../test/spawnServer';
import { startTestServer } from '../test/startTestServer';

const payload = createSharePayload(createWheel({ name: 'Confidential' }));
let database;
let server;

beforeEach(async () => {
  database = await createScratchDatabase();
});
afterEach(async () => {
  server?.child.kill('SIGKILL');
  await database?.drop();
});

async function waitUntilRefused(origin) {
  let isAccepting = true;
  while (isAccepting)
    isAccepting = await fetch(origin).then(
      () => true,
      () => false,
    );
}

describe('a failed start', () => {
  async function expectFailure(variables, expectedMessage) {
    server = spawnServer({ DATABASE_URL: database.url, ...variables });
    expect(await server.exitCode).toBe(1);
    expect(server.getOutput()).toContain(expectedMessage);
  }

  it('names a missing DATABASE_URL', async () => {
    await expectFailure({ DATABASE_URL: '' }, 'DATABASE_URL must be a PostgreSQL URL');
  });

  it('names an unreachable database', async () => {
    const proxy = await startDatabaseProxy(database.url);
    proxy.setMode('reset');
    await expectFailure({ DATABASE_URL: proxy.url }, 'cannot use the PostgreSQL database').finally(
      proxy.stop,
    );
  });

  it('names a database encoding that cannot store every name', async () => {
    const latinDatabase = await createScratchDatabase('LATIN1');
    await expectFailure({ DATABASE_URL: latinDatabase.url }, 'must be UTF8').finally(
      latinDatabase.drop,
    );
  });

  it('names a PORT that is in use', async () => {
    const otherServer = await startTestServer({ DATABASE_URL: database.url });
    const { port } = new URL(otherServer.origin);
    await expectFailure({ PORT: port }, `PORT ${port}: listen EADDRINUSE`).finally(
      otherServer.stop,
    );
  });
});

describe('a running process', () => {
  let origin;

  beforeEach(async () => {
    server = spawnServer({ DATABASE_URL: database.url, TRUSTED_PROXIES: 'loopback' });
    origin = await server.waitForOrigin();
  });

  it.each(['SIGINT', 'SIGTERM'])('exits with code 0 on %s', async (signal) => {
    server.child.kill(signal);
    expect(await server.exitCode).toBe(0);
  });

  it('completes an upload that is in progress at SIGTERM', async () => {
    const upload = request(`${origin}/w`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(upload, 'continue');
    server.child.kill('SIGTERM');
    await waitUntilRefused(origin);
    const [response] = await once(upload.end(JSON.stringify(payload)), 'response');
    response.destroy();
    expect(response.statusCode).toBe(201);
  });

  it('exits on SIGTERM although a client never completes its request', async () => {
    const socket = connect(Number(new URL(origin).port), '127.0.0.1');
    socket.write('POST /w HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n');
    socket.write('Content-Length: 10\r\nExpect: 100-continue\r\n\r\n');
    await once(socket, 'data');
    server.child.kill('SIGTERM');
    expect(await server.exitCode).toBe(0);
  });

  it('logs no payload, code or client address, even for failed requests', async () => {
    const code = await publishPayload(origin, payload);
    const link = `${origin}/w/${code}`;
    await fetch(link, { headers: { 'x-forwarded-for': '203.0.113.7' } });
    await fetch(`${link}/unknown`);
    await fetch(`${link}%`);
    await postBody(origin, '{"name": Confidential}');
    // JSON.parse quotes the corrupt row, and PostgreSQL quotes the row that violates the check.
    await database.query(`UPDATE shared_wheels SET payload = 'Confidential'`);
    await fetchPage(link);
    await database.query('ALTER TABLE shared_wheels ADD CHECK (false) NOT VALID');
    await postPayload(origin, payload);
    server.child.kill('SIGTERM');
    await server.exitCode;

    const requestLog = server.getOutput().replace(origin, '');
    expect(requestLog.match(/"status":\d+/g)).toEqual(['"status":500', '"status":503']);
    expect(requestLog).not.toMatch(new RegExp(`Confidential|${code}|203.0.113.7|127.0.0.1`));
  });
});
