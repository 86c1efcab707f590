import { addDays, mondayOf, weekdayIndex, windowStart } from '../../calendar'
import { brokenLimits, FAMILIES, findTemplate, measureTemplate, templateOf } from '../../library'
import { equipmentOf } from '../../records'
import type {
  Day,
  Equipment,
  OnboardedState,
  Phase,
  Role,
  SessionTemplate,
  Sport,
  TemplatePhase,
} from '../../records'
import { minutesRange } from '../../workout'
import { trainingHistory } from '../history'
import { levelOf, levelsBefore } from '../levels'
import type { Levels } from '../levels'
import { basisOf } from '../season'
import type { SeasonWeek } from '../season'
import { allowsZone5 } from './limits'

/** What the season has held so far. */
export interface Memory {
  /** How often each template has been planned. */
  times: Map<string, number>
  /** The latest of each family, and of each `<sport>:<role>`, where goal pace in a long session counts as `goalPace`. */
  last: Map<string, { week: Day; template: SessionTemplate }>
  /** The latest Sunday's sessions. */
  sunday: { date: Day; templates: SessionTemplate[] }
}

/** Everything that one week's plan rests on. It reads only the weeks before, so a week doesn't shift as it is lived. */
export interface Brief {
  state: OnboardedState
  row: SeasonWeek
  levels: Levels
  memory: Memory
  equipment: Equipment[]
}

export function remember(
  { times, last, sunday }: Memory,
  date: Day,
  template: SessionTemplate,
  isSeasons = true,
): void {
  const met = { week: mondayOf(date), template }
  if (isSeasons) times.set(template.id, (times.get(template.id) ?? 0) + 1)
  last
    .set(template.family, met)
    .set(`${template.sport}:${template.raceDistance ? 'goalPace' : template.role}`, met)
  if (weekdayIndex(date) < 6) return
  sunday.templates = [...(sunday.date === date ? sunday.templates : []), template]
  sunday.date = date
}

export function memoryBefore({ sessions, progress, goal }: OnboardedState, until: Day): Memory {
  const memory = {
    times: new Map(Object.entries(progress.timesPlanned)),
    last: new Map(),
    sunday: { date: '', templates: [] },
  }
  for (const { date, prescribed } of sessions) {
    const template = date < until && date >= (progress.levelsUntil ?? '') ? templateOf(prescribed) : undefined
    if (template) remember(memory, date, template, date >= goal.startedOn && !prescribed.own)
  }
  return forgetBefore(memory, until)
}

/** The latest sessions are remembered for as long as the state holds them, so that a forecast is what comes. */
export function forgetBefore(memory: Memory, weekStart: Day): Memory {
  const oldest = windowStart(weekStart)
  for (const [key, { week }] of memory.last) if (week < oldest) memory.last.delete(key)
  return memory
}

export function briefFor(state: OnboardedState, row: SeasonWeek, today: Day): Brief {
  const basis = basisOf(state, row.weekStart)
  const levels = levelsBefore(state, trainingHistory(state, today, basis), basis, addDays(row.weekStart, 7))
  const memory = memoryBefore(state, basis)
  if (basis !== row.weekStart) memory.sunday = memoryBefore(state, row.weekStart).sunday
  return { state, row, levels, memory, equipment: equipmentOf(state.profile) }
}

export function builtIn(id: string): SessionTemplate {
  const template = findTemplate(id)
  if (!template) throw new Error(`The library has no ${id}.`)
  return template
}

export type Family = readonly [SessionTemplate, ...SessionTemplate[]]
const familiesByRole = new Map<string, Family[]>()
for (const family of FAMILIES.values() as Iterable<Family>) {
  const key = `${family[0].sport}:${family[0].role}`
  familiesByRole.set(key, [...(familiesByRole.get(key) ?? []), family])
}

export const LIBRARY_PHASES: Record<Phase, TemplatePhase> = {
  base: 'base',
  build: 'build',
  peak: 'peak',
  taper: 'taper',
  race: 'taper',
  recovery: 'base',
  offseason: 'base',
}

/** The families of a role that suit the athlete's race. Some are planned only for those who made them favourites. */
export function familiesFor({ state }: Brief, sport: Sport, role: Role): Family[] {
  const { goal, profile } = state
  return (familiesByRole.get(`${sport}:${role}`) ?? []).filter(
    ([{ distances, byChoice, family }]) =>
      distances.includes(goal.distance) && (!byChoice || profile.favourites.includes(family)),
  )
}

export function isUsable(brief: Brief, template: SessionTemplate): boolean {
  const { state, row, equipment } = brief
  if (template.equipment.length > 0 && !template.equipment.every((item) => equipment.includes(item)))
    return false
  if (template.isClassic && row.isNovice) return false
  if (template.raceDistance !== null && template.raceDistance !== state.goal.distance) return false
  const isGentle = template.sport === 'run' ? row.isRunEasy : row.isEasy
  if (isGentle || (row.isNovice && template.sport !== 'swim' && !allowsZone5(brief))) {
    const topZone =
      template.sport === 'strength' ? template.zone - 1 : measureTemplate(template, state.profile).topZone
    if (topZone > (isGentle ? 2 : 4)) return false
  }
  return brokenLimits(template, state.profile).length === 0
}

/** The highest level that the athlete has earned and that fits. A taper takes only what they have met. */
export function bestLevel(
  brief: Brief,
  family: Family,
  room: number,
  top = levelOf(brief.levels, family[0]),
): SessionTemplate | undefined {
  const { state, row, memory } = brief
  const isTaper = LIBRARY_PHASES[row.phase] === 'taper'
  for (let level = Math.min(top, family.length); level >= 1; level--) {
    const template = family[level - 1] as SessionTemplate
    if (isTaper && !memory.times.has(template.id)) continue
    if (minutesRange(template, state.profile).whole <= room && isUsable(brief, template)) return template
  }
  return undefined
}

/** Of a role's families in this phase, the one that has waited longest. A favourite comes round sooner. */
export function nextInTurn(
  brief: Brief,
  sport: Sport,
  role: Role,
  room: number,
  taken: Set<string>,
): SessionTemplate | undefined {
  const { state, row, memory } = brief
  const lastWeek = ([{ family }]: Family): Day => {
    const week = memory.last.get(family)?.week
    return week && state.profile.favourites.includes(family) ? addDays(week, -21) : (week ?? '')
  }
  const waiting = familiesFor(brief, sport, role)
    .filter(([{ phases, family }]) => phases.includes(LIBRARY_PHASES[row.phase]) && !taken.has(family))
    .map((family) => ({ family, week: lastWeek(family) }))
    .sort((a, b) => (a.week < b.week ? -1 : a.week > b.week ? 1 : 0))
  for (const { family } of waiting) {
    const template = bestLevel(brief, family, room)
    if (!template) continue
    taken.add(template.family)
    return template
  }
  return undefined
}
