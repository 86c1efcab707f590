import type { SessionTemplate, Step } from '../../records'
import type { Steps } from './steps'

type LevelsOwn = 'equipment' | 'indoors' | 'followedBy' | 'aliases' | 'zone' | 'distances' | 'raceDistance'

export interface Level extends Partial<Pick<SessionTemplate, LevelsOwn>> {
  /** Follows the family's name: "4 × 6 min" gives "Cruise intervals 4 × 6 min". */
  name: string
  mainSet: Step[]
}

type Described = 'id' | 'name' | 'sport' | 'role' | 'zone' | 'purpose' | 'feel' | 'tip' | 'mistake' | 'phases'

type Optional = 'distances' | 'equipment' | 'indoors' | 'raceDistance' | 'aliases' | 'isClassic' | 'byChoice'

export interface Family extends Pick<SessionTemplate, Described>, Partial<Pick<SessionTemplate, Optional>> {
  /** The warm-up and cool-down around every level's main set. */
  before: Step[]
  after: Step[]
  /** Easiest first. A level's place is part of its id, so new ones go at the end. */
  levels: Level[]
}

export const ANY_PHASE: Family['phases'] = ['base', 'build', 'peak', 'taper']
const RACE_PHASES: Family['phases'] = ['build', 'peak', 'taper']

/** A session that is known by name keeps its shape, and is planned only for those who ask for it. */
export const CLASSIC: Pick<Family, 'isClassic' | 'byChoice'> = { isClassic: true, byChoice: true }

export function level(name: string, ...mainSet: Steps[]): Level {
  return { name, mainSet: mainSet.flat() }
}

/** A level with names of its own. */
export function alsoCalled(aliases: string[], named: Level): Level {
  return { ...named, aliases }
}

/** What every race-pace family has in common. */
export function rehearsing(
  raceDistance: NonNullable<Family['raceDistance']>,
): Pick<Family, 'role' | 'raceDistance' | 'distances' | 'phases'> {
  return { role: 'goalPace', raceDistance, distances: [raceDistance], phases: RACE_PHASES }
}
