import { utf8 } from '@scure/base';
import { fetch, type FetchRequestInit } from 'expo/fetch';
import { z } from 'zod';

import { shortCodeSchema } from '../../domain/sharePayload';
import { ShareServiceError, type ShareService } from '../ShareService';

const TIMEOUT_MS = 8000;
const MAX_RESPONSE_BYTES = 128 * 1024;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const publishResponseSchema = z.object({ code: shortCodeSchema });

function parseOrigin(origin: string): string {
  const url = z.url().safeParse(origin).success ? new URL(origin) : null;
  const isSecure =
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname));
  if (!isSecure || url.href !== `${url.origin}/`) {
    throw new TypeError(`origin must be an HTTPS URL without a path, received "${origin}"`);
  }
  return url.origin;
}

/** Reads the body as a stream, so that an oversized response is refused before it is buffered. */
async function readBody({ body }: Awaited<ReturnType<typeof fetch>>): Promise<Uint8Array> {
  if (!body) throw new ShareServiceError('refused');
  const reader = body.getReader();
  const bytes = new Uint8Array(MAX_RESPONSE_BYTES);
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (byteCount + chunk.value.length > bytes.length) throw new ShareServiceError('refused');
    bytes.set(chunk.value, byteCount);
    byteCount += chunk.value.length;
  }
  return bytes.subarray(0, byteCount);
}

async function fetchJson(url: string, init: FetchRequestInit): Promise<unknown> {
  // Unlike React Native's own fetch, expo/fetch streams the body and honors `redirect`.
  const response = await fetch(url, { ...init, credentials: 'omit', redirect: 'manual' });
  if (!response.ok) {
    const isUnknownCode = response.status === 404 && init.method === 'GET';
    throw new ShareServiceError(isUnknownCode ? 'notFound' : 'refused');
  }
  const bytes = await readBody(response);
  try {
    return JSON.parse(utf8.encode(bytes));
  } catch (cause) {
    throw new ShareServiceError('refused', { cause });
  }
}

async function sendRequest(url: string, init: FetchRequestInit): Promise<unknown> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // A signal alone is not enough: expo/fetch stops listening to it when the connection fails, and
  // a body read that starts after that never settles.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new ShareServiceError('timeout')), TIMEOUT_MS);
  });
  try {
    return await Promise.race([fetchJson(url, { ...init, signal: controller.signal }), timeout]);
  } catch (cause) {
    controller.abort();
    throw cause instanceof ShareServiceError
      ? cause
      : new ShareServiceError('unreachable', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Contacts only `origin`, which must use HTTPS unless it is a loopback address. Never retries. */
export function createHttpShareService(origin: string): ShareService {
  const baseUrl = parseOrigin(origin);
  return {
    origin: baseUrl,

    async publish(payload) {
      const body = await sendRequest(`${baseUrl}/w`, {
        method: 'POST',
        headers: { Accept: 'application/json', 'Content-Type': 'application/json' },
        body: JSON.stringify(payload),
      });
      const result = publishResponseSchema.safeParse(body);
      if (!result.success) throw new ShareServiceError('refused', { cause: result.error });
      return result.data.code;
    },

    async fetch(code) {
      if (!shortCodeSchema.safeParse(code).success) throw new ShareServiceError('notFound');
      return sendRequest(`${baseUrl}/w/${code}`, {
        method: 'GET',
        headers: { Accept: 'application/json' },
      });
    },
  };
}
