import { DeviceLinkError } from './DeviceLink';

export const ignoreError = () => {};

/**
 * Interrupts a sequence of native calls and releases its resources. React
 * Native's AbortController is not used because its signal has no `reason`.
 */
export const createCancellationToken = () => {
  const cleanups = new Set();
  let cancellationError = null;

  const throwIfCancelled = () => {
    if (cancellationError) {
      throw cancellationError;
    }
  };

  /** Calls `cleanup` on cancellation, or immediately if already cancelled. */
  const onCancel = cleanup => {
    if (cancellationError) {
      cleanup();
    } else {
      cleanups.add(cleanup);
    }
  };

  /** Calls `operation` unless cancelled, and rejects on cancellation. */
  const run = operation =>
    new Promise((resolve, reject) => {
      throwIfCancelled();
      const rejectOperation = () => reject(cancellationError);
      cleanups.add(rejectOperation);
      Promise.resolve(operation())
        .then(resolve, reject)
        .finally(() => cleanups.delete(rejectOperation));
    });

  /** `reason` is a LINK_FAILURE value. Only the first call has an effect. */
  const cancel = reason => {
    if (!cancellationError) {
      cancellationError = new DeviceLinkError(reason);
      cleanups.forEach(cleanup => cleanup());
      cleanups.clear();
    }
  };

  const isCancelled = () => cancellationError !== null;

  return { run, cancel, onCancel, isCancelled, throwIfCancelled };
};

export const sleep = (durationMs, token) =>
  token.run(
    () =>
      new Promise(resolve => {
        const timer = setTimeout(resolve, durationMs);
        token.onCancel(() => clearTimeout(timer));
      }),
  );

/** Rejects with `reason` unless `promise` settles within `timeoutMs`. */
export const withTimeout = (promise, timeoutMs, reason) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DeviceLinkError(reason)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
