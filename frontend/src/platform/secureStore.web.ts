import AsyncStorage from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '../services/credentials'

/** A browser has no keychain. Its local storage is private to the server's origin. */
export const secureStore: KeyValueStore = AsyncStorage
