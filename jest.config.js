// The project has no Babel configuration file, so the preset is named here.
const compile = options => ({
  '\\.[jt]sx?$': ['babel-jest', { ...options, presets: ['babel-preset-expo'] }],
});
const aliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' };

/** Component tests run once for each phone, with that platform's files and mocks. */
function phone(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    transform: compile(transform['\\.[jt]sx?$'][1]),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/src/shell/testing/nativeModules.js'],
    moduleNameMapper: {
      ...aliases,
      // The icons resolve to .mjs files, which the preset does not transform.
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', '(?!(victory-|@shopify/flash-list|'),
    ),
  };
}

module.exports = {
  // The first render of a run also compiles React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,tools,plugins}/**/*.test.ts'],
      transform: compile(),
      // three ships only as ES modules.
      transformIgnorePatterns: ['/node_modules/(?!three/)'],
      moduleNameMapper: aliases,
    },
    phone('ios'),
    phone('android'),
  ],
};
