const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Metro loads these packages' sources, where Babel compiles their worklets.
// In the precompiled entries that Jest defaults to, those worklets are broken.
const WORKLET_PACKAGE_PATTERN = /^(react-native-gesture-handler|@gorhom\/)/;

const preferSourceEntry = manifest => ({
  ...manifest,
  main: manifest['react-native'] ?? manifest.main,
});

module.exports = (request, options) =>
  resolveForReanimated(
    request,
    WORKLET_PACKAGE_PATTERN.test(request)
      ? { ...options, packageFilter: preferSourceEntry }
      : options,
  );
