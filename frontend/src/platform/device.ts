import AsyncStorage from '@react-native-async-storage/async-storage'
import { api, credentials } from '../services/client'
import type { Device } from '../store/device'
import { removeCachedFiles } from './cachedFiles'
import { crashReporter } from './crashReporter'
import { newId } from './newId'
import { deviceTimezone } from './timezone'

const FRAME_MS = 16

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
  afterFrame: (task) => void requestAnimationFrame(() => setTimeout(task, FRAME_MS)),
  after(ms, task) {
    const timer = setTimeout(task, ms)
    return () => clearTimeout(timer)
  },
}
