import { createQrTexts } from '../src/domain/qrParts';
import { encodeInlineCode } from '../src/domain/shareCodec';
import { createSharePayload } from '../src/domain/sharePayload';
import { createWheel } from './factories';
import { createSeededRandom } from './random';

const CHINESE = { first: 0x4e00, count: 20_000 };
const EMOJI = { first: 0x1f600, count: 80 };
/** CJK Extension B, whose characters take four bytes each. */
const RARE_CHINESE = { first: 0x20000, count: 42_000 };

function createRandomText(random, length, { first, count }) {
  return String.fromCodePoint(
    ...Array.from({ length }, () => first + (random.getUint32() % count)),
  );
}

/** A wheel whose options have random names of 32 Chinese characters and 8 emoji. */
export function createChineseWheel({ optionCount = 100, seed = 1, ...overrides } = {}) {
  const random = createSeededRandom(seed);
  const options = Array.from(
    { length: optionCount },
    () => createRandomText(random, 32, CHINESE) + createRandomText(random, 8, EMOJI),
  );
  return createWheel({ name: '年会抽奖 🎉', options, ...overrides });
}

/** Every field is at its longest, and random so that it barely compresses. */
export function createLargestWheel() {
  const random = createSeededRandom(1);
  const createDigits = (length, radix) =>
    Array.from({ length }, () => (random.getUint32() % radix).toString(radix)).join('');
  const options = Array.from({ length: 100 }, () => ({
    name: createRandomText(random, 40, RARE_CHINESE),
    color: `#${createDigits(6, 16)}`,
    icon: createDigits(64, 36),
    weight: (1000 + (random.getUint32() % 9000)) / 10,
    maxWins: 100 + (random.getUint32() % 900),
  }));
  return createWheel({ name: createRandomText(random, 60, RARE_CHINESE), options });
}

export function getInlineCode(wheel) {
  return encodeInlineCode(createSharePayload(wheel));
}

export function getQrTexts(wheel) {
  return createQrTexts(getInlineCode(wheel));
}
