import type * as Crashlytics from '@react-native-firebase/crashlytics'
import { TurboModuleRegistry } from 'react-native'
import { silentReporter, withoutMessage } from '../services/crashReports'
import type { CrashReporter } from '../services/crashReports'

function connect(): CrashReporter {
  // The native module is linked only when the Firebase config files exist, and the import throws without it.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return silentReporter
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sdk = require('@react-native-firebase/crashlytics') as typeof Crashlytics
  const crashlytics = sdk.getCrashlytics()

  // Crashlytics has now set its handler for uncaught errors, which would send their messages along.
  const report = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => report(__DEV__ ? error : withoutMessage(error), isFatal))

  return {
    setUserId: (userId) => void sdk.setUserId(crashlytics, userId ?? '').catch(() => {}),
    record: (error) => sdk.recordError(crashlytics, error),
  }
}

function connectOrStaySilent(): CrashReporter {
  try {
    return connect()
  } catch {
    return silentReporter
  }
}

export const crashReporter = connectOrStaySilent()
