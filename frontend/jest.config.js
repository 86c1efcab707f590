const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset')

// The test athletes live there, and a phone in another timezone would move them.
process.env.TZ = 'Europe/Paris'

const UNCOMPILED =
  '@?react-native|@?expo|@react-navigation|@rneui|standard-navigation|@reduxjs|react-redux|immer|uuid'
const SCRIPTS = '\\.[jt]sx?$'

function project(platformPreset, displayName) {
  const { watchPlugins, ...preset } = platformPreset
  const [transformer, { caller }] = preset.transform[SCRIPTS]
  const onHermes = { ...caller, engine: 'hermes' }
  const forApp = {
    configFile: require.resolve('./babel.config.js'),
    caller: { ...onHermes, supportsReactCompiler: true },
  }
  const forLibraries = (options) => ({
    configFile: false,
    presets: [[require.resolve('babel-preset-expo'), options]],
    caller: onHermes,
  })
  return {
    ...preset,
    displayName,
    testMatch: ['<rootDir>/phone/*.test.ts'],
    testEnvironment: '<rootDir>/phone/testing/environment.mjs',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/phone/testing/warnings.ts', '<rootDir>/phone/testing/nativeModules.ts'],
    transform: {
      // The app's own code goes through the React Compiler, as it does in a build.
      '/frontend/src/.+tsx?$': [transformer, forApp],
      'node_modules/react-native-(reanimated|worklets|gesture-handler)/.+[jt]sx?$': [
        transformer,
        forLibraries({}),
      ],
      ...preset.transform,
      // Looking for worklets doubles the time that a file takes.
      [SCRIPTS]: [transformer, forLibraries({ worklets: false, reanimated: false })],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, ...preset.transformIgnorePatterns.slice(1)],
  }
}

module.exports = {
  testTimeout: 90_000,
  projects: [project(getIOSPreset(), 'ios'), project(getAndroidPreset(), 'android')],
}
