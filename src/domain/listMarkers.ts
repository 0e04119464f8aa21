// Except in EMPTY_ITEM, text follows a marker and no tab is consumed, so columns stay aligned.

/** Word copies its bullets as U+F0A7, U+F0B7 or an "o" before a tab. */
const BULLET_CHARACTERS = '•◦▪▫‣⁃∙·●○■□◆➢➤►☐☑☒✓✔✅⬜\uF0A7\uF0B7';
const BULLET = new RegExp(
  `^(\\t*)(?:[${BULLET_CHARACTERS}]\\uFE0F? ?|[-–—*+](?: |(?=\\t))|o(?=\\t))(?=.)`,
);
const CHECKBOX = /^(\t*)\[[ xX]?\] ?(?=.)/;
/** "-Ana", but not "-5% off" or "*NSYNC*". */
const UNSPACED_BULLET = /^(\t*)[-–—*](?=\p{L}[^*]*$)/u;
/** "1. Ana", "2)Ben", "(3) Cy", "4 - Di", "5- Eve", "6、李" and "g) Gil", but not "3.5 mm" or the initial in "A. Lee". */
const NUMBERING =
  /^(\t*)(?:\(?\p{Nd}{1,3}(?:[.):、．）]+| ?[-–] )(?!\p{Nd})|\(?[a-z][.)](?=\s)) ?(?=.)/u;
const EMPTY_ITEM = new RegExp(
  `^\\t*(?:[-–—*${BULLET_CHARACTERS}]\\uFE0F?|\\[[ xX]?\\]|\\d{1,3}[.)])\\t*$`,
);
const FIRST_NUMBER = /^\t*\(?(0*1|a)(?!\d)/;

function removeMarker(lines: readonly string[], marker: RegExp): string[] {
  return lines.map((line) => line.replace(marker, '$1'));
}

/** True when every line is numbered, or most are and the count starts at one, as under a title. */
function isNumberedList(lines: readonly string[]): boolean {
  const numberedLines = lines.filter((line) => NUMBERING.test(line));
  // In "1. Place" and "2. Place" the number is what tells the names apart.
  if (new Set(removeMarker(numberedLines, NUMBERING)).size < 2) return false;
  const itemCount = lines.filter((line) => !EMPTY_ITEM.test(line)).length;
  if (numberedLines.length === itemCount) return true;
  return numberedLines.length > itemCount / 2 && FIRST_NUMBER.test(numberedLines[0] ?? '');
}

/** Removes bullets and checkboxes. Marks that a name can start with go only if the list shares them. */
function removeSharedMarkers(lines: readonly string[]): string[] {
  const plainLines = removeMarker(removeMarker(lines, BULLET), CHECKBOX);
  if (isNumberedList(plainLines)) return removeMarker(plainLines, NUMBERING);
  const bulletCount = plainLines.filter((line) => UNSPACED_BULLET.test(line)).length;
  const isBulletedList = bulletCount > 1 && bulletCount > lines.length / 2;
  return isBulletedList ? removeMarker(plainLines, UNSPACED_BULLET) : plainLines;
}

/** Returns each line without its marker. An empty item of a marked list becomes an empty line. */
export function removeListMarkers(lines: readonly string[]): string[] {
  const plainLines = removeSharedMarkers(lines);
  const isMarkedList = plainLines.some((line, index) => line !== lines[index]);
  return isMarkedList ? plainLines.map((line) => line.replace(EMPTY_ITEM, '')) : plainLines;
}
