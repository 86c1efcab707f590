import { weekdayIndex } from '../calendar'
import { DEFAULT_PACES, templateOf } from '../library'
import { isUnwellOn } from '../planning'
import { isRaceWeek, WALKED_ROLES } from '../race'
import { isEndurance } from '../records'
import type { Activity, EnduranceSport, OnboardedState, PlannedSession, Sample } from '../records'

const SHORTEST_SEC = 600
const HARDEST_STEADY_RPE = 6
/** A run of which this much was even was no interval session, whatever was planned. */
const MOSTLY = 0.7
/** Under this share of threshold speed is walking. */
const WALKING = 0.55
const OFF_THE_BIKE_MS = 30 * 60_000
/** The percent more speed, or on a bike power, that 1% more heart rate brings. The heart doesn't start from zero. */
const PER_HEARTBEAT: Record<EnduranceSport, number> = { swim: 0.7, bike: 1.8, run: 1.5 }

/** The seconds really swum: a pool's laps leave out the rests at the wall. */
function swimmingSec({ detail, durationSec }: Activity): number {
  const lengths = detail?.laps?.filter(({ metres }) => metres)
  return lengths?.length ? lengths.reduce((sum, { sec }) => sum + sec, 0) : durationSec
}

/** The speed or power of an activity's steady part, with its heart rate. One with only its totals counts whole. */
function steadyPart(activity: Activity): { output: number; avgHr: number | null } | null {
  const { sport, distanceM, durationSec, avgHr, detail } = activity
  if (sport === 'bike') return { output: detail?.avgPowerW ?? 0, avgHr }
  if (sport === 'swim') return { output: (distanceM ?? 0) / swimmingSec(activity), avgHr }
  const steady =
    detail?.steady === undefined ? { distanceM: distanceM ?? 0, timeSec: durationSec, avgHr } : detail.steady
  return steady && { output: steady.distanceM / steady.timeSec, avgHr: steady.avgHr }
}

function followsRide({ start, source }: Activity, week: Activity[]): boolean {
  return (
    source === 'import' &&
    week.some((ride) => {
      if (ride.sport !== 'bike' || ride.start > start) return false
      return Date.parse(start) - Date.parse(ride.start) - 1000 * ride.durationSec < OFF_THE_BIKE_MS
    })
  )
}

function isOrdinary(activity: Activity, session: PlannedSession | undefined): boolean {
  if (!session) return true
  if (session.isRace || (session.brickId !== null && activity.sport === 'run')) return false
  if (WALKED_ROLES.includes(templateOf(session)?.role)) return false
  return session.zone <= 2 || (activity.detail?.steady?.timeSec ?? 0) >= MOSTLY * activity.durationSec
}

/** What an activity adds to the trend. Intervals, race week, bricks, walks and sickness would only blur it. */
export function sampleOf(
  state: OnboardedState,
  activity: Activity,
  session: PlannedSession | undefined,
  week: Activity[],
): Sample | null {
  const { sport, date, rpe, durationSec, isLeftOut } = activity
  if (!isEndurance(sport)) return null
  const part = steadyPart(activity)
  if (!part?.output || isLeftOut || durationSec < SHORTEST_SEC || (rpe ?? 0) > HARDEST_STEADY_RPE) return null
  if (!isOrdinary(activity, session) || isUnwellOn(state, date) || isRaceWeek(state.goal, date)) return null
  const thresholdSpeed = 1000 / (state.profile.thresholdPaceSecPerKm ?? DEFAULT_PACES.thresholdPaceSecPerKm)
  if (sport === 'run' && (part.output < WALKING * thresholdSpeed || followsRide(activity, week))) return null

  // Drills and the walks between strides slow a session's totals.
  const hasDrills = session && templateOf(session)?.role === 'technique' && !activity.detail?.steady
  const kind = hasDrills ? `${sport} drills` : sport
  const level = (value: number): number => Math.round(1000 * Math.log(value))
  if (part.avgHr)
    return [
      weekdayIndex(date),
      `${kind} h${Math.min(2, session?.zone ?? 2)}`,
      level(part.output / part.avgHr ** PER_HEARTBEAT[sport]),
    ]
  return rpe === null ? null : [weekdayIndex(date), `${kind} e${rpe}`, level(part.output)]
}
