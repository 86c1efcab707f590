import { heldEfforts } from '../athlete'
import { addDays, daysBetween, weeksBetween } from '../calendar'
import { FAMILIES } from '../library'
import { isNovice, monthsTrained } from '../race'
import { SPORTS } from '../records'
import type { Day, OnboardedState, PlannedSession, Progress, Role, SessionTemplate, Sport } from '../records'
import { firstRung, LADDERS, startsAsLearner } from './experience'
import type { LearnedSport } from './experience'
import type { Trained } from './history'

export type Levels = Progress['levels']

const DONE_WELL_SHARE = 0.85
const STRUGGLES_WITHIN_DAYS = 21
const NEVER = '1970-01-05'
/** Whoever does this long a session in one of these roles needs no ladder. */
const UNAIDED_MIN = 25
const UNAIDED_ROLES: Role[] = ['easy', 'long', 'quality', 'goalPace', 'test']

/** Holds the level of a sport's families that the athlete has not met yet. */
const sportKey = (sport: Sport): string => `sport:${sport}`
const ladderKey = (sport: LearnedSport): string => `${sport}-intro`
const isLearned = (sport: Sport): sport is LearnedSport => sport in LADDERS

function startingLevel(state: OnboardedState, sport: Sport): number {
  const { profile, progress } = state
  const day = progress.startedOn ?? state.goal.startedOn
  if (isNovice(state, day) || (isLearned(sport) && startsAsLearner(state, sport))) return 1
  // Someone whose only result is a test began as a novice.
  if (!state.efforts.some(({ source }) => source === 'onboarding' || source === 'entered'))
    return sport === 'run' ? 2 : 1
  const isSeasoned = (monthsTrained(state, day) ?? 0) >= 36
  if (sport === 'strength' || sport === 'mobility') return isSeasoned ? 2 : 1
  const hours = Math.min(profile.weeklyHours, (profile.currentWeeklyMin ?? Infinity) / 60)
  const hoursEach = hours / (profile.sport === 'tri' ? 1.5 : 1)
  return hoursEach >= 8 && isSeasoned ? 4 : hoursEach >= 5 || isSeasoned ? 3 : 2
}

/** The highest level of a template's family that the athlete has earned. Past the top of a ladder, they have left it. */
export function levelOf(levels: Levels, { family, sport }: SessionTemplate): number {
  return (levels[family] ?? levels[sportKey(sport)])?.level ?? 1
}

function lower(levels: Levels, sport: Sport, day: Day): void {
  for (const [key, { level }] of Object.entries(levels)) {
    const family = FAMILIES.get(key)
    if (key === sportKey(sport) || (family?.[0]?.sport === sport && level <= family.length))
      levels[key] = { level: Math.max(1, level - 1), changedOn: day }
  }
}

/** After a session that was done well: a step a week, and for a novice a fortnight except on a ladder. */
export function raise(levels: Levels, template: SessionTemplate, date: Day, novice: boolean): void {
  const { family, role } = template
  const top = (FAMILIES.get(family)?.length ?? 0) + (role === 'intro' ? 1 : 0)
  if (top < 2) return
  const { level, changedOn } = (levels[family] ??= {
    level: Math.min(top, levelOf(levels, template)),
    changedOn: addDays(date, -7),
  })
  const isDue = weeksBetween(changedOn, date) >= (novice && role !== 'intro' ? 2 : 1)
  if (isDue && level < top && template.level >= level) levels[family] = { level: level + 1, changedOn: date }
}

/** Felt effort beyond what the session's zone should bring. */
function wasVeryHard({ rpe }: Trained, { role, zone }: SessionTemplate): boolean {
  return rpe !== null && role !== 'test' && rpe >= (zone === 5 ? 10 : zone === 4 ? 9 : 8)
}

/** Imported laps tell whether the efforts were held. Without them, the minutes do. */
function wasDoneWell(
  state: OnboardedState,
  { isImported, minutes }: Trained,
  session: PlannedSession,
): boolean {
  return (
    (isImported ? heldEfforts(state, session) : undefined) ?? minutes >= session.durationMin * DONE_WELL_SHARE
  )
}

/**
 * Levels after the training before `until` and the illness before `illUntil`. They are replayed from the facts,
 * so undoing a completion undoes its effect. Each week of a lay-off costs a level too.
 */
export function levelsBefore(state: OnboardedState, history: Trained[], until: Day, illUntil: Day): Levels {
  const levels = { ...state.progress.levels }
  for (const sport of SPORTS) {
    levels[sportKey(sport)] ??= { level: startingLevel(state, sport), changedOn: NEVER }
    if (isLearned(sport) && startsAsLearner(state, sport))
      levels[ladderKey(sport)] ??= { level: firstRung(state, sport), changedOn: NEVER }
  }
  const from = state.progress.levelsUntil ?? NEVER
  const idleWeeks = state.weeks.filter(
    ({ restartShare = 1, weekStart }) => restartShare < 0.7 && weekStart < illUntil,
  )
  const setbacks = [
    ...state.episodes.map(({ start }) => start),
    ...idleWeeks.map(({ weekStart }) => weekStart),
  ]
  const events = [
    ...setbacks.filter((date) => date >= from && date < illUntil).map((date) => ({ date })),
    ...history.filter(({ date, template }) => template && date >= from && date < until),
  ].sort((a, b) => (a.date < b.date ? -1 : a.date > b.date ? 1 : 0))
  const novice = isNovice(state, until)
  const lastStruggle = new Map<Sport, Day>()

  for (const event of events as (Trained | { date: Day; template?: never })[]) {
    const { date } = event
    if (!event.template) {
      for (const sport of SPORTS) lower(levels, sport, date)
      continue
    }
    const { template, session, minutes } = event
    const { sport } = template
    if (wasVeryHard(event, template)) {
      const isSecond = daysBetween(lastStruggle.get(sport) ?? NEVER, date) <= STRUGGLES_WITHIN_DAYS
      if (isSecond) lower(levels, sport, date)
      lastStruggle.set(sport, isSecond ? NEVER : date)
    } else if (session?.reduction === null && wasDoneWell(state, event, session)) {
      raise(levels, template, date, novice)
      const isUnaided = event.isDone && minutes >= UNAIDED_MIN && UNAIDED_ROLES.includes(template.role)
      if (isUnaided && isLearned(sport) && session.prescribed.own === undefined && ladderKey(sport) in levels)
        levels[ladderKey(sport)] = { level: LADDERS[sport].length + 1, changedOn: date }
    }
  }
  return levels
}
