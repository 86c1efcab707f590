const NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ')
const NUMBER = new RegExp(`\\b(?:${NUMBERS.join('|')})\\b`, 'g')

/** "Not just chest pain" is no denial, so a filler stays after a plain "not". */
const FILLER =
  /\b(?:just|really|literally|totally|absolutely|seriously|very(?!(?: \w+)? (?:breathless|short))) (?<!(?<!can |could )not \w+ )/g

const REWRITES: [RegExp, string][] = [
  [/['’‘`´]s\b/g, ' s'],
  [/['’‘`´]/g, ''],
  [/(\d)\.\d+/g, '$1'],
  [/(\d)(?=[a-z])/g, '$1 '],
  [/[.;!?\n]/g, '\n'],
  [/[():–—]| - /g, ','],
  [/[^a-z0-9,\n]+/g, ' '],
  [/\b(?:cant|cannot)\b/g, 'can not'],
  [/\bwont\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|could|would|should)nt\b/g, '$1 not'],
  [/\bim\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [FILLER, ''],
]

const strongestOf = (marks: string): string => (marks.includes('\n') ? '\n' : marks.includes(',') ? ',' : ' ')

/** Lower-case words and digits with one mark between them: a space, a comma, or a line break between sentences. */
export function plainText(typed: string): string {
  const lower = typed.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase()
  return REWRITES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), lower)
    .replace(NUMBER, (word) => String(NUMBERS.indexOf(word)))
    .replace(/[ ,\n]{2,}/g, strongestOf)
    .replace(/^[ ,\n]|[ ,\n]$/g, '')
}
