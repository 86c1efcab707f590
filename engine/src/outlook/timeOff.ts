import { addDays, daysBetween } from '../calendar'
import type { Day, EnduranceSport } from '../records'
import type { BuildUp } from './buildUp'

/** The share of a race's time that so many days off add, after Daniels' table. */
const LOSSES: [days: number, loss: number][] = [
  [5, 0],
  [7, 0.005],
  [14, 0.023],
  [28, 0.063],
  [56, 0.152],
  [72, 0.208],
]
const MOST_DAYS = 72
/** A shorter gap is only the way to the next session, which a plan can put nearly two weeks off. */
const SHORTEST_BREAK_DAYS = { missed: 7, planned: 14 }
/** Other sports on two days a week halve the loss. */
const CROSS_TRAINING = { daysADay: 2 / 7, saves: 0.5 }

function lossAfter(days: number): number {
  const next = LOSSES.findIndex(([mark]) => mark >= days)
  const [from, to] = [LOSSES[next - 1], LOSSES[next]]
  return from && to ? from[1] + ((to[1] - from[1]) * (days - from[0])) / (to[0] - from[0]) : 0
}

export interface TimeOff {
  /** The days of the latest break. */
  days: number
  /** The first day back. Null while the break goes on. */
  endedOn: Day | null
  /** What is still lost on race day, as a share of the time. */
  loss: number
}

/** Fitness comes back in about as long as it went, so each day off is owed until a day of training repays it. */
export function timeOffIn(
  { state, today, startedOn, adherence, raceDay }: BuildUp,
  sport: EnduranceSport,
  since: Day,
): TimeOff {
  let [owed, severity] = [0, 0]
  let gap = { days: 0, crossDays: 0, wasMissed: false }
  let latest: Omit<TimeOff, 'loss'> = { days: 0, endedOn: since }

  function closeGap(endedOn: Day | null): void {
    const { days, crossDays, wasMissed } = gap
    if (days >= SHORTEST_BREAK_DAYS[wasMissed ? 'missed' : 'planned']) {
      const saved = CROSS_TRAINING.saves * Math.min(1, crossDays / days / CROSS_TRAINING.daysADay)
      severity = (owed * severity + days * (1 - saved)) / (owed + days)
      owed = Math.min(MOST_DAYS, owed + days)
      latest = { days, endedOn }
    } else owed = Math.max(0, owed - days)
    gap = { days: 0, crossDays: 0, wasMissed: false }
  }

  for (const { weekStart, asked, days } of state.logbook.weeks) {
    if (!asked) continue
    const anySport = (days.swim ?? 0) | (days.bike ?? 0) | (days.run ?? 0) | (days.other ?? 0)
    const first = Math.max(0, daysBetween(weekStart, since), daysBetween(weekStart, startedOn))
    const todayIndex = daysBetween(weekStart, today)
    for (let index = first; index < 7 && index <= todayIndex; index++) {
      if ((days[sport] ?? 0) & (1 << index)) {
        if (gap.days > 0) closeGap(addDays(weekStart, index))
        if (index < todayIndex) owed = Math.max(0, owed - 1)
      } else if (index < todayIndex) {
        gap.days++
        gap.crossDays += (anySport >> index) & 1
        gap.wasMissed ||= asked.missed + asked.excused > 0
      }
    }
  }
  closeGap(null)
  // Nobody knows when a break that still goes on will end.
  const repaid = raceDay ? adherence ** (latest.endedOn ? 1 : 2) * daysBetween(today, raceDay) : 0
  return { ...latest, loss: severity * lossAfter(owed - repaid) }
}
