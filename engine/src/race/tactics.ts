import { isTriathlon } from '../records'
import type { Distance, OnboardedState, TriDistance, Units } from '../records'
import { formatDistance, formatMinutes, formatPace, formatTime, unitMetres } from '../units'
import { conditionTactics } from './conditions'
import type { Tactic } from './conditions'
import { TRIATHLONS } from './distances'
import { isNovice } from './experience'
import { formatLegPace, LEG_NAMES, paceOf } from './legs'
import type { LegPlan, RaceLegs } from './legs'
import { runPacing } from './pacing'
import { unbrokenRuns } from './recordedRuns'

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

const RIDING: Record<TriDistance, string> = {
  sprint: 'Build up to it over the first minutes, and spin lightly before T2.',
  olympic: 'Keep the power steady: every surge comes out of your run.',
  half_ironman: 'It should feel too easy for the first hour.',
  full_ironman: 'It should feel too easy for the first half. Let others go.',
}

function runText(state: OnboardedState, run: LegPlan, units: Units): string {
  const { distance, courses } = state.goal
  const { openingM, first, then } = runPacing(state, run, units)
  const level = courses.run ? ' on the level' : ''
  const start =
    openingM === 0
      ? `Run an even ${formatPace(then, units)}${level}. It will feel too easy at first, so don't go faster.`
      : `Run the first ${formatDistance(openingM, units)} at ${formatPace(first, units)}${level}, then settle at ${formatPace(then, units)}.`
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
    if (plan.leg === 'run') return runText(state, plan, units)
    if (plan.leg !== 'bike') return null
    const effort =
      state.profile.ftpW === null
        ? `Ride about ${pace}, by feel while your FTP is unknown`
        : `Ride at ${plan.watts} W${state.goal.courses.bike ? (race.powerNote ? ' at most' : ' on average') : ''}, about ${pace}`
    return [`${effort}.`, RIDING[distance], ...(race.powerNote ? [race.powerNote] : [])].join(' ')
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

/** Advice from the distance and what the athlete has said of the course and the weather. Nothing else is assumed. */
export function tacticsOf(state: OnboardedState, race: RaceLegs, units: Units): Tactic[] {
  const { distance } = state.goal
  const run = race.legs[race.legs.length - 1] as LegPlan
  const pacing = isTriathlon(distance)
    ? triathlonTactics(state, distance, race, units)
    : [{ title: 'The start', text: runText(state, run, units) }]
  const behind =
    'If you fall behind, hold your effort and let the lost time go. Chasing it costs more than it wins.'
  return [
    ...pacing,
    ...walkTactics(state, run),
    finishTactic(run, distance, units),
    ...conditionTactics(state, race.legs, units),
    { title: 'On a hard day', text: behind },
  ]
}
