import { v4 as createUuid } from 'uuid';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_PERSON_COUNT,
} from '../../constants/limits';
import {
  insertMeasurements,
  listAllMeasurements,
} from '../../database/measurements';
import { insertProfiles, listProfiles } from '../../database/profiles';
import { matchProfiles } from '../../rules/csv/matchProfiles';
import { planImport } from '../../rules/csv/planImport';
import { readCsv } from '../../rules/csv/readCsv';
import { invalidateTags, TAGS } from '../api';
import { showNotice } from '../notice/noticeSlice';
import {
  selectImport,
  setImportAnswer,
  setImportFile,
  setImportReview,
} from './importSlice';

const PROGRESS_STEP_ROW_COUNT = 2000;
const FRAME_MS = 16;

const waitForRender = () =>
  new Promise(resolve => setTimeout(resolve, FRAME_MS));

const buildReview = async ({ file, answers }, database) => {
  const now = Date.now();
  const result = file.refusal ? file : readCsv(file.text, { now, answers });
  const { people, problems } = result;
  if (people === undefined) {
    return result;
  }
  if (people.length > MAX_IMPORT_PERSON_COUNT) {
    return { refusal: { reason: 'tooManyPeople' } };
  }

  const profiles = await listProfiles(database);
  const { matches, question } = matchProfiles(people, profiles, answers);
  if (question) {
    return { question };
  }
  const stored = {
    profiles,
    measurements: await listAllMeasurements(database),
  };
  return {
    problems,
    plan: planImport(people, matches, { stored, now, createId: createUuid }),
  };
};

const UNREADABLE_FILE = { refusal: { reason: 'unreadable' } };

const refreshReview =
  () =>
  async (dispatch, getState, { database }) => {
    const request = selectImport(getState());
    await waitForRender();
    const review = await buildReview(request, database).catch(
      () => UNREADABLE_FILE,
    );
    if (selectImport(getState()) === request) {
      dispatch(setImportReview(review));
    }
  };

/** Resolves to whether a file was picked; its review follows in the slice. */
export const pickImportFile =
  () =>
  async (dispatch, _getState, { files }) => {
    const file = await files
      .pickTextFile(MAX_IMPORT_BYTES)
      .catch(() => UNREADABLE_FILE);
    if (file === null) {
      return false;
    }
    dispatch(
      setImportFile(
        file.isTooLarge ? { refusal: { reason: 'tooLarge' } } : file,
      ),
    );
    dispatch(refreshReview());
    return true;
  };

export const answerImportQuestion = (question, value) => dispatch => {
  dispatch(setImportAnswer({ question, value }));
  return dispatch(refreshReview());
};

/** Saves the entries of a plan in one transaction. */
export const saveImport =
  (plan, onProgress) =>
  async (dispatch, _getState, { database }) => {
    const newProfiles = plan
      .filter(({ isNew }) => isNew)
      .map(({ profile }) => profile);
    const measurements = plan.flatMap(entry => entry.measurements);
    const count = measurements.length;

    await database.transaction(async tx => {
      await insertProfiles(tx, newProfiles);
      for (let offset = 0; offset < count; offset += PROGRESS_STEP_ROW_COUNT) {
        onProgress(offset / count);
        await waitForRender();
        await insertMeasurements(
          tx,
          measurements.slice(offset, offset + PROGRESS_STEP_ROW_COUNT),
        );
      }
    });
    dispatch(invalidateTags([TAGS.PROFILES, TAGS.MEASUREMENTS]));
    dispatch(showNotice({ key: 'notice.imported', values: { count } }));
  };
