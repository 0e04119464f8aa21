import { base64urlnopad, utf8 } from '@scure/base';
import { deflate, Inflate, Z_BUF_ERROR, Z_OK } from 'pako';
import { z } from 'zod';

import { sharePayloadSchema, type SharePayload } from './sharePayload';

const MAX_INFLATED_BYTES = 128 * 1024;

type CodeFailure = 'tooLarge' | 'truncated' | 'damaged' | 'notWheel' | 'newerVersion';

/** `path` and `message` come from the first schema issue. */
export type DecodeProblem =
  | { reason: CodeFailure }
  | { reason: 'invalidField'; path: readonly PropertyKey[]; message: string };

export type DecodeResult =
  { kind: 'payload'; payload: SharePayload } | { kind: 'problem'; problem: DecodeProblem };

class CodeError extends Error {
  constructor(readonly reason: CodeFailure) {
    super(`Inline code was refused with reason "${reason}"`);
  }
}

const versionSchema = z.object({ v: z.int().min(1) });

/** Returns `base64url(zlib(UTF-8 JSON))` without padding. */
export function encodeInlineCode(payload: SharePayload): string {
  return base64urlnopad.encode(deflate(JSON.stringify(payload), { level: 9 }));
}

/** Validates a JSON value from any source. Values out of range are refused, never clamped. */
export function validatePayload(value: unknown): DecodeResult {
  const version = versionSchema.safeParse(value).data?.v;
  if (version === undefined) return { kind: 'problem', problem: { reason: 'notWheel' } };
  if (version > 1) return { kind: 'problem', problem: { reason: 'newerVersion' } };

  const result = sharePayloadSchema.safeParse(value);
  if (result.success) return { kind: 'payload', payload: result.data };
  const { path, message } = result.error.issues[0]!;
  return { kind: 'problem', problem: { reason: 'invalidField', path, message } };
}

function inflateWithLimit(compressed: Uint8Array): Uint8Array {
  const output = new Uint8Array(MAX_INFLATED_BYTES);
  let byteCount = 0;
  const inflater = new Inflate({ windowBits: 15 });
  inflater.onData = (chunk) => {
    if (byteCount + chunk.length > output.length) throw new CodeError('tooLarge');
    output.set(chunk, byteCount);
    byteCount += chunk.length;
  };
  inflater.push(compressed, true);
  if (inflater.err === Z_BUF_ERROR) throw new CodeError('truncated');
  if (inflater.err !== Z_OK) throw new CodeError('damaged');
  return output.subarray(0, byteCount);
}

/** Never throws. Base64url characters after the end of the zlib stream are ignored. */
export function decodeInlineCode(code: string): DecodeResult {
  try {
    // Zero bits complete the last group, so that a code of any length decodes.
    const paddedCode = code.padEnd(Math.ceil(code.length / 4) * 4, 'A');
    const json = utf8.encode(inflateWithLimit(base64urlnopad.decode(paddedCode)));
    return validatePayload(JSON.parse(json));
  } catch (error) {
    const reason = error instanceof CodeError ? error.reason : 'damaged';
    return { kind: 'problem', problem: { reason } };
  }
}
