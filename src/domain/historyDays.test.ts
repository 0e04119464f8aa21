import { createDraw } from '../../test/factories';
import { createDrawFormatter, getDayBoundaries } from './historyDays';

/** A date and time without an offset is local, so the tests hold in every time zone. */
const toTimestamp = (localTime) => new Date(localTime).toISOString();
const TODAY_MS = new Date('2027-01-11T00:00').getTime();

describe('getDayBoundaries', () => {
  function listBoundaries(localTimes) {
    const draws = localTimes.map((time) => createDraw({ at: toTimestamp(time) }));
    return draws.map((_, index) => getDayBoundaries(draws, index));
  }

  it('joins the draws of one local day', () => {
    expect(listBoundaries(['2027-01-11T23:59', '2027-01-11T12:00', '2027-01-11T00:00'])).toEqual([
      { isFirstOfDay: true, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: false },
      { isFirstOfDay: false, isLastOfDay: true },
    ]);
  });

  it.each(['2027-01-10T23:59', '2026-01-11T00:00'])('starts another day at %s', (time) => {
    expect(listBoundaries(['2027-01-11T00:00', time])).toEqual([
      { isFirstOfDay: true, isLastOfDay: true },
      { isFirstOfDay: true, isLastOfDay: true },
    ]);
  });
});

describe('formatDay', () => {
  it.each([
    ['en-US', '2027-01-11T23:59', 'Today'],
    ['en-US', '2027-01-10T00:00', 'Yesterday'],
    ['en-US', '2027-01-09T23:59', 'Saturday, January 9'],
    ['en-US', '2027-01-12T08:00', 'Tuesday, January 12'],
    ['en-US', '2026-12-31T12:00', 'Thursday, December 31, 2026'],
    ['de-DE', '2027-01-09T12:00', 'Samstag, 9. Januar'],
  ])('in %s formats %s as %s', (languageTag, time, expectedText) => {
    const formatter = createDrawFormatter(languageTag, null);

    expect(formatter.formatDay(toTimestamp(time), TODAY_MS)).toBe(expectedText);
  });
});

describe('formatTime', () => {
  it.each([
    ['en-US', null, '14:05', '2:05 PM'],
    ['de-DE', null, '14:05', '14:05'],
    ['en-US', true, '14:05', '14:05'],
    ['en-US', true, '00:05', '00:05'],
    ['en-GB', false, '12:05', '12:05 pm'],
  ])('in %s with uses24HourClock %s formats %s as %s', (languageTag, uses24, time, expected) => {
    const formatter = createDrawFormatter(languageTag, uses24);

    const text = formatter.formatTime(toTimestamp(`2027-01-11T${time}`));

    expect(text.replace(/\s/, ' ')).toBe(expected);
  });
});
