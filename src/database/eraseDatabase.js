const TABLE_NAMES = [
  'measurements',
  'reminders',
  'profiles',
  'devices',
  'settings',
  'sqlite_sequence',
];

/** Deletes every row and restores the default settings. */
export const deleteAllRows = database =>
  database.transaction(async tx => {
    for (const tableName of TABLE_NAMES) {
      await tx.execute(`DELETE FROM ${tableName}`);
    }
    await tx.execute('INSERT INTO settings (id) VALUES (1)');
  });

/** Rewrites the file without its free pages. */
export const compactDatabase = database => database.execute('VACUUM');
