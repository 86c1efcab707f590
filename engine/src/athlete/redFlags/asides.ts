import { PAIN, PRESSURE, UNEASE } from './wordings'

/** A wording in its `plainText`, with the words on either side. */
export interface Mention {
  before: string
  words: string
  after: string
}

/** "No more" and "no longer" deny nothing: a pain that has passed still needs a doctor. */
const DENIAL = '\\b(?:no|without|not(?<!can not|could not)(?: (?:have|had|got|been|feel|felt))*)(?: any| a)?'
const DENIED_BEFORE = new RegExp(`${DENIAL}(?: (?:chest |sore )?\\w+ n?or(?: any| a)?)? $`)
/** "Chest does not hurt" and "cough, no blood". In a few wordings, such as "no energy", the lack is the symptom. */
const DENIED_WITHIN = new RegExp(`${DENIAL} (?:at |in )?(?!period|energy|reason|trying|meaning|dieting)\\w+$`)

/** What leads up to a denial can turn it round: "I can not say that", "I wish", "hard to run without". */
const DOUBT =
  /\b(?:not|never|hardly|barely|rarely|unable|hard|impossible|struggl\w+|doubt|wish|hope|want|like|love|if|whether|why|how|when|pretend\w*|lie|lied|lying|say|said|told|thought|used)\b/
/** So can what follows it, in its clause or later. */
const LIMITED =
  /^[\w ]*\b(?:like|this bad|so bad|as bad|as much|much|that|before|yesterday|earlier|last|at rest|at first|usually|normally|when|while|if|always|all the time|any ?more|any longer|now|today|again|since|after|once|this time)\b/
const TAKEN_BACK =
  /\b(?:until|till|til|unless|except|apart from|other than|only (?:when|if|on|at|after|during)|(?:but|though|now|today)[ ,](?:\w+ ){0,4}(?:it|does|do|did|yes|there|now|back|some))\b/

const FEELING = `(?:${PAIN}|${PRESSURE}|${UNEASE}|swollen)`
const LIMB =
  '(?:throat|head|stomach|legs?|knees?|ankles?|foot|feet|shins?|calf|calves|hamstrings?|quads?|hips?|achilles|muscles?)'
const ACCOUNTED_FOR = new RegExp(
  `\\b(?:(?:${DENIAL}|n?or) (?:chest )?${FEELING}|${FEELING} (?:in )?(?:my )?${LIMB}|${LIMB} (?:is |are |feels? )?${FEELING})\\b`,
  'g',
)
const ANY_FEELING = new RegExp(`\\b${FEELING}\\b`)

const lastPart = (text: string, boundary: RegExp): string => text.split(boundary).pop() ?? ''

function isDenied({ before, words, after }: Mention): boolean {
  const earlier = DENIED_BEFORE.exec(before)
  const within = DENIED_WITHIN.exec(words)
  const denial = earlier ?? within
  if (!denial || (earlier && within && !words.includes(','))) return false
  const lead = earlier ? before.slice(0, earlier.index) : before + words.slice(0, denial.index)
  const isDoubted = denial[0].startsWith('without')
    ? /\bno\b/.test(lastPart(lead, /[,\n]/)) || DOUBT.test(lastPart(lead, /\n/))
    : DOUBT.test(lastPart(lead, /[,\n]| but |not have (?:a |any )?\w+ and /))
  if (isDoubted || LIMITED.test(after) || TAKEN_BACK.test(after)) return false
  // "My chest does not hurt, but is tight": a feeling with no place of its own may be in the one just named.
  return !ANY_FEELING.test(((earlier ? '' : denial[0]) + after).replace(ACCOUNTED_FOR, ''))
}

const PERSON =
  '(?:dad|father|mum|mom|mother|wife|husband|partner|girlfriend|boyfriend|brother|sister|son|daughter|kid|child|baby|grand\\w+|uncle|aunt|cousin|friend|mate|colleague|boss|neighbou?r|teammate|dog|cat)'
const SOMEONE_ELSE = new RegExp(
  `(?:^|[,\\n]|\\b(?:because|and|but) )(?:my|a) ${PERSON}s?(?: (?:s|has|had|is|was|been|having|got|a|some|bad|severe|in hospital with))* $`,
)
const OWN_PLANS =
  /\bi (?:(?:can|will|could|did) not (?:train|run|ride|swim|make)|(?:need|want) (?:\w+ ){1,3}off|(?:am|will be) away|missed|skipped)\b/g
const ONESELF = /\b(?:i|me|mine|myself|we|us|both|same|too|also|as well|likewise|ditto|so (?:does|is|has))\b/

/** Only where nothing else in the text is about the athlete's own body. */
function isSomeoneElses({ before, words, after }: Mention): boolean {
  if (!SOMEONE_ELSE.test(before) || /\bmy\b|,/.test(words)) return false
  return !ONESELF.test((before + words + after).replace(OWN_PLANS, ''))
}

/** Plainly denied, or plainly another person's. In any doubt it counts: a missed symptom costs more than a warning. */
export function isAside(mention: Mention): boolean {
  return isDenied(mention) || isSomeoneElses(mention)
}
