import { withCourse, withoutCourse } from '../race'
import { courseLegSchema, Refusal } from '../records'
import type { AthleteState, OnboardedState } from '../records'
import { ifLatest, replanFor, requireOnboarded } from './context'
import type { Handler } from './context'
import { checkGoalSeen, checkRaceDate, checkTuneUps, RACE_FIELDS } from './goals'
import { stampKey } from './stamps'
import { targetChanged } from './target'

export function requireRace(unchecked: AthleteState, goalId?: string): OnboardedState {
  const state = requireOnboarded(unchecked)
  checkGoalSeen(state, goalId, 'change')
  if (state.goal.type !== 'race' || state.goal.status !== 'active')
    throw new Refusal('There is no race to edit. Set a race goal first.', 'conflict')
  return state
}

/** It takes the target too, so that any of the outlook's options for the goal is one write. */
export const raceEdited: Handler<'raceEdited'> = (unchecked, payload, context) => {
  let state = requireRace(unchecked, payload.goalId)
  const before = state.goal.raceDate
  if (payload.raceDate !== undefined && payload.raceDate !== before)
    checkTuneUps(state, checkRaceDate(payload.raceDate, context.day, 'raceDate'), 'raceDate')
  for (const field of RACE_FIELDS) {
    const value = payload[field] === '' ? null : payload[field]
    if (value === undefined) continue
    state = ifLatest(state, stampKey('race', field), context, (old) => ({
      ...old,
      goal: { ...old.goal, [field]: value },
    }))
  }
  if (state.goal.raceDate !== before) {
    // A race that was run on its old date still needs its recovery.
    const run = state.sessions.find(
      ({ isRace, date, status }) => isRace && date === before && status === 'done',
    )
    const lastRace = run ? { date: run.date, distance: state.goal.distance } : state.progress.lastRace
    state = replanFor({ ...state, progress: { ...state.progress, lastRace } }, context)
  }
  const { targetTimeSec, pinnedLegs } = payload
  return targetTimeSec === undefined ? state : targetChanged(state, { targetTimeSec, pinnedLegs }, context)
}

export const courseGiven: Handler<'courseGiven'> = (unchecked, { leg, course, goalId }, context) =>
  ifLatest(requireRace(unchecked, goalId), stampKey('course', leg), context, (state) => ({
    ...state,
    goal: withCourse(state.goal, leg, course),
  }))

export const courseRemoved: Handler<'courseRemoved'> = (unchecked, payload, context) =>
  (payload.leg ? [payload.leg] : courseLegSchema.options).reduce(
    (current, leg) =>
      ifLatest(current, stampKey('course', leg), context, (state) => ({
        ...state,
        goal: withoutCourse(state.goal, leg),
      })),
    requireRace(unchecked, payload.goalId),
  )
