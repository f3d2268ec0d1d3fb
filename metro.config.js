const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// A module is evaluated on first use, so a background check loads neither the screens nor the camera.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});
module.exports = config;
