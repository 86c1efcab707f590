const firebase = require('./firebase.config')
const { version } = require('./package.json')

const GREEN = '#1E7B34'
const APP_ID = process.env.APP_ID ?? 'com.example.trainingcoach'

module.exports = {
  name: 'Training Coach',
  slug: 'adaptive-training-coach',
  version,
  scheme: 'trainingcoach',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, googleServicesFile: firebase.ios },
  android: {
    package: APP_ID,
    // The cache holds health data, and the server has it all.
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: GREEN },
    googleServicesFile: firebase.android,
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: GREEN },
  // Memoises every component, so that a change redraws only the parts that show it.
  experiments: { reactCompiler: true },
  plugins: [
    'expo-font',
    // Plugins change the native files in reverse order, so this one has the last word.
    './withoutRemotePush',
    ['expo-notifications', { icon: './assets/mark.png', color: GREEN }],
    'expo-secure-store',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: GREEN }],
    ...(firebase.android || firebase.ios ? ['./withFirebase'] : []),
  ],
}
