import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import {
  listHeights,
  listHistory,
  listRecentMeasurements,
} from '../database/measurements';
import { listProfiles } from '../database/profiles';
import { listReminders } from '../database/reminders';

export const TAGS = {
  PROFILES: 'profiles',
  MEASUREMENTS: 'measurements',
  REMINDERS: 'reminders',
};

const defineQuery = (build, providesTags, read) =>
  build.query({
    providesTags,
    queryFn: async (argument, { extra }) => {
      try {
        return { data: await read(extra.database, argument) };
      } catch (error) {
        return { error: error.message };
      }
    },
  });

const readForEachProfile = async (database, read) => {
  const profiles = await listProfiles(database);
  const entries = await Promise.all(
    profiles.map(async ({ id }) => [id, await read(database, id)]),
  );
  return Object.fromEntries(entries);
};

/** Caches database reads. Thunks write, then invalidate the affected TAGS. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  // A history is freed when its screen closes.
  keepUnusedDataFor: 0,
  tagTypes: Object.values(TAGS),
  endpoints: build => ({
    getProfiles: defineQuery(build, [TAGS.PROFILES], listProfiles),
    getRecentMeasurements: defineQuery(build, [TAGS.MEASUREMENTS], database =>
      readForEachProfile(database, listRecentMeasurements),
    ),
    getReminders: defineQuery(build, [TAGS.REMINDERS], listReminders),
    getHistory: defineQuery(build, [TAGS.MEASUREMENTS], listHistory),
    getFamilyHeights: defineQuery(build, [TAGS.MEASUREMENTS], database =>
      readForEachProfile(database, listHeights),
    ),
  }),
});

export const { invalidateTags } = api.util;

// These stay subscribed from start-up, so their selectors always have data.
export const PRELOADED_ENDPOINTS = [
  api.endpoints.getProfiles,
  api.endpoints.getReminders,
  api.endpoints.getRecentMeasurements,
];

const createDataSelector = endpoint => {
  const selectEntry = endpoint.select();
  return state => selectEntry(state).data;
};

export const selectProfiles = createDataSelector(api.endpoints.getProfiles);

export const selectReminders = createDataSelector(api.endpoints.getReminders);

export const selectRecentMeasurements = createDataSelector(
  api.endpoints.getRecentMeasurements,
);

export const { useGetFamilyHeightsQuery, useGetHistoryQuery } = api;
