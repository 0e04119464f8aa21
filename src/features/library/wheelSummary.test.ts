import { createWheel } from '../../../test/factories';
import { formatLastSpin, listWheelStatuses } from './wheelSummary';

describe('formatLastSpin', () => {
  // Times without an offset are local, so the calendar days hold in every time zone.
  const nowMs = Date.parse('2027-03-20T12:00:00');

  it.each([
    [null, 'not spun yet'],
    ['2027-03-20T11:59:01', 'spun just now'],
    ['2027-03-20T11:59:00', 'spun 1 min ago'],
    ['2027-03-20T11:00:01', 'spun 59 min ago'],
    ['2027-03-20T11:00:00', 'spun 1 h ago'],
    ['2027-03-19T23:59:00', 'spun yesterday'],
    ['2027-03-14T12:00:00', 'spun 6 days ago'],
    ['2027-03-13T12:00:00', 'spun Mar 13'],
    ['2026-12-24T12:00:00', 'spun Dec 2026'],
  ])('formats %s as "%s"', (lastSpunAt, expected) => {
    expect(formatLastSpin(lastSpunAt, nowMs)).toBe(expected);
  });

  it('treats a time ahead of the device clock as just now', () => {
    expect(formatLastSpin('2027-03-21T12:00:00', nowMs)).toBe('spun just now');
  });
});

describe('listWheelStatuses', () => {
  it.each([
    ['a new wheel', {}, []],
    ['a locked wheel', { locked: true }, ['Locked']],
    ['an imported wheel', { imported: true }, ['Imported']],
    ['a removed winner', { options: ['Ana', 'Ben', { removed: true }] }, ['2 of 3 left']],
    ['a reached cap', { options: ['Ana', { maxWins: 1, winCount: 1 }] }, ['1 of 2 left']],
    ['a disabled option', { options: ['Ana', 'Ben', { enabled: false }] }, []],
  ])('lists the pills for %s', (_description, overrides, expectedLabels) => {
    const statuses = listWheelStatuses(createWheel(overrides));

    expect(statuses.map(({ label }) => label)).toEqual(expectedLabels);
  });
});
