import { isEndurance } from '../../../records'
import { across, Unread } from '../context'
import { ofRace } from '../figures'
import { AMOUNT_RULES } from './amounts'
import { COUNT_RULES } from './counts'
import { REMARK_RULES } from './remarks'
import { TARGET_RULES } from './targets'
import { asTerm, endsPhrase, NOTE, startsPhrase } from './term'
import type { Lead, Link, Rule, Scan, Section, TermBody } from './term'

export type { Amount, Count, Lead, Link, Rule, Scan, Section, Term, TermBody } from './term'

const link = (name: Link): TermBody => ({ type: 'link', link: name })
const LEAVES_OPEN = 'leaves the steps open. Write each one, with its number of repetitions.'
const FIGURES = ['num', 'clock', 'fraction']

/** The "2" or "2 miles" of "2 up, 4 tempo, 2 down". */
const followsMiles = ({ before }: Scan): boolean =>
  before?.type === 'amount' &&
  before.amount.value < 6 &&
  [undefined, 'metres', 'laps'].includes(before.amount.unit)

/** Everyday words that name the warm-up or the cool-down only in their place. */
const END_RULES: Rule[] = [
  [
    "'up'|'before'|'beforehand'",
    ([word], scan) =>
      endsPhrase(scan.ahead()) && (word!.text === 'up' ? followsMiles(scan) && !scan.hasSet : scan.hasAmount)
        ? { type: 'section', section: 'warmup' }
        : null,
  ],
  // "2k to finish", but not "400 fast to finish"
  [
    "'to_finish'|'home'",
    (_, scan) =>
      followsMiles(scan) && scan.hasSet && !scan.isInSet ? { type: 'section', section: 'cooldown' } : null,
  ],
  [
    "'down'|'after'|'afterwards'",
    ([word], scan) => {
      const isHeading = startsPhrase(scan) && ['colon', 'dash'].includes(scan.ahead()?.tag ?? '')
      const isLast = !scan.ahead(1) && endsPhrase(scan.ahead())
      const isDown = word!.text === 'down' && (followsMiles(scan) || scan.context.sport === 'swim')
      const isMark = isDown ? scan.hasSet || scan.hasWarmUp : word!.text !== 'down' && scan.hasWarmUp
      return (isHeading && scan.hasWarmUp) || (isLast && scan.hasAmount && !scan.isInSet && isMark)
        ? { type: 'section', section: 'cooldown' }
        : null
    },
  ],
]

/** The words and signs that hold a session together. */
const STRUCTURE_RULES: Rule[] = [
  ['line', ([line]) => ({ type: 'link', link: 'line', indent: line!.value })],
  ['dash', ([dash], { ahead }) => link(dash!.isGlued && ahead()?.isGlued ? 'slash' : 'comma')],
  ['colon', ([colon], { hasAmount }) => link(hasAmount && !colon!.isGlued ? 'comma' : 'colon')],
  ["'ms' colon?", () => [{ type: 'section', section: 'main' }, link('colon')]],
  [
    'of',
    (_, { before, ahead }) =>
      before?.type !== 'count' && [...FIGURES, 'open'].includes(ahead()?.tag ?? '') ? link('as') : [],
  ],
  ["'w'", () => link('with')],
  ['comma|slash|stop|plus|then|with|including|as', ([word]) => link(word!.tag as Link)],
  [
    'open|close|title|all|occasion',
    ([word]) => ({ type: word!.tag as 'open' | 'close' | 'title' | 'all' | 'occasion' }),
  ],
  [
    'part',
    (_, { context, ahead }) =>
      isEndurance(context.sport) && ahead()?.tag !== 'warmup' ? { type: 'part' } : NOTE,
  ],
  ['warmup|main|cooldown|bothEnds', ([word]) => ({ type: 'section', section: word!.tag as Section })],
  ["'after'|'after_each' filler|every? 'first'? sets", () => ({ type: 'between', between: 'sets' })],
  [
    "'between_all'|'between_everything'|'after_everything'",
    () => ({ type: 'between', between: 'reps', isAboutAll: true }),
  ],
  [
    'betweenSets|betweenReps',
    ([word]) => ({ type: 'between', between: word!.tag === 'betweenSets' ? 'sets' : 'reps' }),
  ],
  ['on|off|at|in|every', ([word]) => ({ type: 'lead', lead: word!.tag as Lead })],
  // Daniels' letters for repetition and marathon pace.
  [
    "'r'|'m' pace?",
    ([letter], { context }) =>
      context.sport === 'run' ? asTerm(ofRace(letter!.text === 'r' ? 1609 : 42_195, context)) : null,
  ],
  [
    "'hold'|'holding'|'aim'|'aiming'|'target' 'for'?",
    (_, { ahead }) =>
      ahead()?.tag === 'clock' || ahead(1)?.unit === 's' ? { type: 'lead', lead: 'in' } : [],
  ],
  [
    'or',
    (_, { ahead, span, hasAmount }) => {
      const isChoice =
        FIGURES.includes(ahead()?.tag ?? '') &&
        !['percent', 'watts', 'figure', 'pace'].includes(ahead(1)?.tag ?? '') &&
        ahead(2)?.tag !== 'pace'
      if (isChoice && (hasAmount || ahead(1)?.tag === 'x'))
        throw new Unread(
          { from: span.from, to: ahead()!.to },
          'leaves a choice open. Write the steps that you will do.',
        )
      return NOTE
    },
  ],
  [
    "'from'",
    (_, { ahead, span, hasLength }) => {
      if (hasLength || ahead()?.tag !== 'num' || ahead()!.upper === undefined || ahead()!.value! < 100)
        return null
      throw new Unread(across(span, ahead()!), LEAVES_OPEN)
    },
  ],
  [
    'correction',
    ([word], { ahead, span, hasSet }) => {
      const start = ['filler', 'comma', 'colon'].includes(ahead()?.tag ?? '') ? 1 : 0
      if (hasSet && (word!.text === 'typo' || (ahead(start)?.tag === 'num' && ahead(start + 1)?.tag === 'x')))
        throw new Unread(span, 'changes a step before it. Write only the steps that you will do.')
      return { type: 'note', isKnown: false }
    },
  ],
  [
    'openEnded',
    ([word], { span, context }) => {
      if (word!.text === 'reverse' && context.sport !== 'run' && context.sport !== 'bike') return NOTE
      throw new Unread(span, LEAVES_OPEN)
    },
  ],
  [
    'x',
    (_, { span, before, context, hasAmount, ahead }) => {
      const isKiss = !ahead() && (!hasAmount || (before?.type === 'note' && !before.isKnown))
      if (isEndurance(context.sport) && before?.type !== 'count' && !isKiss)
        throw new Unread(span, 'needs a number of repetitions, as in 8 x 100.')
      return []
    },
  ],
  ["'distance' colon", () => []],
  // "Pace: 5k"
  [
    'pace colon?',
    (_, { ahead, hasAmount }) =>
      !hasAmount && FIGURES.includes(ahead()?.tag ?? '') && ahead(1)?.tag !== 'x'
        ? { type: 'lead', lead: 'at' }
        : null,
  ],
  // "40s rest, 3 min sets"
  ["'sets'", (_, { before }) => (before?.type === 'amount' ? { type: 'between', between: 'sets' } : null)],
  ['filler|sets|reps', () => []],
]

/** The first rule that fits wins. A token that fits none is a remark. */
export const RULES: Rule[] = [
  ...REMARK_RULES,
  ...TARGET_RULES,
  ...COUNT_RULES,
  ...AMOUNT_RULES,
  ...END_RULES,
  ...STRUCTURE_RULES,
]
