import { addDays, daysBetween, weekdayIndex } from '../../calendar'
import { WEEKDAYS } from '../../records'
import type { Day, FixedSession, OnboardedState, SessionTemplate, SingleStep, Zone } from '../../records'
import { entryFor, entryOf } from './board'
import type { Board, Entry } from './board'
import { builtIn } from './brief'
import type { Brief } from './brief'

export const FIXED_FAMILY = 'weekly'
/** Of a hard club session, about this much is warm-up, cool-down and talk. */
const CLUB_FRAME = { share: 0.5, mostWorkMin: 35 }

/** The coach doesn't know a club's workout, so its steps only say how long and how hard, by effort. */
function fixedTemplate({ sport, durationMin, name }: FixedSession, isHard: boolean): SessionTemplate {
  const step = (kind: SingleStep['kind'], zone: Zone, label: string, minutes: number): SingleStep => ({
    kind,
    zone,
    label,
    sec: minutes * 60,
    ...(kind === 'work' && isHard && { byEffort: true }),
  })
  const work = Math.min(CLUB_FRAME.mostWorkMin, Math.round(durationMin * CLUB_FRAME.share))
  const warmUp = Math.round((durationMin - work) * 0.6)
  const isGym = sport === 'strength' || sport === 'mobility'
  const zone = isHard ? 4 : sport === 'mobility' ? 1 : 2
  return {
    ...builtIn('run-easy-1'),
    id: `${FIXED_FAMILY}-${sport}-${zone}`,
    family: FIXED_FAMILY,
    familyName: name,
    name,
    sport,
    zone,
    durationMin,
    role: isGym ? sport : isHard ? 'quality' : 'easy',
    steps:
      isHard && !isGym
        ? [
            step('warmup', 2, 'Warm up', warmUp),
            step('work', 4, 'The main set', work),
            step('cooldown', 1, 'Cool down', durationMin - work - warmUp),
          ]
        : [step('work', zone, name, durationMin)],
    purpose: 'Your own weekly session. The rest of the week is planned around it.',
    feel: isHard
      ? 'Hard in the main set, with something left at the end.'
      : 'Easy enough to talk throughout.',
    tip: '',
    mistake: '',
    equipment: sport === 'swim' ? ['pool'] : sport === 'bike' ? ['bike'] : [],
  }
}

const fixedTemplates = new WeakMap<FixedSession, SessionTemplate[]>()

function fixedEntry(
  { profile }: OnboardedState,
  fixed: FixedSession,
  day: number,
  mayBeHard: boolean,
): Entry {
  const both =
    fixedTemplates.get(fixed) ?? [false, fixed.isHard].map((isHard) => fixedTemplate(fixed, isHard))
  fixedTemplates.set(fixed, both)
  return { ...entryFor(both[Number(mayBeHard)], profile, day, fixed.durationMin), isChosen: true }
}

/** A week that holds only what the planner can't choose: races, the athlete's weekly sessions, and the days around it. */
export function boardFor({ state, row, memory }: Brief, nextLongRun: Day | undefined): Board {
  const { profile, goal } = state
  const { weekStart } = row
  const entries = row.tuneUps.map((race) => entryOf(race, profile, weekStart, race.prescribed))
  const raceDay = goal.raceDate === null ? -1 : daysBetween(weekStart, goal.raceDate)
  if (raceDay >= 0 && raceDay < 7) entries.push(entryFor(undefined, profile, raceDay, 0))
  for (const day of row.share > 0 ? row.days : []) {
    for (const fixed of day.fixed) {
      if (fixed.sport === 'strength' && (row.phase === 'race' || !day.allowsLong)) continue
      entries.push(fixedEntry(state, fixed, day.index, day.allowsHard && !row.isEasy))
    }
  }
  const sunday = memory.sunday.date === addDays(weekStart, -1) ? memory.sunday.templates : []
  const neighbours = [
    ...sunday.map((template) => entryFor(template, profile, -1, 0)),
    ...profile.fixedSessions
      .filter(({ weekday }) => weekday === WEEKDAYS[0])
      .map((fixed) => fixedEntry(state, fixed, 7, true)),
  ]
  if (nextLongRun && weekdayIndex(nextLongRun) === 0)
    neighbours.push(entryFor(builtIn('run-long-1'), profile, 7, 0))
  return { state, row, size: row.minutes, entries, neighbours, isFilled: false }
}
