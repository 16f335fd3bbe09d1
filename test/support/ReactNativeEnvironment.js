const { testEnvironment } = require('@react-native/jest-preset');
const withTimeZoneControl = require('./withTimeZoneControl');

module.exports = withTimeZoneControl(require(testEnvironment));
