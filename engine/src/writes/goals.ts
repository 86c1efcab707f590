import { addDays, formatDay, FURTHEST_AHEAD_DAYS } from '../calendar'
import { replan } from '../planning'
import { isTriathlon, isTuneUp, Refusal } from '../records'
import type { AthleteState, Day, Goal, OnboardedState, Payload } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler, WriteContext } from './context'
import { stampKey } from './stamps'

export const RACE_FIELDS = ['raceDate', 'courseName', 'courseElevationM', 'expectedTempC'] as const

export function checkGoalSeen({ goal }: OnboardedState, goalId: string | undefined, what: string): void {
  if (goalId !== undefined && goalId !== goal.id)
    throw new Refusal(`That ${what} was for your previous goal, so it was not saved.`, 'conflict')
}

export function checkRaceDate(raceDate: Day | null | undefined, day: Day, field: string): Day {
  if (!raceDate) throw new Refusal('Choose the date of your race.', 'invalid', field)
  if (raceDate < day)
    throw new Refusal('The race date is in the past. Choose a day to come.', 'invalid', field)
  if (raceDate > addDays(day, FURTHEST_AHEAD_DAYS)) {
    throw new Refusal(
      'The race date is over two years away. Choose off-season until it is nearer.',
      'invalid',
      field,
    )
  }
  return raceDate
}

export function checkTuneUps(state: AthleteState, raceDate: Day, field: string): void {
  const tuneUp = state.sessions.find(
    (session) => isTuneUp(session) && session.date >= raceDate && session.status !== 'done',
  )
  if (tuneUp) {
    const when = `${tuneUp.name} is on ${formatDay(tuneUp.date)}`
    throw new Refusal(
      `${when}, and a tune-up comes before the goal race. Remove it first, or choose a later day.`,
      'invalid',
      field,
    )
  }
}

export function newGoal(
  state: AthleteState,
  fields: Payload<'goalStarted'>,
  context: WriteContext,
  prefix = '',
): Goal {
  const isRace = fields.type === 'race'
  const distance = fields.distance ?? (isRace ? undefined : state.goal?.distance)
  if (!distance) throw new Refusal('Choose a distance.', 'invalid', `${prefix}distance`)
  return {
    id: context.writeId,
    userId: state.user.id,
    type: fields.type,
    distance,
    startedOn: context.today,
    raceDate: isRace ? checkRaceDate(fields.raceDate, context.day, `${prefix}raceDate`) : null,
    courseName: (isRace && fields.courseName) || null,
    courseElevationM: isRace ? (fields.courseElevationM ?? null) : null,
    courses: {},
    expectedTempC: isRace ? (fields.expectedTempC ?? null) : null,
    targetTimeSec: isRace ? (fields.targetTimeSec ?? null) : null,
    pinnedLegs: {},
    verdict: null,
    status: 'active',
  }
}

export function startGoal(state: OnboardedState, goal: Goal, today: Day): OnboardedState {
  const sport = isTriathlon(goal.distance) ? 'tri' : 'run'
  const longRideDay = sport === 'tri' ? state.profile.longRideDay : null
  const race = state.sessions.find(({ isRace, date }) => isRace && date === state.goal.raceDate)
  const hasRaced = race && (race.status === 'done' || (race.status === 'planned' && race.date < today))
  const lastRace = hasRaced ? { date: race.date, distance: state.goal.distance } : state.progress.lastRace
  const progress = { ...state.progress, lastRace, timesPlanned: {} }
  return replan({ ...state, goal, progress, profile: { ...state.profile, sport, longRideDay } }, today)
}

export const goalStarted: Handler<'goalStarted'> = (unchecked, payload, context) => {
  const goal = newGoal(requireOnboarded(unchecked), payload, context)
  if (goal.raceDate !== null) checkTuneUps(unchecked, goal.raceDate, 'raceDate')
  return ifLatest(requireOnboarded(unchecked), stampKey('goal'), context, (state) => {
    // The new goal's fields date from this write, whenever those of the goal before were last changed.
    const keys = [stampKey('goal', 'target'), ...RACE_FIELDS.map((field) => stampKey('race', field))]
    const stamps = { ...state.stamps, ...Object.fromEntries(keys.map((key) => [key, context.at])) }
    return startGoal({ ...state, stamps }, goal, context.today)
  })
}

export const weekRecalculated: Handler<'weekRecalculated'> = (state, _payload, context) =>
  replan(requireOnboarded(state), context.today)
