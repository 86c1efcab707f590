import { Refusal } from '@coach/engine/records'
import type { AthleteState, Clock, Day } from '@coach/engine/records'
import { advance, applyWrite, trimState } from '@coach/engine/writes'
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query'
import type { QueuedWrite } from '../services/writes'

/** What the server changes with every write, and no screen shows. */
const BOOKKEEPING = ['revision', 'writeIds', 'stamps']

interface Replay {
  server: AthleteState
  today: Day
  writes: QueuedWrite[]
  state: AthleteState
}

function applied(state: AthleteState, write: QueuedWrite, today: Day): AthleteState {
  return trimState(applyWrite(state, write, { now: write.at, today }), today)
}

function looksTheSame(old: AthleteState, state: AthleteState): boolean {
  const keys = Object.keys(state) as (keyof AthleteState)[]
  return keys.every((key) => BOOKKEEPING.includes(key) || state[key] === old[key])
}

/** The state that screens show: the server's last, brought up to today, with the writes that it lacks on top. */
export class Projection {
  private replay: Replay | null = null
  private shown: { from: AthleteState; state: AthleteState } | null = null

  constructor(private readonly onFault: (error: unknown) => void) {}

  /** Keeps the identity of every record that has not changed, and of the whole if none has. */
  of(server: AthleteState | null, writes: QueuedWrite[], clock: Clock): AthleteState | null {
    if (!server) return (this.replay = this.shown = null)
    const replay = this.replayed(server, writes, clock)
    if (this.shown?.from === replay.state) return this.shown.state
    const old = this.shown?.state
    // The next write starts from the shared records, so that it too is compared by identity.
    const state = (replay.state = copyWithStructuralSharing(old, replay.state))
    this.shown = { from: state, state: old && looksTheSame(old, state) ? old : state }
    return this.shown.state
  }

  /** Applies one more write, or throws its `Refusal`. The result is kept for when the queue holds that write. */
  extend(server: AthleteState, writes: QueuedWrite[], write: QueuedWrite, clock: Clock): void {
    const replay = this.replayed(server, writes, clock)
    this.replay = { ...replay, writes: [...writes, write], state: applied(replay.state, write, clock.today) }
  }

  /** If the engine fails here, the last plan still shows and the queue still drains. */
  private advanced(server: AthleteState, clock: Clock): AthleteState {
    try {
      return trimState(advance(server, clock), clock.today)
    } catch (error) {
      this.onFault(error)
      return server
    }
  }

  private replayed(server: AthleteState, writes: QueuedWrite[], clock: Clock): Replay {
    const { today } = clock
    const last = this.replay
    const start =
      last?.server === server &&
      last.today === today &&
      last.writes.every(({ id }, index) => id === writes[index]?.id)
        ? last
        : { writes: [], state: this.advanced(server, clock) }
    let { state } = start
    for (const write of writes.slice(start.writes.length)) {
      try {
        if (!server.writeIds.includes(write.id)) state = applied(state, write, today)
      } catch (error) {
        // The write no longer fits. It is still sent, and the server's answer tells the athlete why.
        if (!(error instanceof Refusal)) this.onFault(error)
      }
    }
    return (this.replay = { server, today, writes, state })
  }
}
