import { createI18n } from '../../src/localization/createI18n';
import { createHeightFormatter } from '../../src/utils/createHeightFormatter';

const { t } = createI18n(['en']);
const metric = createHeightFormatter(t, 'cm');
const imperial = createHeightFormatter(t, 'ftin');

describe('formatHeight', () => {
  it.each([
    [119.8, '3 ft 11.2 in'],
    [121.9, '4 ft 0.0 in'],
    [182.8, '6 ft 0.0 in'],
  ])('shows %d cm as %s', (heightCm, expected) => {
    expect(imperial.formatHeight(heightCm)).toBe(expected);
  });

  it('shows one decimal for a whole number of centimetres', () => {
    expect(metric.formatHeight(120)).toBe('120.0 cm');
  });
});

describe('formatChange', () => {
  it.each([
    [119.8, 120, '0.0 in'],
    [120, 119.8, '0.0 in'],
    [119.7, 119.8, '+0.1 in'],
  ])('shows %d to %d cm as %s', (fromCm, toCm, expected) => {
    expect(imperial.formatChange(fromCm, toCm)).toBe(expected);
  });

  it.each([
    [119.3, 119.8, '+0.5 cm'],
    [119.8, 119.3, '−0.5 cm'],
    [119.8, 119.8, '0.0 cm'],
  ])('shows %d to %d as %s', (fromCm, toCm, expected) => {
    expect(metric.formatChange(fromCm, toCm)).toBe(expected);
  });
});
