import { deleteRow, insertRows, updateRow } from './statements';

const TABLE = {
  name: 'reminders',
  columns: ['id', 'time', 'weekdays', 'profileId', 'enabled', 'scheduledIds'],
};

export const listReminders = async executor => {
  const rows = await executor.execute(
    'SELECT * FROM reminders ORDER BY time, rowid',
  );
  return rows.map(row => ({
    ...row,
    weekdays: JSON.parse(row.weekdays),
    enabled: row.enabled === 1,
    scheduledIds: JSON.parse(row.scheduledIds),
  }));
};

export const insertReminders = (executor, reminders) =>
  insertRows(executor, TABLE, reminders);

export const updateReminder = (executor, id, changes) =>
  updateRow(executor, TABLE, id, changes);

export const deleteReminder = (executor, id) => deleteRow(executor, TABLE, id);
