import { isSame } from '../../records'
import type { OnboardedState, PlannedSession, Sport } from '../../records'
import type { DoneEffort } from './efforts'

type Done = Required<DoneEffort>

export interface Fade {
  /** How many efforts at the end were weaker than the first half. */
  count: number
  /** By how much on average: in their unit, and in seconds of the effort. */
  value: number
  sec: number
  isByDistance: boolean
  /** They were weak enough to matter: under their range, or far down where there is none. */
  isCostly: boolean
}

export interface LapsVerdict {
  planned: number
  matched: number
  within: number
  harder: number
  easier: number
  fade: Fade | null
  /** False where over a third of the efforts missed their range, or the end fell away. Undefined where laps can't tell. */
  isHeld: boolean | undefined
}

const LEAST_FADE = { pace: 0.02, power: 0.04 }
const COSTLY_FADE = 0.06
const LEAST_JUDGED_SHARE = 0.75

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length

/** Only like efforts compare, so it looks at those that are like the last. A missed last one leaves the end unknown. */
function fadeOf(efforts: DoneEffort[], sport: Sport): Fade | null {
  const last = efforts.at(-1)!
  const alike = efforts.filter(({ step }) => isSame(step, last.step))
  const early = alike.slice(0, Math.ceil(alike.length / 2)).flatMap(({ done }) => done ?? [])
  if (alike.length < 3 || early.length < 2) return null
  const usual = [...early].sort((a, b) => a.marked - b.marked)[
    Math.floor((early.length - (sport === 'bike' ? 1 : 0)) / 2)
  ]!
  const loss = (value: number): number => (sport === 'bike' ? usual.marked - value : value - usual.marked)
  const least = usual.marked * LEAST_FADE[sport === 'bike' ? 'power' : 'pace']
  const faded = alike.slice(
    alike.findLastIndex(({ done }) => !done || loss(done.marked) <= least) + 1,
  ) as Done[]
  if (faded.length === 0 || faded.at(-1) !== last || !isSame(efforts.at(-faded.length)!.step, last.step))
    return null
  const value = mean(faded.map(({ done }) => loss(done.marked)))
  const isUnder = faded.every(({ done }) =>
    done.verdict ? done.verdict === 'easier' : value > COSTLY_FADE * usual.marked,
  )
  const sec = (value / usual.marked) * usual.sec
  return {
    count: faded.length,
    value,
    sec,
    isByDistance: last.step.m !== undefined,
    isCostly: isUnder && faded.length > 1,
  }
}

export function verdictOf(efforts: DoneEffort[], sport: Sport): LapsVerdict {
  const done = efforts.flatMap((effort) => effort.done ?? [])
  const count = (verdict: Done['done']['verdict']): number =>
    done.filter((each) => each.verdict === verdict).length
  const [within, harder, easier] = [count('within'), count('harder'), count('easier')]
  const fade = fadeOf(efforts, sport)
  const isMissed = easier > efforts.length / 3 || fade?.isCostly === true
  const isJudged = within + harder + easier >= LEAST_JUDGED_SHARE * efforts.length
  return {
    planned: efforts.length,
    matched: done.length,
    within,
    harder,
    easier,
    fade,
    isHeld: isMissed ? false : isJudged || undefined,
  }
}

/** Whether the laps show a session's efforts done as asked, by which its level moves. Undefined where they can't tell. */
export function heldEfforts(state: OnboardedState, session: PlannedSession): boolean | undefined {
  const part = state.activities.find(({ matchedSessionId }) => matchedSessionId === session.id)
  return state.analyses.find(({ activityId }) => activityId === part?.id)?.isHeld
}
