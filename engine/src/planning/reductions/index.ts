import { checkinOn, isEasedForCycle, returnStart, withReturnStages } from '../../athlete'
import { isFinished, sortRecords } from '../../records'
import type { Day, HealthEpisode, OnboardedState, PlannedSession, Reduction } from '../../records'
import { keptIfSame } from '../amounts'
import { sharesAfterReturn, shortenedAfterReturn } from './afterReturn'
import { isUnreduced, removed, redescribed, restored } from './outcome'
import { returnDays, returning, returnSession } from './returning'
import type { ReturnDay } from './returning'
import { scaled, scaleOf } from './scales'
import { travelling } from './travel'

export { redescribed, reshaped, restored } from './outcome'

function pauseOf({ kind, end }: HealthEpisode): Reduction {
  const note = end === null ? `Paused while you are ${kind}.` : 'Paused until your return to training begins.'
  return { cause: 'episode', note }
}

function returnDaySessions(
  state: OnboardedState,
  all: PlannedSession[],
  open: PlannedSession[],
  day: ReturnDay,
  isTravel: boolean,
): PlannedSession[] {
  const hasTrained = all.some(isFinished)
  const sessions = returning(open.map(restored), day, { hasTrained, isTravel }, state.profile)
  const isEmpty = !hasTrained && open.every(({ isOptional }) => isOptional)
  const added = isEmpty && returnSession(state, day, isTravel)
  if (!added) return sessions
  const old = all.find(({ id }) => id === added.id)
  return [
    ...sessions,
    old ? { ...added, pushedToWatch: old.pushedToWatch, pushedSteps: old.pushedSteps } : added,
  ]
}

/** What the athlete put on a day while a reduction already held there stands as they chose it. */
function unlessChosen(
  sessions: PlannedSession[],
  cause: Reduction['cause'],
  reduce: (others: PlannedSession[]) => PlannedSession[],
): PlannedSession[] {
  const chosen = sessions.filter(({ chosenDespite }) => chosenDespite?.includes(cause))
  return [...chosen, ...reduce(sessions.filter((session) => !chosen.includes(session)))]
}

/** Travel and low readiness, where they hold on a day: the athlete's own choice overrules these and no others. */
export function reductionsOn(state: OnboardedState, date: Day): Pick<PlannedSession, 'chosenDespite'> {
  const scale = scaleOf(checkinOn(state, date), false)
  const chosenDespite = scale ? [scale.cause] : []
  if (state.travelDays.some((day) => day.date === date)) chosenDespite.push('travel')
  return chosenDespite.length > 0 ? { chosenDespite } : {}
}

/**
 * A day's unfinished sessions, or null when they already stand as prescribed. The first fact that applies wins. `share`
 * is the part of its minutes that a day after a return keeps.
 */
function derive(
  state: OnboardedState,
  date: Day,
  all: PlannedSession[],
  returnDay?: ReturnDay,
  share = 1,
): PlannedSession[] | null {
  const isOff = state.daysOff.some((day) => day.date === date)
  const isTravel = state.travelDays.some((day) => day.date === date)
  const pausedBy = state.episodes.find((each) => each.start <= date && date < (returnStart(each) ?? '9'))
  const unfinished = all.filter((session) => !isFinished(session))
  // A return's own session is made afresh from the facts, so it goes when they no longer call for it.
  const open = unfinished.filter(({ origin }) => origin !== 'return')

  if (isOff) {
    const isEmptyReturnDay = returnDay && !pausedBy && open.length === 0
    const sessions = isEmptyReturnDay
      ? returnDaySessions(state, all, open, returnDay, isTravel)
      : open.map(restored)
    return sessions.map((session) => removed(session, { cause: 'dayOff', note: 'Removed for your day off.' }))
  }
  if (pausedBy)
    return open.map((session) => ({ ...restored(session), status: 'paused', reduction: pauseOf(pausedBy) }))
  if (returnDay) return returnDaySessions(state, all, open, returnDay, isTravel)

  const scale = scaleOf(checkinOn(state, date), isEasedForCycle(state.profile, date))
  const isPlain = !scale && !isTravel && share === 1
  if (isPlain && open.length === unfinished.length && open.every(isUnreduced)) return null
  let sessions = open.map(restored)
  if (share < 1 && !isTravel)
    sessions = sessions.map((each) => shortenedAfterReturn(each, share, state.profile))
  if (isTravel)
    sessions = unlessChosen(sessions, 'travel', (others) =>
      travelling(others, all.some(isFinished), state.profile),
    )
  return scale
    ? unlessChosen(sessions, scale.cause, (others) => scaled(others, scale, state.profile))
    : sessions
}

/**
 * Derives each episode's stage, and each unfinished session from its prescription and the facts. Nothing else
 * reduces a session, so correcting a fact undoes what it caused.
 */
export function applyReductions(unstaged: OnboardedState, today: Day): OnboardedState {
  const state = withReturnStages(unstaged, today)
  const returns = returnDays(state, today)
  const shares = sharesAfterReturn(state, returns)

  // A day that passed without a session gains none afterwards, as when the athlete adds weekdays.
  const unseen = [...returns.keys()].filter((date) => date >= (state.asOf ?? today))
  const byDay = new Map<Day, PlannedSession[]>(unseen.map((date) => [date, []]))
  for (const each of state.sessions) byDay.set(each.date, [...(byDay.get(each.date) ?? []), each])

  let hasChanged = false
  for (const [date, all] of byDay) {
    if (all.length > 0 && all.every(isFinished)) continue
    const derived = derive(state, date, all, returns.get(date), shares.get(date))
    if (!derived) continue
    const next = [
      ...all.filter(isFinished),
      ...derived.map((session) => keptIfSame(all, redescribed(session, state.profile))),
    ]
    if (next.length === all.length && next.every((session) => all.includes(session))) continue
    byDay.set(date, next)
    hasChanged = true
  }
  return hasChanged ? { ...state, sessions: sortRecords('sessions', [...byDay.values()].flat()) } : state
}
