module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod ships `export * as`, which React Native's preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin has to come last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Google Cast loads with `import()`, which Jest can only run as `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
