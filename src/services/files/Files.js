/**
 * @typedef {object} Files
 * @property {(name: string, text: string) => Promise<'shared' | 'cancelled'>} shareCsv
 *   Writes a cached file and opens the share sheet. Rejects if the write fails.
 * @property {(maxBytes: number) => Promise<{text: string} | {isTooLarge: true} | null>} pickTextFile
 *   Null when cancelled. Bytes that are not UTF-8 become U+FFFD.
 * @property {() => Promise<void>} clearCache Deletes every cached file.
 */
