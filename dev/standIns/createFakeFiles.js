/** Files that records what is shared, and passes it to `onShare`. */
export const createFakeFiles = ({ onShare = () => {} }) => {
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

  return {
    files: {
      shareCsv,
      clearCache: async () => {
        cachedNames = [];
      },
    },
    controls: {
      shared: () => [...sharedFiles],
      listCached: () => [...cachedNames],
      /** @param {'shared' | 'cancelled' | 'failed'} outcome */
      setShareOutcome: outcome => {
        shareOutcome = outcome;
      },
    },
  };
};
