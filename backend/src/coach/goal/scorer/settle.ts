import type { Message } from '../../language'
import { isAboutTarget } from '../../situation'
import type { Situation } from '../../situation'
import { roleFromThread } from '../elsewhere'
import type { GoalIntent } from '../intent'
import type { Judged } from '../judged'
import { midwayIntent } from '../midway'
import { chancesOf, evidenceOf } from './features'
import type { Option } from './features'
import learned from './weights.json'

const WEIGHTS = new Map<string, number>(Object.entries(learned))

/** The chance that a time needs for a card, with and against the rules, and for a question about it. */
const NEEDED = { withRules: 0.56, againstRules: 0.62, toAskFirst: 0.4, toAsk: 0.08 }
/** The weights are learned from first messages. In a thread on the target, any time is likelier to be one. */
const ON_TARGET = 2

const scoreOf = ({ features }: Option): number =>
  features.reduce((sum, feature) => sum + (WEIGHTS.get(feature) ?? 0), 0)

/** The scorer has no say on bad input, on a request that was taken back, or on a time that it was not shown. */
function isOpenToDoubt(intent: GoalIntent | null, chanceOf: (sec: number) => number): boolean {
  if (intent?.kind === 'setTarget') return chanceOf(intent.sec) > 0
  return !intent || intent.kind === 'assess' || intent.kind === 'confirmTarget'
}

export interface Settled {
  judged: Judged[]
  intent: GoalIntent | null
  /** A time to ask about, where nothing else in the message calls for an answer. */
  guess: GoalIntent | null
}

/** The rules' reading of a message's times, checked by the scorer: it may pick another time, or ask, or drop one. */
export function settle(message: Message, situation: Situation): Settled {
  const { judged, intent, options } = evidenceOf(message, situation)
  const midway = midwayIntent(message, situation)
  if (midway) return { judged, intent: midway, guess: null }
  const chances = chancesOf(
    options.map((option) => scoreOf(option) + (isAboutTarget(situation) ? ON_TARGET : 0)),
  )
  const chanceOf = (sec: number): number =>
    options.reduce((sum, option, place) => sum + (option.sec === sec ? (chances[place] ?? 0) : 0), 0)
  const [best] = options.toSorted((a, b) => chanceOf(b.sec) - chanceOf(a.sec))
  const ruled: Settled =
    intent?.kind === 'confirmTarget'
      ? { judged, intent: null, guess: intent }
      : { judged, intent, guess: null }
  const ruledSec = intent?.kind === 'setTarget' ? intent.sec : null
  if (!best || !isOpenToDoubt(intent, chanceOf)) return ruled

  const { sec, item } = best
  const followsThread =
    roleFromThread(item, situation) || (situation.topic === 'assessment' && item.role === 'asked')
  if (ruledSec === null && followsThread) return ruled
  const chance = chanceOf(sec)
  // A card for the very time that was turned down is the worst mistake, so that one is only asked about.
  if (item.role !== 'rejected' && chance >= (sec === ruledSec ? NEEDED.withRules : NEEDED.againstRules))
    return { judged, intent: { kind: 'setTarget', sec }, guess: null }
  if (intent?.kind === 'assess') return ruled
  const isSpokenFor = item.role === 'training' || item.mention.clause.mood === 'question'
  const question = sec === situation.targetSec ? null : ({ kind: 'confirmTarget', sec } as const)
  return {
    judged: judged.map((each) => (each.role === 'wanted' ? { ...each, role: 'fact' } : each)),
    intent: chance >= NEEDED.toAskFirst && !isSpokenFor ? question : null,
    guess: chance >= NEEDED.toAsk ? question : ruled.guess,
  }
}
