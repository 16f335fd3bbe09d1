// Builds both release bundles, checks their contents and size, and compiles
// them to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');
const MAX_BUNDLE_BYTES = 6.5e6;

const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|node_modules\/(sql\.js|react-native-web|react-dom|@pedi-growth))\//;

const HERMES_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runCommand = (command, commandArguments) =>
  execFileSync(command, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

const buildBundle = (platform, bundlePath) =>
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

const checkSources = bundlePath => {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
  if (!sourcePaths.includes('App.jsx')) {
    throw new Error(`${bundlePath}.map does not list App.jsx`);
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenPaths.join(', ')}`);
  }
};

const compileBytecode = bundlePath =>
  runCommand(
    path.join(
      PROJECT_ROOT,
      'node_modules/hermes-compiler/hermesc',
      HERMES_BINARIES[process.platform],
    ),
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
  );

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  const { size } = fs.statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} is ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform}: not compiled; hermesc has no linux-${process.arch} build`,
    );
  } else {
    compileBytecode(bundlePath);
    console.log(`${platform}: compiled to Hermes bytecode`);
  }
}
