import type { Band } from '../../../library'
import type { Context, Span } from '../context'
import type { Intensity } from '../intensities'
import type { Token } from '../tokens'
import type { Unit } from '../vocabulary'

export interface Amount {
  value: number
  /** Undefined for a bare number, and `clock` for 2:30. */
  unit?: Unit | 'clock'
  /** What one of the written unit holds: 60 for minutes, 1000 for kilometres. */
  scale: number
  /** The far end of "10-15 min". */
  upper?: number
}

export interface Count {
  count: number
  /** "3 sets of" reaches over the whole phrase after it, and "3 x" only over the next step. */
  isSets?: boolean
  /** It follows what it repeats: "x 6", "repeat 4 times". */
  isAfter?: boolean
  /** It is said with "repeat", and so takes in more than the step before it. */
  isRepeat?: boolean
}

export type Section = 'warmup' | 'main' | 'cooldown' | 'bothEnds'
export type Link =
  'comma' | 'slash' | 'plus' | 'then' | 'with' | 'including' | 'as' | 'colon' | 'stop' | 'line'
/** A word that says what the next figure is: "on 1:45", "off 60s", "in 3:30". */
export type Lead = 'on' | 'off' | 'at' | 'in' | 'every'

export type TermBody =
  | { type: 'amount'; amount: Amount }
  | ({ type: 'count' } & Count)
  | ({ type: 'intensity'; intensity: Intensity } & Partial<Span>)
  | { type: 'section'; section: Section }
  | { type: 'between'; between: 'sets' | 'reps'; isAboutAll?: boolean }
  | { type: 'link'; link: Link; indent?: number }
  | { type: 'lead'; lead: Lead }
  | { type: 'note'; isKnown: boolean }
  | { type: 'open' | 'close' | 'title' | 'plural' | 'part' | 'all' | 'occasion' }
export type Term = TermBody & Span

/** What a rule can see around its tokens. */
export interface Scan {
  context: Context
  span: Span
  before: Term | undefined
  /** Whether the step being read has its length already. */
  hasAmount: boolean
  /** Whether any length has come before. */
  hasLength: boolean
  /** The kilometre or mile that lengths were last written in, or 0. */
  writtenUnitM: number
  /** Whether a count has come before. */
  hasSet: boolean
  /** Whether the step being read has a count. */
  isInSet: boolean
  /** Whether a warm-up has been named. */
  hasWarmUp: boolean
  ahead: (count?: number) => Token | undefined
}

/**
 * A pattern and its reading, which is null where the rule doesn't apply after all. A pattern lists tags, or words in
 * quotes, with `|` between choices and `?` after what is optional. A missing optional token is undefined.
 */
export type Rule = [pattern: string, read: (found: Token[], scan: Scan) => TermBody | TermBody[] | null]

export const rules = (list: Rule[]): Rule[] => list

export const NOTE: TermBody = { type: 'note', isKnown: true }

export const bandOf = ({ value = 0, upper = value }: Token, last?: Token): Band => [
  value,
  last?.value ?? upper,
]

export const asTerm = (intensity: Intensity | null): TermBody | null =>
  intensity && { type: 'intensity', intensity }

export const isLead = (term: Term | undefined, ...leads: Lead[]): boolean =>
  term?.type === 'lead' && leads.includes(term.lead)

export const endsPhrase = (token: Token | undefined): boolean =>
  !token || ['comma', 'stop', 'line', 'plus', 'then'].includes(token.tag)

export const startsPhrase = ({ before }: Scan): boolean =>
  !before || before.type === 'link' || before.type === 'open'

export const isBreakWord = (token: Token | undefined): boolean =>
  token?.intensity?.use === 'break' ||
  token?.tag === 'betweenReps' ||
  token?.tag === 'betweenSets' ||
  token?.text === 'r'

export const isRestful = (token: Token | undefined): boolean =>
  isBreakWord(token) ||
  token?.intensity?.use === 'gentle' ||
  token?.intensity?.use === 'walk' ||
  token?.tag === 'off'
