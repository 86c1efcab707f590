import type { HealthEpisode } from '../records'

export const URGENCY_ADVICE = {
  emergency: 'Stop training and call emergency services now. See a doctor before you train again.',
  today: 'Stop training and see a doctor today.',
  week: 'Pause training and see a doctor this week.',
} as const
export type Urgency = keyof typeof URGENCY_ADVICE

export const COMMON_SYMPTOMS: Record<HealthEpisode['kind'], string[]> = {
  sick: ['Runny nose', 'Sore throat', 'Cough', 'Fever', 'Upset stomach', 'Aching all over'],
  injured: ['Sore muscle', 'Sore tendon', 'Joint pain', 'Back pain', 'Swelling', 'Blister or bruise'],
}

export interface RedFlag {
  label: string
  urgency: Urgency
}

/** Two things said in either order, a few words apart at most. */
const near = (a: string, b: string, words = 4): string =>
  `(?:${a})\\w*(?: \\w+){0,${words}}? (?:${b})|(?:${b})\\w*(?: \\w+){0,${words}}? (?:${a})`

const CANNOT = 'cant|cannot|can not|couldnt|could not|unable to|can barely|can hardly'
const PALPITATIONS = `palpitat|arrhythmi|${near('heart(?! rate)', 'flutter|skip|irregular', 2)}`
const DIZZY = 'dizz|light ?headed'
const BREATHLESS = 'breathless|short(?:ness)? of breath'
const OVER_THREE =
  '(?:[4-9]|\\d\\d|four|five|six|seven|eight|nine|ten) days|(?:than|over|beyond) (?:3|three) days|(?:a|one|two|all|\\d) weeks?'

/** Most urgent first. Each label matches its own wording, so picked and typed symptoms take one path. */
const WORDINGS: [label: string, urgency: Urgency, wording: string][] = [
  [
    'Chest pain or pressure',
    'emergency',
    `angina|heart (?:pain|hurts|attack)|${near('chest(?! strap)', 'pain|pressure|tight|hurt|ach(?:e|ing)|squeez|crush|discomfort')}`,
  ],
  [
    'Fainting',
    'emergency',
    'faint(?:ed|ing|s\\b|$)|(?:feel|felt|feeling) faint|(?:pass|black)(?:ed|ing)? ?out\\b|lost consciousness|unconscious|syncope',
  ],
  [
    'Severe breathlessness',
    'emergency',
    `(?:${CANNOT}|struggl\\w+ to|hard to) breathe?\\b(?! through)|(?:trouble|difficulty) breathing|${near('severe|extreme|very|at rest', BREATHLESS, 1)}`,
  ],
  [
    'Palpitations with dizziness',
    'emergency',
    near(`${PALPITATIONS}|heart (?:is |was )?racing|racing heart`, DIZZY, 6),
  ],
  [
    'Confusion, seizure or collapse',
    'emergency',
    'confusion(?! about| with| over)|^confused$|(?:felt|became|mental|sudden) confus|disorient|seizure|convuls|^collapse|collapsed?$|(?:i|and|then|nearly|almost) collapsed',
  ],
  [
    'One-sided weakness or slurred speech',
    'emergency',
    `slurr|${near('face', 'droop', 2)}|${near('one sided?|(?:left|right) side', 'weak|numb', 3)}`,
  ],
  ['Sudden severe headache', 'emergency', near('sudden|severe|worst|thunderclap', 'headache', 2)],
  [
    'Vomiting with headache after long exercise',
    'emergency',
    near('vomit|thr[eo]w(?:ing)? up', 'headache', 5),
  ],
  ['Coughing blood', 'emergency', near('cough', 'blood', 3)],
  [
    'Throat swelling',
    'emergency',
    `anaphyla|${near('throat|tongue', 'swell|swollen(?! glands)|closing', 2)}`,
  ],
  ['Swollen, painful calf', 'today', `blood clot|dvt|${near('cal(?:f|ves)', 'swell|swollen')}`],
  ['Cola-coloured urine', 'today', near('urine|pee\\b', 'cola|coke|brown|dark|blood', 3)],
  [
    'A blow to the head',
    'today',
    `concuss|head (?:impact|injury|trauma)|(?:hit|bang|knock|bump|blow|landed|fell)\\w* (?:to |on )?(?:my |the )?head\\b`,
  ],
  ['Cannot bear weight', 'today', `(?:${CANNOT}) (?:(?:bear|put) (?:any |my )?weight|walk|stand (?:on|up))`],
  ['New palpitations', 'today', PALPITATIONS],
  [
    'Breathless or racing pulse after an infection',
    'today',
    `myocarditis|${BREATHLESS}|racing (?:pulse|heart)|(?:pulse|heart) (?:is |was |keeps )?racing`,
  ],
  [
    'Pinpoint bone pain or pain at night',
    'week',
    `fracture|${near('bone|pinpoint', 'pain|hurt', 2)}|night pain|(?:pain|hurts|aches) (?:at|all|in the) night|pain (?:that )?(?:wakes|keeps) me`,
  ],
  ['Limping', 'week', 'limp(?:ing|ed|s)?\\b'],
  ['Fever for more than three days', 'week', near('fever', OVER_THREE)],
  [
    'Exhaustion for more than two weeks',
    'week',
    near('exhaust|fatigue', '(?:[2-9]|two|three|four|five|six|several|for) weeks|a month|months'),
  ],
  [
    'Three missed periods',
    'week',
    `amenorr|periods? (?:have |has )?stopped|${near('missed', 'periods', 3)}|no periods? (?:for|in|since)`,
  ],
  [
    'Unexplained weight loss',
    'week',
    `${near('unexplained|unintended|unintentional', 'weight', 1)}|losing weight without`,
  ],
  ['Disordered eating', 'week', 'disordered eating|eating disorder|anorexi|bulimi'],
  ['Pregnancy or known heart disease', 'week', 'pregnan|heart (?:disease|condition|problem)'],
]

