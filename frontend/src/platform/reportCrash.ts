import { withoutMessage } from '../services/crashReports'
import { crashReporter } from './crashReporter'

export function reportCrash(error: Error): void {
  crashReporter.record(withoutMessage(error))
}
