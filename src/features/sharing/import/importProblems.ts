import type { TextProblem } from '../../../domain/sharedText';
import { LINK_OFFLINE_MESSAGE } from '../messages';

type SourceFailure =
  | 'notFound'
  | 'refused'
  | 'timeout'
  | 'unreachable'
  | 'linksUnavailable'
  | 'emptyClipboard'
  | 'noQrCode'
  | 'unreadableImage'
  | 'unrelatedQrCode';

export type ImportProblem = TextProblem | { reason: SourceFailure };

interface ProblemText {
  title: string;
  message: string;
}

const INVALID_TITLE = "This isn't a valid wheel";

function describeInvalidWheel(message: string): ProblemText {
  return { title: INVALID_TITLE, message };
}

const PROBLEM_TEXTS: Record<Exclude<ImportProblem['reason'], 'invalidField'>, ProblemText> = {
  tooLarge: describeInvalidWheel('It is far larger than any wheel can be.'),
  truncated: describeInvalidWheel('The end of the code is missing. Copy all of it.'),
  damaged: describeInvalidWheel('The code is damaged or incomplete. Ask for it again.'),
  notWheel: describeInvalidWheel('The code holds something other than a wheel.'),
  newerVersion: describeInvalidWheel('It comes from a newer Spinlight. Update the app to add it.'),
  noCode: describeInvalidWheel(
    'No code or link was found. A short code has 8 characters: letters and the digits 2 to 7.',
  ),
  ambiguousCode: describeInvalidWheel('The text has several possible codes. Enter only the code.'),
  foreignLink: describeInvalidWheel('The link leads to another site, so it was not opened.'),
  unrelatedQrCode: describeInvalidWheel('This QR code is not from Spinlight.'),
  notFound: describeInvalidWheel('No wheel has this code. It may be mistyped or over a year old.'),
  refused: describeInvalidWheel('The link service could not send it. Try again later.'),
  timeout: { title: LINK_OFFLINE_MESSAGE, message: 'The link service took too long to answer.' },
  unreachable: { title: LINK_OFFLINE_MESSAGE, message: 'Or check your connection and try again.' },
  linksUnavailable: {
    title: "Links aren't available",
    message: 'This version of Spinlight has no link service. Ask for the QR code instead.',
  },
  emptyClipboard: {
    title: 'Nothing to paste',
    message: 'Copy the code or link first, and allow pasting if you are asked.',
  },
  noQrCode: describeInvalidWheel('No QR code was found in the image. Try a sharper one.'),
  unreadableImage: {
    title: "Couldn't read the image",
    message: 'Try another image, scan the QR code with the camera, or paste the code.',
  },
};

const FIELD_NAMES: Record<string, string> = {
  name: 'Name',
  theme: 'Theme',
  style: 'Style',
  speed: 'Speed',
  durationSec: 'Duration',
  oddsMode: 'Odds',
  hiddenOdds: 'Hidden odds',
  removeWinners: 'Remove winners',
  options: 'Options',
  color: 'Color',
  icon: 'Icon',
  weight: 'Weight',
  enabled: 'On or off',
  maxWins: 'Max wins',
};

/** Names a schema path: `['options', 2, 'weight']` reads "Weight of option 3". */
function describeField([field, optionIndex, optionField]: readonly PropertyKey[]): string {
  if (typeof optionIndex !== 'number') return FIELD_NAMES[String(field)] ?? 'Wheel';
  const fieldName = FIELD_NAMES[String(optionField)];
  return fieldName ? `${fieldName} of option ${optionIndex + 1}` : `Option ${optionIndex + 1}`;
}

export function describeProblem(problem: ImportProblem): ProblemText {
  if (problem.reason !== 'invalidField') return PROBLEM_TEXTS[problem.reason];
  return describeInvalidWheel(`${describeField(problem.path)}: ${problem.message}.`);
}
