import { deleteRow, insertRows, updateRow } from './statements';

const TABLE = {
  name: 'profiles',
  columns: [
    'id',
    'name',
    'birthDate',
    'sex',
    'isChild',
    'color',
    'createdAt',
    'updatedAt',
  ],
};

export const listProfiles = async executor => {
  const rows = await executor.execute(
    `SELECT ${TABLE.columns.join()} FROM profiles ORDER BY sequence`,
  );
  return rows.map(row => ({ ...row, isChild: row.isChild === 1 }));
};

export const insertProfiles = (executor, profiles) =>
  insertRows(executor, TABLE, profiles);

export const updateProfile = (executor, id, changes) =>
  updateRow(executor, TABLE, id, changes);

/** Foreign keys delete its measurements and unlink its reminders atomically. */
export const deleteProfile = (executor, id) => deleteRow(executor, TABLE, id);
