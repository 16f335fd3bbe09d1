import { parse as parseUuid, v5 as createNamedUuid } from 'uuid';
import { getLocalIsoString } from '../dates';
import { pickProfileColor } from '../profile';

// Changing it would make files that were imported before look new.
const RECORD_ID_NAMESPACE = parseUuid('7d1f0c52-5b0e-4a43-9c7e-3f6a8b2d41e9');

/** Keys a record by person, height, and local time to the day or the second. */
const getContentKeys = (profileId, { heightCm, measuredAt }) => {
  const localIso = getLocalIsoString(measuredAt);
  return {
    day: `${profileId} ${heightCm} ${localIso.slice(0, 10)}`,
    second: `${profileId} ${heightCm} ${localIso}`,
  };
};

const createDuplicateFilter = storedMeasurements => {
  const usedIds = new Set(storedMeasurements.map(({ id }) => id));
  const storedKeys = new Set(
    storedMeasurements.flatMap(stored =>
      Object.values(getContentKeys(stored.profileId, stored)),
    ),
  );

  return (profileId, records) =>
    records.flatMap(record => {
      const keys = getContentKeys(profileId, record);
      // An id derived from the row still matches after an edit or a move abroad.
      const id = record.id ?? createNamedUuid(keys.second, RECORD_ID_NAMESPACE);
      if (
        usedIds.has(id) ||
        storedKeys.has(record.hasTime ? keys.second : keys.day)
      ) {
        return [];
      }
      usedIds.add(id);
      return [{ ...record, id, profileId }];
    });
};

/**
 * Works out what a file adds. It only ever adds: stored rows are not changed.
 * @param matches The stored profile, or null, for each of `people`.
 * @returns {Array<{profile, isNew, measurements, duplicateCount}>}
 */
export const planImport = (people, matches, { stored, now, createId }) => {
  const filterDuplicates = createDuplicateFilter(stored.measurements);
  const allProfiles = [...stored.profiles];

  const createProfile = fields => {
    const profile = {
      ...fields,
      id: fields.id ?? createId(),
      color: fields.color ?? pickProfileColor(allProfiles),
      createdAt: now,
      updatedAt: now,
    };
    allProfiles.push(profile);
    return profile;
  };

  return people.map(({ records, ...fields }, index) => {
    const profile = matches[index] ?? createProfile(fields);
    const measurements = filterDuplicates(profile.id, records).sort(
      (a, b) => a.measuredAt - b.measuredAt,
    );
    return {
      profile,
      isNew: matches[index] === null,
      measurements,
      duplicateCount: records.length - measurements.length,
    };
  });
};
