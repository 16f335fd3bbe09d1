import { millisecondsInDay } from 'date-fns/constants';
import { deleteRow, insertRows, updateRow } from './statements';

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

const MONTH_MS = 30 * millisecondsInDay;

const NEWEST_FIRST = 'ORDER BY measuredAt DESC, sequence DESC';
const OLDEST_FIRST = 'ORDER BY measuredAt, sequence';

export const insertMeasurements = (executor, measurements) =>
  insertRows(executor, TABLE, measurements);

export const updateMeasurement = (executor, id, changes) =>
  updateRow(executor, TABLE, id, changes);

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

/**
 * Returns, newest first, the last 12 records and one for each of the 12 months
 * before the latest: a year's trend from at most 24 index lookups.
 */
export const listRecentMeasurements = (executor, profileId) =>
  executor.execute(
    `WITH RECURSIVE cutoffs (cutoff) AS (
       SELECT (SELECT max(measuredAt) FROM measurements WHERE profileId = ?1) - ?2
       UNION ALL SELECT cutoff - ?2 FROM cutoffs LIMIT 12
     )
     SELECT profileId, heightCm, measuredAt FROM measurements WHERE sequence IN (
       SELECT (
         SELECT sequence FROM measurements
         WHERE profileId = ?1 AND measuredAt <= cutoff ${NEWEST_FIRST} LIMIT 1
       ) FROM cutoffs
       UNION SELECT * FROM (
         SELECT sequence FROM measurements
         WHERE profileId = ?1 ${NEWEST_FIRST} LIMIT 12
       )
     ) ${NEWEST_FIRST}`,
    [profileId, MONTH_MS],
  );

export const listAllMeasurements = executor =>
  executor.execute(`SELECT * FROM measurements ${OLDEST_FIRST}`);

export const listHistory = (executor, profileId) =>
  executor.execute(
    `SELECT id, heightCm, measuredAt, source, editedAt FROM measurements
     WHERE profileId = ? ${OLDEST_FIRST}`,
    [profileId],
  );

/** Reads only columns that the index covers. */
export const listHeights = (executor, profileId) =>
  executor.execute(
    `SELECT heightCm, measuredAt FROM measurements
     WHERE profileId = ? ${OLDEST_FIRST}`,
    [profileId],
  );

/** Counts the records of `profileId`, or everyone's when it is null. */
export const countMeasurements = async (executor, profileId) => {
  const [{ count }] = await executor.execute(
    'SELECT count(*) AS count FROM measurements WHERE ?1 IS NULL OR profileId = ?1',
    [profileId],
  );
  return count;
};
