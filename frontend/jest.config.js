const TRANSFORMED =
  '.pnpm|react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, { caller }] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    // The presets leave the React compiler off, which would hide what it memoises in a real build.
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    },
    // The source, as Metro takes it: in the compiled copy Babel cannot find the gesture's worklets.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/mocks.ts', '<rootDir>/tests/support/reset.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
