const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/[\\/]\.venv[\\/]/]},
});

// NativeWind's default rem is 14, and the spacing scale assumes 16.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
