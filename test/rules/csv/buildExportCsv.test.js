import { buildExportCsv } from '../../../src/rules/csv/buildExportCsv';

const PROFILE = {
  id: 'p1',
  name: 'Mina',
  birthDate: '2020-05-01',
  sex: 'female',
  isChild: true,
  color: '#E8590C',
};

const MEASUREMENT = {
  id: 'm1',
  profileId: 'p1',
  heightCm: 120,
  measuredAt: Date.parse('2027-01-08T00:30:15.900Z'),
  source: 'device',
  deviceId: 'hall',
  rawDistanceCm: 100,
  editedAt: Date.parse('2027-01-08T01:00:00Z'),
};

const getFirstRow = csv => csv.split('\r\n')[1];

describe('buildExportCsv', () => {
  it('starts with a byte-order mark and the documented header', () => {
    expect(buildExportCsv([], [])).toBe(
      '\uFEFFname,date,time,height_cm,source,birth_date,sex,is_child,color,utc_offset_minutes,raw_distance_cm,device_id,edited_at,profile_id,measurement_id\r\n',
    );
  });

  it('writes local time to the second, with its offset', () => {
    setTimeZone('America/New_York');
    expect(getFirstRow(buildExportCsv([PROFILE], [MEASUREMENT]))).toBe(
      'Mina,2027-01-07,19:30:15,120.0,device,2020-05-01,female,true,#E8590C,-300,100.0,hall,2027-01-08T01:00:00.000Z,p1,m1',
    );
  });

  it('gives a person without records one row with empty record cells', () => {
    expect(getFirstRow(buildExportCsv([PROFILE], []))).toBe(
      'Mina,,,,,2020-05-01,female,true,#E8590C,,,,,p1,',
    );
  });

  it.each([
    ['=1+1', `"'=1+1"`],
    ['+1', `"'+1"`],
    ['-x', `"'-x"`],
    ['@a', `"'@a"`],
    ['Kim, Mina', '"Kim, Mina"'],
    ['"Bo"', '"""Bo"""'],
    ['민아', '민아'],
  ])('writes the name %s as %s', (name, expected) => {
    const row = getFirstRow(buildExportCsv([{ ...PROFILE, name }], []));
    expect(row.split(',,')[0]).toBe(expected);
  });
});
