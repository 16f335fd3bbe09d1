// The limit of SQLite builds before 3.32; it also keeps each statement short.
const MAX_PARAMETER_COUNT = 999;

const encodeValue = value => {
  if (Array.isArray(value)) {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
};

/**
 * Inserts `rows` in order, several per statement.
 * @param {{name: string, columns: string[]}} table
 */
export const insertRows = async (executor, table, rows) => {
  const { name, columns } = table;
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    await executor.execute(
      `INSERT INTO ${name} (${columns.join()})
       VALUES ${batch.map(() => placeholders).join()}`,
      batch.flatMap(row => columns.map(column => encodeValue(row[column]))),
    );
  }
};

/** Sets the columns of `table` that `changes` has keys for. */
export const updateRow = (executor, table, id, changes) => {
  const columns = table.columns.filter(column => column in changes);
  return executor.execute(
    `UPDATE ${table.name}
     SET ${columns.map(column => `${column} = ?`).join()} WHERE id = ?`,
    [...columns.map(column => encodeValue(changes[column])), id],
  );
};

export const deleteRow = (executor, table, id) =>
  executor.execute(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
