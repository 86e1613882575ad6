const shipsUncompiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'nanoid',
  'phosphor-react-native',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
  },
  transformIgnorePatterns: [`node_modules/(?!${shipsUncompiled.join('|')})`],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/empty.js',
    // The preset would follow tsconfig's path for these, which leads to their types.
    '^phosphor-react-native/src/icons/(.*)$':
      '<rootDir>/../../node_modules/phosphor-react-native/src/icons/$1.tsx',
  },
  clearMocks: true,
  fakeTimers: { enableGlobally: true },
});

// The first test of a file compiles the whole app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
