import { PROFILE_COLORS } from '../../src/constants/palette';
import {
  findNextProfile,
  getInitial,
  getNameError,
  pickProfileColor,
} from '../../src/rules/profile';

const FAMILY_EMOJI = '👨‍👩‍👧';

describe('getNameError', () => {
  it.each([
    ['30 emoji', FAMILY_EMOJI.repeat(30), null],
    ['30 letters inside spaces', ` ${'a'.repeat(30)} `, null],
    ['31 letters', 'a'.repeat(31), 'tooLong'],
    ['spaces only', '   ', 'required'],
    ['a zero-width space', '\u200B', 'required'],
  ])('checks %s', (_description, name, expected) => {
    expect(getNameError(name)).toBe(expected);
  });
});

describe('getInitial', () => {
  it.each([
    [FAMILY_EMOJI.repeat(30), FAMILY_EMOJI],
    [' mina', 'M'],
    ['민아', '민'],
    ['', ''],
  ])('takes the first whole character of "%s"', (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});

describe('pickProfileColor', () => {
  const { blue, orange, purple } = PROFILE_COLORS;

  it('picks the first unused colour', () => {
    expect(pickProfileColor([{ color: orange }, { color: purple }])).toBe(blue);
  });

  it('picks the least used colour once all are taken', () => {
    const colors = [...Object.values(PROFILE_COLORS), orange];
    expect(pickProfileColor(colors.map(color => ({ color })))).toBe(blue);
  });
});

describe('findNextProfile', () => {
  const profiles = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

  it('wraps past the end of the list', () => {
    expect(findNextProfile(profiles, 'b', ['c']).id).toBe('a');
  });

  it('returns null when every other profile is excluded', () => {
    expect(findNextProfile(profiles, 'b', ['a', 'c'])).toBeNull();
  });
});
