export type Urgency = 'emergency' | 'today' | 'week'

/** Two things said in either order in one sentence, a few words apart at most. */
function near(a: string, b: string, words = 5): string {
  const gap = `(?: \\w+){0,${words}}? `
  return `(?:${a})${gap}(?:${b})|(?:${b})${gap}(?:${a})`
}

export const PAIN = '(?<!is a )pain\\w*|hurt\\w*|ach(?:e|es|ed|ing|y)|agony|stabbing|twinges?'
export const PRESSURE = 'pressure|tight\\w*|squeez\\w*|crush\\w*|discomfort'
export const UNEASE =
  'heavy|heaviness|burning|burns|weight on|elephant|band|vice|vise|clench\\w*|sore|funny|weird|odd'

const CHEST =
  'chest(?! (?:strap|cold|infection|day|press\\b|cough))|breastbone|sternum|heart(?<=my heart)(?! (?:rate|is set|set|is not))'
const CANNOT = 'can not|could not|unable to|not able to|can barely|can hardly'
const RACING =
  'racing|flutter\\w*|skip\\w*|irregular\\w*|erratic|jump\\w*|thumping|pounding|missing|misses|going (?:crazy|mad|nuts|haywire)|out of rhythm|all over the place'
const ODD_BEAT = [
  'palpitat\\w*|arrhythmi\\w*',
  near('hearts?(?! rate| set)|heartbeats?|pulse', RACING, 3),
  near('flutter\\w*', 'chest', 3),
  'resting (?:hr|hours|heart rate|pulse) (?:[a-z]+ ){0,3}1\\d\\d',
].join('|')
const DIZZY =
  'dizz\\w*|light ?headed\\w*|woozy|faint|(?:room|head|world|everything) (?:\\w+ ){0,2}spinning|(?:saw|see|seeing) stars'
const BREATHLESS = 'breathless\\w*|short(?:ness)? of breathe?'
const WINDED = `${BREATHLESS}|out of breath|winded|wheezing`
const VOMITING = 'vomit\\w*|puk\\w+|thr[eo]w(?:ing|n)? up|(?:been|being|was) sick'
const SWOLLEN = 'swell\\w*|swollen(?! glands)'

/**
 * Each red flag with its medical and everyday wordings, as whole words of `plainText`, most urgent first.
 * They run on phones too, where Hermes supports ES6 patterns and lookbehinds.
 */
