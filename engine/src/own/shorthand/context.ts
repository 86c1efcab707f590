import type { Paces } from '../../library'
import type { Distance, Sport, Units } from '../../records'
import { poolLength } from '../../units'

/** Whose session is being read. */
export interface Context {
  sport: Sport
  profile: Paces & { units: Units }
  /** The race that "race pace" means. */
  race: Distance
}

/** A length of the athlete's pool, or a lap of a track. */
export const lapMetres = ({ sport, profile }: Context): number =>
  sport === 'swim' ? poolLength(profile.pool) : 400

/** A part of the text, as offsets. */
export interface Span {
  from: number
  to: number
}

/** Thrown at the first part that has no reading, or more than one. */
export class Unread extends Error {
  readonly span: Span

  constructor({ from, to }: Span, reason: string) {
    super(reason)
    this.span = { from, to }
  }
}

export const across = (first: Span, last: Span): Span => ({ from: first.from, to: last.to })

export const USE_BRACKETS =
  'could be read in two ways. Put brackets around what repeats, as in 3 x (800, 400).'
