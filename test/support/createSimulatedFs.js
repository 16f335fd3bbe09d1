const PICKED_URI = 'bookmark://picked';

/** An in-memory @dr.pogodin/react-native-fs and react-native-share. */
export const createSimulatedFs = () => {
  const directories = new Set();
  const files = new Map();
  const sharedTexts = [];
  let isShareCancelled = false;
  let pickedBytes = null;

  const assertExists = (entries, path) => {
    if (!entries.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  };

  const fs = {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    mkdir: async path => {
      directories.add(path);
    },
    exists: async path => directories.has(path) || files.has(path),
    writeFile: async (path, content) => {
      assertExists(directories, path.slice(0, path.lastIndexOf('/')));
      files.set(path, Buffer.from(content));
    },
    readFile: async (path, encoding) => {
      assertExists(files, path);
      return files.get(path).toString(encoding);
    },
    pickFile: async () => (pickedBytes === null ? [] : [PICKED_URI]),
    // As on iOS, no other call resolves a picked URI.
    copyFile: async (source, destination) => {
      assertExists(new Set([PICKED_URI]), source);
      await fs.writeFile(destination, pickedBytes);
    },
    stat: async path => {
      assertExists(files, path);
      return { size: files.get(path).length };
    },
    unlink: async path => {
      assertExists(new Set([...directories, ...files.keys()]), path);
      directories.delete(path);
      [...files.keys()]
        .filter(filePath => filePath.startsWith(path))
        .forEach(filePath => files.delete(filePath));
    },
  };

  const share = {
    open: async ({ url, failOnCancel = true }) => {
      if (!url.startsWith('file:///cache/')) {
        throw new Error(`The FileProvider does not cover ${url}`);
      }
      if (isShareCancelled && failOnCancel) {
        throw new Error('User did not share');
      }
      sharedTexts.push(await fs.readFile(url.replace('file://', ''), 'utf8'));
      return { success: !isShareCancelled, dismissedAction: isShareCancelled };
    },
  };

  return {
    fs,
    share,
    controls: {
      listFiles: () => [...files.keys()],
      getSharedTexts: () => sharedTexts,
      offerFile: bytes => {
        pickedBytes = bytes;
      },
      cancelShare: () => {
        isShareCancelled = true;
      },
    },
  };
};
