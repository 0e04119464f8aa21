// A marker is followed by more text on its line. No pattern consumes a tab, so columns stay aligned.

/** U+F0A7 and U+F0B7 are the bullets that Word copies from its symbol fonts. */
const BULLET =
  /^(\t*)(?:[•◦▪▫‣⁃∙·●○■□◆➢➤►☐☑☒✓✔✅⬜\uF0A7\uF0B7]\uFE0F? ?|[-–—*+](?: |(?=\t)))(?=.)/;
const CHECKBOX = /^(\t*)\[[ xX]?\] ?(?=.)/;
/** "-Ana", but not "-5% off" or "*NSYNC*". */
const UNSPACED_BULLET = /^(\t*)[-–—*](?=\p{L}[^*]*$)/u;
/** "1. Ana", "2)Ben", "(3) Cy", "4 - Di" and "e) Eve", but not "3.5 mm" or the initial in "A. Lee". */
const NUMBERING =
  /^(\t*)(?:\(?\p{Nd}{1,3}(?:[.):]+(?!\p{Nd})| [-–] (?!\p{Nd}))|\(?[a-z][.)](?=\s)) ?(?=.)/u;
const FIRST_NUMBER = /^\t*\(?(0*1|a)(?!\d)/;

function removeMarker(lines: readonly string[], marker: RegExp): string[] {
  return lines.map((line) => line.replace(marker, '$1'));
}

/** True when every line is numbered, or most are and the count starts at one, as under a title. */
function isNumberedList(lines: readonly string[]): boolean {
  const numberedLines = lines.filter((line) => NUMBERING.test(line));
  // In "1. Place" and "2. Place" the number is what tells the names apart.
  if (new Set(removeMarker(numberedLines, NUMBERING)).size < 2) return false;
  if (numberedLines.length === lines.length) return true;
  return numberedLines.length > lines.length / 2 && FIRST_NUMBER.test(numberedLines[0] ?? '');
}

/** Removes bullets and checkboxes. Marks that a name can start with go only if the list shares them. */
export function removeListMarkers(lines: readonly string[]): string[] {
  const plainLines = removeMarker(removeMarker(lines, BULLET), CHECKBOX);
  if (isNumberedList(plainLines)) return removeMarker(plainLines, NUMBERING);
  const bulletCount = plainLines.filter((line) => UNSPACED_BULLET.test(line)).length;
  const isBulletedList = bulletCount > 1 && bulletCount > lines.length / 2;
  return isBulletedList ? removeMarker(plainLines, UNSPACED_BULLET) : plainLines;
}
