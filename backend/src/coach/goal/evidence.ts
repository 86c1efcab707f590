import type { Mention, Message } from '../language'
import { anywhere, atEnd, atStart, isIn, lastEnd, upTo } from '../language/pattern'
import * as cue from './cues'

const nearestWish = (text: string): number => Math.max(lastEnd(cue.WISH, text), lastEnd(cue.COMMAND, text))

const WAS_THE_PLAN =
  anywhere(`^i (?:set|put)|used to|had me|(?:had|was|were) (?:a goal|a target|(?!thinking|hoping|wondering)\\w+ing)|
  (?:blew up|regret|failed|bonked|cramped) \\w+ing`)
/** "I'd be glad if I ran 3:45" is a wish, for all its past tense. */
const UNREAL =
  /\b(?:would|rather|if|what about|how about)\b.* (?:was|were|ran|did|went|got|broke|had|took|\w+ed)$/
const CALLED_A_RESULT = atStart('at last$|finally$|as my (?:new )?(?:pb|result)')
const NAMES_A_RESULT = anywhere('finished|pb|result|done|medal')

export function isPast({ before, after, clause, lead }: Mention): boolean {
  if (CALLED_A_RESULT.test(after)) return true
  const pastEnd = lastEnd(cue.PAST, before)
  const wishEnd = Math.max(nearestWish(before), lastEnd(cue.GOAL_NOUN, before))
  if (pastEnd >= 0) {
    return (
      WAS_THE_PLAN.test(before) ||
      (pastEnd >= wishEnd && !UNREAL.test(clause.opener + before.slice(0, pastEnd)))
    )
  }
  if (wishEnd >= 0 || cue.GOAL_NOUN.test(after)) return false
  // "Finished! 3:56": a time on its own takes its tense from the words before it.
  const followsReport =
    isIn(cue.ONLY_A_QUANTITY, clause) && !cue.BOUND.test(before) && !/^(?:so|but|now)/.test(clause.opener)
  const isReported =
    (cue.PAST.test(lead) || NAMES_A_RESULT.test(lead)) && nearestWish(lead) < 0 && !cue.GOAL_NOUN.test(lead)
  return (
    (cue.PAST_AFTER.test(after) && !cue.BOUND.test(before)) ||
    (followsReport && isReported && !cue.WISHED_AFTER.test(after))
  )
}

const OWNER_AFTER =
  atStart(`${upTo(2)}(?:is|was) (?:what )?(?:his|her|their|he|she|(?:my|a) (?!goal|target|new|aim|plan|race)\\w+ (?:s|is|wants|did|ran))|
  pacers?|pace group|group`)
const SAME_SUBJECT = atStart('is|was|has|\\w+ing|\\w+s')

export function isSomeoneElses({ before, after, clause, lead }: Mention): boolean {
  const otherEnd = lastEnd(cue.SOMEONE_ELSE, before)
  if (otherEnd >= 0) return otherEnd > lastEnd(cue.MY_OWN, before)
  if (OWNER_AFTER.test(after)) return !cue.WISH.test(before)
  const goesOn = clause.opener.startsWith('and') && SAME_SUBJECT.test(before) && !cue.MY_OWN.test(before)
  return goesOn && lastEnd(cue.SOMEONE_ELSE, lead) > lastEnd(cue.MY_OWN, lead)
}

/** Someone else's advice for this athlete: "my coach says I should go for 3:40". */
export const ADVICE =
  /\b(?:says?|said|thinks?|reckons?|suggests?|suggested|recommends?)\b.* (?:i|me|my)\b|\b(?:told|wants) me\b/

const SETS = anywhere('set|change|make|update|use')

export function isFact({ before, after }: Mention): boolean {
  const wishEnd = nearestWish(before)
  if (lastEnd(cue.FACT, before) > wishEnd) return !SETS.test(before)
  return wishEnd < 0 && !cue.GOAL_NOUN.test(before) && cue.FACT.test(after) && !cue.WISHED_AFTER.test(after)
}

