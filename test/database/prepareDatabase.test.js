import { MIGRATIONS } from '../../src/database/migrations';
import {
  prepareDatabase,
  UnsupportedSchemaError,
} from '../../src/database/prepareDatabase';
import { createTestStandIns } from '../support/createTestStandIns';
import { createHousehold, createRecord, MINA } from '../support/fixtures';

const openSeededDatabase = async () => {
  const { services, controls } = await createTestStandIns(createHousehold());
  return { database: await services.openDatabase(), controls };
};

describe('prepareDatabase', () => {
  it('applies only the migrations after the stored version', async () => {
    const { database } = await openSeededDatabase();
    await prepareDatabase(database, [
      ...MIGRATIONS,
      ['CREATE TABLE added (id)'],
    ]);
    expect(await database.execute('PRAGMA user_version')).toEqual([
      { user_version: MIGRATIONS.length + 1 },
    ]);
  });

  it('rolls back a migration that fails midway', async () => {
    const { database, controls } = await openSeededDatabase();
    const bytesBefore = controls.database.exportBytes();
    const migrations = [...MIGRATIONS, ['CREATE TABLE added (id)', 'INVALID']];

    await expect(prepareDatabase(database, migrations)).rejects.toThrow(
      'syntax',
    );
    expect(controls.database.exportBytes()).toEqual(bytesBefore);
  });

  it('leaves a database from a newer version untouched', async () => {
    const { database, controls } = await openSeededDatabase();
    await database.execute('PRAGMA user_version = 99');
    const bytesBefore = controls.database.exportBytes();

    await expect(prepareDatabase(database)).rejects.toThrow(
      UnsupportedSchemaError,
    );
    expect(controls.database.exportBytes()).toEqual(bytesBefore);
  });
});

describe('schema', () => {
  const createWithRecord = overrides => ({
    measurements: [createRecord(120, '2026-01-01', overrides)],
  });

  it.each([
    ['a height over 250 cm', createWithRecord({ heightCm: 250.1 })],
    ['an unknown source', createWithRecord({ source: 'guess' })],
    ['a record without a profile', createWithRecord({ profileId: 'unknown' })],
    ['an empty name', { profiles: [{ name: '' }] }],
    [
      'a malformed birth date',
      { profiles: [{ ...MINA, birthDate: '1.3.19' }] },
    ],
    ['a mount under 150 cm', { device: { mountHeightCm: 149.9 } }],
  ])('rejects %s', async (_description, data) => {
    await expect(createTestStandIns(createHousehold(data))).rejects.toThrow(
      'constraint failed',
    );
  });

  it('stores SQL syntax in a name as text', async () => {
    const name = "'); DROP TABLE profiles; --";
    const { controls } = await createTestStandIns({ profiles: [{ name }] });
    expect((await controls.dump()).profiles[0].name).toBe(name);
  });
});
