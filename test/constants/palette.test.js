import { PALETTES, PROFILE_COLORS } from '../../src/constants/palette';

// axe cannot judge text over the page's gradient, so the palette is checked here.

const getLuminance = hexColor =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);

const getContrast = (...colors) => {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

describe.each(Object.entries(PALETTES))(
  'the %s palette',
  (_scheme, palette) => {
    it.each(['ink', 'muted', 'primaryText', 'caution', 'danger'])(
      'gives %s text 4.5:1 on the page and on cards',
      tone => {
        const contrasts = ['pageTop', 'pageBottom', 'card'].map(surface =>
          getContrast(palette[tone], palette[surface]),
        );
        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      },
    );

    it.each(Object.entries(PROFILE_COLORS))(
      'gives %s 3:1 on cards',
      (_name, color) => {
        expect(getContrast(color, palette.card)).toBeGreaterThanOrEqual(3);
      },
    );
  },
);
