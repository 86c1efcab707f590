import { formatDay } from '@coach/engine/calendar'
import { flattenSteps, isRepeat, templateOf } from '@coach/engine/library'
import { formatLegPace, LEG_NAMES, racePlan } from '@coach/engine/race'
import type { SportLeg } from '@coach/engine/race'
import { DISTANCE_NAMES, isTriathlon, Refusal } from '@coach/engine/records'
import type { OnboardedState, PlannedSession, Sport, Step } from '@coach/engine/records'
import { formatDistance, formatTime } from '@coach/engine/units'
import {
  formatStepAmount,
  formatStepTarget,
  poolMetres,
  raceTarget,
  sessionSteps,
} from '@coach/engine/workout'
import type { Display } from '@coach/engine/workout'
import type { WatchNode, WatchStep, WatchWorkout } from './encode'

function watchSteps(steps: Step[], sport: Sport, display: Display): WatchNode[] {
  return steps.map((step) => {
    if (isRepeat(step)) return { repeat: step.repeat, steps: watchSteps(step.steps, sport, display) }
    const { label, kind, sec, m, reps, target } = step
    // A name is cut short and felt effort has no field, so the notes say it all in words.
    const words = [label, formatStepAmount(step, sport, display), formatStepTarget(step, sport, display)]
    const metres = m !== undefined && (step.sport ?? sport) === 'swim' ? poolMetres(m, display.pool) : m
    return { name: label, notes: words.filter(Boolean).join('. '), kind, sec, m: metres, reps, target }
  })
}

function watchSport(session: PlannedSession, steps: Step[]): WatchWorkout['sport'] {
  if (templateOf(session)?.role === 'walk') return 'walk'
  if (session.sport !== 'swim') return session.sport
  const isOpenWater = templateOf(session)?.equipment.includes('open_water')
  return isOpenWater && flattenSteps(steps).every(({ m }) => m === undefined) ? 'openWater' : 'pool'
}

export function sessionWorkout(state: OnboardedState, session: PlannedSession): WatchWorkout {
  const steps = sessionSteps(state, session)
  const sport = watchSport(session, steps)
  return {
    key: session.id,
    // The day comes first, to tell a week's workouts apart in the watch's list.
    name: `${formatDay(session.date).split(' ', 2).join(' ')} ${session.name}`,
    sport,
    pool: sport === 'pool' ? state.profile.pool : undefined,
    steps: watchSteps(steps, session.sport, state.profile),
  }
}

/** One step a split. A triathlon has one workout a leg, as a watch runs a workout in one sport. */
export function raceWorkout(state: OnboardedState, asked: SportLeg | undefined): WatchWorkout {
  const { goal, profile } = state
  const isTri = isTriathlon(goal.distance)
  if (isTri && !asked)
    throw new Refusal('A triathlon has one file a leg. Choose swim, bike or run.', 'invalid', 'leg')
  const leg = asked ?? 'run'
  if (!isTri && leg !== 'run') throw new Refusal(`A running race has no ${leg} leg.`, 'invalid', 'leg')

  const { splits, fueling } = racePlan(state)
  const steps = splits
    .filter((split) => split.leg === leg)
    .map(({ km, distanceM, timeSec, elapsedSec, paceSec, watts }, index): WatchStep => {
      const mark = leg === 'swim' ? `${Math.round(km * 1000)} m` : formatDistance(km * 1000, profile.units)
      // A feed that falls due in the transition goes with the leg's first split.
      const fromSec = index === 0 ? 0 : elapsedSec - timeSec
      const feeds = fueling.filter(
        (feed) => feed.leg === leg && feed.minute * 60 > fromSec && feed.minute * 60 <= elapsedSec,
      )
      const words = [
        `${formatLegPace(leg, paceSec, profile)}, ${formatTime(elapsedSec)} on the race clock at ${mark}`,
        ...new Set(feeds.map(({ item }) => item)),
      ]
      const target = leg === 'bike' && profile.ftpW === null ? undefined : raceTarget(leg, paceSec, watts)
      return { name: `To ${mark}`, notes: words.join('. '), kind: 'work', m: distanceM, target }
    })
  const race = goal.courseName || DISTANCE_NAMES[goal.distance]
  return {
    key: `${goal.userId}-${goal.id}-${leg}`,
    name: isTri ? `${LEG_NAMES[leg]}: ${race}` : race,
    sport: leg === 'swim' ? 'openWater' : leg,
    steps,
  }
}
