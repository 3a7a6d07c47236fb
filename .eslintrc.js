const PHONE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-get-random-values',
  'react-native-google-cast',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-mmkv',
  'react-native-track-player',
  'react-native-video',
  'react-native-zeroconf',
].map(name => ({ name, message: 'Reach it through `platform`.' }));

const ROLES = [
  'Service',
  'Repository',
  'Controller',
  'Module',
  'Guard',
  'Interceptor',
  'Filter',
];

const NEST_CLASS =
  'ClassDeclaration:has(Decorator[expression.callee.name=/^(Injectable|Controller|Module|Catch)$/])';

const refuseClass = selector => ({
  'no-restricted-syntax': [
    'error',
    {
      selector,
      message: 'Name it for its role, as in PinsService in pins.service.js.',
    },
  ],
});

const NAMED_FOR_ROLE = [
  { files: ['server/src/**'], rules: refuseClass(NEST_CLASS) },
  ...ROLES.map(role => ({
    files: [`server/src/**/*.${role.toLowerCase()}.js`],
    rules: refuseClass(`${NEST_CLASS}[id.name!=/${role}$/]`),
  })),
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['.dev/', 'android/', 'ios/', 'coverage/', 'server/build/'],
  env: { es2022: true },
  globals: { AbortController: 'readonly', AbortSignal: 'readonly' },
  rules: { curly: ['error', 'all'] },
  overrides: [
    {
      files: ['App.jsx', 'src/**'],
      excludedFiles: ['src/platform/**'],
      rules: { 'no-restricted-imports': ['error', { paths: PHONE_LIBRARIES }] },
    },
    {
      files: ['__tests__/**', 'test/app/**'],
      env: { jest: true, node: true },
    },
    {
      files: ['server/**', 'relay/**', 'dev/**', 'test/**', 'bench/**'],
      env: { node: true },
      parser: '@babel/eslint-parser',
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          configFile: false,
          parserOpts: { plugins: ['decorators-legacy', 'jsx'] },
        },
      },
      // File formats and audio fingerprints are read bit by bit.
      rules: { 'no-bitwise': 'off' },
    },
    {
      files: ['dev/preview/**', 'server/src/console/page/**', 'test/e2e/**'],
      env: { browser: true },
    },
    ...NAMED_FOR_ROLE,
  ],
};
