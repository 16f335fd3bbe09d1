/** @returns {import('./Files').Files} */
export const createFiles = ({ fs, platform, share }) => {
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
    // On Android the library reports most completed shares as cancelled.
    return success || platform.OS === 'android' ? 'shared' : 'cancelled';
  };

  // Of the library's calls, only copyFile resolves both an iOS bookmark and an
  // Android content URI. No type filter: providers label CSV inconsistently.
  const pickTextFile = async maxBytes => {
    const [uri] = await fs.pickFile();
    if (uri === undefined) {
      return null;
    }
    const path = `${cacheDirectory}/import-${Date.now()}`;
    await fs.mkdir(cacheDirectory);
    await fs.copyFile(uri, path);
    try {
      const { size } = await fs.stat(path);
      return size > maxBytes
        ? { isTooLarge: true }
        : { text: await fs.readFile(path, 'utf8') };
    } finally {
      await fs.unlink(path);
    }
  };

  const clearCache = async () => {
    if (await fs.exists(cacheDirectory)) {
      await fs.unlink(cacheDirectory);
    }
  };

  return { shareCsv, pickTextFile, clearCache };
};
