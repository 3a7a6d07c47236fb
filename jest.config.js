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
  // With an empty cache, a run's first screen test waits for React Native to be
  // compiled. That takes minutes on a slow computer that runs other tests too.
  testTimeout: 5 * 60_000,
};
