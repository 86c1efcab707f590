import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js'
import { register } from 'tsx/esm/api'

// Loaded once for each worker, and outside Jest's sandbox, which resolves packages as a phone does.
register()
const backend = import('../../../backend/src/testing/index.ts')

/** React Native's environment, with a stand-in server for each test file and Node's way to reach it. */
export default class extends ReactNativeEnvironment {
  timers = []

  async setup() {
    await super.setup()
    // A timer that the app leaves behind would keep Jest from ending.
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args)
      this.timers.push(timer)
      return timer
    }
    const { START, testServer } = await backend
    this.server = await testServer({ databaseUrl: null })
    this.global.process.env.EXPO_PUBLIC_API_URL = this.server.url
    this.global.outside = { server: this.server, START, fetch, FormData, Blob }
  }

  async teardown() {
    await this.server?.close()
    this.timers.forEach(clearTimeout)
    await super.teardown()
  }
}
