const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@contract/(.*)$': '<rootDir>/supabase/functions/_shared/contract/$1',
};

// Real HTTP fails under the phone presets, so rules and functions are tested in plain Node.
const inNode = {
  testEnvironment: 'node',
  moduleNameMapper: aliases,
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['node_modules/(?!expo/)'],
};

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.phone.test.{ts,tsx}'],
  globalSetup: '<rootDir>/dev/testing/compile-styles.js',
  // As in Metro, React Compiler sees the app's code and no library's.
  transform: {
    '^(?!.*node_modules).*\\.tsx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/phone-setup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/testing/no-styles.js',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    ...aliases,
  },
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?react-native|@react-native|expo|@expo|standard-navigation|nativewind|victory)',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...inNode,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(phone|backend)\\.test\\.'],
    },
    onPhone('ios'),
    onPhone('android'),
  ],
};
