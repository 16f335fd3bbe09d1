export const DEFAULT_PERSON_HEIGHT_CM = 119.8;
export const DEFAULT_MOUNT_HEIGHT_CM = 220;

// 24 s at two readings a second, which outlasts the 20 s run timeout.
const LONG_SCRIPT_LENGTH = 48;

// A positive offset is further from the sensor: the person is not yet upright.
const STEP_IN_READINGS = [
  { status: 'unstable', offsetMm: 120 },
  { status: 'ok', offsetMm: 38 },
  { status: 'ok', offsetMm: 14 },
];

// Any five consecutive values of these two cycles have a median of 0.
const SWAY_OFFSETS_MM = [2, 0, -1, 1, -2];
const FLOOR_OFFSETS_MM = [0, 1, 0, -1, 0];

// Any five consecutive values of this cycle spread by more than 5 mm.
const FIDGET_OFFSETS_MM = [0, 18, 6, 27, 3, 14];

const toMm = centimetres => Math.round(centimetres * 10);

const getCycleValue = (values, index) => values[index % values.length];

/**
 * The reading at `index` of a person who steps in, straightens and sways. The
 * first stable window ends at index 7 and its median is `personHeightCm`. A
 * null `personHeightCm` is an empty floor, which is stable at index 4.
 */
export const generateReading = ({ index, personHeightCm, mountHeightCm }) => {
  const floorDistanceMm = toMm(mountHeightCm);
  if (personHeightCm === null) {
    const noiseMm = getCycleValue(FLOOR_OFFSETS_MM, index);
    return { status: 'ok', distanceMm: floorDistanceMm + noiseMm };
  }

  const { status, offsetMm } = STEP_IN_READINGS[index] ?? {
    status: 'ok',
    offsetMm: getCycleValue(SWAY_OFFSETS_MM, index),
  };
  const distanceMm = floorDistanceMm - toMm(personHeightCm) + offsetMm;
  return { status, distanceMm: Math.max(distanceMm, 0) };
};

const buildScript = (length, getReading) =>
  Array.from({ length }, (_, index) => getReading(index));

const buildGeneratedScript = (length, personHeightCm) =>
  buildScript(length, index =>
    generateReading({
      index,
      personHeightCm,
      mountHeightCm: DEFAULT_MOUNT_HEIGHT_CM,
    }),
  );

const buildFidgetScript = status =>
  buildScript(LONG_SCRIPT_LENGTH, index => ({
    status,
    distanceMm: 1002 + getCycleValue(FIDGET_OFFSETS_MM, index),
  }));

const repeatReading = reading => buildScript(LONG_SCRIPT_LENGTH, () => reading);

/** Arrays for `controls.script`. Distances assume the default mount height. */
export const READING_SCRIPTS = {
  steady: buildScript(5, index => ({ status: 'ok', distanceMm: 1000 + index })),
  noTarget: repeatReading({ status: 'no_target', distanceMm: 0 }),
  unstable: buildFidgetScript('unstable'),
  fidgeting: buildFidgetScript('ok'),
  floorOnly: buildGeneratedScript(LONG_SCRIPT_LENGTH, null),
  floorThenPerson: [
    ...buildGeneratedScript(6, null),
    ...buildGeneratedScript(12, DEFAULT_PERSON_HEIGHT_CM),
  ],
  deviceFault: repeatReading({ status: 'error', distanceMm: 0 }),
  corruptPackets: repeatReading(null),
  silence: [],
};
