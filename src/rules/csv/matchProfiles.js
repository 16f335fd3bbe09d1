import { getNameKey } from '../profile';

const isSameName = (a, b) => getNameKey(a) === getNameKey(b);

// "Theo" and "Theodore", or "Mina" and "Mina Park".
const isSimilarName = (a, b) =>
  getNameKey(a).startsWith(getNameKey(b)) ||
  getNameKey(b).startsWith(getNameKey(a));

/** Returns { match }, or the { candidates } that the parent must choose from. */
const findMatch = (person, profiles, claimedIds) => {
  const sameId = profiles.find(({ id }) => id === person.id);
  const unclaimed = profiles.filter(({ id }) => !claimedIds.has(id));
  const sameName = unclaimed.filter(({ name }) =>
    isSameName(name, person.name),
  );
  if (sameId || sameName.length === 1) {
    return { match: sameId ?? sameName[0] };
  }
  const candidates = unclaimed.filter(({ name }) =>
    isSimilarName(name, person.name),
  );
  return candidates.length > 0 ? { candidates } : { match: null };
};

/**
 * Pairs each person in a file with a stored profile, or null: by id, then by
 * name. Where the name is shared or only similar, `answers[question.id]` decides.
 * @returns {{matches: Array<object | null>} | {question: object}}
 */
export const matchProfiles = (people, profiles, answers) => {
  const claimedIds = new Set(people.map(({ id }) => id));
  const matches = [];

  for (const [index, person] of people.entries()) {
    // A profile that the file names exactly is not a candidate for anyone else.
    const eligibleProfiles = profiles.filter(
      ({ id, name }) =>
        id === person.id ||
        isSameName(name, person.name) ||
        !people.some(other => isSameName(name, other.name)),
    );
    const { match, candidates } = findMatch(
      person,
      eligibleProfiles,
      claimedIds,
    );
    const questionId = `person:${index}`;
    if (candidates && !(questionId in answers)) {
      const options = candidates.map(profile => ({
        value: profile.id,
        profile,
      }));
      return {
        question: {
          id: questionId,
          type: 'person',
          example: person.name,
          options: [...options, { value: null }],
        },
      };
    }
    const profile =
      match ?? candidates?.find(({ id }) => id === answers[questionId]) ?? null;
    claimedIds.add(profile?.id);
    matches.push(profile);
  }
  return { matches };
};
