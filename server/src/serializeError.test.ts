import { serializeError } from './serializeError';

describe('serializeError', () => {
  it('drops the message and the fields of an error and of its cause', () => {
    const cause = Object.assign(new Error('secret\n    at secret'), { detail: 'secret' });
    expect(JSON.stringify(serializeError(new Error('secret', { cause })))).not.toContain('secret');
  });

  it('keeps the type, code and stack frames', () => {
    const error = Object.assign(new RangeError('secret'), { code: '57014' });
    expect(serializeError(error)).toMatchObject({
      type: 'RangeError',
      code: '57014',
      stack: expect.stringContaining('serializeError.test.ts'),
    });
  });
});
