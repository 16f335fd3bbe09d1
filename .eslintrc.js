// A layer may import only the layers listed after it.
const LAYERS = [
  'stacks',
  'screens',
  'components',
  'context',
  'store',
  'database',
  'services',
  'utils',
  'localization',
  'rules',
  'constants',
];

const UI_LAYERS = ['stacks', 'screens', 'components', 'context'];

const toLayerPath = layer => `./src/${layer}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toLayerPath(layer),
  from: LAYERS.slice(0, index + 1).map(toLayerPath),
  message: `Imports run in one direction: ${LAYERS.join(' > ')}.`,
}));

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@sayem314/react-native-keep-awake',
  '@sentry/react-native',
  'react-native-ble-plx',
  'react-native-bootsplash',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-share',
];

const LARGE_BARREL_MODULES = [
  '@fortawesome/free-solid-svg-icons',
  'date-fns',
  'date-fns/locale',
  'victory-native',
];

const restrictedModules = [
  ...NATIVE_LIBRARIES.map(name => ({
    name,
    message: 'Only index.js imports native libraries; pass it to a service.',
  })),
  ...LARGE_BARREL_MODULES.map(name => ({
    name,
    message: 'Import the submodule: Metro does not tree-shake.',
  })),
];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'build/', '!.*.js'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
  rules: {
    curly: 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: UI_LAYERS.map(toLayerPath),
            from: ['./src/database', './src/services'],
            message: 'UI code reaches I/O only through the store.',
          },
          {
            target: ['./App.jsx', './src/store', './src/database'],
            from: './src/services/**/create*.js',
            message: 'Only index.js imports phone implementations.',
          },
          {
            target: ['./index.js', './App.jsx', './src'],
            from: ['./dev', './test'],
            message: 'Release code must not import dev/ or test/.',
          },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.jsx', '*.mjs'], parser: '@babel/eslint-parser' },
    {
      files: ['App.jsx', 'src/**'],
      rules: {
        'no-restricted-imports': ['error', { paths: restrictedModules }],
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
        'react/jsx-no-leaked-render': 'error',
      },
    },
    {
      files: ['src/rules/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: restrictedModules, patterns: ['react*', '@react*'] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Rules are pure: take the current time as a parameter.',
          },
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { browser: true, node: true } },
    {
      files: ['test/**'],
      env: { jest: true },
      globals: { setTimeZone: 'readonly' },
    },
  ],
};
