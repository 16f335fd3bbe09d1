const { testEnvironment } = require('@react-native/jest-preset');
const withTimeZoneControl = require('./withTimeZoneControl');

class ReactNativeEnvironment extends withTimeZoneControl(
  require(testEnvironment),
) {
  async setup() {
    await super.setup();
    // yoga-layout uses import.meta, which Jest's module loader rejects.
    this.global.importYoga = () => import('yoga-layout');
  }
}

module.exports = ReactNativeEnvironment;
