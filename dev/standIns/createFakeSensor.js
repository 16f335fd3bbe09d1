import {
  DEFAULT_MOUNT_HEIGHT_CM,
  DEFAULT_PERSON_HEIGHT_CM,
  generateReading,
} from './readingSequences';

const DEFAULT_INTERVAL_MS = 500;
const SEQ_MODULUS = 65536;

const createDefaultState = () => ({
  personHeightCm: DEFAULT_PERSON_HEIGHT_CM,
  mountHeightCm: DEFAULT_MOUNT_HEIGHT_CM,
  battery: 82,
  nextScript: null,
  nextSeq: 0,
  isStreaming: false,
  startCount: 0,
});

/** The reading stream of the fake DeviceLink. */
export const createFakeSensor = (onReading, isFloorClear = () => false) => {
  let state = createDefaultState();
  let timer = null;

  const completeReading = reading => {
    const seq = reading.seq ?? state.nextSeq;
    state.nextSeq = (seq + 1) % SEQ_MODULUS;
    return {
      seq,
      distanceMm: reading.distanceMm ?? 0,
      status: reading.status ?? 'ok',
      battery: reading.battery ?? state.battery,
    };
  };

  const streamReadings = ({ getReading, readingCount, intervalMs }) => {
    if (readingCount === 0) {
      return;
    }
    let index = 0;
    timer = setInterval(() => {
      const reading = getReading(index);
      index += 1;
      if (index === readingCount) {
        clearInterval(timer);
      }
      onReading(reading === null ? null : completeReading(reading));
    }, intervalMs);
  };

  const generatedScript = {
    getReading: index =>
      generateReading({
        index,
        personHeightCm: isFloorClear() ? null : state.personHeightCm,
        mountHeightCm: state.mountHeightCm,
      }),
    readingCount: Infinity,
    intervalMs: DEFAULT_INTERVAL_MS,
  };

  const stop = () => {
    clearInterval(timer);
    state.isStreaming = false;
  };

  const start = () => {
    stop();
    streamReadings(state.nextScript ?? generatedScript);
    state.nextScript = null;
    state.nextSeq = 0;
    state.isStreaming = true;
    state.startCount += 1;
  };

  return {
    start,
    stop,
    getState: () => state,
    setScript: (readings, intervalMs = DEFAULT_INTERVAL_MS) => {
      state.nextScript = {
        getReading: index => readings[index],
        readingCount: readings.length,
        intervalMs,
      };
    },
    setPersonHeight: heightCm => {
      state.personHeightCm = heightCm;
    },
    setMountHeight: heightCm => {
      state.mountHeightCm = heightCm;
    },
    setBattery: percent => {
      state.battery = percent;
    },
    reset: () => {
      stop();
      state = createDefaultState();
    },
  };
};
