const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Metro loads this package's source, where Babel marks gesture callbacks as
// worklets. Its precompiled entry, Jest's default, lacks those marks.
const preferGestureHandlerSource = manifest =>
  manifest['react-native']
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

module.exports = (request, options) =>
  resolveForReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: preferGestureHandlerSource }
      : options,
  );
