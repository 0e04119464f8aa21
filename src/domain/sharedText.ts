import { parseQrPart, type QrPart } from './qrParts';
import { decodeInlineCode, type DecodeProblem, type DecodeResult } from './shareCodec';
import type { SharePayload } from './sharePayload';
import { findShortCodes, normalizeShortCode } from './shortCodeText';

const MAX_TEXT_LENGTH = 64 * 1024;
/** Every zlib header encodes to one of these pairs. */
const INLINE_CODE_START = /(?<![A-Za-z0-9])e[AFJN]/g;
/** A shorter run is ordinary text that starts with a word such as "eFax". */
const MIN_INLINE_CODE_LENGTH = 40;
/** Bounds the work for a text that has many false starts. */
const MAX_INLINE_CODE_ATTEMPTS = 8;
/** White space, and the quote marks that mail programs put before wrapped lines. */
const WRAPPING = /[\s>]/g;
/** Zero-width and direction marks, and soft hyphens, which chat apps insert into long words. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const APP_LINK_PREFIX = 'spinlight://w/';
/** A character that cannot be part of a host name, its port or the path `/w/`. */
const URL_BOUNDARY = /[^\w.:/@-]|:(?!\d)/;
/** Separators inside the short code of a link, which the share service also accepts. */
const LINK_CODE_SEPARATORS = /%20|[-_.]/g;
const URLS = /\b[a-z]{1,16}:\/\/\S*/gi;

export type TextProblem = DecodeProblem | { reason: 'noCode' | 'ambiguousCode' | 'foreignLink' };

export type SharedContent =
  | { kind: 'payload'; payload: SharePayload }
  | { kind: 'part'; part: QrPart }
  | { kind: 'shortCode'; code: string }
  | { kind: 'problem'; problem: TextProblem };

function createProblem(reason: Exclude<TextProblem['reason'], 'invalidField'>): SharedContent {
  return { kind: 'problem', problem: { reason } };
}

function findPart(text: string): SharedContent | null {
  if (!text.includes('spinlight://part/')) return null;
  const part = parseQrPart(text);
  return part ? { kind: 'part', part } : createProblem('damaged');
}

/** Returns the base64url characters that start at `startIndex`, across wrapped lines. */
function readBase64Run(text: string, startIndex: number): string {
  return /^[\w-]*/.exec(text.slice(startIndex).replace(WRAPPING, ''))?.[0] ?? '';
}

/** Returns the first code that decodes, or else the problem of the first one. */
function findInlineCode(text: string): DecodeResult | null {
  const results = Array.from(text.matchAll(INLINE_CODE_START))
    .slice(0, MAX_INLINE_CODE_ATTEMPTS)
    .map(({ index }) => readBase64Run(text, index))
    .filter((code) => code.length >= MIN_INLINE_CODE_LENGTH)
    .map(decodeInlineCode);
  return results.find(({ kind }) => kind === 'payload') ?? results[0] ?? null;
}

/** Returns the texts that may precede the short code in a link of this build. */
function getLinkPrefixes(text: string, shareOrigin: string | undefined): string[] {
  if (!shareOrigin) return [APP_LINK_PREFIX];
  const hostPrefix = `${new URL(shareOrigin).host}/w/`;
  const omitsScheme = text.split(URL_BOUNDARY).some((word) => word.startsWith(hostPrefix));
  return [APP_LINK_PREFIX, omitsScheme ? hostPrefix : `//${hostPrefix}`];
}

function findLink(text: string, shareOrigin: string | undefined): SharedContent | null {
  const lowerCaseText = text.toLowerCase();
  const unwrappedText = lowerCaseText.replace(WRAPPING, '');
  if (!unwrappedText.includes('/w/')) return null;

  const prefixes = getLinkPrefixes(lowerCaseText, shareOrigin);
  const prefix = prefixes.find((candidate) => unwrappedText.includes(candidate));
  if (!prefix) return createProblem('foreignLink');
  const path = unwrappedText.split(prefix)[1] ?? '';
  const code = normalizeShortCode(path.replace(LINK_CODE_SEPARATORS, '').slice(0, 8));
  return code ? { kind: 'shortCode', code } : createProblem('truncated');
}

function findBareShortCode(text: string): SharedContent | null {
  const [code, otherCode] = findShortCodes(text.replace(URLS, ' '));
  if (otherCode) return createProblem('ambiguousCode');
  return code ? { kind: 'shortCode', code } : null;
}

interface ParseOptions {
  /** The origin of this build's links. A link from any other origin is refused. */
  shareOrigin: string | undefined;
  /** False for scanned text, so that an unrelated QR code is never sent to the share service. */
  acceptsBareShortCode: boolean;
}

/** Finds the wheel in pasted text, a deep link or the text of a QR code. Never throws. */
export function parseSharedText(
  input: string,
  { shareOrigin, acceptsBareShortCode }: ParseOptions,
): SharedContent {
  if (input.length > MAX_TEXT_LENGTH) return createProblem('tooLarge');
  // NFKC turns the full-width letters of East Asian keyboards into ASCII.
  const text = input.replace(INVISIBLE_CHARACTERS, '').normalize('NFKC');
  const results = [findPart(text), findInlineCode(text), findLink(text, shareOrigin)];
  return (
    // Ordinary words such as "eNewsletter" can look like a damaged inline code beside a valid link.
    results.find((result) => result && result.kind !== 'problem') ??
    results.find((result) => result !== null) ??
    (acceptsBareShortCode ? findBareShortCode(text) : null) ??
    createProblem(text.includes('spinlight://import') ? 'damaged' : 'noCode')
  );
}
