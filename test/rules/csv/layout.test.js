import { readLines, readRecords } from '../../support/readLines';

const ADA = 'Ada 112.4 2025-03-14 12:00';

describe('the same record, saved another way', () => {
  it.each([
    ['reversed columns', ['HEIGHT IN CM,DATE,NAME', '112.4,2025-03-14,Ada']],
    ['Spanish', ['Niña;Fecha;Estatura (m)', 'Ada;14/03/2025;1,124']],
    ['French', ["Nom de l'enfant;Date;Taille en cm", 'Ada;14/03/2025;112,4']],
    ['Korean', ['이름,날짜,키(cm)', 'Ada,2025.03.14,112.4']],
    [
      "Excel's separator line",
      ['sep=;', 'name;date;cm', 'Ada;2025-03-14;112,4'],
    ],
    [
      'a dated preamble',
      ['Date,2026-01-01', '', 'name,date,cm', 'Ada,2025-03-14,112.4'],
    ],
    ['a row of units', ['name,date,height', ',,in', 'Ada,2025-03-14,44.25']],
    [
      'feet and inches apart',
      ['name,date,feet,inches', 'Ada,2025-03-14,3,8.25'],
    ],
    ['spaces before quotes', ['name, date, cm', 'Ada, "Mar 14, 2025", 112.4']],
    ['old Mac line ends', ['name,date,cm\rAda,2025-03-14,112.4']],
    ['a blank corner', [",Ada's height (in),Weight", '2025-03-14,44.25,41']],
    [
      'a birth date',
      ['name,date of birth,date,cm', 'Ada,2019-01-20,2025-03-14,112.4'],
    ],
  ])('reads with %s', (_description, lines) => {
    expect(readRecords(lines)).toEqual([ADA]);
  });
});

describe('one column for each person', () => {
  it('keeps a child whose name is also a header word', () => {
    expect(readRecords(['Date,Ada,Nina', '2025-03-14,112.4,130'])).toEqual([
      ADA,
      'Nina 130 2025-03-14 12:00',
    ]);
  });

  it('reports a column whose cells cannot be read', () => {
    const { problems } = readLines([
      'Date,Ada,Ben,Cy',
      '2025-03-14,112.4,130,about 110',
    ]);
    expect(problems).toMatchObject([{ cause: 'unreadableHeight' }]);
  });
});

describe('an unclear column', () => {
  it.each([
    ['nameColumn', 0, ['Kiddo,date,cm', 'Ada,2025-03-14,112.4']],
    ['heightColumn', 2, ['name,date,value', 'Ada,2025-03-14,112.4']],
    [
      'dateColumn',
      2,
      ['name,noted,taken,cm', 'Ada,2025-04-01,2025-03-14,112.4'],
    ],
    ['nameColumn', 1, ['2025-03-14,Ada,112.4']],
  ])('raises the %s question, which index %d answers', (type, index, lines) => {
    expect(readLines(lines).question.type).toBe(type);
    expect(readRecords(lines, { [type]: index })).toEqual([ADA]);
  });
});

describe('a row', () => {
  it('with an unquoted decimal comma is reported, not truncated', () => {
    const { problems } = readLines(['name,date,cm', 'Ada,2025-03-14,112,4']);
    expect(problems).toMatchObject([{ cause: 'extraCells' }]);
  });

  it('after a multi-line cell keeps its line number', () => {
    const { problems } = readLines([
      'name,date,cm,notes',
      'Ada,2025-03-14,112.4,"a',
      'b"',
      '',
      'Ada,x,1,',
    ]);
    expect(problems).toMatchObject([{ line: 5 }]);
  });

  it('with a stray period after the name is the same person', () => {
    const { people } = readLines([
      'name,date,cm',
      'Ada,2025-03-14,112',
      'ADA.,2025-04-14,113',
    ]);
    expect(people).toHaveLength(1);
  });
});

describe('a refusal', () => {
  const decodeAsUtf8 = (text, encoding) =>
    Buffer.from(text, encoding).toString('utf8');

  it.each([
    ['empty', ' \n,,\n'],
    ['empty', 'name,date,height\n'],
    ['workbook', decodeAsUtf8('504b0304140006', 'hex')],
    ['workbook', decodeAsUtf8('d0cf11e0a1b11ae100', 'hex')],
    ['notUtf8', decodeAsUtf8('Name;Größe', 'latin1')],
    ['notUtf8', decodeAsUtf8('name,date', 'utf16le')],
    ['strayQuote', 'name,date,cm\n"Ada,2025-03-14,112\nBen,2025-03-14,130'],
    ['severalTables', 'Date,Ada,,Date,Ben\n2024-05-01,102,,2021-12-01,128'],
    [
      'severalTables',
      'Ada,\nDate,cm\n2024-05-01,102\nBen,\nDate,cm\n2024-05-01,143',
    ],
    ['severalTables', 'Date,Ada\n2024-05-01,102\nDate,Ben\n2024-05-01,143'],
    ['noDates', 'name,height\nAda,112'],
    ['noHeights', 'name,date,weight\nAda,2025-03-14,41'],
    ['tooManyRows', `name,date,cm${'\nAda,2025-03-14,112'.repeat(100001)}`],
  ])('names the cause %s (case %#)', (reason, text) => {
    expect(readLines([text]).refusal.reason).toBe(reason);
  });
});
