const DEFAULT_TIME_ZONE = 'UTC';

const setTimeZone = timeZone => {
  process.env.TZ = timeZone;
};

// Tests receive a copy of process.env, so only the environment can change TZ.
module.exports = BaseEnvironment =>
  class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.setTimeZone = setTimeZone;
      setTimeZone(DEFAULT_TIME_ZONE);
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') {
        setTimeZone(DEFAULT_TIME_ZONE);
      }
    }
  };
