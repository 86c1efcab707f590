const { getDefaultConfig } = require('expo/metro-config')

// Expo's defaults find the workspace root, and the engine with it.
const config = getDefaultConfig(__dirname)

// RNEUI asks for every icon font that it knows. The app ships one.
const ICON_SET = /^@?react-native-vector-icons\//
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    ICON_SET.test(name) ? '@expo/vector-icons/MaterialCommunityIcons' : name,
    platform,
  )

module.exports = config
