import { isTriathlon } from '../records'
import type { Course, CourseLeg, Distance, OnboardedState, Units } from '../records'
import { formatDistance, formatElevation, formatPace, formatTemperature, formatTime } from '../units'
import { climbingLeg, courseMetres, hillsOf } from './course'
import type { Hill } from './course'
import { heatSeconds } from './heat'
import { formatLegPace } from './legs'
import type { LegPlan } from './legs'
import { pacingOf } from './pacing'
import { totalOf } from './prediction'

export interface Tactic {
  title: string
  text: string
}

export const COURSE_TOPIC = 'The course'
/** Metres of climbing per km from which a course counts as hilly. */
const HILLY = 10
const CLIMBS_NAMED = 3
/** The most power for a moment on a climb, in percent of FTP. */
const CLIMB_PERCENT: Partial<Record<Distance, number>> = { half_ironman: 90, full_ironman: 80 }
const WARM_FROM_C = 20

function describeTotalClimb({ goal }: OnboardedState, units: Units): string {
  const { distance, courseElevationM: climb } = goal
  const name = goal.courseName ?? 'Your course'
  if (climb === null)
    return `${name} has no elevation on record, so the plan takes it as flat. Add it in Edit race.`
  if (climb === 0) return `${name} is flat, so you can go by the splits all the way.`
  const advice =
    (1000 * climb) / courseMetres(distance, climbingLeg(distance)) >= HILLY
      ? 'That is hilly. The splits are averages: hold your effort, not your pace, and let the descents give time back.'
      : 'Hold your effort, not your pace, where the road rises.'
  return `${name} climbs ${formatElevation(climb, units)}${isTriathlon(distance) ? ', counted on the bike' : ''}. ${advice}`
}

function describeProfile(
  state: OnboardedState,
  plan: LegPlan,
  leg: CourseLeg,
  course: Course,
  units: Units,
): string {
  const { goal, profile } = state
  const { secondsAt, wattsOver } = pacingOf(state, plan, units)
  const describeHill = ({ fromM, toM, riseM }: Hill): string => {
    const pace = formatLegPace(leg, (1000 * (secondsAt(toM) - secondsAt(fromM))) / (toM - fromM), {
      ...profile,
      units,
    })
    const where = `From ${fromM === 0 ? 'the start' : formatDistance(fromM, units)} to ${formatDistance(toM, units)}`
    const size = `${formatElevation(Math.abs(riseM), units)} at ${((100 * Math.abs(riseM)) / (toM - fromM)).toFixed(1)}%`
    if (riseM < 0)
      return `${where} it drops ${size}: ${leg === 'run' ? `let it carry you to ${pace}, and no faster` : 'ease off, and eat before it starts'}.`
    const watts = wattsOver && profile.ftpW !== null ? `hold ${wattsOver(fromM, toM)} W and ` : ''
    return `${where} it climbs ${size}: ${watts}expect ${pace}.`
  }
  const hills = [
    ...hillsOf(course, leg, plan.distanceM, 1, CLIMBS_NAMED),
    ...hillsOf(course, leg, plan.distanceM, -1, 1),
  ]
  const name = isTriathlon(goal.distance) ? `The ${leg}` : (goal.courseName ?? 'Your course')
  return [
    `${name} climbs ${formatElevation(course.climbM, units)}${hills.length === 0 ? ', with no hill to plan for' : ' in all'}.`,
    ...hills.sort((a, b) => a.fromM - b.fromM).map(describeHill),
  ].join(' ')
}

function courseTactic(state: OnboardedState, legs: LegPlan[], units: Units): Tactic {
  const { goal, profile } = state
  const parts = goal.courses[climbingLeg(goal.distance)] ? [] : [describeTotalClimb(state, units)]
  for (const plan of legs) {
    if (plan.leg !== 'bike' && plan.leg !== 'run') continue
    const course = goal.courses[plan.leg]
    if (course) parts.push(describeProfile(state, plan, plan.leg, course, units))
    const percent = plan.leg === 'bike' && goal.courseElevationM ? CLIMB_PERCENT[goal.distance] : undefined
    const watts = percent && profile.ftpW ? ` (${Math.round((profile.ftpW * percent) / 100)} W)` : ''
    if (percent) parts.push(`Climb at no more than ${percent}% of your FTP${watts}.`)
  }
  if (Object.keys(goal.courses).length > 0) parts.push('The splits follow the hills at an even effort.')
  return { title: COURSE_TOPIC, text: parts.join(' ') }
}

function heatTactics({ goal }: OnboardedState, legs: LegPlan[], units: Units): Tactic[] {
  const { expectedTempC: tempC } = goal
  if (tempC === null || tempC < WARM_FROM_C) return []
  const run = legs[legs.length - 1] as LegPlan
  const lostSec = heatSeconds(tempC, run, totalOf(legs))
  const cost = `At ${formatTemperature(tempC, units)} the same effort takes about ${formatTime(lostSec)} longer on the run, or ${formatPace((1000 * lostSec) / run.distanceM, units)}.`
  const advice =
    'Ease off from the start if these paces feel hard, drink to thirst, and pour water over your head. Stop if you get dizzy, chilled or confused.'
  return [{ title: 'The heat', text: `${cost} ${advice}` }]
}

/** Advice on the course and the heat, as far as the athlete has given them. */
export function conditionTactics(state: OnboardedState, legs: LegPlan[], units: Units): Tactic[] {
  return [courseTactic(state, legs, units), ...heatTactics(state, legs, units)]
}
