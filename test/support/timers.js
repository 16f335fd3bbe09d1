export const TEST_NOW = '2027-01-07T12:00:00Z';

/** Gives each test in the file a fake clock that starts at TEST_NOW, a Thursday. */
export const installFakeTimers = () => {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(TEST_NOW),
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
  });
  afterEach(() => {
    jest.clearAllTimers();
  });
};

export const flushPromises = () => new Promise(setImmediate);
