const DIGIT_SUBSTITUTIONS: Record<string, string> = { 0: 'O', 1: 'I', 8: 'B' };
const SEPARATORS = /[\s\p{P}]/gu;
/** A lookahead, so that overlapping candidates such as "with K7QM" and "K7QM 2XRD" both match. */
const CANDIDATE_PATTERN = /\b(?=([a-z0-8]{4})\s?\p{Pd}?\s?([a-z0-8]{4})\b)/giu;

/** Returns the short code that `text` spells, in any letter case and with any separators. */
export function normalizeShortCode(text: string): string | null {
  const characters = text.replace(SEPARATORS, '');
  if (!/^[a-z0-8]{8}$/i.test(characters)) return null;
  return characters.toUpperCase().replace(/[018]/g, (digit) => DIGIT_SUBSTITUTIONS[digit] ?? digit);
}

export function formatShortCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Counts the signs that a candidate is a code. Ordinary words, which are valid base32, score 0. */
function scoreCandidate(halves: readonly string[], precedingText: string): number {
  const characters = halves.join('');
  if (!/[a-z]/i.test(characters) || halves.some((half) => /^code$/i.test(half))) return 0;
  const signs = [
    characters === characters.toUpperCase(),
    /\bcode( is)?\W*$/i.test(precedingText),
    ...halves.map((half) => /\d/.test(half) && /[a-z]/i.test(half)),
  ];
  return signs.filter(Boolean).length;
}

/** Returns the most likely short codes in a message. More than one means that it is ambiguous. */
export function findShortCodes(message: string): string[] {
  const wholeCode = normalizeShortCode(message);
  if (wholeCode) return [wholeCode];

  const text = message.replace(/\s+/g, ' ');
  const candidates = Array.from(text.matchAll(CANDIDATE_PATTERN), (match) => {
    const [, firstHalf = '', secondHalf = ''] = match;
    const precedingText = text.slice(Math.max(0, match.index - 16), match.index);
    return {
      code: normalizeShortCode(firstHalf + secondHalf),
      score: scoreCandidate([firstHalf, secondHalf], precedingText),
    };
  });
  const bestScore = candidates.reduce((best, { score }) => Math.max(best, score), 1);
  const codes = candidates.flatMap(({ code, score }) => (code && score === bestScore ? code : []));
  return [...new Set(codes)];
}