const LEADS_TO_ANOTHER = atStart(
  `(?:(?:goal|target|time|pace|down|up|back|out|over) )*(?:to|into|with|for|becomes) ${upTo(3)}(?:TIME|PACE)`,
)
const AFTER_TO = atEnd('to(?: a| sub| under)*')
const AFTER_FROM = atEnd(
  '(?<!(?:work out|calculate|derive|build|base|set) (?:\\w+ ){0,3})from(?! now)(?: \\S+){0,3}',
)
const TURNS_POSITIVE = anywhere('anymore|any more|lets|instead')

/** The old value in "from 4:00 to 3:50", or one that is turned down. */
export function isRejected({ before, after }: Mention): boolean {
  if (cue.AT_WORST.test(before)) return false
  if (cue.REJECTED_BEFORE.test(before) || cue.REJECTED_AFTER.test(after)) return true
  if ((LEADS_TO_ANOTHER.test(after) || AFTER_FROM.test(before)) && !AFTER_TO.test(before)) return true
  const scope = /\bn?or$/.test(before) ? before : (before.split(/TIME|PACE/).at(-1) ?? '')
  return lastEnd(cue.NEGATED, scope) > lastEnd(TURNS_POSITIVE, scope)
}

const LEFT_HANGING = /^(?:i (?:am )?)?(?:do )?not$/

/** "Do not, whatever I say, set 3:30": a "not" that reaches over an aside. */
export function isDeniedFromAfar({ clause }: Mention, { clauses }: Message): boolean {
  const place = clauses.indexOf(clause)
  return clauses
    .slice(Math.max(0, place - 4), Math.max(0, place - 1))
    .some(({ text }) => LEFT_HANGING.test(text))
}

/** How plainly a time is asked for. */
export const Weight = { none: 0, hinted: 1, mused: 2, wished: 3, ordered: 4, orderedByName: 5 } as const

const SECOND_GOAL = atStart('(?:my )?(?:b|c|backup|fallback|dream|secondary) (?:goal|target)')
const MUSES = anywhere('think|reckon|could|can|hope|dream|love|ideally|pb|best|my$')

export function weightOf({ before, after, clause, lead }: Mention): number {
  const namesGoal = isIn(cue.GOAL_NOUN, clause)
  const leadAsks = cue.GOAL_NOUN.test(lead) && cue.COMMAND.test(lead) && !/TIME|PACE|PERCENT/.test(lead)
  const goesOn = leadAsks || (clause.opener.startsWith('and') && cue.WISH.test(lead))
  const wishes = cue.WISH.test(before) || cue.WISHED_AFTER.test(after) || goesOn
  if (SECOND_GOAL.test(before)) return Weight.mused
  if (cue.COMMAND.test(before) && !/\bmy$/.test(before))
    return namesGoal ? Weight.orderedByName : Weight.ordered
  if (namesGoal)
    return /\bnew\b/.test(clause.text) ? Weight.orderedByName : wishes ? Weight.ordered : Weight.wished
  if (wishes) return MUSES.test(before) ? Weight.mused : Weight.wished
  const isHinted = cue.BOUND.test(before) || cue.AT_WORST.test(before) || isIn(cue.ONLY_A_QUANTITY, clause)
  return isHinted ? Weight.hinted : Weight.none
}

const STATEMENT =
  atStart(`(?:the|my|our|there|a|it|that|this|[a-z]+ s) ${upTo(6)}(?:is|are|[a-z]+s|will take)|
  (?!lets|please|yes|thanks)[a-z]+ (?:is|are|has|takes)|i (?:run|do|train|work|have(?! \\w+ed)|get|keep|hold|average|finish|live|am (?:running|at|on|averaging))`)
const ONLY_A_LEAD_IN = /^(?:(?:an?|the|sub|under|breaking|running)(?: |$))*$/
const IS_DESCRIBED = atStart(`${upTo(1)}(?:is|are|takes|means|equals|needs|requires)`)

/** Says something other than a wish: "the drive takes 3 hours", "I'm running 5:30s", "sub 3 is hard". */
export function isStatement({ before, after }: Mention): boolean {
  if (ONLY_A_LEAD_IN.test(before)) return IS_DESCRIBED.test(after)
  return (STATEMENT.test(before) && !cue.BOUND.test(before)) || /TIME (?:\w+ )?is$/.test(before)
}
