import { MIGRATIONS } from './migrations';

export class UnsupportedSchemaError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(
      `user_version ${storedVersion} exceeds supported version ${supportedVersion}`,
    );
    this.name = 'UnsupportedSchemaError';
  }
}

const applyMigration = (database, statements, version) =>
  database.transaction(async tx => {
    for (const statement of statements) {
      await tx.execute(statement);
    }
    await tx.execute(`PRAGMA user_version = ${version}`);
  });

/** Configures the connection and migrates it. A newer schema is not written to. */
export const prepareDatabase = async (database, migrations = MIGRATIONS) => {
  const [{ user_version: storedVersion }] = await database.execute(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new UnsupportedSchemaError(storedVersion, migrations.length);
  }

  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute('PRAGMA secure_delete = ON');
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await applyMigration(database, migrations[index], index + 1);
  }
};
