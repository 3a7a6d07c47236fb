// These ship JSX, Flow or ES modules, which Jest can't run as they are.
const UNCOMPILED_PACKAGES = [
  'react-native',
  'react-native-[^/]+',
  '@react-native',
  '@react-native-community',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
  'thumbhash',
];

module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
  // The preset's own pattern leaves these two endings out.
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  // The first test in a file waits for its screens to be compiled.
  testTimeout: 120000,
};
