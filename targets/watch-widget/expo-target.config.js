// app.config.ts has registered tsx by the time that this file loads.
const { DARK_COLORS } = require('../../src/constants/colors');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'TabayyunComplication',
  displayName: config.name,
  // An extension's identifier must start with that of the app that embeds it.
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  colors: { $accent: DARK_COLORS.primary, $widgetBackground: DARK_COLORS.primaryContainer },
});
