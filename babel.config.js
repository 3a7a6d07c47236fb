const PRESET = 'module:@react-native/babel-preset';

const UNDER_JEST = [
  // The Cast library loads with `import()`, which Jest can only run as `require`.
  { plugins: ['@babel/plugin-transform-dynamic-import'] },
  // Jest loads modules afresh for each test file. With this it loads each on first
  // use, as Metro does on the phone, and so about half are never loaded. The
  // tests' own modules are left out, because they add hooks as they load.
  {
    exclude: ['./__tests__', './test'],
    presets: [[PRESET, { lazyImportExportTransform: () => true }]],
  },
];

module.exports = api => ({
  presets: [PRESET],
  plugins: [
    // zod ships `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin has to come last.
    'react-native-worklets/plugin',
  ],
  overrides: api.env('test') ? UNDER_JEST : [],
});
