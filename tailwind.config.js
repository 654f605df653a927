const { FIXED_COLORS, LIGHT_COLORS } = require('./src/theme/colors');

const themedColors = Object.keys(LIGHT_COLORS).map(token => [token, `var(--color-${token})`]);

module.exports = {
  content: ['./src/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...FIXED_COLORS, ...Object.fromEntries(themedColors) },
    extend: {
      borderRadius: { card: '14px', control: '10px' },
      fontFamily: { serif: ['NotoSerif-Bold'] },
    },
  },
};
