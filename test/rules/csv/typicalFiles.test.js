import { readLines, readRecords } from '../../support/readLines';

describe('a plain file', () => {
  it('gives one record a row', () => {
    expect(
      readRecords([
        'name,date,height_cm',
        'Ada,2025-03-14,112.4',
        'Ada,2025-09-20,115.6',
        'Ben,2025-09-20,149.0',
      ]),
    ).toEqual([
      'Ada 112.4 2025-03-14 12:00',
      'Ada 115.6 2025-09-20 12:00',
      'Ben 149 2025-09-20 12:00',
    ]);
  });
});

describe('a German spreadsheet', () => {
  it('gives one person despite its title, blank rows and spelling', () => {
    expect(
      readRecords([
        '\uFEFFGrößen der Kinder;;;\r',
        ';;;\r',
        'Name;Datum;Uhrzeit;Größe (cm)\r',
        'Jörg;19.12.2024;22:34;115,7\r',
        ';;;\r',
        'jörg ;3.6.2025;07:05;118,9\r',
      ]),
    ).toEqual(['Jörg 115.7 2024-12-19 22:34', 'Jörg 118.9 2025-06-03 07:05']);
  });
});

describe('door-frame marks', () => {
  it('give a person for each column, with the month first', () => {
    expect(
      readRecords([
        'Date,Ada,Ben',
        `3/14/2024,"3' 6""",4 ft 7.5 in`,
        `9/2/2024,,"4'9"""`,
        '3/15/2025,44.5 in,',
      ]),
    ).toEqual([
      'Ada 106.7 2024-03-14 12:00',
      'Ada 113 2025-03-15 12:00',
      'Ben 141 2024-03-14 12:00',
      'Ben 144.8 2024-09-02 12:00',
    ]);
  });
});

describe('a file without names', () => {
  const lines = [
    'DATE,TIME,Height',
    '2025-04-07,8:30:00 AM,119.8 cm',
    '2025-05-07,7:15:00 PM,120.4 cm',
  ];

  it('asks whose it is', () => {
    expect(readLines(lines).question.type).toBe('owner');
  });

  it('gives its records to the chosen person', () => {
    expect(readRecords(lines, { owner: { id: 'mina', name: 'Mina' } })).toEqual(
      ['Mina 119.8 2025-04-07 08:30', 'Mina 120.4 2025-05-07 19:15'],
    );
  });
});

describe("a baby tracker's export", () => {
  const lines = [
    'id,child_id,child_first_name,child_last_name,height,date,notes,tags',
    '7,1,Noa,Example,31.5,2025-02-11,,',
    '9,1,Noa,Example,33.0,2025-06-30,"check-up, morning",',
  ];

  it('asks for the unit, since both fit', () => {
    expect(readLines(lines).question).toMatchObject({
      type: 'unit',
      example: '31.5',
    });
  });

  it('converts inches once they are chosen', () => {
    expect(readRecords(lines, { unit: 'in' })).toEqual([
      'Noa 80 2025-02-11 12:00',
      'Noa 83.8 2025-06-30 12:00',
    ]);
  });
});

describe('dates that fit either order', () => {
  const lines = [
    'name,date,height (cm)',
    'Ada,03/04/2025,112.4',
    'Ada,05/06/2025,113.5',
  ];

  it('raise a question with both dates', () => {
    expect(readLines(lines).question).toMatchObject({
      example: '03/04/2025',
      options: [{ isoDate: '2025-04-03' }, { isoDate: '2025-03-04' }],
    });
  });

  it('all follow the answer', () => {
    expect(readRecords(lines, { dateOrder: 'mdy' })).toEqual([
      'Ada 112.4 2025-03-04 12:00',
      'Ada 113.5 2025-05-06 12:00',
    ]);
  });
});

describe('a file with bad rows', () => {
  const lines = [
    'name,date,height_cm',
    'Ada,2025-03-14,112.4',
    'Ada,2025-02-30,112.9',
    'Ada,2025-05-01,1135',
    'Ada,2072-06-01,114.0',
  ];

  it('offers the good row', () => {
    expect(readRecords(lines)).toEqual(['Ada 112.4 2025-03-14 12:00']);
  });

  it('lists the others by line and cause', () => {
    expect(readLines(lines).problems).toEqual([
      { line: 3, cause: 'noSuchDate', value: '2025-02-30' },
      { line: 4, cause: 'outOfRange', value: '1135' },
      { line: 5, cause: 'futureDate', value: '2072-06-01' },
    ]);
  });
});
