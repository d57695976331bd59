module.exports = api => {
  const apiUrl = process.env.API_URL ?? '';
  if (api.env('production') && !/^https:\/\/\S*[^\s/]$/.test(apiUrl)) {
    throw new Error(
      `API_URL="${apiUrl}" must be an https:// address with no trailing slash in a release build`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['module:react-native-dotenv', {allowlist: ['API_URL'], quiet: true}],
    ],
  };
};
