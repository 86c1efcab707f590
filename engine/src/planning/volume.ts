import { addDays, formatDate } from '../calendar'
import { isFinished, SHORTEST_TRAINING_DAY_MIN, WEEKDAYS } from '../records'
import type { Day, OnboardedState, PlanWeek, Progress } from '../records'
import { formatMinutes } from '../units'
import { inWeek, sumOf } from './history'
import type { Trained } from './history'
import { isNormalWeek } from './season'
import type { WeekShape } from './season'

export const GROWTH = 1.1
export type Reference = Progress['reference']

function isDisrupted(state: OnboardedState, weekStart: Day): boolean {
  return new Set(inWeek([...state.daysOff, ...state.travelDays], weekStart).map(({ date }) => date)).size >= 2
}

/** A week that was small for a reason says nothing of what the athlete can do. Disruption that goes on does. */
function isReference(state: OnboardedState, week: PlanWeek): boolean {
  if (!isNormalWeek(week) || week.isPartial || week.isOutline) return false
  const end = addDays(week.weekStart, 6)
  const isIll = state.episodes.some(
    ({ start, recoveredOn }) => start <= end && (recoveredOn === null || recoveredOn > week.weekStart),
  )
  return !isIll && (!isDisrupted(state, week.weekStart) || isDisrupted(state, addDays(week.weekStart, -7)))
}

/** Minutes done, plus those that reductions and one day off took away, as far as the rest was done. */
function countedMinutes(state: OnboardedState, history: Trained[], weekStart: Day): number {
  const done = sumOf(inWeek(history, weekStart), ({ minutes }) => minutes)
  const awayByDay = new Map<Day, number>()
  let [asked, reduced] = [0, 0]
  for (const session of inWeek(state.sessions, weekStart)) {
    const left = session.status === 'removed' ? 0 : session.durationMin
    const taken = Math.max(0, session.prescribed.durationMin - left)
    const cause = isFinished(session) && taken === 0 ? undefined : session.reduction?.cause
    asked += left
    if (cause === 'dayOff' || cause === 'travel')
      awayByDay.set(session.date, (awayByDay.get(session.date) ?? 0) + taken)
    else reduced += taken
  }
  const credit = reduced + Math.max(0, ...awayByDay.values())
  return Math.round(done + credit * (asked === 0 ? 1 : Math.min(1, done / asked)))
}

/** The last normal week before `weekStart`, which the +10% cap refers to. */
export function referenceBefore(state: OnboardedState, history: Trained[], weekStart: Day): Reference {
  const week = state.weeks.findLast((each) => each.weekStart < weekStart && isReference(state, each))
  if (!week) return state.progress.reference
  return { weekStart: week.weekStart, minutes: countedMinutes(state, history, week.weekStart) }
}

export interface WeekSize {
  normalMinutes: number
  minutes: number
  reason: string
}

/** The draft refers to a week that is still under way. */
function trainedIn({ weeks }: OnboardedState, { weekStart, minutes }: NonNullable<Reference>): string {
  const week = `in the week of ${formatDate(weekStart)}`
  if (minutes === 0) return `recorded no training ${week}`
  const isOpen = weeks.some((each) => each.weekStart === weekStart && each.status !== 'past')
  return `${isOpen ? 'are on course for' : 'trained'} ${formatMinutes(minutes)} ${week}`
}

function normalSize(state: OnboardedState, capacity: number, reference: Reference): [number, string] {
  const { weeklyHours: hours, availability } = state.profile
  const asked = hours * 60
  const grown = reference ? Math.floor(reference.minutes * GROWTH) : Infinity
  const allowed = Math.max(grown, asked / 2)
  if (capacity < asked && capacity <= allowed) {
    const isEveryDay = WEEKDAYS.every((day) => (availability[day] ?? 0) >= SHORTEST_TRAINING_DAY_MIN)
    const days = `Your available days${isEveryDay ? ', with one kept for rest,' : ''}`
    return [capacity, `${days} hold ${formatMinutes(capacity)} of the ${hours} hours you asked for.`]
  }
  if (!reference || allowed >= asked) return [asked, `A full week at your ${hours} hours.`]
  const last = trainedIn(state, reference)
  return grown < allowed
    ? [allowed, `You ${last}, so the plan restarts at half your hours and builds from there.`]
    : [allowed, `You ${last}, and the plan grows by 10% at most.`]
}

/** `cappedAt` is the size of a normal week where recent training holds it under the athlete's hours. */
function reasonForShare({ phase, share }: WeekShape, cappedAt: number | null): string {
  const whole =
    cappedAt === null ? 'a normal week' : `the ${formatMinutes(cappedAt)} that your recent training supports`
  const percent = `${Math.round(share * 100)}% of ${whole}`
  if (share === 0 && phase === 'recovery')
    return 'Your race is behind you: set a new goal or start off-season.'
  if (phase === 'recovery') return 'Rest first, then only gentle sessions while you recover from your race.'
  if (phase === 'race') return 'Race week holds only short sessions, so that you start fresh.'
  if (phase === 'taper') return `The taper cuts this week to ${percent}, and keeps some pace in your legs.`
  if (phase === 'offseason') return `The easy week of this wave, at ${percent}.`
  return `A deload at ${percent}${cappedAt === null ? ', to let the last weeks’ training sink in' : ''}.`
}

/** `capacity` is the minutes that the athlete's days hold with one of them kept for rest. */
export function weekSize(
  state: OnboardedState,
  shape: WeekShape,
  capacity: number,
  reference: Reference,
): WeekSize {
  const [normalMinutes, reason] = normalSize(state, capacity, reference)
  const minutes = Math.round(normalMinutes * shape.share)
  const cappedAt = normalMinutes < Math.min(capacity, state.profile.weeklyHours * 60) ? normalMinutes : null
  return { normalMinutes, minutes, reason: isNormalWeek(shape) ? reason : reasonForShare(shape, cappedAt) }
}
