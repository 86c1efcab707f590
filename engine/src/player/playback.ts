import type { SingleStep } from '../records'

/**
 * Where a session stood at the athlete's last tap. Nothing ticks: the present follows from this and the clock, so it
 * is right after a locked screen or a restart.
 */
export interface Playback {
  /** The place of the step, among the steps with their repeats written out. */
  at: number
  stepMs: number
  totalMs: number
  /** The time of that tap in milliseconds, or null while paused. */
  since: number | null
}

/** Once it is over, `stepMs` is the time since the end. */
export type Position = Omit<Playback, 'since'> & { isOver: boolean }
export type Command = 'pause' | 'resume' | 'next' | 'back'

type Timed = Pick<SingleStep, 'sec'>

/** This soon into a step, Back goes to the step before. Later it starts this one again. */
const BACK_WITHIN_MS = 4000

export const started = (nowMs: number): Playback => ({ at: 0, stepMs: 0, totalMs: 0, since: nowMs })

/** A timed step ends by itself. A distance or a count of repetitions waits for a tap. */
export function positionAt(steps: readonly Timed[], playback: Playback, nowMs: number): Position {
  const passed = playback.since === null ? 0 : Math.max(0, nowMs - playback.since)
  let { at } = playback
  let stepMs = playback.stepMs + passed
  for (let sec = steps[at]?.sec; sec !== undefined && stepMs >= sec * 1000; sec = steps[++at]?.sec)
    stepMs -= sec * 1000
  const totalMs = playback.totalMs + passed
  const isOver = at >= steps.length
  return { at, stepMs, totalMs: isOver ? totalMs - stepMs : totalMs, isOver }
}

export function commanded(
  steps: readonly Timed[],
  playback: Playback,
  command: Command,
  nowMs: number,
): Playback {
  const { at, totalMs, isOver, ...position } = positionAt(steps, playback, nowMs)
  const stepMs = isOver ? 0 : position.stepMs
  const since = playback.since === null ? null : nowMs
  switch (command) {
    case 'pause':
      return { at, stepMs, totalMs, since: null }
    case 'resume':
      return { at, stepMs, totalMs, since: nowMs }
    case 'next':
      return { at: isOver ? at : at + 1, stepMs: 0, totalMs, since }
    case 'back':
      return { at: stepMs < BACK_WITHIN_MS ? Math.max(0, at - 1) : at, stepMs: 0, totalMs, since }
  }
}

/** Whole seconds, counted down so that a step shows 0 only as it ends. */
export const secondsLeft = (sec: number, stepMs: number): number => Math.ceil(sec - stepMs / 1000)

/** The time on the move, for Mark done. */
export const minutesPlayed = ({ totalMs }: Position): number => Math.max(1, Math.round(totalMs / 60_000))
