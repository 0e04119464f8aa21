import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { renderErrorPage, type ErrorPageKind } from './pages/errorPage';
import { CONTENT_SECURITY_POLICY } from './pages/layout';
import { DatabaseUnavailableError } from './wheelRepository';

const ERRORS = {
  400: { message: 'Malformed request', page: 'notFound' },
  404: { message: 'Not found', page: 'notFound' },
  413: { message: 'Request body is too large', page: 'notFound' },
  429: { message: 'Rate limit exceeded', page: 'rateLimited' },
  500: { message: 'Internal server error', page: 'unavailable' },
  503: { message: 'Database is unavailable', page: 'unavailable' },
} satisfies Record<number, { message: string; page: ErrorPageKind }>;

type ErrorStatus = keyof typeof ERRORS;

/** `no-store` keeps a cache from serving a wheel after it expires. */
const COMMON_HEADERS = {
  'cache-control': 'no-store',
  vary: 'Accept',
  'x-content-type-options': 'nosniff',
};

const JSON_HEADERS = { ...COMMON_HEADERS, 'content-type': 'application/json; charset=utf-8' };

const PAGE_HEADERS = {
  ...COMMON_HEADERS,
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};

export function acceptsHtml(request: FastifyRequest): boolean {
  return request.method !== 'POST' && (request.headers.accept?.includes('text/html') ?? false);
}

/** A string `body` must already be JSON. */
export function sendJson(reply: FastifyReply, body: object | string): FastifyReply {
  return reply.headers(JSON_HEADERS).send(body);
}

export function sendPage(reply: FastifyReply, page: string): FastifyReply {
  return reply.headers(PAGE_HEADERS).send(page);
}

export function sendError(reply: FastifyReply, status: ErrorStatus): FastifyReply {
  const { message, page } = ERRORS[status];
  reply.code(status);
  return acceptsHtml(reply.request)
    ? sendPage(reply, renderErrorPage(page))
    : sendJson(reply, { error: message });
}

function getErrorStatus(error: FastifyError): ErrorStatus {
  if (error instanceof DatabaseUnavailableError) return 503;
  const { statusCode = 500 } = error;
  if (statusCode === 413 || statusCode === 429) return statusCode;
  return statusCode < 500 ? 400 : 500;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = getErrorStatus(error);
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url, status }, 'Request failed');
  }
  sendError(reply, status);
}
