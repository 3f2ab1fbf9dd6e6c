// NativeWind looks for this file in each project.
module.exports = require('../../../apps/mobile/tailwind.config');
