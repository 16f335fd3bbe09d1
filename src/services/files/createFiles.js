/** @returns {import('./Files').Files} */
export const createFiles = ({ fs, share }) => {
  // The share library's FileProvider covers the cache, not documents.
  const cacheDirectory = `${fs.CachesDirectoryPath}/csv`;

  // The file stays until clearCache: Android resolves before the target reads it.
  const shareCsv = async (name, text) => {
    const path = `${cacheDirectory}/${name}`;
    await fs.mkdir(cacheDirectory);
    await fs.writeFile(path, text, 'utf8');
    const { success } = await share.open({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  };

  const clearCache = async () => {
    if (await fs.exists(cacheDirectory)) {
      await fs.unlink(cacheDirectory);
    }
  };

  return { shareCsv, clearCache };
};
