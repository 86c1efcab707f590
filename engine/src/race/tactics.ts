import { isTriathlon } from '../records'
import type { Distance, OnboardedState, TriDistance, Units } from '../records'
import { formatDistance, formatElevation, formatMinutes, formatPace, formatTime, unitMetres } from '../units'
import { runMetres, TRIATHLONS } from './distances'
import { unbrokenRuns } from './efforts'
import { isNovice } from './experience'
import { formatLegPace, LEG_NAMES, paceOf } from './legs'
import type { LegPlan, RaceLegs } from './legs'
import { openingOf, pacesOf } from './splits'

export interface Tactic {
  title: string
  text: string
}

/** Where the run is decided, as a share of it, and what to do from there. */
const FINISHES: Record<Distance, [number, string]> = {
  '5k': [0.8, 'give it everything that is left'],
  '10k': [0.8, 'lift the effort and pick off one runner at a time'],
  half: [0.76, 'speed up if your breathing is still under control'],
  marathon: [0.76, 'the race begins: hold your form, and speed up only if your legs offer it'],
  sprint: [0.8, 'give it everything that is left'],
  olympic: [0.8, 'lift the effort if your legs allow'],
  half_ironman: [0.76, 'race if you can, and otherwise keep your steps short and quick'],
  full_ironman: [0.71, 'think only as far as the next split, and keep eating'],
}

const RIDING: Record<TriDistance, { advice: string; climbPercent: number | null }> = {
  sprint: {
    advice: 'Build up to it over the first minutes, and spin lightly before T2.',
    climbPercent: null,
  },
  olympic: { advice: 'Keep the power steady: every surge comes out of your run.', climbPercent: null },
  half_ironman: { advice: 'It should feel too easy for the first hour.', climbPercent: 90 },
  full_ironman: { advice: 'It should feel too easy for the first half. Let others go.', climbPercent: 80 },
}

/** Metres of climbing per km from which a course counts as hilly. */
const HILLY = 10

function courseTactic({ goal, profile }: OnboardedState, units: Units): Tactic {
  const { distance, courseElevationM: climb } = goal
  const name = goal.courseName ?? 'Your course'
  const title = 'The course'
  if (climb === null) {
    return {
      title,
      text: `${name} has no elevation on record, so the plan takes it as flat. Add it in Edit race.`,
    }
  }
  if (climb === 0) return { title, text: `${name} is flat, so you can go by the splits all the way.` }
  const km = (isTriathlon(distance) ? TRIATHLONS[distance].metres.bike : runMetres(distance)) / 1000
  const parts = [
    `${name} climbs ${formatElevation(climb, units)}${isTriathlon(distance) ? ', counted on the bike' : ''}.`,
  ]
  parts.push(
    climb / km >= HILLY
      ? 'That is hilly. The splits are averages: hold your effort, not your pace, and let the descents give time back.'
      : 'Hold your effort, not your pace, where the road rises.',
  )
  const percent = isTriathlon(distance) ? RIDING[distance].climbPercent : null
  const watts = percent && profile.ftpW ? ` (${Math.round((profile.ftpW * percent) / 100)} W)` : ''
  if (percent) parts.push(`Climb at no more than ${percent}% of your FTP${watts}.`)
  return { title, text: parts.join(' ') }
}

function runText(run: LegPlan, distance: Distance, units: Units): string {
  const opening = openingOf(run, units)
  const { first, then } = pacesOf(run, opening)
  const start =
    opening.metres === 0
      ? `Run an even ${formatPace(then, units)}. It will feel too easy at first, so don't go faster.`
      : `Run the first ${formatDistance(opening.metres, units)} at ${formatPace(first, units)}, then settle at ${formatPace(then, units)}.`
  const walk = distance === 'full_ironman' ? ' Walk while you eat and drink.' : ''
  return `${start}${walk}`
}

/** A new runner gets round unbroken on a run of about this share of the race's time. */
const UNBROKEN_SHARE = 0.7
const LONGEST_NEEDED_MIN = 150

function walkTactics(state: OnboardedState, run: LegPlan): Tactic[] {
  if (!isNovice(state, state.asOf ?? state.goal.startedOn)) return []
  const runs = unbrokenRuns(state)
  const longest = Math.max(
    state.profile.longestRunMin ?? 0,
    ...runs.map(({ durationSec }) => durationSec / 60),
  )
  const needed = Math.min(LONGEST_NEEDED_MIN, Math.round((run.timeSec / 60) * UNBROKEN_SHARE))
  if (longest >= needed) return []
  const text = `Until you have run ${formatMinutes(needed)} without a break, plan to walk one minute in every five from the start. It costs less than walking late because you must.`
  return [{ title: 'Walk breaks', text }]
}

function finishTactic(run: LegPlan, distance: Distance, units: Units): Tactic {
  const [share, advice] = FINISHES[distance]
  const unit = unitMetres(units)
  // A whole mile is too coarse for the end of a 5K.
  const step = run.distanceM < 5 * unit ? unit / 2 : unit
  const mark = formatDistance(Math.round((run.distanceM * share) / step) * step, units)
  return {
    title: 'The finish',
    text: `From ${mark}${isTriathlon(distance) ? ' of the run' : ''}, ${advice}.`,
  }
}

function triathlonTactics(
  state: OnboardedState,
  distance: TriDistance,
  race: RaceLegs,
  units: Units,
): Tactic[] {
  const { t1Sec, t2Sec } = TRIATHLONS[distance]
  const textFor = (plan: LegPlan): string | null => {
    const pace = formatLegPace(plan.leg, paceOf(plan), { units, pool: state.profile.pool })
    if (plan.leg === 'swim')
      return `Start calmly, at the side if crowds unsettle you, then hold ${pace}. Sight often.`
    if (plan.leg === 'run') return runText(plan, distance, units)
    if (plan.leg !== 'bike') return null
    const effort =
      state.profile.ftpW === null
        ? `Ride about ${pace}, by feel while your FTP is unknown`
        : `Ride at ${plan.watts} W, about ${pace}`
    return [`${effort}.`, RIDING[distance].advice, ...(race.powerNote ? [race.powerNote] : [])].join(' ')
  }
  const transitions = `The plan allows ${formatTime(t1Sec)} for T1 and ${formatTime(t2Sec)} for T2. Lay out your kit in the order you need it, and walk the route to your place beforehand.`
  return [
    ...race.legs.flatMap((plan) => {
      const text = textFor(plan)
      return text ? [{ title: LEG_NAMES[plan.leg], text }] : []
    }),
    { title: 'Transitions', text: transitions },
  ]
}

/** Advice from the distance and the course's name and elevation, which are all that is known of it. */
export function tacticsOf(state: OnboardedState, race: RaceLegs, units: Units): Tactic[] {
  const { distance } = state.goal
  const run = race.legs[race.legs.length - 1] as LegPlan
  const pacing = isTriathlon(distance)
    ? triathlonTactics(state, distance, race, units)
    : [{ title: 'The start', text: runText(run, distance, units) }]
  const behind =
    'If you fall behind, hold your effort and let the lost time go. Chasing it costs more than it wins.'
  return [
    ...pacing,
    ...walkTactics(state, run),
    finishTactic(run, distance, units),
    courseTactic(state, units),
    { title: 'On a hard day', text: behind },
  ]
}
