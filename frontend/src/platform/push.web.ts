import { PrintingPushService } from '../services/push'
import type { PushService } from '../services/push'

/** A closed page can be woken only through a push vendor, so reminders show while the app is open. */
export const pushService: PushService = new PrintingPushService(console.info)
