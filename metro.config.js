const { getDefaultConfig } = require('expo/metro-config');

// Exports are plain values, not getters, which makes the bundle smaller and the start quicker. So
// no module may reassign an export or load in a circle, which tests/bundle checks. Without the inline
// requires below, expo-file-system would load in one.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS = 'false';

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first screen pays only for what it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
