import { resolveLanguage } from '../../src/localization/languages';

describe('resolveLanguage', () => {
  it('returns the first of several supported codes', () => {
    expect(resolveLanguage(['ko', 'de', 'en'])).toBe('ko');
  });

  it('skips unsupported codes', () => {
    expect(resolveLanguage(['it', 'fr', 'en'])).toBe('fr');
  });

  it('falls back to English when no code is supported', () => {
    expect(resolveLanguage(['it', 'ja'])).toBe('en');
  });

  it('falls back to English for an empty list', () => {
    expect(resolveLanguage([])).toBe('en');
  });
});
