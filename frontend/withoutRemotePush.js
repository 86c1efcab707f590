const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins')

/** Reminders are local. expo-notifications would also ask Apple for the push capability, and Google for a token. */
module.exports = function withoutRemotePush(config) {
  const forIos = withEntitlementsPlist(config, (ios) => {
    delete ios.modResults['aps-environment']
    return ios
  })
  return withAndroidManifest(forIos, (android) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest
    const application = getMainApplicationOrThrow(android.modResults)
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false')
    return android
  })
}
