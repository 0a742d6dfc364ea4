// app.config.ts has registered tsx by the time that this file loads.
const { DARK_COLORS } = require('../../src/constants/colors');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'TabayyunWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: DARK_COLORS.primary, OnAccent: DARK_COLORS.onPrimary },
});
