import { anywhere, atStart, oneOf, upTo } from './pattern'

/** How a clause is put: as a question, as a mere possibility, or plainly (a statement, a wish or a request). */
export type Mood = 'question' | 'supposed' | 'plain'

export interface Clause {
  /** Its words, without those that only open it ("ok so actually"). */
  text: string
  opener: string
  mood: Mood
  sentence: number
}

const AUXILIARY = 'can|could|should|would|will|shall|may|might|must|do|does|did|am|is|are|was|were|have|has'
const TAKES_A_CLAUSE =
  oneOf(`${AUXILIARY}|if|whether|think|thinks|reckon|reckons|says?|said|suggests?|suggested|
  believe|suppose|supposing|imagine|wish|that|what|how|about|not|why|when|where|time|pace|goal|target|than|like|me|
  chance|chances|odds|way|sure|doubt|mean|means|predicts|and|but|so|because|as`)

const BOUNDARY = new RegExp(
  oneOf(` , |
  (?<!\\b(?:if|think|not|or)) (?=(?:but|so|because|since|though|although|however|whereas|while|therefore|and|after|
    before|given|based on|considering|now that|which(?= is| was| means| would)|unless|actually|as (?:i|my|the|we))\\b)|
  (?<!\\b(?:what|wonder|wondering|see|know|me|ok|mind|great|it|good|nice|happy|prefer|ask|asking|sure|check|curious)) (?=if\\b)|
  (?<!\\b(?:go|going|stick|sticking|happy|happier|content|run|roll|ok|fine|good|comfortable|it|goal|target|TIME)) (?=with\\b)|
  (?<!\\b${TAKES_A_CLAUSE}) (?=(?:i|we) )|
  (?<!\\b(?:what|how|when|why|where|time|pace|goal|target|fast|long|much)) (?=lets\\b|(?:can|could|would|will) (?:you|we)\\b)|
  (?<!\\b(?:${AUXILIARY}|to|you|we|i|lets|not|never|me|ever|please|and|that|it|of|about))
    (?: )(?=(?:set|change|make|update|put|switch|adjust|move|bump|drop|lower|raise|keep|leave) (?:(?:my|the) (?:new |race )?(?:goal|target)|it|that|me)\\b)|
  (?<!\\b(?:my|a|the|our|your|his|her|their|brand)) (?=(?:my )?new (?:goal|target)\\b)(?<=TIME )`),
)

const OPENER = new RegExp(
  `^(?:${oneOf(`ok|so|and|but|hey|hi|hello|yo|coach|well|actually|also|then|right|oh|ah|anyway|alright|please|sorry|wait|
    oops|whoops|now|yes|no(?! (?:way|longer|more|chance|need|time|change|slower|faster|goal|target|training|thanks))|
    quick question|question|out of (?:interest|curiosity)|curious|be honest|though|however`)}(?: |$))*`,
)

export const CHANGE_VERB =
  oneOf(`set|setting|reset|change|changing|changed|update|updating|make|making|made|put|
  putting|switch|switching|adjust|adjusting|move|moving|moved|bump|bumping|shift|revise|amend|alter|edit|modify|swap|
  replace|lock|pencil|enter|save|use|correct|fix|tweak|drop|dropping|lower|lowering|raise|raising|bring|ease|easing|
  relax|tighten|loosen|push|pushing|dial|scale|cut|cutting|trim|shave|shaving|knock|knocking|take|taking|add|adding|
  reduce|increase|decrease|extend|slow|speed|upgrade|downgrade|recalibrate|base|rebase|build|rebuild|plug|stick|
  chuck|pop|slash|chop|lop|round|call it|sign me up|book me|mark me|write|register|program|rework|redo|up|pad|nudge`)

const AIM_VERB =
  'aim|aiming|go|going|try|trying|shoot|shooting|target|targeting|train|training|plan|work|gun|chase|have|get|give'

