const SOURCE = '\\.[jt]sx?$';
const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

// Metro keeps import() for itself; under Jest it has to become a require.
const babel = (options) => [
  'babel-jest',
  { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
];

function phone(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Not allowed inside a project.
  delete preset.watchPlugins;
  const [untransformed, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test/screens}/**/*.test.{js,jsx}'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    transform: { ...preset.transform, [SOURCE]: babel(preset.transform[SOURCE][1]) },
    transformIgnorePatterns: [
      untransformed.replace('(?!(', '(?!(@shopify|@gorhom|pretendard|'),
      ...neverTransformed,
    ],
    moduleNameMapper: {
      ...alias,
      // expo-router's test library asks for this mock, which lacks hooks that the app uses.
      '^react-native-reanimated/mock$': '<rootDir>/test/setup/reanimated.js',
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      ...preset.moduleNameMapper,
    },
    setupFiles: [...preset.setupFiles, '<rootDir>/test/setup/libraries.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/devices.js'],
  };
}

function node(name, extras) {
  return {
    ...extras,
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
    transform: { [SOURCE]: babel() },
    moduleNameMapper: alias,
  };
}

module.exports = {
  // With a cold cache, the first render of a screen also transforms what it loads lazily.
  testTimeout: 120_000,
  projects: [
    phone('ios'),
    phone('android'),
    node('store', {
      testEnvironment: '@nocontact/config/zoneEnvironment',
      setupFiles: ['<rootDir>/test/setup/store.js'],
    }),
    node('native'),
  ],
};
