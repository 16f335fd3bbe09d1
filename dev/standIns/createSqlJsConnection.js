import { createTaskQueue } from '../../src/utils/createTaskQueue';

const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|VACUUM)/i;
const CONNECTION_PRAGMA_PATTERN = /^PRAGMA (foreign_keys|secure_delete) =/;

const assertSupportedCall = (sql, params) => {
  if (/;\s*\S/.test(sql)) {
    throw new Error(`Expected one statement per call: ${sql}`);
  }
  const unsupportedIndex = params.findIndex(
    value => value !== null && !['string', 'number'].includes(typeof value),
  );
  if (unsupportedIndex !== -1) {
    throw new Error(`Unsupported type for params[${unsupportedIndex}]: ${sql}`);
  }
};

/**
 * Real SQLite (sql.js) behind the connection API of react-native-nitro-sqlite.
 * As there, statements and transactions share one queue, so a call on the
 * connection from inside a transaction never resolves.
 */
export const createSqlJsConnection = (SQL, { bytes, onWrite = () => {} }) => {
  let database = new SQL.Database(bytes);
  const connectionPragmas = new Set();
  const enqueueTask = createTaskQueue();
  let isInTransaction = false;
  let writeCount = 0;
  let shouldFailWrite = () => false;
  let shouldFailReads = false;

  const applyFaults = sql => {
    if (WRITE_PATTERN.test(sql)) {
      writeCount += 1;
      if (shouldFailWrite(writeCount)) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      onWrite();
    } else if (shouldFailReads) {
      throw new Error('SQLITE_IOERR: disk I/O error');
    }
  };

  const executeStatement = async (sql, params = []) => {
    assertSupportedCall(sql, params);
    applyFaults(sql);
    if (CONNECTION_PRAGMA_PATTERN.test(sql)) {
      connectionPragmas.add(sql);
    }
    const [{ columns, values } = { values: [] }] = database.exec(sql, params);
    const rows = values.map(rowValues => {
      const row = {};
      columns.forEach((column, index) => {
        row[column] = rowValues[index];
      });
      return row;
    });
    return { rows: { _array: rows, length: rows.length } };
  };

  const runTransaction = async callback => {
    database.run('BEGIN');
    isInTransaction = true;
    try {
      const result = await callback({ executeAsync: executeStatement });
      database.run('COMMIT');
      return result;
    } catch (error) {
      database.run('ROLLBACK');
      throw error;
    } finally {
      isInTransaction = false;
    }
  };

  // export() reopens the database, which resets connection pragmas.
  const exportBytes = () => {
    const exportedBytes = database.export();
    connectionPragmas.forEach(pragma => database.run(pragma));
    return exportedBytes;
  };

  return {
    connection: {
      executeAsync: (sql, params) =>
        enqueueTask(() => executeStatement(sql, params)),
      transaction: callback => enqueueTask(() => runTransaction(callback)),
    },
    controls: {
      exportBytes,
      isInTransaction: () => isInTransaction,
      /** Replaces the database file; without `nextBytes`, with an empty one. */
      replaceFile: nextBytes =>
        enqueueTask(() => {
          database.close();
          connectionPragmas.clear();
          database = new SQL.Database(nextBytes);
          onWrite();
        }),
      getWriteCount: () => writeCount,
      setWritesFailing: isFailing => {
        shouldFailWrite = () => isFailing;
      },
      setReadsFailing: isFailing => {
        shouldFailReads = isFailing;
      },
      /** Fails one write statement; a `writeNumber` of 1 is the next one. */
      failWrite: writeNumber => {
        const failingCount = writeCount + writeNumber;
        shouldFailWrite = count => count === failingCount;
      },
    },
  };
};
