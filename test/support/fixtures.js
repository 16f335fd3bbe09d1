export const MINA = { id: 'mina', name: 'Mina', isChild: true };
export const THEO = { id: 'theo', name: 'Theo', isChild: true };

export const DEVICE = {
  id: 'hall-sensor',
  name: 'Hall sensor',
  mountHeightCm: 220,
};

export const REMINDER = {
  id: 'evening',
  time: '19:00',
  weekdays: [1, 4],
  profileId: MINA.id,
  enabled: true,
};

export const PROPERTY_SEED = 20270108;

const DAY_MS = 86400000;

/** Data for `seed`: onboarding done, a device at 220 cm, and Mina. */
export const createHousehold = ({ settings, ...overrides } = {}) => ({
  profiles: [MINA],
  device: DEVICE,
  settings: { onboardingDone: true, ...settings },
  ...overrides,
});

export const createRecord = (heightCm, measuredAt, overrides) => ({
  profileId: MINA.id,
  heightCm,
  measuredAt,
  ...overrides,
});

export const getDaysAgo = dayCount =>
  new Date(Date.now() - dayCount * DAY_MS).toISOString();

/** A number is an "ok" distance, a string is a status, null is a bad packet. */
export const createReadings = (values, seqs) =>
  values.map((value, index) => {
    if (value === null) {
      return null;
    }
    const isDistance = typeof value === 'number';
    return {
      seq: seqs?.[index] ?? index + 1,
      distanceMm: isDistance ? value : 0,
      status: isDistance ? 'ok' : value,
      battery: 82,
    };
  });

export const repeatValue = (value, count) => Array(count).fill(value);

/** Gives 119.8 cm under a 220 cm mount. */
export const STEADY_READINGS = createReadings([1000, 1001, 1002, 1003, 1004]);
