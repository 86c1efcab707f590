import { isEndurance } from '../../records'
import type { SessionTemplate, SingleStep, Step } from '../../records'
import { isRepeat } from '../steps'
import { DISTANCE_TERMS, EQUIPMENT_WORDS, NAME_WORDS, ROLE_WORDS, SPORT_WORDS, ZONE_WORDS } from './synonyms'
import { plainText, wordsOf } from './words'

/** How much it says about a session that a word stands in each place. */
export const WEIGHTS = {
  effort: 18,
  sport: 12,
  role: 11,
  family: 10,
  alias: 8,
  name: 6,
  trait: 5,
  step: 3,
  mention: 1,
}

export const ANY_SPORT_WORD = new Set(wordsOf(Object.values(SPORT_WORDS).join(' ')))
const ANY_ZONE_WORD = new Set(wordsOf(`${Object.values(ZONE_WORDS).join(' ')} tempo`))

export type Add = (key: string, weight: number) => void

const knownWords = new Map<string, string[]>()
const MOST_KNOWN_TEXTS = 5000

/** Labels and synonyms come up again and again, so each is split once. */
function words(text = ''): string[] {
  let known = knownWords.get(text)
  if (!known) {
    known = wordsOf(plainText(text))
    if (knownWords.size < MOST_KNOWN_TEXTS) knownWords.set(text, known)
  }
  return known
}

/** "Run" in a ride's name must not put the ride among the runs. */
function addText(add: Add, text: string | undefined, weight: number): void {
  for (const word of words(text)) add(word, ANY_SPORT_WORD.has(word) ? WEIGHTS.mention : weight)
}

/** Nor does an easy start make a hard session an easy one. */
function addDetail(add: Add, text: string, weight: number): void {
  for (const word of words(text)) {
    if (!ANY_SPORT_WORD.has(word)) add(word, ANY_ZONE_WORD.has(word) ? WEIGHTS.mention : weight)
  }
}

/** Whether `addFamilyEntries` gives the same for both. */
export function isAlike(one: SessionTemplate, other: SessionTemplate): boolean {
  return (
    one.family === other.family &&
    one.zone === other.zone &&
    one.raceDistance === other.raceDistance &&
    one.aliases === other.aliases &&
    one.indoors === other.indoors &&
    one.equipment.join() === other.equipment.join()
  )
}

/** What a session is found by that it usually shares with its family, each with its weight. */
export function addFamilyEntries(template: SessionTemplate, add: Add): void {
  const { sport, role, zone, raceDistance, equipment } = template
  const text = (words: string | undefined, weight: number) => addText(add, words, weight)
  for (const word of words(SPORT_WORDS[sport])) add(word, WEIGHTS.sport)
  add(`zone:${zone}`, WEIGHTS.sport)
  text(template.familyName, WEIGHTS.family)
  text(ROLE_WORDS[role], WEIGHTS.alias)
  text(ROLE_WORDS[role]?.split(' ')[0], WEIGHTS.role)
  text(template.phases.join(' '), WEIGHTS.step)
  addDetail(add, template.purpose, WEIGHTS.mention)
  for (const alias of template.aliases ?? []) if (!alias.includes('no ')) addDetail(add, alias, WEIGHTS.trait)
  for (const word of words(template.familyName)) text(NAME_WORDS[word], WEIGHTS.alias)
  for (const item of equipment) text(EQUIPMENT_WORDS[item], WEIGHTS.alias)
  for (const distance of template.distances) {
    text(DISTANCE_TERMS[distance], distance === raceDistance ? WEIGHTS.role : WEIGHTS.mention)
  }
  if (template.isClassic) text('classic famous', WEIGHTS.alias)
  if (template.indoors) text('indoor inside', isEndurance(template.sport) ? WEIGHTS.alias : WEIGHTS.step)
  else text('outdoor outside', WEIGHTS.step)
  if (!isEndurance(template.sport)) {
    text(`${SPORT_WORDS.run} ${SPORT_WORDS.bike} ${SPORT_WORDS.swim}`, WEIGHTS.mention)
    if (equipment.length === 0) text('bodyweight home', WEIGHTS.trait)
    return
  }
  text(ZONE_WORDS[zone], WEIGHTS.trait)
  // To a runner tempo is threshold pace, and to a cyclist the zone below.
  if (zone === (sport === 'run' ? 4 : 3)) text('tempo', WEIGHTS.step)
  if (sport === 'run' && zone === 5 && role !== 'test') text('speedwork', WEIGHTS.trait)
  if (sport === 'bike' && zone === 4) text('ftp', WEIGHTS.trait)
  if (sport === 'bike') text(`spin ${EQUIPMENT_WORDS.trainer} indoor`, WEIGHTS.mention)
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

const amountOf = (step: SingleStep) => (step.sec ? `${step.sec}s` : step.m ? `${step.m}m` : `${step.reps}r`)

/** What one level is found by: its name, steps, repetitions and sets. */
export function addLevelEntries(template: SessionTemplate, add: Add): void {
  const { sport, role, zone } = template
  addDetail(add, template.name.replace(template.familyName, ''), WEIGHTS.name)
  let [efforts, last]: [number, SingleStep?] = [0]
  visitWork(template.steps, [], (step, counts) => {
    if (step.label !== last?.label) addDetail(add, step.label, WEIGHTS.step)
    efforts += counts[0] ?? 1
    last = step
    if (sport === 'mobility' || (sport === 'strength' && !step.reps)) return
    add(`rep:${amountOf(step)}`, step.zone >= 3 && counts.length > 0 ? WEIGHTS.alias : WEIGHTS.trait)
    for (const count of counts) {
      add(`set:${count}x${amountOf(step)}`, WEIGHTS.family)
      add(`count:${count}`, WEIGHTS.trait)
    }
  })
  if (!isEndurance(template.sport)) return
  // "20 minute tempo" names the effort, where "20 minute run" names the whole.
  if (last && efforts === 1 && zone >= 3 && role !== 'test') add(`rep:${amountOf(last)}`, WEIGHTS.effort)
  if (efforts > 1) addText(add, 'interval repeat rep set', zone >= 3 ? zone + 1 : WEIGHTS.mention)
}
