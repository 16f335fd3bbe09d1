import { RUN_TIMEOUT_MS } from '../../constants/limits';
import {
  applyReading,
  getTimeoutReason,
  INITIAL_STABILITY_STATE,
} from '../../rules/stability';

const createRun = (deviceLink, options) => {
  const { connect, distanceRangeMm } = options;
  const { onFailure, onProgress, onStable, onStreaming } = options;
  let stability = INITIAL_STABILITY_STATE;
  let cleanups = [];
  let isEnded = false;

  const end = () => {
    isEnded = true;
    cleanups.forEach(cleanup => cleanup());
    cleanups = [];
  };

  const fail = reason => {
    if (!isEnded) {
      end();
      onFailure(reason);
    }
  };

  const handleReading = reading => {
    stability = applyReading(stability, reading, distanceRangeMm);
    onProgress(stability, reading);
    if (stability.stableDistanceMm !== null) {
      end();
      onStable(stability.stableDistanceMm);
    }
  };

  const startStreaming = () => {
    const timer = setTimeout(
      () => fail(getTimeoutReason(stability)),
      RUN_TIMEOUT_MS,
    );
    cleanups = [
      () => clearTimeout(timer),
      deviceLink.onReading(handleReading),
      deviceLink.onDisconnect(() => fail('disconnected')),
      () => deviceLink.stop(),
    ];
    onStreaming();
    deviceLink.start().catch(() => fail('startFailed'));
  };

  const start = async () => {
    const isConnected = await connect();
    if (!isConnected) {
      fail('disconnected');
    } else if (!isEnded) {
      startStreaming();
    }
  };

  return { start, end, hasEnded: () => isEnded };
};

/**
 * Runs at most one stream of readings. Each run has its own subscriptions,
 * timer and window, and calls onStable or onFailure once, unless cancelled.
 */
export const createRunController = deviceLink => {
  let run = null;

  return {
    isRunning: () => run !== null && !run.hasEnded(),
    start: options => {
      run = createRun(deviceLink, options);
      return run.start();
    },
    cancel: () => run?.end(),
  };
};
