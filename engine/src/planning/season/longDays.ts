import { WEEKDAYS } from '../../records'
import type { OnboardedState } from '../../records'
import { bestOf } from '../amounts'
import type { PlanDay } from './days'

/** How well each weekday, Monday first, suits the long session where the minutes are equal. */
const SUITS = { run: [0, 1, 2, 3, 1, 5, 6], bike: [0, 1, 2, 1, 3, 6, 5] }

/** Whether a fixed session beside this day would spoil a long run on it. */
function isBesideStrain(days: PlanDay[], { index }: PlanDay): boolean {
  const [eve, next] = [days[(index + 6) % 7]?.fixed ?? [], days[(index + 1) % 7]?.fixed ?? []]
  return (
    eve.some(({ sport }) => sport === 'strength') ||
    [...eve, ...next].some(({ sport, isHard }) => sport === 'run' && isHard)
  )
}

/** The day that holds most of a long session, beside the minutes that `taken` has on its day. A habit outranks that. */
function dayFor(
  { profile }: OnboardedState,
  days: PlanDay[],
  sport: 'run' | 'bike',
  wanted: number,
  taken?: { day: PlanDay | undefined; minutes: number },
): PlanDay | undefined {
  if (wanted === 0) return undefined
  const habit = sport === 'run' ? profile.longRunDay : profile.longRideDay
  return bestOf(days, (day) => {
    if (!day.allowsLong || day.free === 0 || day.fixed.some((each) => each.sport === sport)) return -Infinity
    if (habit === WEEKDAYS[day.index]) return Infinity
    const isShared = day === taken?.day
    const held = Math.min(wanted, day.free - (isShared ? taken.minutes : 0))
    const isSpoilt =
      isShared || (sport === 'run' && profile.fixedSessions.length > 0 && isBesideStrain(days, day))
    return held * (isSpoilt ? 0.7 : 1) + (SUITS[sport][day.index] ?? 0)
  })
}

export interface LongDays {
  run: PlanDay | undefined
  bike: PlanDay | undefined
}

/** The days for long sessions of these lengths. `first` has the better day where both want it. */
export function longDays(
  state: OnboardedState,
  days: PlanDay[],
  wanted: { run: number; bike: number },
  first: 'run' | 'bike' = state.profile.longRunDay ? 'run' : 'bike',
): LongDays {
  const second = first === 'run' ? 'bike' : 'run'
  const day = dayFor(state, days, first, wanted[first])
  const other = dayFor(state, days, second, wanted[second], { day, minutes: wanted[first] })
  return first === 'run' ? { run: day, bike: other } : { run: other, bike: day }
}
