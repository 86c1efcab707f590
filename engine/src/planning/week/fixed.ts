import { daysBetween, weekdayIndex } from '../../calendar'
import { FIXED_FAMILY } from '../../records'
import type { FixedSession, SessionTemplate, SingleStep, Zone } from '../../records'
import { entryOf, standing } from './entry'
import type { Entry } from './entry'
import { builtIn, EASY } from './week'
import type { Week } from './week'

const MOST_CLUB_WORK_MIN = 35
/** Of a main set, the part that is spent standing or shuffling between efforts. */
const BREAKS_SHARE = 0.3

/** The coach doesn't know a club's workout, so its steps only say how long and how hard. Half of a hard one is its main set. */
function templateFor({ sport, durationMin, name }: FixedSession, isHard: boolean): SessionTemplate {
  const step = (kind: SingleStep['kind'], zone: Zone, label: string, minutes: number): SingleStep => ({
    kind,
    zone,
    label,
    sec: minutes * 60,
  })
  const work = Math.min(MOST_CLUB_WORK_MIN, Math.round(durationMin / 2))
  const warmUp = Math.round((durationMin - work) * 0.6)
  const isGym = sport === 'strength' || sport === 'mobility'
  const zone = isHard ? 4 : sport === 'mobility' ? 1 : 2
  const breaks = Math.round(work * BREAKS_SHARE)
  const hard = [
    step('warmup', 2, 'Warm up', warmUp),
    { ...step('work', 4, 'The main set’s efforts', work - breaks), byEffort: true as const },
    step('rest', 1, 'Its breaks, in all', breaks),
    step('cooldown', 1, 'Cool down', durationMin - work - warmUp),
  ]
  return {
    ...(isGym ? EASY.run : EASY[sport]),
    id: `${FIXED_FAMILY}-${sport}-${zone}`,
    family: FIXED_FAMILY,
    familyName: name,
    name,
    sport,
    zone,
    durationMin,
    role: isGym ? sport : isHard ? 'quality' : 'easy',
    steps: isHard && !isGym ? hard : [step('work', zone, name, durationMin)],
    purpose: 'Your own weekly session. The rest of the week is planned around it.',
    feel: isHard
      ? 'Hard in the main set, with something left at the end.'
      : 'Easy enough to talk throughout.',
    tip: '',
    mistake: '',
  }
}

const templates = new WeakMap<FixedSession, SessionTemplate[]>()

function entryFor({ profile }: Week, fixed: FixedSession, day: number, mayBeHard: boolean): Entry {
  const both = templates.get(fixed) ?? [templateFor(fixed, false), templateFor(fixed, fixed.isHard)]
  templates.set(fixed, both)
  return Object.assign(standing(both[Number(mayBeHard)], profile, day, fixed.durationMin), { isChosen: true })
}

/** What the planner can't choose: races, the athlete's weekly sessions, and the days on either side of the week. */
export function placeFixed(week: Week, isLongRunNextMonday: boolean): void {
  const { row, profile, entries, neighbours } = week
  const { raceDate } = week.state.goal
  const raceDay = raceDate === null ? -1 : daysBetween(row.weekStart, raceDate)
  entries.push(...row.tuneUps.map((race) => entryOf(race, profile, row.weekStart)))
  if (raceDay >= 0 && raceDay < 7) entries.push(standing(undefined, profile, raceDay, 0))
  for (const { index, fixed, allowsHard, allowsLong } of row.share > 0 ? row.days : [])
    for (const each of fixed)
      if (each.sport !== 'strength' || (allowsLong && row.phase !== 'race'))
        entries.push(entryFor(week, each, index, allowsHard && allowsLong && !row.isEasy))

  for (const { date, template } of week.memory.onSundays)
    if (date === week.dateOf(-1)) neighbours.push(standing(template, profile, -1, 0))
  for (const each of profile.fixedSessions)
    if (each.weekday === 'mon') neighbours.push(entryFor(week, each, 7, true))
  // A first part week and the next are laid out alike, so neither depends on the Sunday before it.
  if (row.isOpening && weekdayIndex(week.state.progress.startedOn ?? row.weekStart) > 0)
    neighbours.push(standing(builtIn('run-long-1'), profile, -1, 0))
  if (isLongRunNextMonday) neighbours.push(standing(builtIn('run-long-1'), profile, 7, 0))
}
