import { spawnSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SUCCESS_EXIT_CODE = 0;
const NO_MATCH_EXIT_CODE = 1;

/** Runs git with `args` in the project directory and returns its output lines. */
const runGit = (...args) => {
  const { status, stdout, stderr } = spawnSync('git', args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
  if (status !== SUCCESS_EXIT_CODE && status !== NO_MATCH_EXIT_CODE) {
    throw new Error(
      `git ${args.join(' ')} exited with status ${status}: ${stderr}`,
    );
  }
  return stdout.split('\n').filter(line => line !== '');
};

test('no keystore or signing certificate is tracked', () => {
  expect(runGit('ls-files', '*.keystore', '*.jks', '*.p12')).toEqual([]);
});

test.each([
  '.env',
  'android/app/build/outputs/app.apk',
  'android/app/debug.keystore',
  'android/app/upload.jks',
  'build/index.android.bundle',
  'ios/Pods/Manifest.lock',
])('%s is ignored', filePath => {
  expect(runGit('check-ignore', filePath)).toEqual([filePath]);
});

test('no native file contains a template placeholder', () => {
  const placeholderPattern = 'HelloWorld|Hello App|org\\.reactjs';

  const matchingPaths = runGit(
    'grep',
    '--files-with-matches',
    '--ignore-case',
    '--extended-regexp',
    placeholderPattern,
    '--',
    'android',
    'ios',
  );

  expect(matchingPaths).toEqual([]);
});

test('no file path contains the template name', () => {
  expect(runGit('ls-files', ':(icase)*HelloWorld*')).toEqual([]);
});
