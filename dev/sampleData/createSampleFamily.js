import { millisecondsInDay } from 'date-fns/constants';
import { PROFILE_COLORS } from '../../src/constants/palette';
import { DAYS_PER_YEAR, getIsoDate } from '../../src/rules/dates';

const YEAR_MS = DAYS_PER_YEAR * millisecondsInDay;
const MOUNT_HEIGHT_CM = 220;
const DEVICE_ID = 'hall-sensor';

const PEOPLE = [
  { name: 'Mina', sex: 'female', age: 6.7, cm: 119.3, rate: 5.9, years: 4.5 },
  { name: 'Theo', sex: 'male', age: 13.1, cm: 157.4, rate: 5.1, years: 9 },
  { name: 'Juno', sex: 'female', age: 3.2, cm: 96.5, rate: 8.4, years: 1.5 },
  { name: 'Sam', sex: null, age: 41.3, cm: 174.2, rate: 0, years: 3 },
];

/** A linear congruential generator, so that a seed always gives the same data. */
const createRandom = seed => {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
};

const createMeasurements = (person, { count, now, random }) =>
  Array.from({ length: count }, (_, index) => {
    // Records get denser towards the present, as a habit forms.
    const yearsAgo = person.years * (index / count) ** 1.25;
    const growthCm = person.rate * (yearsAgo + 0.025 * yearsAgo ** 2);
    const noiseCm = index === 0 ? 0 : (random() - 0.5) * 0.4;
    const heightMm = Math.round((person.cm - growthCm + noiseCm) * 10);
    const isManual = index % 5 === 4;
    return {
      id: `${person.name.toLowerCase()}-${index}`,
      profileId: person.name.toLowerCase(),
      heightCm: heightMm / 10,
      measuredAt: new Date(
        now - yearsAgo * YEAR_MS - (2 + random() * 0.1) * millisecondsInDay,
      ).toISOString(),
      source: isManual ? 'manual' : 'device',
      deviceId: isManual ? null : DEVICE_ID,
      rawDistanceCm: isManual ? null : (MOUNT_HEIGHT_CM * 10 - heightMm) / 10,
    };
  });

/** Returns an invented household of four, in the shape that `seed` takes. */
export const createSampleFamily = ({
  recordCount = 120,
  now = Date.now(),
  seed = 20270108,
} = {}) => {
  const random = createRandom(seed);
  const count = recordCount / PEOPLE.length;
  return {
    profiles: PEOPLE.map(({ name, sex, age }, index) => ({
      id: name.toLowerCase(),
      name,
      sex,
      birthDate: getIsoDate(now - age * YEAR_MS),
      isChild: age < 18,
      color: Object.values(PROFILE_COLORS)[index],
    })),
    measurements: PEOPLE.flatMap(person =>
      createMeasurements(person, { count, now, random }).reverse(),
    ),
    device: {
      id: DEVICE_ID,
      name: 'Hall sensor',
      mountHeightCm: MOUNT_HEIGHT_CM,
    },
    reminders: [
      { time: '19:00', weekdays: [1, 4], profileId: 'mina' },
      { time: '08:30', weekdays: [6], profileId: null },
      { time: '20:15', weekdays: [0], profileId: 'theo', enabled: false },
    ],
    settings: { onboardingDone: true },
  };
};
