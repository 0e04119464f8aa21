/** Matches any character other than white space and zero-width formatting characters. */
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

export function isBlank(text: string): boolean {
  return !VISIBLE_CHARACTER.test(text);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Appends `suffix`, shortening `text` so that the result has at most `maxLength` code points. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  const prefix = Array.from(text).slice(0, maxLength - countCodePoints(suffix));
  return prefix.join('').trimEnd() + suffix;
}

/** Formats a count with its English noun: "1 option", "8 options". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}
