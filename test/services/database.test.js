import { createDatabaseOpener } from '../../src/services/database/createDatabaseOpener';

const createLibraries = () => ({
  fs: { DocumentDirectoryPath: '/documents', mkdir: jest.fn() },
  sqlite: { open: jest.fn(() => ({})) },
});

describe('createDatabaseOpener', () => {
  it('opens the database in a directory excluded from iCloud backup', async () => {
    const { fs, sqlite } = createLibraries();
    await createDatabaseOpener({ fs, sqlite })();
    const [{ location }] = sqlite.open.mock.lastCall;
    expect(fs.mkdir).toHaveBeenCalledWith(`/documents/${location}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('opens the native connection only once', async () => {
    const libraries = createLibraries();
    const openDatabase = createDatabaseOpener(libraries);
    await openDatabase();
    await openDatabase();
    expect(libraries.sqlite.open).toHaveBeenCalledTimes(1);
  });
});
