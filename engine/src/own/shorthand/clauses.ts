import type { Span } from './context'
import type { Amount, Count, Lead, Link, Section } from './grammar'
import type { Intensity } from './intensities'

/** A word or figure that describes a step. */
export interface Word extends Span {
  intensity?: Intensity
  isUnknown?: boolean
}

/** At most one length or one pair of brackets, with its counts and the words that belong to it. */
export interface Clause extends Span {
  /** What joins it to the clause before. */
  link: Link | 'none'
  /** The line breaks before it: two are a blank line. */
  lines: number
  indent: number
  counts: Count[]
  countsAfter: Count[]
  amount?: Amount
  group?: Clause[]
  words: Word[]
  lead?: Lead
  section?: Section
  /** The section is named before the length, or without one. */
  opensSection?: boolean
  between?: 'sets' | 'reps'
  /** It may only name the session: "60 min turbo session", "Yasso 800s". */
  isTitle?: boolean
  isPlural?: boolean
  /** It names a day or a meeting. */
  isNews?: boolean
  /** The first half of "30 on, 30 off". */
  isOn?: boolean
  /** It says "all", and so speaks of every set before it. */
  isAboutAll?: boolean
  /** "last 2 km", "odds fast" */
  isPart?: boolean
}

export const hasBody = (clause: Clause): boolean => Boolean(clause.amount ?? clause.group)
export const isCounted = (clause: Clause): boolean => clause.counts.length > 0
export const hasUse = ({ words }: Pick<Clause, 'words'>, ...uses: Intensity['use'][]): boolean =>
  words.some(({ intensity }) => intensity?.use !== undefined && uses.includes(intensity.use))
export const isPlain = (clause: Clause): boolean =>
  !clause.section && !clause.between && !clause.lead && !clause.words.some(({ intensity }) => intensity)

export const isBreak = (clause: Clause): boolean =>
  hasUse(clause, 'break') || clause.between !== undefined || clause.lead === 'off'
export const isTime = ({ amount }: Clause): boolean =>
  ['sec', 's', 'clock'].includes(amount?.unit ?? '') || (amount?.unit === 'm' && amount.value < 50)
