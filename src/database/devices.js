import { insertRows, updateRow } from './statements';

const TABLE = {
  name: 'devices',
  columns: [
    'id',
    'name',
    'mountHeightCm',
    'calibratedAt',
    'lastConnectedAt',
    'firmware',
  ],
};

export const findPairedDevice = async executor => {
  const [row] = await executor.execute('SELECT * FROM devices');
  return row ?? null;
};

export const deletePairedDevice = executor =>
  executor.execute('DELETE FROM devices');

/** The table holds at most one row. Call inside a transaction. */
export const replacePairedDevice = async (tx, device) => {
  await deletePairedDevice(tx);
  await insertRows(tx, TABLE, [device]);
};

export const updateDevice = (executor, id, changes) =>
  updateRow(executor, TABLE, id, changes);
