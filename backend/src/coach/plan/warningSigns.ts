import { redFlagsIn } from '@coach/engine/athlete'
import type { RedFlag } from '@coach/engine/athlete'
import type { Message } from '../language'
import { anywhere, oneOf } from '../language/pattern'

/** Two things said in either order in one sentence, a few words apart at most. */
function beside(a: string, b: string, words = 5): string {
  const gap = `(?: [^ .?]+){0,${words}}? `
  return `${oneOf(a)}${gap}${oneOf(b)}|${oneOf(b)}${gap}${oneOf(a)}`
}

const CHEST =
  '(?:chest(?! (?:strap|cold|infection|day|press|cough))|breastbone|sternum|(?<=my )heart(?! (?:rate|is set|set|is not)))'
const PAIN = '(?<!is a )pains?|painful|hurts?|hurting|aches?|aching|agony|stabbing|twinges?'
const ODD_BEAT = `${beside(
  'heart(?! rate| set)|heartbeat|pulse',
  'racing|flutter\\w*|skip\\w*|irregular|erratic|jump\\w*|thumping|pounding|missing|misses|going (?:crazy|mad|nuts|haywire)|out of rhythm|all over the place',
  3,
)}|${beside('flutter\\w*', 'chest', 3)}|palpitations?|
  resting (?:hr|hours|heart rate|pulse) (?:[a-z]+ ){0,3}1\\d\\d`
const DIZZY =
  'dizzy|dizziness|light ?headed|woozy|faint|(?:room|head|world|everything) (?:\\w+ ){0,2}spinning|(?:saw|see|seeing) stars'
const WINDED = 'out of breath|breathless|winded|wheezing|short of breath'
const VOMITING = 'vomit\\w*|puk\\w+|thr[eo]w(?:ing)? up|(?:been|being|was) sick'
const LONG = '(?:[4-9]|\\d\\d) days|(?:a|\\d|over a|all) week|weeks'

