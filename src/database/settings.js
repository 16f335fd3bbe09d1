import { updateRow } from './statements';

const SETTINGS_ROW_ID = 1;

const TABLE = {
  name: 'settings',
  columns: ['unit', 'language', 'onboardingDone', 'lastExportAt'],
};

export const readSettings = async executor => {
  const [row] = await executor.execute(
    `SELECT ${TABLE.columns.join()} FROM settings`,
  );
  return {
    ...row,
    onboardingDone: row.onboardingDone === 1,
  };
};

export const updateSettings = (executor, changes) =>
  updateRow(executor, TABLE, SETTINGS_ROW_ID, changes);
