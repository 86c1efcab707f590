import { rankOf } from './board'
import type { Board, Entry } from './board'

/** The rest of the week as one session meets it, added up once for all limits. */
export interface Others {
  dayMinutes: number
  weekMinutes: number
  runMinutes: number
  runs: number
  strength: number
  /** On its day. */
  hasRun: boolean
  hasRace: boolean
  hasLongRun: boolean
  /** Counted with its own day. */
  days: number
  hardDays: number
  /** The hard, long and strength sessions of its day and the days beside it, if it is one itself. */
  near: Entry[]
}

const DAYS_IN_SET = Array.from({ length: 128 }, (_, set) => set.toString(2).replaceAll('0', '').length)

const isTaxing = ({ isHard, job, sport }: Entry): boolean => isHard || job === 'long' || sport === 'strength'

export function othersOf({ entries, neighbours }: Board, entry: Entry): Others {
  const { day } = entry
  let dayMinutes = 0
  let weekMinutes = 0
  let runMinutes = 0
  let runs = 0
  let strength = 0
  let hasRun = false
  let hasRace = false
  let hasLongRun = false
  let days = 1 << day
  let hardDays = days
  for (let at = 0; at < entries.length; at++) {
    const other = entries[at] as Entry
    if (other === entry) continue
    weekMinutes += other.minutes
    days |= 1 << other.day
    if (other.isHard) hardDays |= 1 << other.day
    if (other.day === day) {
      if (other.job === 'race') hasRace = true
      else dayMinutes += other.minutes
    }
    if (other.isRun) {
      runMinutes += other.minutes
      runs++
      if (other.job === 'long') hasLongRun = true
      if (other.day === day && other.job !== 'race') hasRun = true
    } else if (other.sport === 'strength') strength++
  }
  const isNear = (other: Entry): boolean =>
    other !== entry &&
    Math.abs(other.day - day) <= 1 &&
    isTaxing(other) &&
    !(other.isChosen && rankOf(other) > rankOf(entry))
  return {
    dayMinutes,
    weekMinutes,
    runMinutes,
    runs,
    strength,
    hasRun,
    hasRace,
    hasLongRun,
    days: DAYS_IN_SET[days] ?? 0,
    hardDays: DAYS_IN_SET[hardDays] ?? 0,
    near: isTaxing(entry) ? [...neighbours, ...entries].filter(isNear) : [],
  }
}
