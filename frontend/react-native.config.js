const firebase = require('./firebase.config')

const platforms = { ...(firebase.android ? {} : { android: null }), ...(firebase.ios ? {} : { ios: null }) }

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
}
