module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/fullData/*.check.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};
