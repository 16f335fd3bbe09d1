import fc from 'fast-check';
import { getNameError, normalizeName } from '../../src/rules/profile';
import { eraseAllData } from '../../src/store/data/eraseThunks';
import { exportCsv } from '../../src/store/data/exportThunks';
import { selectImport } from '../../src/store/data/importSlice';
import {
  answerImportQuestion,
  pickImportFile,
  saveImport,
} from '../../src/store/data/importThunks';
import { editRecord } from '../../src/store/records/recordThunks';
import { createTestStore } from '../support/createTestStore';
import {
  createHousehold,
  createRecord,
  MINA,
  PROPERTY_SEED,
} from '../support/fixtures';
import { installFakeTimers, TEST_NOW } from '../support/timers';

installFakeTimers();

const SPREADSHEET = 'name,date,cm\nMINA,2025-03-14,112.4\nBen,2025-03-14,149';

let store;

const reviewText = async text => {
  store.controls.files.offer('heights.csv', text);
  await store.dispatch(pickImportFile());
  await jest.advanceTimersByTimeAsync(100);
  return selectImport(store.getState()).review;
};

const importText = async text => {
  const { plan } = await reviewText(text);
  await Promise.all([
    store.dispatch(saveImport(plan, () => {})),
    jest.advanceTimersByTimeAsync(100),
  ]);
};

beforeEach(async () => {
  store = await createTestStore();
});

describe('importing a spreadsheet', () => {
  it('adds to a person of the same name without changing them', async () => {
    const { profiles } = await store.controls.dump();
    await importText(SPREADSHEET);
    expect(await store.controls.dump()).toMatchObject({
      profiles: [profiles[0], { name: 'Ben' }],
      measurements: [{ profileId: MINA.id }, { heightCm: 149 }],
    });
  });

  it('twice adds nothing, even in another time zone', async () => {
    await importText(SPREADSHEET);
    const dataBefore = await store.controls.dump();
    setTimeZone('Pacific/Kiritimati');
    await importText(SPREADSHEET);
    expect(await store.controls.dump()).toEqual(dataBefore);
  });

  it('twice does not bring back a value that was corrected', async () => {
    await importText(SPREADSHEET);
    const [{ id }] = (await store.controls.dump()).measurements;
    await store.dispatch(editRecord(id, { heightCm: 111 }));
    await importText(SPREADSHEET);
    expect(await store.getStoredHeights()).toEqual([111, 149]);
  });

  it('skips a row that repeats a stored height on the same day', async () => {
    await store.controls.seed(
      createHousehold({
        measurements: [createRecord(112.4, '2025-03-14T19:04')],
      }),
    );
    const { plan } = await reviewText(SPREADSHEET);
    expect(plan[0]).toMatchObject({ measurements: [], duplicateCount: 1 });
  });

  it('asks which person is meant when two share the name', async () => {
    await store.controls.seed({ profiles: [MINA, { name: 'Mina' }] });
    expect((await reviewText(SPREADSHEET)).question.type).toBe('person');
  });

  it.each([
    [MINA.id, false],
    [null, true],
  ])(
    'asks about a similar name; the answer %p gives isNew %s',
    async (answer, isNew) => {
      const { question } = await reviewText('Date,Mina Park\n2025-03-14,112.4');
      store.dispatch(answerImportQuestion(question, answer));
      await jest.advanceTimersByTimeAsync(100);
      expect(selectImport(store.getState()).review.plan).toMatchObject([
        { isNew },
      ]);
    },
  );

  it('leaves the database as it was after a failure midway', async () => {
    const dataBefore = await store.controls.dump();
    store.controls.database.failWrite(2);
    await expect(importText(SPREADSHEET)).rejects.toThrow('SQLITE_FULL');
    expect(await store.controls.dump()).toEqual(dataBefore);
  });
});

describe('export, erase and import', () => {
  const nameArbitrary = fc
    .oneof(
      fc.constantFrom(
        '=1+1',
        '+1',
        '-x',
        '@a',
        "'=b",
        "'Bo",
        'Kim, Mina',
        '"Bo"',
        'a, "b"',
        '민아',
        'date',
        'cm',
        '2025-03-14',
        '42',
      ),
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.string({ minLength: 1 }),
    )
    .map(normalizeName)
    .filter(name => getNameError(name) === null);

  const timeArbitrary = fc
    .oneof(fc.nat(3), fc.nat(400000000))
    .map(seconds =>
      new Date(Date.parse(TEST_NOW) - seconds * 1000).toISOString(),
    );

  const recordArbitrary = fc.record({
    heightCm: fc
      .oneof(fc.constant(1198), fc.integer({ min: 300, max: 2500 }))
      .map(mm => mm / 10),
    measuredAt: timeArbitrary,
    source: fc.constantFrom('device', 'manual'),
    deviceId: fc.constantFrom(null, 'AA:BB:01', '-7f'),
    rawDistanceCm: fc.constantFrom(null, 100, 7.3),
    editedAt: fc.option(timeArbitrary),
  });

  const personArbitrary = fc.record({
    name: nameArbitrary,
    birthDate: fc.constantFrom(null, '2020-02-29', '1961-11-03'),
    sex: fc.constantFrom(null, 'female', 'male'),
    isChild: fc.boolean(),
    color: fc.constantFrom('#9C5FE0', '#123abc'),
    records: fc.array(recordArbitrary, { maxLength: 4 }),
  });

  const zoneArbitrary = fc.constantFrom(
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );

  const readExportedFields = async () => {
    const { profiles, measurements } = await store.controls.dump();
    return profiles.map(profile => ({
      ...profile,
      createdAt: null,
      updatedAt: null,
      records: measurements.filter(({ profileId }) => profileId === profile.id),
    }));
  };

  const checkRoundTrip = async (people, exportZone, importZone) => {
    await store.controls.seed({
      profiles: people.map((person, index) => ({ ...person, id: `p${index}` })),
      measurements: people.flatMap(({ records }, index) =>
        records.map(record => ({ ...record, profileId: `p${index}` })),
      ),
    });
    const expected = await readExportedFields();
    setTimeZone(exportZone);
    await store.dispatch(exportCsv());
    await store.dispatch(eraseAllData());
    setTimeZone(importZone);
    await importText(store.controls.files.shared().at(-1).text);
    expect(await readExportedFields()).toEqual(expected);
  };

  it('returns the same people and records in any time zone', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(personArbitrary, { minLength: 1, maxLength: 4 }),
        zoneArbitrary,
        zoneArbitrary,
        checkRoundTrip,
      ),
      { seed: PROPERTY_SEED, numRuns: 200 },
    ));
});
