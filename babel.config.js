module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  overrides: [
    {
      // Only the phone's entry reads the build's environment.
      test: fileName => fileName === require.resolve('./index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          { allowlist: ['SENTRY_DSN'], quiet: true },
        ],
      ],
    },
  ],
};
