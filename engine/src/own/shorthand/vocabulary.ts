import type { Sport } from '../../records'
import { METRES_PER_MILE } from '../../units'
import { INTENSITIES } from './intensities'
import type { Intensity } from './intensities'

/** `m` is metres or minutes, and `s` is seconds or the plural in "400s". */
export type Unit = 'sec' | 'metres' | 'yards' | 'm' | 's' | 'laps' | 'lengths' | 'reps'

export interface Meaning {
  /** The class of word, by which the grammar's rules name it. */
  tag: string
  value?: number
  unit?: Unit
  intensity?: Intensity
}

const UNITS: [string, Unit, number][] = [
  ['h|hr|hrs|hour|hours', 'sec', 3600],
  ["min|mins|minute|minutes|minuets|mintues|minuts|mn|mns|'", 'sec', 60],
  ['sec|secs|second|seconds|"', 'sec', 1],
  ['s', 's', 1],
  ['m', 'm', 1],
  ['metre|metres|meter|meters|mtr|mtrs|ms', 'metres', 1],
  ['k|ks|km|kms|kilometre|kilometres|kilometer|kilometers', 'metres', 1000],
  ['mi|ml|mile|miles|miler', 'metres', METRES_PER_MILE],
  ['y|yd|yds|yard|yards', 'yards', 1],
  ['lap|laps', 'laps', 1],
  ['length|lengths', 'lengths', 1],
]

const NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen'
const MORE_NUMBERS = {
  'half a dozen': 6,
  dozen: 12,
  eighteen: 18,
  twenty: 20,
  thirty: 30,
  forty: 40,
  'forty five': 45,
  sixty: 60,
  ninety: 90,
}

const WORDS: Record<string, string> = {
  x: 'x',
  sets: 'sets|set|rounds|round|rds|blocks|block|lots|series|circuits|cycles|times through|x through',
  reps: 'reps|rep|repeats|repetitions',
  times: 'times|times over',
  twice: 'twice|twice through',
  repeat: 'repeat|repeated|rpt|all the above|all of the above|do that|do this|do it all',
  at: '@|at',
  pace: 'pace|speed|p',
  per: 'per',
  percent: '%|percent',
  watts: 'w|watt|watts',
  perKg: 'w / kg|wkg',
  kmh: 'km / h|kph|kmh|kmph|km / hr',
  mph: 'mph',
  zone: 'z|zone|zones',
  rpe: 'rpe',
  pulse: 'hr max|max hr|hrmax|mhr|maxhr|heart rate|max heart rate',
  figure:
    'rpm|spm|bpm|kg|kgs|lb|lbs|strokes|breaths|degrees|rm|rir|am|pm|st|nd|rd|th|ft|tss|kcal|g|grams|gel|gels|bottles|deg|weeks|days',
  slope: 'incline|grade|gradient|slope',
  numbered:
    'cadence|cad|week|wk|day|lane|lanes|level|part|#|gear|resistance|breathe|breathing|breath|bilateral|stroke rate',
  occasion:
    'monday|mon|tuesday|tue|tues|wednesday|wed|weds|thursday|thu|thur|thurs|friday|fri|saturday|sat|sunday|sun|tonight|today|tomorrow|meet|meeting|jan|feb|mar|apr|may|jun|jul|aug|sep|sept|oct|nov|dec|january|february|march|april|june|july|august|september|october|november|december',
  title: 'session|sesh|workout|training|prep|specific|plan|ladder|pyramid',
  total: 'total|totals|in total|total distance|total time|duration|altogether|all told|overall|=',
  warmup:
    'wu|w / u|w up|w / up|wup|warm up|warmup|warming up|warm|to warm up|pre set|preset|pre main|prep set|activation|build set|drill set',
  main: 'main|main set|mainset|main session|main sets|main part',
  cooldown:
    'cd|c / d|wd|w / d|cool down|cooldown|cool|cool off|w / down|w down|w / dn|s / d|c / down|warm dn|cool dn|warm down|warmdown|swim down|swimdown|to cool down|to warm down|cooling down|loosen down',
  bothEnds:
    'either side|each end|either end|before and after|wu / cd|wu + cd|wu and cd|warm up and cool down|warm up / cool down|warmup / cooldown|warmup and cooldown|warm up and down',
  betweenSets:
    'between sets|between the sets|between each set|btw sets|btwn sets|b / w sets|bw sets|between blocks|between rounds|between each round|between each block|set rest|set break|set recovery|rest between sets|per set|between the two sets',
  betweenReps:
    'between|in between|inbetween|btw|btwn|b / w|between reps|between each|between each rep|between efforts|between intervals|between repeats|after each|after each rep|after each one|between all|after everything|between everything|throughout',
  comma: ',',
  slash: '/|\\',
  dash: '-',
  stop: '.|;|!|?',
  colon: ':',
  plus: '+|&|and|plus',
  then: 'then|and then|followed by|into|straight into|finish with|finishing with|finish w /|>|next|after that',
  with: 'with|w /',
  including: 'including|incl|inc|include|includes|to include',
  as: 'as|done as|split as|broken as|alternating|alternate|alt|made up of|consisting of',
  of: 'of',
  open: '(|[|{',
  close: ')|]|}',
  on: 'on|on the|leaving on|going on|send off|sendoff|go on',
  off: 'off|off of',
  in: 'in',
  every: 'every|e / o',
  part: 'last|first|final|middle|odds|evens|odd|even',
  all: 'all|all of them|all reps',
  scenery:
    'for time|out and back|off the blocks|off the wall|each side|each leg|each arm|per side|per leg|e / s|open water|track|road|roads|trail|trails|grass|flat|park|treadmill|turbo|trainer|rollers|zwift|indoor|indoors|outdoor|outside|lake|sea|wetsuit|rolling|hilly|off road|group|club|social|commute|loop|up|down|upper|lower|high|low|mid|nonstop|non stop|unbroken|continuous|consistent|sustained|cafe|coffee|feel|by feel|form|good form|mixed|mix|easy gear',
  or: 'or|to|up to|down to|either',
  correction:
    'make it|make that|sorry|edit|correction|actually|i mean|i meant|instead|instead of|rather than|not|no|but|so|changed to|typo',
  openEnded:
    'until|till|as many|amrap|again|back up|and back|and back down|reverse|in reverse|group a|group b|group 1|group 2|option|skip the|scrap the',
  filler:
    'a|an|the|for|do|go|each|your|about|approx|around|roughly|start|start with|starting|finish|to finish|end with|hold|holding|aim|aiming|target|take|just|nice|some|complete|follows|following|is|are|home',
}

