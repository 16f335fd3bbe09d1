import { STABLE_READING_COUNT, STABLE_SPREAD_MM } from '../constants/limits';
import { isInRange } from './height';

const SEQ_MODULUS = 2 ** 16;

const READING_KIND_BY_STATUS = {
  no_target: 'noTarget',
  unstable: 'unstable',
  error: 'deviceFault',
};

export const INITIAL_STABILITY_STATE = {
  /** The longest run of latest distances whose spread is within the limit. */
  window: [],
  lastSeq: null,
  lastKind: null,
  kindCounts: {},
  stableDistanceMm: null,
};

const classifyReading = (reading, distanceRangeMm) => {
  if (reading === null) {
    return 'invalid';
  }
  if (reading.status !== 'ok') {
    return READING_KIND_BY_STATUS[reading.status] ?? 'invalid';
  }
  if (!Number.isInteger(reading.distanceMm) || reading.distanceMm <= 0) {
    return 'invalid';
  }
  return isInRange(reading.distanceMm, distanceRangeMm)
    ? 'valid'
    : 'outOfRange';
};

const getSpread = distances => Math.max(...distances) - Math.min(...distances);

const trimToStableSuffix = distances =>
  getSpread(distances) <= STABLE_SPREAD_MM
    ? distances
    : trimToStableSuffix(distances.slice(1));

const getMedian = distances =>
  [...distances].sort((a, b) => a - b)[Math.floor(distances.length / 2)];

/**
 * Advances stability detection by one reading.
 * @param reading A device reading, or null for a packet that did not decode.
 */
export const applyReading = (state, reading, distanceRangeMm) => {
  const isDuplicate = reading !== null && reading.seq === state.lastSeq;
  if (isDuplicate || state.stableDistanceMm !== null) {
    return state;
  }

  const kind = classifyReading(reading, distanceRangeMm);
  let window = [];
  if (kind === 'valid') {
    const isConsecutive = reading.seq === (state.lastSeq + 1) % SEQ_MODULUS;
    const previousDistances = isConsecutive ? state.window : [];
    window = trimToStableSuffix([...previousDistances, reading.distanceMm]);
  }

  return {
    window,
    lastSeq: reading?.seq ?? state.lastSeq,
    lastKind: kind,
    kindCounts: {
      ...state.kindCounts,
      [kind]: (state.kindCounts[kind] ?? 0) + 1,
    },
    stableDistanceMm:
      window.length === STABLE_READING_COUNT ? getMedian(window) : null,
  };
};

/** Explains a timeout by what most of the run's readings were. */
export const getTimeoutReason = ({ kindCounts }) => {
  const readingCount = Object.values(kindCounts).reduce((a, b) => a + b, 0);
  const isMajority = kind => kindCounts[kind] > readingCount / 2;
  if (isMajority('outOfRange') && !kindCounts.valid) {
    return 'outOfRange';
  }
  return isMajority('deviceFault') ? 'deviceFault' : 'unsteady';
};
