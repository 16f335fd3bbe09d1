import { getAge, isFutureDate } from '../dates';
import { getNameError, getNameKey, normalizeName } from '../profile';
import { foldText } from './foldText';
import { parseDateCell } from './parseDateCell';
import { readRecord } from './readRecord';
import { BOOLEAN_WORDS, SEX_WORDS } from './vocabulary';

const ADULT_AGE_YEARS = 18;
const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const NAME_PROBLEMS = { required: 'missingName', tooLong: 'nameTooLong' };

const readProfileFields = (getCell, { resolveIsoDate, now }) => {
  const parsedDate = parseDateCell(getCell('birthDate'));
  const isoDate = parsedDate && resolveIsoDate(parsedDate);
  const birthDate = isoDate && !isFutureDate(isoDate, now) ? isoDate : null;
  const childFlag = BOOLEAN_WORDS.get(foldText(getCell('isChild')));
  const isAdultByAge =
    birthDate !== null && getAge(birthDate, now).years >= ADULT_AGE_YEARS;

  return {
    birthDate,
    sex: SEX_WORDS.get(foldText(getCell('sex'))) ?? null,
    isChild: childFlag === undefined ? !isAdultByAge : childFlag === 'true',
    color: COLOR_PATTERN.test(getCell('color')) ? getCell('color') : null,
  };
};

const identifyPerson = ({ getCell, columnName }) => ({
  id: getCell('profileId') || null,
  name: normalizeName(columnName ?? getCell('name')),
});

/**
 * Reads every entry into its person's records, or into `problems`.
 * `context.owner` is the { id, name } of the person, for a file without names.
 */
export const groupByPerson = (entries, context) => {
  const people = [];
  const problems = [];
  const peopleById = new Map();
  const peopleByName = new Map();

  const addPerson = (identity, { getCell }) => {
    const person = {
      ...identity,
      ...readProfileFields(getCell, context),
      records: [],
    };
    people.push(person);
    peopleById.set(person.id, person);
    peopleByName.set(getNameKey(person.name), person);
    return person;
  };

  const readEntry = entry => {
    const { id, name } = context.owner ?? identifyPerson(entry);
    const known =
      id === null ? peopleByName.get(getNameKey(name)) : peopleById.get(id);
    const nameError = known ? null : getNameError(name);
    if (nameError !== null) {
      return { problem: { cause: NAME_PROBLEMS[nameError], value: name } };
    }

    // An export lists a person without records as a row with empty record cells.
    const isProfileOnly =
      entry.getCell('profileId') && !entry.getCell('date') && !entry.heightText;
    const { record, problem } = isProfileOnly ? {} : readRecord(entry, context);
    return problem
      ? { problem }
      : { record, person: known ?? addPerson({ id, name }, entry) };
  };

  for (const entry of entries) {
    const { person, record, problem } = readEntry(entry);
    if (problem) {
      problems.push({ line: entry.line, ...problem });
    } else if (record) {
      person.records.push(record);
    }
  }
  return { people, problems };
};
