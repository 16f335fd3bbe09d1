const STORE_NAME = 'files';
const FILE_KEY = 'tallsprig.sqlite';
const SAVE_DELAY_MS = 80;

const awaitRequest = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Keeps the SQLite file in IndexedDB, off the app's own save path. */
export const openDatabaseStorage = async () => {
  const openRequest = indexedDB.open('tallsprig-preview');
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME);
  const connection = await awaitRequest(openRequest);
  const openObjectStore = mode =>
    connection.transaction(STORE_NAME, mode).objectStore(STORE_NAME);

  let unsavedDatabase = null;

  const saveFile = () => {
    if (unsavedDatabase?.isInTransaction()) {
      setTimeout(saveFile, SAVE_DELAY_MS);
    } else if (unsavedDatabase !== null) {
      const store = openObjectStore('readwrite');
      store.put(unsavedDatabase.exportBytes(), FILE_KEY);
      // An explicit commit completes even if the page is unloading.
      store.transaction.commit();
      unsavedDatabase = null;
    }
  };
  window.addEventListener('beforeunload', saveFile);

  return {
    bytes: await awaitRequest(openObjectStore('readonly').get(FILE_KEY)),
    scheduleSave: database => {
      if (unsavedDatabase === null) {
        unsavedDatabase = database;
        setTimeout(saveFile, SAVE_DELAY_MS);
      }
    },
  };
};
