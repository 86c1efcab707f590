import { addDays, daysBetween, weeksBetween } from '../calendar'
import { FAMILIES } from '../library'
import { SPORTS } from '../records'
import type { Day, OnboardedState, Progress, SessionTemplate, Sport } from '../records'
import { isNovice, monthsTrained } from './experience'
import type { Trained } from './history'

export type Levels = Progress['levels']

const DONE_WELL_SHARE = 0.85
const STRUGGLES_WITHIN_DAYS = 21
const NEVER = '1970-01-05'

/** Holds the level of a sport's families that the athlete has not met yet. */
const SPORT_KEYS = Object.fromEntries(SPORTS.map((sport) => [sport, `sport:${sport}`])) as Record<
  Sport,
  string
>

function startingLevel(state: OnboardedState, sport: Sport): number {
  const { profile, progress } = state
  const day = progress.startedOn ?? state.goal.startedOn
  if (isNovice(state, day)) return 1
  // Someone whose only result is a test began as a novice.
  if (!state.efforts.some(({ source }) => source === 'onboarding' || source === 'entered'))
    return sport === 'run' ? 2 : 1
  const isSeasoned = (monthsTrained(state, day) ?? 0) >= 36
  if (sport === 'strength' || sport === 'mobility') return isSeasoned ? 2 : 1
  const hoursEach = profile.weeklyHours / (profile.sport === 'tri' ? 1.5 : 1)
  return hoursEach >= 8 && isSeasoned ? 4 : hoursEach >= 5 || isSeasoned ? 3 : 2
}

export function levelOf(levels: Levels, template: SessionTemplate): number {
  const level = (levels[template.family] ?? levels[SPORT_KEYS[template.sport]])?.level ?? 1
  return Math.min(level, FAMILIES.get(template.family)?.length ?? 1)
}

function lower(levels: Levels, sport: Sport, day: Day): void {
  for (const [key, { level }] of Object.entries(levels)) {
    if (key === SPORT_KEYS[sport] || FAMILIES.get(key)?.[0]?.sport === sport) {
      levels[key] = { level: Math.max(1, level - 1), changedOn: day }
    }
  }
}

/** Felt effort beyond what the session's zone should bring. */
function wasVeryHard({ rpe, template }: Trained): boolean {
  if (rpe === null || !template || template.role === 'test') return false
  return rpe >= (template.zone === 5 ? 10 : template.zone === 4 ? 9 : 8)
}

function wasDoneWell(trained: Trained): boolean {
  const { session, minutes } = trained
  if (!session || session.reduction !== null || wasVeryHard(trained)) return false
  return minutes >= session.durationMin * DONE_WELL_SHARE
}

/**
 * Levels after the training before `until` and the illness before `illUntil`. They are replayed from the facts,
 * so undoing a completion undoes its effect.
 */
export function levelsBefore(state: OnboardedState, history: Trained[], until: Day, illUntil: Day): Levels {
  const levels = { ...state.progress.levels }
  for (const sport of SPORTS)
    levels[SPORT_KEYS[sport]] ??= { level: startingLevel(state, sport), changedOn: NEVER }
  const from = state.progress.levelsUntil ?? NEVER
  const trained = history.filter(({ date, template }) => template && date >= from && date < until)
  const illnesses = state.episodes.filter(({ start }) => start >= from && start < illUntil)
  const events = [
    ...trained.map((event) => ({ date: event.date, event })),
    ...illnesses.map(({ start }) => ({ date: start, event: undefined })),
  ].sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0))
  const weeksAtALevel = isNovice(state, until) ? 2 : 1
  const weekBeforeStart = addDays(state.progress.startedOn ?? NEVER, -7)
  const lastStruggle = new Map<Sport, Day>()

  for (const { date, event } of events) {
    if (!event?.template) {
      for (const sport of SPORTS) lower(levels, sport, date)
      continue
    }
    const { template } = event
    if (wasVeryHard(event)) {
      const isSecond = daysBetween(lastStruggle.get(template.sport) ?? NEVER, date) <= STRUGGLES_WITHIN_DAYS
      if (isSecond) lower(levels, template.sport, date)
      lastStruggle.set(template.sport, isSecond ? NEVER : date)
    } else if (wasDoneWell(event)) {
      const level = levelOf(levels, template)
      const isDue = weeksBetween(levels[template.family]?.changedOn ?? weekBeforeStart, date) >= weeksAtALevel
      const hasNext = level < (FAMILIES.get(template.family)?.length ?? 0)
      if (isDue && hasNext && template.level >= level)
        levels[template.family] = { level: level + 1, changedOn: date }
    }
  }
  return levels
}
