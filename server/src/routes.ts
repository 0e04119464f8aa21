import type { FastifyInstance, RouteShorthandOptions } from 'fastify';

import { sharePayloadSchema } from '../../src/domain/sharePayload';
import type { Config } from './config';
import { renderWheelPage } from './pages/wheelPage';
import { acceptsHtml, sendError, sendJson, sendPage } from './responses';
import { parseShortCode } from './shortCode';
import type { WheelRepository } from './wheelRepository';

function createRateLimitOptions(groupId: string, maxPerMinute: number): RouteShorthandOptions {
  // The group makes a GET route and its automatic HEAD route share one counter.
  return { config: { rateLimit: { groupId, max: maxPerMinute, timeWindow: '1 minute' } } };
}

export function registerRoutes(
  app: FastifyInstance,
  repository: WheelRepository,
  config: Config,
): void {
  app.post(
    '/w',
    createRateLimitOptions('publish', config.publishLimitPerMinute),
    async (request, reply) => {
      const result = sharePayloadSchema.safeParse(request.body);
      if (!result.success) {
        const [issue] = result.error.issues;
        return sendJson(reply.code(400), { error: issue?.message, path: issue?.path });
      }
      const code = await repository.insertPayload(result.data);
      return sendJson(reply.code(201), { code });
    },
  );

  app.get<{ Params: { code: string } }>(
    '/w/:code',
    createRateLimitOptions('read', config.readLimitPerMinute),
    async (request, reply) => {
      const code = parseShortCode(request.params.code);
      if (!code) return sendError(reply, 404);
      const payloadJson = await repository.findPayloadJson(code);
      if (!payloadJson) return sendError(reply, 404);
      if (!acceptsHtml(request)) return sendJson(reply, payloadJson);
      const payload = sharePayloadSchema.parse(JSON.parse(payloadJson));
      return sendPage(reply, renderWheelPage(payload, code, config.storeUrls));
    },
  );
}
