import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { listLatestMeasurements } from '../database/measurements';
import { listProfiles } from '../database/profiles';

export const TAGS = {
  PROFILES: 'profiles',
  MEASUREMENTS: 'measurements',
};

const RECENT_MEASUREMENT_COUNT = 12;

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
    profiles.map(async ({ id }) => [id, await read(id)]),
  );
  return Object.fromEntries(entries);
};

/** Caches database reads. Thunks write, then invalidate the affected TAGS. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: Object.values(TAGS),
  endpoints: build => ({
    getProfiles: defineQuery(build, [TAGS.PROFILES], listProfiles),
    getRecentMeasurements: defineQuery(build, [TAGS.MEASUREMENTS], database =>
      readForEachProfile(database, id =>
        listLatestMeasurements(database, id, RECENT_MEASUREMENT_COUNT),
      ),
    ),
  }),
});

export const { invalidateTags } = api.util;

export const { useGetProfilesQuery, useGetRecentMeasurementsQuery } = api;
