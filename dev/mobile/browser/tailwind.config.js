// NativeWind looks for this file in each project. Its browser runtime throws with the default darkMode.
module.exports = { ...require('../../../apps/mobile/tailwind.config'), darkMode: 'class' };
