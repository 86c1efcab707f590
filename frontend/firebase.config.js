const { existsSync } = require('node:fs')
const { join } = require('node:path')

const ifPresent = (name) => (existsSync(join(__dirname, name)) ? `./${name}` : undefined)

/** Firebase's native code fails to build without these files, so it is linked only where they exist. */
module.exports = {
  android: ifPresent('google-services.json'),
  ios: ifPresent('GoogleService-Info.plist'),
}
