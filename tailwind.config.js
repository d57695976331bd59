const {PALETTES} = require('./src/theme/palettes');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(token => [
    token,
    `rgb(var(--color-${token}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // AppText derives these class names from its `color` prop.
  safelist: Object.keys(colors).map(token => `text-${token}`),
  theme: {
    colors: {...colors, transparent: 'transparent'},
    fontFamily: {
      'poppins-medium': ['Poppins-Medium'],
      'poppins-semibold': ['Poppins-SemiBold'],
      'poppins-bold': ['Poppins-Bold'],
    },
    fontSize: {
      display: ['34px', '42px'],
      title: ['26px', '32px'],
      subtitle: ['20px', '26px'],
      heading: ['16px', '22px'],
      body: ['15px', '22px'],
      // A line height misaligns the text of a single-line input on iOS.
      input: '15px',
      caption: ['13px', '18px'],
      badge: ['12px', '16px'],
    },
    extend: {
      borderRadius: {card: '24px', field: '16px'},
      spacing: {gutter: '20px', control: '52px', touch: '44px'},
    },
  },
};
