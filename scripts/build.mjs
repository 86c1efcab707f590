// Builds the package. With --native it also bundles the app for iOS and Android.
import { buildPackage } from './lib/bundle.mjs'
import { exportApp } from './lib/exportApp.mjs'

await buildPackage()
if (process.argv.includes('--native')) for (const platform of ['ios', 'android']) exportApp(platform)
