export const HEIGHT_RANGE_MM = { min: 300, max: 2500 };
export const MOUNT_RANGE_MM = { min: 1500, max: 2500 };

export const STABLE_READING_COUNT = 5;
export const STABLE_SPREAD_MM = 5;
export const RUN_TIMEOUT_MS = 20000;
export const UNDO_TIMEOUT_MS = 10000;
export const DOUBLE_TAP_INTERVAL_MS = 300;

export const LARGE_CHANGE_MM = 50;
export const LARGE_CHILD_DECREASE_MM = 20;
export const CALIBRATION_TOLERANCE_MM = 50;

export const LOW_BATTERY_PERCENT = 15;
export const MAX_NAME_LENGTH = 30;

// Android's limit; iOS allows 64.
export const MAX_NOTIFICATION_COUNT = 50;

export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 100000;
// More names than any family has: the name column holds something else.
export const MAX_IMPORT_PERSON_COUNT = 200;
