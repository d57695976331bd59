const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// babel.config.js validates API_URL, so it must be in the environment before a transform starts.
const environmentPath = path.join(__dirname, '.env');
if (existsSync(environmentPath)) {
  process.loadEnvFile(environmentPath);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached transform would keep the previous address.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: {blockList: [/[\\/]\.venv[\\/]/]},
});

// NativeWind's default rem is 14, and the spacing scale assumes 16.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