export const RED_FLAGS: readonly RedFlag[] = WORDINGS.map(([label, urgency]) => ({ label, urgency }))
const PATTERNS = WORDINGS.map(([, , wording]) => new RegExp(`\\b(?:${wording})`, 'g'))

/** Only a denial right before the words counts: missing a real symptom costs more than a needless warning. */
const DENIAL =
  /\b(?:no|not|without|(?:dont|didnt|havent|not) (?:have|had|got))(?: \w+ n?or)?(?: any| more| a)? $/

function mentions(sentence: string, pattern: RegExp): boolean {
  // matchAll copies its pattern, which costs more than a search that finds nothing.
  if (sentence.search(pattern) < 0) return false
  return [...sentence.matchAll(pattern)].some(({ index }) => !DENIAL.test(sentence.slice(0, index)))
}

function sentencesOf(text: string): string[] {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’`]/g, '')
    .split(/[.;!?\n]/)
    .map((sentence) =>
      sentence
        .replace(/\b(?:no|not) *,|[^a-z0-9]/g, ' ')
        .replace(/ +/g, ' ')
        .trim(),
    )
}

const flagsBySymptoms = new WeakMap<readonly string[], RedFlag[]>()

/** The red flags named in picked symptoms or in free English text, most urgent first. It diagnoses nothing. */
export function redFlagsIn(symptoms: string | readonly string[]): RedFlag[] {
  if (typeof symptoms === 'string') return redFlagsIn([symptoms])
  let flags = flagsBySymptoms.get(symptoms)
  if (!flags) {
    const sentences = symptoms.flatMap(sentencesOf)
    flags = RED_FLAGS.filter((_, index) =>
      sentences.some((text) => mentions(text, PATTERNS[index] as RegExp)),
    )
    flagsBySymptoms.set(symptoms, flags)
  }
  return flags
}

/** What to do about the most urgent red flag; null when there is none. */
export function redFlagAdvice(symptoms: string | readonly string[]): string | null {
  const [worst] = redFlagsIn(symptoms)
  return worst ? URGENCY_ADVICE[worst.urgency] : null
}
