import { addDays, formatDay, FURTHEST_AHEAD_DAYS } from '../calendar'
import { raceSession, replan } from '../planning'
import { DISTANCE_NAMES, dropRecords, isTriathlon, isTuneUp, putRecords, Refusal } from '../records'
import type { Day, OnboardedState } from '../records'
import { ifLatest, requireOnboarded } from './context'
import type { Handler } from './context'
import { stampKey } from './stamps'

const MOST_TUNE_UPS = 20

function dateProblem({ goal, sessions, daysOff }: OnboardedState, date: Day, madeOn: Day): string | null {
  const day = formatDay(date)
  const other = sessions.find((session) => isTuneUp(session) && session.date === date)
  if (date < madeOn) return `${day} is in the past. A race that you have run goes under Results.`
  if (goal.raceDate !== null && date >= goal.raceDate)
    return `A tune-up comes before your goal race, which is on ${formatDay(goal.raceDate)}.`
  if (date > addDays(madeOn, FURTHEST_AHEAD_DAYS))
    return `${day} is over two years away. Add the race when it is nearer.`
  if (other) return `${day} already has ${other.name}.`
  return daysOff.some((off) => off.date === date) ? `${day} is a day off. Undo that first.` : null
}

export const tuneUpAdded: Handler<'tuneUpAdded'> = (unchecked, { date, distance, name }, context) => {
  const state = requireOnboarded(unchecked)
  const problem = dateProblem(state, date, context.day)
  if (problem) throw new Refusal(problem, 'invalid', 'date')
  if (state.sessions.filter(isTuneUp).length >= MOST_TUNE_UPS)
    throw new Refusal(`A season can hold ${MOST_TUNE_UPS} tune-up races at most.`, 'conflict')
  const race = raceSession(state, distance, name || `Tune-up: ${DISTANCE_NAMES[distance]}`, {
    id: context.writeId,
    date,
    origin: 'athlete',
    isPinned: true,
    why: isTriathlon(distance)
      ? 'A race on the way to your goal, to rehearse pacing, fuelling and transitions.'
      : 'A race on the way to your goal. Its result updates your forecast and your paces.',
  })
  return replan(putRecords(state, 'sessions', race), context.today)
}

export const tuneUpRemoved: Handler<'tuneUpRemoved'> = (unchecked, { sessionId }, context) => {
  const current = requireOnboarded(unchecked)
  const key = stampKey('session', 'deleted', sessionId)
  const race = current.sessions.find((session) => session.id === sessionId && isTuneUp(session))
  if (!race && key in current.stamps) return current
  if (!race) throw new Refusal('That tune-up is no longer in your plan.', 'missing')
  if (race.status === 'done') throw new Refusal("A race that you have run can't be removed.", 'conflict')
  return ifLatest(current, key, context, (state) =>
    replan(
      dropRecords(state, 'sessions', (session) => session === race),
      context.today,
    ),
  )
}
