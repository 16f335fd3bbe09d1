import {
  buildHistoryRows,
  resolveEditedTimestamp,
} from '../../src/rules/history';

describe('buildHistoryRows', () => {
  it('groups by local day, newest first', () => {
    setTimeZone('America/New_York');
    const history = ['06T23:00', '07T08:00', '07T19:30'].map(dayAndTime => ({
      measuredAt: Date.parse(`2027-01-${dayAndTime}-05:00`),
    }));
    expect(buildHistoryRows(history)).toMatchObject([
      { record: history[2], previous: history[1], hasHeading: true },
      { record: history[1], previous: history[0], hasHeading: false },
      { record: history[0], previous: null, hasHeading: true },
    ]);
  });
});

describe('resolveEditedTimestamp', () => {
  const stored = Date.parse('2026-06-10T19:04:37.250Z');

  it.each([
    ['2026-06-10', '19:04', '2026-06-10T19:04:37.250Z'],
    ['2026-06-02', '19:04', '2026-06-02T19:04:37.250Z'],
    ['2026-06-10', '08:30', '2026-06-10T08:30:00.000Z'],
  ])('resolves %s %s to %s', (date, time, expected) => {
    expect(resolveEditedTimestamp(stored, { date, time })).toBe(
      Date.parse(expected),
    );
  });

  it('keeps an untouched time in the hour that daylight saving repeats', () => {
    setTimeZone('Europe/London');
    const secondOccurrence = Date.parse('2026-10-25T01:30:00Z');
    expect(
      resolveEditedTimestamp(secondOccurrence, {
        date: '2026-10-25',
        time: '01:30',
      }),
    ).toBe(secondOccurrence);
  });
});
