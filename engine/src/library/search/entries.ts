import type { SessionTemplate, SingleStep, Step } from '../../records'
import { isRepeat } from '../steps'
import { DISTANCE_TERMS, EQUIPMENT_WORDS, NAME_WORDS, ROLE_WORDS, SPORT_WORDS, ZONE_WORDS } from './synonyms'
import { plainText, wordsOf } from './words'

/** How much it says about a session that a word stands in each place. */
export const WEIGHTS = { sport: 12, role: 11, family: 10, alias: 8, name: 6, trait: 5, step: 3, mention: 1 }

const ANY_SPORT_WORD = new Set(wordsOf(Object.values(SPORT_WORDS).join(' ')))
const ANY_ZONE_WORD = new Set(wordsOf(Object.values(ZONE_WORDS).join(' ')))

type Add = (key: string, weight: number) => void

function addAmounts(step: SingleStep, counts: number[], add: Add): void {
  const amount = step.sec ? `${step.sec}s` : step.m ? `${step.m}m` : `${step.reps}r`
  const isMain = step.zone >= 3 && counts.length > 0
  add(`rep:${amount}`, isMain ? WEIGHTS.alias : WEIGHTS.trait)
  for (const count of counts) {
    add(`set:${count}x${amount}`, WEIGHTS.family)
    add(`count:${count}`, WEIGHTS.trait)
  }
}

function visitWork(
  steps: Step[],
  counts: number[],
  visit: (step: SingleStep, counts: number[]) => void,
): void {
  for (const step of steps) {
    if (isRepeat(step))
      visitWork(step.steps, [step.repeat, ...(counts[0] ? [step.repeat * counts[0]] : [])], visit)
    else if (step.kind === 'work') visit(step, counts)
  }
}

/** Everything by which a session can be found, each with its weight. `words` splits text, and may remember. */
export function entriesOf(template: SessionTemplate, words: (text: string) => string[]): Map<string, number> {
  const entries = new Map<string, number>()
  const add: Add = (key, weight) => entries.set(key, Math.max(weight, entries.get(key) ?? 0))
  // "Run" in a ride's name must not put the ride among the runs.
  const addText = (text: string | undefined, weight: number) => {
    for (const word of words(text ?? '')) add(word, ANY_SPORT_WORD.has(word) ? WEIGHTS.mention : weight)
  }
  // Nor does an easy start make a hard session an easy one.
  const addDetail = (text: string, weight: number) => {
    for (const word of words(text)) {
      if (!ANY_SPORT_WORD.has(word)) add(word, ANY_ZONE_WORD.has(word) ? WEIGHTS.mention : weight)
    }
  }
  const { sport, zone, raceDistance, equipment } = template
  const isEndurance = sport !== 'strength' && sport !== 'mobility'

  for (const word of words(SPORT_WORDS[sport])) add(word, WEIGHTS.sport)
  add(`zone:${zone}`, WEIGHTS.sport)
  addText(template.familyName, WEIGHTS.family)
  addDetail(template.name, WEIGHTS.name)
  addText(ROLE_WORDS[template.role], WEIGHTS.alias)
  addText(ROLE_WORDS[template.role]?.split(' ')[0], WEIGHTS.role)
  addText(template.phases.join(' '), WEIGHTS.step)
  addDetail(template.purpose, WEIGHTS.mention)
  for (const word of words(template.familyName)) addText(NAME_WORDS[word], WEIGHTS.alias)
  for (const item of equipment) addText(EQUIPMENT_WORDS[item], WEIGHTS.alias)
  for (const distance of template.distances) {
    addText(DISTANCE_TERMS[distance], distance === raceDistance ? WEIGHTS.role : WEIGHTS.mention)
  }
  if (template.indoors) addText('indoor inside', isEndurance ? WEIGHTS.alias : WEIGHTS.step)
  else addText('outdoor outside', WEIGHTS.step)
  if (isEndurance) addText(ZONE_WORDS[zone], WEIGHTS.trait)
  else addText(`${SPORT_WORDS.run} ${SPORT_WORDS.bike} ${SPORT_WORDS.swim}`, WEIGHTS.mention)
  if (!isEndurance && equipment.length === 0) addText('bodyweight home', WEIGHTS.trait)
  if (sport === 'bike' && zone === 4) addText('ftp', WEIGHTS.trait)
  if (sport === 'bike') addText(`spin ${EQUIPMENT_WORDS.trainer} indoor`, WEIGHTS.mention)

  let efforts = 0
  visitWork(template.steps, [], (step, counts) => {
    addDetail(step.label, WEIGHTS.step)
    if (sport !== 'mobility' && (isEndurance || step.reps)) addAmounts(step, counts, add)
    efforts += counts[0] ?? 1
  })
  if (isEndurance && efforts > 2)
    addText(
      'interval repeat rep set',
      zone >= 3 && template.role !== 'technique' ? zone + 1 : WEIGHTS.mention,
    )
  return entries
}

export function rememberingWords(): (text: string) => string[] {
  const known = new Map<string, string[]>()
  return (text) => {
    if (!known.has(text)) known.set(text, wordsOf(plainText(text)))
    return known.get(text)!
  }
}
