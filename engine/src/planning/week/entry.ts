import { daysBetween } from '../../calendar'
import { brokenLimits, cachedByPaces, measureTemplate, templateOf } from '../../library'
import type { Paces } from '../../library'
import { isTuneUp } from '../../records'
import type { Day, PlannedSession, SessionTemplate, Sport } from '../../records'
import { minutesRange } from '../../workout'
import { sumOf } from '../amounts'
import { SHORTEST_SESSION_MIN } from '../season'

/** All that the planner asks of a template, in one look-up. */
export const factsOf = cachedByPaces((template, paces) => ({
  ...measureTemplate(template, paces),
  ...minutesRange(template, paces),
  isSound: brokenLimits(template, paces).length === 0,
}))

/** What a session is in its week, most important first. In a clash the later one gives way. */
const JOBS = [
  'race',
  'long',
  'test',
  'goalPace',
  'quality',
  'opener',
  'offBike',
  'easy',
  'strength',
  'filler',
  'mobility',
] as const
export type Job = (typeof JOBS)[number]

/** A session as the planner and the limits see it. A race has no template, and the goal race no minutes. */
export class Entry {
  /** 0 for Monday; -1 and 7 are the days on either side of the week. */
  day = 0
  template: SessionTemplate | undefined = undefined
  sport: Sport = 'run'
  /** The planner may set `minutes` from `least` to `most`. */
  minutes = 0
  least = 0
  most = 0
  isHard = true
  /** Walking fills hours, and stays outside the limits on running. */
  isRun = true
  isOptional = false
  /** The athlete's own choice, for which a more important session does not give way. */
  isChosen = false
  /** The ride that a brick's run follows. */
  after: Entry | undefined = undefined
  /** A fresh session's id, and the day that it had to leave, if any, with the reason. */
  id = ''
  moved: { movedFrom: Day; why?: string } | undefined = undefined

  /** `wish` is the minutes that it is expected to take, while the week is being laid out. */
  constructor(
    public job: Job,
    private readonly paces: Paces,
    public wish: number,
  ) {}

  get rank(): number {
    return JOBS.indexOf(this.job)
  }

  get isKey(): boolean {
    return this.isHard || this.job === 'long'
  }

  get isLongRun(): boolean {
    return this.isRun && this.job === 'long'
  }

  /** Takes a template, at the least minutes that keep all of its work or else at `minutes`. */
  use(template: SessionTemplate, minutes?: number): this {
    const { whole, natural, most, isHard } = factsOf(template, this.paces)
    const least = Math.max(whole, Math.min(natural, SHORTEST_SESSION_MIN))
    this.template = template
    this.sport = template.sport
    this.minutes = minutes ?? least
    this.least = Math.min(least, this.minutes)
    this.most = most
    this.isHard = isHard
    this.isRun = template.sport === 'run' && template.role !== 'walk'
    return this
  }

  lock(day: number, minutes: number): this {
    this.day = day
    this.minutes = this.least = this.most = this.wish = minutes
    return this
  }
}

/** A session that stands as it is, with the job that its template suggests. */
export function standing(
  template: SessionTemplate | undefined,
  paces: Paces,
  day: number,
  minutes: number,
): Entry {
  const entry = new Entry('race', paces, minutes)
  if (!template) return entry.lock(day, minutes)
  const role = template.role === 'brick' ? 'long' : template.role === 'walk' ? 'filler' : template.role
  entry.use(template).lock(day, minutes)
  entry.job =
    JOBS.find((job) => job === template.sport || job === role) ?? (entry.isHard ? 'quality' : 'easy')
  return entry
}

export function entryOf(session: PlannedSession, paces: Paces, weekStart: Day): Entry {
  const minutes = session.isRace && !isTuneUp(session) ? 0 : session.durationMin
  const entry = standing(templateOf(session), paces, daysBetween(weekStart, session.date), minutes)
  entry.isOptional = session.isOptional
  return entry
}

export const minutesOf = (entries: Entry[]): number => sumOf(entries, ({ minutes }) => minutes)
