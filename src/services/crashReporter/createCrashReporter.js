import { APP_VERSION } from '../../constants/version';

// The stack parser can mistake a line of a multi-line message for a frame.
const SOURCE_FILE_PATTERN = /\.(bundle|jsbundle|jsx?)$/;

const redactFrames = (frames = []) =>
  frames
    .filter(({ filename }) => SOURCE_FILE_PATTERN.test(filename))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    }));

// An allowlist. The exception's message is left out: it can quote a name.
const redactEvent = event => ({
  event_id: event.event_id,
  timestamp: event.timestamp,
  platform: event.platform,
  level: event.level,
  release: event.release,
  dist: event.dist,
  debug_meta: event.debug_meta,
  exception: {
    values: (event.exception?.values ?? []).map(({ type, stacktrace }) => ({
      type,
      stacktrace: { frames: redactFrames(stacktrace?.frames) },
    })),
  },
});

/**
 * Reports JavaScript errors as stack traces and the app version, nothing else.
 * Without `sentryDsn`, Sentry is not started.
 * @returns {{reportError: (error: Error) => void}}
 */
export const createCrashReporter = ({ sentry, sentryDsn }) => {
  if (!sentryDsn) {
    return { reportError: () => {} };
  }

  sentry.init({
    dsn: sentryDsn,
    release: `tallsprig@${APP_VERSION}`,
    dist: APP_VERSION,
    // The native SDK adds device details, bypasses beforeSend and queues offline.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableLogs: false,
    sendClientReports: false,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      sentry.reactNativeErrorHandlersIntegration(),
      sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: redactEvent,
  });
  return { reportError: error => sentry.captureException(error) };
};
