import { daysBetween } from '../../calendar'
import { FIXED_FAMILY } from '../../records'
import type { OnboardedState, Profile } from '../../records'
import type { SeasonWeek } from '../season'
import type { Entry } from './entry'

const NOVICE_DAYS_WITHOUT_ZONE_5 = 42
const DAYS_IN_SET = Array.from({ length: 128 }, (_, set) => set.toString(2).replaceAll('0', '').length)

/** A week that is being judged or planned. */
export class Board {
  entries: Entry[] = []
  /** Those of the Sunday before and the Monday after. */
  neighbours: Entry[] = []
  /** The most minutes in all. */
  size: number
  readonly profile: Profile
  readonly mostHardDays: number
  readonly allowsZone5: boolean

  constructor(
    readonly state: OnboardedState,
    readonly row: SeasonWeek,
  ) {
    const age = daysBetween(state.progress.startedOn ?? row.weekStart, row.weekStart)
    this.profile = state.profile
    this.size = row.minutes
    this.mostHardDays = row.isNovice ? 1 : state.profile.sport === 'tri' ? 3 : 2
    this.allowsZone5 = !row.isNovice || age >= NOVICE_DAYS_WITHOUT_ZONE_5
  }
}

const isTaxing = ({ isKey, sport }: Entry): boolean => isKey || sport === 'strength'

/** The rest of the week as one session meets it, added up once for all limits. */
export class Others {
  dayMinutes = 0
  weekMinutes = 0
  runMinutes = 0
  runs = 0
  longRuns = 0
  strength = 0
  runsThatDay = 0
  isRaceDay = false
  /** Counted with its own day. */
  days: number
  hardDays: number
  /** The hard, long and strength sessions of its day and the days beside it, if it is one itself. */
  near: Entry[] = []

  /** Shares of the week can be judged only once it `isFilled`, with every session in its place. */
  constructor(
    { entries, neighbours }: Board,
    entry: Entry,
    readonly isFilled: boolean,
  ) {
    const { day } = entry
    let days = 1 << day
    let hardDays = days
    for (let at = 0; at < entries.length; at++) {
      const other = entries[at] as Entry
      if (other === entry) continue
      this.weekMinutes += other.minutes
      days |= 1 << other.day
      if (other.isHard) hardDays |= 1 << other.day
      if (other.day === day && other.job === 'race') this.isRaceDay = true
      else if (other.day === day) this.dayMinutes += other.minutes
      if (other.sport === 'strength') this.strength++
      if (!other.isRun) continue
      this.runs++
      this.runMinutes += other.minutes
      if (other.job === 'long') this.longRuns++
      // A much shorter run of the athlete's does not take the long one's place.
      const isLesser = other.isChosen && entry.job === 'long' && other.minutes < entry.wish * 0.7
      if (other.day === day && other.job !== 'race' && !isLesser) this.runsThatDay++
    }
    this.days = DAYS_IN_SET[days] ?? 0
    this.hardDays = DAYS_IN_SET[hardDays] ?? 0
    if (!isTaxing(entry)) return
    for (const other of day === 0 || day === 6 ? neighbours.concat(entries) : entries) {
      if (other.day < day - 1 || other.day > day + 1 || other === entry || !isTaxing(other)) continue
      // Nothing eases the athlete's own hard or weekly sessions. A long session yields only to one that is both.
      const areHard = other.isHard && entry.isHard
      const isWeekly = other.template?.family === FIXED_FAMILY
      const isRival = entry.job === 'long' ? areHard && isWeekly : areHard || isWeekly
      if (!other.isChosen || other.rank <= entry.rank || isRival) this.near.push(other)
    }
  }
}
