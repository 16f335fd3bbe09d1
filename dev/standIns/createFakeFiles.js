/** Files that records what is shared. With no file offered, it calls `chooseFile`. */
export const createFakeFiles = ({
  onShare = () => {},
  chooseFile = () => null,
}) => {
  let offeredFile = null;
  const sharedFiles = [];
  let cachedNames = [];
  let shareOutcome = 'shared';

  const shareCsv = async (name, text) => {
    if (shareOutcome === 'failed') {
      throw new Error(`ENOSPC: cannot write ${name}`);
    }
    cachedNames.push(name);
    sharedFiles.push({ name, text });
    if (shareOutcome === 'shared') {
      onShare({ name, text });
    }
    return shareOutcome;
  };

  const pickTextFile = async maxBytes => {
    const file = offeredFile ?? (await chooseFile());
    offeredFile = null;
    if (file === null) {
      return null;
    }
    return file.size > maxBytes
      ? { isTooLarge: true }
      : { text: await file.text() };
  };

  return {
    files: {
      shareCsv,
      pickTextFile,
      clearCache: async () => {
        cachedNames = [];
      },
    },
    controls: {
      shared: () => [...sharedFiles],
      offer: (name, text) => {
        offeredFile = {
          name,
          size: new TextEncoder().encode(text).length,
          text: async () => text,
        };
      },
      listCached: () => [...cachedNames],
      /** @param {'shared' | 'cancelled' | 'failed'} outcome */
      setShareOutcome: outcome => {
        shareOutcome = outcome;
      },
    },
  };
};
