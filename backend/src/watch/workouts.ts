import { formatDay } from '@coach/engine/calendar'
import { isRepeat, someStep, templateOf } from '@coach/engine/library'
import { formatLegPace, LEG_NAMES, racePlan } from '@coach/engine/race'
import type { SportLeg } from '@coach/engine/race'
import { DISTANCE_NAMES, isEndurance, isTriathlon, Refusal } from '@coach/engine/records'
import type { OnboardedState, PlannedSession, Profile, SingleStep, Step } from '@coach/engine/records'
import { formatDistance, formatTime } from '@coach/engine/units'
import {
  formatStepAmount,
  formatStepHeartRate,
  formatStepTarget,
  isAquaJog,
  poolMetres,
  raceTarget,
  sessionSteps,
} from '@coach/engine/workout'
import type { WatchNode, WatchStep, WatchWorkout } from './encode'
import { strokeOf } from './strokes'

/** Heart rate leads for those who prefer it, and for anyone whose only other range is felt effort. */
function watchTarget({ target, heartRate }: SingleStep, { prefersHeartRate }: Profile): WatchStep['target'] {
  return heartRate && (prefersHeartRate || target?.type === 'rpe')
    ? { type: 'heartRate', ...heartRate }
    : target
}

/** In a pool a watch times only rests. So time at the wall is a rest, and a timed swim ends on the lap button. */
function inPool(step: SingleStep, sent: WatchStep): WatchStep {
  if (step.sec === undefined) return { ...sent, ...strokeOf(step) }
  const isAtWall = step.kind === 'rest' || (step.zone === 1 && step.byEffort)
  return isAtWall
    ? { ...sent, kind: 'rest', target: undefined }
    : { ...sent, ...strokeOf(step), sec: undefined }
}

function watchSteps(
  steps: Step[],
  session: PlannedSession,
  as: WatchWorkout['sport'],
  profile: Profile,
): WatchNode[] {
  const { sport } = session
  return steps.map((step) => {
    if (isRepeat(step)) return { repeat: step.repeat, steps: watchSteps(step.steps, session, as, profile) }
    const { label, kind, sec, m, reps } = step
    // A name is cut short and a step has one target, so the notes say it all in words.
    const words = [
      label,
      formatStepAmount(step, sport, profile),
      formatStepTarget(step, sport, profile),
      formatStepHeartRate(step),
    ]
    const sent: WatchStep = {
      name: label,
      notes: words.filter(Boolean).join('. '),
      kind,
      sec,
      m: m !== undefined && (step.sport ?? sport) === 'swim' ? poolMetres(m, profile.pool) : m,
      reps,
      target: watchTarget(step, profile),
      isExercise: !isEndurance(sport) && kind !== 'rest',
    }
    return as === 'pool' ? inPool(step, sent) : sent
  })
}

function watchSport(session: PlannedSession, steps: Step[]): WatchWorkout['sport'] {
  const template = templateOf(session)
  if (template && isAquaJog(template)) return 'cardio'
  if (template?.role === 'walk') return 'walk'
  if (session.sport !== 'swim') return session.sport
  const isOpenWater = template?.equipment.includes('open_water')
  return isOpenWater && !someStep(steps, ({ m }) => m !== undefined) ? 'openWater' : 'pool'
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
    steps: watchSteps(steps, session, sport, state.profile),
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
