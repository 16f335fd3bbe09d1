import { foldText } from './foldText';
import {
  COLUMN_ROLES,
  FILLER_WORDS,
  UNIT_WORDS,
  UNRELATED_WORDS,
} from './vocabulary';

const WORD_SEPARATOR = /[\s_\-/.,:&*'’()[\]]+/;

const findUnit = words => {
  const units = words.map(word => UNIT_WORDS.get(word)).filter(Boolean);
  // The last one, because "in" is also a preposition: "Height in cm".
  return units.includes('ft') ? 'ft' : (units.at(-1) ?? null);
};

/**
 * @returns {{role: string, unit: string | null}} `role` is a value of
 *   COLUMN_ROLES, 'unrelated' or 'unknown'.
 */
export const classifyHeader = header => {
  const words = foldText(header.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(WORD_SEPARATOR)
    .filter(word => word !== '' && !FILLER_WORDS.includes(word));
  const unit = findUnit(words);
  const phrase = words.filter(word => !UNIT_WORDS.has(word)).join(' ');

  if (COLUMN_ROLES.has(phrase)) {
    return { role: COLUMN_ROLES.get(phrase), unit };
  }
  if (phrase === '' && unit !== null) {
    return { role: 'height', unit };
  }
  const isUnrelated = words.some(word => UNRELATED_WORDS.has(word));
  return { role: isUnrelated ? 'unrelated' : 'unknown', unit };
};

/** Takes the name from a header such as "Ada (cm)" or "Ada's height". */
export const extractPersonName = header =>
  header
    .split(/[\s_()[\]]+/)
    .filter(word => {
      const folded = foldText(word);
      return !UNIT_WORDS.has(folded) && COLUMN_ROLES.get(folded) !== 'height';
    })
    .join(' ')
    .trim()
    .replace(/^(of|von|de) |['’]s$/g, '');
