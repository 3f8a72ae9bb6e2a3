const path = require('node:path');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  return {
    ...preset,
    rootDir: path.resolve(__dirname, '../..'),
    roots: [__dirname],
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [path.join(__dirname, 'support/setup.js')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default is one worker fewer than the cores, which is serial on two cores.
  maxWorkers: 2,
  // With a cold cache, the first render transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};
