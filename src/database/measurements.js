import { deleteRow, insertRows } from './statements';

const TABLE = {
  name: 'measurements',
  // A row without `sequence` gets the next one.
  columns: [
    'sequence',
    'id',
    'profileId',
    'heightCm',
    'measuredAt',
    'source',
    'deviceId',
    'rawDistanceCm',
    'editedAt',
  ],
};

const NEWEST_FIRST = 'ORDER BY measuredAt DESC, sequence DESC';
const OLDEST_FIRST = 'ORDER BY measuredAt, sequence';

export const insertMeasurements = (executor, measurements) =>
  insertRows(executor, TABLE, measurements);

export const deleteMeasurement = (executor, id) =>
  deleteRow(executor, TABLE, id);

export const findMeasurement = async (executor, id) => {
  const [row] = await executor.execute(
    'SELECT * FROM measurements WHERE id = ?',
    [id],
  );
  return row ?? null;
};

export const findPreviousMeasurement = async (
  executor,
  { id, profileId, measuredAt },
) => {
  const [row] = await executor.execute(
    `SELECT * FROM measurements
     WHERE profileId = ? AND measuredAt <= ? AND id <> ? ${NEWEST_FIRST} LIMIT 1`,
    [profileId, measuredAt, id],
  );
  return row ?? null;
};

export const listLatestMeasurements = (executor, profileId, limit) =>
  executor.execute(
    `SELECT * FROM measurements WHERE profileId = ? ${NEWEST_FIRST} LIMIT ?`,
    [profileId, limit],
  );

export const listAllMeasurements = executor =>
  executor.execute(`SELECT * FROM measurements ${OLDEST_FIRST}`);
