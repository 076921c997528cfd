const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*\\.json)$': '<rootDir>/assets/$1' };

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,tools,plugins}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      moduleNameMapper,
    },
  ],
};
