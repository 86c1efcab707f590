import { anywhere, atStart, listOf, oneOf, upTo } from './pattern'

/** How a clause is put: as a question, as a mere possibility, or plainly (a statement, a wish or a request). */
export type Mood = 'question' | 'supposed' | 'plain'

export const AUXILIARY = oneOf(
  'can|could|should|would|will|shall|may|might|must|do|does|did|am|is|are|was|were|have|has',
)

export const CHANGE_VERB = oneOf(`${listOf('changeVerbs')}|up (?=my|the)`)
const AIM_VERB = listOf('aimVerbs')

const ASKS_FOR_FACTS = listOf('askingVerbs')

/** A question in form only: it asks for something to be done. */
const REQUEST = atStart(`(?:can|could|would|will) you (?!${ASKS_FOR_FACTS})\\w+|
  (?:can|could|shall|should) we (?!think|expect|realistically)\\w+|
  (?:can|could|may) i (?:${CHANGE_VERB}|aim|target|go (?:for|with|back)|have(?! a (?:shot|chance))|try|train for|
    shoot|get (?:my|the|a (?:new|goal|target)|an? extra|another|extra|TIME (?:\\w+ed|off|more|extra))|give|request|(?:ask|get|trouble|bother) you to ${CHANGE_VERB})|
  (?:can|could) (?:my|the|it|that) ${upTo(3)}(?:be|go|become|move|change|come|drop)(?! (?:realistic|possible|done|doable|too))|
  (?:how|what) (?:is )?about|(?:can|could) i (?:ask|trouble|bother) you for|what if we|what say|what do you say|why not|why do not (?:we|you)|
  how (?:do|can) i (?:set|change|update) (?:my|the) (?:goal|target)|
  (?:is it|would it be) (?:possible|ok|too late|fine|${upTo(2)}(?:bother|trouble|hassle|pain)) (?:for (?:you|me) )?(?:to|if (?:i|we|you))
    (?:${CHANGE_VERB}|have me|changed|moved|made|aim|aimed|go for|went for)|
  (?:is there )?(?:any|a) (?:chance|way) (?:(?:you|we) (?:can|could)|(?:of|to|i (?:can|could)) ${CHANGE_VERB})|
  would it (?:trouble|bother|kill) you|i do not suppose|(?:do|would) you mind|do you think (?:you|we) (?:can|could)|are you able|do me a|do (?:it|that|this)|
  (?:i (?:am |was )?)?wonder(?:ing|ed)? (?:if|whether) (?:(?:you|we) (?:can|could|would)|i (?:can|could) ${CHANGE_VERB})|
  if (?:so|possible|yes|not|you (?:can|could|would)|we (?:can|could)|(?:that|it) is)|
  (?:would|will) (?:like|love|prefer|rather|be (?:happy|great|nice|good|thrilled)|go|take|aim|settle)|
  (?:am|was) (?:now )?${AIM_VERB}|have (?:decided|a go|changed|me|it|my)|do not|
  (?:what|all) i (?:want|would like|am after|am aiming|need|meant)`)

const QUESTION = atStart(`what|how|why|when(?! i\\b)|where|which(?! is| was| means| would)|who|whether|
  ${AUXILIARY} (?:i|we|you|it|that|this|there|he|she|they)|
  (?:can|could|should|would|will|does|is|are|was) (?:my|the|a|an|sub|under|TIME|PACE|\\w+ing|\\w+day|tomorrow)|
  tell me|explain|show me|remind me|any (?:chance|tips|advice|idea|thoughts)|thoughts on|convert|calculate|
  (?:i (?:am |was )?)?(?:wonder|wondering|curious)|i (?:want|would like|need) to (?:know|ask|check|understand|see (?:if|what|how|the))|
  (?:can|could) you ${ASKS_FOR_FACTS}|give me (?:the|my) (?:splits|pace)|(?:splits|pace|pacing|paces) (?:for|needed|of a)|
  chances? of|odds (?:of|on)|yay or nay|yes or no|any (?:hope|point)|list(?! me as)|talk me through|walk me through|compare|be honest|check|preview|rate|assess|evaluate|let me know|
  (?:i am )?trying to (?:work out|decide|figure)|i (?:need|want|would like) (?:the|my) splits`)

export const FEASIBILITY = anywhere(listOf('feasibility'))

/** With a question mark, these turn a statement into a question. Without one of them, "3:45?" is an offer. */
const DOUBT =
  anywhere(`still|right|correct|i (?:can|could|should)|or not|enough|means?|splits?|(?:in|per) (?:km|miles)|
  what|how|(?:think|reckon) (?:that|TIME|sub|a)|you (?:think|reckon)|(?:a )?good (?:time|goal|target|idea)`)

const SUPPOSED =
  anywhere(`^if|^before i|ultimate|what if|suppose|supposing|imagine|hypothetically|in theory|theoretically|^(?:lets )?say i|
  some ?day|eventually|next (?:year|season|month)|in (?:a few|NUMBER) years|lifetime|bucket list|long term|
  (?:dream|dreamt|dreamed) (?:of|about|that|i)|wish i|i (?:might|may)|toying|tempted|considering|debating|torn|
  not sure|unsure|undecided|later on|at some point|(?:will|to|not) (?:decide|think about|see about)|
  (?:nearly|almost) \\w+ed|in (?:the )?future|down the (?:line|road)`)

const FAR_OFF = atStart(
  'some ?day|eventually|next (?:year|season)|hypothetically|in theory|long term|in (?:a few|NUMBER) years|after this (?:race|thing|marathon|season)',
)

/** `lead` is the clause before, which may set a wish in the far future: "next year, I want…". */
export function moodOf(text: string, lead: string, isAsked: boolean): Mood {
  if (REQUEST.test(text)) return 'plain'
  if (QUESTION.test(text) || (isAsked && (FEASIBILITY.test(text) || DOUBT.test(text)))) return 'question'
  return SUPPOSED.test(text) || FAR_OFF.exec(lead)?.[0] === lead ? 'supposed' : 'plain'
}
