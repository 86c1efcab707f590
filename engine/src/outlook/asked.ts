import { daysBetween } from '../calendar'
import type { Activity, Day, LogWeek, PlannedSession, WeekAsked } from '../records'
import { isEndurance, isFinished } from '../records'

/** A session that came this near its minutes was done. */
const NEAR_ENOUGH = 0.85
/** What life took away. A session that the coach eased or removed was simply not asked. */
const EXCUSES = ['dayOff', 'episode', 'return', 'travel']

type Shares = Pick<WeekAsked, 'due' | 'missed' | 'excused'> & {
  /** The asked part of the week, beside what was optional. */
  required: number
}

/** What became of a week's sessions. Anything done beyond them makes up for what was missed in that sport. */
export function sharesOf(sessions: PlannedSession[], activities: Activity[], today: Day): Shares {
  const minutesOn = new Map<string | null, number>()
  const behind = { swim: 0, bike: 0, run: 0 }
  for (const { matchedSessionId, sport, durationSec } of activities) {
    minutesOn.set(matchedSessionId, (minutesOn.get(matchedSessionId) ?? 0) + durationSec / 60)
    if (matchedSessionId === null && isEndurance(sport)) behind[sport] -= durationSec / 60
  }
  let [asked, optional, due, excused] = [0, 0, 0, 0]
  for (const session of sessions) {
    const { id, sport, status, durationMin, isRace, isOptional, reduction } = session
    if (!isEndurance(sport) || isRace) continue
    const done = minutesOn.get(id) ?? (status === 'done' ? durationMin : 0)
    if (isOptional) {
      optional += durationMin
      behind[sport] -= done
    } else if (status === 'removed' || status === 'paused') {
      if (EXCUSES.includes(reduction?.cause ?? '')) excused += durationMin
    } else {
      asked += durationMin
      if (reduction?.cause === 'return') excused += Math.max(0, session.prescribed.durationMin - durationMin)
      if (session.date >= today && !isFinished(session)) continue
      due += durationMin
      if (done < NEAR_ENOUGH * durationMin || done > durationMin) behind[sport] += durationMin - done
    }
  }
  const whole = asked + excused
  // A race on a Monday leaves its week nothing else to ask, and so nothing to miss.
  if (whole === 0 && sessions.some(({ isRace }) => isRace))
    return { due: 1, missed: 0, excused: 0, required: 1 }
  if (whole === 0) return { due: 0, missed: 0, excused: 1, required: 1 }
  const share = (minutes: number): number => Math.round((1000 * minutes) / whole) / 1000
  return {
    due: share(due),
    missed: share(Object.values(behind).reduce((sum, minutes) => sum + Math.max(0, minutes), 0)),
    excused: share(excused),
    required: whole / (whole + optional),
  }
}

/** The share of a week that gets done, if what is left of it goes like the weeks before. */
export function expectedShare({ due, missed, excused }: WeekAsked, adherence: number): number {
  return due - missed + Math.max(0, 1 - due - excused) * adherence
}

/** How far one week moves the adherence towards its own share. */
const WEEK_WEIGHT = 0.2

/** How much of the plan this athlete does, from 0 to 1. It starts at 1, and no session that is done lowers it. */
export function adherenceOf(weeks: LogWeek[], startedOn: Day): number {
  return weeks.reduce((adherence, { weekStart, asked }) => {
    if (!asked) return adherence
    const weight = (WEEK_WEIGHT * Math.min(7, 7 - daysBetween(weekStart, startedOn))) / 7
    return adherence + weight * (asked.due * (1 - adherence) - asked.missed)
  }, 1)
}
