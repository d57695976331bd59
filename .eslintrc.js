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
    'react-native-notify-kit',
    'react-native-permissions',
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
  message:
    "Import the icon's own file; the index adds megabytes to the bundle.",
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
      'no-console': 'error',
    },
  };
}

// The preview and Jest provide these APIs, so no test would reveal that a phone lacks them.
// The `lib` setting of tsconfig.json already excludes newer ECMAScript built-ins.
const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'window',
];
const BROWSER_PROPERTIES = {
  AbortSignal: ['any', 'timeout'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
};
const LUXON_METHODS_USING_MISSING_INTL = [
  'toHuman',
  'toRelative',
  'toRelativeCalendar',
];
const MISSING_API_MESSAGE = 'React Native on Hermes does not provide this API.';

const WEB_ONLY_CLASSES = [
  'block|inline|grid|fixed|sticky|truncate|sr-only|overflow-(auto|[xy]-\\S+)',
  '(backdrop|bg-gradient|break|col-span|cursor|divide|grid|inline|order|space|whitespace)-\\S+',
].join('|');
const WEB_ONLY_CLASS_PATTERN = `/(^|[\\s:])(${WEB_ONLY_CLASSES})(\\s|$)/`;

const PHONE_RUNTIME_RULES = {
  'no-restricted-globals': [
    'error',
    {name: '__DEV__', message: 'Pass development behaviour in from dev/.'},
    ...BROWSER_GLOBALS.map(name => ({name, message: MISSING_API_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(BROWSER_PROPERTIES).flatMap(([object, properties]) =>
      properties.map(property => ({
        object,
        property,
        message: MISSING_API_MESSAGE,
      })),
    ),
    ...LUXON_METHODS_USING_MISSING_INTL.map(property => ({
      property,
      message: 'Luxon implements this with an Intl API that Hermes lacks.',
    })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `:matches(JSXAttribute[name.name=/[cC]lassName$/], VariableDeclarator[id.name=/CLASSES$/]) :matches(Literal[value=${WEB_ONLY_CLASS_PATTERN}], TemplateElement[value.raw=${WEB_ONLY_CLASS_PATTERN}])`,
      message: 'NativeWind supports this class only on the web.',
    },
  ],
};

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
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*', 'src/map/page/**'],
      rules: PHONE_RUNTIME_RULES,
    },
    restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [NATIVE_LIBRARIES]),
    restrictImports(['src/platform/native/**'], []),
    restrictImports(
      ['src/hooks/**', 'src/components/**'],
      [NATIVE_LIBRARIES, forbidLayers('screens')],
    ),
    restrictImports(
      ['src/sync/**'],
      [NATIVE_LIBRARIES, REACT, forbidLayers(...UI_LAYERS)],
    ),
    restrictImports(
      ['src/services/**'],
      [NATIVE_LIBRARIES, REACT, forbidLayers(...UI_LAYERS, 'sync')],
    ),
    restrictImports(
      ['src/domain/**'],
      [NATIVE_LIBRARIES, REACT, forbidLayers(...UI_LAYERS, 'sync', 'platform')],
    ),
  ],
};
