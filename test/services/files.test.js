import { createFiles } from '../../src/services/files/createFiles';
import { createSimulatedFs } from '../support/createSimulatedFs';

let files;
let platform;
let controls;

beforeEach(() => {
  platform = { OS: 'ios' };
  const libraries = createSimulatedFs();
  files = createFiles({ ...libraries, platform });
  controls = libraries.controls;
});

describe('shareCsv', () => {
  it('hands the share sheet a cached file with the text', async () => {
    expect(await files.shareCsv('a.csv', '민아')).toBe('shared');
    expect(controls.getSharedTexts()).toEqual(['민아']);
  });

  it('keeps the file for a target that reads it later', async () => {
    await files.shareCsv('a.csv', 'text');
    expect(controls.listFiles()).toEqual(['/cache/csv/a.csv']);
  });

  it.each([
    ['ios', 'cancelled'],
    ['android', 'shared'],
  ])('resolves a dismissal on %s as %s', async (OS, expected) => {
    platform.OS = OS;
    controls.cancelShare();
    expect(await files.shareCsv('a.csv', 'text')).toBe(expected);
  });
});

describe('clearCache', () => {
  it('deletes earlier exports', async () => {
    await files.shareCsv('a.csv', 'text');
    await files.clearCache();
    expect(controls.listFiles()).toEqual([]);
  });

  it('resolves when nothing is cached', async () => {
    await expect(files.clearCache()).resolves.toBeUndefined();
  });
});

describe('pickTextFile', () => {
  it('returns the text and leaves no copy behind', async () => {
    controls.offerFile(Buffer.from('Jörg'));
    expect(await files.pickTextFile(5)).toEqual({ text: 'Jörg' });
    expect(controls.listFiles()).toEqual([]);
  });

  it('does not read a file over maxBytes', async () => {
    controls.offerFile(Buffer.from('Jörg'));
    expect(await files.pickTextFile(4)).toEqual({ isTooLarge: true });
  });

  it('returns null when the picker is cancelled', async () => {
    expect(await files.pickTextFile(5)).toBeNull();
  });
});
