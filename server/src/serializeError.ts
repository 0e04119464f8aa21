type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code: unknown;
  cause: SerializedError | undefined;
};

/**
 * Keeps an error's type, code and stack frames for the log. Its message and other fields are
 * dropped: PostgreSQL, Fastify and JSON.parse quote rows, URLs and input in them.
 */
export function serializeError(error: Error): SerializedError {
  const headerLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    message: '[redacted]',
    stack: (error.stack ?? '').split('\n').slice(headerLineCount).join('\n'),
    code: 'code' in error ? error.code : undefined,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}
