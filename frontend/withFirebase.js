const { withPlugins, withPodfileProperties } = require('expo/config-plugins')
const firebase = require('./firebase.config')

/** Firebase's own plugins set up both platforms and fail on one that has no file, so that one is put back. */
module.exports = function withFirebase(config) {
  const untouched = ['android', 'ios']
    .filter((platform) => !firebase[platform])
    .map((platform) => [platform, { ...config.mods?.[platform] }])
  const linked = withPlugins(config, [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    withDynamicFrameworks,
  ])
  return { ...linked, mods: { ...linked.mods, ...Object.fromEntries(untouched) } }
}

/** Firebase comes to iOS through Swift Package Manager, which needs the pods built as dynamic frameworks. */
function withDynamicFrameworks(config) {
  return withPodfileProperties(config, (podfile) => {
    podfile.modResults['ios.useFrameworks'] = 'dynamic'
    return podfile
  })
}
