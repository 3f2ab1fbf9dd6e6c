const path = require('node:path');

const { COLORS, RADII } = require('./lib/theme/tokens');

function mapValues(object, getValue) {
  return Object.fromEntries(Object.entries(object).map(([name, value]) => [name, getValue(name, value)]));
}

module.exports = {
  // Each Expo project loads this file from its own working directory.
  content: ['adapters', 'app', 'components', 'features'].map((directory) =>
    path.join(__dirname, directory, '**/*.tsx'),
  ),
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeProvider sets the variables for the phone's color scheme.
    colors: mapValues(COLORS.light, (name) => `var(--${name})`),
    extend: { borderRadius: mapValues(RADII, (_, radius) => `${radius}px`) },
  },
};
