import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyInstance } from 'fastify';

import type { Config } from './config';
import { createPool, createSchema } from './database';
import { handleError, sendError } from './responses';
import { startRetentionJob } from './retention';
import { registerRoutes } from './routes';
import { serializeError } from './serializeError';
import { generateShortCode } from './shortCode';
import { createWheelRepository } from './wheelRepository';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const SHUTDOWN_TIMEOUT_MS = 5000;

export interface RunningServer {
  readonly origin: string;
  /** Lets requests in progress finish for up to `SHUTDOWN_TIMEOUT_MS`, then releases everything. */
  stop(): Promise<void>;
}

async function createApp(config: Config): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: handleError,
    logger: { level: config.logLevel, serializers: { err: serializeError } },
    // Request logs would hold the code and the client address.
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) => sendError(reply, 404));
  await app.register(rateLimit, { global: false });
  return app;
}

export async function startServer(config: Config): Promise<RunningServer> {
  const app = await createApp(config);
  const pool = createPool(config.databaseUrl);
  // Without a listener this event ends the process. The pool reconnects on the next query.
  pool.on('error', (error) => app.log.warn({ err: error }, 'Idle PostgreSQL connection failed'));
  const repository = createWheelRepository(pool, generateShortCode);
  registerRoutes(app, repository, config);

  await createSchema(pool).catch((cause: unknown) => {
    throw new Error('cannot use the PostgreSQL database at DATABASE_URL', { cause });
  });
  const origin = await app.listen({ host: config.host, port: config.port }).catch((cause) => {
    throw new Error(`cannot listen on HOST ${config.host} and PORT ${config.port}`, { cause });
  });
  const stopRetentionJob = startRetentionJob(repository, app.log);

  return {
    origin,
    async stop() {
      stopRetentionJob();
      const timer = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await app.close();
      clearTimeout(timer);
      await pool.end();
    },
  };
}
