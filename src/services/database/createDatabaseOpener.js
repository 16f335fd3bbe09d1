const DATABASE_NAME = 'tallsprig.sqlite';
const DATABASE_DIRECTORY = 'database';

const createExecute =
  executor =>
  async (sql, params = []) => {
    const result = await executor.executeAsync(sql, params);
    return result.rows._array;
  };

/**
 * @param sqlite react-native-nitro-sqlite
 * @param fs @dr.pogodin/react-native-fs
 * @returns {() => Promise<import('./Database').Database>}
 */
export const createDatabaseOpener = ({ sqlite, fs }) => {
  // Opening a name twice throws, and Android can remount the app in one process.
  let connection = null;

  return async () => {
    // The flag keeps the directory out of iCloud backups; Android ignores it.
    await fs.mkdir(`${fs.DocumentDirectoryPath}/${DATABASE_DIRECTORY}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    connection ??= sqlite.open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
    });
    return {
      execute: createExecute(connection),
      transaction: callback =>
        connection.transaction(tx => callback({ execute: createExecute(tx) })),
    };
  };
};
