const { transformIgnorePatterns: presetIgnorePatterns } = require('jest-expo/jest-preset');

module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    // The preset's asset transform must also reach the font file in mana-font.
    transformIgnorePatterns: presetIgnorePatterns.map((pattern) => `${pattern}(?!mana-font/)`),
  })),
};
