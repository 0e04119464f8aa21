import { deflateSync, inflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import { createLockFields, createWheel } from '../../test/factories';
import fixtures from '../../test/fixtures/shareVersion1.json';
import { createLargestWheel, getInlineCode } from '../../test/sharedWheels';
import { createPartCollector, createQrTexts, joinChunks, parseQrPart } from './qrParts';
import { decodeInlineCode, encodeInlineCode } from './shareCodec';
import { createSharePayload } from './sharePayload';
import { isBlank } from './text';

const payload = createSharePayload(createWheel());
const code = encodeInlineCode(payload);

const compress = (content) => deflateSync(content).toString('base64url');
const decodeJson = (value) => decodeInlineCode(compress(JSON.stringify(value)));

function createNameArbitrary(maxLength) {
  const loneSurrogate = fc.integer({ min: 0xd800, max: 0xdfff }).map(String.fromCharCode);
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    loneSurrogate,
    fc.constantFrom(...'ab "\\'),
  );
  return fc
    .string({ unit, minLength: 1, maxLength, size: 'max' })
    .map((name) => name.trim())
    .filter((name) => !isBlank(name));
}

const plainRecord = { noNullPrototype: true };
const optionArbitrary = fc.record(
  {
    name: createNameArbitrary(40),
    color: fc.stringMatching(/^#[0-9a-fA-F]{6}$/),
    icon: fc.option(fc.stringMatching(/^[a-z0-9-]{1,64}$/)),
    weight: fc.integer({ min: 1, max: 10_000 }).map((tenths) => tenths / 10),
    enabled: fc.boolean(),
    maxWins: fc.option(fc.integer({ min: 1, max: 999 })),
  },
  plainRecord,
);
const payloadArbitrary = fc.record(
  {
    v: fc.constant(1),
    name: createNameArbitrary(60),
    theme: fc.integer({ min: 0, max: 6 }),
    style: fc.constantFrom('classic', 'deluxe3d', 'retro', 'pegboard'),
    speed: fc.integer({ min: 1, max: 5 }),
    durationSec: fc.double({ min: 2, max: 20, noNaN: true }),
    oddsMode: fc.constantFrom('fair', 'weighted'),
    hiddenOdds: fc.boolean(),
    removeWinners: fc.boolean(),
    options: fc
      .array(optionArbitrary, { minLength: 2, maxLength: 100, size: 'max' })
      .filter((options) => options.some(({ enabled }) => enabled)),
  },
  plainRecord,
);

describe('encodeInlineCode', () => {
  it('writes unpadded base64url that Node’s zlib inflates to the JSON', () => {
    expect(code).toMatch(/^[\w-]+$/);
    expect(JSON.parse(inflateSync(Buffer.from(code, 'base64url')))).toEqual(payload);
  });

  it('gives the same code whatever the wins and the lock', () => {
    const options = [{ name: 'Ana', winCount: 3, removed: true }, 'Ben', 'Chloé'];

    expect(getInlineCode(createWheel({ options, ...createLockFields() }))).toBe(code);
  });
});

describe('decodeInlineCode', () => {
  it('restores every valid wheel from its QR codes', () => {
    fc.assert(
      fc.property(payloadArbitrary, (expectedPayload) => {
        const texts = createQrTexts(encodeInlineCode(expectedPayload));
        const inlineCode =
          texts.length === 1
            ? texts[0].replace('spinlight://import/', '')
            : joinChunks(texts.map(parseQrPart).map(createPartCollector()).at(-1));

        expect(decodeInlineCode(inlineCode)).toEqual({ kind: 'payload', payload: expectedPayload });
      }),
    );
  });

  it('restores the largest wheel', () => {
    const wheel = createLargestWheel();

    expect(decodeInlineCode(getInlineCode(wheel)).payload).toEqual(createSharePayload(wheel));
  });

  it('reads the stored version 1 code', () => {
    expect(decodeInlineCode(fixtures.single.inlineCode).payload).toEqual(fixtures.single.payload);
  });

  it('reads a code that another zlib wrote', () => {
    expect(decodeJson(payload).payload).toEqual(payload);
  });

  it('keeps an icon name that this version does not know', () => {
    const wheel = createWheel({ options: [{ icon: 'future-icon' }, 'Ben'] });

    expect(decodeInlineCode(getInlineCode(wheel)).payload.options[0].icon).toBe('future-icon');
  });

  it('drops fields that the format does not declare', () => {
    expect(decodeJson({ ...payload, locked: true }).payload).toEqual(payload);
  });

  it.each([
    ['half a code', 'truncated', code.slice(0, code.length / 2)],
    ['a wrong checksum', 'damaged', `${code.slice(0, -5)}AAAAA`],
    ['characters outside base64url', 'damaged', 'eNq!!!!!'],
    ['content that is not JSON', 'damaged', compress('hello')],
    ['content that is not UTF-8', 'damaged', compress(Buffer.from([0x22, 0xff, 0x22]))],
    ['JSON without a version', 'notWheel', compress('[1,2]')],
    ['version 2', 'newerVersion', compress('{"v":2}')],
    ['one byte over 128 KB', 'tooLarge', compress(' '.repeat(128 * 1024 + 1))],
    ['40 MB of zeros', 'tooLarge', compress(Buffer.alloc(40_000_000))],
  ])('refuses %s as %s', (_description, reason, input) => {
    expect(decodeInlineCode(input)).toEqual({ kind: 'problem', problem: { reason } });
  });

  it('accepts content of exactly 128 KB', () => {
    const json = Buffer.from(JSON.stringify(payload));
    const content = Buffer.concat([json, Buffer.alloc(128 * 1024 - json.length, ' ')]);

    expect(decodeInlineCode(compress(content)).payload).toEqual(payload);
  });

  it('refuses a value out of range and names its field', () => {
    const options = [payload.options[0], { ...payload.options[1], weight: 1000.1 }];

    expect(decodeJson({ ...payload, options }).problem).toEqual({
      reason: 'invalidField',
      path: ['options', 1, 'weight'],
      message: 'Use a weight from 0.1 to 1000',
    });
  });

  it('returns a problem or the original wheel for any damaged code', () => {
    const edit = fc.tuple(
      fc.nat(code.length - 1),
      fc.nat(8),
      fc.stringMatching(/^[\w=+/ -]{0,8}$/),
    );
    fc.assert(
      fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
        const damagedCode = edits.reduce(
          (text, [index, length, insertion]) =>
            text.slice(0, index) + insertion + text.slice(index + length),
          code,
        );
        const result = decodeInlineCode(damagedCode);

        expect(result.payload ?? result.problem.reason).toEqual(
          result.kind === 'payload' ? payload : expect.stringMatching(/^(damaged|truncated)$/),
        );
      }),
      { numRuns: 3000 },
    );
  });

  it('returns a problem for random bytes after a zlib header', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), (bytes) => {
        const input = Buffer.from([0x78, 0xda, ...bytes]).toString('base64url');

        expect(decodeInlineCode(input).kind).toBe('problem');
      }),
      { numRuns: 1000 },
    );
  });

  it('returns a problem for any JSON value in place of the options', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (options) => {
        expect(decodeJson({ ...payload, options }).problem.reason).toBe('invalidField');
      }),
    );
  });
});