/** Words that name another sport, which a session can't hold. */
const OTHER_SPORTS: Partial<Record<Sport, string>> = {
  run: 'bike|ride|swim',
  bike: 'run|swim',
  swim: 'bike|run',
}

export interface Vocabulary {
  meanings: Map<string, Meaning>
  /** Every start of a phrase of several words. */
  beginnings: Set<string>
}

function build(sport: Sport): Vocabulary {
  const vocabulary: Vocabulary = { meanings: new Map(), beginnings: new Set() }
  const add = (spellings: string, meaning: Meaning): void => {
    for (const phrase of spellings.split('|')) {
      vocabulary.meanings.set(phrase, meaning)
      for (let at = phrase.indexOf(' '); at > 0; at = phrase.indexOf(' ', at + 1))
        vocabulary.beginnings.add(phrase.slice(0, at))
    }
  }
  for (const [tag, spellings] of Object.entries(WORDS)) add(spellings, { tag })
  for (const [spellings, unit, value] of UNITS) add(spellings, { tag: 'unit', unit, value })
  NUMBERS.split(' ').forEach((word, at) => add(word, { tag: 'num', value: at + 1 }))
  for (const [word, value] of Object.entries(MORE_NUMBERS)) add(word, { tag: 'num', value })
  add('half|half a|half an|a half', { tag: 'fraction', value: 0.5 })
  add('quarter|a quarter', { tag: 'fraction', value: 0.25 })
  if (OTHER_SPORTS[sport]) add(OTHER_SPORTS[sport], { tag: 'otherSport' })
  for (const [spellings, intensity] of Object.entries(INTENSITIES[sport]))
    add(spellings, { tag: 'intensity', intensity })
  return vocabulary
}

const built: Partial<Record<Sport, Vocabulary>> = {}

export function vocabularyOf(sport: Sport): Vocabulary {
  return (built[sport] ??= build(sport))
}