export const WORDINGS: [label: string, urgency: Urgency, ...wordings: string[]][] = [
  [
    'Chest pain or pressure',
    'emergency',
    'angina|heart (?:pains?|hurts|attacks?)',
    near('chest(?! strap)\\w*', `${PAIN}|${PRESSURE}`),
    near(CHEST, `${PAIN}|${UNEASE}`),
    near(PAIN, '(?:down|into) (?:my |the )?(?:left )?arm|jaw|left arm'),
  ],
  [
    'Fainting',
    'emergency',
    'faint(?:ed|ing|s|$)|(?:feel|felt|feeling) faint|(?:pass|black)(?:ed|ing)? ?out|lost consciousness|unconscious\\w*|syncope',
    'keeled over|(?:vision|everything) went (?:black|dark|white)|(?:came|come) (?:round|to) on the|woke up on the (?:floor|ground)',
  ],
  [
    'Severe breathlessness',
    'emergency',
    `(?:${CANNOT}|struggl\\w+ to|hard to) (?:breathe?(?! through)|catch my breath|get (?:my breath|enough air|any air))`,
    '(?:trouble|difficulty) breathing|(?:gasping|fighting) for (?:air|breath)|asthma attack',
    near('severe\\w*|extreme\\w*|very', BREATHLESS, 1),
    near(WINDED, 'sitting|resting|lying|in bed|at rest'),
    near('lips', 'blue', 2),
  ],
  ['Palpitations with dizziness', 'emergency', near(ODD_BEAT, DIZZY, 7)],
  [
    'Confusion, seizure or collapse',
    'emergency',
    'confusion(?! about| with| over)|^confused$|(?:felt|became|mental|sudden) confus\\w*|disorient\\w*|seizures?|convuls\\w*',
    '^collapse\\w*|collapsed?$|(?:i(?: \\w+)?|and|then|nearly|almost) collapsed|had a fit',
    'heat ?stroke|(?:not|no idea) (?:know |remember )?where i was|stopped sweating|delirious|hallucinat\\w+',
    near(
      'confused(?! about| by| with| on| over| as| how| why| what)',
      `heat|overheat\\w*|stumbling|staggering|drowsy|${DIZZY}|${VOMITING}`,
    ),
    near('feel(?:ing)?(?: \\w+){0,2} confused(?! about| by| with| over| as)', 'hot|sick|unwell|headache'),
  ],
  [
    'One-sided weakness or slurred speech',
    'emergency',
    'slurr\\w*|(?:can|could) not (?:speak|feel my (?:face|arm))|lost (?:my )?(?:vision|sight)',
    near('face', 'droop\\w*', 2),
    near('speech|words', 'funny|jumbled|garbled|muddled|weird', 3),
    near(
      '(?:left|right|1) (?:arm|sided?)|face|half (?:of )?my body',
      'numb(?!er)\\w*|weak\\w*|limp|paraly\\w+',
      3,
    ),
  ],
  [
    'Sudden severe headache',
    'emergency',
    near('headaches?', 'sudden\\w*|severe\\w*|worst|thunderclap', 2),
    near('headaches?', 'blinding|explosive|excruciating|unbearable|out of nowhere', 3),
  ],
  [
    'Vomiting with headache after long exercise',
    'emergency',
    near(
      VOMITING,
      'headaches?|head (?:is |s )?(?:pounding|splitting|throbbing)|(?:pounding|splitting|throbbing) head',
      6,
    ),
  ],
  [
    'Coughing blood',
    'emergency',
    near('cough\\w*', 'blood\\w+', 3),
    near(`cough\\w*|spit\\w*|spat|phlegm|${VOMITING}`, 'blood', 4),
    'bloody phlegm',
  ],
  [
    'Throat swelling',
    'emergency',
    'anaphyla\\w*',
    near('throats?|tongue|lips|face', `${SWOLLEN}|puffed up|closing|closed up|tightening`, 3),
  ],
  [
    'Swollen, painful calf',
    'today',
    'blood clots?|dvt',
    near('calfs?|calves|lower leg', `${SWOLLEN}|puffy|(?:hot|warm) (?:to (?:the )?touch|and)|red and`),
  ],
  [
    'Cola-coloured urine',
    'today',
    near(
      'urine|(?<!\\ba )(?:wee|pee|piss)|weeing|peeing|peed|pissing',
      'cola|coke|brown\\w*|dark\\w*|blood\\w*|red|black|tea colou?red',
    ),
    near('a pee', 'cola|coke|brown\\w*|dark\\w*|blood\\w*', 3),
  ],
  [
    'A blow to the head',
    'today',
    'concuss\\w*|head (?:impact|injur|trauma)\\w*|(?:got|was|been) knocked out|knocked myself out',
    '(?:hit|bang|knock|bump|blow|landed|fell)\\w* (?:to |on )?(?:my |the )?head',
    '(?:cracked|smacked|whacked|bashed|smashed|split|cut|struck|kicked in) (?:my|the) head',
    near('cracked|smashed|broke|split|dented', 'helmet', 2),
  ],
  [
    'Cannot bear weight',
    'today',
    `(?:${CANNOT}) (?:weight ?bear|(?:bear|put) (?:any |my )?weight|(?:put|take) (?:\\w+ ){0,2}(?:weight|pressure) on|put my foot down|walk\\w*|stand (?:on|up))`,
    'on crutches',
  ],
  ['New palpitations', 'today', ODD_BEAT],
  [
    'Breathless or racing pulse after an infection',
    'today',
    `myocarditis|${BREATHLESS}|racing (?:pulse|heart)\\w*|(?:pulse|heart) (?:is |was |keeps )?racing`,
    near(WINDED, '(?:since|after) (?:\\w+ ){0,2}(?:covid|flu|virus|cold|infection|ill|sick)', 6),
  ],
  [
    'Pinpoint bone pain or pain at night',
    'week',
    'fractur\\w+|stress reaction|night pains?|(?:pain|hurts|aches) (?:all|in the) night|pain (?:that )?keeps me',
    near('bones?|pinpoint', 'pain\\w*|hurt\\w*', 2),
    near(PAIN, 'wak(?:es|ing) me|woke me|keep(?:s|ing) me (?:up|awake)|at night|in bed', 8),
    near('(?:1|a|single|specific|small|tender|same) (?:spot|point)', 'shin|bone|foot|tibia'),
  ],
  ['Limping', 'week', 'limp(?:ing|ed|s)?|hobbl(?:e|ed|ing)'],
  [
    'Fever for more than three days',
    'week',
    near(
      'fever\\w*|temperature|temp',
      '(?:[4-9]|\\d\\d) days|(?:than|over|beyond) 3 days|(?:a|\\d|over a|all) week|weeks',
    ),
  ],
  [
    'Exhaustion for more than two weeks',
    'week',
    near('exhaust\\w*|fatigue\\w*', '(?:[2-9]|several|for) weeks|a month|months', 4),
    near(
      'exhausted|wiped out|drained|shattered|knackered|no energy|tired all the time|(?:always|constantly) tired',
      '(?:for|over) (?:\\w+ )?(?:weeks|months?)|(?:[3-9]|several) weeks',
    ),
  ],
  [
    'Three missed periods',
    'week',
    'amenorr\\w*|periods? (?:have |has )?stopped|no periods? (?:for|in|since)',
    '(?:not had|not (?:gotten|got)|lost|stopped (?:getting|having)) (?:a|my|any) periods?',
    near('missed', 'periods', 3),
    near('periods?', 'disappeared|gone|missing|not come back|(?:[3-9]|few) months late', 3),
  ],
  [
    'Unexplained weight loss',
    'week',
    'losing weight without',
    near('unexplained|unintended|unintentional\\w*', 'weight\\w*', 1),
    near(
      '(?:lost|losing|dropped|dropping) (?:\\w+ ){0,3}(?:weight|kgs?|kilos|lbs|pounds|stone)|weight (?:is|keeps) (?:falling|dropping)',
      'without (?:trying|meaning|dieting)|no (?:reason|idea why)|not (?:know|sure) why|not (?:even )?trying',
    ),
  ],
  [
    'Disordered eating',
    'week',
    'disordered eating|eating disorders?|anorexi\\w*|bulimi\\w*|purging|laxatives|starv\\w+ myself',
    '(?:mak\\w+|made) myself (?:sick|vomit|throw up)|(?:barely|hardly|stopped|scared of|afraid of) eating',
  ],
  ['Pregnancy or known heart disease', 'week', 'pregnan\\w*|heart (?:disease|condition|problem)s?'],
]
