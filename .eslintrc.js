const DEV_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'App source must not import dev or test code.',
};

const NATIVE_LIBRARIES = {
  group: [
    '**/platform/native/**',
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@invertase/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Use an adapter; only src/platform/native imports native libraries.',
};

const REACT = {
  group: ['react', 'react-*'],
  message: 'This layer must not depend on React.',
};

const ICON_INDEX = {
  name: 'iconsax-react-nativejs',
  allowTypeImports: true,
  message: "Import the icon's own file; the index adds megabytes to the bundle.",
};

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `**/${layer}/**`),
    message: 'Imports run one way: screens, hooks, sync, services, domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: [ICON_INDEX], patterns: [DEV_CODE, ...patterns]},
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-console': 'error',
    },
  };
}

const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks', 'store'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'generated/', 'server/', 'test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'e2e/**', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [NATIVE_LIBRARIES]),
    restrictImports(['src/platform/native/**'], []),
    restrictImports(['src/hooks/**', 'src/components/**'], [NATIVE_LIBRARIES, forbidLayers('screens')]),
    restrictImports(['src/sync/**'], [NATIVE_LIBRARIES, REACT, forbidLayers(...UI_LAYERS)]),
    restrictImports(['src/services/**'], [NATIVE_LIBRARIES, REACT, forbidLayers(...UI_LAYERS, 'sync')]),
    restrictImports(['src/domain/**'], [NATIVE_LIBRARIES, REACT, forbidLayers(...UI_LAYERS, 'sync', 'platform')]),
  ],
};