/** Everyday words for each of the engine's red flags, beside a wording that it knows. */
const SIGNS = Object.entries({
  'chest pain': `${beside(CHEST, `${PAIN}|heavy|heaviness|burning|burns|weight on|elephant|band|vice|vise|clench\\w*|sore|funny|weird|odd`)}|
    ${beside(PAIN, '(?:down|into) (?:my |the )?(?:left )?arm|jaw|left arm')}`,
  fainting:
    'keeled over|(?:vision|everything) went (?:black|dark|white)|(?:came|come) (?:round|to) on the|woke up on the (?:floor|ground)',
  'severe breathlessness': `(?:can not|could not|can barely|not able to|unable to|struggling to|struggle to) (?:catch my breath|get (?:my breath|enough air|any air))|
    (?:gasping|fighting) for (?:air|breath)|${beside('lips', 'blue', 2)}|asthma attack|${beside(WINDED, 'sitting|resting|lying|in bed|at rest')}`,
  'palpitations with dizziness': beside(ODD_BEAT, DIZZY, 7),
  collapse: `i (?:\\w+ )?collapsed|had a fit|heat ?stroke|(?:not|no idea) (?:know |remember )?where i was|stopped sweating|delirious|hallucinat\\w+|
    ${beside('confused(?! about| by| with| on| over| as| how| why| what)', `heat|overheat\\w*|stumbling|staggering|drowsy|${DIZZY}|${VOMITING}`)}`,
  'slurred speech': `${beside('speech|words', 'funny|jumbled|garbled|muddled|weird', 3)}|(?:can not|could not) (?:speak|feel my (?:face|arm))|
    ${beside('(?:left|right|1) (?:arm|side)|face|half (?:of )?my body', 'numb|weak|limp|paraly\\w+', 3)}|lost (?:my )?(?:vision|sight)`,
  'severe headache': beside('headache', 'blinding|explosive|excruciating|unbearable|out of nowhere', 3),
  'vomiting with headache': beside(
    VOMITING,
    'headache|head (?:is )?(?:pounding|splitting|throbbing)|(?:pounding|splitting|throbbing) head',
    6,
  ),
  'coughing blood': beside(`cough\\w*|spit\\w*|spat|phlegm|${VOMITING}`, 'blood|bloody(?= phlegm)', 4),
  'throat swelling': beside(
    'throat|tongue|lips|face',
    'swelled|swelling|swollen(?! glands)|puffed up|closing|closed up|tightening',
    3,
  ),
  'swollen calf': beside(
    'calf|lower leg',
    'swollen|swelling|swelled|puffy|(?:hot|warm) (?:to (?:the )?touch|and)|red and',
  ),
  'dark urine': beside(
    'urine|(?<!a )(?:wee|pee|piss)|weeing|peeing|peed|pissing',
    'cola|coke|brown|dark|blood|red|black|tea colou?red',
  ),
  'head impact': `${beside('cracked|smashed|broke|split|dented', 'helmet', 2)}|(?:got|was|been) knocked out|knocked myself out|
    (?:cracked|smacked|whacked|bashed|smashed|split|cut|struck|kicked in) (?:my|the) head`,
  'cannot bear weight':
    '(?:can not|could not|unable to|can barely) (?:weight ?bear|(?:put|take) (?:\\w+ ){0,2}(?:weight|pressure) on|put my foot down)|on crutches',
  palpitations: ODD_BEAT,
  breathless: beside(WINDED, '(?:since|after) (?:\\w+ ){0,2}(?:covid|flu|virus|cold|infection|ill|sick)', 6),
  'night pain': `${beside(PAIN, 'wak(?:es|ing) me|woke me|keep(?:s|ing) me (?:up|awake)|at night|in bed', 8)}|
    ${beside('(?:1|a|single|specific|small|tender|same) (?:spot|point)', 'shin|bone|foot|tibia')}|stress reaction`,
  limping: 'hobbl(?:e|ed|ing)',
  'fever for 4 days': beside('temperature|temp|feverish|fever', LONG),
  'exhausted for weeks': beside(
    'exhausted|wiped out|drained|shattered|knackered|no energy|tired all the time|(?:always|constantly) tired',
    '(?:for|over) (?:\\w+ )?(?:weeks|months?)|(?:[3-9]|several) weeks',
  ),
  'missed periods': `(?:not had|not (?:gotten|got)|lost|stopped (?:getting|having)) (?:a|my|any) periods?|
    ${beside('periods?', 'disappeared|gone|missing|not come back|(?:[3-9]|few) months late', 3)}`,
  'unexplained weight loss': beside(
    '(?:lost|losing|dropped|dropping) (?:\\S+ ){0,3}(?:weight|kg|kgs|kilos|lbs|pounds|stone)|weight (?:is|keeps) (?:falling|dropping)',
    'without (?:trying|meaning|dieting)|no (?:reason|idea why)|not (?:know|sure) why|not (?:even )?trying',
  ),
  'disordered eating':
    '(?:mak\\w+|made) myself (?:sick|vomit|throw up)|purging|starv\\w+ myself|(?:barely|hardly|stopped|scared of|afraid of) eating|laxatives',
}).map(([known, wording]) => ({ known, pattern: anywhere(wording) }))

const DENIED =
  /\b(?:no|not|never|without)\b(?! (?:energy|idea|reason|sure|know|trying|even|had|got|gotten|come))/
const DENIED_BEFORE = /\b(?:no|not|never|without)(?: (?:have|had|got|any|more|a|feel))* $/

function isSaid(pattern: RegExp, text: string): boolean {
  const match = pattern.exec(text)
  if (!match || DENIED_BEFORE.test(text.slice(Math.max(0, match.index - 30), match.index))) return false
  return !DENIED.test(
    match[0].replace(/^(?:can |could )?not /, '').replace(/ (?:without|can not|could not) /, ' '),
  )
}

/** The red flags in a message, most urgent first. Missing one costs more than a needless warning. */
export function warningSignsIn(typed: string, { text }: Message): RedFlag[] {
  const known = SIGNS.filter(({ pattern }) => isSaid(pattern, text)).map((sign) => sign.known)
  // As typed for words that normalising drops, and normalised for typos.
  return redFlagsIn([typed, text, ...known])
}
