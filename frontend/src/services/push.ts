import type { Day } from '@coach/engine/records'

export interface Reminder {
  kind: 'checkin' | 'session'
  /** On the athlete's wall clock. */
  day: Day
  hour: number
  text: string
}

export interface PushService {
  requestPermission(): Promise<boolean>
  /** Null without permission. */
  getToken(): Promise<string | null>
  /** For a reminder that comes while the app is open. Returns the way to stop listening. */
  onMessage(handler: (message: { text: string }) => void): () => void
  /** Replaces all that is scheduled. */
  schedule(reminders: Reminder[]): Promise<void>
  /** Only for a version that has no clock of its own. */
  fire?(day: Day, hour: number): void
}

const labelOf = ({ kind, day, hour }: Reminder): string => `${kind} on ${day} at ${hour}:00`

/** For the web and tests: it prints what is scheduled, and fires it when told to. */
export class PrintingPushService implements PushService {
  /** Set it to false to see the app as it is after a refusal. */
  grantsPermission = true
  private scheduled: Reminder[] = []
  private readonly fired = new Set<string>()
  private readonly handlers = new Set<(reminder: Reminder) => void>()

  constructor(private readonly print: (line: string) => void) {}

  async requestPermission(): Promise<boolean> {
    return this.grantsPermission
  }

  async getToken(): Promise<string | null> {
    return this.grantsPermission ? 'local' : null
  }

  onMessage(handler: (reminder: Reminder) => void): () => void {
    this.handlers.add(handler)
    return () => void this.handlers.delete(handler)
  }

  async schedule(reminders: Reminder[]): Promise<void> {
    const known = this.scheduled.map(labelOf)
    this.scheduled = this.grantsPermission ? reminders : []
    // The text names the athlete's training, so it stays out of the log.
    for (const label of this.scheduled.map(labelOf))
      if (!known.includes(label)) this.print(`Reminder: ${label}`)
  }

  /** Fires what is scheduled for this hour, once. */
  fire(day: Day, hour: number): void {
    for (const reminder of this.scheduled) {
      if (reminder.day !== day || reminder.hour !== hour || this.fired.has(labelOf(reminder))) continue
      this.fired.add(labelOf(reminder))
      for (const handler of this.handlers) handler(reminder)
    }
  }
}
