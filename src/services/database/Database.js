/**
 * @callback Execute Runs exactly one SQL statement.
 * @param {string} sql
 * @param {Array<string | number | null>} [params]
 * @returns {Promise<object[]>} The result rows.
 */

/**
 * @typedef {object} Database An open SQLite connection.
 * @property {Execute} execute
 * @property {<T>(callback: (tx: {execute: Execute}) => Promise<T>) => Promise<T>} transaction
 *   Commits when `callback` resolves and rolls back when it rejects. Inside it,
 *   use only `tx`: calls on the connection wait for the transaction to end.
 */
