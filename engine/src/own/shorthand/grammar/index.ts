import { isEndurance } from '../../../workout'
import { Unread } from '../context'
import { ofRace } from '../figures'
import { AMOUNT_RULES } from './amounts'
import { COUNT_RULES } from './counts'
import { REMARK_RULES } from './remarks'
import { TARGET_RULES } from './targets'
import { asTerm, NOTE } from './term'
import type { Lead, Link, Rule, Section, TermBody } from './term'

export type { Amount, Count, Lead, Link, Rule, Scan, Section, Term, TermBody } from './term'

const link = (name: Link): TermBody => ({ type: 'link', link: name })
const FIGURES = ['num', 'clock', 'fraction']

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
  ['part', (_, { context }) => (isEndurance(context.sport) ? { type: 'part' } : NOTE)],
  ['warmup|main|cooldown|bothEnds', ([word]) => ({ type: 'section', section: word!.tag as Section })],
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
        !['percent', 'watts', 'figure', 'pace'].includes(ahead(1)?.tag ?? '')
      if (isChoice && (hasAmount || ahead(1)?.tag === 'x'))
        throw new Unread(
          { from: span.from, to: ahead()!.to },
          'leaves a choice open. Write the steps that you will do.',
        )
      return NOTE
    },
  ],
  [
    'openEnded',
    ([word], { span, context }) => {
      if (word!.text === 'reverse' && context.sport !== 'run' && context.sport !== 'bike') return NOTE
      throw new Unread(span, 'leaves the steps open. Write each one, with its number of repetitions.')
    },
  ],
  [
    'x',
    (_, { span, before, context }) => {
      if (isEndurance(context.sport) && before?.type !== 'count')
        throw new Unread(span, 'needs a number of repetitions, as in 8 x 100.')
      return []
    },
  ],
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
  ...STRUCTURE_RULES,
]
