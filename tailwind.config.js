const path = require('node:path');
const { light, dark, fixed } = require('./src/constants/colors.json');

const convertHexToChannels = (hex) => [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');

const buildVariables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, hex]) => [`--color-${name}`, convertHexToChannels(hex)]));

const themedColors = Object.fromEntries(
  Object.keys(light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // The path is absolute because dev/ is a second project root that shares this file.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}'), path.join(__dirname, 'dev/app/**/*.tsx')],
  // OFX's time zone suffix has the syntax of an arbitrary property, and its invalid CSS fails the native build.
  blocklist: ['[-3:BRT]'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...fixed, ...themedColors },
    // Each weight is a separate font family on the phone, so `font-bold` sets the family and no weight.
    fontWeight: {},
    fontFamily: {
      regular: ['Inter_400Regular'],
      medium: ['Inter_500Medium'],
      semibold: ['Inter_600SemiBold'],
      bold: ['Inter_700Bold'],
    },
    fontSize: {
      display: ['36px', { lineHeight: '42px', letterSpacing: '-0.8px' }],
      title: ['26px', { lineHeight: '32px', letterSpacing: '-0.5px' }],
      heading: ['17px', { lineHeight: '22px', letterSpacing: '-0.2px' }],
      button: ['16px', '22px'],
      input: '16px',
      body: ['15px', '20px'],
      label: ['14px', '20px'],
      caption: ['13px', '18px'],
      small: ['12px', '16px'],
      micro: ['11px', '14px'],
    },
    extend: {
      borderRadius: { input: '12px', button: '14px', card: '16px', summary: '20px', sheet: '24px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildVariables(light),
        '@media (prefers-color-scheme: dark)': { ':root': buildVariables(dark) },
      }),
  ],
};
