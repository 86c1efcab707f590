import pLimit from 'p-limit'
import type { LimitFunction } from 'p-limit'
import { HttpError } from '../http/errors'
import { MOST_AT_ONCE, MOST_WAITING, MOST_WAITING_FOR_ATHLETE } from './limits'

const tooMany = (): HttpError =>
  new HttpError(429, 'Too many imports are waiting. Try again in a minute.', { 'retry-after': '60' })

/**
 * Takes each athlete's imports one at a time, and a few athletes at once. An upload that waits is not read from the
 * network, so it costs no memory or disk, and one athlete's pile holds up nobody else.
 */
export class ImportQueue {
  private readonly everyone = pLimit(MOST_AT_ONCE)
  private readonly athletes = new Map<string, { turn: LimitFunction; count: number }>()

  async inTurn<Result>(athleteId: string, work: () => Promise<Result>): Promise<Result> {
    const own = this.athletes.get(athleteId) ?? { turn: pLimit(1), count: 0 }
    if (own.count > MOST_WAITING_FOR_ATHLETE || this.everyone.pendingCount >= MOST_WAITING) throw tooMany()
    this.athletes.set(athleteId, own)
    own.count++
    try {
      return await own.turn(() => this.everyone(work))
    } finally {
      if (--own.count === 0) this.athletes.delete(athleteId)
    }
  }
}