/** A question in form only: it asks for something to be done. */
const REQUEST = atStart(`(?:can|could|would|will) you (?!tell|say|think|explain|show|check|recommend|suggest|
    advise|reckon|calculate|work out|remind|confirm|let me know|see|convert|estimate|predict|consider|rate|believe|
    give me (?:the|my) (?:splits|pace))\\w+|
  (?:can|could|shall|should) we (?!think|expect|realistically)\\w+|
  (?:can|could|may) i (?:${CHANGE_VERB}|aim|target|go (?:for|with|back)|have(?! a (?:shot|chance))|try|train for|shoot|
    get (?:my|the|a new|an? extra|another)|give)|
  (?:can|could) (?:my|the|it|that) ${upTo(3)}(?:be|go|become|move|change|come|drop)(?! (?:realistic|possible|done|doable|too))|
  (?:how|what) about|what if we|what say|what do you say|why not|why do not (?:we|you)|
  (?:is it|would it be) (?:possible|ok|too late|fine) (?:for (?:you|me) )?(?:to|if (?:i|we)) (?:${CHANGE_VERB}|aim|go for)|
  (?:is there )?any (?:chance|way) (?:(?:you|we) (?:can|could)|(?:of|to|i (?:can|could)) ${CHANGE_VERB})|
  (?:do|would) you mind|do you think (?:you|we) (?:can|could)|are you able|do me a|do (?:it|that|this)|
  (?:i (?:am|was) )?wonder(?:ing|ed)? (?:if|whether) (?:(?:you|we) (?:can|could|would)|i (?:can|could) ${CHANGE_VERB})|
  if (?:so|possible|yes|not|you (?:can|could|would)|we (?:can|could)|(?:that|it) is)|
  (?:would|will) (?:like|love|prefer|rather|be (?:happy|great|nice|good|thrilled)|go|take|aim|settle)|
  (?:am|was) (?:now )?(?:${AIM_VERB}|hoping|thinking)|have (?:decided|a go|changed|me|it|my)|do not|
  (?:what|all) i (?:want|would like|am after|need|meant)`)

const QUESTION = atStart(`what|how|why|when|where|which(?! is| was| means| would)|who|whether|
  (?:${AUXILIARY}) (?:i|we|you|it|that|this|there|he|she|they)|
  (?:can|could|should|would|will|does|is|are|was) (?:my|the|a|an|sub|under|TIME|PACE|\\w+ing|today|tomorrow)|
  tell me|explain|show me|remind me|any (?:chance|tips|advice|idea|thoughts)|thoughts on|convert|calculate|
  (?:i (?:am|was) )?(?:wonder|wondering|curious)|i (?:want|would like|need) to (?:know|see|ask|check|understand)|
  (?:you )?(?:think|reckon) (?:i|that|TIME|sub|a) (?=.*\\?)|give me (?:the|my) (?:splits|pace)|
  (?:splits|pace|pacing|paces) (?:for|needed|of a)|chances? of|odds (?:of|on)`)

export const FEASIBILITY =
  anywhere(`(?:un)?realistic(?:ally)?|(?:im)?possible|(?:un)?achievable|doable|feasible|attainable|
  reasonable|reachable|(?:within|in|out of) reach|too (?:\\w+)|crazy|mad|silly|stupid|sensible|chances?|odds|shot|
  capable|on track|on the cards|in me|in shape|ready|likely|stretch|manage|thoughts`)

const DOUBTING_QUESTION = anywhere(
  'still|right|correct|(?:is|was) (?:not it|it not)|i (?:can|could|should)|or not|enough|mean',
)

const SUPPOSED =
  anywhere(`^if|what if|suppose|supposing|imagine|hypothetically|in theory|theoretically|^(?:lets )?say i|
  some ?day|eventually|next (?:year|season)|in (?:a few|NUMBER) years|lifetime|bucket list|long term|(?:dream|dreamt|dreamed) (?:of|about|that|i)|wish i|
  i (?:might|may)|toying|tempted|considering|debating|torn|not sure|unsure|undecided|later on|at some point`)

function moodOf(text: string, isAsked: boolean): Mood {
  if (REQUEST.test(text)) return 'plain'
  if (QUESTION.test(isAsked ? `${text} ?` : text)) return 'question'
  if (isAsked && (FEASIBILITY.test(text) || DOUBTING_QUESTION.test(text))) return 'question'
  return SUPPOSED.test(text) ? 'supposed' : 'plain'
}

const OWN_SUBJECT = atStart(`i|we|lets|my|the|can|could|${CHANGE_VERB} (?:it|that|me)`)
const TAG = /(?: ,)? (?:right|correct|is not it|is it not|is it|yes|no) $/

/** Splits a skeleton into clauses. People leave out punctuation, so a new subject or command starts one too. */
export function splitClauses(skeleton: string): Clause[] {
  const clauses: Clause[] = []
  const sentences = skeleton.matchAll(/([^.?]+)([.?]?)/g)
  for (const [sentence, [, words = '', mark]] of [...sentences].entries()) {
    const pieces = words.trim().split(BOUNDARY)
    const isChecking =
      mark === '?' && TAG.test(words) && /^ (?:so )?(?:my|the|i am|it is|we are)\b/.test(words)
    for (const [index, piece] of pieces.entries()) {
      const opener = OPENER.exec(piece)?.[0] ?? ''
      const text = piece.slice(opener.length).replace(/^, | ?,$/g, '')
      const previous = index > 0 ? clauses.at(-1) : undefined
      const continues = previous && opener.startsWith('and') && !OWN_SUBJECT.test(text)
      const own = isChecking ? 'question' : moodOf(text, mark === '?' && index === pieces.length - 1)
      if (piece)
        clauses.push({ text, opener, sentence, mood: continues && own === 'plain' ? previous.mood : own })
    }
  }
  return clauses
}
