/**
 * @typedef {object} Files
 * @property {(name: string, text: string) => Promise<'shared' | 'cancelled'>} shareCsv
 *   Writes a cached file and opens the share sheet. Rejects if the write fails.
 * @property {() => Promise<void>} clearCache Deletes every cached file.
 */
