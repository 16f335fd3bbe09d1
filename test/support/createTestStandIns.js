import initSqlJs from 'sql.js';
import { createStandIns } from '../../dev/standIns/createStandIns';

/** Returns stand-ins on a new SQLite database, seeded if `data` is given. */
export const createTestStandIns = async (data, options) => {
  const standIns = createStandIns(await initSqlJs(), options);
  if (data) {
    await standIns.controls.seed(data);
  }
  return standIns;
};
