import type { Mention } from '../../language'
import { classOf } from './wordClasses'

export const wordsOf = (text: string): string[] => (text ? text.split(' ') : [])
const classesOf = (text: string): string => wordsOf(text).map(classOf).join(' ')

const NOUN = '(?:WORD|THEM|LIFE|TRAVEL|MEDIA|EVENT|RESULT|ER|S)'
const FINITE = '(?:is|are|has|does|s|will|WAS|SAYS|USUALLY|S|ED|ING)'

/** Tried in order on the classes of a clause's words. */
const SUBJECTS: [string, RegExp][] = [
  ['athlete', /^(?:\S+ )?I\b/],
  ['goal', /^(?:(?:the|MY|NOW) )+(?:\S+ )?(?:GOAL|RACE|PLAN)\b/],
  ['time', /^(?:(?:a|an|BEAT|ING) )*@ \S/],
  ['order', /^(?:(?:can|could|would|will) (?:you|I)\b|SET|WANT|GOAL|go|get|CHANGE)/],
  ['other', new RegExp(`^(?:(?:the|a|an|MY|THAT) (?:\\S+ ){0,2})?${NOUN}(?: \\S+){0,3} ${FINITE}\\b`)],
  ['unsaid past', /^(?:\S+ )?(?:WAS|ED)\b/],
]

/** Shapes of the words around a time, in which @ stands for the time itself. */
const SHAPES = Object.entries({
  // "Get my essay done in 50 minutes": the time belongs to some other thing.
  'other object': new RegExp(`\\S (?:MY|the) (?:\\S+ )?${NOUN}(?: (?!GOAL|RACE)\\S+){0,3} @`),
  'goal object': /\b(?:GOAL|RACE|PLAN|THAT|ME|time)(?: \S+){0,2} @/,
  // "The 1:20 train", "a 25 minute nap".
  'describes a thing': new RegExp(`\\b(?:the|a|an) @ ${NOUN}\\b`),
  'past verb': /(?<!(?:have|has|am|be|is|are) )\b(?:WAS|ED)(?: (?!I\b|NOW)\S+)* @/,
  perfect: /\bI have (?:\S+ )?(?:WAS|ED|CHOSE)\b.* @/,
  unreal: /\bwould (?:have|be|go|GOAL|run|do)\b.* @/,
  'past after': /@ (?:(?!I\b|THAT)\S+ ){0,3}(?:WAS|THEN)\b/,
  'in progress': /\bI (?:am|are) (?!NOT)(?:\S+ )?(?:ING|WANT)\b.* @/,
})

/** What the shape of its clause says of a time: whose it is, what it belongs to, and the tense. */
export function grammarOf({ before, after }: Mention): string[] {
  const clause = `${classesOf(before)} @ ${classesOf(after)}`.trim()
  const subject = SUBJECTS.find(([, shape]) => shape.test(clause))?.[0] ?? 'none'
  return [`subject ${subject}`, ...SHAPES.filter(([, shape]) => shape.test(clause)).map(([name]) => name)]
}
