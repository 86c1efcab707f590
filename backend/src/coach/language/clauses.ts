import { AUXILIARY, CHANGE_VERB, moodOf } from './moods'
import type { Mood } from './moods'
import { atStart, listOf, oneOf } from './pattern'

export interface Clause {
  /** Its words, without those that only open it ("ok so actually"). */
  text: string
  opener: string
  mood: Mood
}

/** The space before `start`, except after one of the words in `unlessAfter`. */
const before = (start: string, unlessAfter: string): string =>
  ` (?=${oneOf(start)}\\b)(?<!\\b${oneOf(unlessAfter)} )`

const INSIDE_A_CLAUSE = `${AUXILIARY}|to|you|we|i|lets|not|never|me|please|and|that|it|of|about|a|the|my|be|gotta|dare|circumstances|account|he|she|they`
const THE_GOAL = '(?:my|the) (?:new |race )?(?:goal|target)'

/** People leave out punctuation, so a conjunction, a new subject or a command starts a clause too. */
const BOUNDARY = new RegExp(
  [
    ' , ',
    before(
      `but|so|because|since|though|although|however|whereas|while|therefore|and|after|before(?! TIME)|given|based on|
        considering|now that|which (?:is|was|means|would)|unless|actually|as (?:i|my|the|we)(?! (?:new )?(?:goal|target|pb|result))`,
      'if|think|not|or|and|but|am|is|are|go|going|chasing',
    ),
    before(
      'if',
      'what|wonder|wondering|see|know|me|ok|mind|great|it|good|nice|happy|prefer|ask|asking|sure|check|curious',
    ),
    before(
      'with',
      'go|going|stick|sticking|happy|happier|content|run|roll|ok|fine|good|comfortable|it|goal|target|moon|done|starts?|starting|begins?|beginning',
    ),
    before(
      'i|we',
      `${AUXILIARY}|if|whether|thinks?|reckons?|says?|said|suggests?|suggested|believe|suppose|supposing|imagine|wish|
        that|what|how|about|not|why|when|where|^the (?:time|pace|goal|target|number)|than|like|chances?|odds|way|sure|doubt|
        means?|predicts|and|but|so|because|as|dreamt|dreamed|before|here|all`,
    ),
    before(
      'lets|(?:can|could|would|will) (?:you|we)',
      'what|how|when|why|where|time|pace|goal|target|fast|long|much|and|so|but',
    ),
    before(
      `${CHANGE_VERB} (?:${THE_GOAL}|it|that|me|TIME (?:off|to|on|from) ${THE_GOAL})`,
      `${INSIDE_A_CLAUSE}|not (?:go|start|keep)|\\w+ed|\\w+ly`,
    ),
    before(
      '(?:what|how) (?:do|does|would|will|should|can)|(?:would|is) (?:it|that) (?:be )?(?:possible|ok|realistic)|can my',
      `me|know|and|so|but|see`,
    ),
    before('(?:my )?new (?:goal|target)', `my|a|the|our|your|his|her|their|brand|s|is|as|${CHANGE_VERB}`),
    ` (?=(?:goal|target)(?: time)?(?: is)? (?:sub )?TIME)(?<=(?:(?<!to)day|week|weeks|well|great|good|tough|NUMBER|(?<!my |the )DISTANCE) )`,
    before(
      `(?:sub )?TIME (?:it is|(?:is|would be) (?:now )?${THE_GOAL})`,
      `${INSIDE_A_CLAUSE}|think|if|sub|under|below|beneath|inside|over|above|past|beyond|outside|minus|plus|within|beat|crack|around|at|for|than|in|or|break|\\w+ing|say|sure`,
    ),
  ].join('|'),
)

const OPENING_WORD = listOf('openingWords')
const OPENER = new RegExp(`^(?:${OPENING_WORD}(?: |$))*`)
const OWN_SUBJECT = atStart(`i|we|lets|my|the|can|could|${CHANGE_VERB} (?:it|that|me|my)`)
/** "My goal is 3:45, right?" checks a fact. */
const CHECKS_A_FACT =
  /^ (?:so )?(?:my|the|i am|it is|we are)\b.* (?:right|correct|is not it|is it not|is it|yes|no) $/

export function splitClauses(skeleton: string): Clause[] {
  const clauses: Clause[] = []
  for (const [, words = '', mark] of skeleton.matchAll(/([^.?]+)([.?]?)/g)) {
    const pieces = words.trim().split(BOUNDARY)
    const isCheck = mark === '?' && CHECKS_A_FACT.test(words)
    for (const [index, piece] of pieces.entries()) {
      const opener = OPENER.exec(piece)?.[0] ?? ''
      const text = piece.slice(opener.length).replace(/^, | ?,$/g, '')
      const lead = index > 0 ? clauses.at(-1) : undefined
      const isAsked = mark === '?' && index === pieces.length - 1
      const own = isCheck ? 'question' : moodOf(text, lead?.text ?? '.', isAsked)
      const goesOn = lead && own === 'plain' && opener.startsWith('and') && !OWN_SUBJECT.test(text)
      if (piece) clauses.push({ text, opener, mood: goesOn ? lead.mood : own })
    }
  }
  return clauses
}
