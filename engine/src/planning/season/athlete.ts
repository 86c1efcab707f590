import { mondayOf, sevenDaysFrom, weekdayIndex } from '../../calendar'
import { MIDDLING_PACES } from '../../library'
import { isNovice } from '../../race'
import { ENDURANCE_SPORTS } from '../../records'
import type { Day, EnduranceSport, OnboardedState, Profile } from '../../records'
import { clamp, downToFive, durationOf, upToFive } from '../amounts'
import { startsAsLearner } from '../experience'
import { availableMinutes, capacityOf, longDayOf, usualDays } from './days'
import type { PlanDay } from './days'
import { capsOf, demandsOf, easySpeed, FOUR_RUNS_FROM_MIN } from './demands'
import { GREATEST_LONG_RUN_SHARE, isLongCourse, usualLongRunShare } from './demands'
import type { BySport, Demands } from './demands'

export const LEAST_STRENGTH_MIN = 20
const SMALLEST_FIRST_WEEK = 120
const WEAKEST_SPORT_BONUS = 0.04
const OFFSEASON_PEAK = 0.7

/** What holds for the whole season, and is worked out once. */
export class Athlete {
  readonly profile: Profile
  readonly isTri: boolean
  readonly startedOn: Day
  /** The weekday of the plan's first day with time, which always gets a session. */
  readonly firstDay: number
  readonly days: PlanDay[]
  readonly capacity: number
  readonly firstWeekMin: number
  readonly demands: Demands
  readonly caps: BySport
  readonly shares: BySport
  /** The season's longest sessions where the weeks allow them, and the first where the athlete stated none. */
  readonly peak: BySport
  readonly assumed: BySport
  readonly runDay: PlanDay | undefined
  readonly rideDay: PlanDay | undefined

  constructor(
    readonly state: OnboardedState,
    readonly today: Day,
  ) {
    const profile = (this.profile = state.profile)
    this.isTri = profile.sport === 'tri'
    this.startedOn = state.progress.startedOn ?? state.goal.startedOn
    const first = sevenDaysFrom(this.startedOn).find((day) => availableMinutes(profile, day) > 0)
    this.firstDay = weekdayIndex(first ?? mondayOf(today))
    this.days = usualDays(profile)
    this.capacity = capacityOf(this.days)
    const grown = Math.floor((profile.currentWeeklyMin ?? Infinity) * 1.1 + 1e-9)
    this.firstWeekMin = Math.min(profile.weeklyHours * 60, Math.max(SMALLEST_FIRST_WEEK, grown))
    this.demands = demandsOf(state)
    this.caps = capsOf(state)
    this.shares = this.isTri ? triathlonShares(state) : { run: 1, bike: 0, swim: 0 }
    this.assumed = assumedOf(this)
    const { run, bike, swim } = peakOf(this)
    const habitDay = profile.longRunDay ? longDayOf(profile, this.days, 'run', run) : undefined
    this.rideDay = longDayOf(profile, this.days, 'bike', bike, [habitDay, run])
    this.runDay = longDayOf(profile, this.days, 'run', run, [this.rideDay, bike])
    const most = Math.max(...this.days.map(({ free }) => free))
    this.peak = {
      run: Math.min(run, downToFive(this.isTri && !habitDay ? most : (this.runDay?.free ?? 0))),
      bike: Math.min(bike, downToFive(this.rideDay?.free ?? 0)),
      swim: Math.min(swim, most),
    }
  }
}

/** The sport in which a triathlete is a learner, or clearly furthest behind a middling one, gets a little more. */
function triathlonShares(state: OnboardedState): BySport {
  const { thresholdPaceSecPerKm: pace, ftpW, cssSecPer100m: css, weightKg } = state.profile
  const speeds = {
    run: startsAsLearner(state, 'run') ? 0.2 : MIDDLING_PACES.thresholdPaceSecPerKm / (pace ?? NaN),
    // A rider's speed goes with about the square root of their power for their weight.
    bike: Math.sqrt(((ftpW ?? NaN) / MIDDLING_PACES.ftpW) * (75 / (weightKg ?? 75))),
    swim: startsAsLearner(state, 'swim') ? 0.1 : MIDDLING_PACES.cssSecPer100m / (css ?? NaN),
  }
  const [weakest, next] = ENDURANCE_SPORTS.filter((each) => speeds[each]).sort(
    (a, b) => speeds[a] - speeds[b],
  )
  const isClear = weakest && speeds[weakest] < (next ? speeds[next] * 0.95 : 0.5)
  const [swim, bike] = isLongCourse(state.goal.distance) ? [0.17, 0.53] : [0.25, 0.45]
  const shift = (sport: EnduranceSport): number =>
    (isClear ? (sport === weakest ? 1 : -0.5) : 0) * WEAKEST_SPORT_BONUS
  return { run: 0.3 + shift('run'), bike: bike + shift('bike'), swim: swim + shift('swim') }
}

/** The race's demands: less where the hours can't hold them, and more for those who have hours to spare. */
function peakOf({ state, profile, isTri, capacity, demands, caps, shares }: Athlete): BySport {
  const { distance, raceDate } = state.goal
  const hours = Math.min(capacity, profile.weeklyHours * 60)
  const elsewhere = durationOf(profile.fixedSessions.filter(({ sport }) => !shares[sport as EnduranceSport]))
  const minutes = hours - elsewhere - (profile.strength ? LEAST_STRENGTH_MIN : 0)
  const ratio = isTri ? hours / (demands.leastHours * 60) : 1
  const season = raceDate === null ? OFFSEASON_PEAK : 1
  const scale = Math.min(ratio, Math.sqrt(ratio), 1.25) * season
  const running = minutes * shares.run * 0.93
  const usual = running * usualLongRunShare(distance, running >= FOUR_RUNS_FROM_MIN) * season
  const needed = Math.min(
    upToFive(demands.run.minutes * Math.min(season, scale)),
    minutes * GREATEST_LONG_RUN_SHARE,
  )
  const peak = (sport: 'bike' | 'swim', margin: number, part: number): number =>
    Math.min(
      caps[sport],
      Math.max((demands[sport]?.minutes ?? 0) * margin * scale, minutes * shares[sport] * part),
    )
  return {
    run: Math.min(caps.run, downToFive(Math.max(needed, usual, running * 0.3))),
    bike: upToFive(peak('bike', 1, 0.48)),
    swim: Math.ceil(peak('swim', 1.08, 0.38)),
  }
}

function assumedOf({ state, profile, today, capacity, firstWeekMin, shares }: Athlete): BySport {
  const { longestRunMin, longestSwimM, cssSecPer100m } = profile
  const [week, novice] = [Math.min(capacity, firstWeekMin), isNovice(state, today)]
  const isGuessed = longestRunMin === null && !startsAsLearner(state, 'run')
  const swimM =
    longestSwimM === null ? (cssSecPer100m ? 2000 : 1200) : Math.min(2500, longestSwimM * 1.5 + 400)
  return {
    run: isGuessed ? Math.min(week * 0.3, novice ? 40 : 100) : 0,
    bike: clamp(week * (shares.bike || 0.4) * (novice ? 0.35 : 0.5), 60, novice ? 120 : 180),
    swim: startsAsLearner(state, 'swim') ? 0 : swimM / easySpeed('swim', profile),
  }
}
