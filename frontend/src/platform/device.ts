import AsyncStorage from '@react-native-async-storage/async-storage'
import { api, credentials } from '../services/client'
import type { Device } from '../store/device'
import { removeCachedFiles } from './cachedFiles'
import { crashReporter } from './crashReporter'
import { newId } from './newId'
import { deviceTimezone } from './timezone'

export const device: Device = {
  api,
  credentials,
  crashReporter,
  storage: AsyncStorage,
  removeCachedFiles,
  now: () => Date.now(),
  timezone: deviceTimezone,
  newId,
  random: Math.random,
  after(ms, task) {
    const timer = setTimeout(task, ms)
    return () => clearTimeout(timer)
  },
}
