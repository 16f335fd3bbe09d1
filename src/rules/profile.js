import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { PROFILE_COLORS } from '../constants/palette';

const SHORT_NAME_LENGTH = 9;
const INVISIBLE_ONLY_PATTERN = /^[\s\u200B-\u200F\u2060\u3164]*$/;

export const normalizeName = text =>
  text.normalize('NFC').replace(/\s+/g, ' ').trim();

/** Names with the same key are the same name, such as "Ada" and "ADA.". */
export const getNameKey = name =>
  name
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[.,:]$/, '');

/** @returns {'required' | 'tooLong' | null} */
export const getNameError = text => {
  if (INVISIBLE_ONLY_PATTERN.test(text)) {
    return 'required';
  }
  return countGraphemes(normalizeName(text)) > MAX_NAME_LENGTH
    ? 'tooLong'
    : null;
};

export const getInitial = name => {
  const [firstGrapheme = ''] = splitGraphemes(name.trim());
  return firstGrapheme.toUpperCase();
};

export const truncateName = (name, maxLength = SHORT_NAME_LENGTH) => {
  const graphemes = [...splitGraphemes(name)];
  return graphemes.length > maxLength
    ? `${graphemes.slice(0, maxLength - 1).join('')}…`
    : name;
};

/** Returns the first of the least used colours. */
export const pickProfileColor = profiles => {
  const countUses = color =>
    profiles.filter(profile => profile.color === color).length;
  const colors = Object.values(PROFILE_COLORS);
  const lowestUseCount = Math.min(...colors.map(countUses));
  return colors.find(color => countUses(color) === lowestUseCount);
};

/** Returns the next profile in list order, wrapping, that is not excluded. */
export const findNextProfile = (profiles, currentId, excludedIds) => {
  const index = profiles.findIndex(profile => profile.id === currentId);
  const candidates = [
    ...profiles.slice(index + 1),
    ...profiles.slice(0, index),
  ];
  return candidates.find(profile => !excludedIds.includes(profile.id)) ?? null;
};
