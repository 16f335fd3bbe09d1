import * as sentry from '@sentry/react-native';
import { createCrashReporter } from '../../src/services/crashReporter/createCrashReporter';
import { flushPromises } from '../support/timers';

const SENTRY_DSN = 'http://key@127.0.0.1/1';
const PRIVATE_MESSAGE = 'Cannot save 119.8 cm\nat Mina (3/14/2024 19:04:37)';

/** Starts the real client, with a transport that records what it is handed. */
const startReporter = send =>
  createCrashReporter({
    sentryDsn: SENTRY_DSN,
    sentry: {
      ...sentry,
      init: options =>
        sentry.init({
          ...options,
          transport: () => ({ send, flush: async () => true }),
        }),
    },
  });

const captureEnvelopes = async () => {
  const send = jest.fn(async () => ({}));
  const reporter = startReporter(send);
  sentry.setUser({ username: 'Mina' });
  sentry.setContext('device', { model: 'Pixel' });
  sentry.addBreadcrumb({ message: 'Opened Mina' });
  reporter.reportError(new TypeError(PRIVATE_MESSAGE));
  await flushPromises();
  return JSON.parse(JSON.stringify(send.mock.calls.flat()));
};

describe('createCrashReporter', () => {
  it('sends no name, height, breadcrumb, user or device detail', async () => {
    const envelopes = await captureEnvelopes();
    expect(envelopes).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toMatch(
      /Mina|119\.8 cm|Pixel|"breadcrumbs"|"user"|"contexts"/,
    );
  });

  it('sends the stack trace and the app version', async () => {
    const [[, [[, event]]]] = await captureEnvelopes();
    const [exception] = event.exception.values;
    expect(event.release).toBe('tallsprig@1.0.0');
    expect(Object.keys(exception)).toEqual(['type', 'stacktrace']);
    expect(exception.stacktrace.frames).toContainEqual(
      expect.objectContaining({ lineno: expect.any(Number) }),
    );
  });

  it('drops a report when Sentry is unreachable', async () => {
    const send = jest
      .fn()
      .mockRejectedValue(new Error('Network request failed'));
    startReporter(send).reportError(new Error());
    await flushPromises();
    await sentry.flush();
    expect(send).toHaveBeenCalledTimes(1);
  });

  it('disables the native SDK, which would queue reports offline', () => {
    const init = jest.fn();
    createCrashReporter({ sentry: { ...sentry, init }, sentryDsn: SENTRY_DSN });
    expect(init.mock.lastCall[0].enableNative).toBe(false);
  });

  it('starts nothing without a DSN', () => {
    const init = jest.fn();
    createCrashReporter({ sentry: { init } }).reportError(new Error());
    expect(init).not.toHaveBeenCalled();
  });
});
