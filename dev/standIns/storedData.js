// Converts between the database and plain records whose times are ISO strings.
import { v4 as createUuid } from 'uuid';
import { PROFILE_COLORS } from '../../src/constants/palette';
import {
  findPairedDevice,
  replacePairedDevice,
} from '../../src/database/devices';
import {
  insertMeasurements,
  listAllMeasurements,
} from '../../src/database/measurements';
import { prepareDatabase } from '../../src/database/prepareDatabase';
import { insertProfiles, listProfiles } from '../../src/database/profiles';
import { insertReminders, listReminders } from '../../src/database/reminders';
import { readSettings, updateSettings } from '../../src/database/settings';

const COLORS = Object.values(PROFILE_COLORS);

const convertTimes = (record, convert) =>
  Object.fromEntries(
    Object.entries(record)
      .filter(([key]) => key !== 'sequence')
      .map(([key, value]) => [
        key,
        key.endsWith('At') && value !== null ? convert(new Date(value)) : value,
      ]),
  );

const encodeRecord = record => convertTimes(record, date => date.getTime());
const decodeRecord = row => convertTimes(row, date => date.toISOString());

const encodeProfile = (profile, index) => ({
  id: createUuid(),
  isChild: true,
  color: COLORS[index % COLORS.length],
  createdAt: Date.now(),
  updatedAt: Date.now(),
  ...encodeRecord(profile),
});

const encodeMeasurement = measurement => ({
  id: createUuid(),
  source: 'manual',
  ...encodeRecord(measurement),
});

const encodeReminder = reminder => ({
  id: createUuid(),
  enabled: true,
  scheduledIds: [],
  ...reminder,
});

const encodeDevice = device => ({
  id: 'hall-sensor',
  name: 'Hall sensor',
  ...encodeRecord(device),
});

/** Fills an empty database, defaulting omitted fields. Returns the device. */
export const writeStoredData = async (database, data) => {
  const { profiles = [], measurements = [], reminders = [] } = data;
  const { device, settings } = data;
  await prepareDatabase(database);
  return database.transaction(async tx => {
    await insertProfiles(tx, profiles.map(encodeProfile));
    await insertMeasurements(tx, measurements.map(encodeMeasurement));
    await insertReminders(tx, reminders.map(encodeReminder));
    await updateSettings(tx, encodeRecord({ unit: 'cm', ...settings }));
    if (device) {
      await replacePairedDevice(tx, encodeDevice(device));
    }
    return findPairedDevice(tx);
  });
};

export const readStoredData = database =>
  database.transaction(async tx => {
    const device = await findPairedDevice(tx);
    return {
      profiles: (await listProfiles(tx)).map(decodeRecord),
      measurements: (await listAllMeasurements(tx)).map(decodeRecord),
      device: device && decodeRecord(device),
      reminders: await listReminders(tx),
      settings: decodeRecord(await readSettings(tx)),
    };
  });
