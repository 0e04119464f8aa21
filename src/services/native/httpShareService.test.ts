import { fetch } from 'expo/fetch';

import { createWheel } from '../../../test/factories';
import { createSharePayload } from '../../domain/sharePayload';
import { createHttpShareService } from './httpShareService';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const payload = createSharePayload(createWheel());
const service = createHttpShareService('https://share.example');

beforeEach(() => {
  fetch.mockReset();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

function getFailureReason(request) {
  return request.catch((error) => error.reason);
}

describe('origin', () => {
  it.each([
    ['https://share.example/', 'https://share.example'],
    ['https://Share.Example:8443', 'https://share.example:8443'],
    ['http://localhost:3000', 'http://localhost:3000'],
  ])('%s is accepted as %s', (origin, expectedOrigin) => {
    expect(createHttpShareService(origin).origin).toBe(expectedOrigin);
  });

  it.each([
    'http://share.example',
    'http://localhost.example',
    'https://share.example/api',
    'https://user@share.example',
    'share.example',
    '',
  ])('%p is rejected', (origin) => {
    expect(() => createHttpShareService(origin)).toThrow('origin must be an HTTPS URL');
  });
});

describe('a request', () => {
  it('sends no cookies and follows no redirect', async () => {
    fetch.mockResolvedValue(new Response('{}'));
    await service.fetch('K7QM2XRD');
    expect(fetch).toHaveBeenCalledWith(
      'https://share.example/w/K7QM2XRD',
      expect.objectContaining({ credentials: 'omit', redirect: 'manual' }),
    );
  });

  it('is not sent for a malformed code', async () => {
    await getFailureReason(service.fetch('../admin'));
    expect(fetch).not.toHaveBeenCalled();
  });

  it('fails as unreachable after one attempt when the network fails', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    expect(await getFailureReason(service.publish(payload))).toBe('unreachable');
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['headers', () => new Promise(() => {})],
    ['body', async () => new Response(new ReadableStream())],
  ])('times out at 8 s while it waits for the %s', async (_part, createResponse) => {
    fetch.mockImplementation(createResponse);
    const onFailure = jest.fn();
    service.fetch('K7QM2XRD').catch(onFailure);
    await jest.advanceTimersByTimeAsync(7999);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
  });

  it('is aborted when it times out', async () => {
    fetch.mockReturnValue(new Promise(() => {}));
    getFailureReason(service.publish(payload));
    await jest.advanceTimersByTimeAsync(8000);
    const [, { signal }] = fetch.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });
});

describe('a response', () => {
  it.each([302, 404, 429, 500])('with status %i refuses an upload', async (status) => {
    fetch.mockResolvedValue(new Response('{"code":"K7QM2XRD"}', { status }));
    expect(await getFailureReason(service.publish(payload))).toBe('refused');
  });

  it.each(['<html>Sign in to Wi-Fi</html>', '', '{}', '{"code":"../admin"}'])(
    'with the body %p refuses an upload',
    async (body) => {
      fetch.mockResolvedValue(new Response(body));
      expect(await getFailureReason(service.publish(payload))).toBe('refused');
    },
  );

  it('with an endless body is refused', async () => {
    const body = new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(4096)) });
    fetch.mockResolvedValue(new Response(body));
    expect(await getFailureReason(service.fetch('K7QM2XRD'))).toBe('refused');
  });

  it('may split a character between chunks', async () => {
    const chunks = [...Buffer.from('"🎡"')].map((byte) => Uint8Array.of(byte));
    fetch.mockResolvedValue(new Response(ReadableStream.from(chunks)));
    expect(await service.fetch('K7QM2XRD')).toBe('🎡');
  });
});
