import { normalDayMinutes, rewordedAnalyses } from '../athlete'
import { putResult } from '../race'
import { isOnboarded, isSame, isTriathlon, PROFILE_DEFAULTS, putRecords, Refusal } from '../records'
import type { Day, OnboardedState, Payload, Profile, ProfileFields } from '../records'
import { FAMILIES } from '../library'
import { ifLatest, isSuperseded, replanFor, requireOnboarded, stamp } from './context'
import type { Handler } from './context'
import { newGoal, startGoal } from './goals'
import { checkHabits } from './habits'
import { offClosedDays } from './moves'
import { checkedDate } from './results'
import { stampKey } from './stamps'

/** The fields that the planner never reads. A change to any other plans the open sessions again. */
const OUTSIDE_THE_PLAN: (keyof ProfileFields)[] = [
  'timezone',
  'units',
  'cycleTracking',
  'lastPeriodStart',
  'cycleLength',
  'reducePremenstrual',
  'bikeKind',
  'thresholdHr',
  'maxHr',
  'prefersHeartRate',
]

function checkCycle(profile: Profile, day: Day, prefix: string): void {
  if (profile.lastPeriodStart !== null && profile.lastPeriodStart > day) {
    throw new Refusal('Your last period cannot start in the future.', 'invalid', `${prefix}lastPeriodStart`)
  }
  if (profile.cycleTracking && profile.lastPeriodStart === null) {
    throw new Refusal(
      'Cycle tracking needs the day your last period started.',
      'invalid',
      `${prefix}lastPeriodStart`,
    )
  }
}

export function checkHeartRates({ thresholdHr, maxHr }: Profile, field: string): void {
  if (thresholdHr && maxHr && thresholdHr >= maxHr) {
    const message = `Your threshold heart rate (${thresholdHr}) must be under your maximum (${maxHr}).`
    throw new Refusal(message, 'invalid', field)
  }
}

function given<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields
}

/** A write that switches tracking off also removes the cycle. */
function withCycle(profile: Profile, written: Partial<ProfileFields>): Profile {
  if (written.cycleTracking === false) return { ...profile, lastPeriodStart: null, cycleLength: null }
  return profile.cycleTracking ? { ...profile, cycleLength: profile.cycleLength ?? 28 } : profile
}

/** The stages of a return that is under way are shares of the new hours. */
function withReturnsResized(state: OnboardedState, before: Profile, today: Day): OnboardedState {
  const { weeklyHours, availability } = state.profile
  if (weeklyHours === before.weeklyHours && isSame(availability, before.availability)) return state
  const returning = state.episodes.filter(
    ({ normalDayMin, recoveredOn }) => normalDayMin !== null && recoveredOn === null,
  )
  return putRecords(
    state,
    'episodes',
    ...returning.map((episode) => ({ ...episode, normalDayMin: normalDayMinutes(state, today) })),
  )
}

export const onboarded: Handler<'onboarded'> = (state, payload, context) => {
  if (isOnboarded(state))
    throw new Refusal(
      'Your plan is already set up, and stays as it is. You can change it in Settings.',
      'conflict',
    )
  const profile = withCycle(
    {
      ...PROFILE_DEFAULTS,
      ...given(payload.profile),
      userId: state.user.id,
      favourites: [],
    },
    payload.profile,
  )
  checkCycle(profile, context.day, 'profile.')
  checkHabits(profile, 'profile.')
  checkHeartRates(profile, 'profile.thresholdHr')
  const goal = newGoal(state, payload.goal, context, 'goal.')
  if (isTriathlon(goal.distance) !== (profile.sport === 'tri')) {
    const wanted = profile.sport === 'tri' ? 'triathlon' : 'running'
    throw new Refusal(`Choose a ${wanted} distance, or change your sport.`, 'invalid', 'goal.distance')
  }
  return ifLatest(state, stampKey('goal'), context, () => {
    const progress = { ...state.progress, startedOn: context.today }
    let next: OnboardedState = { ...state, profile, goal, progress }
    if (payload.recentResult) {
      next = putResult(next, {
        ...payload.recentResult,
        id: context.writeId,
        date: checkedDate(payload.recentResult.date ?? context.day, context, 'recentResult.date'),
        source: 'onboarding',
      })
    }
    const thresholdPaceSecPerKm = profile.thresholdPaceSecPerKm ?? next.profile.thresholdPaceSecPerKm
    return startGoal({ ...next, profile: { ...next.profile, thresholdPaceSecPerKm } }, goal, context.today)
  })
}

/** Each field is its own record for last-write-wins, so two devices can change different settings. */
export const profileChanged: Handler<'profileChanged'> = (unchecked, payload, context) => {
  let state = requireOnboarded(unchecked)
  if (payload.sport && (payload.sport === 'tri') !== isTriathlon(state.goal.distance)) {
    throw new Refusal('To change your sport, set a new goal in that sport.', 'invalid', 'sport')
  }
  const fields = (Object.keys(given(payload)) as (keyof Payload<'profileChanged'>)[]).filter(
    (field) => !isSuperseded(state, stampKey('profile', field), context),
  )
  const written = Object.fromEntries(fields.map((field) => [field, payload[field]]))
  const profile = withCycle({ ...state.profile, ...written }, written)
  checkCycle(profile, context.today, '')
  checkHabits(profile)
  const pulseField = fields.find((field) => field === 'thresholdHr' || field === 'maxHr')
  if (pulseField) checkHeartRates(profile, pulseField)
  for (const field of fields) state = stamp(state, stampKey('profile', field), context)
  const before = state.profile
  const longestRunOn = profile.longestRunMin === before.longestRunMin ? undefined : context.day
  state = { ...state, profile, ...(longestRunOn && { progress: { ...state.progress, longestRunOn } }) }
  if (fields.includes('units') || fields.includes('pool'))
    state = { ...state, analyses: rewordedAnalyses(state) }
  if (fields.every((field) => OUTSIDE_THE_PLAN.includes(field))) return state
  return withReturnsResized(
    replanFor(offClosedDays(state, before, context.today), context),
    before,
    context.today,
  )
}

function favouriteWrite(isFavourite: boolean): Handler<'favouriteAdded'> & Handler<'favouriteRemoved'> {
  return (unchecked, { familyId }, context) => {
    if (!FAMILIES.has(familyId)) throw new Refusal('The library has no such session family.', 'missing')
    return ifLatest(requireOnboarded(unchecked), stampKey('favourite', familyId), context, (state) => {
      const others = state.profile.favourites.filter((id) => id !== familyId)
      return {
        ...state,
        profile: { ...state.profile, favourites: isFavourite ? [...others, familyId] : others },
      }
    })
  }
}

export const favouriteAdded = favouriteWrite(true)
export const favouriteRemoved = favouriteWrite(false)
