import { readCsv } from '../../../src/rules/csv/readCsv';
import { readLines, readRecords } from '../../support/readLines';

const createLines = ({ date = '2025-03-14', time = '', height = '112.4' }) => [
  'name\tdate\ttime\theight (cm)',
  ['Ada', date, time, height].join('\t'),
];

describe('a date cell', () => {
  it.each([
    '2025/3/14',
    '20250314',
    '14.03.25',
    '14-03-2025',
    '3/14/25',
    '14-Mar-25',
    'March 14th, 2025',
    '14. März 2025',
    '14 de marzo de 2025',
    'vendredi 14 mars 2025',
    '2025년 3월 14일',
    '2025. 3. 14.',
    '45730',
  ])('"%s" is noon on 14 March 2025', date => {
    expect(readRecords(createLines({ date }))).toEqual([
      'Ada 112.4 2025-03-14 12:00',
    ]);
  });

  it.each([
    '2025-03-14T19:30:00',
    '2025-03-14T23:30:00.000Z',
    '2025-03-15T08:30+09:00',
    '3/14/2025 7:30 PM',
    'Mar 14, 2025 at 7:30 p.m.',
    '2025. 3. 14. 오후 7:30',
    '45730.8125',
  ])('"%s" is 19:30 in New York', date => {
    setTimeZone('America/New_York');
    expect(readRecords(createLines({ date }))).toEqual([
      'Ada 112.4 2025-03-14 19:30',
    ]);
  });

  it('with a two-digit year and hyphens raises a question', () => {
    expect(
      readLines(createLines({ date: '25-03-14' })).question.options,
    ).toMatchObject([{ isoDate: '2014-03-25' }, { isoDate: '2025-03-14' }]);
  });

  it('of today, read before noon, is not in the future', () => {
    const now = Date.parse('2025-03-14T08:00:00Z');
    const { people } = readCsv(createLines({}).join('\n'), { now });
    expect(people[0].records[0].measuredAt).toBe(now);
  });
});

describe('a time cell', () => {
  it.each([
    ['12:05 AM', '00:05'],
    ['12:05 pm', '12:05'],
    ['7 p. m.', '19:00'],
    ['19h30', '19:30'],
    ['19.30 Uhr', '19:30'],
    ['오후 7시 30분', '19:30'],
  ])('"%s" is %s', (time, expected) => {
    expect(readRecords(createLines({ time }))).toEqual([
      `Ada 112.4 2025-03-14 ${expected}`,
    ]);
  });
});

describe('a height cell', () => {
  it.each([
    ['112,4', 112.4],
    ['１１２．４ｃｍ', 112.4],
    ['1.124E+02', 112.4],
    ['1,124 m', 112.4],
    ['1m12', 112],
    ['1124 mm', 112.4],
    ['44 1/4 inches', 112.4],
    ['3′ 8¼″', 112.4],
    ['3 ft. 8.25 in.', 112.4],
    ['4 feet', 121.9],
  ])('"%s" is %d cm', (height, expected) => {
    expect(readRecords(createLines({ height }))).toEqual([
      `Ada ${expected} 2025-03-14 12:00`,
    ]);
  });
});

describe('a cell that cannot be read', () => {
  it.each([
    [{ date: '' }, 'missingDate'],
    [{ date: 'March 2025' }, 'unreadableDate'],
    [{ date: '31/31/2025' }, 'noSuchDate'],
    [{ time: '25:00' }, 'unreadableTime'],
    [{ height: '' }, 'missingHeight'],
    [{ height: '112-113' }, 'unreadableHeight'],
    [{ height: '-112' }, 'unreadableHeight'],
    [{ height: '45 kg' }, 'unreadableHeight'],
    [{ height: '3 ft 14 in' }, 'unreadableHeight'],
    [{ height: '4.5 ft' }, 'decimalFeet'],
  ])('%j is reported as %s', (cells, cause) => {
    expect(readLines(createLines(cells))).toMatchObject({
      people: [],
      problems: [{ line: 2, cause }],
    });
  });
});

describe('numbers without a unit', () => {
  const readHeights = heights =>
    readLines([
      'name,date,height',
      ...heights.map(height => `Ada,2025-03-14,${height}`),
    ]);

  it.each([
    [[50, 75, 88, 104], 50],
    [[1.12, 1.15], 112],
    [[20, 29, 34], 50.8],
  ])('%j settle the unit, starting at %d cm', (heights, expectedCm) => {
    expect(readHeights(heights).people[0].records[0].heightCm).toBe(expectedCm);
  });

  it.each([
    [[42, 44, 45, 145]],
    [[18, 78, 80, 82]],
    [[34, 37.5, 102, 109, 115]],
  ])(
    '%j raise a question, because they may mix units or hold a typo',
    heights => {
      expect(readHeights(heights).question.type).toBe('unit');
    },
  );
});
