const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

// Expo's defaults find the workspace root, and the engine with it.
const config = getDefaultConfig(__dirname)

const ICON_SET = /^@?react-native-vector-icons\//
const WEB_PRIMITIVE = /^react-native-web\/dist\/exports\/(View|Text|ScrollView|KeyboardAvoidingView)$/
const PLAIN = join(__dirname, 'src/platform/plain')

function redirected(name, importer) {
  // RNEUI asks for every icon font that it knows. The app ships one.
  if (ICON_SET.test(name)) return '@expo/vector-icons/MaterialCommunityIcons'
  // On the web, each of these goes through a quicker stand-in, which alone imports the real one.
  const primitive = WEB_PRIMITIVE.exec(name)?.[1]
  return primitive && !importer.startsWith(PLAIN) ? join(PLAIN, primitive) : name
}

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, redirected(name, context.originModulePath), platform)

module.exports = config
