const { FONTS } = require('./src/constants/fonts');
const { PALETTES } = require('./src/constants/palette');

// ThemeView sets these variables, so one class serves both themes.
const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(role => [role, `var(--${role})`]),
);

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { card: '20px', control: '14px', sheet: '28px' },
      fontFamily: {
        'sans-regular': [FONTS.regular],
        'sans-medium': [FONTS.medium],
        'sans-bold': [FONTS.bold],
      },
      maxWidth: { content: '640px' },
      spacing: { gutter: '18px' },
    },
  },
};
