import { getNameKey } from '../profile';

/**
 * Pairs each person in a file with a stored profile, or null: by id, then by
 * name. Where two profiles share the name, `answers[question.id]` decides.
 * @returns {{matches: Array<object | null>} | {question: object}}
 */
export const matchProfiles = (people, profiles, answers) => {
  const claimedIds = new Set(people.map(({ id }) => id));
  const matches = [];

  for (const [index, person] of people.entries()) {
    const sameId = profiles.filter(({ id }) => id === person.id);
    const sameName = profiles.filter(
      ({ id, name }) =>
        !claimedIds.has(id) && getNameKey(name) === getNameKey(person.name),
    );
    const candidates = sameId.length > 0 ? sameId : sameName;
    const questionId = `sameName:${index}`;

    if (candidates.length > 1 && !(questionId in answers)) {
      return {
        question: {
          id: questionId,
          type: 'sameName',
          example: person.name,
          options: candidates.map(profile => ({ value: profile.id, profile })),
        },
      };
    }
    const match =
      candidates.find(({ id }) => id === answers[questionId]) ?? candidates[0];
    claimedIds.add(match?.id);
    matches.push(match ?? null);
  }
  return { matches };
};
