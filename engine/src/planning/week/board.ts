import { daysBetween } from '../../calendar'
import { measureTemplate, templateOf } from '../../library'
import type { Paces } from '../../library'
import { isTuneUp } from '../../records'
import type { Day, OnboardedState, PlannedSession, Role, SessionTemplate, Sport } from '../../records'
import { minutesRange } from '../../workout'
import { sumOf } from '../amounts'
import type { SeasonWeek } from '../season'
import { SHORTEST_SESSION_MIN } from '../season/split'

/** What a session is in its week, most important first. In a clash the later one gives way. */
const JOBS = [
  'race',
  'long',
  'test',
  'goalPace',
  'quality',
  'opener',
  'brickRun',
  'easy',
  'strength',
  'filler',
  'mobility',
] as const
export type Job = (typeof JOBS)[number]

export const rankOf = ({ job }: Entry): number => JOBS.indexOf(job)

/** A session as the limits see it. */
export interface Entry {
  /** 0 for Monday; -1 and 7 are the days on either side of the week. */
  day: number
  job: Job
  sport: Sport
  /** A race has none. */
  template: SessionTemplate | undefined
  minutes: number
  /** The planner may set `minutes` between these. */
  least: number
  most: number
  /** The minutes that it is expected to take, while the week is being laid out. */
  wish: number
  isHard: boolean
  /** Walking fills hours, and stays outside the limits on running. */
  isRun: boolean
  isOptional: boolean
  /** The athlete's own choice, for which a more important session does not give way. */
  isChosen: boolean
  /** The ride that a brick's run follows. */
  after: Entry | undefined
}

/** A week that is being planned or judged. */
export interface Board {
  state: OnboardedState
  row: SeasonWeek
  /** The most minutes in all. */
  size: number
  entries: Entry[]
  /** Those of the Sunday before and the Monday after. */
  neighbours: Entry[]
  /** Every session has its place, so that shares of the week can be judged. */
  isFilled: boolean
}

export function setTemplate(entry: Entry, template: SessionTemplate, paces: Paces): Entry {
  const { whole, natural, most } = minutesRange(template, paces)
  entry.template = template
  entry.least = Math.max(whole, Math.min(natural, SHORTEST_SESSION_MIN))
  entry.most = most
  entry.minutes = entry.least
  entry.isHard = measureTemplate(template, paces).isHard
  entry.isRun = template.sport === 'run' && template.role !== 'walk'
  return entry
}

function blank(job: Job, sport: Sport, day: number, minutes: number): Entry {
  return {
    day,
    job,
    sport,
    template: undefined,
    minutes,
    least: minutes,
    most: minutes,
    wish: minutes,
    isHard: job === 'race',
    isRun: job === 'race',
    isOptional: false,
    isChosen: false,
    after: undefined,
  }
}

/** At its shortest, and on no day yet. */
export function newEntry(job: Job, template: SessionTemplate, paces: Paces, wish: number): Entry {
  return setTemplate(blank(job, template.sport, 0, wish), template, paces)
}

export function lockAt(entry: Entry, minutes: number): Entry {
  entry.minutes = entry.least = entry.most = entry.wish = minutes
  return entry
}

const JOB_OF_ROLE: Partial<Record<Role, Job>> = {
  long: 'long',
  brick: 'long',
  test: 'test',
  goalPace: 'goalPace',
  opener: 'opener',
  offBike: 'brickRun',
  walk: 'filler',
}

/** A session that stands as it is. */
export function entryFor(
  template: SessionTemplate | undefined,
  paces: Paces,
  day: number,
  minutes: number,
): Entry {
  if (!template) return blank('race', 'run', day, minutes)
  const entry = lockAt(newEntry('easy', template, paces, minutes), minutes)
  const { sport, role } = template
  entry.job =
    sport === 'strength' || sport === 'mobility'
      ? sport
      : (JOB_OF_ROLE[role] ?? (entry.isHard ? 'quality' : 'easy'))
  entry.day = day
  return entry
}

/** The goal race takes its whole day, and none of the week's minutes. */
export function entryOf(
  session: PlannedSession,
  paces: Paces,
  weekStart: Day,
  shown: Pick<PlannedSession, 'templateId' | 'durationMin'>,
): Entry {
  const minutes = session.isRace && !isTuneUp(session) ? 0 : shown.durationMin
  const template = templateOf({ templateId: shown.templateId, prescribed: session.prescribed })
  const entry = entryFor(template, paces, daysBetween(weekStart, session.date), minutes)
  entry.isOptional = session.isOptional
  return entry
}

export const minutesOf = (entries: Entry[]): number => sumOf(entries, ({ minutes }) => minutes)

export function remove(board: Board, entry: Entry): void {
  board.entries = board.entries.filter((other) => other !== entry)
}
