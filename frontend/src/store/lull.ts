const AFTER_CHANGE_MS = 500
/** Long enough for the finger to lift, and for the result to be drawn. */
const AFTER_TOUCH_MS = 300

/** The moment for work that can wait: when the athlete has neither touched the screen nor changed anything for a while. */
export class Lull {
  private readonly listeners = new Set<() => void>()
  private cancel: (() => void) | null = null

  constructor(private readonly after: (ms: number, task: () => void) => () => void) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  /** Asks for a lull, counted from now. */
  request(ms = AFTER_CHANGE_MS): void {
    this.cancel?.()
    this.cancel = this.after(ms, () => {
      this.cancel = null
      for (const listener of this.listeners) listener()
    })
  }

  /** Starts the wait again, if there is one. */
  putOff(): void {
    if (this.cancel) this.request(AFTER_TOUCH_MS)
  }
}
